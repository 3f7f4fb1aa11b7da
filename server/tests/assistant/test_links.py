import pytest
from sqlalchemy import select

from takelark.assistant.links import REFRESH_TOKEN_LIFETIME
from takelark.assistant.models import AssistantLink
from takelark.assistant.tasks import RETENTION_PERIODS, sweep_assistant_records
from takelark.database import db
from tests.fixtures.assistant import (
    CHATGPT_REDIRECT_URI,
    FakeAssistant,
    create_connector_code,
    list_links,
)

MODELS = [AssistantLink, *RETENTION_PERIODS]


def revoke_newest_link(client):
    client.delete(f"/connector/links/{list_links(client)[0]['id']}")


def populate_tables(assistant, client):
    assistant.call_create_tool("create_ideas", ideas=[{"title": "Crumb shots"}])
    create_connector_code(client)


def list_populated_models():
    return [model for model in MODELS if db.session.scalar(select(model.id))]


def test_new_link_is_listed_as_unused(linked_assistant, client):
    [link] = list_links(client)

    assert (link["name"], link["lastUsedAt"]) == ("Claude", None)


def test_new_link_is_announced(assistant, client, owner, emitted_events):
    assistant.link_account(client)

    notice = {"message": "Claude is connected", "linkPath": "/connections"}
    assert emitted_events[-2:] == [
        (str(owner.id), "change", {"queryKey": ["connector"]}),
        (str(owner.id), "notice", notice),
    ]


def test_tool_call_records_the_last_use(linked_assistant, client):
    linked_assistant.call_tool("list_ideas")

    assert list_links(client)[0]["lastUsedAt"] is not None


def test_revoke_refuses_the_next_call(linked_assistant, client):
    revoke_newest_link(client)

    response = linked_assistant.send_request("tools/list")

    assert (response.status_code, response.www_authenticate["error"]) == (401, "invalid_token")


def test_revoke_refuses_the_next_refresh(linked_assistant, client):
    revoke_newest_link(client)

    assert linked_assistant.refresh_tokens().json["error"] == "invalid_grant"


def test_revoke_leaves_the_other_links(linked_assistant, anonymous_client, client):
    FakeAssistant(anonymous_client, CHATGPT_REDIRECT_URI).link_account(client)

    revoke_newest_link(client)

    assert [link["name"] for link in list_links(client)] == ["Claude"]
    assert linked_assistant.has_access()


def test_another_account_sees_no_link(linked_assistant, other_client):
    assert list_links(other_client) == []


def test_another_account_cannot_revoke(linked_assistant, client, other_client):
    link_id = list_links(client)[0]["id"]

    assert other_client.delete(f"/connector/links/{link_id}").status_code == 404


@pytest.mark.parametrize("token_type", ["access_token", "refresh_token"])
def test_assistant_can_unlink_itself(linked_assistant, anonymous_client, client, token_type):
    form = {"client_id": linked_assistant.client_id, "token": linked_assistant.tokens[token_type]}

    anonymous_client.post("/oauth/revoke", data=form)

    assert list_links(client) == []


def test_account_deletion_removes_every_row(linked_assistant, client):
    populate_tables(linked_assistant, client)

    client.delete("/account")

    assert list_populated_models() == []


def test_sweep_keeps_current_rows(linked_assistant, client):
    populate_tables(linked_assistant, client)

    sweep_assistant_records()

    assert list_populated_models() == MODELS


def test_sweep_deletes_expired_rows(linked_assistant, client, services):
    populate_tables(linked_assistant, client)
    services.clock.advance_time(REFRESH_TOKEN_LIFETIME)

    sweep_assistant_records()

    assert list_populated_models() == []
