import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from tests.fixtures.assistant import FakeAssistant, build_shoot, get_future_date

IDEA_ARGUMENTS = {"idempotencyKey": "key-1", "ideas": [{"title": "Crumb shots"}]}


def list_items(client, path):
    return client.get(path).json["items"]


def create_own_idea(client, **changes):
    idea_id = client.post("/ideas", json={"id": str(uuid.uuid4()), "title": "My idea"}).json["id"]
    client.patch(f"/ideas/{idea_id}", json=changes)
    return idea_id


def plan_idea(assistant, idea_id, planned_date):
    entries = [{"ideaId": idea_id, "plannedDate": planned_date}]
    return assistant.call_create_tool("create_calendar_entries", entries=entries)


def get_error_text(result):
    assert result["isError"]
    return result["content"][0]["text"]


def test_idea_is_marked_with_its_assistant(linked_assistant, client):
    linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)

    [idea] = list_items(client, "/ideas")
    assert (idea["source"], idea["category"]) == ("assistant", "From Claude")


def test_shoot_is_marked_with_its_assistant(linked_assistant, client):
    linked_assistant.call_create_tool("create_shoots", shoots=[build_shoot()])

    [shoot] = list_items(client, "/shoots")
    assert (shoot["source"], shoot["assistantName"]) == ("assistant", "Claude")


def test_shoot_is_ready_to_record(linked_assistant, client):
    linked_assistant.call_create_tool("create_shoots", shoots=[build_shoot()])

    [shoot] = list_items(client, "/shoots")
    assert shoot["status"] == "planned"
    assert shoot["script"] == "Good bread takes three days.\nHere is day one."
    assert [shot["scriptLineIndex"] for shot in shoot["shotList"]] == [None, 1]


def test_line_break_inside_a_line_shifts_no_shot(linked_assistant, client):
    shoot = build_shoot(scriptLines=["One\nline.", "Two."])

    linked_assistant.call_create_tool("create_shoots", shoots=[shoot])

    assert list_items(client, "/shoots")[0]["script"] == "One line.\nTwo."


def test_shoot_of_an_existing_idea_leaves_its_text(linked_assistant, client):
    shoot = build_shoot(ideaId=create_own_idea(client))

    linked_assistant.call_create_tool("create_shoots", shoots=[shoot])

    [idea] = list_items(client, "/ideas")
    assert (idea["title"], idea["shootId"]) == ("My idea", list_items(client, "/shoots")[0]["id"])


def test_idea_gets_no_second_shoot(linked_assistant, client):
    shoot = build_shoot(ideaId=create_own_idea(client))

    result = linked_assistant.call_create_tool("create_shoots", shoots=[shoot, shoot])

    assert "already has a shoot" in get_error_text(result)


def test_existing_idea_is_put_on_the_calendar(linked_assistant, client):
    planned_date = get_future_date(3)

    plan_idea(linked_assistant, create_own_idea(client), planned_date)

    assert list_items(client, "/ideas")[0]["plannedDate"] == planned_date


def test_planned_idea_is_not_moved(linked_assistant, client):
    idea_id = create_own_idea(client, plannedDate=get_future_date(3))

    result = plan_idea(linked_assistant, idea_id, get_future_date(9))

    assert "Only the owner can move it" in get_error_text(result)


def test_past_date_is_refused_with_the_current_date(linked_assistant, client):
    result = plan_idea(linked_assistant, create_own_idea(client), get_future_date(-2))

    assert "is in the past. Today is" in get_error_text(result)


def test_dismissed_idea_is_not_restored(linked_assistant, client):
    idea_id = create_own_idea(client, isDismissed=True)

    assert "not found" in get_error_text(plan_idea(linked_assistant, idea_id, get_future_date(3)))


def test_idea_of_another_account_is_not_found(linked_assistant, other_client):
    idea_id = create_own_idea(other_client)

    assert "not found" in get_error_text(plan_idea(linked_assistant, idea_id, get_future_date(3)))


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"title": "a" * 81}, "shoots.1.title: String should have at most 80 characters"),
        ({"title": " "}, "shoots.1.title: String should have at least 1 character"),
        ({"title": "a\x00"}, "shoots.1.title"),
        ({"plannedDate": "Monday"}, "shoots.1.plannedDate"),
        ({"scriptLines": []}, "shoots.1.scriptLines"),
        ({"scriptLines": ["a" * 10_000] * 2}, "at most 20000 characters"),
        ({"scriptLines": ["One line."]}, "scriptLineIndex=1 exceeds the last index"),
        ({"shotList": [{"kind": "main", "description": "You"}] * 101}, "at most 100 items"),
        ({"date": "2027-01-01"}, "shoots.1.date: Extra inputs are not permitted"),
    ],
)
def test_invalid_value_is_named(linked_assistant, fields, expected_text):
    shoots = [build_shoot(), build_shoot(**fields)]

    result = linked_assistant.call_create_tool("create_shoots", shoots=shoots)

    assert expected_text in get_error_text(result)


@pytest.mark.parametrize("item_count", [0, 21])
def test_batch_size_is_limited(linked_assistant, item_count):
    result = linked_assistant.call_create_tool("create_ideas", ideas=[{"title": "A"}] * item_count)

    assert "ideas: List should have" in get_error_text(result)


def test_one_refused_item_saves_nothing(linked_assistant, client):
    shoots = [build_shoot(), build_shoot(ideaId=str(uuid.uuid4())), build_shoot()]

    linked_assistant.call_create_tool("create_shoots", shoots=shoots)

    assert list_items(client, "/shoots") == list_items(client, "/ideas") == []


def test_repeated_key_returns_the_first_result(linked_assistant, client):
    first_result = linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)

    assert linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS) == first_result
    assert len(list_items(client, "/ideas")) == 1


def test_parallel_repeats_create_once(app, linked_assistant, client):
    assistants = [FakeAssistant(FlaskClient(app, app.response_class)) for _ in range(4)]

    def create_ideas(assistant):
        assistant.tokens = linked_assistant.tokens
        return assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)

    with ThreadPoolExecutor(len(assistants)) as executor:
        results = list(executor.map(create_ideas, assistants))

    assert results == [results[0]] * len(assistants)
    assert len(list_items(client, "/ideas")) == 1


def test_repeated_key_with_other_arguments_is_refused(linked_assistant):
    linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)
    other_arguments = IDEA_ARGUMENTS | {"ideas": [{"title": "Another idea"}]}

    result = linked_assistant.call_tool("create_ideas", **other_arguments)

    assert "Send a new key" in get_error_text(result)


def test_key_belongs_to_one_account(linked_assistant, other_client):
    linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)
    linked_assistant.link_account(other_client)

    linked_assistant.call_tool("create_ideas", **IDEA_ARGUMENTS)

    assert len(list_items(other_client, "/ideas")) == 1


def test_create_updates_the_open_app(linked_assistant, owner, emitted_events):
    linked_assistant.call_create_tool("create_shoots", shoots=[build_shoot(), build_shoot()])

    payloads = [payload for user_id, _, payload in emitted_events if user_id == str(owner.id)]
    for query_name in ("ideas", "shoots", "calendar"):
        assert {"queryKey": [query_name]} in payloads
    assert payloads[-1] == {"message": "Claude added 2 shoots", "linkPath": "/home"}
