import uuid
from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StrictBool, model_validator

from takelark.assets.limits import MAX_ASSET_COUNT
from takelark.assets.schemas import AssetResponse, ListIndex
from takelark.paging import PageQuery
from takelark.renders.schemas import RenderResponse
from takelark.schemas import Schema, Text, TrimmedText
from takelark.shoots.models import DEFAULT_PACE_WPM, ShootSource, ShootStatus
from takelark.speech.words import TranscriptWord


def _normalize_line_breaks(text: str) -> str:
    return text.replace("\r\n", "\n").replace("\r", "\n")


Script = Annotated[Text, Field(max_length=20_000), AfterValidator(_normalize_line_breaks)]


class Shot(Schema):
    kind: Literal["main", "broll"]
    description: TrimmedText = Field(max_length=500)
    script_line_index: ListIndex | None = None


class ShootRequest(Schema):
    """An omitted field keeps its value. A new shoot inherits the last pace that was set."""

    title: TrimmedText = Field(default="", max_length=80)
    script: Script = ""
    shot_list: list[Shot] = Field(default=[], max_length=100)
    pace_wpm: int = Field(default=DEFAULT_PACE_WPM, strict=True, ge=80, le=220)
    is_recap: StrictBool = False
    asset_order: list[uuid.UUID] = Field(default=[], max_length=MAX_ASSET_COUNT)


class ShootListQuery(PageQuery):
    filter: Literal["all", "in_progress", "ready", "to_record"] = "all"


class ShootSummary(Schema):
    """`durationMs` is that of the latest finished video, or else of the main footage."""

    id: uuid.UUID
    title: str
    script: str
    shot_list: list[Shot]
    pace_wpm: int
    is_recap: bool
    status: ShootStatus
    source: ShootSource
    assistant_name: str | None
    idea_id: uuid.UUID | None
    asset_count: int
    thumbnail_url: str | None
    duration_ms: int | None
    render_progress: float | None
    created_at: datetime
    updated_at: datetime

    @model_validator(mode="after")
    def hide_shot_list_of_empty_shoot(self) -> Self:
        """The list stays stored, so that clearing and retyping a script does not lose it."""
        if self.status == ShootStatus.EMPTY:
            self.shot_list = []
        return self


class ShootListResponse(Schema):
    """`defaultPaceWpm` is the pace that a new shoot inherits."""

    items: list[ShootSummary]
    next_cursor: str | None
    default_pace_wpm: int


class ShootIdea(Schema):
    id: uuid.UUID
    title: str
    summary: str
    planned_date: date | None


class ShootResponse(ShootSummary):
    idea: ShootIdea | None
    assets: list[AssetResponse]
    latest_render: RenderResponse | None


class TranscriptResponse(Schema):
    """`assetIds` lists the usable main footage in order, including footage without words."""

    version: str
    asset_ids: list[uuid.UUID]
    words: list[TranscriptWord]
