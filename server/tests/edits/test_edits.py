import json
import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from tests.fixtures.shoots import create_shoot


def build_save_request(base_version, content):
    return {"baseVersion": base_version, "idempotencyKey": str(uuid.uuid4()), "content": content}


@pytest.fixture
def edit_path(shoot_id):
    return f"/shoots/{shoot_id}/edit"


def test_shoot_without_an_edit_has_version_zero(client, edit_path):
    edit = client.get(edit_path).json

    assert (edit["version"], edit["content"]) == (0, None)


def test_each_save_makes_the_next_version(client, edit_path):
    client.put(edit_path, json=build_save_request(0, {"layout": "hook"}))
    client.put(edit_path, json=build_save_request(1, {"layout": "none"}))

    edit = client.get(edit_path).json
    assert (edit["version"], edit["content"]) == (2, {"layout": "none"})


def test_replay_gets_the_first_answer(client, edit_path):
    body = build_save_request(0, {})
    first_response = client.put(edit_path, json=body)

    replay_response = client.put(edit_path, json=body)

    assert (replay_response.status_code, replay_response.json) == (200, first_response.json)


def test_stale_base_is_a_conflict_and_changes_nothing(client, edit_path):
    client.put(edit_path, json=build_save_request(0, {"phone": 1}))

    response = client.put(edit_path, json=build_save_request(0, {"phone": 2}))

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")
    assert client.get(edit_path).json["content"] == {"phone": 1}


def test_one_of_several_concurrent_saves_wins(app, client, edit_path):
    def save_edit(index):
        body = build_save_request(0, {"phone": index})
        return FlaskClient(app).put(edit_path, json=body, environ_base=client.environ_base)

    with ThreadPoolExecutor(4) as executor:
        statuses = [response.status_code for response in executor.map(save_edit, range(4))]

    assert sorted(statuses) == [200, 409, 409, 409]


def test_any_text_is_stored_unchanged(client, edit_path):
    # Includes NUL and half of a surrogate pair, which a truncated emoji leaves.
    content = {"text": "{\\b1} 100% café 🥖 \0 \ud83e"}

    client.put(edit_path, json=build_save_request(0, content))

    assert client.get(edit_path).json["content"] == content


@pytest.mark.parametrize("value", [float("nan"), json.loads("[" * 300 + "]" * 300)])
def test_content_that_could_not_be_returned_is_refused(client, edit_path, value):
    response = client.put(edit_path, json=build_save_request(0, {"scale": value}))

    assert response.status_code == 422


def test_new_shoot_is_offered_the_last_saved_edit(client, edit_path):
    client.put(edit_path, json=build_save_request(0, {"style": "karaoke"}))

    edit = client.get(f"/shoots/{create_shoot(client)}/edit").json

    assert edit["previousContent"] == {"style": "karaoke"}


def test_another_account_is_not_offered_the_edit(client, other_client, edit_path):
    client.put(edit_path, json=build_save_request(0, {"style": "karaoke"}))

    edit = other_client.get(f"/shoots/{create_shoot(other_client)}/edit").json

    assert edit["previousContent"] is None


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_edit_of_another_account_is_not_found(other_client, edit_path, method):
    response = other_client.open(edit_path, method=method, json=build_save_request(0, {}))

    assert response.status_code == 404
