import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.database import db, get_owned_record, refuse_foreign_ids
from takelark.events import publish_change
from takelark.ideas import service, writing_jobs
from takelark.ideas.models import Idea, WritingJob, WritingKind
from takelark.ideas.schemas import (
    CaptionsRequest,
    IdeaBatchRequest,
    IdeaChangesRequest,
    IdeaListResponse,
    IdeaRequest,
    IdeaResponse,
    IdeaShootResponse,
    LatestJobQuery,
    LatestJobResponse,
    RewriteRequest,
    WritingJobResponse,
)
from takelark.ideas.tasks import run_writing_job
from takelark.paging import PageQuery
from takelark.queues import enqueue_task
from takelark.rate_limits import limiter
from takelark.shoots.events import publish_status_change
from takelark.shoots.models import Shoot

blueprint = APIBlueprint("ideas", __name__)


@blueprint.get("/ideas")
@blueprint.auth_required(session_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(IdeaListResponse)
def list_ideas(query: PageQuery) -> IdeaListResponse:
    return service.list_ideas(get_current_user_id(), query)


@blueprint.post("/ideas")
@blueprint.auth_required(session_auth)
@blueprint.input(IdeaRequest, arg_name="body")
@blueprint.output(IdeaResponse)
def save_idea(body: IdeaRequest) -> IdeaResponse:
    """Add the owner's own idea, or replace the text of the one with this id. Free."""
    return _commit_idea(service.save_idea(get_current_user_id(), body.id, body.title, body.summary))


@blueprint.patch("/ideas/<uuid:idea_id>")
@blueprint.auth_required(session_auth)
@blueprint.input(IdeaChangesRequest, arg_name="body")
@blueprint.output(IdeaResponse)
def update_idea(idea_id: uuid.UUID, body: IdeaChangesRequest) -> IdeaResponse:
    return _commit_idea(service.update_idea(get_current_user_id(), idea_id, body))


@blueprint.post("/idea-batches")
@blueprint.auth_required(session_auth)
@blueprint.input(IdeaBatchRequest, arg_name="body")
@blueprint.output(WritingJobResponse, status_code=202)
def generate_ideas(body: IdeaBatchRequest) -> WritingJob:
    job = writing_jobs.create_writing_job(
        get_current_user_id(), body.id, WritingKind.IDEAS, {"topic": body.topic}
    )
    return _submit_job(job)


@blueprint.post("/ideas/<uuid:idea_id>/shoot")
@blueprint.auth_required(session_auth)
@blueprint.output(IdeaShootResponse)
def create_idea_shoot(idea_id: uuid.UUID) -> IdeaShootResponse:
    """Create the idea's shoot and start writing its script. A repeat returns the same shoot."""
    user_id = get_current_user_id()
    shoot, job = writing_jobs.create_idea_shoot(user_id, idea_id)
    if job:
        _submit_job(job)
    db.session.commit()
    service.publish_idea_change(user_id)
    publish_status_change(user_id, shoot.id)
    return IdeaShootResponse(shoot_id=shoot.id)


@blueprint.post("/shoots/<uuid:shoot_id>/script")
@blueprint.auth_required(session_auth)
@blueprint.input(IdeaRequest, arg_name="body")
@blueprint.output(WritingJobResponse, status_code=202)
def write_script(shoot_id: uuid.UUID, body: IdeaRequest) -> WritingJob:
    """Write the script and shot list of a shoot that has no script."""
    shoot = _lock_own_shoot(shoot_id)
    return _submit_job(writing_jobs.create_script_job(shoot, body.id, body.title, body.summary))


@blueprint.post("/shoots/<uuid:shoot_id>/rewrites")
@blueprint.auth_required(session_auth)
@blueprint.input(RewriteRequest, arg_name="body")
@blueprint.output(WritingJobResponse, status_code=202)
def rewrite_script(shoot_id: uuid.UUID, body: RewriteRequest) -> WritingJob:
    """Draft another version of the script. The shoot stays as it is."""
    shoot = _lock_own_shoot(shoot_id)
    return _submit_job(writing_jobs.create_rewrite_job(shoot, body.id, body.goal))


@blueprint.post("/shoots/<uuid:shoot_id>/captions")
@blueprint.auth_required(session_auth)
@limiter.limit("30 per hour", key_func=lambda: str(get_current_user_id()))
@blueprint.input(CaptionsRequest, arg_name="body")
@blueprint.output(WritingJobResponse, status_code=202)
def draft_captions(shoot_id: uuid.UUID, body: CaptionsRequest) -> WritingJob:
    """Draft a post caption for each platform. Free."""
    shoot = _lock_own_shoot(shoot_id)
    return _submit_job(writing_jobs.create_captions_job(shoot, body.id, body.platforms))


@blueprint.get("/writing-jobs/latest")
@blueprint.auth_required(session_auth)
@blueprint.input(LatestJobQuery, location="query", arg_name="query")
@blueprint.output(LatestJobResponse)
def get_latest_writing_job(query: LatestJobQuery) -> dict[str, WritingJob | None]:
    user_id = get_current_user_id()
    if query.shoot_id:
        refuse_foreign_ids(Shoot, [query.shoot_id], user_id)
    return {"job": writing_jobs.find_latest_job(user_id, query.kind, query.shoot_id)}


@blueprint.get("/writing-jobs/<uuid:job_id>")
@blueprint.auth_required(session_auth)
@blueprint.output(WritingJobResponse)
def get_writing_job(job_id: uuid.UUID) -> WritingJob:
    return get_owned_record(WritingJob, job_id, get_current_user_id())


def _lock_own_shoot(shoot_id: uuid.UUID) -> Shoot:
    return get_owned_record(Shoot, shoot_id, get_current_user_id(), for_update=True)


def _commit_idea(idea: Idea) -> IdeaResponse:
    db.session.commit()
    service.publish_idea_change(idea.user_id)
    return service.describe_ideas([idea])[0]


def _submit_job(job: WritingJob) -> WritingJob:
    db.session.commit()
    enqueue_task(run_writing_job, job.id)
    publish_change(job.user_id, "credits")
    return job
