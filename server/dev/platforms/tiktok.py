"""A fake TikTok Login Kit and Content Posting API, for a creator who has disabled Stitch."""

from typing import NoReturn

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.platforms import oauth
from dev.platforms.state import Fault, Token, TokenKind, download_video, get_state
from takelark.integrations.publishers.interface import Platform

PLATFORM = Platform.TIKTOK
ACCESS_LIFETIME_SECONDS = 2 * 60 * 60
REFRESH_LIFETIME_SECONDS = 180 * 24 * 60 * 60
PRIVACY_OPTIONS = ["PUBLIC_TO_EVERYONE", "MUTUAL_FOLLOW_FRIENDS", "SELF_ONLY"]
MODERATION_POLL_COUNT = 3

blueprint = APIBlueprint(
    "tiktok", __name__, url_prefix="/open.tiktokapis.com/v2", enable_openapi=False
)


@blueprint.post("/oauth/token/")
def issue_tokens() -> ResponseReturnValue:
    oauth.check_client("client_key")
    grant = oauth.redeem_grant(PLATFORM)
    if grant is None:
        return {"error": "invalid_grant", "error_description": "Invalid or expired."}, 200
    state = get_state()
    state.tokens.pop(request.form.get("refresh_token", ""), None)
    return {
        "open_id": f"tt-{grant.username}",
        "scope": ",".join(state.scopes_by_username[grant.username]),
        "access_token": oauth.issue_token(PLATFORM, grant.username, ACCESS_LIFETIME_SECONDS),
        "expires_in": ACCESS_LIFETIME_SECONDS,
        "refresh_token": oauth.issue_token(
            PLATFORM, grant.username, REFRESH_LIFETIME_SECONDS, TokenKind.REFRESH
        ),
        "refresh_expires_in": REFRESH_LIFETIME_SECONDS,
    }


@blueprint.post("/oauth/revoke/")
def revoke_tokens() -> ResponseReturnValue:
    oauth.check_client("client_key")
    return oauth.revoke_grant(PLATFORM, TokenKind.ACCESS)


@blueprint.post("/post/publish/creator_info/query/")
def read_creator() -> ResponseReturnValue:
    return _create_response(
        creator_username=_require_token().username,
        creator_nickname="Rye & Rise",
        privacy_level_options=PRIVACY_OPTIONS,
        comment_disabled=False,
        duet_disabled=False,
        stitch_disabled=True,
        max_video_post_duration_sec=180,
    )


@blueprint.post("/post/publish/video/init/")
def start_post() -> ResponseReturnValue:
    token = _require_token()
    state = get_state()
    post_info, source_info = request.get_json()["post_info"], request.get_json()["source_info"]
    if post_info["privacy_level"] not in PRIVACY_OPTIONS:
        _abort_with_code(403, "privacy_level_option_mismatch")
    is_private_advert = (
        post_info["brand_content_toggle"] and post_info["privacy_level"] == "SELF_ONLY"
    )
    if is_private_advert or len(post_info["title"].encode("utf-16-le")) > 2 * 2200:
        _abort_with_code(400, "invalid_params")
    if state.consume_fault(PLATFORM, Fault.RATE_LIMIT):
        _abort_with_code(429, "rate_limit_exceeded")
    if state.consume_fault(PLATFORM, Fault.DAILY_LIMIT):
        _abort_with_code(403, "spam_risk_too_many_posts")
    video = download_video(source_info["video_url"])
    if video is None:
        _abort_with_code(403, "url_ownership_unverified")
    upload = state.create_upload(token)
    upload.caption = post_info["title"]
    upload.fields = post_info
    upload.append_bytes(video)
    if not state.consume_fault(PLATFORM, Fault.VIDEO_REJECTED):
        state.publish_upload(upload)
    if state.consume_fault(PLATFORM, Fault.ERROR_AFTER_PUBLISHING):
        _abort_with_code(500, "internal_error")
    return _create_response(publish_id=upload.id)


@blueprint.post("/post/publish/status/fetch/")
def read_status() -> ResponseReturnValue:
    _require_token()
    state = get_state()
    upload = state.uploads.get(request.get_json()["publish_id"])
    if upload is None:
        _abort_with_code(400, "invalid_publish_id")
    upload.poll_count += 1
    if not upload.is_processed:
        return _create_response(status="PROCESSING_DOWNLOAD")
    post = state.find_post(upload)
    if post is None:
        return _create_response(status="FAILED", fail_reason="file_format_check_failed")
    is_public = upload.fields["privacy_level"] == "PUBLIC_TO_EVERYONE"
    post_ids = [int(post.id)] if is_public and upload.poll_count >= MODERATION_POLL_COUNT else []
    return _create_response(status="PUBLISH_COMPLETE", publicaly_available_post_id=post_ids)


def _require_token() -> Token:
    token = oauth.find_header_token(PLATFORM)
    if token is None:
        _abort_with_code(401, "access_token_invalid")
    return token


def _create_response(**data: object) -> ResponseReturnValue:
    return {"data": data, "error": {"code": "ok", "message": ""}}


def _abort_with_code(status_code: int, code: str) -> NoReturn:
    oauth.abort_with_json(status_code, {"data": {}, "error": {"code": code, "message": code}})
