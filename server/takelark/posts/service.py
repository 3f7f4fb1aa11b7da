"""Creates and changes posts. The caller commits, then calls publish_post_change."""

import uuid
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from takelark.connections.models import SocialAccount
from takelark.database import db, get_owned_record
from takelark.errors import ApiError
from takelark.jobs import JobState
from takelark.locks import lock_key
from takelark.posts.models import (
    PENDING_STATES,
    Delivery,
    Post,
    PostState,
    create_empty_checkpoint,
)
from takelark.posts.schemas import PostRequest
from takelark.posts.validation import check_content, check_scheduled_time
from takelark.renders.models import Render
from takelark.services import get_current_time
from takelark.shoots.models import Shoot

DEFAULT_TITLE = "Untitled video"


def lock_post(user_id: uuid.UUID, post_id: uuid.UUID) -> Post:
    """Load a post whose deliveries no worker can change until the transaction ends."""
    post = get_owned_record(Post, post_id, user_id, for_update=True)
    db.session.execute(
        select(Delivery)
        .filter_by(post_id=post_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    return post


def save_post(user_id: uuid.UUID, post_id: uuid.UUID, body: PostRequest) -> Post:
    """Create the post, or replace one that has not started publishing."""
    lock_key(post_id)
    render = _lock_finished_render(user_id, body.render_id)
    accounts = [
        get_owned_record(SocialAccount, account_id, user_id)
        for account_id in dict.fromkeys(body.account_ids)
    ]
    for account in accounts:
        caption = body.captions.get(account.platform, body.caption)
        check_content(account.platform, render, caption, body.options)
    post = _lock_replaced_post(user_id, post_id)
    # An unchanged time stays valid, so a caption can be corrected until the last minute.
    if not (post and post.state is PostState.SCHEDULED and post.scheduled_at == body.scheduled_at):
        check_scheduled_time(body.scheduled_at)

    post = post or Post(id=post_id, user_id=user_id)
    post.title = render.title or DEFAULT_TITLE
    post.render = render
    post.caption = body.caption
    post.captions = {platform.value: text for platform, text in body.captions.items()}
    post.options = body.options.model_dump(mode="json")
    post.scheduled_at = body.scheduled_at.astimezone(UTC)
    post.deliveries = [
        Delivery(
            user_id=user_id,
            account=account,
            platform=account.platform,
            position=position,
            next_attempt_at=post.scheduled_at,
        )
        for position, account in enumerate(accounts)
    ]
    db.session.add(post)
    return post


def move_post(post: Post, target_date: date, time_zone: ZoneInfo) -> None:
    """Keep the local clock time. One that daylight saving skips moves forward by the gap."""
    if not (post.is_editable and post.state is PostState.SCHEDULED):
        raise ApiError(409, "post_not_scheduled", "Only a scheduled post can be moved.")
    local_time = post.scheduled_at.astimezone(time_zone).time()
    scheduled_at = datetime.combine(target_date, local_time, time_zone).astimezone(UTC)
    check_scheduled_time(scheduled_at)
    post.scheduled_at = scheduled_at
    for delivery in post.deliveries:
        if delivery.state is PostState.SCHEDULED:
            delivery.next_attempt_at = scheduled_at


def retry_post(post: Post) -> None:
    deliveries = [delivery for delivery in post.deliveries if delivery.is_retryable]
    if not deliveries:
        raise ApiError(409, "post_not_retryable", "This post can't be retried.")
    for delivery in deliveries:
        # A sent delivery resumes, so that it reads the outcome and does not send again.
        if not delivery.is_sent:
            delivery.checkpoint = create_empty_checkpoint()
        delivery.state = PostState.PUBLISHING
        delivery.is_retried = True
        delivery.is_mail_due = False
        delivery.error_kind = None
        delivery.reason = None
        delivery.attempt_count = 0
        delivery.next_attempt_at = get_current_time()


def dismiss_failures(post: Post) -> None:
    for delivery in post.deliveries:
        delivery.is_failure_dismissed = True


def delete_post(post: Post) -> None:
    if post.state in PENDING_STATES:
        raise ApiError(409, "post_pending", "Cancel this post before you remove it.")
    db.session.delete(post)


def _lock_finished_render(user_id: uuid.UUID, render_id: uuid.UUID) -> Render:
    render = get_owned_record(Render, render_id, user_id)
    # Deleting a shoot takes the same lock before it looks for pending posts.
    get_owned_record(Shoot, render.shoot_id, user_id, for_update=True)
    if render.state is not JobState.DONE:
        raise ApiError(409, "render_not_done", "Wait for the export to finish.")
    return render


def _lock_replaced_post(user_id: uuid.UUID, post_id: uuid.UUID) -> Post | None:
    if db.session.get(Post, post_id) is None:
        return None
    post = lock_post(user_id, post_id)
    if not post.is_editable:
        raise ApiError(409, "post_not_editable", "This post has already started publishing.")
    return post
