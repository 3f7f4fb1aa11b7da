"""The interface that each app store's receipt check implements."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class ProductKind(StrEnum):
    PLAN = auto()
    PACK = auto()


class PurchaseState(StrEnum):
    # The store awaits the first payment.
    PENDING = auto()
    PAID = auto()
    # A renewal payment failed, and the store keeps the subscription open while it retries.
    GRACE_PERIOD = auto()
    EXPIRED = auto()
    REFUNDED = auto()


@dataclass(frozen=True)
class StorePurchase:
    """A pack or a subscription, as its store reports it."""

    # Identifies the purchase in its store, and stays the same across renewals.
    reference: str
    # Identifies one payment: the pack, or the subscription's latest paid period.
    payment_id: str
    product_id: str
    kind: ProductKind
    state: PurchaseState
    # The user id that the app attached to the purchase.
    account_id: str | None
    quantity: int = 1
    refunded_quantity: int = 0
    expires_at: datetime | None = None
    will_renew: bool = False
    is_sandbox: bool = False
    should_acknowledge: bool = False


@dataclass(frozen=True)
class VoidedPayment:
    reference: str
    payment_id: str


class InvalidReceiptError(Exception):
    """The store does not recognise the receipt as a purchase in this app."""


class StoreUnavailableError(Exception):
    """The store gave no usable response. The same call may succeed later."""


class ReceiptVerifier(Protocol):
    """Each method raises InvalidReceiptError or StoreUnavailableError."""

    def verify_receipt(self, receipt: str, kind: ProductKind) -> StorePurchase:
        """Return the current state of the purchase that the phone's `receipt` proves."""

    def fetch_purchase(self, reference: str, kind: ProductKind, is_sandbox: bool) -> StorePurchase:
        """Return the current state of a purchase that was verified earlier."""

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Tell the store that the credits were delivered."""

    def list_voided_payments(self) -> list[VoidedPayment]:
        """Return recent refunds and chargebacks that fetch_purchase may not show."""
