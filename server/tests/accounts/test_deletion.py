from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from takelark.database import Base, db
from takelark.files.deletion import REPEAT_PERIOD
from takelark.files.tasks import sweep_files
from tests.fixtures.renders import post_render
from tests.fixtures.shoots import build_asset_request, list_stored_paths, send_parts

# Tables that no cascade from users reaches, each with the reason.
UNOWNED_TABLES = {
    "file_deletions": "Deletes its own row once the files are gone",
    "sign_in_codes": "Deleted by email address",
    "token_revocations": "Deletes its own row once the platform has answered",
}


def is_deleted_with_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def list_nonempty_tables():
    tables = Base.metadata.sorted_tables
    return [table.name for table in tables if db.session.execute(select(table)).first()]


@pytest.fixture
def populated_account(client, owner, shoot_id, exportable_timeline, run_queued_tasks):
    """Adds a brand, a sign-in code, an edit, an export with chunks, and an unfinished upload."""
    client.put("/brand", json={"name": "Rye & Rise"})
    client.post("/auth/code", json={"email": owner.email})
    edit = {"baseVersion": 0, "idempotencyKey": "key", "content": {}}
    client.put(f"/shoots/{shoot_id}/edit", json=edit)
    post_render(client, shoot_id, exportable_timeline)
    send_parts(client, client.post("/assets", json=build_asset_request(shoot_id)).json, bytes(100))
    run_queued_tasks()


def test_every_table_is_deleted_with_its_account(app):
    tables = Base.metadata.sorted_tables

    surviving_names = {table.name for table in tables if not is_deleted_with_user(table)}

    assert surviving_names == UNOWNED_TABLES.keys()


def test_no_row_outlives_the_account(populated_account, client, services):
    client.delete("/account")

    services.clock.advance_time(REPEAT_PERIOD)
    sweep_files()

    assert list_nonempty_tables() == []


def test_no_file_chunk_or_part_outlives_the_account(populated_account, client, settings):
    directory_names = {name for path in list_stored_paths(settings) for name in path.parts}
    assert directory_names >= {"assets", "chunks", "renders"}

    client.delete("/account")
    sweep_files()

    assert list_stored_paths(settings) == []


def test_another_account_keeps_its_data(exportable_asset_id, client, other_client):
    other_client.delete("/account")
    sweep_files()

    asset = client.get(f"/assets/{exportable_asset_id}").json
    assert client.get(asset["sourceUrl"]).status_code == 200


def test_deletion_revokes_the_session(client):
    client.delete("/account")

    response = client.get("/account")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_files_are_deleted_after_a_storage_outage(
    exportable_asset_id, client, services, settings, monkeypatch
):
    with monkeypatch.context() as outage:
        outage.setattr(services.storage, "delete_prefix", Mock(side_effect=ConnectionError))
        client.delete("/account")
        with pytest.raises(ConnectionError):
            sweep_files()

    services.clock.advance_time(timedelta(minutes=10))
    sweep_files()

    assert list_stored_paths(settings) == []


def test_file_that_a_running_job_stores_later_is_deleted(client, owner, services, settings):
    key = f"users/{owner.id}/renders/late/video.mp4"
    client.delete("/account")
    sweep_files()

    services.storage.upload_file(__file__, key)
    services.clock.advance_time(REPEAT_PERIOD)
    sweep_files()

    assert list_stored_paths(settings) == []
