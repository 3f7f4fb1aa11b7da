import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from takelark.connections.models import AccountStatus, SocialAccount
from takelark.database import OwnedRecord
from takelark.integrations.publishers.errors import ErrorKind
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.progress import Checkpoint
from takelark.renders.models import Render


class PostState(StrEnum):
    """In order of precedence: a post takes the first state that any of its deliveries has."""

    PUBLISHING = auto()
    SCHEDULED = auto()
    FAILED = auto()
    PUBLISHED = auto()
    CANCELLED = auto()


PENDING_STATES = (PostState.SCHEDULED, PostState.PUBLISHING)


def create_empty_checkpoint() -> dict[str, Any]:
    return Checkpoint().model_dump(mode="json")


class Post(OwnedRecord):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "user_id", "scheduled_at"),)

    # None once the shoot is deleted, which is refused while the post is pending.
    render_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("renders.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    caption: Mapped[str]
    # Overrides of `caption`, by platform.
    captions: Mapped[dict[str, str]] = mapped_column(JSONB)
    # A dump of PostOptions.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    scheduled_at: Mapped[datetime]

    render: Mapped[Render | None] = relationship()
    deliveries: Mapped[list["Delivery"]] = relationship(
        back_populates="post", cascade="all, delete-orphan", order_by="Delivery.position"
    )

    @property
    def state(self) -> PostState:
        states = {delivery.state for delivery in self.deliveries}
        return next(state for state in PostState if state in states)

    @property
    def is_editable(self) -> bool:
        editable_states = (PostState.SCHEDULED, PostState.CANCELLED)
        return all(delivery.state in editable_states for delivery in self.deliveries)

    def get_caption(self, platform: Platform) -> str:
        return self.captions.get(platform, self.caption)


class Delivery(OwnedRecord):
    """The job that publishes one post to one account."""

    __tablename__ = "deliveries"
    __table_args__ = (Index(None, "is_mail_due", postgresql_where="is_mail_due"),)

    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    account_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("social_accounts.id", ondelete="SET NULL"), index=True
    )
    platform: Mapped[Platform]
    position: Mapped[int]
    state: Mapped[PostState] = mapped_column(default=PostState.SCHEDULED)
    # A dump of Checkpoint.
    checkpoint: Mapped[dict[str, Any]] = mapped_column(JSONB, default=create_empty_checkpoint)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # None when no work is left.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    enqueued_at: Mapped[datetime | None]
    permalink: Mapped[str | None]
    error_kind: Mapped[ErrorKind | None]
    # Why the delivery failed or is delayed, in the owner's words.
    reason: Mapped[str | None]
    is_retried: Mapped[bool] = mapped_column(default=False)
    is_mail_due: Mapped[bool] = mapped_column(default=False)
    is_failure_dismissed: Mapped[bool] = mapped_column(default=False)

    post: Mapped[Post] = relationship(back_populates="deliveries")
    account: Mapped[SocialAccount | None] = relationship()

    @property
    def is_sent(self) -> bool:
        """Whether the irreversible call may have reached the platform."""
        return self.checkpoint["sent_at"] is not None

    @property
    def is_cancellable(self) -> bool:
        return self.state in PENDING_STATES and not self.is_sent

    @property
    def is_retryable(self) -> bool:
        return (
            self.state is PostState.FAILED
            and self.error_kind not in (ErrorKind.PERMANENT, ErrorKind.OUTCOME_UNKNOWN)
            and not self.is_retried
            and self.post.render_id is not None
            and self.account is not None
            and self.account.status is AccountStatus.ACTIVE
        )
