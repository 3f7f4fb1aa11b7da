import uuid

from takelark.events import publish_change


def publish_post_change(user_id: uuid.UUID) -> None:
    """Call it after the commit."""
    for query_name in ("posts", "calendar", "suggestions"):
        publish_change(user_id, query_name)
