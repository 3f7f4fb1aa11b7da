"""The one JSON error shape of the API."""

import logging
from typing import Any

import botocore.exceptions
import sqlalchemy.exc
from apiflask import HTTPError
from werkzeug.http import HTTP_STATUS_CODES

from takelark.schemas import Schema

# Messages for the errors that Flask and its extensions raise.
FRAMEWORK_MESSAGES = {
    401: "Please sign in again.",
    413: "That is too much to send at once.",
    422: "Some details are not valid. Check them and try again.",
    429: "Too many tries. Wait a few minutes and try again.",
}
DEFAULT_MESSAGE = "Something went wrong. Please try again."
OUTAGE_MESSAGE = "Takelark is unavailable for a moment. Please try again."
# PostgreSQL or storage is unreachable, or a connection to it broke.
OUTAGE_ERROR_CLASSES = (
    botocore.exceptions.ConnectionError,
    botocore.exceptions.HTTPClientError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    """`code` is for programs and `message` for the owner. `fields` lists validation errors."""

    code: str
    message: str
    fields: dict[str, list[str]]


class ApiError(HTTPError):
    """An expected failure. The app shows `message` to the owner."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message=message)
        # HTTPError rejects a status that Werkzeug has no exception for, such as 402.
        self.status_code = status_code
        self.code = code


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "We couldn't find that. It may have been deleted.")


def format_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    if isinstance(error, ApiError):
        response = ErrorResponse(code=error.code, message=str(error.message), fields={})
    else:
        # APIFlask groups validation errors by location: json, query or path.
        fields = {name: texts for group in error.detail.values() for name, texts in group.items()}
        response = ErrorResponse(
            code=HTTP_STATUS_CODES[error.status_code].lower().replace(" ", "_"),
            message=FRAMEWORK_MESSAGES.get(error.status_code, DEFAULT_MESSAGE),
            fields=fields,
        )
    return response.model_dump(), error.status_code, error.headers


def format_outage_error(error: Exception) -> tuple[dict[str, Any], int, Any]:
    logger.error("Dependency unavailable: %r", error)
    return format_error(ApiError(503, "service_unavailable", OUTAGE_MESSAGE))
