"""The interface that each social platform implements."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Protocol

from pydantic import BaseModel, Field

from takelark.integrations.publishers.options import PostOptions
from takelark.integrations.publishers.progress import Progress


class Platform(StrEnum):
    INSTAGRAM = auto()
    TIKTOK = auto()
    YOUTUBE = auto()
    LINKEDIN = auto()
    FACEBOOK = auto()


@dataclass(frozen=True)
class ClientCredentials:
    client_id: str
    client_secret: str = field(repr=False)


class Tokens(BaseModel):
    """The result of a code exchange or a refresh. A lifetime of None means no fixed expiry."""

    access_token: str = Field(repr=False)
    access_lifetime_seconds: int | None = None
    refresh_token: str | None = Field(default=None, repr=False)
    refresh_lifetime_seconds: int | None = None
    # Facebook publishes with a Page's token, and revokes with the user's.
    revocation_token: str | None = Field(default=None, repr=False)


class Grant(BaseModel):
    """An account, channel or Page that the owner has allowed the app to publish to."""

    remote_id: str
    handle: str
    tokens: Tokens
    # The Facebook user who manages the Page. Elsewhere, the account itself gives the consent.
    grantor_id: str | None = None


@dataclass(frozen=True)
class Video:
    # A public address, for the platforms that download the file themselves.
    url: str
    size_bytes: int
    duration_ms: int
    cover_ms: int
    # Takes start_byte and length_bytes.
    read_range: Callable[[int, int], bytes]


@dataclass(frozen=True)
class Publication:
    """One video for one account."""

    remote_account_id: str
    handle: str
    access_token: str = field(repr=False)
    video: Video
    caption: str
    options: PostOptions


@dataclass(frozen=True)
class LivePost:
    permalink: str
    # True while `permalink` is the profile's, and a later call may return the post's own.
    is_permalink_pending: bool = False


class Publisher(Protocol):
    """Each method that calls the platform raises PlatformError on failure."""

    def create_authorization_url(self, redirect_uri: str, state: str) -> str: ...

    def exchange_code(self, code: str, redirect_uri: str) -> list[Grant]:
        """Return one or more grants. Raise PlatformError if a required scope was declined."""

    def refresh_tokens(self, refresh_token: str) -> Tokens: ...

    def revoke_tokens(self, tokens: Tokens) -> None: ...

    def fetch_handle(self, access_token: str) -> str: ...

    def publish_video(self, publication: Publication, progress: Progress) -> LivePost | None:
        """Continue from `progress`. Return None while the platform is processing the video.

        A call never waits, and is safe to repeat after a crash at any point.
        """
