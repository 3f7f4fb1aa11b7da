import uuid
from datetime import datetime

from pydantic import Field

from takelark.billing.models import CreditReason
from takelark.integrations.receipts.interface import ProductKind, PurchaseState, Store
from takelark.schemas import Schema, Text


class ActionCosts(Schema):
    ideas: int
    script: int
    rewrite: int
    render: int


class PlanResponse(Schema):
    store: Store
    state: PurchaseState
    expires_at: datetime
    will_renew: bool


class CreditsResponse(Schema):
    plan_credits: int
    pack_credits: int
    total_credits: int
    plan: PlanResponse | None
    costs: ActionCosts
    is_writing_available: bool


class ProductResponse(Schema):
    id: str
    kind: ProductKind
    credit_count: int


class CatalogResponse(Schema):
    products: list[ProductResponse]
    # The stores whose receipts this server can verify.
    stores: list[Store]
    terms_url: str | None
    privacy_url: str | None


class CreditEntryResponse(Schema):
    id: uuid.UUID
    delta: int
    kind: ProductKind
    reason: CreditReason
    created_at: datetime


class CreditHistoryResponse(Schema):
    items: list[CreditEntryResponse]
    next_cursor: str | None


class PurchaseRequest(Schema):
    store: Store
    product_id: Text = Field(max_length=100)
    # The App Store's signed transaction, or Google Play's purchase token.
    receipt: Text = Field(min_length=1, max_length=20_000)


class PurchaseResponse(Schema):
    state: PurchaseState
