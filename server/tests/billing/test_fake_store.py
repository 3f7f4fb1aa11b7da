import pytest
from sqlalchemy import select

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits, get_credit_balance
from takelark.billing.models import Purchase
from takelark.database import db


@pytest.fixture
def plan_transaction(client, owner):
    order = {"accountId": str(owner.id), "productId": "takelark.plan.monthly"}
    receipt = client.post("/dev/store/orders", json=order).json["receipt"]
    transaction = {"store": "app_store", "productId": order["productId"], "receipt": receipt}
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
