"""Live updates about shoots. Call them after the commit."""

import uuid

from takelark.events import publish_change


def publish_status_change(user_id: uuid.UUID, shoot_id: uuid.UUID) -> None:
    """Announce a change that leaves the transcript as it is."""
    publish_change(user_id, "shoot", shoot_id)
    publish_change(user_id, "shoots")
    publish_change(user_id, "suggestions")


def publish_shoot_change(user_id: uuid.UUID, shoot_id: uuid.UUID) -> None:
    """Announce a change of the shoot's fields or assets."""
    publish_change(user_id, "transcript", shoot_id)
    publish_status_change(user_id, shoot_id)
