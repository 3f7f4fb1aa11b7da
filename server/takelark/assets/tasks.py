import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists, select

from takelark.assets.ingest import execute_ingest_job
from takelark.assets.models import Asset, IngestJob, IngestStep
from takelark.assets.service import delete_asset, publish_asset_change
from takelark.brands.models import Brand
from takelark.database import db
from takelark.jobs import SWEEP_INTERVAL, JobState, run_job, sweep_jobs
from takelark.queues import MEDIA_QUEUE, PROBE_QUEUE, enqueue_task
from takelark.services import get_current_time

# A phone that returns later still has the file, and uploads it again under the same id.
ABANDONED_ASSET_AGE = timedelta(days=7)
# Waiting transcripts and exports have the default of 0, which is the highest.
PROXY_PRIORITY = 3
# Only a hard limit interrupts Pillow's native decoders. Celery refuses a longer soft limit.
PROBE_TIME_LIMIT_SECONDS = 10 * 60


@shared_task(
    queue=PROBE_QUEUE, soft_time_limit=PROBE_TIME_LIMIT_SECONDS, time_limit=PROBE_TIME_LIMIT_SECONDS
)
def run_probe_job(job_id: uuid.UUID) -> None:
    _run_ingest_job(job_id)


@shared_task(queue=MEDIA_QUEUE)
def run_transcribe_job(job_id: uuid.UUID) -> None:
    _run_ingest_job(job_id)


@shared_task(queue=MEDIA_QUEUE, priority=PROXY_PRIORITY)
def run_proxy_job(job_id: uuid.UUID) -> None:
    _run_ingest_job(job_id)


TASKS_BY_STEP = {
    IngestStep.PROBE: run_probe_job,
    IngestStep.TRANSCRIBE: run_transcribe_job,
    IngestStep.PROXY: run_proxy_job,
}


def _run_ingest_job(job_id: uuid.UUID) -> None:
    if job := run_job(IngestJob, job_id, execute_ingest_job):
        if job.step == IngestStep.PROBE:
            enqueue_ingest_jobs(job.asset)
        publish_asset_change(job.user_id, job.asset.shoot_id)


def enqueue_ingest_jobs(asset: Asset) -> None:
    """Enqueue the asset's waiting jobs in the order of their steps."""
    job_ids = {job.step: job.id for job in asset.jobs if job.state == JobState.QUEUED}
    for step, task in TASKS_BY_STEP.items():
        if step in job_ids:
            enqueue_task(task, job_ids[step])


@shared_task
def sweep_ingest_jobs() -> None:
    for step, task in TASKS_BY_STEP.items():
        sweep_jobs(IngestJob, task, IngestJob.step == step)


@shared_task
def delete_abandoned_assets() -> None:
    """Delete the uploads that no phone resumed, and the logos that no brand uses."""
    cutoff = get_current_time() - ABANDONED_ASSET_AGE
    is_unused_logo = Asset.shoot_id.is_(None) & ~exists().where(Brand.logo_asset_id == Asset.id)
    assets = db.session.scalars(
        select(Asset)
        .where(Asset.upload_resumed_at < cutoff, Asset.upload_id.is_not(None) | is_unused_logo)
        .with_for_update(skip_locked=True)
    )
    for asset in assets.all():
        delete_asset(asset)
    db.session.commit()


SCHEDULE = {
    sweep_ingest_jobs.name: SWEEP_INTERVAL,
    delete_abandoned_assets.name: timedelta(hours=1),
}
