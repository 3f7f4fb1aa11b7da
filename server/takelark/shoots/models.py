import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ARRAY, JSON, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from takelark.database import OwnedRecord
from takelark.files.keys import sign_optional_url
from takelark.services import get_current_time

DEFAULT_PACE_WPM = 140


class ShootSource(StrEnum):
    USER = auto()
    AI = auto()
    ASSISTANT = auto()


class ShootStatus(StrEnum):
    EMPTY = auto()
    PLANNED = auto()
    RECORDING = auto()
    PROCESSING = auto()
    EDITABLE = auto()
    RENDERING = auto()
    READY = auto()
    FAILED = auto()


class Shoot(OwnedRecord):
    __tablename__ = "shoots"
    __table_args__ = (
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "user_id", "pace_changed_at"),
    )

    source: Mapped[ShootSource] = mapped_column(default=ShootSource.USER)
    # Such as "Claude". None unless `source` is ASSISTANT.
    assistant_name: Mapped[str | None]
    idea_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("ideas.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str] = mapped_column(default="")
    script: Mapped[str] = mapped_column(default="")
    # Each item is a dump of schemas.Shot.
    shot_list: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    pace_wpm: Mapped[int] = mapped_column(default=DEFAULT_PACE_WPM)
    # None while the pace is the inherited one.
    pace_changed_at: Mapped[datetime | None]
    is_recap: Mapped[bool] = mapped_column(default=False)
    # May name assets that the phone has yet to send. Unnamed assets follow in creation order.
    asset_order: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When a render last used the shoot's cached chunks. None if it has none.
    chunks_used_at: Mapped[datetime | None] = mapped_column(index=True)

    # Derived from other tables, and loaded only by summaries.select_shoot_summaries.
    status: Mapped[str] = query_expression()
    asset_count: Mapped[int] = query_expression()
    duration_ms: Mapped[int | None] = query_expression()
    render_progress: Mapped[float | None] = query_expression()
    thumbnail_key: Mapped[str | None] = query_expression()

    @property
    def thumbnail_url(self) -> str | None:
        return sign_optional_url(self.thumbnail_key)


class Transcript(OwnedRecord):
    """The auto-cut of a shoot's main footage, cached until its inputs change."""

    __tablename__ = "transcripts"

    shoot_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), unique=True
    )
    # A hash of the script and the ordered asset ids.
    version: Mapped[str]
    words: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
