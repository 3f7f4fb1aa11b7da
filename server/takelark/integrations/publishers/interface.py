"""The interface that each social platform implements."""

from enum import StrEnum, auto
from typing import Protocol


class Platform(StrEnum):
    INSTAGRAM = auto()
    TIKTOK = auto()
    YOUTUBE = auto()
    LINKEDIN = auto()
    FACEBOOK = auto()


class Publisher(Protocol): ...
