"""The fields that the verifier reads from the Google Play Developer API."""

from datetime import datetime

from pydantic import BaseModel, ConfigDict, Field

from takelark.schemas import Schema


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str
    token_uri: str


class ProductOfferDetails(Schema):
    quantity: int = 1
    # The quantity that has not been refunded.
    refundable_quantity: int | None = None
    consumption_state: str = ""


class ProductLineItem(Schema):
    product_id: str
    product_offer_details: ProductOfferDetails


class PurchaseStateContext(Schema):
    purchase_state: str


class ProductPurchase(Schema):
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    purchase_state_context: PurchaseStateContext
    obfuscated_external_account_id: str | None = None
    test_purchase_context: dict[str, object] | None = None


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(Schema):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(Schema):
    line_items: list[SubscriptionLineItem] = Field(min_length=1)
    subscription_state: str
    acknowledgement_state: str = ""
    external_account_identifiers: AccountIdentifiers | None = None
    # Names the owner after a resubscription in the Play Store, until it is acknowledged.
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    test_purchase: dict[str, object] | None = None


class VoidedPurchase(Schema):
    purchase_token: str
    order_id: str = ""


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = Field(default=[])
    token_pagination: TokenPagination = TokenPagination()
