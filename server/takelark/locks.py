"""Locks on values that have no row to lock yet."""

import uuid

from sqlalchemy import func, select

from takelark.database import db


def lock_key(key: str | uuid.UUID) -> None:
    """Wait for the advisory lock of `key`, and hold it until the transaction ends.

    A retried create then sees the row of the first request, even if that one is still running.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(key), 0))))
