import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.database import db, get_owned_record
from takelark.edits import service
from takelark.edits.schemas import EditResponse, SaveEditRequest, SaveEditResponse
from takelark.events import publish_change
from takelark.shoots.models import Shoot

blueprint = APIBlueprint("edits", __name__)


@blueprint.get("/shoots/<uuid:shoot_id>/edit")
@blueprint.auth_required(session_auth)
@blueprint.output(EditResponse)
def get_edit(shoot_id: uuid.UUID) -> EditResponse:
    return service.describe_edit(get_owned_record(Shoot, shoot_id, get_current_user_id()))


@blueprint.put("/shoots/<uuid:shoot_id>/edit")
@blueprint.auth_required(session_auth)
@blueprint.input(SaveEditRequest, arg_name="body")
@blueprint.output(SaveEditResponse)
def save_edit(shoot_id: uuid.UUID, body: SaveEditRequest) -> SaveEditResponse:
    """Save the version after `baseVersion`. A stale base gets 409 `edit_conflict`."""
    user_id = get_current_user_id()
    shoot = get_owned_record(Shoot, shoot_id, user_id, for_update=True)
    # Read under the lock: after the commit, the row may hold another phone's version.
    response = SaveEditResponse.model_validate(service.save_edit(shoot, body))
    db.session.commit()
    publish_change(user_id, "edit", shoot_id)
    return response
