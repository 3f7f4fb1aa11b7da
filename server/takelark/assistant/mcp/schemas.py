"""Arguments and results of the tools. A model reads the docstrings and descriptions."""

import uuid
from datetime import date, datetime
from typing import Annotated, Self, TypeVar

from pydantic import ConfigDict, Field, model_validator

from takelark.ideas.schemas import IdeaResponse, IdeaSummary, IdeaTitle
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import BrandProfile, ScriptText
from takelark.paging import PageQuery
from takelark.posts.models import PostState
from takelark.posts.schemas import CalendarDate, CalendarQuery, TimeZoneName
from takelark.schemas import Schema, Text
from takelark.shoots.models import ShootSource, ShootStatus
from takelark.shoots.schemas import ShootListQuery, ShootRequest, Shot

MAX_BATCH_SIZE = 20

ItemT = TypeVar("ItemT")
Batch = Annotated[list[ItemT], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class Arguments(Schema):
    # Otherwise a misspelt field would be silently ignored.
    model_config = ConfigDict(extra="forbid")


class CreateArguments(Arguments):
    idempotency_key: Text = Field(
        min_length=1,
        max_length=100,
        description="A new unique string, such as a UUID. Send the same one only to retry this "
        "call: the retry returns the first result and creates nothing.",
    )


class ListIdeasArguments(PageQuery, Arguments):
    """For the next page, pass the previous result's `nextCursor` as `cursor`."""


class ListShootsArguments(ShootListQuery, Arguments):
    """For the next page, pass the previous result's `nextCursor` as `cursor`."""


class ListCalendarArguments(CalendarQuery, Arguments):
    """The range includes `startDate` and excludes `endDate`."""

    time_zone: TimeZoneName = Field(default="UTC", description="The owner's IANA time zone.")


class NewIdea(Arguments):
    title: IdeaTitle
    summary: IdeaSummary = Field(default="", description="The angle, in one or two sentences.")
    planned_date: CalendarDate | None = Field(
        default=None, description="The owner's local day to post it. Puts it on the calendar."
    )


class NewShot(Shot, Arguments):
    """A `main` shot is the owner speaking. A `broll` shot is silent footage that covers the line
    of `scriptLines` at `scriptLineIndex`, counted from 0."""


class NewShoot(NewIdea):
    script_lines: list[ScriptText] = Field(
        min_length=1,
        description="Exactly what the owner reads from the teleprompter, one sentence an item. "
        "No headings, stage directions, Markdown or emoji.",
    )
    shot_list: list[NewShot] = Field(
        default=[], description="One main shot, then b-roll that one person can film on a phone."
    )
    idea_id: uuid.UUID | None = Field(
        default=None,
        description="An existing idea without a shoot, which keeps its own title and summary. "
        "Omit it to create the idea too.",
    )

    def build_request(self) -> ShootRequest:
        script = "\n".join(self.script_lines)
        return ShootRequest(title=self.title, script=script, shot_list=self.shot_list)

    @model_validator(mode="after")
    def check_api_limits(self) -> Self:
        self.build_request()
        return self

    @model_validator(mode="after")
    def check_line_indexes(self) -> Self:
        last_index = len(self.script_lines) - 1
        for shot in self.shot_list:
            if (shot.script_line_index or 0) > last_index:
                raise ValueError(
                    f"scriptLineIndex={shot.script_line_index} exceeds the last index of "
                    f"scriptLines, {last_index}"
                )
        return self


class NewCalendarEntry(Arguments):
    idea_id: uuid.UUID = Field(description="The `id` of an idea, or the `ideaId` of a shoot.")
    planned_date: CalendarDate = Field(description="The owner's local day to post it.")


class CreateIdeasArguments(CreateArguments):
    ideas: Batch[NewIdea]


class CreateShootsArguments(CreateArguments):
    shoots: Batch[NewShoot]


class CreateCalendarEntriesArguments(CreateArguments):
    entries: Batch[NewCalendarEntry]


class BrandResult(Schema):
    brand: BrandProfile
    pace_wpm: int = Field(description="The owner's reading pace in words per minute.")
    today: date = Field(description="Today's date in UTC.")


class IdeasResult(Schema):
    items: list[IdeaResponse]


class ShootResult(Schema):
    id: uuid.UUID
    idea_id: uuid.UUID | None
    title: str
    script: str
    shot_list: list[Shot]
    status: ShootStatus
    source: ShootSource


class ShootsResult(Schema):
    items: list[ShootResult]


class ShootPageResult(ShootsResult):
    next_cursor: str | None


class DeliveryResult(Schema):
    platform: Platform
    state: PostState


class PostResult(Schema):
    title: str
    scheduled_at: datetime
    deliveries: list[DeliveryResult]


class CalendarResult(Schema):
    posts: list[PostResult]
    ideas: list[IdeaResponse]
