import pytest
from sqlalchemy import select

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits, get_credit_balance
from takelark.billing.models import Purchase
from takelark.database import db

ENTITLEMENTS_PATH = "/dev/store/entitlements?customerId=customer"


def create_transaction(client, owner, product_id):
    order = {"customerId": "customer", "accountId": str(owner.id), "productId": product_id}
    return {"store": "app_store", **client.post("/dev/store/orders", json=order).json}


@pytest.fixture
def plan_transaction(client, owner):
    transaction = create_transaction(client, owner, "takelark.plan.monthly")
    assert client.post("/purchases", json=transaction).json == {"state": "paid"}
    return transaction


def test_plan_renews_each_period(owner, plan_transaction, reconcile_after):
    charge_credits(owner.id, PaidAction.RENDER, "render")

    reconcile_after(days=30)

    assert get_credit_balance(owner.id).plan_credits == 60


def test_receipt_of_a_deleted_account_cannot_be_reused(client, other_client, plan_transaction):
    client.delete("/account")

    response = other_client.post("/purchases", json=plan_transaction)

    assert response.json["code"] == "foreign_purchase"
    assert db.session.scalars(select(Purchase)).all() == []


def test_pack_is_an_entitlement_until_it_is_credited(client, owner, run_queued_tasks):
    transaction = create_transaction(client, owner, "takelark.pack.20")
    assert len(client.get(ENTITLEMENTS_PATH).json) == 1

    client.post("/purchases", json=transaction)
    run_queued_tasks()

    assert client.get(ENTITLEMENTS_PATH).json == []
