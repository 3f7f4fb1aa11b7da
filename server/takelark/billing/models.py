import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from takelark.database import OwnedRecord
from takelark.integrations.receipts.interface import ProductKind, PurchaseState, Store


class Purchase(OwnedRecord):
    """A pack or a subscription, as its store last reported it. See StorePurchase."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "reference"),)

    store: Mapped[Store]
    reference: Mapped[str]
    product_id: Mapped[str]
    kind: Mapped[ProductKind]
    quantity: Mapped[int]
    state: Mapped[PurchaseState]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    is_sandbox: Mapped[bool]
    # The App Store does not report whether a transaction has been finished.
    is_acknowledged: Mapped[bool] = mapped_column(default=False)
    # When the reconcile job next reads the store. None once the purchase can no longer change.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class PlanPeriod(OwnedRecord):
    """One paid period of a subscription. Its credits can be spent until `ends_at`."""

    __tablename__ = "plan_periods"

    payment_key: Mapped[str] = mapped_column(unique=True)
    ends_at: Mapped[datetime]


class CreditReason(StrEnum):
    SIGNUP = auto()
    OPERATOR_GRANT = auto()
    PACK_PURCHASE = auto()
    PLAN_GRANT = auto()
    PLAN_EXPIRY = auto()
    STORE_REFUND = auto()
    CHARGE_REFUND = auto()
    # One for each PaidAction.
    IDEAS = auto()
    SCRIPT = auto()
    REWRITE = auto()
    RENDER = auto()


class CreditEntry(OwnedRecord):
    """One row of the append-only ledger. A balance is the sum of `delta`."""

    __tablename__ = "credit_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key", "kind"),
        Index(None, "user_id", "created_at", "id"),
    )

    delta: Mapped[int]
    kind: Mapped[ProductKind]
    reason: Mapped[CreditReason]
    idempotency_key: Mapped[str]
    # None for pack credits.
    plan_period_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("plan_periods.id", ondelete="CASCADE"), index=True
    )
