import uuid

from sqlalchemy import select

from takelark.database import db
from takelark.edits.models import Edit
from takelark.edits.schemas import EditResponse, SaveEditRequest
from takelark.errors import ApiError
from takelark.services import get_current_time
from takelark.shoots.models import Shoot


def describe_edit(shoot: Shoot) -> EditResponse:
    if edit := _find_edit(shoot.id):
        return EditResponse.model_validate(edit)
    previous_content = db.session.scalar(
        select(Edit.content)
        .where(Edit.user_id == shoot.user_id)
        .order_by(Edit.saved_at.desc())
        .limit(1)
    )
    return EditResponse(version=0, content=None, saved_at=None, previous_content=previous_content)


def save_edit(shoot: Shoot, body: SaveEditRequest) -> Edit:
    """Store the next version, unless `body` is a replay. The caller locks `shoot` and commits."""
    edit = _find_edit(shoot.id) or Edit(user_id=shoot.user_id, shoot_id=shoot.id, version=0)
    if edit.idempotency_key == body.idempotency_key:
        return edit
    if edit.version != body.base_version:
        raise ApiError(409, "edit_conflict", "This video was also edited on another phone.")
    edit.version += 1
    edit.content = body.content
    edit.idempotency_key = body.idempotency_key
    edit.saved_at = shoot.updated_at = get_current_time()
    db.session.add(edit)
    return edit


def _find_edit(shoot_id: uuid.UUID) -> Edit | None:
    return db.session.scalar(select(Edit).where(Edit.shoot_id == shoot_id))
