"""Re-reads the stores for renewals, expiries, refunds and completed payments."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from takelark.billing.models import Purchase
from takelark.billing.purchases import RETRY_INTERVAL, reconcile_purchase, revoke_voided_payments
from takelark.database import db
from takelark.integrations.receipts.interface import InvalidReceiptError, StoreUnavailableError
from takelark.queues import enqueue_task
from takelark.services import get_current_time, get_services

# Bounds one sweep, so that a backlog does not delay the mail and sweeps on the same queue.
MAX_SWEEP_SIZE = 50

logger = logging.getLogger(__name__)


@shared_task
def check_purchase(purchase_id: uuid.UUID) -> None:
    purchase = db.session.get(Purchase, purchase_id)
    if purchase is None:
        return
    try:
        reconcile_purchase(purchase)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        logger.warning("Purchase id=%s not reconciled: %s", purchase_id, error)


@shared_task
def sweep_purchases() -> None:
    now = get_current_time()
    purchases = db.session.scalars(
        select(Purchase)
        .where(
            Purchase.next_check_at <= now,
            Purchase.store.in_(list(get_services().receipt_verifiers)),
        )
        .order_by(Purchase.next_check_at)
        .limit(MAX_SWEEP_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    purchase_ids = [purchase.id for purchase in purchases]
    for purchase in purchases:
        # A successful check replaces this time, so only a failed one is retried at it.
        purchase.next_check_at = now + RETRY_INTERVAL
    db.session.commit()
    for purchase_id in purchase_ids:
        enqueue_task(check_purchase, purchase_id)


@shared_task
def sweep_voided_payments() -> None:
    for store in get_services().receipt_verifiers:
        revoke_voided_payments(store)


SCHEDULE = {
    sweep_purchases.name: timedelta(minutes=1),
    sweep_voided_payments.name: timedelta(hours=1),
}
