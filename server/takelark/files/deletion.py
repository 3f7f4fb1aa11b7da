"""Durable deletion of stored files."""

from datetime import timedelta

from takelark.database import db
from takelark.deferred import claim_due_calls
from takelark.files.models import FileDeletion
from takelark.queues import TASK_TIME_LIMIT_SECONDS
from takelark.services import get_services

# A job that was running at the deletion can store files until its time limit, so each prefix is
# emptied again, at doubling intervals, until that limit has passed.
REPEAT_PERIOD = timedelta(seconds=TASK_TIME_LIMIT_SECONDS)
MIN_REPEAT_INTERVAL = timedelta(minutes=5)


def schedule_file_deletion(prefix: str) -> None:
    """Have the files under `prefix` deleted. The caller commits."""
    db.session.add(FileDeletion(prefix=prefix))


def delete_due_files() -> None:
    for deletion in claim_due_calls(FileDeletion, MIN_REPEAT_INTERVAL):
        is_last_attempt = deletion.age > REPEAT_PERIOD
        get_services().storage.delete_prefix(deletion.prefix)
        if is_last_attempt:
            db.session.delete(deletion)
            db.session.commit()
