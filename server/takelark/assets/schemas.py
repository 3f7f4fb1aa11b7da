import uuid
from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, StrictBool, model_validator

from takelark.assets.models import AssetKind, AssetRole, AssetState, SpeechState
from takelark.media.previews import Filmstrip
from takelark.media.timeline import ColorLayer
from takelark.schemas import Int32, Schema, Text

ListIndex = Annotated[Int32, Field(ge=0)]


class Look(Schema):
    id: Text = Field(max_length=40)
    has_retouch: StrictBool = False
    color_layers: list[ColorLayer] = Field(default=[], max_length=8)


class CreateAssetRequest(Schema):
    id: uuid.UUID
    shoot_id: uuid.UUID | None = None
    kind: AssetKind
    role: AssetRole
    mime: Text = Field(max_length=255)
    file_name: Text = Field(default="", max_length=1024)
    size_bytes: int = Field(strict=True, ge=0)
    shot_index: ListIndex | None = None
    look: Look | None = None
    is_kept: StrictBool = True

    @model_validator(mode="after")
    def check_shoot_id(self) -> Self:
        if (self.role == AssetRole.LOGO) != (self.shoot_id is None):
            raise ValueError("shootId must be null if and only if role=logo")
        return self


class UpdateAssetRequest(Schema):
    """An omitted field keeps its value."""

    role: Literal[AssetRole.MAIN, AssetRole.BROLL] = AssetRole.MAIN
    is_kept: StrictBool = True
    is_archived: StrictBool = False
    look: Look | None = None
    shot_index: ListIndex | None = None


class StoredFilmstrip(Filmstrip):
    url: str


class AssetResponse(Schema):
    id: uuid.UUID
    shoot_id: uuid.UUID | None
    kind: AssetKind
    role: AssetRole
    mime: str
    file_name: str
    size_bytes: int
    storage_key: str
    shot_index: int | None
    look: Look | None
    is_kept: bool
    is_archived: bool
    state: AssetState
    error: str | None
    is_retryable: bool
    speech_state: SpeechState | None
    is_usable: bool
    width: int | None
    height: int | None
    duration_ms: int | None
    has_alpha: bool | None
    is_animated: bool | None
    has_audio: bool | None
    audio_peak_db: float | None
    is_silent: bool | None
    source_url: str | None
    proxy_url: str | None
    thumbnail_url: str | None
    filmstrip: StoredFilmstrip | None
    created_at: datetime


class UploadPart(Schema):
    part_number: int
    size_bytes: int
    url: str


class UploadResponse(Schema):
    """`parts` lists only the parts that storage does not hold yet."""

    asset: AssetResponse
    storage_key: str
    part_size_bytes: int
    part_count: int
    parts: list[UploadPart]
