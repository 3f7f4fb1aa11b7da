"""Refuses at scheduling time what a platform would refuse at publishing time."""

import re
from collections.abc import Iterator
from datetime import datetime, timedelta

from takelark.errors import ApiError
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.limits import (
    MEGABYTE,
    PLATFORM_LIMITS,
    PLATFORM_NAMES,
    PlatformLimits,
    TextUnit,
)
from takelark.integrations.publishers.options import PostOptions, TikTokPrivacy
from takelark.renders.models import Render
from takelark.services import get_current_time

MIN_LEAD_TIME = timedelta(minutes=10)
MAX_LEAD_TIME = timedelta(days=366)
HASHTAG_PATTERN = re.compile(r"#\w")
MENTION_PATTERN = re.compile(r"(?<!\w)@\w")


def check_scheduled_time(scheduled_at: datetime) -> None:
    lead_time = scheduled_at - get_current_time()
    if lead_time < MIN_LEAD_TIME:
        raise ApiError(422, "time_too_soon", "Pick a time at least 10 minutes from now.")
    if lead_time > MAX_LEAD_TIME:
        raise ApiError(422, "time_too_late", "Pick a time within the next year.")


def check_content(platform: Platform, render: Render, caption: str, options: PostOptions) -> None:
    limits = PLATFORM_LIMITS[platform]
    problems = [
        *_list_video_problems(limits, render),
        *_list_caption_problems(limits, caption),
        *_list_option_problems(platform, options),
    ]
    if problems:
        raise ApiError(422, "content_refused", f"{PLATFORM_NAMES[platform]} {problems[0]}.")


def _list_video_problems(limits: PlatformLimits, render: Render) -> Iterator[str]:
    size_bytes = render.size_bytes or 0
    if render.duration_ms > limits.max_duration_ms:
        minutes, seconds = divmod(limits.max_duration_ms // 1000, 60)
        yield f"takes videos up to {minutes}:{seconds:02}"
    if render.duration_ms < limits.min_duration_ms or size_bytes < limits.min_size_bytes:
        yield "needs a longer video"
    if size_bytes > limits.max_size_bytes:
        yield f"takes videos up to {limits.max_size_bytes // MEGABYTE} MB"


def _list_caption_problems(limits: PlatformLimits, caption: str) -> Iterator[str]:
    is_utf8 = limits.caption_unit is TextUnit.UTF8
    length = len(caption.encode()) if is_utf8 else len(caption.encode("utf-16-le")) // 2
    if length > limits.max_caption_length:
        yield "needs a shorter caption"
    yield from _list_character_problems(limits, caption)
    for pattern, max_count, noun in (
        (HASHTAG_PATTERN, limits.max_hashtag_count, "hashtags"),
        (MENTION_PATTERN, limits.max_mention_count, "mentions"),
    ):
        if max_count is not None and len(pattern.findall(caption)) > max_count:
            yield f"allows up to {max_count} {noun}"


def _list_character_problems(limits: PlatformLimits, text: str) -> Iterator[str]:
    if set(text) & set(limits.forbidden_characters):
        yield f"doesn't allow {' or '.join(limits.forbidden_characters)}"


def _list_option_problems(platform: Platform, options: PostOptions) -> Iterator[str]:
    if platform is Platform.TIKTOK:
        if options.tiktok is None:
            yield "needs you to choose who can watch"
        elif (
            options.tiktok.is_branded_content and options.tiktok.privacy is TikTokPrivacy.SELF_ONLY
        ):
            yield "doesn't allow branded content to be private"
    if platform is Platform.YOUTUBE:
        if options.youtube is None:
            yield "needs a title and an audience"
        else:
            yield from _list_character_problems(PLATFORM_LIMITS[platform], options.youtube.title)
