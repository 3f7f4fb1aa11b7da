from apiflask import APIBlueprint

from takelark.accounts.codes import consume_code, create_sign_in_code
from takelark.accounts.models import User
from takelark.accounts.schemas import AccountResponse, CodeRequest, SessionResponse, VerifyRequest
from takelark.accounts.service import delete_user, get_or_create_user
from takelark.accounts.sessions import (
    create_session_token,
    get_current_session,
    get_current_user_id,
    session_auth,
)
from takelark.accounts.tasks import send_sign_in_code
from takelark.database import db
from takelark.queues import enqueue_task
from takelark.rate_limits import limiter

# Per IP address, which many phones of one carrier can share. codes.py limits each mailbox.
CODE_RATE_LIMIT = "60 per minute; 300 per hour"
VERIFY_RATE_LIMIT = "120 per minute; 600 per hour"

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/code")
@limiter.limit(CODE_RATE_LIMIT)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Email a sign-in code."""
    sign_in_code_id = create_sign_in_code(body.email)
    db.session.commit()
    if sign_in_code_id is not None:
        enqueue_task(send_sign_in_code, sign_in_code_id)
    return ""


@blueprint.post("/auth/verify")
@limiter.limit(VERIFY_RATE_LIMIT)
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(SessionResponse)
def verify_code(body: VerifyRequest) -> SessionResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    consume_code(body.email, body.code)
    user_id = get_or_create_user(body.email).id
    token = create_session_token(user_id)
    db.session.commit()
    return SessionResponse(token=token, user_id=user_id)


@blueprint.delete("/auth/session")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def delete_session() -> str:
    """Revoke the token of this request."""
    db.session.delete(get_current_session())
    db.session.commit()
    return ""


@blueprint.get("/account")
@blueprint.auth_required(session_auth)
@blueprint.output(AccountResponse)
def get_account() -> User:
    return db.session.get_one(User, get_current_user_id())


@blueprint.delete("/account")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account with all its records and files."""
    delete_user(get_current_user_id())
    db.session.commit()
    return ""
