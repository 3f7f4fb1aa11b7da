"""Routes through which browser tests read mail, move the clock and create accounts."""

import uuid
from datetime import timedelta

from apiflask import APIBlueprint
from flask import request

from dev.clock import AdjustableClock
from dev.mail import ConsoleMailer
from takelark.accounts.service import get_or_create_user
from takelark.accounts.sessions import create_session_token
from takelark.database import db


def create_controls_blueprint(mailer: ConsoleMailer, clock: AdjustableClock) -> APIBlueprint:
    blueprint = APIBlueprint("controls", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/mail")
    def list_mail() -> list[dict[str, str]]:
        return mailer.list_messages(request.args["recipient"])

    @blueprint.post("/clock")
    def advance_clock() -> dict[str, str]:
        clock.advance_time(timedelta(seconds=request.get_json()["seconds"]))
        return {"now": clock().isoformat()}

    @blueprint.post("/accounts")
    def create_account() -> dict[str, str]:
        user = get_or_create_user(f"owner-{uuid.uuid4().hex[:8]}@example.com")
        token = create_session_token(user.id)
        db.session.commit()
        return {"token": token, "userId": str(user.id), "email": user.email}

    return blueprint
