"""A fake store. It issues the fake Billing's receipts and verifies them.

Each order is a file, so the API and the workers agree.
"""

import hashlib
import uuid
from dataclasses import replace
from datetime import datetime, timedelta
from pathlib import Path
from typing import cast

from apiflask import APIBlueprint
from flask import request

from dev.settings import DevSettings
from takelark.billing.catalog import PRODUCTS
from takelark.billing.ledger import get_credit_balance, grant_pack_credits
from takelark.database import db
from takelark.events import publish_change
from takelark.integrations.receipts.interface import (
    InvalidReceiptError,
    ProductKind,
    PurchaseState,
    ReceiptVerifier,
    Store,
    StorePurchase,
    VoidedPayment,
)
from takelark.schemas import Schema
from takelark.services import get_current_time, get_services

PLAN_PERIOD = timedelta(days=30)
PENDING_DURATION = timedelta(minutes=5)

blueprint = APIBlueprint("fake_store", __name__, url_prefix="/dev/store", enable_openapi=False)


class Order(Schema):
    receipt: str
    account_id: str
    product_id: str
    paid_at: datetime


class FakeStore:
    """Its subscriptions renew every PLAN_PERIOD."""

    def __init__(self, order_directory: Path) -> None:
        self._order_directory = order_directory

    def create_order(self, account_id: str, product_id: str, is_pending: bool = False) -> Order:
        paid_at = get_current_time() + (PENDING_DURATION if is_pending else timedelta())
        order = Order(
            receipt=uuid.uuid4().hex, account_id=account_id, product_id=product_id, paid_at=paid_at
        )
        self._order_directory.mkdir(parents=True, exist_ok=True)
        self._get_order_path(order.receipt).write_text(order.model_dump_json())
        return order

    def verify_receipt(self, receipt: str, kind: ProductKind) -> StorePurchase:
        order_path = self._get_order_path(receipt)
        if not order_path.exists():
            raise InvalidReceiptError("receipt matches no order")
        return _describe_order(Order.model_validate_json(order_path.read_text()))

    def fetch_purchase(self, reference: str, kind: ProductKind, is_sandbox: bool) -> StorePurchase:
        return self.verify_receipt(reference, kind)

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Do nothing: the fake store needs no acknowledgement."""

    def list_voided_payments(self) -> list[VoidedPayment]:
        return []

    def _get_order_path(self, receipt: str) -> Path:
        return self._order_directory / f"{hashlib.sha256(receipt.encode()).hexdigest()}.json"


def create_dev_receipt_verifiers(settings: DevSettings) -> dict[Store, ReceiptVerifier]:
    return dict.fromkeys(Store, FakeStore(settings.data_directory / "orders"))


@blueprint.post("/orders")
def create_order() -> dict[str, str]:
    body = request.get_json()
    store = cast(FakeStore, get_services().receipt_verifiers[Store.APP_STORE])
    order = store.create_order(body["accountId"], body["productId"], body.get("isPending", False))
    return {"receipt": order.receipt}


@blueprint.post("/credits")
def set_pack_credits() -> dict[str, int]:
    """Set the pack balance of `userId` to `count`, for browser tests."""
    body = request.get_json()
    user_id = uuid.UUID(body["userId"])
    grant_pack_credits(user_id, body["count"] - get_credit_balance(user_id).pack_credits)
    db.session.commit()
    publish_change(user_id, "credits")
    return {"count": body["count"]}


def _describe_order(order: Order) -> StorePurchase:
    elapsed_time = get_current_time() - order.paid_at
    purchase = StorePurchase(
        reference=order.receipt,
        payment_id=order.receipt,
        product_id=order.product_id,
        kind=PRODUCTS[order.product_id].kind,
        state=PurchaseState.PENDING if elapsed_time < timedelta() else PurchaseState.PAID,
        account_id=order.account_id,
        is_sandbox=True,
    )
    if purchase.kind is ProductKind.PACK or purchase.state is PurchaseState.PENDING:
        return purchase
    period_count = elapsed_time // PLAN_PERIOD + 1
    return replace(
        purchase,
        payment_id=f"{order.receipt}:{period_count}",
        expires_at=order.paid_at + period_count * PLAN_PERIOD,
        will_renew=True,
    )
