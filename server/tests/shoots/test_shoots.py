import pytest

from takelark.database import db
from takelark.errors import NotFoundError
from takelark.files.tasks import sweep_files
from takelark.ideas.models import Idea
from takelark.shoots import service
from takelark.shoots.models import ShootSource
from takelark.shoots.schemas import ShootRequest
from tests.fixtures.renders import post_render
from tests.fixtures.shoots import (
    build_asset_request,
    create_shoot,
    list_stored_paths,
    record_statements,
    upload_asset,
)


def list_titles(client, **query):
    return [shoot["title"] for shoot in client.get("/shoots", query_string=query).json["items"]]


def count_statements(client, path):
    with record_statements() as statements:
        assert client.get(path).status_code == 200
    return len(statements)


@pytest.fixture
def idea(owner):
    idea = Idea(user_id=owner.id, title="Night shift")
    db.session.add(idea)
    db.session.commit()
    return idea


def test_omitted_fields_keep_their_values(client, shoot_id):
    shoot = client.put(f"/shoots/{shoot_id}", json={"paceWpm": 180}).json

    assert (shoot["title"], shoot["paceWpm"]) == ("Morning bake", 180)


def test_line_breaks_of_a_script_are_normalized(client, shoot_id):
    response = client.put(f"/shoots/{shoot_id}", json={"script": "One.\r\nTwo.\rThree."})

    assert response.json["script"] == "One.\nTwo.\nThree."


@pytest.mark.parametrize(
    "fields",
    [{"paceWpm": 79}, {"paceWpm": 221}, {"title": "a" * 81}, {"script": "a" * 20_001}],
    ids=["slow pace", "fast pace", "long title", "long script"],
)
def test_field_past_its_limit_is_refused(client, shoot_id, fields):
    assert client.put(f"/shoots/{shoot_id}", json=fields).json["fields"].keys() == fields.keys()


def test_new_shoot_inherits_the_pace_that_was_set_last(client, shoot_id):
    create_shoot(client, paceWpm=175)
    client.put(f"/shoots/{shoot_id}", json={"title": "Renamed later"})

    assert client.get(f"/shoots/{create_shoot(client)}").json["paceWpm"] == 175


def test_shoot_carries_its_idea_and_source(client, owner, idea):
    shoot = service.create_shoot(owner.id, ShootRequest(), source=ShootSource.AI, idea_id=idea.id)

    response = client.get(f"/shoots/{shoot.id}").json

    assert (response["source"], response["idea"]["title"]) == ("ai", "Night shift")


def test_idea_of_another_account_is_not_found(other_owner, idea):
    with pytest.raises(NotFoundError):
        service.create_shoot(other_owner.id, ShootRequest(), idea_id=idea.id)


def test_asset_order_may_name_assets_that_arrive_later(client, shoot_id):
    bodies = [build_asset_request(shoot_id, fileName=name) for name in "abc"]
    client.put(f"/shoots/{shoot_id}", json={"assetOrder": [bodies[2]["id"]]})

    for body in bodies:
        client.post("/assets", json=body)

    assets = client.get(f"/shoots/{shoot_id}").json["assets"]
    assert [asset["fileName"] for asset in assets] == ["c", "a", "b"]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_shoot_of_another_account_is_not_found(other_client, shoot_id, method):
    assert other_client.open(f"/shoots/{shoot_id}", method=method, json={}).status_code == 404


def test_list_omits_other_accounts(other_client, shoot_id):
    assert list_titles(other_client) == []


def test_new_shoot_does_not_shift_the_next_page(client):
    for title in "abcd":
        create_shoot(client, title=title)
    cursor = client.get("/shoots?limit=2").json["nextCursor"]

    create_shoot(client, title="e")

    assert list_titles(client, limit=2, cursor=cursor) == ["b", "a"]


def test_last_page_has_no_cursor(client, shoot_id):
    assert client.get("/shoots?limit=1").json["nextCursor"] is None


def test_malformed_cursor_is_refused(client):
    assert client.get("/shoots?cursor=yesterday").status_code == 422


@pytest.mark.parametrize(
    ("filter_name", "expected"),
    [("to_record", ["Planned"]), ("in_progress", ["Planned", "Morning bake"]), ("ready", [])],
)
def test_list_is_filtered_by_status(client, exportable_asset_id, filter_name, expected):
    create_shoot(client, title="Planned", script="Hello.")

    assert list_titles(client, filter=filter_name) == expected


def test_each_list_item_summarizes_its_own_footage(client, ingest_asset, photo_content):
    ingest_asset(photo_content, role="broll")
    take = ingest_asset()
    create_shoot(client)

    items = client.get("/shoots").json["items"]

    summaries = [(item["assetCount"], item["durationMs"], item["thumbnailUrl"]) for item in items]
    assert summaries == [(0, None, None), (2, 2000, take["thumbnailUrl"])]


@pytest.mark.parametrize("path_template", ["/shoots", "/shoots/{}"])
def test_query_count_does_not_grow_with_the_rows(client, shoot_id, path_template):
    upload_asset(client, shoot_id, b"footage")
    expected_count = count_statements(client, path_template.format(shoot_id))

    for _ in range(5):
        upload_asset(client, shoot_id, b"footage")
        upload_asset(client, create_shoot(client), b"footage")

    assert count_statements(client, path_template.format(shoot_id)) == expected_count


def test_deleted_shoot_leaves_no_files(
    client, shoot_id, exportable_timeline, run_queued_tasks, settings
):
    post_render(client, shoot_id, exportable_timeline)
    run_queued_tasks()

    client.delete(f"/shoots/{shoot_id}")
    sweep_files()

    assert (list_titles(client), list_stored_paths(settings)) == ([], [])


def test_refused_deletion_keeps_the_files(client, create_finished_render, schedule_post, settings):
    render = create_finished_render()
    schedule_post("instagram", render=render)
    upload_asset(client, str(render.shoot_id), b"footage")
    expected_paths = list_stored_paths(settings)

    assert client.delete(f"/shoots/{render.shoot_id}").status_code == 409
    sweep_files()

    assert list_stored_paths(settings) == expected_paths
