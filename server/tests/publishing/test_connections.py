import pytest
from sqlalchemy import select

from takelark.connections.models import SocialAccount
from takelark.database import db
from takelark.integrations.publishers.interface import Platform
from tests.fixtures.publishing import (
    advance_clock,
    complete_connection,
    connect_account,
    get_social_account,
    get_stored_access_token,
    obtain_return_token,
    parse_query,
    submit_consent,
)

pytestmark = pytest.mark.usefixtures("platform_transport")


@pytest.mark.parametrize(
    ("platform", "expected_handle"),
    [
        ("instagram", "@ryeandrise"),
        ("tiktok", "@ryeandrise"),
        ("youtube", "Rye & Rise"),
        ("linkedin", "Maya Okafor"),
        ("facebook", "Rye & Rise"),
    ],
)
def test_consent_connects_an_active_account(client, platform, expected_handle):
    connect_account(client, platform)

    account = get_social_account(client, platform)
    assert (account["handle"], account["status"]) == (expected_handle, "active")


def test_callback_returns_to_the_app_without_the_plain_code(client):
    callback_url = submit_consent(client, "instagram")

    location = client.get(callback_url).location

    assert location.startswith("takelark://connections?")
    assert parse_query(callback_url)["code"] not in location


def test_state_works_once(client):
    callback_url = submit_consent(client, "instagram")
    client.get(callback_url)

    assert parse_query(client.get(callback_url).location)["error"] == "expired"


def test_state_expires(client):
    callback_url = submit_consent(client, "instagram")
    advance_clock(minutes=31)

    assert parse_query(client.get(callback_url).location)["error"] == "expired"


def test_malformed_state_returns_to_the_app_with_an_error(client):
    response = client.get("/connections/tiktok/callback?state=%00&code=1")

    assert parse_query(response.location)["error"] == "expired"


def test_declined_consent_returns_to_the_app_with_an_error(client):
    callback_url = submit_consent(client, "youtube", decision="deny")

    assert parse_query(client.get(callback_url).location)["error"] == "declined"


def test_another_owner_cannot_complete_the_connection(client, other_client):
    token = obtain_return_token(client, "instagram")

    response = other_client.post("/connections/complete", json={"token": token})

    assert response.json["code"] == "attempt_expired"
    assert db.session.scalars(select(SocialAccount)).all() == []


def test_return_token_works_once(client):
    body = {"token": obtain_return_token(client, "instagram")}
    client.post("/connections/complete", json=body)

    assert client.post("/connections/complete", json=body).json["code"] == "attempt_expired"


@pytest.mark.parametrize("platform", list(Platform))
def test_declined_scope_refuses_the_connection(client, platform):
    response = complete_connection(client, platform, scope=["profile"])

    assert response.json["message"].startswith("We need your permission to post.")


def test_google_account_without_a_channel_is_refused(client):
    response = complete_connection(client, "youtube", username="nochannel")

    assert "no YouTube channel" in response.json["message"]


def test_facebook_offers_the_pages_that_the_owner_can_post_to(client):
    token = obtain_return_token(client, "facebook")

    choices = client.post("/connections/complete", json={"token": token}).json["choices"]

    assert choices == [
        {"remoteId": "0", "handle": "Rye & Rise"},
        {"remoteId": "2", "handle": "Rye & Rise Catering"},
    ]


def test_chosen_facebook_page_is_connected(client):
    token = obtain_return_token(client, "facebook")
    client.post("/connections/complete", json={"token": token})

    client.post("/connections/complete", json={"token": token, "remoteId": "2"})

    assert get_social_account(client, "facebook")["handle"] == "Rye & Rise Catering"


def test_reconnecting_as_a_different_account_is_refused(client):
    connect_account(client, "instagram")

    response = complete_connection(client, "instagram", username="someoneelse")

    assert response.json["code"] == "different_account"


def test_tokens_are_stored_encrypted(client):
    connect_account(client, "tiktok")

    assert get_stored_access_token() not in db.session.scalar(
        select(SocialAccount.encrypted_tokens)
    )


def test_another_owner_cannot_disconnect_the_account(client, other_client):
    account_id = connect_account(client, "instagram")

    assert other_client.delete(f"/connections/{account_id}").status_code == 404


def test_platform_without_credentials_is_unavailable(client, services):
    del services.publishers["tiktok"]

    connections = client.get("/connections").json["items"]

    assert [item["platform"] for item in connections if not item["isAvailable"]] == ["tiktok"]
    assert client.post("/connections/start", json={"platform": "tiktok"}).status_code == 409
