"""Receipt verifiers that accept the fake Billing's receipts."""

import uuid

from apiflask import APIBlueprint
from flask import request

from dev.settings import DevSettings
from takelark.billing.ledger import get_credit_balance, grant_pack_credits
from takelark.database import db
from takelark.events import publish_change
from takelark.integrations.receipts.interface import ReceiptVerifier, Store

blueprint = APIBlueprint("fake_store", __name__, url_prefix="/dev/store", enable_openapi=False)


def create_dev_receipt_verifiers(settings: DevSettings) -> dict[Store, ReceiptVerifier]:
    return {}


@blueprint.post("/credits")
def set_pack_credits() -> dict[str, int]:
    """Set the pack balance of `userId` to `count`, for browser tests."""
    body = request.get_json()
    user_id = uuid.UUID(body["userId"])
    grant_pack_credits(user_id, body["count"] - get_credit_balance(user_id).pack_credits)
    db.session.commit()
    publish_change(user_id, "credits")
    return {"count": body["count"]}
