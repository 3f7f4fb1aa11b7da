"""The interface for writing ideas, scripts and post captions."""

from typing import Protocol


class ScriptWriter(Protocol): ...
