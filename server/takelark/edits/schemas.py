import math
from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Any

from pydantic import AfterValidator, Field

from takelark.schemas import Int32, Schema, Text

MAX_CONTENT_DEPTH = 32


def _check_content(content: dict[str, Any]) -> dict[str, Any]:
    """Raise ValueError for JSON that Python parses, but that could not be stored or returned."""
    values: list[Any] = [content]
    for _ in range(MAX_CONTENT_DEPTH):
        if any(isinstance(value, float) and not math.isfinite(value) for value in values):
            raise ValueError("content holds NaN or Infinity")
        values = [child for value in values for child in _get_children(value)]
    if values:
        raise ValueError(f"content is nested deeper than {MAX_CONTENT_DEPTH} levels")
    return content


def _get_children(value: Any) -> Iterable[Any]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else ()


class SaveEditRequest(Schema):
    base_version: Int32 = Field(ge=0)
    idempotency_key: Text = Field(min_length=1, max_length=100)
    content: Annotated[dict[str, Any], AfterValidator(_check_content)]


class SaveEditResponse(Schema):
    version: int
    saved_at: datetime


class EditResponse(Schema):
    """A shoot without an edit has version 0.

    `previousContent` is then the account's last saved edit, whose caption style it can inherit.
    """

    version: int
    content: dict[str, Any] | None
    saved_at: datetime | None
    previous_content: dict[str, Any] | None = None
