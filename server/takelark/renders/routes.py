import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.database import db, get_owned_record
from takelark.queues import enqueue_task
from takelark.rate_limits import limiter
from takelark.renders import service
from takelark.renders.models import Render
from takelark.renders.schemas import (
    CreateRenderRequest,
    PrerenderRequest,
    RenderResponse,
    UpdateRenderRequest,
)
from takelark.renders.tasks import enqueue_render_jobs, run_prerender
from takelark.shoots.models import Shoot

PRERENDER_RATE_LIMIT = "120 per hour; 500 per day"

blueprint = APIBlueprint("renders", __name__)


@blueprint.post("/shoots/<uuid:shoot_id>/renders")
@blueprint.auth_required(session_auth)
@blueprint.input(CreateRenderRequest, arg_name="body")
@blueprint.output(RenderResponse)
def create_render(shoot_id: uuid.UUID, body: CreateRenderRequest) -> Render:
    """Export a timeline. An unchanged timeline returns its existing render, free of charge."""
    shoot = get_owned_record(Shoot, shoot_id, get_current_user_id(), for_update=True)
    render = service.request_render(shoot, body)
    _commit_change(render)
    return render


@blueprint.get("/renders/<uuid:render_id>")
@blueprint.auth_required(session_auth)
@blueprint.output(RenderResponse)
def get_render(render_id: uuid.UUID) -> Render:
    return get_owned_record(Render, render_id, get_current_user_id())


@blueprint.patch("/renders/<uuid:render_id>")
@blueprint.auth_required(session_auth)
@blueprint.input(UpdateRenderRequest, arg_name="body")
@blueprint.output(RenderResponse)
def update_render(render_id: uuid.UUID, body: UpdateRenderRequest) -> Render:
    """Choose the cover frame. `coverUrl` changes once a worker has extracted it."""
    render = get_owned_record(Render, render_id, get_current_user_id(), for_update=True)
    service.set_cover_frame(render, body.cover_frame)
    _commit_change(render)
    return render


@blueprint.post("/shoots/<uuid:shoot_id>/prerender")
@blueprint.auth_required(session_auth)
@limiter.limit(PRERENDER_RATE_LIMIT, key_func=lambda: str(get_current_user_id()))
@blueprint.input(PrerenderRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def create_prerender(shoot_id: uuid.UUID, body: PrerenderRequest) -> str:
    """Render the chunks of a timeline ahead of its export, free of charge."""
    shoot = get_owned_record(Shoot, shoot_id, get_current_user_id(), for_update=True)
    prerender_id = service.request_prerender(shoot, body.timeline)
    db.session.commit()
    if prerender_id is not None:
        enqueue_task(run_prerender, prerender_id)
    return ""


def _commit_change(render: Render) -> None:
    db.session.commit()
    enqueue_render_jobs(render)
    service.publish_render_change(render)
