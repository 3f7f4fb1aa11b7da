import uuid
from datetime import datetime
from typing import Annotated, Any, get_args

from pydantic import BeforeValidator, Field

from takelark.errors import ApiError
from takelark.jobs import JobState
from takelark.media.timeline import FrameIndex, Timeline
from takelark.schemas import Int32, Schema, Text

SUPPORTED_SCHEMA_VERSIONS = get_args(Timeline.model_fields["schema_version"].annotation)


def _check_schema_version(timeline: Any) -> Any:
    """Refuse another version before its fields are validated, since those may differ too."""
    schema_version = timeline.get("schemaVersion") if isinstance(timeline, dict) else None
    if schema_version is not None and schema_version not in SUPPORTED_SCHEMA_VERSIONS:
        raise ApiError(422, "unsupported_schema_version", "Update Takelark to export this video.")
    return timeline


class PrerenderRequest(Schema):
    timeline: Annotated[Timeline, BeforeValidator(_check_schema_version)]


class CreateRenderRequest(PrerenderRequest):
    """`fingerprint` is the phone's digest of the timeline, which the render then carries."""

    id: uuid.UUID
    edit_version: Int32 = Field(ge=0)
    cover_frame: FrameIndex | None = None
    fingerprint: Text | None = Field(default=None, max_length=64)


class UpdateRenderRequest(Schema):
    cover_frame: FrameIndex


class RenderResponse(Schema):
    id: uuid.UUID
    shoot_id: uuid.UUID
    title: str
    edit_version: int
    fingerprint: str | None
    state: JobState
    progress: float
    error: str | None
    duration_ms: int
    size_bytes: int | None
    cover_frame: int
    video_url: str | None
    cover_url: str | None
    thumbnail_url: str | None
    created_at: datetime
