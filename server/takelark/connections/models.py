from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord, Record
from takelark.deferred import DeferredCall
from takelark.integrations.publishers.interface import Platform
from takelark.services import get_current_time

EXPIRY_WARNING_PERIOD = timedelta(days=7)


class AccountStatus(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()


class StoredTokens(Record):
    __abstract__ = True

    platform: Mapped[Platform]
    # The platform's id of whoever gave the consent.
    grantor_id: Mapped[str] = mapped_column(index=True)
    encrypted_tokens: Mapped[str]
    access_expires_at: Mapped[datetime | None]
    # When the owner must reconnect, unless a refresh extends it first.
    expires_at: Mapped[datetime | None]
    # Whether the platform has refused the tokens.
    is_rejected: Mapped[bool] = mapped_column(default=False)

    @property
    def status(self) -> AccountStatus:
        is_expired = self.is_rejected or self._expires_within(timedelta())
        return AccountStatus.EXPIRED if is_expired else AccountStatus.ACTIVE

    @property
    def is_expiring(self) -> bool:
        return self.status is AccountStatus.ACTIVE and self._expires_within(EXPIRY_WARNING_PERIOD)

    def _expires_within(self, period: timedelta) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time() + period


class SocialAccount(OwnedRecord, StoredTokens):
    __tablename__ = "social_accounts"
    __table_args__ = (UniqueConstraint("user_id", "platform"),)

    remote_id: Mapped[str]
    handle: Mapped[str]
    is_expiry_mailed: Mapped[bool] = mapped_column(default=False)
    checked_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class TokenRevocation(DeferredCall, StoredTokens):
    """The tokens of a removed SocialAccount. It has no owner, since it must outlive one."""

    __tablename__ = "token_revocations"


class ConnectionAttempt(OwnedRecord):
    """One OAuth flow in progress. Its id is the `state` parameter."""

    __tablename__ = "connection_attempts"

    platform: Mapped[Platform]
    is_state_used: Mapped[bool] = mapped_column(default=False)
    # Held between the code exchange and the choice of a Facebook Page.
    encrypted_grants: Mapped[str | None]
