"""Live updates, sent to the Socket.IO room of each of an account's sessions."""

import uuid

from flask import current_app
from sqlalchemy import select

from takelark.accounts.models import UserSession
from takelark.database import db


def publish_change(user_id: uuid.UUID, *query_key: str | uuid.UUID) -> None:
    """Make the account's open apps refetch each query whose key starts with `query_key`.

    Call it after the commit.
    """
    _emit_event(user_id, "change", {"queryKey": [str(part) for part in query_key]})


def publish_notice(user_id: uuid.UUID, message: str, link_path: str) -> None:
    """Show `message` in the account's open apps. A tap opens the deep link at `link_path`."""
    _emit_event(user_id, "notice", {"message": message, "linkPath": link_path})


def _emit_event(user_id: uuid.UUID, name: str, payload: dict[str, object]) -> None:
    """Emit from the background thread, so that an unresponsive Redis delays no request or job."""
    session_ids = db.session.scalars(select(UserSession.id).filter_by(user_id=user_id))
    rooms = [str(session_id) for session_id in session_ids]
    # Socket.IO would send an event without a room to every account.
    if not rooms:
        return
    emit = current_app.extensions["socketio"].emit
    current_app.extensions["event_executor"].submit(emit, name, payload, to=rooms)
