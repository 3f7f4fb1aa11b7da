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
    # The buyer's account in the store. Several Takelark accounts can share it.
    customer_id: str
    account_id: str
    product_id: str
    paid_at: datetime
    is_consumed: bool = False


class FakeStore:
    """Its subscriptions renew every PLAN_PERIOD."""

    def __init__(self, order_directory: Path) -> None:
        self._order_directory = order_directory

    def save_order(self, order: Order) -> None:
        self._order_directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._order_directory / f"{uuid.uuid4()}.tmp"
        temporary_path.write_text(order.model_dump_json())
        temporary_path.replace(self._get_order_path(order.receipt))

    def list_entitlements(self, customer_id: str) -> list[Order]:
        """Return the customer's plans, and the packs that have not been consumed."""
        paths = self._order_directory.glob("*.json")
        orders = (Order.model_validate_json(path.read_text()) for path in paths)
        return [item for item in orders if item.customer_id == customer_id and not item.is_consumed]

    def verify_receipt(self, receipt: str, kind: ProductKind) -> StorePurchase:
        return _describe_order(self._read_order(receipt))

    def fetch_purchase(self, reference: str, kind: ProductKind, is_sandbox: bool) -> StorePurchase:
        return self.verify_receipt(reference, kind)

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        order = self._read_order(purchase.reference)
        self.save_order(order.model_copy(update={"is_consumed": True}))

    def list_voided_payments(self) -> list[VoidedPayment]:
        return []

    def _read_order(self, receipt: str) -> Order:
        order_path = self._get_order_path(receipt)
        if not order_path.exists():
            raise InvalidReceiptError("receipt matches no order")
        return Order.model_validate_json(order_path.read_text())

    def _get_order_path(self, receipt: str) -> Path:
        return self._order_directory / f"{hashlib.sha256(receipt.encode()).hexdigest()}.json"


def create_dev_receipt_verifiers(settings: DevSettings) -> dict[Store, ReceiptVerifier]:
    return dict.fromkeys(Store, FakeStore(settings.data_directory / "orders"))


@blueprint.post("/orders")
def create_order() -> dict[str, str]:
    body = request.get_json()
    order = Order(
        receipt=uuid.uuid4().hex,
        customer_id=body["customerId"],
        account_id=body["accountId"],
        product_id=body["productId"],
        paid_at=get_current_time() + (PENDING_DURATION if body.get("isPending") else timedelta()),
    )
    _get_store().save_order(order)
    return _describe_transaction(order)


@blueprint.get("/entitlements")
def list_entitlements() -> list[dict[str, str]]:
    orders = _get_store().list_entitlements(request.args["customerId"])
    return [_describe_transaction(order) for order in orders]


@blueprint.post("/credits")
def set_pack_credits() -> dict[str, int]:
    """Set the pack balance of `userId` to `count`, for browser tests."""
    body = request.get_json()
    user_id = uuid.UUID(body["userId"])
    grant_pack_credits(user_id, body["count"] - get_credit_balance(user_id).pack_credits)
    db.session.commit()
    publish_change(user_id, "credits")
    return {"count": body["count"]}


def _get_store() -> FakeStore:
    return cast(FakeStore, get_services().receipt_verifiers[Store.APP_STORE])


def _describe_transaction(order: Order) -> dict[str, str]:
    return {"productId": order.product_id, "receipt": order.receipt}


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
    if purchase.state is PurchaseState.PENDING:
        return purchase
    if purchase.kind is ProductKind.PACK:
        return replace(purchase, should_acknowledge=not order.is_consumed)
    period_count = elapsed_time // PLAN_PERIOD + 1
    return replace(
        purchase,
        payment_id=f"{order.receipt}:{period_count}",
        expires_at=order.paid_at + period_count * PLAN_PERIOD,
        will_renew=True,
    )
