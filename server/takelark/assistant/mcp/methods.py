"""Answers the methods of both protocol generations. Nothing is kept between requests."""

from typing import Any

from werkzeug.datastructures import Headers

from takelark.assistant.mcp.calls import call_tool
from takelark.assistant.mcp.errors import ErrorCode, ProtocolError
from takelark.assistant.mcp.messages import (
    LEGACY_VERSIONS,
    SERVER_INFO_KEY,
    SUPPORTED_VERSIONS,
    Message,
    Params,
    check_modern_request,
    is_legacy_request,
)
from takelark.assistant.mcp.tools import INSTRUCTIONS, TOOLS, TOOLS_BY_NAME, describe_tool
from takelark.assistant.models import AssistantLink

SERVER_INFO = {"name": "takelark", "title": "Takelark", "version": "1.0.0"}
SERVER_DESCRIPTION = {"capabilities": {"tools": {}}, "instructions": INSTRUCTIONS}
TOOL_LIST = {"tools": [describe_tool(tool) for tool in TOOLS]}
CACHE_HINTS = {"ttlMs": 60 * 60 * 1000, "cacheScope": "public"}


def answer_request(link: AssistantLink, message: Message, headers: Headers) -> dict[str, Any]:
    """Return the JSON-RPC result, or raise ProtocolError."""
    if is_legacy_request(message, headers):
        return _answer_legacy_request(link, message)
    check_modern_request(message, headers)
    result = _answer_modern_request(link, message)
    return {**result, "resultType": "complete", "_meta": {SERVER_INFO_KEY: SERVER_INFO}}


def _answer_modern_request(link: AssistantLink, message: Message) -> dict[str, Any]:
    match message.method:
        case "server/discover":
            return {"supportedVersions": SUPPORTED_VERSIONS, **SERVER_DESCRIPTION, **CACHE_HINTS}
        case "tools/list":
            return {**TOOL_LIST, **CACHE_HINTS}
        case "tools/call":
            return _call_named_tool(link, message.params)
    raise _create_method_error(message, status_code=404)


def _answer_legacy_request(link: AssistantLink, message: Message) -> dict[str, Any]:
    match message.method:
        case "initialize":
            requested = message.params.protocol_version
            version = requested if requested in LEGACY_VERSIONS else LEGACY_VERSIONS[0]
            return {"protocolVersion": version, "serverInfo": SERVER_INFO, **SERVER_DESCRIPTION}
        case "ping":
            return {}
        case "tools/list":
            return TOOL_LIST
        case "tools/call":
            return _call_named_tool(link, message.params)
    # A legacy client takes status 404 for an expired session.
    raise _create_method_error(message, status_code=200)


def _call_named_tool(link: AssistantLink, params: Params) -> dict[str, Any]:
    if params.name not in TOOLS_BY_NAME:
        message = f"Unknown tool name={params.name}. The tools are {', '.join(TOOLS_BY_NAME)}"
        raise ProtocolError(ErrorCode.INVALID_PARAMS, message, status_code=200)
    return call_tool(link, TOOLS_BY_NAME[params.name], params.arguments or {})


def _create_method_error(message: Message, status_code: int) -> ProtocolError:
    text = f"Unknown method={message.method}"
    return ProtocolError(ErrorCode.METHOD_NOT_FOUND, text, status_code=status_code)
