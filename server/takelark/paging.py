"""Keyset paging of lists that show their newest rows first."""

import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import TypeVar

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from takelark.database import Record, db
from takelark.schemas import Schema

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)

RecordT = TypeVar("RecordT", bound=Record)


class PageQuery(Schema):
    # The time in microseconds and the id of the previous page's last row.
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    limit: int = Field(default=30, ge=1, le=100)


def fetch_page(
    statement: Select[RecordT], time_column: InstrumentedAttribute[datetime], query: PageQuery
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of `statement` in descending `time_column`, and the next page's cursor."""
    id_column = time_column.class_.id
    if query.cursor is not None:
        microseconds, record_id = query.cursor.split("_")
        last_key = (EPOCH + int(microseconds) * MICROSECOND, uuid.UUID(record_id))
        statement = statement.where(tuple_(time_column, id_column) < last_key)
    records = db.session.scalars(
        statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    ).all()
    if len(records) <= query.limit:
        return records, None
    last_record = records[query.limit - 1]
    last_time = getattr(last_record, time_column.key)
    return records[: query.limit], f"{(last_time - EPOCH) // MICROSECOND}_{last_record.id.hex}"
