"""Applies what the stores report to the ledger. Applying a report twice changes nothing."""

import logging
import uuid
from datetime import datetime, timedelta

from sqlalchemy import select

from takelark.billing import ledger
from takelark.billing.catalog import PRODUCTS
from takelark.billing.models import CreditReason, Purchase
from takelark.database import db
from takelark.errors import ApiError
from takelark.events import publish_change
from takelark.integrations.receipts.interface import (
    InvalidReceiptError,
    ProductKind,
    PurchaseState,
    Store,
    StorePurchase,
    StoreUnavailableError,
)
from takelark.services import get_current_time, get_services

RETRY_INTERVAL = timedelta(minutes=10)
CHECK_INTERVAL = timedelta(days=1)
# How long after a purchase or an expiry the store is read for a refund or a late renewal.
CHECK_WINDOW = timedelta(days=90)
ENTITLED_STATES = (PurchaseState.PAID, PurchaseState.GRACE_PERIOD)

logger = logging.getLogger(__name__)


class ReceiptRejectedError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_receipt", "The store couldn't confirm this purchase.")


class StoreOfflineError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "store_unavailable", "We couldn't reach the store. Try again soon.")


def find_active_plan(user_id: uuid.UUID) -> Purchase | None:
    return db.session.scalar(
        select(Purchase)
        .where(
            Purchase.user_id == user_id,
            Purchase.state.in_(ENTITLED_STATES),
            Purchase.expires_at > get_current_time(),
        )
        .order_by(Purchase.expires_at.desc(), Purchase.created_at.desc())
        .limit(1)
    )


def redeem_receipt(user_id: uuid.UUID, store: Store, product_id: str, receipt: str) -> Purchase:
    """Verify `receipt` with its store and credit `user_id`. The caller commits."""
    report = _verify_receipt(store, product_id, receipt)
    ledger.lock_ledger(user_id)
    purchase = _find_purchase(store, report.reference)
    owner_id = str(purchase.user_id if purchase else report.account_id)
    if owner_id.lower() != str(user_id):
        raise ApiError(
            409,
            "foreign_purchase",
            "This purchase belongs to another Takelark account. Sign in to that one to use it.",
        )
    purchase = purchase or Purchase(user_id=user_id, store=store, created_at=get_current_time())
    _apply_report(purchase, report)
    return purchase


def reconcile_purchase(purchase: Purchase) -> None:
    """Read `purchase` from its store, commit any change, then acknowledge it if needed."""
    verifier = get_services().receipt_verifiers[purchase.store]
    try:
        report = verifier.fetch_purchase(purchase.reference, purchase.kind, purchase.is_sandbox)
    except InvalidReceiptError:
        # Google Play forgets a token some time after its subscription has expired.
        purchase.next_check_at = _get_routine_check_time(purchase)
        db.session.commit()
        raise
    ledger.lock_ledger(purchase.user_id)
    _apply_report(purchase, report)
    db.session.commit()
    publish_change(purchase.user_id, "credits")
    if _is_acknowledgement_due(purchase, report):
        verifier.acknowledge_purchase(report)
        purchase.is_acknowledged = True
        db.session.commit()


def revoke_voided_payments(store: Store) -> None:
    """Take back the unspent credits of each payment that `store` has voided, and commit."""
    for payment in get_services().receipt_verifiers[store].list_voided_payments():
        purchase = _find_purchase(store, payment.reference)
        if purchase is None:
            continue
        if purchase.kind is ProductKind.PLAN:
            payment_key = f"{store}:{payment.payment_id}"
            ledger.end_plan_period(purchase.user_id, payment_key, CreditReason.STORE_REFUND)
        else:
            for unit_key in _list_unit_keys(purchase):
                ledger.revoke_pack_credits(purchase.user_id, unit_key)
        db.session.commit()
        publish_change(purchase.user_id, "credits")


def _find_purchase(store: Store, reference: str) -> Purchase | None:
    return db.session.scalar(select(Purchase).filter_by(store=store, reference=reference))


