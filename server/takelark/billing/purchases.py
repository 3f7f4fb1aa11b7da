"""Applies what the stores report to the ledger."""

import uuid

from sqlalchemy import select

from takelark.billing.models import Purchase
from takelark.database import db
from takelark.integrations.receipts.interface import PurchaseState
from takelark.services import get_current_time


def find_active_plan(user_id: uuid.UUID) -> Purchase | None:
    return db.session.scalar(
        select(Purchase)
        .where(
            Purchase.user_id == user_id,
            Purchase.state.in_((PurchaseState.PAID, PurchaseState.GRACE_PERIOD)),
            Purchase.expires_at > get_current_time(),
        )
        .order_by(Purchase.expires_at.desc(), Purchase.created_at.desc())
        .limit(1)
    )
