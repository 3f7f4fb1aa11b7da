import uuid
from collections.abc import Callable
from zoneinfo import ZoneInfo

from apiflask import APIBlueprint
from flask import Response, request

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.database import db, get_owned_record
from takelark.paging import PageQuery
from takelark.posts import calendar, cancellation, service, suggestions, videos
from takelark.posts.events import publish_post_change
from takelark.posts.models import Post
from takelark.posts.schemas import (
    CalendarQuery,
    CalendarResponse,
    MovePostRequest,
    PostListResponse,
    PostRequest,
    PostResponse,
    SuggestionQuery,
    SuggestionResponse,
    VideoListResponse,
)

blueprint = APIBlueprint("posts", __name__)


@blueprint.get("/calendar")
@blueprint.auth_required(session_auth)
@blueprint.input(CalendarQuery, location="query", arg_name="query")
@blueprint.output(CalendarResponse)
def list_calendar_entries(query: CalendarQuery) -> CalendarResponse:
    return calendar.list_calendar_entries(get_current_user_id(), query)


@blueprint.get("/suggestion")
@blueprint.auth_required(session_auth)
@blueprint.input(SuggestionQuery, location="query", arg_name="query")
@blueprint.output(SuggestionResponse)
def get_suggestion(query: SuggestionQuery) -> SuggestionResponse:
    """Suggest what to post next, and on which day."""
    return suggestions.suggest_next_post(get_current_user_id(), ZoneInfo(query.time_zone))


@blueprint.get("/finished-videos")
@blueprint.auth_required(session_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(VideoListResponse)
def list_finished_videos(query: PageQuery) -> VideoListResponse:
    """List the latest finished render of each shoot, newest first."""
    return suggestions.list_finished_videos(get_current_user_id(), query)


@blueprint.get("/failed-posts")
@blueprint.auth_required(session_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PostListResponse)
def list_failed_posts(query: PageQuery) -> PostListResponse:
    """List the posts with a failure that the owner has not dismissed."""
    return calendar.list_failed_posts(get_current_user_id(), query)


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.auth_required(session_auth)
@blueprint.output(PostResponse)
def get_post(post_id: uuid.UUID) -> Post:
    return get_owned_record(Post, post_id, get_current_user_id())


@blueprint.put("/posts/<uuid:post_id>")
@blueprint.auth_required(session_auth)
@blueprint.input(PostRequest, arg_name="body")
@blueprint.output(PostResponse)
def save_post(post_id: uuid.UUID, body: PostRequest) -> Post:
    """Schedule a post, or replace one that has not started publishing."""
    post = service.save_post(get_current_user_id(), post_id, body)
    _commit_change()
    return post


@blueprint.post("/posts/<uuid:post_id>/move")
@blueprint.auth_required(session_auth)
@blueprint.input(MovePostRequest, arg_name="body")
@blueprint.output(PostResponse)
def move_post(post_id: uuid.UUID, body: MovePostRequest) -> Post:
    """Move the post to another day at the same local time."""
    time_zone = ZoneInfo(body.time_zone)
    return _change_post(post_id, lambda post: service.move_post(post, body.date, time_zone))


@blueprint.post("/posts/<uuid:post_id>/cancel")
@blueprint.auth_required(session_auth)
@blueprint.output(PostResponse)
def cancel_post(post_id: uuid.UUID) -> Post:
    return _change_post(post_id, cancellation.cancel_post)


@blueprint.post("/posts/<uuid:post_id>/retry")
@blueprint.auth_required(session_auth)
@blueprint.output(PostResponse)
def retry_post(post_id: uuid.UUID) -> Post:
    """Publish the retryable deliveries now. Each can be retried once."""
    return _change_post(post_id, service.retry_post)


@blueprint.post("/posts/<uuid:post_id>/dismiss")
@blueprint.auth_required(session_auth)
@blueprint.output(PostResponse)
def dismiss_post_failures(post_id: uuid.UUID) -> Post:
    return _change_post(post_id, service.dismiss_failures)


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def delete_post(post_id: uuid.UUID) -> str:
    """Remove a finished post from the calendar. What is live stays live."""
    _change_post(post_id, service.delete_post)
    return ""


@blueprint.get("/post-videos/<token>.mp4")
@blueprint.doc(hide=True)
def download_post_video(token: str) -> Response:
    return videos.create_video_response(token, request.range)


def _change_post(post_id: uuid.UUID, apply_change: Callable[[Post], None]) -> Post:
    post = service.lock_post(get_current_user_id(), post_id)
    apply_change(post)
    _commit_change()
    return post


def _commit_change() -> None:
    db.session.commit()
    publish_post_change(get_current_user_id())
