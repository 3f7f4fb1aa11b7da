from datetime import date
from enum import StrEnum, auto

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord


class IdeaSource(StrEnum):
    AI = auto()
    USER = auto()
    ASSISTANT = auto()


class Idea(OwnedRecord):
    __tablename__ = "ideas"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index(None, "user_id", "planned_date"),
    )

    # Lists show the highest number first.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    title: Mapped[str]
    summary: Mapped[str] = mapped_column(default="")
    # The label above the title, such as "Quick tip" or "From Claude".
    category: Mapped[str] = mapped_column(default="Your idea")
    source: Mapped[IdeaSource] = mapped_column(default=IdeaSource.USER)
    planned_date: Mapped[date | None]
    # A dismissed idea is kept, so that it is not suggested again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
