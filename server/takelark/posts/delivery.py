"""Runs one attempt at a delivery, and records its outcome."""

import logging
import uuid
from datetime import timedelta
from functools import partial

from sqlalchemy import update

from takelark.connections.tokens import call_with_tokens, get_publisher
from takelark.database import db
from takelark.integrations.publishers.errors import ErrorKind, PlatformError
from takelark.integrations.publishers.interface import LivePost, Publication, Tokens
from takelark.integrations.publishers.limits import PLATFORM_NAMES
from takelark.integrations.publishers.options import PostOptions
from takelark.integrations.publishers.progress import Checkpoint, Progress
from takelark.jobs import try_lock_record
from takelark.posts.events import publish_post_change
from takelark.posts.models import Delivery, PostState
from takelark.posts.notifications import publish_result_notice
from takelark.posts.videos import describe_video
from takelark.services import get_current_time

# An attempt is a poll as well as a retry. With the backoff, these span about five hours.
MAX_ATTEMPT_COUNT = 40
FIRST_DELAY = timedelta(seconds=2)
BACKOFF_FACTOR = 1.6
MAX_DELAY = timedelta(minutes=10)
DAILY_LIMIT_DELAY = timedelta(hours=1)

DAILY_LIMIT_DELAY_REASON = "{name}'s daily limit is reached. We'll keep trying every hour."
REASON_BY_ERROR_KIND = {
    ErrorKind.RECONNECT: "Reconnect account",
    ErrorKind.TRANSIENT: "{name} didn't take the video after several hours of trying.",
    ErrorKind.PERMANENT: "{name} refused this post.",
    ErrorKind.OUTCOME_UNKNOWN: (
        "{name} didn't confirm this post, so it may be live. "
        "Check your profile. We won't send it again."
    ),
}

logger = logging.getLogger(__name__)


class DeliveryChangedError(Exception):
    """The delivery was cancelled or deleted, or another worker has advanced it."""


def run_delivery(delivery_id: uuid.UUID) -> None:
    """Do nothing unless the delivery is due. After a crash it simply becomes due again."""
    with try_lock_record(delivery_id) as is_acquired:
        delivery = _start_attempt(delivery_id) if is_acquired else None
        if delivery is None:
            return
        outcome: LivePost | PlatformError | None
        try:
            outcome = _call_publisher(delivery)
        except PlatformError as error:
            logger.warning("Attempt failed for delivery_id=%s: %s", delivery_id, error)
            outcome = error
        except DeliveryChangedError:
            return
        _finish_attempt(delivery_id, outcome)


def _lock_delivery(delivery_id: uuid.UUID) -> Delivery | None:
    return db.session.get(Delivery, delivery_id, with_for_update=True, populate_existing=True)


def _start_attempt(delivery_id: uuid.UUID) -> Delivery | None:
    now = get_current_time()
    delivery = _lock_delivery(delivery_id)
    if delivery is None or delivery.next_attempt_at is None or delivery.next_attempt_at > now:
        return None
    is_first_attempt = delivery.state is PostState.SCHEDULED
    if is_first_attempt:
        delivery.state = PostState.PUBLISHING
    delivery.attempt_count += 1
    delay = min(FIRST_DELAY * BACKOFF_FACTOR**delivery.attempt_count, MAX_DELAY)
    delivery.next_attempt_at = now + delay
    db.session.commit()
    if is_first_attempt:
        publish_post_change(delivery.user_id)
    return delivery


def _call_publisher(delivery: Delivery) -> LivePost | None:
    account, post, video = delivery.account, delivery.post, describe_video(delivery)
    if delivery.attempt_count > MAX_ATTEMPT_COUNT:
        raise PlatformError(ErrorKind.TRANSIENT, f"attempt_count exceeds {MAX_ATTEMPT_COUNT}")
    if account is None:
        raise PlatformError(ErrorKind.PERMANENT, "account_id=None", "The account was disconnected.")
    if video is None:
        raise PlatformError(ErrorKind.PERMANENT, "render_id=None", "The video was deleted.")
    progress = Progress(
        Checkpoint.model_validate(delivery.checkpoint),
        partial(_commit_checkpoint, delivery.id),
        get_current_time,
    )

    def publish_video(tokens: Tokens) -> LivePost | None:
        publication = Publication(
            remote_account_id=account.remote_id,
            handle=account.handle,
            access_token=tokens.access_token,
            video=video,
            caption=post.get_caption(account.platform),
            options=PostOptions.model_validate(post.options),
        )
        return get_publisher(account.platform).publish_video(publication, progress)

    return call_with_tokens(account, publish_video)


def _commit_checkpoint(delivery_id: uuid.UUID, previous: Checkpoint, updated: Checkpoint) -> None:
    """Compare and swap: a dropped connection frees the advisory lock while its worker runs on."""
    updated_id = db.session.scalar(
        update(Delivery)
        .filter_by(id=delivery_id, state=PostState.PUBLISHING)
        .filter_by(checkpoint=previous.model_dump(mode="json"))
        .values(checkpoint=updated.model_dump(mode="json"))
        .returning(Delivery.id)
    )
    db.session.commit()
    if updated_id is None:
        raise DeliveryChangedError(f"{delivery_id=}")


def _finish_attempt(delivery_id: uuid.UUID, outcome: LivePost | PlatformError | None) -> None:
    delivery = _lock_delivery(delivery_id)
    if delivery is None or delivery.next_attempt_at is None:
        return
    previous_state = delivery.state
    delivery.enqueued_at = None
    delivery.reason = None
    if isinstance(outcome, PlatformError):
        _record_error(delivery, outcome)
    elif outcome:
        delivery.state = PostState.PUBLISHED
        delivery.permalink = outcome.permalink
        if not outcome.is_permalink_pending:
            delivery.next_attempt_at = None
    db.session.commit()
    publish_post_change(delivery.user_id)
    if delivery.state is not previous_state:
        publish_result_notice(delivery)


def _record_error(delivery: Delivery, error: PlatformError) -> None:
    if error.kind is ErrorKind.TRANSIENT and delivery.attempt_count <= MAX_ATTEMPT_COUNT:
        return
    if delivery.state is PostState.PUBLISHED:
        # Only the permalink was outstanding.
        delivery.next_attempt_at = None
    elif error.kind is ErrorKind.DAILY_LIMIT:
        delivery.reason = DAILY_LIMIT_DELAY_REASON.format(name=PLATFORM_NAMES[delivery.platform])
        delivery.next_attempt_at = get_current_time() + DAILY_LIMIT_DELAY
    else:
        _fail_delivery(delivery, error)


def _fail_delivery(delivery: Delivery, error: PlatformError) -> None:
    kind, reason = error.kind, error.reason
    # After a reconnect, the retry can still read the outcome of what was sent.
    is_recoverable = kind is ErrorKind.RECONNECT and not delivery.is_retried
    if delivery.is_sent and not is_recoverable:
        kind, reason = ErrorKind.OUTCOME_UNKNOWN, None
    name = PLATFORM_NAMES[delivery.platform]
    delivery.state = PostState.FAILED
    delivery.error_kind = kind
    delivery.reason = reason or REASON_BY_ERROR_KIND[kind].format(name=name)
    delivery.next_attempt_at = None
    delivery.is_mail_due = True
    delivery.is_failure_dismissed = False
