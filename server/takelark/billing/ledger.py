"""The credit ledger. The caller commits, then publishes the change of "credits".

Every write first locks the account's row, so concurrent transactions see each other's entries.
"""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select

from takelark.accounts.models import User
from takelark.billing.catalog import ACTION_COSTS, PaidAction
from takelark.billing.models import CreditEntry, CreditReason, PlanPeriod
from takelark.database import db
from takelark.errors import ApiError
from takelark.integrations.receipts.interface import ProductKind
from takelark.services import get_current_time, get_settings


@dataclass(frozen=True)
class CreditBalance:
    plan_credits: int
    pack_credits: int

    @property
    def total_credits(self) -> int:
        return self.plan_credits + self.pack_credits


def lock_ledger(user_id: uuid.UUID) -> None:
    """Lock the ledger until the transaction ends. Other inserts for the account do not wait."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def get_credit_balance(user_id: uuid.UUID) -> CreditBalance:
    return _compute_balance(user_id, _find_current_period(user_id))


def charge_credits(user_id: uuid.UUID, action: PaidAction, idempotency_key: str) -> None:
    """Spend the cost of `action`, plan credits first. A repeated key spends nothing."""
    lock_ledger(user_id)
    if _list_entries(user_id, idempotency_key):
        return
    cost = ACTION_COSTS[action]
    period = _find_current_period(user_id)
    balance = _compute_balance(user_id, period)
    if balance.total_credits < cost:
        raise ApiError(402, "insufficient_credits", "You don't have enough credits for this.")
    plan_share = min(cost, balance.plan_credits)
    if period:
        _add_entry(user_id, -plan_share, CreditReason(action), idempotency_key, period.id)
    _add_entry(user_id, plan_share - cost, CreditReason(action), idempotency_key)


def refund_charge(user_id: uuid.UUID, idempotency_key: str) -> None:
    """Return the credits of a charge to the balances that they came from, once."""
    lock_ledger(user_id)
    refund_key = f"{idempotency_key}:refund"
    if _list_entries(user_id, refund_key):
        return
    for entry in _list_entries(user_id, idempotency_key):
        _add_entry(
            user_id, -entry.delta, CreditReason.CHARGE_REFUND, refund_key, entry.plan_period_id
        )
    record_expired_credits(user_id)


def grant_signup_credits(user_id: uuid.UUID) -> None:
    grant_pack_credits(user_id, get_settings().signup_credits, CreditReason.SIGNUP, "signup")


def grant_pack_credits(
    user_id: uuid.UUID,
    credit_count: int,
    reason: CreditReason = CreditReason.OPERATOR_GRANT,
    idempotency_key: str | None = None,
) -> None:
    """Add credits that never expire. A repeated key adds nothing."""
    lock_ledger(user_id)
    idempotency_key = idempotency_key or str(uuid.uuid4())
    if not _list_entries(user_id, idempotency_key):
        _add_entry(user_id, credit_count, reason, idempotency_key)


def revoke_pack_credits(user_id: uuid.UUID, grant_key: str) -> None:
    """Take back the grant with `grant_key` once, as far as the pack balance covers it."""
    lock_ledger(user_id)
    revocation_key = f"{grant_key}:revocation"
    if _list_entries(user_id, revocation_key):
        return
    for grant in _list_entries(user_id, grant_key):
        # Stored with a delta of 0 too, so that a replay cannot take credits bought later.
        db.session.add(
            CreditEntry(
                user_id=user_id,
                delta=-min(grant.delta, _sum_entries(user_id, None)),
                kind=ProductKind.PACK,
                reason=CreditReason.STORE_REFUND,
                idempotency_key=revocation_key,
            )
        )


def start_plan_period(
    user_id: uuid.UUID, payment_key: str, ends_at: datetime, credit_count: int
) -> None:
    """Replace the current period with a later one. A known `payment_key` can only be extended."""
    lock_ledger(user_id)
    now = get_current_time()
    current_period = _find_current_period(user_id)
    if ends_at <= (current_period.ends_at if current_period else now):
        return
    if current_period:
        current_period.ends_at = now
    if known_period := _find_period(payment_key):
        known_period.ends_at = ends_at
    else:
        period = PlanPeriod(user_id=user_id, payment_key=payment_key, ends_at=ends_at)
        db.session.add(period)
        db.session.flush()
        record_expired_credits(user_id)
        _add_entry(user_id, credit_count, CreditReason.PLAN_GRANT, payment_key, period.id)


def end_plan_period(user_id: uuid.UUID, payment_key: str, reason: CreditReason) -> None:
    """End the period that `payment_key` paid for, and record `reason` for its unspent credits."""
    lock_ledger(user_id)
    if period := _find_period(payment_key):
        period.ends_at = min(period.ends_at, get_current_time())
        unspent_count = _sum_entries(user_id, period.id)
        _add_entry(user_id, -unspent_count, reason, str(uuid.uuid4()), period.id)


def record_expired_credits(user_id: uuid.UUID) -> None:
    """Add an entry for the unspent credits of each ended period, so the history adds up."""
    lock_ledger(user_id)
    unspent_counts = db.session.execute(
        select(PlanPeriod.id, func.sum(CreditEntry.delta))
        .join(CreditEntry)
        .where(PlanPeriod.user_id == user_id, PlanPeriod.ends_at <= get_current_time())
        .group_by(PlanPeriod.id)
    )
    for period_id, unspent_count in unspent_counts.all():
        _add_entry(user_id, -unspent_count, CreditReason.PLAN_EXPIRY, str(uuid.uuid4()), period_id)


def _find_period(payment_key: str) -> PlanPeriod | None:
    return db.session.scalar(select(PlanPeriod).where(PlanPeriod.payment_key == payment_key))


def _find_current_period(user_id: uuid.UUID) -> PlanPeriod | None:
    return db.session.scalar(
        select(PlanPeriod)
        .where(PlanPeriod.user_id == user_id, PlanPeriod.ends_at > get_current_time())
        .order_by(PlanPeriod.ends_at.desc())
        .limit(1)
    )


def _compute_balance(user_id: uuid.UUID, period: PlanPeriod | None) -> CreditBalance:
    return CreditBalance(
        plan_credits=_sum_entries(user_id, period.id) if period else 0,
        pack_credits=_sum_entries(user_id, None),
    )


def _sum_entries(user_id: uuid.UUID, plan_period_id: uuid.UUID | None) -> int:
    total = db.session.scalar(
        select(func.sum(CreditEntry.delta)).where(
            CreditEntry.user_id == user_id, CreditEntry.plan_period_id == plan_period_id
        )
    )
    return total or 0


def _list_entries(user_id: uuid.UUID, idempotency_key: str) -> list[CreditEntry]:
    query = select(CreditEntry).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    return list(db.session.scalars(query))


def _add_entry(
    user_id: uuid.UUID,
    delta: int,
    reason: CreditReason,
    idempotency_key: str,
    plan_period_id: uuid.UUID | None = None,
) -> None:
    if delta != 0:
        db.session.add(
            CreditEntry(
                user_id=user_id,
                delta=delta,
                kind=ProductKind.PLAN if plan_period_id else ProductKind.PACK,
                reason=reason,
                idempotency_key=idempotency_key,
                plan_period_id=plan_period_id,
            )
        )
