"""Background jobs. The database row is the job, and a queue message only triggers it."""

import logging
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any, TypeVar

from celery import Task
from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord, db
from takelark.queues import enqueue_task
from takelark.services import get_current_time

MAX_ATTEMPT_COUNT = 3
SWEEP_INTERVAL = timedelta(seconds=15)
RETRIES_EXHAUSTED_MESSAGE = "Something went wrong on our side. Please try again."

logger = logging.getLogger(__name__)


class JobState(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()


UNFINISHED_STATES = (JobState.QUEUED, JobState.RUNNING)


class Job(OwnedRecord):
    __abstract__ = True

    state: Mapped[JobState] = mapped_column(default=JobState.QUEUED, index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    enqueued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set by a transient error, so that duplicate messages cannot spend every attempt at once.
    retry_at: Mapped[datetime | None]
    # The reason for a failure, in the owner's words.
    error: Mapped[str | None]


class PermanentJobError(Exception):
    """A failure that a retry cannot fix. The app shows its message to the owner."""


JobT = TypeVar("JobT", bound=Job)


@contextmanager
def try_lock_record(record_id: uuid.UUID) -> Iterator[bool]:
    """Yield whether the advisory lock for `record_id` was acquired.

    The lock has its own connection, so it spans the session's commits and ends with the process.
    """
    lock_key = int.from_bytes(record_id.bytes[:8], signed=True)
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def run_job(
    model: type[JobT],
    job_id: uuid.UUID,
    execute: Callable[[JobT], None],
    on_failure: Callable[[JobT], None] = lambda _job: None,
) -> JobT | None:
    """Make one attempt at a job. Return its row if this attempt finished it, as done or failed.

    What `execute` or `on_failure` leaves uncommitted is committed with the final state. Any
    exception but PermanentJobError propagates and leaves the job to the sweep.
    """
    with try_lock_record(job_id) as is_acquired:
        job = db.session.get(model, job_id)
        if not is_acquired or job is None or not _is_due(job):
            return None
        try:
            error = _attempt_job(job, execute, on_failure)
        except Exception as cause:
            logger.warning("%s id=%s was interrupted: %r", model.__name__, job_id, cause)
            db.session.rollback()
            # The owner can delete the job's record at any point of the attempt.
            if not _delay_retry(model, job_id):
                return None
            raise
        return _finish_job(model, job_id, error)


def sweep_jobs(model: type[Job], task: "Task[..., Any]", *conditions: ColumnElement[bool]) -> None:
    """Enqueue `task` again for each unfinished row, in case its message or worker was lost."""
    now = get_current_time()
    job_ids = db.session.scalars(
        update(model)
        .where(model.state.in_(UNFINISHED_STATES), model.enqueued_at <= now - SWEEP_INTERVAL)
        .where(*conditions)
        .values(enqueued_at=now)
        .returning(model.id)
    ).all()
    db.session.commit()
    for job_id in job_ids:
        enqueue_task(task, job_id)


def _is_due(job: Job) -> bool:
    is_delayed = job.retry_at is not None and job.retry_at > get_current_time()
    return job.state in UNFINISHED_STATES and not is_delayed


def _delay_retry(model: type[Job], job_id: uuid.UUID) -> bool:
    """Leave the next attempt to the sweep. Return False if the job no longer exists."""
    now = get_current_time()
    delayed_id = db.session.scalar(
        update(model)
        .where(model.id == job_id)
        .values(enqueued_at=now, retry_at=now + SWEEP_INTERVAL)
        .returning(model.id)
    )
    db.session.commit()
    return delayed_id is not None


def _attempt_job(
    job: JobT, execute: Callable[[JobT], None], on_failure: Callable[[JobT], None]
) -> str | None:
    """Return the reason for a permanent failure, or None for a success."""
    try:
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            raise PermanentJobError(RETRIES_EXHAUSTED_MESSAGE)
        job.attempt_count += 1
        job.state = JobState.RUNNING
        db.session.commit()
        logger.info("%s id=%s started attempt=%d", type(job).__name__, job.id, job.attempt_count)
        execute(job)
    except PermanentJobError as error:
        db.session.rollback()
        logger.warning("%s id=%s failed: %s", type(job).__name__, job.id, error)
        # Locked before a refund locks the ledger, the order in which a deletion takes them.
        db.session.refresh(job, with_for_update=True)
        on_failure(job)
        return str(error)
    return None


def _finish_job(model: type[JobT], job_id: uuid.UUID, error: str | None) -> JobT | None:
    # The row gets one UPDATE. A second would recheck its foreign keys, and so deadlock with a
    # request that holds the parent row and waits for this one.
    with db.session.no_autoflush:
        job = db.session.scalar(
            select(model)
            .where(model.id == job_id, model.state.in_(UNFINISHED_STATES))
            .with_for_update(of=model, key_share=True)
        )
    # A dropped connection frees the lock, so another attempt may have finished the job first.
    if job is None:
        db.session.rollback()
        return None
    state = JobState.DONE if error is None else JobState.FAILED
    job.state = state
    job.error = error
    db.session.commit()
    logger.info("%s id=%s ended in state=%s", model.__name__, job_id, state)
    return job