def _list_unit_keys(pack: Purchase) -> list[str]:
    """Give each unit its own ledger key, since a store can refund part of the quantity."""
    return [f"{pack.store}:{pack.reference}:{index}" for index in range(pack.quantity)]


def _verify_receipt(store: Store, product_id: str, receipt: str) -> StorePurchase:
    verifier = get_services().receipt_verifiers.get(store)
    if verifier is None:
        raise StoreOfflineError
    if product_id not in PRODUCTS:
        raise ReceiptRejectedError
    try:
        report = verifier.verify_receipt(receipt, PRODUCTS[product_id].kind)
    except InvalidReceiptError as error:
        logger.warning("Receipt rejected for store=%s: %s", store, error)
        raise ReceiptRejectedError from error
    except StoreUnavailableError as error:
        logger.warning("Receipt not checked for store=%s: %s", store, error)
        raise StoreOfflineError from error
    if report.product_id != product_id or report.kind is not PRODUCTS[product_id].kind:
        raise ReceiptRejectedError
    return report


def _apply_report(purchase: Purchase, report: StorePurchase) -> None:
    purchase.reference = report.reference
    purchase.product_id = report.product_id
    purchase.kind = report.kind
    purchase.quantity = report.quantity
    purchase.state = report.state
    purchase.expires_at = report.expires_at
    purchase.will_renew = report.will_renew
    purchase.is_sandbox = report.is_sandbox
    purchase.next_check_at = (
        get_current_time() + RETRY_INTERVAL
        if _is_acknowledgement_due(purchase, report) or _is_change_imminent(report)
        else _get_routine_check_time(purchase)
    )
    db.session.add(purchase)
    if report.kind is ProductKind.PACK:
        _update_pack_credits(purchase, report.refunded_quantity)
    else:
        _update_plan_credits(purchase.user_id, f"{purchase.store}:{report.payment_id}", report)


def _update_pack_credits(pack: Purchase, refunded_quantity: int) -> None:
    if pack.state is PurchaseState.PENDING:
        return
    credit_count = PRODUCTS[pack.product_id].credit_count
    unit_keys = _list_unit_keys(pack)
    for unit_key in unit_keys[:refunded_quantity]:
        ledger.revoke_pack_credits(pack.user_id, unit_key)
    for unit_key in unit_keys[refunded_quantity:]:
        ledger.grant_pack_credits(pack.user_id, credit_count, CreditReason.PACK_PURCHASE, unit_key)


def _update_plan_credits(user_id: uuid.UUID, payment_key: str, report: StorePurchase) -> None:
    if report.state is PurchaseState.REFUNDED:
        ledger.end_plan_period(user_id, payment_key, CreditReason.STORE_REFUND)
    # A resubscription on Google Play expires the old token and continues its period.
    elif report.state is PurchaseState.EXPIRED and find_active_plan(user_id) is None:
        ledger.end_plan_period(user_id, payment_key, CreditReason.PLAN_EXPIRY)
    elif report.state in ENTITLED_STATES and report.expires_at:
        # A grace period extends the last paid period and adds no credits.
        is_paid = report.state is PurchaseState.PAID
        credit_count = PRODUCTS[report.product_id].credit_count if is_paid else 0
        ledger.start_plan_period(user_id, payment_key, report.expires_at, credit_count)


def _is_acknowledgement_due(purchase: Purchase, report: StorePurchase) -> bool:
    return report.should_acknowledge and not purchase.is_acknowledged


def _is_change_imminent(report: StorePurchase) -> bool:
    if report.state is PurchaseState.PENDING:
        return True
    if not report.will_renew or report.expires_at is None:
        return False
    return report.expires_at <= get_current_time() < report.expires_at + CHECK_INTERVAL


def _get_routine_check_time(purchase: Purchase) -> datetime | None:
    now = get_current_time()
    if purchase.expires_at and purchase.expires_at > now:
        return min(now + CHECK_INTERVAL, purchase.expires_at)
    window_end = (purchase.expires_at or purchase.created_at) + CHECK_WINDOW
    return now + CHECK_INTERVAL if now < window_end else None
