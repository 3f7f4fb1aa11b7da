from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import Record
from takelark.services import get_current_time


class FileDeletion(Record):
    """A storage prefix to empty. It has no owner, since it must outlive a deleted account."""

    __tablename__ = "file_deletions"

    prefix: Mapped[str]
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
