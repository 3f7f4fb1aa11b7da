"""Keyset pagination of tables that have an increasing sequence number."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from takelark.database import db
from takelark.schemas import Schema

PAGE_SIZE = 30

RowT = TypeVar("RowT")


class SequencePageQuery(Schema):
    cursor: int | None = Field(default=None, ge=0, le=2**53)


@dataclass(frozen=True)
class SequencePage(Generic[RowT]):
    items: list[RowT]
    next_cursor: int | None


def load_sequence_page(
    statement: Select[RowT], sequence_column: InstrumentedAttribute[int], cursor: int | None
) -> SequencePage[RowT]:
    """Load the rows from `cursor` downwards, newest first."""
    if cursor is not None:
        statement = statement.where(sequence_column <= cursor)
    rows = db.session.execute(
        statement.add_columns(sequence_column).order_by(sequence_column.desc()).limit(PAGE_SIZE + 1)
    ).all()
    next_cursor = rows[PAGE_SIZE][1] if len(rows) > PAGE_SIZE else None
    return SequencePage([row[0] for row in rows[:PAGE_SIZE]], next_cursor)
