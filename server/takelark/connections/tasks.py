import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, update

from takelark.connections.models import AccountStatus, ConnectionAttempt, SocialAccount
from takelark.connections.oauth import ATTEMPT_LIFETIME
from takelark.connections.revocations import revoke_due_tokens
from takelark.connections.tokens import (
    call_with_tokens,
    get_publisher,
    get_valid_tokens,
    load_tokens,
)
from takelark.database import db
from takelark.integrations.publishers.errors import PlatformError
from takelark.integrations.publishers.limits import PLATFORM_NAMES
from takelark.outbox.models import OutboxMessage
from takelark.queues import PUBLISHING_QUEUE, enqueue_task
from takelark.services import get_current_time

# Instagram refuses to refresh a token that is less than 24 hours old.
CHECK_INTERVAL = timedelta(hours=25)

logger = logging.getLogger(__name__)


@shared_task
def dispatch_account_checks() -> None:
    now = get_current_time()
    db.session.execute(
        delete(ConnectionAttempt).where(ConnectionAttempt.created_at <= now - ATTEMPT_LIFETIME)
    )
    account_ids = db.session.scalars(
        update(SocialAccount)
        .where(SocialAccount.checked_at <= now - CHECK_INTERVAL, ~SocialAccount.is_rejected)
        .values(checked_at=now)
        .returning(SocialAccount.id)
    ).all()
    db.session.commit()
    for account_id in account_ids:
        enqueue_task(check_account, account_id)


@shared_task(queue=PUBLISHING_QUEUE)
def check_account(account_id: uuid.UUID) -> None:
    """Refresh the account's tokens, and warn its owner before they expire."""
    account = db.session.get(SocialAccount, account_id)
    if account is None:
        return
    try:
        _refresh_account(account)
    except PlatformError as error:
        logger.warning("Check failed for account_id=%s: %s", account_id, error)
    should_reconnect = account.is_expiring or account.status is AccountStatus.EXPIRED
    if should_reconnect and not account.is_expiry_mailed:
        db.session.add(_compose_expiry_mail(account))
    account.is_expiry_mailed = should_reconnect
    db.session.commit()


@shared_task(queue=PUBLISHING_QUEUE)
def sweep_revocations() -> None:
    revoke_due_tokens()


def _refresh_account(account: SocialAccount) -> None:
    stored_tokens = load_tokens(account)
    if stored_tokens and stored_tokens.refresh_token:
        get_valid_tokens(account.id, stale_tokens=stored_tokens)
    fetch_handle = get_publisher(account.platform).fetch_handle
    account.handle = call_with_tokens(account, lambda tokens: fetch_handle(tokens.access_token))


def _compose_expiry_mail(account: SocialAccount) -> OutboxMessage:
    name = PLATFORM_NAMES[account.platform]
    expiry = "ends within a week" if account.is_expiring else "has ended"
    return OutboxMessage(
        user_id=account.user_id,
        subject=f"Reconnect {name} to keep posting",
        body=f"Takelark's access to {account.handle} on {name} {expiry}.\n\n"
        "Open Takelark, go to Settings, then Connections, and tap Reconnect, "
        "so that your scheduled posts go out.",
    )


SCHEDULE = {
    dispatch_account_checks.name: timedelta(minutes=5),
    sweep_revocations.name: timedelta(minutes=1),
}
