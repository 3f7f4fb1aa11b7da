import logging
import uuid
from typing import Any

from apiflask import APIBlueprint
from flask import redirect, request
from werkzeug import Response

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.connections import oauth, service
from takelark.connections.models import SocialAccount
from takelark.connections.schemas import (
    CompleteConnectionRequest,
    CompleteConnectionResponse,
    ConnectionListResponse,
    StartConnectionRequest,
    StartConnectionResponse,
)
from takelark.connections.tasks import sweep_revocations
from takelark.database import db, get_owned_record
from takelark.errors import ApiError, format_error
from takelark.events import publish_change
from takelark.integrations.publishers.errors import ErrorKind, PlatformError
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.options import TikTokCreator
from takelark.posts.cancellation import cancel_deliveries
from takelark.posts.events import publish_post_change
from takelark.posts.models import Delivery
from takelark.queues import enqueue_task

MESSAGE_BY_ERROR_KIND = {
    ErrorKind.RECONNECT: "Access has expired. Connect the account again.",
    ErrorKind.TRANSIENT: "The platform isn't answering. Please try again.",
    ErrorKind.DAILY_LIMIT: "This account has reached its posting limit. Try again later.",
}
DEFAULT_ERROR_MESSAGE = "The platform didn't accept that. Please connect again."

logger = logging.getLogger(__name__)

blueprint = APIBlueprint("connections", __name__, url_prefix="/connections")


@blueprint.errorhandler(PlatformError)
def format_platform_error(error: PlatformError) -> Any:
    logger.warning("Platform call failed in endpoint=%s: %s", request.endpoint, error)
    message = error.reason or MESSAGE_BY_ERROR_KIND.get(error.kind, DEFAULT_ERROR_MESSAGE)
    status_code = 502 if error.kind is ErrorKind.TRANSIENT else 409
    return format_error(ApiError(status_code, f"platform_{error.kind}", message))


@blueprint.get("")
@blueprint.auth_required(session_auth)
@blueprint.output(ConnectionListResponse)
def list_connections() -> ConnectionListResponse:
    return ConnectionListResponse(items=service.list_connections(get_current_user_id()))


@blueprint.post("/start")
@blueprint.auth_required(session_auth)
@blueprint.input(StartConnectionRequest, arg_name="body")
@blueprint.output(StartConnectionResponse)
def start_connection(body: StartConnectionRequest) -> StartConnectionResponse:
    url = oauth.start_attempt(get_current_user_id(), body.platform)
    return StartConnectionResponse(authorization_url=url)


@blueprint.get(f"/<any({', '.join(Platform)}):platform>/callback")
@blueprint.doc(hide=True)
def receive_callback(platform: str) -> Response:
    state, code = request.args.get("state", ""), request.args.get("code")
    return redirect(oauth.create_return_url(Platform(platform), state, code))


@blueprint.post("/complete")
@blueprint.auth_required(session_auth)
@blueprint.input(CompleteConnectionRequest, arg_name="body")
@blueprint.output(CompleteConnectionResponse)
def complete_connection(body: CompleteConnectionRequest) -> CompleteConnectionResponse:
    choices = oauth.complete_attempt(get_current_user_id(), body.token, body.remote_id)
    return CompleteConnectionResponse(choices=choices)


@blueprint.get("/<uuid:account_id>/creator")
@blueprint.auth_required(session_auth)
@blueprint.output(TikTokCreator)
def get_tiktok_creator(account_id: uuid.UUID) -> TikTokCreator:
    account = get_owned_record(SocialAccount, account_id, get_current_user_id())
    return service.fetch_tiktok_creator(account)


@blueprint.delete("/<uuid:account_id>")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def disconnect_account(account_id: uuid.UUID) -> str:
    """Remove the account, cancel its unsent deliveries, and have its tokens revoked."""
    user_id = get_current_user_id()
    account = get_owned_record(SocialAccount, account_id, user_id)
    cancel_deliveries(Delivery.account_id == account_id)
    service.disconnect_account(account)
    db.session.commit()
    enqueue_task(sweep_revocations)
    publish_change(user_id, "connections")
    publish_post_change(user_id)
    return ""
