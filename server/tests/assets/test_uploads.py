import random
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from flask.testing import FlaskClient

from takelark.assets.models import Asset
from takelark.assets.tasks import delete_abandoned_assets
from takelark.assets.uploads import PART_SIZE_BYTES
from takelark.database import db
from takelark.files.tasks import sweep_files
from tests.fixtures.shoots import build_asset_request, list_stored_paths, send_parts, upload_asset

CONTENT = random.Random(1).randbytes(PART_SIZE_BYTES + 10)


@pytest.fixture
def body(shoot_id):
    return build_asset_request(shoot_id, sizeBytes=len(CONTENT))


@pytest.fixture
def upload(client, body):
    return client.post("/assets", json=body).json


@pytest.fixture
def interrupted_upload(client, upload):
    send_parts(client, {**upload, "parts": upload["parts"][:1]}, CONTENT)


def test_asset_appears_in_its_shoot_while_it_uploads(client, shoot_id, upload):
    (asset,) = client.get(f"/shoots/{shoot_id}").json["assets"]

    assert asset["state"] == "uploading"


def test_resume_lists_only_the_missing_parts(client, body, interrupted_upload):
    parts = client.post("/assets", json=body).json["parts"]

    assert [(part["partNumber"], part["sizeBytes"]) for part in parts] == [(2, 10)]


def test_resumed_upload_stores_the_whole_file(client, body, interrupted_upload, services):
    send_parts(client, client.post("/assets", json=body).json, CONTENT)

    asset = client.post(f"/assets/{body['id']}/complete").json

    assert services.storage.read_range(asset["storageKey"], 0, 2 * len(CONTENT)) == CONTENT


def test_upload_with_a_missing_part_cannot_complete(client, body, interrupted_upload):
    assert client.post(f"/assets/{body['id']}/complete").json["code"] == "upload_incomplete"


def test_repeated_completion_adds_no_second_job(client, body, upload):
    send_parts(client, upload, CONTENT)

    statuses = [client.post(f"/assets/{body['id']}/complete").status_code for _ in range(2)]

    assert (statuses, len(db.session.get(Asset, body["id"]).jobs)) == ([200, 200], 1)


def test_completion_recovers_when_only_storage_recorded_it(client, body, upload, services):
    send_parts(client, upload, CONTENT)
    key, upload_id = upload["storageKey"], db.session.get(Asset, body["id"]).upload_id
    services.storage.complete_upload(key, upload_id, services.storage.list_parts(key, upload_id))

    assert client.post("/assets", json=body).json["parts"] == []
    assert client.post(f"/assets/{body['id']}/complete").json["state"] == "processing"


def test_upload_that_storage_aborted_starts_again(client, body, interrupted_upload, services):
    services.storage.delete_prefix("users/")

    send_parts(client, client.post("/assets", json=body).json, CONTENT)

    assert client.post(f"/assets/{body['id']}/complete").status_code == 200


def test_resume_keeps_later_changes(client, body, upload):
    client.patch(f"/assets/{body['id']}", json={"role": "broll"})

    assert client.post("/assets", json=body).json["asset"]["role"] == "broll"


def test_concurrent_retries_create_one_asset(app, client, body):
    def create_asset(_index):
        return FlaskClient(app).post("/assets", json=body, environ_base=client.environ_base).json

    with ThreadPoolExecutor(4) as executor:
        storage_keys = {upload["storageKey"] for upload in executor.map(create_asset, range(4))}

    assert len(storage_keys) == 1


def test_file_name_and_mime_do_not_reach_the_storage_key(client, body):
    upload = client.post("/assets", json={**body, "fileName": "../a.html", "mime": "text/html"})

    assert upload.json["storageKey"].endswith("/original")


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"sizeBytes": 0}, "empty"),
        ({"sizeBytes": 4 * 1024**3 + 1}, "4 GB"),
        ({"sizeBytes": 100 * 1024**2 + 1, "kind": "photo"}, "100 MB"),
    ],
)
def test_size_outside_the_limits_is_refused(client, body, fields, expected_text):
    assert expected_text in client.post("/assets", json={**body, **fields}).json["message"]


def test_shoot_refuses_an_asset_past_its_limit(client, shoot_id, upload, monkeypatch):
    monkeypatch.setattr("takelark.assets.limits.MAX_ASSET_COUNT", 1)

    response = client.post("/assets", json=build_asset_request(shoot_id))

    assert response.json["code"] == "too_many_assets"


def test_footage_needs_a_shoot(client, body):
    assert client.post("/assets", json={**body, "shootId": None}).status_code == 422


def test_shoot_of_another_account_is_not_found(other_client, body):
    assert other_client.post("/assets", json=body).status_code == 404


def test_upload_of_another_account_cannot_be_resumed(other_client, body, upload):
    response = other_client.post("/assets", json=build_asset_request(None, id=body["id"]))

    assert response.status_code == 404


def test_deleted_asset_leaves_no_files(client, ingest_asset, settings):
    client.delete(f"/assets/{ingest_asset()['id']}")
    sweep_files()

    assert list_stored_paths(settings) == []


def test_pending_deletion_spares_a_new_upload_with_the_same_id(client, shoot_id, settings):
    asset_id = upload_asset(client, shoot_id, b"first")
    client.delete(f"/assets/{asset_id}")
    upload_asset(client, shoot_id, b"second", id=asset_id)

    sweep_files()

    assert [path.read_bytes() for path in list_stored_paths(settings)] == [b"second"]


def test_abandoned_upload_is_deleted(client, body, interrupted_upload, services, settings):
    services.clock.advance_time(timedelta(days=8))

    delete_abandoned_assets()
    sweep_files()

    assert client.get(f"/assets/{body['id']}").status_code == 404
    assert list_stored_paths(settings) == []


def test_resumed_upload_is_not_abandoned(client, body, upload, services):
    services.clock.advance_time(timedelta(days=8))
    client.post("/assets", json=body)

    delete_abandoned_assets()

    assert client.get(f"/assets/{body['id']}").status_code == 200


def test_only_unused_logos_are_deleted(client, shoot_id, services):
    unused_id, logo_id = (upload_asset(client, None, b"logo") for _ in range(2))
    footage_id = upload_asset(client, shoot_id, b"footage")
    client.put("/brand", json={"name": "Rye & Rise", "logoAssetId": logo_id})
    services.clock.advance_time(timedelta(days=8))

    delete_abandoned_assets()

    responses = [client.get(f"/assets/{asset_id}") for asset_id in (unused_id, logo_id, footage_id)]
    assert [response.status_code for response in responses] == [404, 200, 200]
