"""TikTok, through the Content Posting API's Direct Post."""

from typing import Any

from takelark.integrations.publishers.errors import (
    ACCOUNT_RESTRICTED_REASON,
    VIDEO_REFUSED_REASON,
    ErrorKind,
    PlatformError,
    check_scopes,
)
from takelark.integrations.publishers.interface import (
    ClientCredentials,
    Grant,
    LivePost,
    Publication,
    Tokens,
)
from takelark.integrations.publishers.options import TikTokCreator, TikTokOptions, TikTokPrivacy
from takelark.integrations.publishers.progress import Progress
from takelark.integrations.publishers.transport import (
    PlatformResponse,
    Transport,
    create_bearer_header,
    parse_oauth_error,
)

API_URL = "https://open.tiktokapis.com/v2"
SCOPES = ("user.info.basic", "video.publish")

KIND_BY_CODE = {
    "access_token_invalid": ErrorKind.RECONNECT,
    "auth_removed": ErrorKind.RECONNECT,
    "scope_not_authorized": ErrorKind.RECONNECT,
    "internal": ErrorKind.TRANSIENT,
    "internal_error": ErrorKind.TRANSIENT,
    "rate_limit_exceeded": ErrorKind.TRANSIENT,
    "video_pull_failed": ErrorKind.TRANSIENT,
    "reached_active_user_cap": ErrorKind.DAILY_LIMIT,
    "spam_risk_too_many_posts": ErrorKind.DAILY_LIMIT,
}
REASON_BY_CODE = {
    "duration_check_failed": "This video is longer than this TikTok account can post.",
    "file_format_check_failed": VIDEO_REFUSED_REASON,
    "frame_rate_check_failed": VIDEO_REFUSED_REASON,
    "picture_size_check_failed": VIDEO_REFUSED_REASON,
    "privacy_level_option_mismatch": "The audience you chose is no longer offered by TikTok.",
    "spam_risk_user_banned_from_posting": ACCOUNT_RESTRICTED_REASON,
    "unaudited_client_can_only_post_to_private_accounts": (
        "For now, TikTok only lets us post to private accounts."
    ),
}


