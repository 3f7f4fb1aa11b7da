"""The choices that TikTok and YouTube require the owner to make for each post."""

from enum import StrEnum, auto

from pydantic import Field

from takelark.schemas import Schema, TrimmedText


class TikTokPrivacy(StrEnum):
    EVERYONE = "PUBLIC_TO_EVERYONE"
    FRIENDS = "MUTUAL_FOLLOW_FRIENDS"
    FOLLOWERS = "FOLLOWER_OF_CREATOR"
    SELF_ONLY = "SELF_ONLY"


class TikTokOptions(Schema):
    privacy: TikTokPrivacy
    is_comment_allowed: bool = False
    is_duet_allowed: bool = False
    is_stitch_allowed: bool = False
    is_own_brand: bool = False
    is_branded_content: bool = False


class TikTokCreator(Schema):
    """What TikTok lets one creator choose at present."""

    username: str
    nickname: str
    privacy_options: list[TikTokPrivacy]
    is_comment_disabled: bool
    is_duet_disabled: bool
    is_stitch_disabled: bool
    max_duration_ms: int


class YouTubePrivacy(StrEnum):
    PUBLIC = auto()
    UNLISTED = auto()
    PRIVATE = auto()


class YouTubeOptions(Schema):
    title: TrimmedText = Field(min_length=1, max_length=100)
    privacy: YouTubePrivacy
    is_made_for_kids: bool


class PostOptions(Schema):
    tiktok: TikTokOptions | None = None
    youtube: YouTubeOptions | None = None
