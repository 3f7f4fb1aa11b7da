from datetime import timedelta

import pytest

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits, get_credit_balance, grant_pack_credits
from takelark.services import get_current_time

# Apple's library passes PyJWT a key type that it has deprecated.
pytestmark = pytest.mark.filterwarnings("ignore:Passing a key that is not a jwt.Key")

STATUS_EXPIRED, STATUS_GRACE_PERIOD, STATUS_REVOKED = 2, 4, 5


def get_epoch_ms(**offset):
    return int((get_current_time() + timedelta(**offset)).timestamp() * 1000)


@pytest.fixture
def pack(app_store, owner):
    app_store.transaction.update(
        transactionId="1001",
        originalTransactionId="1001",
        productId="takelark.pack.20",
        type="Consumable",
        quantity=1,
        appAccountToken=str(owner.id),
    )
    return app_store.transaction


@pytest.fixture
def plan(pack):
    pack.update(
        productId="takelark.plan.monthly",
        type="Auto-Renewable Subscription",
        webOrderLineItemId="1",
        expiresDate=get_epoch_ms(days=30),
    )
    return pack


@pytest.fixture
def redeem_receipt(client, app_store):
    def post_receipt(receipt=None, sender=client, **overrides):
        body = {
            "store": "app_store",
            "productId": app_store.transaction["productId"],
            "receipt": receipt or app_store.sign_payload(app_store.transaction),
        }
        return sender.post("/purchases", json=body | overrides)

    return post_receipt


def test_pack_credits_its_verified_quantity(owner, pack, redeem_receipt):
    pack["quantity"] = 2

    response = redeem_receipt()

    assert response.json == {"state": "paid"}
    assert get_credit_balance(owner.id).pack_credits == 40


def test_credited_pack_is_finished_once(app_store, pack, redeem_receipt, reconcile_after):
    redeem_receipt()

    reconcile_after(minutes=10)
    reconcile_after(days=1)

    assert sum(url.endswith("/transactions/1001/finish") for url in app_store.requested_urls) == 1


def test_concurrent_replays_credit_once(owner, app_store, pack, post_concurrently):
    receipt = app_store.sign_payload(pack)
    body = {"store": "app_store", "productId": pack["productId"], "receipt": receipt}

    responses = post_concurrently([("/purchases", body)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert get_credit_balance(owner.id).pack_credits == 20


def test_receipt_of_another_account_is_refused(other_client, other_owner, pack, redeem_receipt):
    response = redeem_receipt(sender=other_client)

    assert response.json["code"] == "foreign_purchase"
    assert get_credit_balance(other_owner.id).total_credits == 0


def test_receipt_from_an_untrusted_chain_is_refused(pack, untrusted_app_store, redeem_receipt):
    response = redeem_receipt(untrusted_app_store.sign_payload(pack))

    assert response.json["code"] == "invalid_receipt"


def test_malformed_receipt_is_refused(pack, redeem_receipt):
    assert redeem_receipt("not.a.transaction").json["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    "changes",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "takelark.pack.unknown"},
        {"type": "Non-Consumable"},
    ],
)
def test_transaction_of_another_app_environment_or_product_is_refused(
    pack, redeem_receipt, changes
):
    pack.update(changes)

    assert redeem_receipt().json["code"] == "invalid_receipt"


def test_receipt_for_a_different_pack_is_refused(pack, redeem_receipt):
    assert redeem_receipt(productId="takelark.pack.120").json["code"] == "invalid_receipt"


def test_sandbox_receipt_is_read_from_the_sandbox_api(app_store, pack, redeem_receipt):
    pack["environment"] = "Sandbox"

    assert redeem_receipt().json == {"state": "paid"}
    assert "storekit-sandbox" in app_store.requested_urls[0]


def test_receipt_signed_before_a_refund_grants_nothing(owner, app_store, pack, redeem_receipt):
    receipt = app_store.sign_payload(pack)
    pack["revocationDate"] = get_epoch_ms()

    assert redeem_receipt(receipt).json == {"state": "refunded"}
    assert get_credit_balance(owner.id).total_credits == 0


def test_store_outage_is_reported_as_temporary(app_store, pack, redeem_receipt):
    app_store.http_status = 500

    assert redeem_receipt().status_code == 503


def test_pack_refund_stops_at_zero(owner, pack, redeem_receipt, reconcile_after):
    redeem_receipt()
    charge_credits(owner.id, PaidAction.RENDER, "render")
    pack["revocationDate"] = get_epoch_ms()

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).pack_credits == 0


def test_pack_refund_leaves_later_credits(owner, pack, redeem_receipt, reconcile_after):
    redeem_receipt()
    pack["revocationDate"] = get_epoch_ms()
    reconcile_after(days=1)
    grant_pack_credits(owner.id, 7)

    reconcile_after(days=1)

    assert get_credit_balance(owner.id).pack_credits == 7


def test_restore_does_not_refill_the_plan(owner, plan, redeem_receipt):
    redeem_receipt()
    charge_credits(owner.id, PaidAction.RENDER, "render")
    plan["transactionId"] = "1002"

    redeem_receipt()

    assert get_credit_balance(owner.id).plan_credits == 58


def test_renewal_resets_the_plan_to_sixty(owner, plan, redeem_receipt, reconcile_after):
    redeem_receipt()
    charge_credits(owner.id, PaidAction.RENDER, "render")
    plan.update(transactionId="1002", webOrderLineItemId="2", expiresDate=get_epoch_ms(days=60))

    reconcile_after(days=30)

    assert get_credit_balance(owner.id).plan_credits == 60


def test_cancelled_plan_lasts_until_expiry(
    client, app_store, plan, redeem_receipt, reconcile_after
):
    redeem_receipt()
    app_store.renewal["autoRenewStatus"] = 0

    reconcile_after(days=29)

    body = client.get("/credits").json
    assert (body["planCredits"], body["plan"]["willRenew"]) == (60, False)


@pytest.mark.parametrize(
    ("status", "day_count", "expected_reason"),
    [(STATUS_EXPIRED, 30, "plan_expiry"), (STATUS_REVOKED, 1, "store_refund")],
)
def test_ended_plan_loses_its_credits(
    client, app_store, plan, redeem_receipt, reconcile_after, status, day_count, expected_reason
):
    redeem_receipt()
    app_store.subscription_status = status

    reconcile_after(days=day_count)

    body = client.get("/credits").json
    assert (body["planCredits"], body["plan"]) == (0, None)
    assert client.get("/credits/history").json["items"][0]["reason"] == expected_reason


def test_grace_period_keeps_the_balance(owner, app_store, plan, redeem_receipt, reconcile_after):
    redeem_receipt()
    charge_credits(owner.id, PaidAction.RENDER, "render")
    app_store.subscription_status = STATUS_GRACE_PERIOD
    app_store.renewal["gracePeriodExpiresDate"] = get_epoch_ms(days=46)

    reconcile_after(days=31)

    assert get_credit_balance(owner.id).plan_credits == 58
