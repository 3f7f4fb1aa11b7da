"""One-time sign-in codes. Nothing here reads the users table, so no answer reveals an account."""

import re
import secrets
import uuid
from datetime import timedelta

import bcrypt
from sqlalchemy import select

from takelark.accounts.models import SignInCode
from takelark.accounts.schemas import CODE_LENGTH
from takelark.database import db
from takelark.errors import ApiError
from takelark.locks import lock_key
from takelark.services import get_current_time, get_settings

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPT_COUNT = 5
# A request within this interval counts as a retry of the previous one.
RESEND_INTERVAL = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=1)
# Period, codes per mailbox in that period, and the message past that count.
MAILBOX_LIMITS = (
    (RETENTION_PERIOD, 20, "We've sent too many codes to this address. Try again tomorrow."),
    (timedelta(minutes=15), 5, "We've sent several codes already. Try again in 15 minutes."),
)


def create_sign_in_code(email: str) -> uuid.UUID | None:
    """Add an unsent code that replaces earlier ones. Return None for a retried request."""
    mailbox = re.sub(r"\+[^@]*@", "@", email)
    lock_key(mailbox)
    latest = _lock_latest_code(email)
    if latest and _is_valid(latest) and get_current_time() - latest.created_at < RESEND_INTERVAL:
        return None
    _check_mailbox_limits(mailbox)
    sign_in_code = SignInCode(id=uuid.uuid4(), email=email, mailbox=mailbox)
    db.session.add(sign_in_code)
    return sign_in_code.id


def generate_code(sign_in_code: SignInCode) -> str:
    """Return random digits, and store their hash on `sign_in_code`."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    sign_in_code.code_hash = bcrypt.hashpw(code.encode(), salt).decode()
    return code


def consume_code(email: str, code: str) -> None:
    """Mark the latest code of `email` as used, or raise ApiError. The caller commits a success."""
    latest = _lock_latest_code(email)
    if latest is None or not _is_valid(latest):
        raise ApiError(400, "code_expired", "That code no longer works. Ask for a new one.")
    if latest.code_hash is None or not bcrypt.checkpw(code.encode(), latest.code_hash.encode()):
        latest.attempt_count += 1
        db.session.commit()
        raise ApiError(400, "invalid_code", "That code isn't right. Check our latest email.")
    latest.is_used = True


def _lock_latest_code(email: str) -> SignInCode | None:
    """The row lock makes parallel guesses count one after another."""
    return db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )


def _is_valid(sign_in_code: SignInCode) -> bool:
    return (
        not sign_in_code.is_used
        and sign_in_code.attempt_count < MAX_ATTEMPT_COUNT
        and get_current_time() - sign_in_code.created_at < CODE_LIFETIME
    )


def _check_mailbox_limits(mailbox: str) -> None:
    now = get_current_time()
    request_times = db.session.scalars(
        select(SignInCode.created_at).where(SignInCode.mailbox == mailbox)
    ).all()
    for period, max_count, message in MAILBOX_LIMITS:
        if sum(now - request_time < period for request_time in request_times) >= max_count:
            raise ApiError(429, "too_many_codes", message)
