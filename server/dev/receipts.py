"""Receipt verifiers that accept the fake Billing's receipts."""

from apiflask import APIBlueprint

from dev.settings import DevSettings
from takelark.integrations.receipts.interface import ReceiptVerifier, Store

blueprint = APIBlueprint("fake_store", __name__, url_prefix="/dev/store", enable_openapi=False)


def create_dev_receipt_verifiers(settings: DevSettings) -> dict[Store, ReceiptVerifier]:
    return {}
