"""The external services that an entry point hands to create_app."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import cast

from flask import current_app

from takelark.integrations.mail import Mailer
from takelark.integrations.publishers.interface import Platform, Publisher
from takelark.integrations.receipts.interface import ReceiptVerifier, Store
from takelark.integrations.storage import Storage
from takelark.integrations.writing.interface import ScriptWriter
from takelark.settings import Settings


@dataclass
class Services:
    clock: Callable[[], datetime]
    mailer: Mailer
    storage: Storage
    # A service that the operator has not configured is None or absent from its mapping.
    script_writer: ScriptWriter | None
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    publishers: Mapping[Platform, Publisher]


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_current_time() -> datetime:
    """Return the time in UTC. Application code reads no other clock."""
    return get_services().clock()
