"""LinkedIn member posts, through the Videos and Posts APIs."""

import re
from dataclasses import asdict
from typing import Any
from urllib.parse import quote

from takelark.integrations.publishers.errors import VIDEO_REFUSED_REASON, ErrorKind, PlatformError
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

API_URL = "https://api.linkedin.com"
OAUTH_URL = "https://www.linkedin.com/oauth/v2"
SCOPES = ("openid", "profile", "w_member_social")
# Every reserved character but the # that starts a hashtag.
RESERVED_PATTERN = re.compile(r"[\\|{}@\[\]()<>*_~]|(?<=\S)#|#(?!\d*[^\W\d_])")

DUPLICATE_STATUS_CODE = 422
KIND_BY_STATUS_CODE = {
    401: ErrorKind.RECONNECT,
    403: ErrorKind.RECONNECT,
    409: ErrorKind.TRANSIENT,
    429: ErrorKind.DAILY_LIMIT,
}


class LinkedInPublisher:
    def __init__(self, credentials: ClientCredentials, transport: Transport, version: str) -> None:
        self._credentials = credentials
        self._transport = transport
        self._version = version
        self._token_endpoint = TokenEndpoint(f"{OAUTH_URL}/accessToken", credentials, transport)

    def create_authorization_url(self, redirect_uri: str, state: str) -> str:
        return self._transport.create_page_url(
            f"{OAUTH_URL}/authorization",
            response_type="code",
            client_id=self._credentials.client_id,
            redirect_uri=redirect_uri,
            state=state,
            scope=" ".join(SCOPES),
        )

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        tokens = self._token_endpoint.exchange_code(code, redirect_uri, SCOPES)
        member = self._fetch_member(tokens.access_token)
        author_urn = f"urn:li:person:{member['sub']}"
        return [Grant(remote_id=author_urn, handle=member["name"], tokens=tokens)]

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return self._token_endpoint.refresh_tokens(refresh_token)

    def revoke_tokens(self, tokens: Tokens) -> None:
        data = asdict(self._credentials) | {"token": tokens.access_token}
        self._transport.send_request("POST", f"{OAUTH_URL}/revoke", parse_oauth_error, data=data)

    def fetch_handle(self, access_token: str) -> str:
        return str(self._fetch_member(access_token)["name"])

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        checkpoint = progress.checkpoint
        if checkpoint.post_id:
            return self._create_live_post(checkpoint.post_id)
        if checkpoint.sent_at:
            # A member's token cannot list posts.
            raise PlatformError(ErrorKind.OUTCOME_UNKNOWN, "POST /rest/posts returned no id")
        if checkpoint.upload_id is None:
            progress.save_upload_id(self._upload_video(publication))
            return None
        video = self._call_api("GET", f"videos/{quote(checkpoint.upload_id)}", publication).body
        if video["status"] == "PROCESSING_FAILED":
            progress.discard_upload()
            detail = f"processingFailureReason={video.get('processingFailureReason')}"
            raise PlatformError(ErrorKind.PERMANENT, detail, VIDEO_REFUSED_REASON)
        if video["status"] != "AVAILABLE":
            return None
        with progress.mark_sent():
            post_urn = self._create_post(publication, checkpoint.upload_id)
        return self._create_live_post(progress.save_post_id(post_urn))

    def _fetch_member(self, access_token: str) -> dict[str, Any]:
        headers = create_bearer_header(access_token)
        url = f"{API_URL}/v2/userinfo"
        return self._transport.send_request("GET", url, _parse_error, headers=headers).body

    def _upload_video(self, publication: Publication) -> str:
        """Return the video's URN. An interrupted upload is invisible, so it simply restarts."""
        upload = self._run_video_action(
            publication,
            "initializeUpload",
            owner=publication.remote_account_id,
            fileSizeBytes=publication.video.size_bytes,
            uploadCaptions=False,
            uploadThumbnail=False,
        )["value"]
        etags = [self._upload_part(publication, part) for part in upload["uploadInstructions"]]
        self._run_video_action(
            publication,
            "finalizeUpload",
            video=upload["video"],
            uploadToken=upload["uploadToken"],
            uploadedPartIds=etags,
        )
        return str(upload["video"])

    def _run_video_action(
        self, publication: Publication, action: str, **fields: object
    ) -> dict[str, Any]:
        body = {f"{action}Request": fields}
        return self._call_api("POST", f"videos?action={action}", publication, body).body

    def _upload_part(self, publication: Publication, part: dict[str, Any]) -> str:
        length_bytes = part["lastByte"] - part["firstByte"] + 1
        response = self._transport.send_request(
            "PUT",
            part["uploadUrl"],
            _parse_upload_error,
            headers={"Content-Type": "application/octet-stream"},
            data=publication.video.read_range(part["firstByte"], length_bytes),
        )
        return response.headers["ETag"]

    def _create_post(self, publication: Publication, video_urn: str) -> str:
        body = {
            "author": publication.remote_account_id,
            "commentary": escape_commentary(publication.caption),
            "visibility": "PUBLIC",
            "lifecycleState": "PUBLISHED",
            "content": {"media": {"id": video_urn}},
            "distribution": {
                "feedDistribution": "MAIN_FEED",
                "targetEntities": [],
                "thirdPartyDistributionChannels": [],
            },
        }
        return self._call_api("POST", "posts", publication, body).headers["x-restli-id"]

    def _create_live_post(self, post_urn: str) -> LivePost:
        url = f"https://www.linkedin.com/feed/update/{post_urn}"
        return LivePost(self._transport.create_page_url(url))

    def _call_api(
        self, method: str, path: str, publication: Publication, body: object = None
    ) -> PlatformResponse:
        headers = {
            **create_bearer_header(publication.access_token),
            "LinkedIn-Version": self._version,
            "X-Restli-Protocol-Version": "2.0.0",
        }
        return self._transport.send_request(
            method, f"{API_URL}/rest/{path}", _parse_error, headers=headers, json=body
        )


def escape_commentary(text: str) -> str:
    """LinkedIn truncates a post at its first unescaped reserved character, and answers 201."""
    return RESERVED_PATTERN.sub(r"\\\g<0>", text)


def _parse_error(response: PlatformResponse) -> PlatformError:
    error = PlatformError(
        KIND_BY_STATUS_CODE.get(response.status_code, ErrorKind.PERMANENT),
        f"status_code={response.status_code} code={response.body.get('code')}",
    )
    # The post that LinkedIn already has can be this very post.
    error.is_ambiguous = response.status_code == DUPLICATE_STATUS_CODE
    return error


def _parse_upload_error(response: PlatformResponse) -> PlatformError:
    """A part's URL is presigned, so a 401 means that it expired, not the account."""
    return PlatformError(ErrorKind.TRANSIENT, f"part upload status_code={response.status_code}")
