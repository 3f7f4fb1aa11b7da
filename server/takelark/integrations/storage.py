"""File storage interface."""

from typing import Protocol


class Storage(Protocol): ...
