"""Changes to assets. The caller commits, then calls publish_asset_change."""

import uuid

from sqlalchemy import func, select

from takelark.assets.limits import MAIN_DURATION_MESSAGE, MAX_MAIN_DURATION_MS
from takelark.assets.models import Asset, AssetRole, IngestJob
from takelark.assets.queries import IS_IN_TRANSCRIPT
from takelark.assets.schemas import UpdateAssetRequest
from takelark.database import db, get_owned_record
from takelark.errors import ApiError
from takelark.events import publish_change
from takelark.files.deletion import schedule_file_deletion
from takelark.jobs import JobState
from takelark.services import get_current_time
from takelark.shoots.events import publish_shoot_change
from takelark.shoots.models import Shoot


def lock_asset(asset_id: uuid.UUID, user_id: uuid.UUID) -> Asset:
    """Lock and reload an asset. Its shoot is locked first, the order that every writer uses."""
    shoot_id = get_owned_record(Asset, asset_id, user_id).shoot_id
    if shoot_id is not None:
        get_owned_record(Shoot, shoot_id, user_id, for_update=True)
    return get_owned_record(Asset, asset_id, user_id, for_update=True)


def update_asset(asset: Asset, changes: UpdateAssetRequest) -> None:
    if asset.shoot_id is None:
        raise ApiError(422, "logo_not_editable", "To change your logo, choose a new one.")
    for name, value in changes.model_dump(include=changes.model_fields_set).items():
        setattr(asset, name, value)
    sync_ingest_jobs(asset)
    if asset.is_usable and exceeds_main_duration(asset):
        raise ApiError(422, "too_much_footage", MAIN_DURATION_MESSAGE)
    db.session.get_one(Shoot, asset.shoot_id).updated_at = get_current_time()


def retry_ingest(asset: Asset) -> None:
    """Replace the asset's failed jobs with new ones."""
    asset.jobs = [job for job in asset.jobs if job.state != JobState.FAILED]
    db.session.flush()
    sync_ingest_jobs(asset)


def delete_asset(asset: Asset) -> None:
    schedule_file_deletion(asset.storage_prefix)
    db.session.delete(asset)


def sync_ingest_jobs(asset: Asset) -> None:
    """Give the asset a job for each pending step, and drop the jobs of steps no longer needed."""
    pending_steps = asset.pending_steps
    jobs = [job for job in asset.jobs if job.step in pending_steps or _is_running_or_done(job)]
    existing_steps = {job.step for job in jobs}
    asset.jobs = jobs + [
        IngestJob(user_id=asset.user_id, step=step)
        for step in pending_steps
        if step not in existing_steps
    ]


def exceeds_main_duration(asset: Asset) -> bool:
    """Whether `asset` and the rest of its shoot's transcript are longer than the limit."""
    if asset.role != AssetRole.MAIN:
        return False
    other_duration_ms = db.session.scalar(
        select(func.sum(Asset.duration_ms)).where(
            Asset.shoot_id == asset.shoot_id, Asset.id != asset.id, IS_IN_TRANSCRIPT
        )
    )
    return (other_duration_ms or 0) + (asset.duration_ms or 0) > MAX_MAIN_DURATION_MS


def publish_asset_change(user_id: uuid.UUID, shoot_id: uuid.UUID | None) -> None:
    if shoot_id is None:
        publish_change(user_id, "brand")
    else:
        publish_shoot_change(user_id, shoot_id)


def _is_running_or_done(job: IngestJob) -> bool:
    return job.state in (JobState.RUNNING, JobState.DONE)
