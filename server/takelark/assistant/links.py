"""Linked assistants and their tokens. The caller commits."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, select

from takelark.assistant.hashing import hash_secret
from takelark.assistant.models import AssistantLink, AssistantToken
from takelark.database import db
from takelark.events import publish_change
from takelark.services import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def list_active_links(user_id: uuid.UUID) -> Sequence[AssistantLink]:
    return db.session.scalars(
        select(AssistantLink)
        .filter_by(user_id=user_id, is_revoked=False)
        .order_by(AssistantLink.created_at.desc())
    ).all()


def add_token(link: AssistantLink, access_token: str, refresh_token: str) -> None:
    db.session.add(
        AssistantToken(
            link=link,
            access_token_hash=hash_secret(access_token),
            refresh_token_hash=hash_secret(refresh_token),
        )
    )


def find_access_token(access_token: str) -> AssistantToken | None:
    has_hash = AssistantToken.access_token_hash == hash_secret(access_token)
    return _find_active_token(has_hash, ACCESS_TOKEN_LIFETIME)


def find_refresh_token(refresh_token: str) -> AssistantToken | None:
    has_hash = AssistantToken.refresh_token_hash == hash_secret(refresh_token)
    return _find_active_token(has_hash, REFRESH_TOKEN_LIFETIME)


def revoke_link(link: AssistantLink) -> None:
    """Commit at once, since a request that revokes a link for a replayed token then fails."""
    link.is_revoked = True
    db.session.commit()
    publish_connector_change(link.user_id)


def publish_connector_change(user_id: uuid.UUID) -> None:
    publish_change(user_id, "connector")


def _find_active_token(has_hash: ColumnElement[bool], lifetime: timedelta) -> AssistantToken | None:
    return db.session.scalar(
        select(AssistantToken).where(
            has_hash,
            AssistantToken.created_at > get_current_time() - lifetime,
            AssistantToken.link.has(is_revoked=False),
        )
    )
