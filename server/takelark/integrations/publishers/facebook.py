"""Reels on a Facebook Page."""

from collections.abc import Iterator
from dataclasses import asdict
from typing import Any

from takelark.integrations.publishers.errors import ErrorKind, PlatformError, check_scopes
from takelark.integrations.publishers.interface import (
    ClientCredentials,
    Grant,
    LivePost,
    Publication,
    Tokens,
)
from takelark.integrations.publishers.meta import GraphApi, create_graph_error
from takelark.integrations.publishers.progress import Progress
from takelark.integrations.publishers.transport import PlatformResponse, Transport

SCOPES = ("pages_show_list", "pages_read_engagement", "pages_manage_posts")
# Without this scope, Pages that a business portfolio owns are not listed.
OPTIONAL_SCOPES = ("business_management",)
UPLOAD_URL_PREFIX = "https://rupload.facebook.com/"
PHASES = ("uploading_phase", "processing_phase", "publishing_phase")
NO_PAGE_REASON = "We can only post to a Facebook Page. Connect again and pick a Page you manage."


class FacebookPublisher:
    def __init__(self, credentials: ClientCredentials, transport: Transport, version: str) -> None:
        self._credentials = credentials
        self._transport = transport
        self._dialog_url = f"https://www.facebook.com/{version}/dialog/oauth"
        self._api = GraphApi(transport, f"https://graph.facebook.com/{version}")

    def create_authorization_url(self, redirect_uri: str, state: str) -> str:
        return self._transport.create_page_url(
            self._dialog_url,
            client_id=self._credentials.client_id,
            redirect_uri=redirect_uri,
            state=state,
            scope=",".join(SCOPES + OPTIONAL_SCOPES),
            auth_type="rerequest",
        )

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        short_token = self._request_user_token(code=code, redirect_uri=redirect_uri)
        user_token = self._request_user_token(
            grant_type="fb_exchange_token", fb_exchange_token=short_token
        )
        scopes = self._api.send_request("GET", "/me/permissions", access_token=user_token)["data"]
        check_scopes([item["permission"] for item in scopes if item["status"] == "granted"], SCOPES)
        user = self._api.send_request("GET", "/me", fields="id", access_token=user_token)
        grants = [
            Grant(
                remote_id=page["id"],
                handle=page["name"],
                tokens=Tokens(access_token=page["access_token"], revocation_token=user_token),
                grantor_id=user["id"],
            )
            for page in self._list_pages(user_token)
            if "CREATE_CONTENT" in page.get("tasks", [])
        ]
        if not grants:
            raise PlatformError(ErrorKind.PERMANENT, "no Page with CREATE_CONTENT", NO_PAGE_REASON)
        return grants

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        raise PlatformError(ErrorKind.RECONNECT, "a Page token cannot be refreshed")

    def revoke_tokens(self, tokens: Tokens) -> None:
        self._api.send_request("DELETE", "/me/permissions", access_token=tokens.revocation_token)

    def fetch_handle(self, access_token: str) -> str:
        page = self._api.send_request("GET", "/me", fields="name", access_token=access_token)
        return str(page["name"])

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        video_id = progress.checkpoint.upload_id
        if video_id is None:
            progress.save_upload_id(self._start_upload(publication))
            return None
        status = self._api.send_request(
            "GET", f"/{video_id}", fields="status", access_token=publication.access_token
        )["status"]
        uploading, _, publishing = (status.get(phase, {}).get("status") for phase in PHASES)
        if publishing == "complete":
            url = f"https://www.facebook.com/reel/{video_id}"
            return LivePost(self._transport.create_page_url(url))
        if error := _find_status_error(status):
            progress.discard_upload()
            raise error
        is_accepted = progress.checkpoint.post_id is not None
        if uploading == "complete" and publishing == "not_started" and not is_accepted:
            with progress.mark_sent():
                self._run_upload_phase(
                    publication,
                    "finish",
                    video_id=video_id,
                    video_state="PUBLISHED",
                    description=publication.caption,
                )
            progress.save_post_id(video_id)
        return None

    def _request_user_token(self, **parameters: str) -> str:
        parameters |= asdict(self._credentials)
        body = self._api.send_request("GET", "/oauth/access_token", **parameters)
        return str(body["access_token"])

    def _list_pages(self, user_token: str) -> Iterator[dict[str, Any]]:
        parameters = {"fields": "id,name,access_token,tasks", "access_token": user_token}
        while True:
            body = self._api.send_request("GET", "/me/accounts", **parameters)
            yield from body["data"]
            if "next" not in body.get("paging", {}):
                return
            parameters["after"] = body["paging"]["cursors"]["after"]

    def _start_upload(self, publication: Publication) -> str:
        """Return the video's id. An interrupted upload is invisible, so it simply restarts."""
        upload = self._run_upload_phase(publication, "start")
        if not upload["upload_url"].startswith(UPLOAD_URL_PREFIX):
            raise PlatformError(ErrorKind.PERMANENT, f"upload_url is not on {UPLOAD_URL_PREFIX}")
        headers = {
            "Authorization": f"OAuth {publication.access_token}",
            "file_url": publication.video.url,
        }
        self._transport.send_request(
            "POST", upload["upload_url"], _parse_upload_error, headers=headers
        )
        return str(upload["video_id"])

    def _run_upload_phase(
        self, publication: Publication, phase: str, **parameters: str
    ) -> dict[str, Any]:
        return self._api.send_request(
            "POST",
            f"/{publication.remote_account_id}/video_reels",
            upload_phase=phase,
            access_token=publication.access_token,
            **parameters,
        )


def _find_status_error(status: dict[str, Any]) -> PlatformError | None:
    for name in PHASES:
        phase = status.get(name, {})
        # A phase reports either one `error` or a list of `errors`.
        if error := phase.get("error") or next(iter(phase.get("errors", [])), None):
            return create_graph_error(error.get("code"))
    if status["video_status"] in ("error", "expired", "upload_failed"):
        return create_graph_error(None, is_transient=status["video_status"] != "error")
    return None


def _parse_upload_error(response: PlatformResponse) -> PlatformError:
    debug_info = response.body.get("debug_info", {})
    kind = ErrorKind.TRANSIENT if debug_info.get("retriable", True) else ErrorKind.PERMANENT
    return PlatformError(kind, f"upload type={debug_info.get('type')}")
