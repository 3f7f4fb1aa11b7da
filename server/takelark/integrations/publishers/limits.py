"""What each platform accepts. The app receives these values with the connections."""

from enum import StrEnum, auto

from takelark.integrations.publishers.interface import Platform
from takelark.schemas import Schema

MINUTE_MS = 60_000
MEGABYTE = 1_000_000


class TextUnit(StrEnum):
    UTF16 = auto()
    UTF8 = auto()


class PlatformLimits(Schema):
    min_duration_ms: int = 0
    max_duration_ms: int
    min_size_bytes: int = 0
    max_size_bytes: int
    max_caption_length: int
    caption_unit: TextUnit = TextUnit.UTF16
    forbidden_characters: str = ""
    max_hashtag_count: int | None = None
    # The app warns above this count.
    advised_hashtag_count: int | None = None
    max_mention_count: int | None = None


PLATFORM_NAMES = {
    Platform.INSTAGRAM: "Instagram",
    Platform.TIKTOK: "TikTok",
    Platform.YOUTUBE: "YouTube",
    Platform.LINKEDIN: "LinkedIn",
    Platform.FACEBOOK: "Facebook",
}

PLATFORM_LIMITS = {
    Platform.INSTAGRAM: PlatformLimits(
        min_duration_ms=3000,
        max_duration_ms=15 * MINUTE_MS,
        max_size_bytes=300 * MEGABYTE,
        max_caption_length=2200,
        max_hashtag_count=30,
        advised_hashtag_count=5,
        max_mention_count=20,
    ),
    # A creator's own maximum duration can be lower.
    Platform.TIKTOK: PlatformLimits(
        max_duration_ms=10 * MINUTE_MS, max_size_bytes=4000 * MEGABYTE, max_caption_length=2200
    ),
    Platform.YOUTUBE: PlatformLimits(
        max_duration_ms=3 * MINUTE_MS,
        max_size_bytes=256_000 * MEGABYTE,
        max_caption_length=5000,
        caption_unit=TextUnit.UTF8,
        forbidden_characters="<>",
    ),
    Platform.LINKEDIN: PlatformLimits(
        min_duration_ms=3000,
        max_duration_ms=30 * MINUTE_MS,
        min_size_bytes=75_000,
        max_size_bytes=500 * MEGABYTE,
        max_caption_length=3000,
    ),
    Platform.FACEBOOK: PlatformLimits(
        min_duration_ms=3000,
        max_duration_ms=90_000,
        max_size_bytes=1000 * MEGABYTE,
        max_caption_length=63_206,
    ),
}
