"""Runs a tool call. A create saves all of its items or none, once for each idempotency key."""

import hashlib
import json
from typing import Any

from pydantic import ValidationError
from sqlalchemy import select

from takelark.assistant.mcp.errors import ToolError, describe_validation_error
from takelark.assistant.mcp.schemas import Arguments, CreateArguments
from takelark.assistant.mcp.tools import Tool
from takelark.assistant.models import AssistantLink, ToolCall
from takelark.database import db
from takelark.errors import ApiError
from takelark.events import publish_change, publish_notice
from takelark.ideas.service import publish_idea_change
from takelark.locks import lock_key


def call_tool(link: AssistantLink, tool: Tool, raw_arguments: dict[str, Any]) -> dict[str, Any]:
    """Return MCP's CallToolResult."""
    try:
        arguments = _parse_arguments(tool, raw_arguments)
        if isinstance(arguments, CreateArguments):
            result = _create_once(link, tool, arguments)
        else:
            result = _run_handler(link, tool, arguments)
    except ToolError as error:
        db.session.rollback()
        text = f"{error}\nNothing was saved."
        return {"content": [{"type": "text", "text": text}], "isError": True}
    text = json.dumps(result, ensure_ascii=False)
    return {"content": [{"type": "text", "text": text}], "structuredContent": result}


def _parse_arguments(tool: Tool, raw_arguments: dict[str, Any]) -> Arguments:
    try:
        return tool.arguments_schema.model_validate(raw_arguments)
    except ValidationError as error:
        details = describe_validation_error(error)
        raise ToolError(f"Correct these arguments and call again:\n{details}") from error


def _run_handler(link: AssistantLink, tool: Tool, arguments: Arguments) -> dict[str, Any]:
    try:
        return tool.handler(link, arguments).model_dump(mode="json", by_alias=True)
    except ApiError as error:
        raise ToolError(error.message) from error


def _create_once(link: AssistantLink, tool: Tool, arguments: CreateArguments) -> dict[str, Any]:
    # One lock for the account also keeps two batches from locking its ideas in opposite orders.
    lock_key(f"tool-calls:{link.user_id}")
    key = arguments.idempotency_key
    identity = {"user_id": link.user_id, "tool_name": tool.name, "idempotency_key": key}
    arguments_hash = hashlib.sha256(arguments.model_dump_json().encode()).hexdigest()
    if earlier_call := db.session.scalar(select(ToolCall).filter_by(**identity)):
        if earlier_call.arguments_hash != arguments_hash:
            raise ToolError(f"idempotencyKey={key} was used with other arguments. Send a new key.")
        return earlier_call.result
    result = _run_handler(link, tool, arguments)
    db.session.add(ToolCall(**identity, arguments_hash=arguments_hash, result=result))
    db.session.commit()
    _publish_created_items(link, tool, len(result["items"]))
    return result


def _publish_created_items(link: AssistantLink, tool: Tool, item_count: int) -> None:
    publish_idea_change(link.user_id)
    publish_change(link.user_id, "shoots")
    singular, plural = tool.nouns
    message = f"{link.name} added {item_count} {singular if item_count == 1 else plural}"
    publish_notice(link.user_id, message, tool.link_path)
