"""Live updates, sent to each account's Socket.IO room."""

import uuid

from flask import current_app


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
    emit = current_app.extensions["socketio"].emit
    current_app.extensions["event_executor"].submit(emit, name, payload, to=str(user_id))
