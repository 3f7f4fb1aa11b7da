"""Durable deletion of stored files."""

from datetime import timedelta

from sqlalchemy import select

from takelark.database import db
from takelark.files.models import FileDeletion
from takelark.queues import TASK_TIME_LIMIT_SECONDS
from takelark.services import get_current_time, get_services

# A job that was running at the deletion can store files until its time limit, so each prefix is
# emptied again, at doubling intervals, until that limit has passed.
REPEAT_PERIOD = timedelta(seconds=TASK_TIME_LIMIT_SECONDS)
MIN_REPEAT_INTERVAL = timedelta(minutes=5)


def schedule_file_deletion(prefix: str) -> None:
    """Have the files under `prefix` deleted. The caller commits."""
    db.session.add(FileDeletion(prefix=prefix))


def delete_due_files() -> None:
    while deletion := _lock_due_deletion():
        now = get_current_time()
        prefix, age = deletion.prefix, now - deletion.created_at
        # Committed first, so that a prefix that keeps failing does not block the others.
        deletion.due_at = now + max(age, MIN_REPEAT_INTERVAL)
        db.session.commit()
        get_services().storage.delete_prefix(prefix)
        if age > REPEAT_PERIOD:
            db.session.delete(deletion)
            db.session.commit()


def _lock_due_deletion() -> FileDeletion | None:
    return db.session.scalar(
        select(FileDeletion)
        .where(FileDeletion.due_at <= get_current_time())
        .order_by(FileDeletion.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
