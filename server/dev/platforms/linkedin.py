"""A fake LinkedIn API, for an app that is not a partner and so gets no refresh token."""

import re
from typing import Any, NoReturn

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.platforms import oauth
from dev.platforms.state import Fault, Token, TokenKind, Upload, get_state
from takelark.integrations.publishers.interface import Platform

PLATFORM = Platform.LINKEDIN
UPLOAD_PATH = "/www.linkedin.com/dms-uploads"
ACCESS_LIFETIME_SECONDS = 60 * 24 * 60 * 60
PART_SIZE_BYTES = 4 * 1024 * 1024
VIDEO_URN_PREFIX = "urn:li:video:"
# Text up to the first unescaped reserved character.
VALID_COMMENTARY_PATTERN = re.compile(r"((?:\\.|[^\\|{}@\[\]()<>*_~])*).*", re.DOTALL)

blueprint = APIBlueprint("linkedin", __name__, enable_openapi=False)


@blueprint.post("/www.linkedin.com/oauth/v2/accessToken")
def exchange_code() -> ResponseReturnValue:
    oauth.check_client()
    authorization = oauth.redeem_code()
    if authorization is None:
        return {"error": "invalid_request"}, 400
    return {
        "access_token": oauth.issue_token(
            PLATFORM, authorization.username, ACCESS_LIFETIME_SECONDS
        ),
        "expires_in": ACCESS_LIFETIME_SECONDS,
        "scope": ",".join(authorization.scopes),
    }


@blueprint.post("/www.linkedin.com/oauth/v2/revoke")
def revoke_tokens() -> ResponseReturnValue:
    oauth.check_client()
    return oauth.revoke_grant(PLATFORM, TokenKind.ACCESS)


@blueprint.get("/api.linkedin.com/v2/userinfo")
def read_member() -> ResponseReturnValue:
    return {"sub": _require_token().username, "name": "Maya Okafor"}


@blueprint.post("/api.linkedin.com/rest/videos")
def run_video_action() -> ResponseReturnValue:
    token = _require_rest_token()
    if request.args["action"] == "initializeUpload":
        return _initialize_upload(token, request.get_json()["initializeUploadRequest"])
    fields = request.get_json()["finalizeUploadRequest"]
    upload = _require_upload(fields["video"])
    expected_etags = [f"etag-{offset}" for offset in range(0, upload.size_bytes, PART_SIZE_BYTES)]
    if fields["uploadedPartIds"] != expected_etags or upload.received_bytes != upload.size_bytes:
        _abort_with_code(400, "INVALID_PART_IDS")
    upload.is_finalized = True
    return ""


@blueprint.put(f"{UPLOAD_PATH}/<video_urn>/<int:first_byte>")
def receive_part(video_urn: str, first_byte: int) -> ResponseReturnValue:
    upload = _require_upload(video_urn)
    if first_byte != upload.received_bytes or request.mimetype != "application/octet-stream":
        _abort_with_code(400, "INVALID_PART")
    upload.append_bytes(request.get_data())
    return "", 200, {"ETag": f"etag-{first_byte}"}


@blueprint.get("/api.linkedin.com/rest/videos/<video_urn>")
def read_video(video_urn: str) -> ResponseReturnValue:
    _require_rest_token()
    if VIDEO_URN_PREFIX in request.environ["RAW_URI"]:
        _abort_with_code(400, "URN_NOT_ENCODED")
    upload = _require_upload(video_urn)
    if not upload.is_finalized:
        return {"status": "WAITING_UPLOAD"}
    upload.poll_count += 1
    if get_state().consume_fault(PLATFORM, Fault.VIDEO_REJECTED):
        return {"status": "PROCESSING_FAILED", "processingFailureReason": "CORRUPTED_ENTITY"}
    return {"status": "AVAILABLE" if upload.is_processed else "PROCESSING"}


@blueprint.post("/api.linkedin.com/rest/posts")
def create_post() -> ResponseReturnValue:
    body = request.get_json()
    _check_author(_require_rest_token(), body["author"])
    state = get_state()
    upload = _require_upload(body["content"]["media"]["id"])
    if not upload.is_processed:
        _abort_with_code(400, "MEDIA_ASSET_WAITING_UPLOAD")
    # LinkedIn has daily limits only.
    if any(state.consume_fault(PLATFORM, fault) for fault in (Fault.RATE_LIMIT, Fault.DAILY_LIMIT)):
        _abort_with_code(429, "TOO_MANY_REQUESTS")
    valid_commentary = VALID_COMMENTARY_PATTERN.sub(r"\1", body["commentary"])
    upload.caption = re.sub(r"\\(.)", r"\1", valid_commentary)
    post = state.publish_upload(upload)
    if state.consume_fault(PLATFORM, Fault.ERROR_AFTER_PUBLISHING):
        _abort_with_code(504, "GATEWAY_TIMEOUT")
    return "", 201, {"x-restli-id": f"urn:li:ugcPost:{post.id}"}


def _initialize_upload(token: Token, fields: dict[str, Any]) -> ResponseReturnValue:
    _check_author(token, fields["owner"])
    if not 75_000 <= fields["fileSizeBytes"] <= 500_000_000:
        _abort_with_code(400, "INVALID_FILE_SIZE")
    upload = get_state().create_upload(token)
    upload.size_bytes = fields["fileSizeBytes"]
    video_urn = VIDEO_URN_PREFIX + upload.id
    parts = [
        {
            "firstByte": first_byte,
            "lastByte": min(first_byte + PART_SIZE_BYTES, upload.size_bytes) - 1,
            "uploadUrl": f"https:/{UPLOAD_PATH}/{video_urn}/{first_byte}",
        }
        for first_byte in range(0, upload.size_bytes, PART_SIZE_BYTES)
    ]
    return {"value": {"video": video_urn, "uploadToken": "", "uploadInstructions": parts}}


def _require_token() -> Token:
    token = oauth.find_header_token(PLATFORM)
    if token is None:
        _abort_with_code(401, "EXPIRED_ACCESS_TOKEN")
    return token


def _require_rest_token() -> Token:
    if request.headers.get("LinkedIn-Version", "") < "202601":
        _abort_with_code(426, "NONEXISTENT_VERSION")
    if request.headers.get("X-Restli-Protocol-Version") != "2.0.0":
        _abort_with_code(400, "ILLEGAL_ARGUMENT")
    return _require_token()


def _check_author(token: Token, author_urn: str) -> None:
    if author_urn != f"urn:li:person:{token.username}":
        _abort_with_code(403, "ACCESS_DENIED")


def _require_upload(video_urn: str) -> Upload:
    upload = get_state().uploads.get(video_urn.removeprefix(VIDEO_URN_PREFIX))
    if upload is None:
        _abort_with_code(404, "NOT_FOUND")
    return upload


def _abort_with_code(status_code: int, code: str) -> NoReturn:
    oauth.abort_with_json(status_code, {"status": status_code, "code": code, "message": code})
