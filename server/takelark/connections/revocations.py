"""Revokes the tokens of removed accounts in a worker, so that no request waits for a platform."""

import logging
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select

from takelark.connections.models import SocialAccount, TokenRevocation
from takelark.connections.tokens import get_publisher, refresh_stale_tokens
from takelark.database import db
from takelark.deferred import claim_due_calls
from takelark.integrations.publishers.errors import ErrorKind, PlatformError

MIN_RETRY_DELAY = timedelta(minutes=5)
RETRY_PERIOD = timedelta(days=1)

logger = logging.getLogger(__name__)


def schedule_revocations(account_filter: ColumnElement[bool]) -> None:
    """Copy the tokens of the matching accounts. The caller deletes those accounts and commits."""
    # The row lock waits for a refresh in progress, which replaces the tokens.
    accounts = db.session.scalars(
        select(SocialAccount)
        .where(account_filter)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    db.session.add_all(
        TokenRevocation(
            platform=account.platform,
            grantor_id=account.grantor_id,
            encrypted_tokens=account.encrypted_tokens,
            access_expires_at=account.access_expires_at,
            expires_at=account.expires_at,
            is_rejected=account.is_rejected,
        )
        for account in accounts.all()
    )


def revoke_due_tokens() -> None:
    for revocation in claim_due_calls(TokenRevocation, MIN_RETRY_DELAY):
        try:
            _revoke_tokens(revocation)
        except PlatformError as error:
            logger.warning("TokenRevocation id=%s failed: %s", revocation.id, error)
            if error.kind is ErrorKind.TRANSIENT and revocation.age < RETRY_PERIOD:
                continue
        db.session.delete(revocation)
        db.session.commit()


def _revoke_tokens(revocation: TokenRevocation) -> None:
    # A revocation ends all that the grantor allowed, also for another owner or a later connection.
    is_grantor_connected = exists().where(
        SocialAccount.platform == revocation.platform,
        SocialAccount.grantor_id == revocation.grantor_id,
    )
    if db.session.scalar(select(is_grantor_connected)):
        return
    tokens = refresh_stale_tokens(revocation)
    db.session.commit()
    get_publisher(revocation.platform).revoke_tokens(tokens)
