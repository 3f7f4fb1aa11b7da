"""A fake Facebook Graph API, for a user who can post to two of their three Pages."""

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.platforms import meta, oauth
from dev.platforms.state import Fault, Upload, download_video, get_state
from takelark.integrations.publishers.interface import Platform

PLATFORM = Platform.FACEBOOK
API_PATH = "/graph.facebook.com/v27.0"
UPLOAD_PATH = "/rupload.facebook.com/video-upload/v27.0"
PAGE_TOKEN_LIFETIME_SECONDS = 100 * 365 * 24 * 60 * 60
# A Page's id is its index.
PAGES = (
    {"name": "Rye & Rise", "tasks": ["ANALYZE", "CREATE_CONTENT"]},
    {"name": "Mill Lane Traders", "tasks": ["ANALYZE"]},
    {"name": "Rye & Rise Catering", "tasks": ["CREATE_CONTENT"]},
)

blueprint = APIBlueprint("facebook", __name__, enable_openapi=False)


@blueprint.get(f"{API_PATH}/oauth/access_token")
def issue_user_token() -> ResponseReturnValue:
    oauth.check_client()
    if request.args.get("grant_type") == "fb_exchange_token":
        username = meta.require_graph_token(PLATFORM, "fb_exchange_token").username
        return {"access_token": oauth.issue_token(PLATFORM, username, meta.LONG_LIFETIME_SECONDS)}
    authorization = oauth.redeem_code()
    if authorization is None:
        meta.abort_with_graph_error("Invalid code", 100)
    token = oauth.issue_token(PLATFORM, authorization.username, meta.SHORT_LIFETIME_SECONDS)
    return {"access_token": token}


@blueprint.get(f"{API_PATH}/me/permissions")
def list_permissions() -> ResponseReturnValue:
    scopes = get_state().scopes_by_username[meta.require_graph_token(PLATFORM).username]
    return {"data": [{"permission": scope, "status": "granted"} for scope in scopes]}


@blueprint.delete(f"{API_PATH}/me/permissions")
def revoke_permissions() -> ResponseReturnValue:
    token = meta.require_graph_token(PLATFORM)
    if token.page_id:
        meta.abort_with_graph_error("A user token is required", 100)
    get_state().revoke_tokens(PLATFORM, token.username)
    return {"success": True}


@blueprint.get(f"{API_PATH}/me/accounts")
def list_pages() -> ResponseReturnValue:
    """Return one Page at a time, so that a client must follow the cursor."""
    username = meta.require_graph_token(PLATFORM).username
    index = request.args.get("after", -1, type=int) + 1
    token = oauth.issue_token(PLATFORM, username, PAGE_TOKEN_LIFETIME_SECONDS, page_id=str(index))
    paging: dict[str, object] = {"cursors": {"after": str(index)}}
    if index + 1 < len(PAGES):
        paging["next"] = f"{request.base_url}?after={index}"
    return {"data": [{**PAGES[index], "id": str(index), "access_token": token}], "paging": paging}


@blueprint.get(f"{API_PATH}/me")
def read_profile() -> ResponseReturnValue:
    token = meta.require_graph_token(PLATFORM)
    if token.page_id is None:
        return {"id": f"fb-{token.username}", "name": token.username}
    return {"id": token.page_id, "name": PAGES[int(token.page_id)]["name"]}


@blueprint.post(f"{API_PATH}/<page_id>/video_reels")
def run_upload_phase(page_id: str) -> ResponseReturnValue:
    token = meta.require_graph_token(PLATFORM)
    if token.page_id != page_id:
        meta.abort_with_graph_error("This Page's token is required", 200)
    if request.form["upload_phase"] == "start":
        video_id = get_state().create_upload(token).id
        return {"video_id": video_id, "upload_url": f"https:/{UPLOAD_PATH}/{video_id}"}
    return _finish_upload(meta.require_graph_upload(request.form["video_id"]), page_id)


@blueprint.post(f"{UPLOAD_PATH}/<video_id>")
def receive_video(video_id: str) -> ResponseReturnValue:
    if oauth.find_header_token(PLATFORM, "OAuth") is None:
        return {"debug_info": {"type": "NotAuthorizedError", "retriable": False}}, 400
    video = download_video(request.headers["file-url"])
    if video is None:
        return {"debug_info": {"type": "FileUrlProcessingError", "retriable": False}}, 422
    meta.require_graph_upload(video_id).append_bytes(video)
    return {"success": True}


@blueprint.get(f"{API_PATH}/<video_id>")
def read_video(video_id: str) -> ResponseReturnValue:
    meta.require_graph_token(PLATFORM)
    upload = meta.require_graph_upload(video_id)
    upload.poll_count += 1
    if get_state().consume_fault(PLATFORM, Fault.VIDEO_REJECTED):
        phase = {"status": "error", "errors": [{"code": 1363129, "message": "Invalid frame rate"}]}
        return {"status": {"video_status": "error", "processing_phase": phase}}
    status = {
        "video_status": "ready" if upload.is_finalized else "uploading",
        "uploading_phase": {"status": "complete" if upload.is_processed else "in_progress"},
        "publishing_phase": {"status": "complete" if upload.is_finalized else "not_started"},
    }
    return {"status": status}


def _finish_upload(upload: Upload, page_id: str) -> ResponseReturnValue:
    state = get_state()
    if not (upload.received_bytes and upload.is_processed):
        meta.abort_with_graph_error("The upload is not complete", 6000)
    if state.consume_fault(PLATFORM, Fault.RATE_LIMIT):
        meta.abort_with_graph_error("Page request limit reached", 32)
    upload.caption = request.form["description"]
    upload.fields = {"page_id": page_id, "video_state": request.form["video_state"]}
    upload.is_finalized = True
    state.publish_upload(upload)
    if state.consume_fault(PLATFORM, Fault.ERROR_AFTER_PUBLISHING):
        return {"error": {"code": 2, "is_transient": True}}, 500
    return {"success": True}
