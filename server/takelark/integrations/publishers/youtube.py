"""YouTube Shorts, through the Data API's resumable upload."""

from contextlib import nullcontext
from typing import Any

from takelark.integrations.publishers.errors import (
    CAPTION_REFUSED_REASON,
    DUPLICATE_REASON,
    VIDEO_REFUSED_REASON,
    ErrorKind,
    PlatformError,
)
from takelark.integrations.publishers.interface import (
    ClientCredentials,
    Grant,
    LivePost,
    Publication,
    Tokens,
)
from takelark.integrations.publishers.oauth import TokenEndpoint
from takelark.integrations.publishers.progress import Progress
from takelark.integrations.publishers.transport import (
    PlatformResponse,
    Transport,
    create_bearer_header,
    parse_oauth_error,
)

API_URL = "https://www.googleapis.com"
OAUTH_URL = "https://oauth2.googleapis.com"
SCOPES = (f"{API_URL}/auth/youtube.upload", f"{API_URL}/auth/youtube.readonly")
# A multiple of 256 KiB, as the protocol requires.
CHUNK_SIZE_BYTES = 8 * 1024 * 1024
RESUME_INCOMPLETE = 308

NO_CHANNEL_REASON = "This Google account has no YouTube channel. Create one and connect again."
KIND_BY_CODE = {
    "insufficientPermissions": ErrorKind.RECONNECT,
    "rateLimitExceeded": ErrorKind.TRANSIENT,
    "userRateLimitExceeded": ErrorKind.TRANSIENT,
    "quotaExceeded": ErrorKind.DAILY_LIMIT,
    "uploadLimitExceeded": ErrorKind.DAILY_LIMIT,
}
REASON_BY_CODE = {
    "duplicate": DUPLICATE_REASON,
    "invalidDescription": CAPTION_REFUSED_REASON,
    "invalidTitle": "The title was refused. Change it and schedule a new post.",
    "youtubeSignupRequired": NO_CHANNEL_REASON,
}


class UploadExpiredError(PlatformError):
    def __init__(self) -> None:
        super().__init__(ErrorKind.TRANSIENT, "upload session expired")


