"""Stores and refreshes a social account's tokens."""

import uuid
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

from takelark.connections.encryption import decrypt_text, encrypt_text
from takelark.connections.models import AccountStatus, SocialAccount, StoredTokens
from takelark.database import db
from takelark.events import publish_change
from takelark.integrations.publishers.errors import ErrorKind, PlatformError
from takelark.integrations.publishers.interface import Platform, Publisher, Tokens
from takelark.integrations.publishers.limits import PLATFORM_NAMES
from takelark.services import get_current_time, get_services

REFRESH_MARGIN = timedelta(minutes=10)


ResultT = TypeVar("ResultT")


def get_publisher(platform: Platform) -> Publisher:
    publisher = get_services().publishers.get(platform)
    if publisher is None:
        reason = f"{PLATFORM_NAMES[platform]} isn't available right now."
        raise PlatformError(ErrorKind.PERMANENT, f"platform={platform} has no credentials", reason)
    return publisher


def store_tokens(account: StoredTokens, tokens: Tokens, previous: Tokens | None) -> Tokens:
    """Return what was stored: without a new refresh token, that of `previous` is kept."""
    account.access_expires_at = _compute_expiry(tokens.access_lifetime_seconds)
    if tokens.refresh_token:
        account.expires_at = _compute_expiry(tokens.refresh_lifetime_seconds)
    elif previous and previous.refresh_token:
        tokens = tokens.model_copy(update={"refresh_token": previous.refresh_token})
    else:
        account.expires_at = account.access_expires_at
    account.encrypted_tokens = encrypt_text(tokens.model_dump_json())
    return tokens


def load_tokens(account: StoredTokens) -> Tokens | None:
    """Return None if the account has expired or its tokens cannot be decrypted."""
    text = decrypt_text(account.encrypted_tokens)
    is_active = account.status is AccountStatus.ACTIVE
    return Tokens.model_validate_json(text) if text and is_active else None


def get_valid_tokens(account_id: uuid.UUID, stale_tokens: Tokens | None = None) -> Tokens:
    """Run refresh_stale_tokens on the locked account, and commit.

    The row lock makes concurrent callers share one refresh: TikTok's refresh tokens work once.
    """
    account = db.session.get(
        SocialAccount, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise PlatformError(ErrorKind.RECONNECT, f"{account_id=} was disconnected")
    try:
        return refresh_stale_tokens(account, stale_tokens)
    except PlatformError as error:
        if error.kind is ErrorKind.RECONNECT:
            _mark_rejected(account)
        raise
    finally:
        db.session.commit()


def call_with_tokens(account: SocialAccount, call: Callable[[Tokens], ResultT]) -> ResultT:
    """Run `call`, and once more after a refresh if the platform refuses the token. Commits."""
    tokens = get_valid_tokens(account.id)
    try:
        return call(tokens)
    except PlatformError as error:
        if error.kind is not ErrorKind.RECONNECT:
            raise
    tokens = get_valid_tokens(account.id, stale_tokens=tokens)
    try:
        return call(tokens)
    except PlatformError as error:
        if error.kind is ErrorKind.RECONNECT:
            _mark_rejected(account)
        raise


def refresh_stale_tokens(account: StoredTokens, stale_tokens: Tokens | None = None) -> Tokens:
    """Return the tokens, after a refresh if they are about to expire or equal `stale_tokens`."""
    tokens = load_tokens(account)
    if tokens is None or (tokens == stale_tokens and not tokens.refresh_token):
        raise PlatformError(ErrorKind.RECONNECT, f"account_id={account.id} has no usable token")
    expires_at = account.access_expires_at
    is_expiring = expires_at is not None and expires_at <= get_current_time() + REFRESH_MARGIN
    if tokens.refresh_token and (is_expiring or tokens == stale_tokens):
        refreshed = get_publisher(account.platform).refresh_tokens(tokens.refresh_token)
        return store_tokens(account, refreshed, previous=tokens)
    return tokens


def _mark_rejected(account: SocialAccount) -> None:
    account.is_rejected = True
    db.session.commit()
    publish_change(account.user_id, "connections")


def _compute_expiry(lifetime_seconds: int | None) -> datetime | None:
    if lifetime_seconds is None:
        return None
    return get_current_time() + timedelta(seconds=lifetime_seconds)
