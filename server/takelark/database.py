"""The SQLAlchemy session, and the base classes of all models."""

import enum
import uuid
from collections.abc import Collection
from datetime import datetime
from typing import Any, ClassVar, TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, ForeignKey, MetaData, Text, exists, make_url, select
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from takelark.errors import NotFoundError
from takelark.services import get_current_time


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so a new member needs no migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class OwnedRecord(Record):
    """A row that belongs to one account and is deleted with it."""

    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


db = SQLAlchemy(
    metadata=Base.metadata,
    engine_options={
        "pool_pre_ping": True,
        "hide_parameters": True,
        # Without the timeouts, a server that vanishes blocks its callers for many minutes.
        "connect_args": {
            "options": "-c timezone=UTC",
            "connect_timeout": 5,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 30_000,
        },
    },
)

OwnedRecordT = TypeVar("OwnedRecordT", bound=OwnedRecord)


def get_owned_record(
    model: type[OwnedRecordT], record_id: uuid.UUID, user_id: uuid.UUID, *, for_update: bool = False
) -> OwnedRecordT:
    """Load a row. Raise NotFoundError if it is missing or belongs to another account."""
    # FOR NO KEY UPDATE: unlike FOR UPDATE, it does not block a worker's write to a child row.
    lock_mode = {"key_share": True} if for_update else None
    record = db.session.get(
        model, record_id, with_for_update=lock_mode, populate_existing=for_update
    )
    if record is None or record.user_id != user_id:
        raise NotFoundError
    return record


def refuse_foreign_ids(
    model: type[OwnedRecord], record_ids: Collection[uuid.UUID], user_id: uuid.UUID
) -> None:
    """Raise NotFoundError for an id of another account. An id that has no row yet passes."""
    is_foreign = exists().where(model.id.in_(record_ids), model.user_id != user_id)
    if record_ids and db.session.scalar(select(is_foreign)):
        raise NotFoundError


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, since SQLAlchemy maps a bare postgresql:// scheme to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")
