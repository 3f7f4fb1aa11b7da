"""Changes to shoots. The caller commits, then calls shoots.events.publish_shoot_change."""

import uuid

from sqlalchemy import select

from takelark.assets.models import Asset
from takelark.assets.queries import list_shoot_assets
from takelark.database import db, get_owned_record, refuse_foreign_ids
from takelark.files.deletion import schedule_file_deletion
from takelark.files.keys import get_shoot_chunks_prefix
from takelark.ideas.models import Idea
from takelark.locks import lock_key
from takelark.posts.cancellation import check_shoot_has_no_pending_post
from takelark.renders.service import delete_shoot_renders
from takelark.services import get_current_time
from takelark.shoots.models import DEFAULT_PACE_WPM, Shoot, ShootSource
from takelark.shoots.schemas import ShootRequest


def create_shoot(
    user_id: uuid.UUID,
    fields: ShootRequest,
    *,
    shoot_id: uuid.UUID | None = None,
    source: ShootSource = ShootSource.USER,
    assistant_name: str | None = None,
    idea_id: uuid.UUID | None = None,
) -> Shoot:
    """Add a shoot. Raise NotFoundError if `idea_id` is not an idea of the account."""
    if idea_id is not None:
        get_owned_record(Idea, idea_id, user_id)
    shoot = Shoot(
        id=shoot_id or uuid.uuid4(),
        user_id=user_id,
        source=source,
        assistant_name=assistant_name,
        idea_id=idea_id,
        pace_wpm=get_default_pace(user_id),
    )
    db.session.add(shoot)
    update_shoot(shoot, fields)
    db.session.flush()
    return shoot


def update_shoot(shoot: Shoot, changes: ShootRequest) -> None:
    """Apply the fields that were set on `changes`."""
    shoot.updated_at = get_current_time()
    if "pace_wpm" in changes.model_fields_set and changes.pace_wpm != shoot.pace_wpm:
        shoot.pace_changed_at = shoot.updated_at
    for name, value in changes.model_dump(include=changes.model_fields_set).items():
        setattr(shoot, name, value)


def save_shoot(user_id: uuid.UUID, shoot_id: uuid.UUID, changes: ShootRequest) -> None:
    """Update the shoot with `shoot_id`, or create it."""
    refuse_foreign_ids(Asset, changes.asset_order, user_id)
    lock_key(shoot_id)
    if db.session.get(Shoot, shoot_id) is None:
        create_shoot(user_id, changes, shoot_id=shoot_id)
    else:
        update_shoot(get_owned_record(Shoot, shoot_id, user_id, for_update=True), changes)


def delete_shoot(shoot: Shoot) -> None:
    """Delete a locked shoot with its assets, edit, renders and files."""
    check_shoot_has_no_pending_post(shoot)
    delete_shoot_renders(shoot.id)
    for asset in list_shoot_assets(shoot.id):
        schedule_file_deletion(asset.storage_prefix)
    schedule_file_deletion(get_shoot_chunks_prefix(shoot.user_id, shoot.id))
    db.session.delete(shoot)


def get_default_pace(user_id: uuid.UUID) -> int:
    """Return the pace that the owner set last, on any shoot."""
    pace_wpm = db.session.scalar(
        select(Shoot.pace_wpm)
        .where(Shoot.user_id == user_id, Shoot.pace_changed_at.is_not(None))
        .order_by(Shoot.pace_changed_at.desc())
        .limit(1)
    )
    return pace_wpm or DEFAULT_PACE_WPM
