import uuid
from datetime import date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field
from pydantic_core import PydanticCustomError

from takelark.connections.schemas import SocialAccountResponse
from takelark.ideas.schemas import IdeaResponse
from takelark.integrations.publishers.errors import ErrorKind
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.limits import PLATFORM_LIMITS
from takelark.integrations.publishers.options import PostOptions
from takelark.posts.models import PostState
from takelark.renders.schemas import RenderResponse
from takelark.schemas import Schema, TrimmedText

MAX_CAPTION_LENGTH = max(limits.max_caption_length for limits in PLATFORM_LIMITS.values())

_list_time_zones = cache(available_timezones)


def _check_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise PydanticCustomError("time_zone", "Input should be an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(_check_time_zone), Field(examples=["Europe/London"])]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]
Caption = Annotated[TrimmedText, Field(max_length=MAX_CAPTION_LENGTH)]


class PostRequest(Schema):
    """`captions` overrides `caption` for single platforms."""

    render_id: uuid.UUID
    account_ids: list[uuid.UUID] = Field(min_length=1, max_length=len(Platform))
    caption: Caption = ""
    captions: dict[Platform, Caption] = Field(default={})
    options: PostOptions = Field(default_factory=PostOptions)
    scheduled_at: AwareDatetime


class MovePostRequest(Schema):
    date: CalendarDate
    time_zone: TimeZoneName


class DeliveryResponse(Schema):
    platform: Platform
    account: SocialAccountResponse | None
    state: PostState
    permalink: str | None
    error_kind: ErrorKind | None
    reason: str | None
    is_sent: bool
    is_cancellable: bool
    is_retryable: bool


class PostVideo(Schema):
    id: uuid.UUID
    thumbnail_url: str | None


class PostResponse(Schema):
    id: uuid.UUID
    title: str
    render: PostVideo | None
    caption: str
    captions: dict[Platform, str]
    options: PostOptions
    scheduled_at: datetime
    state: PostState
    is_editable: bool
    deliveries: list[DeliveryResponse]


class PostListResponse(Schema):
    items: list[PostResponse]
    next_cursor: str | None


class VideoListResponse(Schema):
    items: list[RenderResponse]
    next_cursor: str | None


class SuggestionQuery(Schema):
    time_zone: TimeZoneName


class CalendarQuery(SuggestionQuery):
    """The range excludes `end_date`."""

    start_date: CalendarDate
    end_date: CalendarDate


class CalendarResponse(Schema):
    posts: list[PostResponse]
    ideas: list[IdeaResponse]


class SuggestionResponse(Schema):
    """At most one of `render` and `idea` is set."""

    # The first day without a post or a planned idea.
    free_date: date
    render: RenderResponse | None = None
    idea: IdeaResponse | None = None
