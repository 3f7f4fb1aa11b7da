import json
from datetime import datetime
from typing import Annotated, Any

from pydantic import AfterValidator, Field

from takelark.schemas import Int32, Schema, Text


def _check_finite_numbers(content: dict[str, Any]) -> dict[str, Any]:
    """Raise ValueError for NaN and Infinity, which Python parses and PostgreSQL refuses."""
    json.dumps(content, allow_nan=False)
    return content


class SaveEditRequest(Schema):
    base_version: Int32 = Field(ge=0)
    idempotency_key: Text = Field(min_length=1, max_length=100)
    content: Annotated[dict[str, Any], AfterValidator(_check_finite_numbers)]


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
