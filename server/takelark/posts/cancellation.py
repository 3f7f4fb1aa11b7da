"""Cancels pending posts, and protects the shoots that they need. The caller commits."""

from sqlalchemy import ColumnElement, exists, select

from takelark.database import db
from takelark.errors import ApiError
from takelark.posts.models import PENDING_STATES, Delivery, Post, PostState
from takelark.renders.models import Render
from takelark.shoots.models import Shoot


def cancel_post(post: Post) -> None:
    cancelled_count = cancel_deliveries(Delivery.post_id == post.id)
    if cancelled_count == 0 and post.state is not PostState.CANCELLED:
        raise ApiError(409, "post_already_sent", "It's too late to cancel: this post has gone out.")


def check_shoot_has_no_pending_post(shoot: Shoot) -> None:
    has_pending_post = exists().where(
        Render.shoot_id == shoot.id,
        Post.render_id == Render.id,
        Delivery.post_id == Post.id,
        Delivery.state.in_(PENDING_STATES),
    )
    if db.session.scalar(select(has_pending_post)):
        message = "This video has a scheduled post. Cancel it in Calendar, then delete the shoot."
        raise ApiError(409, "shoot_has_pending_post", message)


def cancel_deliveries(delivery_filter: ColumnElement[bool]) -> int:
    """Cancel the matching deliveries that have not been sent, and return their count."""
    pending_deliveries = db.session.scalars(
        select(Delivery)
        .where(delivery_filter, Delivery.state.in_(PENDING_STATES))
        .with_for_update()
    )
    deliveries = [delivery for delivery in pending_deliveries if delivery.is_cancellable]
    for delivery in deliveries:
        delivery.state = PostState.CANCELLED
        delivery.next_attempt_at = None
        delivery.reason = None
    return len(deliveries)
