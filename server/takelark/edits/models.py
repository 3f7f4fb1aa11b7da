import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord


class Edit(OwnedRecord):
    """The latest saved version of a shoot's edit."""

    __tablename__ = "edits"

    shoot_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("shoots.id", ondelete="CASCADE"), unique=True
    )
    version: Mapped[int]
    # Only the phone interprets it.
    content: Mapped[dict[str, Any]] = mapped_column(JSON)
    # The key of the save that made this version.
    idempotency_key: Mapped[str]
    saved_at: Mapped[datetime]
