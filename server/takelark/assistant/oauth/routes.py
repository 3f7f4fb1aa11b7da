"""The OAuth routes that an assistant's server calls. consent.py has those for its browser."""

from typing import Any

from apiflask import APIBlueprint
from flask import Response

from takelark.assistant.oauth import metadata
from takelark.assistant.oauth.server import (
    RegistrationEndpoint,
    RevocationEndpoint,
    authorization_server,
)
from takelark.assistant.urls import MCP_PATH, RESOURCE_METADATA_PATH
from takelark.database import db

blueprint = APIBlueprint("assistant_oauth", __name__, enable_openapi=False)


@blueprint.get(RESOURCE_METADATA_PATH)
@blueprint.get(RESOURCE_METADATA_PATH + MCP_PATH)
def get_resource_metadata() -> dict[str, Any]:
    return metadata.describe_resource()


@blueprint.get("/.well-known/oauth-authorization-server")
def get_authorization_server_metadata() -> dict[str, Any]:
    return metadata.describe_authorization_server()


@blueprint.post("/oauth/register")
def register_client() -> Response:
    return authorization_server.create_endpoint_response(RegistrationEndpoint.ENDPOINT_NAME)


@blueprint.post("/oauth/token")
def issue_token() -> Response:
    response = authorization_server.create_token_response()
    db.session.commit()
    return response


@blueprint.post("/oauth/revoke")
def revoke_token() -> Response:
    return authorization_server.create_endpoint_response(RevocationEndpoint.ENDPOINT_NAME)
