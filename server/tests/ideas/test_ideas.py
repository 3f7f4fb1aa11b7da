import uuid

import pytest

from takelark.billing.ledger import get_credit_balance
from tests.fixtures.shoots import record_statements

pytestmark = pytest.mark.usefixtures("writing_owner")


def add_idea(client, title="Why we close on Mondays"):
    return client.post("/ideas", json={"id": str(uuid.uuid4()), "title": title})


def request_batch(client, **fields):
    return client.post("/idea-batches", json={"id": str(uuid.uuid4()), **fields})


def list_titles(client):
    return [idea["title"] for idea in client.get("/ideas").json["items"]]


def build_reply(*titles):
    return {"ideas": [{"category": "Tip", "title": text, "summary": "Say it."} for text in titles]}


def test_batch_adds_five_ideas_for_one_credit(client, owner, run_queued_tasks):
    request_batch(client)
    run_queued_tasks()

    assert len(list_titles(client)) == 5
    assert get_credit_balance(owner.id).total_credits == 4


def test_batch_keeps_the_order_of_the_writer(client, server_model, run_queued_tasks):
    server_model.add_reply(build_reply(*"VWXYZ"))

    request_batch(client)
    run_queued_tasks()

    assert list_titles(client) == list("VWXYZ")


def test_prompt_holds_the_topic_and_dismissed_ideas(client, server_model, run_queued_tasks):
    client.patch(f"/ideas/{add_idea(client, 'Crust').json['id']}", json={"isDismissed": True})
    server_model.add_reply(build_reply(*"VWXYZ"))

    request_batch(client, topic="Easter")
    run_queued_tasks()

    inputs = server_model.get_inputs(0)
    assert (inputs["topic"], inputs["earlier_titles"]) == ("Easter", ["Crust"])


def test_repeated_title_is_replaced(client, server_model, run_queued_tasks):
    add_idea(client, "The crust test")
    server_model.add_reply(build_reply("Crust test!", *"BCDE"))
    server_model.add_reply(build_reply(*"EFGHI"))

    request_batch(client)
    run_queued_tasks()

    assert list_titles(client) == [*"BCDEF", "The crust test"]


def test_short_batch_is_free(client, owner, server_model, run_queued_tasks):
    for _ in range(3):
        server_model.add_reply(build_reply(*"XXXYY"))

    request_batch(client)
    run_queued_tasks()

    assert list_titles(client) == ["X", "Y"]
    assert get_credit_balance(owner.id).total_credits == 5


def test_second_tap_joins_the_batch_in_progress(client, owner):
    first_job, second_job = request_batch(client).json, request_batch(client).json

    assert first_job["id"] == second_job["id"]
    assert get_credit_balance(owner.id).total_credits == 4


def test_replay_of_a_finished_batch_adds_nothing(client, owner, run_queued_tasks):
    job_id = request_batch(client).json["id"]
    run_queued_tasks()

    request_batch(client, id=job_id)
    run_queued_tasks()

    assert len(list_titles(client)) == 5
    assert get_credit_balance(owner.id).total_credits == 4


def test_server_without_a_writer_charges_nothing(client, owner, services, monkeypatch):
    monkeypatch.setattr(services, "script_writer", None)

    assert request_batch(client).json["code"] == "writing_unavailable"
    assert get_credit_balance(owner.id).total_credits == 5


def test_own_idea_is_free(client, owner):
    assert add_idea(client).json["source"] == "user"
    assert get_credit_balance(owner.id).total_credits == 5


def test_pasted_title_becomes_one_line(client):
    assert add_idea(client, " Crème\nbrûlée 🍮 ").json["title"] == "Crème brûlée 🍮"


@pytest.mark.parametrize("title", ["", "  ", "x" * 81, "nul\x00", None])
def test_invalid_title_is_refused(client, title):
    assert "title" in add_idea(client, title).json["fields"]


def test_dismissed_idea_leaves_the_list(client):
    client.patch(f"/ideas/{add_idea(client).json['id']}", json={"isDismissed": True})

    assert list_titles(client) == []


def test_patch_changes_only_the_given_fields(client):
    idea = add_idea(client).json

    response = client.patch(f"/ideas/{idea['id']}", json={"plannedDate": "2030-03-01"})

    assert response.json == idea | {"plannedDate": "2030-03-01"}


def test_null_planned_date_clears_it(client):
    path = f"/ideas/{add_idea(client).json['id']}"
    client.patch(path, json={"plannedDate": "2030-03-01"})

    assert client.patch(path, json={"plannedDate": None}).json["plannedDate"] is None


def test_records_of_another_account_are_not_found(client, other_client):
    idea_id, job_id = add_idea(client).json["id"], request_batch(client).json["id"]

    responses = [
        other_client.patch(f"/ideas/{idea_id}", json={"isDismissed": True}),
        other_client.post("/ideas", json={"id": idea_id, "title": "Mine"}),
        other_client.post(f"/ideas/{idea_id}/shoot"),
        other_client.get(f"/writing-jobs/{job_id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_list_takes_the_same_number_of_queries_for_any_size(client):
    statement_counts = []
    for idea_count in (1, 10):
        for _ in range(idea_count):
            add_idea(client)
        with record_statements() as statements:
            client.get("/ideas")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
