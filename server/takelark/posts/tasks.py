import uuid
from datetime import timedelta
from itertools import groupby

from celery import shared_task
from sqlalchemy import or_, select

from takelark.database import db
from takelark.posts.delivery import run_delivery
from takelark.posts.models import Delivery
from takelark.posts.notifications import compose_failure_mail
from takelark.queues import PUBLISHING_QUEUE, enqueue_task
from takelark.services import get_current_time

DISPATCH_INTERVAL = timedelta(seconds=5)
# A delivery that is still due after this long may have lost its message or its worker.
REDISPATCH_INTERVAL = timedelta(minutes=1)
MAIL_INTERVAL = timedelta(seconds=15)


@shared_task(queue=PUBLISHING_QUEUE)
def deliver_post(delivery_id: uuid.UUID) -> None:
    run_delivery(delivery_id)


@shared_task
def dispatch_due_deliveries() -> None:
    now = get_current_time()
    deliveries = db.session.scalars(
        select(Delivery)
        .where(Delivery.next_attempt_at <= now)
        .where(
            or_(Delivery.enqueued_at.is_(None), Delivery.enqueued_at <= now - REDISPATCH_INTERVAL)
        )
        .order_by(Delivery.next_attempt_at)
        .with_for_update(skip_locked=True)
    ).all()
    delivery_ids = [delivery.id for delivery in deliveries]
    for delivery in deliveries:
        delivery.enqueued_at = now
    db.session.commit()
    for delivery_id in delivery_ids:
        enqueue_task(deliver_post, delivery_id)


@shared_task
def mail_failed_posts() -> None:
    """Add one mail to the outbox for each post with new failures."""
    failed_deliveries = db.session.scalars(
        select(Delivery)
        .where(Delivery.is_mail_due)
        .order_by(Delivery.post_id, Delivery.position)
        .with_for_update(skip_locked=True)
    ).all()
    for post, group in groupby(failed_deliveries, lambda delivery: delivery.post):
        deliveries = list(group)
        db.session.add(compose_failure_mail(post, deliveries))
        for delivery in deliveries:
            delivery.is_mail_due = False
    db.session.commit()


SCHEDULE = {
    dispatch_due_deliveries.name: DISPATCH_INTERVAL,
    mail_failed_posts.name: MAIL_INTERVAL,
}
