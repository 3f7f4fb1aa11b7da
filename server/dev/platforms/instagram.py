"""A fake Instagram API with Instagram Login."""

import re
from datetime import timedelta

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.platforms import meta, oauth
from dev.platforms.state import Fault, Token, download_video, get_state
from takelark.integrations.publishers.interface import Platform
from takelark.services import get_current_time

PLATFORM = Platform.INSTAGRAM
API_PATH = "/graph.instagram.com/v27.0"

blueprint = APIBlueprint("instagram", __name__, enable_openapi=False)


@blueprint.post("/api.instagram.com/oauth/access_token")
def exchange_code() -> ResponseReturnValue:
    oauth.check_client()
    authorization = oauth.redeem_code()
    if authorization is None:
        return {"error_type": "OAuthException", "code": 400, "error_message": "Invalid code"}, 400
    token = oauth.issue_token(PLATFORM, authorization.username, meta.SHORT_LIFETIME_SECONDS)
    return {"data": [{"access_token": token, "permissions": ",".join(authorization.scopes)}]}


@blueprint.get("/graph.instagram.com/access_token")
def extend_token() -> ResponseReturnValue:
    return _issue_long_lived_token(meta.require_graph_token(PLATFORM), "ig_exchange_token")


@blueprint.get("/graph.instagram.com/refresh_access_token")
def refresh_token() -> ResponseReturnValue:
    token = meta.require_graph_token(PLATFORM)
    if get_current_time() - token.issued_at < timedelta(days=1):
        meta.abort_with_graph_error("The token is less than 24 hours old", 100)
    return _issue_long_lived_token(token, "ig_refresh_token")


@blueprint.get(f"{API_PATH}/me")
def read_profile() -> ResponseReturnValue:
    username = meta.require_graph_token(PLATFORM).username
    return {"id": "app-scoped-id", "user_id": f"ig-{username}", "username": username}


@blueprint.post(f"{API_PATH}/<user_id>/media")
def create_container(user_id: str) -> ResponseReturnValue:
    token = _require_user_token(user_id)
    caption = request.form.get("caption", "")
    if request.form["media_type"] != "REELS":
        meta.abort_with_graph_error("Invalid media_type", 100)
    if len(caption) > 2200 or len(re.findall(r"#\w", caption)) > 30:
        meta.abort_with_graph_error("The caption is too long", 36004, 2207010)
    video = download_video(request.form["video_url"])
    if video is None:
        meta.abort_with_graph_error("The media could not be fetched", 9004, 2207052)
    container = get_state().create_upload(token)
    container.caption = caption
    container.append_bytes(video)
    return {"id": container.id}


@blueprint.get(f"{API_PATH}/<node_id>")
def read_node(node_id: str) -> ResponseReturnValue:
    meta.require_graph_token(PLATFORM)
    state = get_state()
    if any(post.id == node_id for post in state.posts):
        return {"permalink": f"https://www.instagram.com/reel/{node_id}/"}
    container = meta.require_graph_upload(node_id)
    container.poll_count += 1
    if state.consume_fault(PLATFORM, Fault.VIDEO_REJECTED):
        return {"status_code": "ERROR", "status": "Error: upload failed with error code 2207026"}
    if container.is_finalized:
        return {"status_code": "PUBLISHED"}
    return {"status_code": "FINISHED" if container.is_processed else "IN_PROGRESS"}


@blueprint.post(f"{API_PATH}/<user_id>/media_publish")
def publish_container(user_id: str) -> ResponseReturnValue:
    _require_user_token(user_id)
    state = get_state()
    container = meta.require_graph_upload(request.form["creation_id"])
    if not container.is_processed:
        meta.abort_with_graph_error("The media is not ready", 9007, 2207027)
    if state.consume_fault(PLATFORM, Fault.RATE_LIMIT):
        meta.abort_with_graph_error("Application request limit reached", 4)
    if state.consume_fault(PLATFORM, Fault.DAILY_LIMIT):
        meta.abort_with_graph_error("Maximum number of posts reached", 9, 2207042)
    post = state.publish_upload(container)
    if state.consume_fault(PLATFORM, Fault.ERROR_AFTER_PUBLISHING):
        meta.abort_with_graph_error("Action is blocked", 4, 2207051)
    container.is_finalized = True
    return {"id": post.id}


@blueprint.get(f"{API_PATH}/<user_id>/media")
def list_media(user_id: str) -> ResponseReturnValue:
    username = _require_user_token(user_id).username
    media = [
        {
            "id": post.id,
            "caption": post.upload.caption,
            "timestamp": post.published_at.strftime("%Y-%m-%dT%H:%M:%S%z"),
        }
        for post in get_state().posts
        if (post.upload.platform, post.upload.username) == (PLATFORM, username)
    ]
    return {"data": media}


def _require_user_token(user_id: str) -> Token:
    token = meta.require_graph_token(PLATFORM)
    if user_id != f"ig-{token.username}":
        meta.abort_with_graph_error("Unknown user", 100, 33)
    return token


def _issue_long_lived_token(token: Token, expected_grant_type: str) -> ResponseReturnValue:
    if request.args["grant_type"] != expected_grant_type:
        meta.abort_with_graph_error("Invalid grant_type", 100)
    return {
        "access_token": oauth.issue_token(PLATFORM, token.username, meta.LONG_LIFETIME_SECONDS),
        "expires_in": meta.LONG_LIFETIME_SECONDS,
    }
