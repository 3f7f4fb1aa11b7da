import uuid
from datetime import date
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord
from takelark.jobs import Job

OWN_IDEA_CATEGORY = "Your idea"


class IdeaSource(StrEnum):
    AI = auto()
    USER = auto()
    ASSISTANT = auto()


class Idea(OwnedRecord):
    __tablename__ = "ideas"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "planned_date"),
    )

    title: Mapped[str]
    summary: Mapped[str] = mapped_column(default="")
    # The label above the title, such as "Quick tip" or "From Claude".
    category: Mapped[str] = mapped_column(default=OWN_IDEA_CATEGORY)
    source: Mapped[IdeaSource] = mapped_column(default=IdeaSource.USER)
    planned_date: Mapped[date | None]
    # A dismissed idea is kept, so that it is not suggested again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)


class WritingKind(StrEnum):
    IDEAS = auto()
    SCRIPT = auto()
    REWRITE = auto()
    CAPTIONS = auto()


class WritingJob(Job):
    """One request to the ScriptWriter."""

    __tablename__ = "writing_jobs"

    kind: Mapped[WritingKind]
    # A job outlives its shoot, so that it can still fail and refund its charge.
    shoot_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("shoots.id", ondelete="SET NULL"), index=True
    )
    parameters: Mapped[dict[str, Any]] = mapped_column(JSON)
    # Results that the owner has yet to accept. Ideas and scripts are stored in their own tables.
    rewrite: Mapped[dict[str, Any] | None] = mapped_column(JSON)
    captions: Mapped[dict[str, str] | None] = mapped_column(JSON)

    @property
    def charge_key(self) -> str:
        return f"writing:{self.id}"
