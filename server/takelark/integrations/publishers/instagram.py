"""Instagram Reels, through Instagram Login."""

import re
from contextlib import suppress
from datetime import datetime, timedelta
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
from takelark.integrations.publishers.transport import Transport

SCOPES = ("instagram_business_basic", "instagram_business_content_publish")
SUBCODE_PATTERN = re.compile(r"\b2207\d{3}\b")
MAX_CLOCK_SKEW = timedelta(seconds=30)


class InstagramPublisher:
    def __init__(self, credentials: ClientCredentials, transport: Transport, version: str) -> None:
        self._credentials = credentials
        self._transport = transport
        self._login_api = GraphApi(transport, "https://api.instagram.com")
        self._token_api = GraphApi(transport, "https://graph.instagram.com")
        self._api = GraphApi(transport, f"https://graph.instagram.com/{version}")

    def create_authorization_url(self, redirect_uri: str, state: str) -> str:
        return self._transport.create_page_url(
            "https://www.instagram.com/oauth/authorize",
            client_id=self._credentials.client_id,
            redirect_uri=redirect_uri,
            response_type="code",
            scope=",".join(SCOPES),
            state=state,
        )

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        body = self._login_api.send_request(
            "POST",
            "/oauth/access_token",
            client_id=self._credentials.client_id,
            client_secret=self._credentials.client_secret,
            grant_type="authorization_code",
            redirect_uri=redirect_uri,
            code=code,
        )
        # The result is flat or inside `data`, and its permissions are a list or a string.
        login = body.get("data", [body])[0]
        scopes = login["permissions"]
        check_scopes(scopes.split(",") if isinstance(scopes, str) else scopes, SCOPES)
        tokens = self._request_tokens(
            "/access_token",
            grant_type="ig_exchange_token",
            client_secret=self._credentials.client_secret,
            access_token=login["access_token"],
        )
        remote_id, handle = self._fetch_identity(tokens.access_token)
        return [Grant(remote_id=remote_id, handle=handle, tokens=tokens)]

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return self._request_tokens(
            "/refresh_access_token", grant_type="ig_refresh_token", access_token=refresh_token
        )

    def revoke_tokens(self, tokens: Tokens) -> None:
        """Instagram Login has no revocation call. The owner removes the app in Instagram."""

    def fetch_handle(self, access_token: str) -> str:
        return self._fetch_identity(access_token)[1]

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        if progress.checkpoint.post_id:
            return self._create_live_post(publication, progress)
        container_id = progress.checkpoint.upload_id
        if container_id is None:
            progress.save_upload_id(self._create_container(publication))
            return None
        container = self._read_node(publication, container_id, "status_code,status")
        match container["status_code"]:
            case "FINISHED":
                return self._publish_container(publication, progress)
            case "PUBLISHED":
                return self._create_live_post(publication, progress)
            case "ERROR" | "EXPIRED" if progress.checkpoint.sent_at:
                raise PlatformError(ErrorKind.OUTCOME_UNKNOWN, f"{container=}")
            case "ERROR" | "EXPIRED":
                progress.discard_upload()
                subcode = SUBCODE_PATTERN.search(container.get("status", ""))
                raise create_graph_error(
                    int(subcode[0]) if subcode else None, is_transient=subcode is None
                )
        return None

    def _request_tokens(self, path: str, **parameters: str) -> Tokens:
        body = self._token_api.send_request("GET", path, **parameters)
        # A long-lived token is its own refresh token.
        return Tokens(
            access_token=body["access_token"],
            access_lifetime_seconds=body["expires_in"],
            refresh_token=body["access_token"],
            refresh_lifetime_seconds=body["expires_in"],
        )

    def _fetch_identity(self, access_token: str) -> tuple[str, str]:
        profile = self._api.send_request(
            "GET", "/me", fields="user_id,username", access_token=access_token
        )
        return str(profile["user_id"]), f"@{profile['username']}"

    def _read_node(self, publication: Publication, node: str, fields: str) -> dict[str, Any]:
        return self._api.send_request(
            "GET", f"/{node}", fields=fields, access_token=publication.access_token
        )

    def _create_container(self, publication: Publication) -> str:
        body = self._api.send_request(
            "POST",
            f"/{publication.remote_account_id}/media",
            media_type="REELS",
            video_url=publication.video.url,
            caption=publication.caption,
            share_to_feed="true",
            thumb_offset=publication.video.cover_ms,
            access_token=publication.access_token,
        )
        return str(body["id"])

    def _publish_container(self, publication: Publication, progress: Progress) -> LivePost:
        # A container can stay FINISHED although an earlier call published it.
        if not self._recover_post_id(publication, progress):
            try:
                with progress.mark_sent():
                    media = self._api.send_request(
                        "POST",
                        f"/{publication.remote_account_id}/media_publish",
                        creation_id=progress.checkpoint.upload_id,
                        access_token=publication.access_token,
                    )
                progress.save_post_id(media["id"])
            except PlatformError as error:
                is_unknown = error.kind is ErrorKind.OUTCOME_UNKNOWN
                if not (is_unknown and self._try_recover_post_id(publication, progress)):
                    raise
        return self._create_live_post(publication, progress)

    def _recover_post_id(self, publication: Publication, progress: Progress) -> str | None:
        """Save the id of the only Reel with this caption since `sent_at`, if there is one."""
        sent_at = progress.checkpoint.sent_at
        if sent_at is None:
            return None
        node = f"{publication.remote_account_id}/media"
        media_ids = [
            media["id"]
            for media in self._read_node(publication, node, "id,caption,timestamp")["data"]
            if media.get("caption", "") == publication.caption
            and datetime.fromisoformat(media["timestamp"]) >= sent_at - MAX_CLOCK_SKEW
        ]
        if len(media_ids) > 1:
            raise PlatformError(ErrorKind.OUTCOME_UNKNOWN, f"caption matches {media_ids=}")
        return progress.save_post_id(media_ids[0]) if media_ids else None

    def _try_recover_post_id(self, publication: Publication, progress: Progress) -> str | None:
        try:
            return self._recover_post_id(publication, progress)
        except PlatformError:
            return None

    def _create_live_post(self, publication: Publication, progress: Progress) -> LivePost:
        """Fall back to the profile's address: a failed permalink read must not fail the post."""
        media_id = progress.checkpoint.post_id or self._try_recover_post_id(publication, progress)
        if media_id:
            with suppress(PlatformError):
                permalink = self._read_node(publication, media_id, "permalink")["permalink"]
                return LivePost(self._transport.create_page_url(permalink))
        profile_url = f"https://www.instagram.com/{publication.handle.removeprefix('@')}/"
        return LivePost(
            self._transport.create_page_url(profile_url), is_permalink_pending=bool(media_id)
        )
