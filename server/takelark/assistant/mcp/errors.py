from enum import IntEnum
from typing import Any

from pydantic import ValidationError

MAX_LISTED_ERROR_COUNT = 20


class ErrorCode(IntEnum):
    PARSE_ERROR = -32700
    INVALID_REQUEST = -32600
    METHOD_NOT_FOUND = -32601
    INVALID_PARAMS = -32602
    HEADER_MISMATCH = -32020
    UNSUPPORTED_VERSION = -32022


class ProtocolError(Exception):
    """A JSON-RPC error, for the client program. `status_code` is the HTTP status."""

    def __init__(
        self, code: ErrorCode, message: str, *, status_code: int = 400, data: object = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body: dict[str, Any] = {"code": code, "message": message}
        if data is not None:
            self.body["data"] = data


class ToolError(Exception):
    """A refused tool call. The message tells the model what to change."""


def describe_validation_error(error: ValidationError) -> str:
    """Return a line such as "shoots.2.title: Field required" for each invalid value."""
    return "\n".join(
        f"{'.'.join(map(str, details['loc']))}: {details['msg']}"
        for details in error.errors()[:MAX_LISTED_ERROR_COUNT]
    )
