from takelark.integrations.receipts.app_store import AppStoreSettings, AppStoreVerifier
from takelark.integrations.receipts.google_play import GooglePlaySettings, GooglePlayVerifier
from takelark.integrations.receipts.interface import ReceiptVerifier, Store
from takelark.settings import EnvironmentSettings


class EnabledStoreSettings(EnvironmentSettings):
    """Each of these enables its store, whose other settings are then required."""

    app_store_bundle_id: str | None = None
    google_play_package_name: str | None = None


def create_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    settings = EnabledStoreSettings()
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store_bundle_id:
        verifiers[Store.APP_STORE] = AppStoreVerifier(AppStoreSettings())
    if settings.google_play_package_name:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(GooglePlaySettings())
    return verifiers
