import uuid

import pytest
from werkzeug import Response

from takelark.billing.ledger import get_credit_balance
from takelark.ideas.tasks import sweep_writing_jobs
from takelark.jobs import SWEEP_INTERVAL
from tests.fixtures.shoots import create_shoot

pytestmark = pytest.mark.usefixtures("writing_owner")

SCRIPT = """This loaf takes three days to make.

On day one we feed the starter.
On day two we mix and fold the dough.
Come by before ten and try a slice."""


@pytest.fixture
def make_shoot_path(client):
    idea = client.post("/ideas", json={"id": str(uuid.uuid4()), "title": "Slow bread"}).json
    return f"/ideas/{idea['id']}/shoot"


@pytest.fixture
def finish_job(client, run_queued_tasks):
    def run_job(path, **fields):
        job = client.post(path, json={"id": str(uuid.uuid4()), **fields}).json
        run_queued_tasks()
        return client.get(f"/writing-jobs/{job['id']}").json

    return run_job


def test_each_broll_shot_names_its_script_line(
    client, make_shoot_path, server_model, run_queued_tasks
):
    text = "We mix, fold and chill the dough overnight, and then it meets a very hot oven."
    lines = [{"text": text, "broll": broll} for broll in (None, "Dough", None, "Oven", None)]
    server_model.add_reply({"main_shot": "At the counter", "lines": lines})

    shoot_id = client.post(make_shoot_path).json["shootId"]
    run_queued_tasks()

    assert client.get(f"/shoots/{shoot_id}").json["shotList"] == [
        {"kind": "main", "description": "At the counter", "scriptLineIndex": None},
        {"kind": "broll", "description": "Dough", "scriptLineIndex": 1},
        {"kind": "broll", "description": "Oven", "scriptLineIndex": 3},
    ]


def test_concurrent_make_shoot_charges_once(owner, make_shoot_path, post_concurrently):
    responses = post_concurrently([(make_shoot_path, None)] * 4)

    assert len({response.json["shootId"] for response in responses}) == 1
    assert get_credit_balance(owner.id).total_credits == 4


def test_make_shoot_without_credits_creates_nothing(client, owner, make_shoot_path):
    client.post("/dev/store/credits", json={"userId": str(owner.id), "count": 0})

    assert client.post(make_shoot_path).status_code == 402
    assert client.get("/shoots").json["items"] == []


def test_make_shoot_without_a_writer_is_free(client, owner, services, make_shoot_path, monkeypatch):
    monkeypatch.setattr(services, "script_writer", None)

    shoot_id = client.post(make_shoot_path).json["shootId"]

    assert client.get(f"/shoots/{shoot_id}").json["title"] == "Slow bread"
    assert get_credit_balance(owner.id).total_credits == 5


def test_lost_message_is_swept(client, services, make_shoot_path, queued_tasks, run_queued_tasks):
    shoot_id = client.post(make_shoot_path).json["shootId"]
    queued_tasks.clear()
    services.clock.advance_time(SWEEP_INTERVAL)

    sweep_writing_jobs()
    run_queued_tasks()

    assert client.get(f"/shoots/{shoot_id}").json["status"] == "planned"


def test_failed_script_is_refunded(client, owner, server_model, finish_job):
    server_model.responses.append(Response(status=400))

    job = finish_job(f"/shoots/{create_shoot(client)}/script", title="Slow bread")

    assert (job["state"], job["error"]) == ("failed", "We couldn't write that. Please try again.")
    assert get_credit_balance(owner.id).total_credits == 5


def test_script_typed_during_the_job_is_kept(client, owner, make_shoot_path, run_queued_tasks):
    shoot_id = client.post(make_shoot_path).json["shootId"]
    client.put(f"/shoots/{shoot_id}", json={"script": "My own words."})

    run_queued_tasks()

    assert client.get(f"/shoots/{shoot_id}").json["script"] == "My own words."
    assert get_credit_balance(owner.id).total_credits == 5


def test_shoot_deleted_during_the_job_is_refunded(client, owner, make_shoot_path, run_queued_tasks):
    client.delete(f"/shoots/{client.post(make_shoot_path).json['shootId']}")

    run_queued_tasks()

    assert get_credit_balance(owner.id).total_credits == 5


def test_write_script_titles_an_empty_shoot(client, finish_job):
    shoot_id = create_shoot(client)

    finish_job(f"/shoots/{shoot_id}/script", title="Slow bread")

    shoot = client.get(f"/shoots/{shoot_id}").json
    assert (shoot["title"], shoot["status"]) == ("Slow bread", "planned")


@pytest.mark.parametrize(
    ("script", "resource", "fields", "expected_code"),
    [
        (SCRIPT, "script", {"title": "Bread"}, "script_exists"),
        ("", "rewrites", {"goal": "new_hook"}, "script_required"),
        ("Hello there.", "rewrites", {"goal": "shorter"}, "script_too_short"),
    ],
)
def test_request_that_does_not_suit_the_script_is_free(
    client, owner, script, resource, fields, expected_code
):
    path = f"/shoots/{create_shoot(client, script=script)}/{resource}"

    response = client.post(path, json={"id": str(uuid.uuid4()), **fields})

    assert response.json["code"] == expected_code
    assert get_credit_balance(owner.id).total_credits == 5


def test_rewrite_costs_one_credit_and_leaves_the_shoot(client, owner, finish_job):
    shoot_id = create_shoot(client, script=SCRIPT)

    job = finish_job(f"/shoots/{shoot_id}/rewrites", goal="shorter")

    assert len(job["rewrite"]["script"].split()) < len(SCRIPT.split())
    assert client.get(f"/shoots/{shoot_id}").json["script"] == SCRIPT
    assert get_credit_balance(owner.id).total_credits == 4


def test_rewrite_maps_each_old_line_to_the_nearest_new_one(client, server_model, finish_job):
    lines = [{"text": "Short.", "source_index": index} for index in (0, 2, 3)]
    server_model.add_reply({"lines": lines})

    job = finish_job(f"/shoots/{create_shoot(client, script=SCRIPT)}/rewrites", goal="shorter")

    assert job["rewrite"]["lineIndexes"] == [0, 0, 1, 1, 2]


def test_captions_are_free_and_differ_by_platform(client, owner, finish_job):
    path = f"/shoots/{create_shoot(client, script=SCRIPT)}/captions"

    captions = finish_job(path, platforms=["tiktok", "linkedin"])["captions"]

    assert captions["tiktok"] != captions["linkedin"]
    assert get_credit_balance(owner.id).total_credits == 5


def test_captions_use_the_transcript_without_a_script(shoot_id, ingest_asset, finish_job):
    ingest_asset(isKept=True)

    job = finish_job(f"/shoots/{shoot_id}/captions", platforms=["tiktok"])

    assert job["captions"]["tiktok"].startswith("Fresh bread every morning.")
