import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.database import db, get_owned_record
from takelark.events import publish_change
from takelark.shoots import service, summaries, transcripts
from takelark.shoots.events import publish_shoot_change
from takelark.shoots.models import Shoot
from takelark.shoots.schemas import (
    ShootListQuery,
    ShootListResponse,
    ShootRequest,
    ShootResponse,
    TranscriptResponse,
)

blueprint = APIBlueprint("shoots", __name__)


@blueprint.get("/shoots")
@blueprint.auth_required(session_auth)
@blueprint.input(ShootListQuery, location="query", arg_name="query")
@blueprint.output(ShootListResponse)
def list_shoots(query: ShootListQuery) -> ShootListResponse:
    """List shoots, most recently changed first."""
    return summaries.list_shoots(get_current_user_id(), query)


@blueprint.get("/shoots/<uuid:shoot_id>")
@blueprint.auth_required(session_auth)
@blueprint.output(ShootResponse)
def get_shoot(shoot_id: uuid.UUID) -> ShootResponse:
    return summaries.describe_shoot(shoot_id, get_current_user_id())


@blueprint.put("/shoots/<uuid:shoot_id>")
@blueprint.auth_required(session_auth)
@blueprint.input(ShootRequest, arg_name="body")
@blueprint.output(ShootResponse)
def save_shoot(shoot_id: uuid.UUID, body: ShootRequest) -> ShootResponse:
    """Create the shoot, or change the given fields."""
    user_id = get_current_user_id()
    service.save_shoot(user_id, shoot_id, body)
    db.session.commit()
    publish_shoot_change(user_id, shoot_id)
    return summaries.describe_shoot(shoot_id, user_id)


@blueprint.get("/shoots/<uuid:shoot_id>/transcript")
@blueprint.auth_required(session_auth)
@blueprint.output(TranscriptResponse)
def get_transcript(shoot_id: uuid.UUID) -> TranscriptResponse:
    """Get the auto-cut words of all kept main footage."""
    shoot = get_owned_record(Shoot, shoot_id, get_current_user_id())
    transcript = transcripts.get_transcript(shoot)
    db.session.commit()
    return transcript


@blueprint.delete("/shoots/<uuid:shoot_id>")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def delete_shoot(shoot_id: uuid.UUID) -> str:
    """Delete the shoot with its footage, and refund an unfinished export."""
    user_id = get_current_user_id()
    service.delete_shoot(get_owned_record(Shoot, shoot_id, user_id, for_update=True))
    db.session.commit()
    for query_name in ("shoots", "suggestions", "ideas", "calendar", "credits"):
        publish_change(user_id, query_name)
    return ""