class TikTokPublisher:
    def __init__(self, credentials: ClientCredentials, transport: Transport) -> None:
        self._credentials = credentials
        self._transport = transport

    def create_authorization_url(self, redirect_uri: str, state: str) -> str:
        return self._transport.create_page_url(
            "https://www.tiktok.com/v2/auth/authorize/",
            client_key=self._credentials.client_id,
            response_type="code",
            scope=",".join(SCOPES),
            redirect_uri=redirect_uri,
            state=state,
        )

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        body = self._call_oauth(
            "token", grant_type="authorization_code", code=code, redirect_uri=redirect_uri
        )
        check_scopes(body["scope"].split(","), SCOPES)
        handle = self.fetch_handle(body["access_token"])
        return [Grant(remote_id=body["open_id"], handle=handle, tokens=_parse_tokens(body))]

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return _parse_tokens(
            self._call_oauth("token", grant_type="refresh_token", refresh_token=refresh_token)
        )

    def revoke_tokens(self, tokens: Tokens) -> None:
        self._call_oauth("revoke", token=tokens.access_token)

    def fetch_handle(self, access_token: str) -> str:
        return f"@{self.fetch_creator(access_token).username}"

    def fetch_creator(self, access_token: str) -> TikTokCreator:
        data = self._call_api("creator_info/query", access_token, {})
        return TikTokCreator(
            username=data["creator_username"],
            nickname=data["creator_nickname"],
            privacy_options=[
                privacy for privacy in TikTokPrivacy if privacy in data["privacy_level_options"]
            ],
            is_comment_disabled=data["comment_disabled"],
            is_duet_disabled=data["duet_disabled"],
            is_stitch_disabled=data["stitch_disabled"],
            max_duration_ms=data["max_video_post_duration_sec"] * 1000,
        )

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        options = publication.options.tiktok
        assert options is not None, "options.tiktok is required"
        if progress.checkpoint.upload_id is None:
            self._start_post(publication, options, progress)
            return None
        data = self._call_api(
            "status/fetch", publication.access_token, {"publish_id": progress.checkpoint.upload_id}
        )
        if data["status"] == "FAILED":
            progress.discard_upload()
            raise _create_error(data["fail_reason"])
        if data["status"] != "PUBLISH_COMPLETE":
            return None
        profile_url = f"https://www.tiktok.com/{publication.handle}"
        # The key's spelling is TikTok's. Only a public post gets an id, after moderation.
        if post_ids := data.get("publicaly_available_post_id"):
            return LivePost(self._transport.create_page_url(f"{profile_url}/video/{post_ids[0]}"))
        return LivePost(
            self._transport.create_page_url(profile_url),
            is_permalink_pending=options.privacy is TikTokPrivacy.EVERYONE,
        )

    def _start_post(
        self, publication: Publication, options: TikTokOptions, progress: Progress
    ) -> None:
        if progress.checkpoint.sent_at:
            raise PlatformError(ErrorKind.OUTCOME_UNKNOWN, "video/init returned no publish_id")
        creator = self.fetch_creator(publication.access_token)
        if publication.video.duration_ms > creator.max_duration_ms:
            raise _create_error("duration_check_failed")
        body = {
            "post_info": {
                "title": publication.caption,
                "privacy_level": options.privacy,
                "disable_comment": creator.is_comment_disabled or not options.is_comment_allowed,
                "disable_duet": creator.is_duet_disabled or not options.is_duet_allowed,
                "disable_stitch": creator.is_stitch_disabled or not options.is_stitch_allowed,
                "brand_organic_toggle": options.is_own_brand,
                "brand_content_toggle": options.is_branded_content,
                "video_cover_timestamp_ms": publication.video.cover_ms,
            },
            # TikTok's guidelines require a pull for a file that is held on a server.
            "source_info": {"source": "PULL_FROM_URL", "video_url": publication.video.url},
        }
        with progress.mark_sent():
            data = self._call_api("video/init", publication.access_token, body)
        progress.save_upload_id(data["publish_id"])

    def _call_oauth(self, action: str, **fields: str) -> dict[str, Any]:
        fields["client_key"] = self._credentials.client_id
        fields["client_secret"] = self._credentials.client_secret
        response = self._transport.send_request(
            "POST", f"{API_URL}/oauth/{action}/", parse_oauth_error, data=fields
        )
        # TikTok reports an invalid refresh token with status 200.
        if response.body.get("error"):
            raise parse_oauth_error(response)
        return response.body

    def _call_api(self, action: str, access_token: str, body: object) -> dict[str, Any]:
        content_type = {"Content-Type": "application/json; charset=UTF-8"}
        response = self._transport.send_request(
            "POST",
            f"{API_URL}/post/publish/{action}/",
            _parse_error,
            headers=create_bearer_header(access_token) | content_type,
            json=body,
        )
        if response.body["error"]["code"] != "ok":
            raise _parse_error(response)
        return dict(response.body["data"])


def _parse_tokens(body: dict[str, Any]) -> Tokens:
    return Tokens(
        access_token=body["access_token"],
        access_lifetime_seconds=body["expires_in"],
        refresh_token=body["refresh_token"],
        refresh_lifetime_seconds=body["refresh_expires_in"],
    )


def _parse_error(response: PlatformResponse) -> PlatformError:
    default_code = "rate_limit_exceeded" if response.status_code == 429 else ""
    code = response.body.get("error", {}).get("code", default_code)
    error = _create_error(code)
    error.is_ambiguous = code.startswith("internal")
    return error


def _create_error(code: str) -> PlatformError:
    kind = KIND_BY_CODE.get(code, ErrorKind.PERMANENT)
    return PlatformError(kind, f"{code=}", REASON_BY_CODE.get(code))
