"""The interface that each app store's receipt check implements."""

from enum import StrEnum, auto
from typing import Protocol


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class ReceiptVerifier(Protocol): ...
