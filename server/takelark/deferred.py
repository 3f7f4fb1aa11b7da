"""Calls to outside services that no owner waits for. A sweep repeats each while its row exists."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import Record, db
from takelark.services import get_current_time


class DeferredCall(Record):
    __abstract__ = True

    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    @property
    def age(self) -> timedelta:
        return get_current_time() - self.created_at


DeferredCallT = TypeVar("DeferredCallT", bound=DeferredCall)


def claim_due_calls(model: type[DeferredCallT], min_delay: timedelta) -> Iterator[DeferredCallT]:
    """Yield each due row. Unless the caller deletes it, it is due again after a doubling delay."""
    while call := _lock_due_call(model):
        # Committed first, so that a call that keeps failing does not block the others.
        call.due_at = get_current_time() + max(call.age, min_delay)
        db.session.commit()
        yield call


def _lock_due_call(model: type[DeferredCallT]) -> DeferredCallT | None:
    return db.session.scalar(
        select(model)
        .where(model.due_at <= get_current_time())
        .order_by(model.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
