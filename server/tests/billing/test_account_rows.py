"""No row outlives its account. These tests read the migrated database, so they cover new tables."""

import uuid

from sqlalchemy import func, inspect, select, table

from takelark.database import db

# Tables whose rows belong to no account.
UNOWNED_TABLES = {"alembic_version"}


def is_deleted_with_account(inspector, table_name):
    """Return whether a chain of required, cascading foreign keys leads to the users table."""
    required_columns = {
        column["name"] for column in inspector.get_columns(table_name) if not column["nullable"]
    }
    return table_name == "users" or any(
        key["options"].get("ondelete") == "CASCADE"
        and required_columns.issuperset(key["constrained_columns"])
        and is_deleted_with_account(inspector, key["referred_table"])
        for key in inspector.get_foreign_keys(table_name)
    )


def list_filled_tables():
    names = set(inspect(db.engine).get_table_names()) - UNOWNED_TABLES
    return {
        name for name in names if db.session.scalar(select(func.count()).select_from(table(name)))
    }


def test_every_table_cascades_from_its_account(app):
    inspector = inspect(db.engine)

    names = {
        name for name in inspector.get_table_names() if not is_deleted_with_account(inspector, name)
    }

    assert names == UNOWNED_TABLES


def test_deleting_the_account_removes_its_purchases_and_ideas(
    client, writing_owner, run_queued_tasks
):
    order = {"accountId": str(writing_owner.id), "productId": "takelark.plan.monthly"}
    receipt = client.post("/dev/store/orders", json=order).json
    client.post("/purchases", json={"store": "app_store", **order, **receipt})
    client.post("/idea-batches", json={"id": str(uuid.uuid4())})
    run_queued_tasks()
    assert list_filled_tables() >= {
        "purchases",
        "plan_periods",
        "credit_entries",
        "ideas",
        "writing_jobs",
    }

    client.delete("/account")

    assert list_filled_tables() == set()
