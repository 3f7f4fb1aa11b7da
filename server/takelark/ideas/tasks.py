import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from takelark.billing.ledger import refund_charge
from takelark.database import db
from takelark.events import publish_change
from takelark.ideas.models import WritingJob, WritingKind
from takelark.ideas.service import publish_idea_change
from takelark.ideas.writing import execute_writing_job
from takelark.jobs import SWEEP_INTERVAL, UNFINISHED_STATES, run_job, sweep_jobs
from takelark.queues import WRITING_QUEUE
from takelark.services import get_current_time
from takelark.shoots.events import publish_shoot_change

FINISHED_JOB_RETENTION = timedelta(days=7)


@shared_task(queue=WRITING_QUEUE)
def run_writing_job(job_id: uuid.UUID) -> None:
    job = run_job(WritingJob, job_id, execute_writing_job, _refund_job)
    if job is None:
        return
    if job.kind is WritingKind.IDEAS:
        publish_idea_change(job.user_id)
    if job.kind is WritingKind.SCRIPT and job.shoot_id:
        publish_shoot_change(job.user_id, job.shoot_id)
    publish_change(job.user_id, "writing")
    publish_change(job.user_id, "credits")


@shared_task
def sweep_writing_jobs() -> None:
    sweep_jobs(WritingJob, run_writing_job)


@shared_task
def delete_old_writing_jobs() -> None:
    db.session.execute(
        delete(WritingJob).where(
            WritingJob.state.not_in(UNFINISHED_STATES),
            WritingJob.created_at < get_current_time() - FINISHED_JOB_RETENTION,
        )
    )
    db.session.commit()


def _refund_job(job: WritingJob) -> None:
    refund_charge(job.user_id, job.charge_key)


SCHEDULE = {
    sweep_writing_jobs.name: SWEEP_INTERVAL,
    delete_old_writing_jobs.name: timedelta(hours=1),
}
