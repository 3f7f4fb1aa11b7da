"""The MCP endpoint: Streamable HTTP with one JSON reply for each message."""

from typing import cast

from apiflask import APIBlueprint
from flask import g, request
from flask.typing import ResponseReturnValue

from takelark.assistant.links import find_access_token, publish_connector_change
from takelark.assistant.mcp.errors import ProtocolError
from takelark.assistant.mcp.messages import parse_message
from takelark.assistant.mcp.methods import answer_request
from takelark.assistant.models import SCOPE, AssistantLink
from takelark.assistant.urls import ASSISTANT_ORIGINS, MCP_PATH, get_resource_metadata_url
from takelark.database import db
from takelark.errors import ApiError
from takelark.rate_limits import limiter
from takelark.services import get_current_time, get_settings

# For each link, since all users of an assistant share its addresses.
MAX_REQUEST_COUNT_PER_MINUTE = 120

blueprint = APIBlueprint("mcp", __name__, enable_openapi=False)


@blueprint.before_request
def check_origin() -> None:
    if request.origin not in (None, get_settings().public_url, *ASSISTANT_ORIGINS):
        raise ApiError(403, "forbidden_origin", f"Origin={request.origin} is not allowed.")


@blueprint.before_request
def authenticate_assistant() -> None:
    credentials = request.authorization
    challenge = f'Bearer resource_metadata="{get_resource_metadata_url()}", scope="{SCOPE}"'
    if credentials and credentials.type == "bearer" and credentials.token:
        if token := find_access_token(credentials.token):
            g.assistant_link = token.link
            return
        challenge += ', error="invalid_token"'
    error = ApiError(401, "unauthorized", "Connect Takelark again, with a new connector code.")
    error.headers = {"WWW-Authenticate": challenge}
    raise error


def get_current_link() -> AssistantLink:
    return cast(AssistantLink, g.assistant_link)


@blueprint.post(MCP_PATH)
@limiter.limit(
    lambda: f"{MAX_REQUEST_COUNT_PER_MINUTE} per minute",
    key_func=lambda: str(get_current_link().id),
)
def handle_message() -> ResponseReturnValue:
    request_id = None
    try:
        message = parse_message(request.get_data())
        request_id = message.id
        if request_id is None:
            return "", 202
        if message.method == "tools/call":
            _record_use(get_current_link())
        result = answer_request(get_current_link(), message, request.headers)
    except ProtocolError as error:
        return {"jsonrpc": "2.0", "id": request_id, "error": error.body}, error.status_code
    return {"jsonrpc": "2.0", "id": request_id, "result": result}


def _record_use(link: AssistantLink) -> None:
    link.last_used_at = get_current_time()
    db.session.commit()
    publish_connector_change(link.user_id)
