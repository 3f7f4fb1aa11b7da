from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord, Record


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)


class UserSession(OwnedRecord):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"


class SignInCode(Record):
    """One request for a code. It is kept after use, to count towards the mailbox's rate limit."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    # The address without its +tag.
    mailbox: Mapped[str] = mapped_column(index=True)
    # The worker that sends the mail generates the code, so that no queue message holds it.
    code_hash: Mapped[str | None]
    is_sent: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
