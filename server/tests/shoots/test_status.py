import pytest

from tests.fixtures.renders import post_render
from tests.fixtures.shoots import build_asset_request, upload_asset


@pytest.fixture
def get_status(client, shoot_id):
    return lambda: client.get(f"/shoots/{shoot_id}").json["status"]


def test_shoot_with_a_blank_script_is_empty_and_has_no_shot_list(client, shoot_id):
    fields = {"script": " \n", "shotList": [{"kind": "main", "description": "At the oven"}]}

    shoot = client.put(f"/shoots/{shoot_id}", json=fields).json

    assert (shoot["status"], shoot["shotList"]) == ("empty", [])


def test_script_makes_the_shoot_planned(client, shoot_id):
    assert client.put(f"/shoots/{shoot_id}", json={"script": "Hi."}).json["status"] == "planned"


def test_uploading_take_makes_the_shoot_recording(client, shoot_id, get_status):
    client.post("/assets", json=build_asset_request(shoot_id, kind="take"))

    assert get_status() == "recording"


def test_take_under_review_leaves_the_shoot_recording(ingest_asset, get_status):
    ingest_asset(kind="take", isKept=False)

    assert get_status() == "recording"


def test_uploaded_footage_makes_the_shoot_processing(client, shoot_id, get_status):
    upload_asset(client, shoot_id, b"footage")

    assert get_status() == "processing"


def test_transcribed_footage_makes_the_shoot_editable(ingest_asset, get_status):
    ingest_asset()

    assert get_status() == "editable"


def test_unreadable_footage_alone_makes_the_shoot_failed(ingest_asset, get_status):
    ingest_asset(b"not a video")

    assert get_status() == "failed"


def test_unreadable_footage_does_not_block_the_rest(exportable_asset_id, ingest_asset, get_status):
    ingest_asset(b"not a video")

    assert get_status() == "editable"


@pytest.mark.parametrize(("is_recap", "expected"), [(True, "editable"), (False, "planned")])
def test_broll_photos_suffice_only_for_a_recap(
    client, shoot_id, ingest_asset, photo_content, is_recap, expected
):
    ingest_asset(photo_content, kind="photo", role="broll")

    response = client.put(f"/shoots/{shoot_id}", json={"isRecap": is_recap})

    assert response.json["status"] == expected


def test_export_makes_the_shoot_rendering_then_ready(
    client, shoot_id, exportable_timeline, run_queued_tasks, get_status
):
    post_render(client, shoot_id, exportable_timeline)
    assert get_status() == "rendering"

    run_queued_tasks()

    assert get_status() == "ready"
