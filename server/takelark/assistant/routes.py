import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.assistant import codes, links
from takelark.assistant.models import AssistantLink
from takelark.assistant.schemas import ConnectorCodeResponse, ConnectorResponse
from takelark.assistant.urls import get_connector_url
from takelark.database import db, get_owned_record

blueprint = APIBlueprint("assistant", __name__)


@blueprint.get("/connector")
@blueprint.auth_required(session_auth)
@blueprint.output(ConnectorResponse)
def get_connector() -> ConnectorResponse:
    """Get the connector's address and the linked assistants, newest first."""
    user_id = get_current_user_id()
    return ConnectorResponse(
        url=get_connector_url(),
        unused_code_id=codes.find_unused_code_id(user_id),
        links=links.list_active_links(user_id),
    )


@blueprint.post("/connector/codes")
@blueprint.auth_required(session_auth)
@blueprint.output(ConnectorCodeResponse, status_code=201)
def create_connector_code() -> ConnectorCodeResponse:
    """Create a code for the consent page. The earlier one stops working."""
    user_id = get_current_user_id()
    code = codes.create_connector_code(user_id)
    db.session.commit()
    links.publish_connector_change(user_id)
    return code


@blueprint.delete("/connector/links/<uuid:link_id>")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def revoke_link(link_id: uuid.UUID) -> str:
    """Revoke an assistant's access. Its next call is refused."""
    links.revoke_link(get_owned_record(AssistantLink, link_id, get_current_user_id()))
    return ""
