"""Parses a JSON-RPC message, and checks it against the rules of its protocol revision."""

import base64
import re
from typing import Any, Literal

from pydantic import BaseModel, Field, StrictInt, ValidationError
from werkzeug.datastructures import Headers

from takelark.assistant.mcp.errors import ErrorCode, ProtocolError, describe_validation_error

# A modern request carries its version. A legacy client agrees on one with `initialize`.
MODERN_VERSION = "2026-07-28"
LEGACY_VERSIONS = ("2025-11-25", "2025-06-18", "2025-03-26")
SUPPORTED_VERSIONS = (MODERN_VERSION, *LEGACY_VERSIONS)

VERSION_HEADER = "MCP-Protocol-Version"
VERSION_KEY = "io.modelcontextprotocol/protocolVersion"
CAPABILITIES_KEY = "io.modelcontextprotocol/clientCapabilities"
SERVER_INFO_KEY = "io.modelcontextprotocol/serverInfo"
ENCODED_HEADER = re.compile(r"=\?base64\?(.*)\?=")


class Params(BaseModel):
    """The parameters that any of the served methods reads."""

    meta: dict[str, Any] = Field(default={}, alias="_meta")
    protocol_version: str | None = Field(default=None, alias="protocolVersion")
    name: str = ""
    arguments: dict[str, Any] | None = None


class Message(BaseModel):
    jsonrpc: Literal["2.0"]
    # None on a notification.
    id: StrictInt | str | None = None
    method: str
    params: Params = Params()


def parse_message(body: bytes) -> Message:
    try:
        return Message.model_validate_json(body)
    except ValidationError as error:
        is_json = error.errors()[0]["type"] != "json_invalid"
        code = ErrorCode.INVALID_REQUEST if is_json else ErrorCode.PARSE_ERROR
        raise ProtocolError(code, describe_validation_error(error)) from error


def is_legacy_request(message: Message, headers: Headers) -> bool:
    if VERSION_KEY in message.params.meta:
        return False
    return message.method == "initialize" or headers.get(VERSION_HEADER) in (None, *LEGACY_VERSIONS)


def check_modern_request(message: Message, headers: Headers) -> None:
    meta = message.params.meta
    for key in (VERSION_KEY, CAPABILITIES_KEY):
        if key not in meta:
            raise ProtocolError(ErrorCode.INVALID_PARAMS, f"params._meta lacks {key}")
    version = meta[VERSION_KEY]
    _check_header(headers, VERSION_HEADER, version)
    _check_header(headers, "Mcp-Method", message.method)
    if message.method == "tools/call":
        _check_header(headers, "Mcp-Name", message.params.name)
    if version != MODERN_VERSION:
        raise ProtocolError(
            ErrorCode.UNSUPPORTED_VERSION,
            f"Unsupported protocol version={version}",
            data={"supported": SUPPORTED_VERSIONS, "requested": version},
        )


def _check_header(headers: Headers, name: str, expected: object) -> None:
    if name not in headers or _decode_header(headers[name]) != expected:
        raise ProtocolError(ErrorCode.HEADER_MISMATCH, f"Header {name} must be {expected}")


def _decode_header(value: str) -> str:
    match = ENCODED_HEADER.fullmatch(value.strip())
    if match is None:
        return value.strip()
    try:
        return base64.b64decode(match[1], validate=True).decode()
    except ValueError as error:
        raise ProtocolError(ErrorCode.HEADER_MISMATCH, f"Invalid Base64 in {value}") from error
