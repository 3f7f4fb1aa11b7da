"""Verifies purchase tokens with the Google Play Developer API."""

import re
from typing import TypeVar
from urllib.parse import quote, urlencode

import requests
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.requests_client import AssertionSession
from joserfc.jwk import RSAKey
from pydantic import BaseModel, FilePath, ValidationError

from takelark.integrations.receipts.google_play_schemas import (
    ProductPurchase,
    ServiceAccountKey,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from takelark.integrations.receipts.interface import (
    InvalidReceiptError,
    ProductKind,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
    VoidedPayment,
)
from takelark.settings import EnvironmentSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 6
# A token becomes a segment of the request path.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,999}", re.ASCII)
INVALID_TOKEN_STATUSES = (400, 404, 410)
PACK_STATES = {
    "PURCHASED": PurchaseState.PAID,
    "CANCELLED": PurchaseState.REFUNDED,
}
SUBSCRIPTION_STATES = {
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.PAID,
    # A cancelled subscription stays paid until its expiry time.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.PAID,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.GRACE_PERIOD,
}

ResourceT = TypeVar("ResourceT", bound=BaseModel)


class GooglePlaySettings(EnvironmentSettings):
    google_play_package_name: str
    # The JSON key of a service account that has access in Play Console.
    google_play_service_account_path: FilePath
    google_play_api_url: str = "https://androidpublisher.googleapis.com"


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings) -> None:
        key = ServiceAccountKey.model_validate_json(
            settings.google_play_service_account_path.read_bytes()
        )
        self._session = AssertionSession(
            token_endpoint=key.token_uri,
            issuer=key.client_email,
            subject=None,
            audience=key.token_uri,
            claims={"scope": OAUTH_SCOPE},
            default_timeout=TIMEOUT_SECONDS,
            key=RSAKey.import_key(key.private_key),
            alg="RS256",
        )
        self._base_url = (
            f"{settings.google_play_api_url}/androidpublisher/v3/applications"
            f"/{settings.google_play_package_name}/purchases"
        )

    def verify_receipt(self, receipt: str, kind: ProductKind) -> StorePurchase:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt does not match TOKEN_PATTERN")
        if kind is ProductKind.PACK:
            pack = self._fetch_resource(ProductPurchase, f"productsv2/tokens/{receipt}")
            return _convert_pack(receipt, pack)
        plan = self._fetch_resource(SubscriptionPurchase, f"subscriptionsv2/tokens/{receipt}")
        return _convert_subscription(receipt, plan)

    def fetch_purchase(self, reference: str, kind: ProductKind, is_sandbox: bool) -> StorePurchase:
        return self.verify_receipt(reference, kind)

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        resource = f"{quote(purchase.product_id)}/tokens/{purchase.reference}"
        if purchase.kind is ProductKind.PACK:
            self._send_request("POST", f"products/{resource}:consume")
        else:
            self._send_request("POST", f"subscriptions/{resource}:acknowledge")

    def list_voided_payments(self) -> list[VoidedPayment]:
        payments: list[VoidedPayment] = []
        # Type 1 includes subscriptions. The list covers the last 30 days.
        query = {"type": "1"}
        while True:
            page = self._fetch_resource(VoidedPurchasePage, f"voidedpurchases?{urlencode(query)}")
            payments += [
                VoidedPayment(item.purchase_token, item.order_id) for item in page.voided_purchases
            ]
            if not page.token_pagination.next_page_token:
                return payments
            query["token"] = page.token_pagination.next_page_token

    def _fetch_resource(self, resource_type: type[ResourceT], path: str) -> ResourceT:
        try:
            return resource_type.model_validate_json(self._send_request("GET", path))
        except ValidationError as error:
            raise StoreUnavailableError(f"Google Play returned an invalid {error.title}") from error

    def _send_request(self, method: str, path: str) -> bytes:
        try:
            response: requests.Response = self._session.request(method, f"{self._base_url}/{path}")
        except (requests.RequestException, AuthlibBaseError) as error:
            # The exception's message holds the purchase token, so it is left out.
            raise StoreUnavailableError(
                f"Google Play request raised {type(error).__name__}"
            ) from error
        if response.ok:
            return response.content
        is_invalid = response.status_code in INVALID_TOKEN_STATUSES
        error_type = InvalidReceiptError if is_invalid else StoreUnavailableError
        raise error_type(f"Google Play returned status={response.status_code}")


def _convert_pack(token: str, pack: ProductPurchase) -> StorePurchase:
    item = pack.product_line_item[0]
    offer = item.product_offer_details
    state = PACK_STATES.get(pack.purchase_state_context.purchase_state, PurchaseState.PENDING)
    if state is PurchaseState.REFUNDED:
        refunded_quantity = offer.quantity
    elif state is PurchaseState.PAID and offer.refundable_quantity is not None:
        refunded_quantity = offer.quantity - offer.refundable_quantity
    else:
        refunded_quantity = 0
    is_consumed = offer.consumption_state == "CONSUMPTION_STATE_CONSUMED"
    return StorePurchase(
        reference=token,
        payment_id=token,
        product_id=item.product_id,
        kind=ProductKind.PACK,
        state=PurchaseState.REFUNDED if refunded_quantity == offer.quantity else state,
        account_id=pack.obfuscated_external_account_id,
        quantity=offer.quantity,
        refunded_quantity=refunded_quantity,
        is_sandbox=pack.test_purchase_context is not None,
        should_acknowledge=state is PurchaseState.PAID and not is_consumed,
    )


def _convert_subscription(token: str, subscription: SubscriptionPurchase) -> StorePurchase:
    item = subscription.line_items[0]
    state = SUBSCRIPTION_STATES.get(subscription.subscription_state, PurchaseState.EXPIRED)
    identifiers = (
        subscription.external_account_identifiers
        or subscription.out_of_app_purchase_context.expired_external_account_identifiers
    )
    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return StorePurchase(
        reference=token,
        payment_id=item.latest_successful_order_id or token,
        product_id=item.product_id,
        kind=ProductKind.PLAN,
        state=state,
        account_id=identifiers.obfuscated_external_account_id,
        expires_at=item.expiry_time,
        will_renew=item.auto_renewing_plan.auto_renew_enabled,
        is_sandbox=subscription.test_purchase is not None,
        should_acknowledge=state is PurchaseState.PAID and is_unacknowledged,
    )
