import uuid
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists, select

from takelark.assets.ingest import execute_ingest_job
from takelark.assets.models import Asset, IngestJob, IngestStep
from takelark.assets.service import delete_asset, publish_asset_change
from takelark.brands.models import Brand
from takelark.database import db
from takelark.errors import NotFoundError
from takelark.files import tasks as files_tasks
from takelark.jobs import SWEEP_INTERVAL, JobState, run_job, sweep_jobs
from takelark.queues import MEDIA_QUEUE, enqueue_task
from takelark.services import get_current_time

# A phone that returns later still has the file, and uploads it again under the same id.
ABANDONED_ASSET_AGE = timedelta(days=7)


@shared_task(queue=MEDIA_QUEUE)
def run_ingest_job(job_id: uuid.UUID) -> None:
    # NotFoundError means that the owner deleted the asset during the job.
    with suppress(NotFoundError):
        if job := run_job(IngestJob, job_id, execute_ingest_job):
            enqueue_ingest_jobs(job.asset)
            publish_asset_change(job.user_id, job.asset.shoot_id)


def enqueue_ingest_jobs(asset: Asset) -> None:
    """Enqueue the asset's waiting jobs in step order, so the transcript precedes the proxy."""
    for job in sorted(asset.jobs, key=lambda job: list(IngestStep).index(job.step)):
        if job.state == JobState.QUEUED:
            enqueue_task(run_ingest_job, job.id)


@shared_task
def sweep_ingest_jobs() -> None:
    sweep_jobs(IngestJob, run_ingest_job)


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
    **files_tasks.SCHEDULE,
    sweep_ingest_jobs.name: SWEEP_INTERVAL,
    delete_abandoned_assets.name: timedelta(hours=1),
}
