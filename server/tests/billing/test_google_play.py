from datetime import timedelta

import pytest
from sqlalchemy import select

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits, get_credit_balance
from takelark.billing.models import Purchase
from takelark.billing.tasks import sweep_voided_payments
from takelark.database import db
from takelark.services import get_current_time

TOKEN = "abcdef.AO-J1Ox_token"
PACK_ID = "takelark.pack.50"
PLAN_ID = "takelark.plan.monthly"


def format_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def redeem_token(client, product_id, token=TOKEN):
    body = {"store": "google_play", "productId": product_id, "receipt": token}
    return client.post("/purchases", json=body)


@pytest.fixture
def pack(google_play, owner):
    offer = {
        "quantity": 1,
        "refundableQuantity": 1,
        "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED",
    }
    resource = google_play.resources[f"productsv2/tokens/{TOKEN}"] = {
        "purchaseStateContext": {"purchaseState": "PURCHASED"},
        "obfuscatedExternalAccountId": str(owner.id),
        "productLineItem": [{"productId": PACK_ID, "productOfferDetails": offer}],
    }
    return resource


@pytest.fixture
def plan(google_play, owner):
    line_item = {
        "productId": PLAN_ID,
        "expiryTime": format_time(days=30),
        "latestSuccessfulOrderId": "GPA.1",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    resource = google_play.resources[f"subscriptionsv2/tokens/{TOKEN}"] = {
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(owner.id)},
        "lineItems": [line_item],
    }
    return resource


def test_pack_is_credited_once(client, owner, pack):
    redeem_token(client, PACK_ID)
    redeem_token(client, PACK_ID)

    assert get_credit_balance(owner.id).pack_credits == 50


def test_pack_is_consumed(client, google_play, pack, run_queued_tasks):
    redeem_token(client, PACK_ID)

    run_queued_tasks()

    assert google_play.posted_paths == [f"products/{PACK_ID}/tokens/{TOKEN}:consume"]


def test_failed_acknowledgement_is_retried(
    client, google_play, plan, run_queued_tasks, reconcile_after
):
    google_play.failing_methods = {"POST"}
    redeem_token(client, PLAN_ID)
    run_queued_tasks()
    google_play.failing_methods = set()

    reconcile_after(minutes=10)

    assert google_play.posted_paths == [f"subscriptions/{PLAN_ID}/tokens/{TOKEN}:acknowledge"]


def test_redeemed_token_is_refused_for_another_account(client, other_client, plan):
    redeem_token(client, PLAN_ID)

    assert redeem_token(other_client, PLAN_ID).json["code"] == "foreign_purchase"


def test_token_without_an_account_is_refused(client, pack):
    del pack["obfuscatedExternalAccountId"]

    assert redeem_token(client, PACK_ID).json["code"] == "foreign_purchase"


@pytest.mark.parametrize("token", ["unknown", f"{TOKEN}?copy=2", f"../tokens/{TOKEN}"])
def test_unknown_or_respelled_token_is_refused(client, pack, token):
    assert redeem_token(client, PACK_ID, token).json["code"] == "invalid_receipt"


def test_store_outage_is_reported_as_temporary(client, google_play, pack):
    google_play.failing_methods = {"GET"}

    assert redeem_token(client, PACK_ID).status_code == 503


def test_pending_pack_grants_nothing(client, owner, pack):
    pack["purchaseStateContext"]["purchaseState"] = "PENDING"

    assert redeem_token(client, PACK_ID).json == {"state": "pending"}
    assert get_credit_balance(owner.id).total_credits == 0


def test_pending_pack_is_credited_once_paid(client, owner, pack, reconcile_after):
    pack["purchaseStateContext"]["purchaseState"] = "PENDING"
    redeem_token(client, PACK_ID)
    pack["purchaseStateContext"]["purchaseState"] = "PURCHASED"

    reconcile_after(minutes=10)

    assert get_credit_balance(owner.id).pack_credits == 50


def test_partial_refund_takes_back_its_quantity(client, owner, pack, reconcile_after):
    offer = pack["productLineItem"][0]["productOfferDetails"]
    offer.update(quantity=3, refundableQuantity=3)
    redeem_token(client, PACK_ID)
    offer["refundableQuantity"] = 2

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).pack_credits == 100


def test_cancelled_pack_is_taken_back(client, owner, pack, reconcile_after):
    redeem_token(client, PACK_ID)
    pack["purchaseStateContext"]["purchaseState"] = "CANCELLED"

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).pack_credits == 0


def test_renewal_resets_the_plan_to_sixty(client, owner, plan, reconcile_after):
    redeem_token(client, PLAN_ID)
    charge_credits(owner.id, PaidAction.RENDER, "render")
    plan["lineItems"][0].update(expiryTime=format_time(days=60), latestSuccessfulOrderId="GPA.1..0")

    reconcile_after(days=30)

    assert get_credit_balance(owner.id).plan_credits == 60


@pytest.mark.parametrize(
    ("state", "expected_credits"),
    [("CANCELED", 58), ("IN_GRACE_PERIOD", 58), ("ON_HOLD", 0), ("PAUSED", 0), ("EXPIRED", 0)],
)
def test_subscription_state_decides_the_balance(
    client, owner, plan, reconcile_after, state, expected_credits
):
    redeem_token(client, PLAN_ID)
    charge_credits(owner.id, PaidAction.RENDER, "render")
    plan["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).plan_credits == expected_credits


def test_resubscription_in_the_play_store_finds_its_owner(client, owner, plan):
    identifiers = plan.pop("externalAccountIdentifiers")
    plan["outOfAppPurchaseContext"] = {"expiredExternalAccountIdentifiers": identifiers}

    redeem_token(client, PLAN_ID)

    assert get_credit_balance(owner.id).plan_credits == 60


def test_resubscription_before_expiry_keeps_the_balance(
    client, owner, google_play, plan, reconcile_after
):
    redeem_token(client, PLAN_ID)
    charge_credits(owner.id, PaidAction.RENDER, "render")
    line_item = plan["lineItems"][0] | {"latestSuccessfulOrderId": "GPA.2"}
    google_play.resources["subscriptionsv2/tokens/second"] = plan | {"lineItems": [line_item]}
    plan["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"
    redeem_token(client, PLAN_ID, "second")

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).plan_credits == 58


def test_token_unknown_to_the_store_is_no_longer_checked(
    client, google_play, plan, reconcile_after
):
    redeem_token(client, PLAN_ID)
    google_play.resources.clear()

    reconcile_after(days=121)

    assert db.session.scalars(select(Purchase)).one().next_check_at is None


@pytest.mark.parametrize(
    ("product_id", "order_id", "expected_credits"),
    [(PACK_ID, "GPA.9", 0), (PLAN_ID, "GPA.1", 0), (PLAN_ID, "GPA.earlier", 60)],
)
def test_voided_order_loses_its_own_credits(
    client, owner, google_play, pack, plan, reconcile_after, product_id, order_id, expected_credits
):
    redeem_token(client, product_id)
    google_play.resources |= {
        "voidedpurchases": {"tokenPagination": {"nextPageToken": "page-2"}},
        "page-2": {"voidedPurchases": [{"purchaseToken": TOKEN, "orderId": order_id}]},
    }

    sweep_voided_payments()
    reconcile_after(days=1)

    assert get_credit_balance(owner.id).total_credits == expected_credits
