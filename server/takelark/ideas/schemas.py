import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StrictBool

from takelark.ideas.models import IdeaSource, WritingKind
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import (
    MAX_SUMMARY_LENGTH,
    MAX_TITLE_LENGTH,
    RewriteGoal,
    SingleLine,
)
from takelark.jobs import JobState
from takelark.schemas import Schema, TrimmedText

IdeaTitle = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SingleLine]
IdeaSummary = Annotated[TrimmedText, Field(max_length=MAX_SUMMARY_LENGTH)]


class IdempotentRequest(Schema):
    # Chosen by the phone. Repeating a request with the same id has no further effect.
    id: uuid.UUID


class IdeaRequest(IdempotentRequest):
    title: IdeaTitle
    summary: IdeaSummary = ""


class IdeaChangesRequest(Schema):
    """An omitted field keeps its value. A null `plannedDate` takes the idea off the calendar."""

    title: IdeaTitle = Field(default_factory=str)
    summary: IdeaSummary = ""
    planned_date: date | None = None
    is_dismissed: StrictBool = False


class IdeaResponse(Schema):
    id: uuid.UUID
    title: str
    summary: str
    category: str
    source: IdeaSource
    planned_date: date | None
    is_dismissed: bool
    shoot_id: uuid.UUID | None = None
    created_at: datetime


class IdeaListResponse(Schema):
    items: list[IdeaResponse]
    next_cursor: str | None


class IdeaShootResponse(Schema):
    shoot_id: uuid.UUID


class IdeaBatchRequest(IdempotentRequest):
    topic: Annotated[TrimmedText, Field(max_length=200), SingleLine] = ""


class RewriteRequest(IdempotentRequest):
    goal: RewriteGoal


class CaptionsRequest(IdempotentRequest):
    platforms: list[Platform] = Field(min_length=1, max_length=len(Platform))


class LatestJobQuery(Schema):
    kind: WritingKind
    shoot_id: uuid.UUID | None = None


class Rewrite(Schema):
    # The script that was rewritten.
    base_script: str
    script: str
    # For each line of `base_script`, the index of the line of `script` that takes its shots.
    line_indexes: list[int]


class WritingJobResponse(Schema):
    id: uuid.UUID
    state: JobState
    error: str | None
    rewrite: Rewrite | None
    captions: dict[str, str] | None


class LatestJobResponse(Schema):
    job: WritingJobResponse | None
