"""What happens to pending posts when they, or the records that they need, go away."""

from sqlalchemy import exists, select

from takelark.accounts.models import User
from takelark.accounts.signals import account_deleting
from takelark.connections.models import SocialAccount
from takelark.connections.service import list_accounts
from takelark.connections.tokens import revoke_tokens
from takelark.database import db
from takelark.errors import ApiError
from takelark.posts.events import publish_post_change
from takelark.posts.models import PENDING_STATES, Delivery, Post, PostState
from takelark.renders.models import Render
from takelark.shoots.models import Shoot
from takelark.shoots.signals import shoot_deleting


def cancel_post(post: Post) -> None:
    """The caller commits."""
    cancelled_count = _cancel_deliveries(post_id=post.id)
    if cancelled_count == 0 and post.state is not PostState.CANCELLED:
        raise ApiError(409, "post_already_sent", "It's too late to cancel: this post has gone out.")


def cancel_account_deliveries(account: SocialAccount) -> None:
    _cancel_deliveries(account_id=account.id)
    db.session.commit()
    publish_post_change(account.user_id)


@account_deleting.connect
def cancel_posts_and_revoke_tokens(user: User) -> None:
    _cancel_deliveries(user_id=user.id)
    db.session.commit()
    for account in list_accounts(user.id):
        revoke_tokens(account)


@shoot_deleting.connect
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


def _cancel_deliveries(**filters: object) -> int:
    """Cancel the matching deliveries that have not been sent, and return their count."""
    pending_deliveries = db.session.scalars(
        select(Delivery)
        .filter_by(**filters)
        .where(Delivery.state.in_(PENDING_STATES))
        .with_for_update()
    )
    deliveries = [delivery for delivery in pending_deliveries if delivery.is_cancellable]
    for delivery in deliveries:
        delivery.state = PostState.CANCELLED
        delivery.next_attempt_at = None
        delivery.reason = None
    return len(deliveries)
