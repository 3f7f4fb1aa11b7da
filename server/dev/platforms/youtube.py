"""A fake Google OAuth server and YouTube Data API."""

from typing import NoReturn

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.platforms import oauth
from dev.platforms.state import Fault, Token, TokenKind, Upload, get_state
from takelark.integrations.publishers.interface import Platform

PLATFORM = Platform.YOUTUBE
UPLOAD_PATH = "/www.googleapis.com/upload/youtube/v3/videos"
ACCESS_LIFETIME_SECONDS = 3599
REFRESH_LIFETIME_SECONDS = 100 * 365 * 24 * 60 * 60
CHUNK_MULTIPLE_BYTES = 256 * 1024
MAX_CHUNK_BYTES = 64 * 1024 * 1024
USERNAME_WITHOUT_CHANNEL = "nochannel"

blueprint = APIBlueprint("youtube", __name__, enable_openapi=False)


@blueprint.post("/oauth2.googleapis.com/token")
def issue_tokens() -> ResponseReturnValue:
    oauth.check_client()
    grant = oauth.redeem_grant(PLATFORM)
    if grant is None:
        return {"error": "invalid_grant"}, 400
    body = {
        "access_token": oauth.issue_token(PLATFORM, grant.username, ACCESS_LIFETIME_SECONDS),
        "expires_in": ACCESS_LIFETIME_SECONDS,
    }
    # Only the code exchange returns a refresh token.
    if isinstance(grant, oauth.Authorization):
        body["scope"] = " ".join(grant.scopes)
        body["refresh_token"] = oauth.issue_token(
            PLATFORM, grant.username, REFRESH_LIFETIME_SECONDS, TokenKind.REFRESH
        )
    return body


@blueprint.post("/oauth2.googleapis.com/revoke")
def revoke_tokens() -> ResponseReturnValue:
    return oauth.revoke_grant(PLATFORM, TokenKind.REFRESH)


@blueprint.get("/www.googleapis.com/youtube/v3/channels")
def list_channels() -> ResponseReturnValue:
    username = _require_token().username
    if username == USERNAME_WITHOUT_CHANNEL:
        return {"pageInfo": {"totalResults": 0}}
    return {"items": [{"id": f"UC{username}", "snippet": {"title": "Rye & Rise"}}]}


@blueprint.post(UPLOAD_PATH)
def start_upload() -> ResponseReturnValue:
    token = _require_token()
    state = get_state()
    snippet, status = request.get_json()["snippet"], request.get_json()["status"]
    if not 0 < len(snippet["title"]) <= 100 or set("<>") & set(snippet["title"]):
        _abort_with_reason(400, "invalidTitle")
    if len(snippet["description"].encode()) > 5000 or set("<>") & set(snippet["description"]):
        _abort_with_reason(400, "invalidDescription")
    if state.consume_fault(PLATFORM, Fault.RATE_LIMIT):
        _abort_with_reason(403, "rateLimitExceeded")
    if state.consume_fault(PLATFORM, Fault.DAILY_LIMIT):
        _abort_with_reason(400, "uploadLimitExceeded")
    upload = state.create_upload(token)
    upload.caption = snippet["description"]
    upload.fields = {"title": snippet["title"], **status}
    upload.size_bytes = int(request.headers["X-Upload-Content-Length"])
    return "", 200, {"Location": f"https:/{UPLOAD_PATH}?upload_id={upload.id}"}


@blueprint.put(UPLOAD_PATH)
def receive_chunk() -> ResponseReturnValue:
    request.max_content_length = MAX_CHUNK_BYTES
    chunk = request.get_data()
    _require_token()
    upload = get_state().uploads.get(request.args["upload_id"])
    if upload is None:
        return "Not Found", 404
    if chunk:
        _append_chunk(upload, chunk)
    if upload.is_finalized:
        return {"id": upload.id}, 201
    headers = {"Range": f"bytes=0-{upload.received_bytes - 1}"} if upload.received_bytes else {}
    return "", 308, headers


@blueprint.get("/www.googleapis.com/youtube/v3/videos")
def list_videos() -> ResponseReturnValue:
    _require_token()
    state = get_state()
    upload = state.uploads[request.args["id"]]
    upload.poll_count += 1
    if not upload.is_processed:
        return {"items": []}
    if state.find_post(upload) is None:
        return {"items": [{"status": {"uploadStatus": "failed", "failureReason": "codec"}}]}
    return {"items": [{"status": {"uploadStatus": "processed"}}]}


def _append_chunk(upload: Upload, chunk: bytes) -> None:
    state = get_state()
    end_byte = upload.received_bytes + len(chunk)
    expected_range = f"bytes {upload.received_bytes}-{end_byte - 1}/{upload.size_bytes}"
    is_last_chunk = end_byte == upload.size_bytes
    is_aligned = is_last_chunk or len(chunk) % CHUNK_MULTIPLE_BYTES == 0
    if request.headers["Content-Range"] != expected_range or not is_aligned:
        _abort_with_reason(400, "badContent")
    upload.append_bytes(chunk)
    upload.is_finalized = is_last_chunk
    if is_last_chunk and not state.consume_fault(PLATFORM, Fault.VIDEO_REJECTED):
        state.publish_upload(upload)
        if state.consume_fault(PLATFORM, Fault.ERROR_AFTER_PUBLISHING):
            _abort_with_reason(503, "backendError")


def _require_token() -> Token:
    token = oauth.find_header_token(PLATFORM)
    if token is None:
        _abort_with_reason(401, "authError")
    return token


def _abort_with_reason(status_code: int, reason: str) -> NoReturn:
    error = {"code": status_code, "errors": [{"reason": reason}]}
    oauth.abort_with_json(status_code, {"error": error})
