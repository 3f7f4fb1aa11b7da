"""Verifies StoreKit 2 transactions with Apple's App Store Server Library."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime

import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import FilePath

from takelark.integrations.receipts.interface import (
    InvalidReceiptError,
    ProductKind,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
    VoidedPayment,
)
from takelark.settings import EnvironmentSettings

# The library skips the signature check in its other environments.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
PRODUCT_KINDS = {
    Type.CONSUMABLE: ProductKind.PACK,
    Type.AUTO_RENEWABLE_SUBSCRIPTION: ProductKind.PLAN,
}
SUBSCRIPTION_STATES: dict[Status | None, PurchaseState] = {
    Status.ACTIVE: PurchaseState.PAID,
    Status.BILLING_GRACE_PERIOD: PurchaseState.GRACE_PERIOD,
    Status.REVOKED: PurchaseState.REFUNDED,
}


class AppStoreSettings(EnvironmentSettings):
    app_store_bundle_id: str
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    # The In-App Purchase key (.p8) from App Store Connect.
    app_store_private_key_path: FilePath
    # Apple Root CA - G3, in DER format.
    app_store_root_certificate_path: FilePath


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        root_certificate = settings.app_store_root_certificate_path.read_bytes()
        self._verifiers = {
            environment: SignedDataVerifier(
                [root_certificate],
                # No OCSP request is needed: every receipt is also read from Apple's API.
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.app_store_bundle_id,
                app_apple_id=settings.app_store_app_id,
            )
            for environment in ENVIRONMENTS
        }
        self._clients = {
            environment: AppStoreServerAPIClient(
                settings.app_store_private_key_path.read_bytes(),
                settings.app_store_key_id,
                settings.app_store_issuer_id,
                settings.app_store_bundle_id,
                environment,
            )
            for environment in ENVIRONMENTS
        }

    def verify_receipt(self, receipt: str, kind: ProductKind) -> StorePurchase:
        with _translate_errors():
            purchase = _convert_transaction(self._decode_receipt(receipt))
        # A transaction that was signed before a refund or a renewal still verifies.
        return self.fetch_purchase(purchase.reference, purchase.kind, purchase.is_sandbox)

    def fetch_purchase(self, reference: str, kind: ProductKind, is_sandbox: bool) -> StorePurchase:
        environment = _get_environment(is_sandbox)
        client, verifier = self._clients[environment], self._verifiers[environment]
        with _translate_errors():
            if kind is ProductKind.PACK:
                signed_info = client.get_transaction_info(reference).signedTransactionInfo or ""
                return _convert_transaction(
                    verifier.verify_and_decode_signed_transaction(signed_info)
                )
            for group in client.get_all_subscription_statuses(reference).data or []:
                for item in group.lastTransactions or []:
                    if item.originalTransactionId == reference:
                        return _convert_subscription(item, verifier)
        raise InvalidReceiptError(f"No subscription has originalTransactionId={reference}")

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        client = self._clients[_get_environment(purchase.is_sandbox)]
        with _translate_errors():
            client.finish_transaction(purchase.reference)

    def list_voided_payments(self) -> list[VoidedPayment]:
        """Return nothing: each transaction shows its own refund."""
        return []

    def _decode_receipt(self, receipt: str) -> JWSTransactionDecodedPayload:
        production, sandbox = self._verifiers.values()
        try:
            return production.verify_and_decode_signed_transaction(receipt)
        except VerificationException as error:
            if error.status is not VerificationStatus.INVALID_ENVIRONMENT:
                raise
        # App Review and TestFlight buy in the sandbox.
        return sandbox.verify_and_decode_signed_transaction(receipt)


def _get_environment(is_sandbox: bool) -> Environment:
    return Environment.SANDBOX if is_sandbox else Environment.PRODUCTION


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        raise InvalidReceiptError(f"Verification failed with status={error.status.name}") from error
    except APIException as error:
        # The transaction id had Apple's signature, so even a 404 does not prove it invalid.
        raise StoreUnavailableError(
            f"App Store returned status={error.http_status_code}, errorCode={error.raw_api_error}"
        ) from error
    except requests.RequestException as error:
        raise StoreUnavailableError(f"App Store request raised {type(error).__name__}") from error


def _convert_transaction(transaction: JWSTransactionDecodedPayload) -> StorePurchase:
    if transaction.type not in PRODUCT_KINDS:
        raise InvalidReceiptError(f"Unsupported transaction type={transaction.rawType}")
    kind = PRODUCT_KINDS[transaction.type]
    if kind is ProductKind.PLAN:
        # One period can have several transactions, which share its webOrderLineItemId.
        reference = str(transaction.originalTransactionId)
        payment_id = f"{reference}:{transaction.webOrderLineItemId}"
    else:
        reference = payment_id = str(transaction.transactionId)
    quantity = transaction.quantity or 1
    is_refunded = transaction.revocationDate is not None
    return StorePurchase(
        reference=reference,
        payment_id=payment_id,
        product_id=str(transaction.productId),
        kind=kind,
        state=PurchaseState.REFUNDED if is_refunded else PurchaseState.PAID,
        account_id=transaction.appAccountToken,
        quantity=quantity,
        refunded_quantity=quantity if is_refunded else 0,
        expires_at=_convert_timestamp(transaction.expiresDate),
        is_sandbox=transaction.environment is Environment.SANDBOX,
        # The phone offers a pack again until it is finished. A plan is always an entitlement.
        should_acknowledge=kind is ProductKind.PACK and not is_refunded,
    )


def _convert_subscription(
    item: LastTransactionsItem, verifier: SignedDataVerifier
) -> StorePurchase:
    transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
    renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
    state = SUBSCRIPTION_STATES.get(item.status, PurchaseState.EXPIRED)
    is_in_grace_period = state is PurchaseState.GRACE_PERIOD
    expiry_ms = renewal.gracePeriodExpiresDate if is_in_grace_period else transaction.expiresDate
    return replace(
        _convert_transaction(transaction),
        state=state,
        expires_at=_convert_timestamp(expiry_ms),
        will_renew=renewal.autoRenewStatus is AutoRenewStatus.ON,
    )


def _convert_timestamp(epoch_ms: int | None) -> datetime | None:
    return None if epoch_ms is None else datetime.fromtimestamp(epoch_ms / 1000, UTC)