class YouTubePublisher:
    def __init__(self, credentials: ClientCredentials, transport: Transport) -> None:
        self._client_id = credentials.client_id
        self._transport = transport
        self._token_endpoint = TokenEndpoint(f"{OAUTH_URL}/token", credentials, transport)

    def create_authorization_url(self, redirect_uri: str, state: str) -> str:
        return self._transport.create_page_url(
            "https://accounts.google.com/o/oauth2/v2/auth",
            client_id=self._client_id,
            redirect_uri=redirect_uri,
            response_type="code",
            scope=" ".join(SCOPES),
            state=state,
            # Without these two, Google omits the refresh token.
            access_type="offline",
            prompt="consent",
        )

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        tokens = self._token_endpoint.exchange_code(code, redirect_uri, SCOPES)
        channel_id, handle = self._fetch_channel(tokens.access_token)
        return [Grant(remote_id=channel_id, handle=handle, tokens=tokens)]

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return self._token_endpoint.refresh_tokens(refresh_token)

    def revoke_tokens(self, tokens: Tokens) -> None:
        data = {"token": tokens.refresh_token or tokens.access_token}
        self._transport.send_request("POST", f"{OAUTH_URL}/revoke", parse_oauth_error, data=data)

    def fetch_handle(self, access_token: str) -> str:
        return self._fetch_channel(access_token)[1]

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        video_id = progress.checkpoint.post_id
        if video_id is None:
            video_id = self._upload_video(publication, progress)
        videos = self._list_items("videos", publication.access_token, part="status", id=video_id)
        # A new video can be missing from the list at first.
        status = videos[0]["status"] if videos else {}
        match status.get("uploadStatus"):
            case "processed":
                url = f"https://www.youtube.com/shorts/{video_id}"
                return LivePost(self._transport.create_page_url(url))
            case "failed" | "rejected" | "deleted":
                progress.discard_upload()
                reason = REASON_BY_CODE.get(status.get("rejectionReason", ""), VIDEO_REFUSED_REASON)
                raise PlatformError(ErrorKind.PERMANENT, f"{status=}", reason)
        return None

    def _fetch_channel(self, access_token: str) -> tuple[str, str]:
        channels = self._list_items("channels", access_token, part="snippet", mine="true")
        if not channels:
            raise PlatformError(ErrorKind.PERMANENT, "channels is empty", NO_CHANNEL_REASON)
        return channels[0]["id"], channels[0]["snippet"]["title"]

    def _list_items(self, resource: str, access_token: str, **query: str) -> list[dict[str, Any]]:
        response = self._transport.send_request(
            "GET",
            f"{API_URL}/youtube/v3/{resource}",
            _parse_error,
            headers=create_bearer_header(access_token),
            params=query,
        )
        return list(response.body.get("items", []))

    def _upload_video(self, publication: Publication, progress: Progress) -> str:
        upload_url = progress.checkpoint.upload_id
        if upload_url is None:
            upload_url = progress.save_upload_id(self._create_upload_url(publication))
        try:
            # An empty chunk asks for the offset, or for the video if the upload has ended.
            response = self._put_chunk(publication, upload_url, "*", b"")
        except UploadExpiredError as error:
            if progress.checkpoint.sent_at:
                raise PlatformError(ErrorKind.OUTCOME_UNKNOWN, "last chunk unconfirmed") from error
            progress.discard_upload()
            raise
        while response.status_code == RESUME_INCOMPLETE:
            start_byte = _parse_received_bytes(response)
            end_byte = min(start_byte + CHUNK_SIZE_BYTES, publication.video.size_bytes)
            chunk = publication.video.read_range(start_byte, end_byte - start_byte)
            byte_range = f"{start_byte}-{end_byte - 1}"
            is_last_chunk = end_byte == publication.video.size_bytes
            with progress.mark_sent() if is_last_chunk else nullcontext():
                response = self._put_chunk(publication, upload_url, byte_range, chunk)
            if "id" not in response.body and _parse_received_bytes(response) <= start_byte:
                raise PlatformError(ErrorKind.TRANSIENT, f"upload stalled at {start_byte=}")
        return progress.save_post_id(response.body["id"])

    def _create_upload_url(self, publication: Publication) -> str:
        options = publication.options.youtube
        assert options is not None, "options.youtube is required"
        response = self._transport.send_request(
            "POST",
            f"{API_URL}/upload/youtube/v3/videos",
            _parse_error,
            params={"uploadType": "resumable", "part": "snippet,status"},
            headers={
                **create_bearer_header(publication.access_token),
                "X-Upload-Content-Type": "video/mp4",
                "X-Upload-Content-Length": str(publication.video.size_bytes),
            },
            json={
                "snippet": {"title": options.title, "description": publication.caption},
                "status": {
                    "privacyStatus": options.privacy,
                    "selfDeclaredMadeForKids": options.is_made_for_kids,
                },
            },
        )
        return response.headers["Location"]

    def _put_chunk(
        self, publication: Publication, upload_url: str, byte_range: str, chunk: bytes
    ) -> PlatformResponse:
        headers = {
            **create_bearer_header(publication.access_token),
            "Content-Type": "video/mp4",
            "Content-Range": f"bytes {byte_range}/{publication.video.size_bytes}",
        }
        return self._transport.send_request(
            "PUT", upload_url, _parse_upload_error, headers=headers, data=chunk
        )


def _parse_received_bytes(response: PlatformResponse) -> int:
    received_range = response.headers.get("Range")
    return int(received_range.split("-")[1]) + 1 if received_range else 0


def _parse_upload_error(response: PlatformResponse) -> PlatformError:
    return UploadExpiredError() if response.status_code in (404, 410) else _parse_error(response)


def _parse_error(response: PlatformResponse) -> PlatformError:
    error = response.body.get("error", {})
    code = error.get("errors", [{}])[0].get("reason", "")
    if response.status_code == 401:
        kind = ErrorKind.RECONNECT
    elif "defaultVideoInsertPerDayPerProject" in str(error):
        kind = ErrorKind.DAILY_LIMIT
    else:
        default_kind = ErrorKind.TRANSIENT if response.status_code == 429 else ErrorKind.PERMANENT
        kind = KIND_BY_CODE.get(code, default_kind)
    detail = f"status_code={response.status_code} {code=}"
    return PlatformError(kind, detail, REASON_BY_CODE.get(code))
