import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from takelark.assets.limits import MAIN_DURATION_MESSAGE
from takelark.database import OwnedRecord
from takelark.files.keys import get_asset_prefix, sign_optional_url
from takelark.jobs import RETRIES_EXHAUSTED_MESSAGE, UNFINISHED_STATES, Job
from takelark.services import get_current_time

SILENCE_PEAK_DB = -50


class AssetKind(StrEnum):
    TAKE = auto()
    VIDEO = auto()
    PHOTO = auto()


class AssetRole(StrEnum):
    MAIN = auto()
    BROLL = auto()
    LOGO = auto()


class AssetState(StrEnum):
    UPLOADING = auto()
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class SpeechState(StrEnum):
    PENDING = auto()
    FOUND = auto()
    NO_SPEECH = auto()


class IngestStep(StrEnum):
    PROBE = auto()
    TRANSCRIBE = auto()
    PROXY = auto()


class Asset(OwnedRecord):
    __tablename__ = "assets"
    __table_args__ = (
        Index(None, "upload_resumed_at", postgresql_where=text("upload_id IS NOT NULL")),
    )

    # None for a logo.
    shoot_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[AssetKind]
    role: Mapped[AssetRole]
    mime: Mapped[str]
    file_name: Mapped[str] = mapped_column(default="")
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    shot_index: Mapped[int | None]
    look: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    is_kept: Mapped[bool] = mapped_column(default=True)
    is_archived: Mapped[bool] = mapped_column(default=False)

    # Not the row's id, which the phone can send again while its files await deletion.
    directory_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    storage_key: Mapped[str]
    # None once the upload is complete.
    upload_id: Mapped[str | None]
    upload_resumed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Set by the probe step. `media_info` is the dump of the MediaInfo of `source_key`.
    media_info: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    has_alpha: Mapped[bool | None]
    is_animated: Mapped[bool | None]
    has_audio: Mapped[bool | None]
    audio_peak_db: Mapped[float | None]
    # The file that is rendered: the original video, or the converted photo.
    source_key: Mapped[str | None]
    thumbnail_key: Mapped[str | None]

    # Set by the proxy step, or by the probe step for a photo.
    proxy_key: Mapped[str | None]
    filmstrip_key: Mapped[str | None]
    filmstrip_layout: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))

    # Set by the transcribe step, or by the probe step for a photo.
    words: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list, deferred=True)
    word_count: Mapped[int | None]

    jobs: Mapped[list["IngestJob"]] = relationship(
        back_populates="asset", cascade="all, delete-orphan", passive_deletes=True, lazy="selectin"
    )

    @property
    def storage_prefix(self) -> str:
        return get_asset_prefix(self.user_id, self.directory_id)

    @property
    def error(self) -> str | None:
        return next((job.error for job in self.jobs if job.error), None)

    @property
    def is_retryable(self) -> bool:
        """Whether the asset failed for a reason other than the content of its file."""
        return self.error in (RETRIES_EXHAUSTED_MESSAGE, MAIN_DURATION_MESSAGE)

    @property
    def pending_steps(self) -> list[IngestStep]:
        if self.upload_id is not None:
            return []
        if self.source_key is None:
            return [IngestStep.PROBE]
        steps = []
        # A take is transcribed during its review, so that its words are ready when it is kept.
        if self.word_count is None and self.role == AssetRole.MAIN and not self.is_archived:
            steps.append(IngestStep.TRANSCRIBE)
        if self.proxy_key is None and not self.is_archived:
            steps.append(IngestStep.PROXY)
        return steps

    @property
    def state(self) -> AssetState:
        if self.upload_id is not None:
            return AssetState.UPLOADING
        if self.error is not None:
            return AssetState.FAILED
        # The jobs are read after the row, so one can be done before its results are visible here.
        if self.pending_steps or any(job.state in UNFINISHED_STATES for job in self.jobs):
            return AssetState.PROCESSING
        return AssetState.READY

    @property
    def speech_state(self) -> SpeechState | None:
        if self.role != AssetRole.MAIN or self.kind == AssetKind.PHOTO or self.error is not None:
            return None
        if self.word_count is None:
            return SpeechState.PENDING
        return SpeechState.FOUND if self.word_count > 0 else SpeechState.NO_SPEECH

    @property
    def is_silent(self) -> bool | None:
        """None until the file is probed."""
        if self.has_audio is None:
            return None
        return self.audio_peak_db is None or self.audio_peak_db < SILENCE_PEAK_DB

    @property
    def is_usable(self) -> bool:
        """Whether the asset belongs in the video. It does not wait for the proxy."""
        is_analyzed = self.source_key is not None and self.speech_state != SpeechState.PENDING
        return self.is_kept and not self.is_archived and self.error is None and is_analyzed

    @property
    def source_url(self) -> str | None:
        return sign_optional_url(self.source_key)

    @property
    def proxy_url(self) -> str | None:
        return sign_optional_url(self.proxy_key)

    @property
    def thumbnail_url(self) -> str | None:
        return sign_optional_url(self.thumbnail_key)

    @property
    def filmstrip(self) -> dict[str, object] | None:
        if self.filmstrip_layout is None:
            return None
        return {**self.filmstrip_layout, "url": sign_optional_url(self.filmstrip_key)}


class IngestJob(Job):
    __tablename__ = "ingest_jobs"
    __table_args__ = (UniqueConstraint("asset_id", "step"),)

    asset_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("assets.id", ondelete="CASCADE"))
    step: Mapped[IngestStep]

    asset: Mapped[Asset] = relationship(back_populates="jobs")
