from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord, Record


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)


class UserSession(OwnedRecord):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"
