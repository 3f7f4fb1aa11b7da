"""Tells the owner how a delivery ended."""

from collections.abc import Sequence

from takelark.events import publish_notice
from takelark.integrations.publishers.limits import PLATFORM_NAMES
from takelark.outbox.models import OutboxMessage
from takelark.posts.models import Delivery, Post, PostState


def publish_result_notice(delivery: Delivery) -> None:
    result = "is live" if delivery.state is PostState.PUBLISHED else "needs attention"
    message = f"“{delivery.post.title}” {result} on {PLATFORM_NAMES[delivery.platform]}"
    publish_notice(delivery.user_id, message, f"/calendar?postId={delivery.post_id}")


def compose_failure_mail(post: Post, deliveries: Sequence[Delivery]) -> OutboxMessage:
    # A mail header cannot hold a line break.
    title = " ".join(post.title.split())
    reasons = "\n".join(
        f"{PLATFORM_NAMES[delivery.platform]}: {delivery.reason}" for delivery in deliveries
    )
    return OutboxMessage(
        user_id=post.user_id,
        subject=f"Your post “{title}” needs attention",
        body=f"There was a problem with your post “{title}”.\n\n{reasons}\n\n"
        "Open Takelark and tap the notice on Home to see what you can do.",
    )
