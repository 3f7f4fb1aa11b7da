"""The state of the fake platforms. It is kept in a file, so it survives a reload of the API."""

import secrets
import zlib
from datetime import datetime
from enum import StrEnum, auto
from typing import cast

from flask import current_app, g
from pydantic import BaseModel

from takelark.integrations.publishers.interface import Platform
from takelark.services import get_current_time, get_settings


class Fault(StrEnum):
    """A failure that a platform produces once, at its next opportunity."""

    RATE_LIMIT = auto()
    DAILY_LIMIT = auto()
    VIDEO_REJECTED = auto()
    ERROR_AFTER_PUBLISHING = auto()


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


class Token(BaseModel):
    platform: Platform
    kind: TokenKind
    username: str
    issued_at: datetime
    expires_at: datetime
    page_id: str | None = None


class Upload(BaseModel):
    id: str
    platform: Platform
    username: str
    caption: str = ""
    fields: dict[str, object] = {}
    size_bytes: int = 0
    received_bytes: int = 0
    checksum: int = 0
    poll_count: int = 0
    is_finalized: bool = False

    def append_bytes(self, data: bytes) -> None:
        self.received_bytes += len(data)
        self.checksum = zlib.crc32(data, self.checksum)

    @property
    def is_processed(self) -> bool:
        """The first status read always finds the video still processing."""
        return self.poll_count > 1


class PublishedPost(BaseModel):
    id: str
    published_at: datetime
    upload: Upload


class PlatformState(BaseModel):
    used_codes: set[str] = set()
    # The scopes of each user's latest authorization.
    scopes_by_username: dict[str, list[str]] = {}
    tokens: dict[str, Token] = {}
    uploads: dict[str, Upload] = {}
    posts: list[PublishedPost] = []
    faults: list[tuple[Platform, Fault]] = []

    def consume_fault(self, platform: Platform, fault: Fault) -> bool:
        if (platform, fault) not in self.faults:
            return False
        self.faults.remove((platform, fault))
        return True

    def create_upload(self, token: Token) -> Upload:
        upload = Upload(id=_create_id(), platform=token.platform, username=token.username)
        self.uploads[upload.id] = upload
        return upload

    def publish_upload(self, upload: Upload) -> PublishedPost:
        """Like the real platforms, this has no idempotency: a second call posts a duplicate."""
        post = PublishedPost(id=_create_id(), published_at=get_current_time(), upload=upload)
        self.posts.append(post)
        return post

    def find_post(self, upload: Upload) -> PublishedPost | None:
        return next((post for post in self.posts if post.upload.id == upload.id), None)

    def revoke_tokens(self, platform: Platform, username: str) -> None:
        self.tokens = {
            value: token
            for value, token in self.tokens.items()
            if (token.platform, token.username) != (platform, username)
        }


def get_state() -> PlatformState:
    return cast(PlatformState, g.platform_state)


def download_video(url: str) -> bytes | None:
    """Read `url` from this application, in process. Any other origin counts as unverified."""
    public_url = get_settings().public_url
    if not url.startswith(f"{public_url}/"):
        return None
    with current_app.app_context():
        response = current_app.test_client().get(url.removeprefix(public_url))
        is_video = response.status_code == 200 and response.mimetype == "video/mp4"
        return response.data if is_video and response.content_length else None


def _create_id() -> str:
    """Return an id above 2**53, which JavaScript would round if it were sent as a number."""
    return str(2**62 + secrets.randbits(60))
