import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from takelark.files.keys import get_render_prefix, sign_optional_url
from takelark.jobs import Job
from takelark.media.timeline import FRAME_RATE
from takelark.services import get_current_time
from takelark.shoots.models import Shoot


class Render(Job):
    """One export. Its storage keys and `size_bytes` are set once it is done."""

    __tablename__ = "renders"
    __table_args__ = (Index(None, "shoot_id", "requested_at"),)

    shoot_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("shoots.id", ondelete="CASCADE"))
    edit_version: Mapped[int] = mapped_column(default=0)
    # The phone's own digest of the timeline. The server only returns it.
    fingerprint: Mapped[str | None]
    # The last export that this render answered. The greatest marks the shoot's latest render.
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    timeline: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    timeline_hash: Mapped[str]
    duration_ms: Mapped[int]
    progress: Mapped[float] = mapped_column(default=0)
    cover_frame: Mapped[int] = mapped_column(default=0)
    # Not the row's id, which the phone can send again while its files await deletion.
    directory_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    output_key: Mapped[str | None]
    cover_key: Mapped[str | None]
    # A small copy of the cover, for lists.
    thumbnail_key: Mapped[str | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)

    shoot: Mapped[Shoot] = relationship()
    cover_jobs: Mapped[list["CoverJob"]] = relationship(
        back_populates="render", cascade="all", passive_deletes=True
    )

    @property
    def title(self) -> str:
        return self.shoot.title

    @property
    def frame_count(self) -> int:
        return round(self.duration_ms * FRAME_RATE / 1000)

    @property
    def storage_prefix(self) -> str:
        return get_render_prefix(self.user_id, self.directory_id)

    @property
    def video_url(self) -> str | None:
        return sign_optional_url(self.output_key)

    @property
    def cover_url(self) -> str | None:
        return sign_optional_url(self.cover_key)

    @property
    def thumbnail_url(self) -> str | None:
        return sign_optional_url(self.thumbnail_key)


class CoverJob(Job):
    """Replaces the cover image of a finished render."""

    __tablename__ = "cover_jobs"

    render_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("renders.id", ondelete="CASCADE"), index=True
    )

    render: Mapped[Render] = relationship(back_populates="cover_jobs")


class Prerender(Job):
    """Fills the chunk cache ahead of an export. An account has one, which a newer one replaces."""

    __tablename__ = "prerenders"
    __table_args__ = (UniqueConstraint("user_id"),)

    shoot_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), index=True
    )
    timeline: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    timeline_hash: Mapped[str]
