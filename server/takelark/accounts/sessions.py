"""Session tokens, and the bearer authentication that routes use."""

import uuid
from typing import Any, cast

import jwt
from apiflask import HTTPTokenAuth

from takelark.accounts.models import User, UserSession
from takelark.database import db
from takelark.errors import ApiError
from takelark.services import get_settings

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "takelark-app"


def create_session_token(user_id: uuid.UUID) -> str:
    """Add a session for `user_id` and return its token. The caller commits."""
    session = UserSession(id=uuid.uuid4(), user_id=user_id)
    db.session.add(session)
    claims = {"sub": str(user_id), "jti": str(session.id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, _load_signing_key(), TOKEN_ALGORITHM)


def find_session(token: str) -> UserSession | None:
    claims = _decode_claims(token)
    return db.session.get(UserSession, uuid.UUID(claims["jti"])) if claims else None


def get_current_session() -> UserSession:
    return cast(UserSession, session_auth.current_user)


def get_current_user_id() -> uuid.UUID:
    return get_current_session().user_id


def _verify_token(token: str) -> UserSession | None:
    """The error code `account_deleted` tells the app to delete its copy of the account's data."""
    if session := find_session(token):
        return session
    claims = _decode_claims(token)
    if claims and db.session.get(User, uuid.UUID(claims["sub"])) is None:
        raise ApiError(401, "account_deleted", "This account has been deleted.")
    return None


def _decode_claims(token: str) -> dict[str, Any] | None:
    try:
        return jwt.decode(token, _load_signing_key(), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


session_auth = HTTPTokenAuth()
session_auth.verify_token(_verify_token)
