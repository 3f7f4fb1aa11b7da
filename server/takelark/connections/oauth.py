"""The OAuth flow that connects a social account.

The callback only passes the code, encrypted, to the app on the device that gave consent. That app
completes the flow, and only if it is signed in as the owner who started it. An authorization URL
sent to someone else therefore connects nothing.
"""

import uuid
from datetime import timedelta
from urllib.parse import urlencode

from pydantic import TypeAdapter
from sqlalchemy import select, update

from takelark.connections.encryption import decrypt_text, encrypt_text
from takelark.connections.models import ConnectionAttempt, SocialAccount
from takelark.connections.tokens import get_publisher, load_tokens, store_tokens
from takelark.database import db
from takelark.errors import ApiError
from takelark.events import publish_change
from takelark.integrations.publishers.interface import Grant, Platform
from takelark.services import get_current_time, get_settings

APP_RETURN_URL = "takelark://connections"
ATTEMPT_LIFETIME = timedelta(minutes=30)
GRANT_LIST = TypeAdapter(list[Grant])


def start_attempt(user_id: uuid.UUID, platform: Platform) -> str:
    """Return the address of the platform's consent page."""
    publisher = get_publisher(platform)
    attempt_id = uuid.uuid4()
    db.session.add(ConnectionAttempt(id=attempt_id, user_id=user_id, platform=platform))
    db.session.commit()
    return publisher.create_authorization_url(_get_redirect_uri(platform), attempt_id.hex)


def create_return_url(platform: Platform, state: str, code: str | None) -> str:
    """Consume `state`, and return the deep link that hands the outcome to the app."""
    attempt_id = _consume_state(platform, state)
    if attempt_id is None:
        outcome = {"error": "expired"}
    elif not code:
        outcome = {"error": "declined"}
    else:
        outcome = {"token": encrypt_text(f"{attempt_id} {code}")}
    return f"{APP_RETURN_URL}?{urlencode({'platform': platform, **outcome})}"


def complete_attempt(user_id: uuid.UUID, token: str, remote_id: str | None) -> list[Grant]:
    """Connect the account, or return the grants from which the owner must choose `remote_id`."""
    attempt, code = _lock_attempt(user_id, token)
    platform = attempt.platform
    if grants_json := decrypt_text(attempt.encrypted_grants or ""):
        grants = GRANT_LIST.validate_json(grants_json)
    else:
        grants = get_publisher(platform).exchange_code(code, _get_redirect_uri(platform))
    account = db.session.scalar(
        select(SocialAccount).filter_by(user_id=user_id, platform=platform).with_for_update()
    )
    grant = _select_grant(grants, account, remote_id)
    if grant is None:
        attempt.encrypted_grants = encrypt_text(GRANT_LIST.dump_json(grants).decode())
        db.session.commit()
        return grants
    _save_account(attempt, account, grant)
    db.session.delete(attempt)
    db.session.commit()
    publish_change(user_id, "connections")
    return []


def _get_redirect_uri(platform: Platform) -> str:
    return f"{get_settings().public_url}/connections/{platform}/callback"


def _consume_state(platform: Platform, state: str) -> uuid.UUID | None:
    try:
        state_id = uuid.UUID(state)
    except ValueError:
        return None
    attempt_id = db.session.scalar(
        update(ConnectionAttempt)
        .filter_by(id=state_id, platform=platform, is_state_used=False)
        .where(ConnectionAttempt.created_at > get_current_time() - ATTEMPT_LIFETIME)
        .values(is_state_used=True)
        .returning(ConnectionAttempt.id)
    )
    db.session.commit()
    return attempt_id


def _lock_attempt(user_id: uuid.UUID, token: str) -> tuple[ConnectionAttempt, str]:
    """Return the owner's attempt that `token` names, and its authorization code."""
    if text := decrypt_text(token):
        attempt_id, code = text.split(" ", 1)
        attempt = db.session.scalar(
            select(ConnectionAttempt)
            .filter_by(id=uuid.UUID(attempt_id), user_id=user_id)
            .where(ConnectionAttempt.created_at > get_current_time() - ATTEMPT_LIFETIME)
            .with_for_update()
        )
        if attempt:
            return attempt, code
    raise ApiError(409, "attempt_expired", "That link has expired. Tap Connect to start again.")


def _select_grant(
    grants: list[Grant], account: SocialAccount | None, remote_id: str | None
) -> Grant | None:
    grants_by_id = {grant.remote_id: grant for grant in grants}
    if account is None:
        return grants[0] if len(grants) == 1 else grants_by_id.get(remote_id or "")
    # Scheduled posts must never go to an account other than the one they were meant for.
    if account.remote_id not in grants_by_id:
        message = (
            f"That's a different account. Sign in as {account.handle}, or disconnect it first."
        )
        raise ApiError(409, "different_account", message)
    return grants_by_id[account.remote_id]


def _save_account(attempt: ConnectionAttempt, account: SocialAccount | None, grant: Grant) -> None:
    previous_tokens = load_tokens(account) if account else None
    account = account or SocialAccount(
        user_id=attempt.user_id, platform=attempt.platform, remote_id=grant.remote_id
    )
    store_tokens(account, grant.tokens, previous_tokens)
    account.grantor_id = grant.grantor_id or grant.remote_id
    account.handle = grant.handle
    account.is_rejected = False
    account.is_expiry_mailed = False
    account.checked_at = get_current_time()
    db.session.add(account)
