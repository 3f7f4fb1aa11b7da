"""Connector codes. A code identifies the owner on the consent page. The caller commits."""

import re
import secrets
import uuid
from datetime import timedelta

from sqlalchemy import delete, select

from takelark.assistant.hashing import hash_secret
from takelark.assistant.models import ConnectorCode
from takelark.assistant.schemas import ConnectorCodeResponse
from takelark.database import db
from takelark.errors import ApiError
from takelark.locks import lock_key
from takelark.services import get_current_time

# Without 0, O, 1, I and L, which are easy to misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
GROUP_LENGTH = 4
CODE_LIFETIME = timedelta(minutes=10)


def create_connector_code(user_id: uuid.UUID) -> ConnectorCodeResponse:
    """Add a code that replaces the account's earlier one."""
    lock_key(f"connector-code:{user_id}")
    db.session.execute(delete(ConnectorCode).filter_by(user_id=user_id))
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    record = ConnectorCode(id=uuid.uuid4(), user_id=user_id, code_hash=hash_secret(code))
    db.session.add(record)
    return ConnectorCodeResponse(
        id=record.id,
        code=f"{code[:GROUP_LENGTH]}-{code[GROUP_LENGTH:]}",
        lifetime_seconds=CODE_LIFETIME.seconds,
    )


def find_unused_code_id(user_id: uuid.UUID) -> uuid.UUID | None:
    return db.session.scalar(select(ConnectorCode.id).filter_by(user_id=user_id))


def consume_connector_code(typed_code: str) -> uuid.UUID:
    """Delete the code and return its account's id, or raise ApiError."""
    code = re.sub(r"[^A-Z0-9]", "", typed_code.upper())
    if len(code) != CODE_LENGTH:
        raise ApiError(400, "malformed_code", f"A code has {CODE_LENGTH} letters and numbers.")
    # The row lock lets only one of several parallel requests use the code.
    record = db.session.scalar(
        select(ConnectorCode).filter_by(code_hash=hash_secret(code)).with_for_update()
    )
    if record is None:
        raise ApiError(400, "invalid_code", "That code isn't right. Check it, or get a new one.")
    if get_current_time() - record.created_at >= CODE_LIFETIME:
        raise ApiError(400, "code_expired", "That code has expired. Get a new one in the app.")
    db.session.delete(record)
    return record.user_id
