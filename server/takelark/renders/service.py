"""Requests for exports and prerenders. The caller locks the shoot or render, and commits."""

import uuid

from sqlalchemy import delete, select

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits, refund_charge
from takelark.database import db
from takelark.errors import ApiError, NotFoundError
from takelark.events import publish_change
from takelark.files.deletion import schedule_file_deletion
from takelark.jobs import UNFINISHED_STATES, JobState
from takelark.locks import lock_key
from takelark.media.timeline import FRAME_RATE, Timeline
from takelark.renders.models import CoverJob, Prerender, Render
from takelark.renders.schemas import CreateRenderRequest
from takelark.renders.timelines import hash_timeline, load_timeline_assets
from takelark.services import get_current_time
from takelark.shoots.events import publish_status_change
from takelark.shoots.models import Shoot

# By then the first caption is on screen.
DEFAULT_COVER_FRAME = FRAME_RATE // 2


def find_latest_render(shoot_id: uuid.UUID) -> Render | None:
    return db.session.scalar(
        select(Render)
        .where(Render.shoot_id == shoot_id)
        .order_by(Render.requested_at.desc())
        .limit(1)
    )


def request_render(shoot: Shoot, body: CreateRenderRequest) -> Render:
    """Return the render of `body.timeline`. Only a new render is charged."""
    if replayed_render := db.session.get(Render, body.id):
        if replayed_render.shoot_id != shoot.id:
            raise NotFoundError
        return replayed_render
    timeline_hash = hash_timeline(body.timeline)
    render = _lock_equal_render(shoot.id, timeline_hash) or _add_render(shoot, body, timeline_hash)
    render.edit_version = body.edit_version
    render.fingerprint = body.fingerprint
    render.requested_at = shoot.updated_at = get_current_time()
    if body.cover_frame is not None:
        set_cover_frame(render, body.cover_frame)
    return render


def set_cover_frame(render: Render, cover_frame: int) -> None:
    """Clamp `cover_frame` to the video. An unfinished render reads it when it finishes."""
    cover_frame = min(cover_frame, render.frame_count - 1)
    if cover_frame != render.cover_frame and render.state == JobState.DONE:
        render.cover_jobs.append(CoverJob(user_id=render.user_id))
    render.cover_frame = cover_frame


def request_prerender(shoot: Shoot, timeline: Timeline) -> uuid.UUID | None:
    """Replace the account's prerender and return its id, or None if the work is already covered."""
    load_timeline_assets(timeline, shoot.user_id, shoot.id)
    lock_key(f"prerender:{shoot.user_id}")
    timeline_hash = hash_timeline(timeline)
    current_hash = db.session.scalar(
        select(Prerender.timeline_hash).where(Prerender.shoot_id == shoot.id)
    )
    if timeline_hash == current_hash or _lock_equal_render(shoot.id, timeline_hash):
        return None
    db.session.execute(delete(Prerender).where(Prerender.user_id == shoot.user_id))
    prerender = Prerender(
        id=uuid.uuid4(),
        user_id=shoot.user_id,
        shoot_id=shoot.id,
        timeline=timeline.model_dump(),
        timeline_hash=timeline_hash,
    )
    db.session.add(prerender)
    shoot.chunks_used_at = get_current_time()
    return prerender.id


def delete_shoot_renders(shoot_id: uuid.UUID) -> None:
    """Delete a shoot's renders with their files, and refund the unfinished ones."""
    renders = db.session.scalars(
        select(Render)
        .where(Render.shoot_id == shoot_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    for render in renders.all():
        if render.state in UNFINISHED_STATES:
            refund_render(render)
        schedule_file_deletion(render.storage_prefix)
        db.session.delete(render)


def refund_render(render: Render) -> None:
    refund_charge(render.user_id, _get_charge_key(render))


def publish_render_change(render: Render) -> None:
    """Announce a new state of `render`. Call it after the commit."""
    publish_change(render.user_id, "render", render.id)
    publish_change(render.user_id, "credits")
    publish_status_change(render.user_id, render.shoot_id)


def _lock_equal_render(shoot_id: uuid.UUID, timeline_hash: str) -> Render | None:
    return db.session.scalar(
        select(Render)
        .where(
            Render.shoot_id == shoot_id,
            Render.timeline_hash == timeline_hash,
            Render.state != JobState.FAILED,
        )
        .with_for_update()
    )


def _add_render(shoot: Shoot, body: CreateRenderRequest, timeline_hash: str) -> Render:
    if not body.timeline.clips and not body.timeline.broll:
        raise ApiError(422, "empty_timeline", "Restore some words or add b-roll to export.")
    load_timeline_assets(body.timeline, shoot.user_id, shoot.id)
    frame_count = body.timeline.frame_count
    render = Render(
        id=body.id,
        user_id=shoot.user_id,
        shoot_id=shoot.id,
        directory_id=uuid.uuid4(),
        timeline=body.timeline.model_dump(),
        timeline_hash=timeline_hash,
        duration_ms=round(frame_count * 1000 / FRAME_RATE),
        cover_frame=min(DEFAULT_COVER_FRAME, frame_count - 1),
    )
    charge_credits(shoot.user_id, PaidAction.RENDER, _get_charge_key(render))
    db.session.add(render)
    # The export renders the missing chunks itself, and the prerender would compete for the CPU.
    db.session.execute(delete(Prerender).where(Prerender.shoot_id == shoot.id))
    shoot.chunks_used_at = get_current_time()
    return render


def _get_charge_key(render: Render) -> str:
    """The ledger charges each key once. The id would not do, since a phone can reuse it."""
    return f"render:{render.directory_id}"
