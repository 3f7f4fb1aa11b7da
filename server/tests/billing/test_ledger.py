import uuid
from datetime import timedelta

import pytest

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import (
    CreditBalance,
    charge_credits,
    get_credit_balance,
    grant_pack_credits,
    grant_signup_credits,
    refund_charge,
    start_plan_period,
)
from takelark.errors import ApiError
from takelark.services import get_current_time


def grant_plan_credits(user, credit_count, payment_key="payment", day_count=30):
    ends_at = get_current_time() + timedelta(days=day_count)
    start_plan_period(user.id, payment_key, ends_at, credit_count)


def test_charge_spends_plan_credits_before_pack_credits(owner):
    grant_plan_credits(owner, 1)
    grant_pack_credits(owner.id, 5)

    charge_credits(owner.id, PaidAction.RENDER, "render")

    assert get_credit_balance(owner.id) == CreditBalance(plan_credits=0, pack_credits=4)


def test_charge_above_the_balance_spends_nothing(owner):
    grant_pack_credits(owner.id, 1)

    with pytest.raises(ApiError) as raised:
        charge_credits(owner.id, PaidAction.RENDER, "render")

    assert raised.value.status_code == 402
    assert get_credit_balance(owner.id).total_credits == 1


def test_repeated_idempotency_key_charges_once(owner):
    grant_pack_credits(owner.id, 2)

    charge_credits(owner.id, PaidAction.RENDER, "render")
    charge_credits(owner.id, PaidAction.RENDER, "render")

    assert get_credit_balance(owner.id).total_credits == 0


def test_refund_returns_credits_to_their_balances_once(owner):
    grant_plan_credits(owner, 1)
    grant_pack_credits(owner.id, 5)
    charge_credits(owner.id, PaidAction.RENDER, "render")

    refund_charge(owner.id, "render")
    refund_charge(owner.id, "render")

    assert get_credit_balance(owner.id) == CreditBalance(plan_credits=1, pack_credits=5)


def test_refund_of_an_earlier_period_does_not_carry_over(owner):
    grant_plan_credits(owner, 60, "january")
    charge_credits(owner.id, PaidAction.RENDER, "render")
    grant_plan_credits(owner, 60, "february", day_count=60)

    refund_charge(owner.id, "render")

    assert get_credit_balance(owner.id).total_credits == 60


def test_only_plan_credits_expire(owner, services):
    grant_plan_credits(owner, 60)
    grant_pack_credits(owner.id, 5)

    services.clock.advance_time(timedelta(days=3650))

    assert get_credit_balance(owner.id) == CreditBalance(plan_credits=0, pack_credits=5)


def test_older_period_does_not_replace_a_newer_one(owner):
    grant_plan_credits(owner, 60, "february", day_count=60)
    charge_credits(owner.id, PaidAction.RENDER, "render")

    grant_plan_credits(owner, 60, "january")

    assert get_credit_balance(owner.id).plan_credits == 58


def test_signup_credits_are_granted_once(owner):
    grant_signup_credits(owner.id)
    grant_signup_credits(owner.id)

    assert get_credit_balance(owner.id).pack_credits == 5


def test_concurrent_requests_never_overdraw(writing_owner, post_concurrently):
    bodies = [{"id": str(uuid.uuid4()), "topic": f"Topic {index}"} for index in range(12)]

    responses = post_concurrently([("/idea-batches", body) for body in bodies])

    assert sorted(response.status_code for response in responses) == [202] * 5 + [402] * 7
    assert get_credit_balance(writing_owner.id).total_credits == 0


def test_credits_route_reports_both_balances_and_the_costs(client, owner):
    grant_plan_credits(owner, 60)
    grant_pack_credits(owner.id, 5)

    body = client.get("/credits").json

    assert (body["planCredits"], body["packCredits"], body["totalCredits"]) == (60, 5, 65)
    assert body["costs"] == {"ideas": 1, "script": 1, "rewrite": 1, "render": 2}


def test_history_shows_unspent_credits_expire_at_renewal(client, owner):
    grant_plan_credits(owner, 60, "january")
    charge_credits(owner.id, PaidAction.RENDER, "render")
    grant_plan_credits(owner, 60, "february", day_count=60)

    entries = client.get("/credits/history").json["items"]

    assert [(entry["reason"], entry["delta"]) for entry in entries] == [
        ("plan_grant", 60),
        ("plan_expiry", -58),
        ("render", -2),
        ("plan_grant", 60),
    ]


def test_history_omits_other_accounts(other_client, owner):
    grant_pack_credits(owner.id, 5)

    assert other_client.get("/credits/history").json["items"] == []


def test_grant_command_adds_pack_credits(app, owner):
    result = app.test_cli_runner().invoke(args=["credits", "grant", "Owner@Example.com", "25"])

    assert result.output == "owner@example.com now has 25 credits.\n"
    assert get_credit_balance(owner.id).pack_credits == 25


@pytest.mark.parametrize(
    ("email", "count", "expected_text"),
    [("nobody@example.com", "5", "No account has email"), ("owner@example.com", "0", "range")],
)
def test_grant_command_refuses_bad_arguments(app, owner, email, count, expected_text):
    result = app.test_cli_runner().invoke(args=["credits", "grant", email, count])

    assert result.exit_code != 0
    assert expected_text in result.output
