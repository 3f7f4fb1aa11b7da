from contextlib import contextmanager
from unittest.mock import patch

import pytest
import requests
from sqlalchemy import select

from takelark.connections.models import SocialAccount, TokenRevocation
from takelark.connections.revocations import MIN_RETRY_DELAY, RETRY_PERIOD
from takelark.connections.tasks import sweep_revocations
from takelark.connections.tokens import load_tokens
from takelark.database import db
from takelark.integrations.publishers.errors import PlatformError
from tests.fixtures.publishing import (
    advance_clock,
    connect_account,
    get_social_account,
    get_stored_access_token,
    obtain_return_token,
    revoke_access,
)

pytestmark = pytest.mark.usefixtures("platform_transport")


@contextmanager
def simulate_platform_outage():
    with patch.object(requests, "request", side_effect=requests.ReadTimeout) as send_request:
        yield send_request


def list_revocations():
    return db.session.scalars(select(TokenRevocation)).all()


@pytest.mark.parametrize("platform", ["tiktok", "youtube", "linkedin", "facebook"])
def test_disconnecting_revokes_the_token(client, services, run_queued_tasks, platform):
    account_id = connect_account(client, platform)
    access_token = get_stored_access_token()

    client.delete(f"/connections/{account_id}")
    run_queued_tasks()

    with pytest.raises(PlatformError, match="kind=reconnect"):
        services.publishers[platform].fetch_handle(access_token)


def test_deleting_the_owner_revokes_the_token(client, services):
    connect_account(client, "youtube")
    access_token = get_stored_access_token()

    client.delete("/account")
    sweep_revocations()

    with pytest.raises(PlatformError, match="kind=reconnect"):
        services.publishers["youtube"].fetch_handle(access_token)


def test_deleting_the_owner_does_not_wait_for_a_platform(client):
    connect_account(client, "youtube")

    with simulate_platform_outage() as send_request:
        assert client.delete("/account").status_code == 204

    send_request.assert_not_called()


def test_disconnecting_does_not_wait_for_the_platform(client):
    account_id = connect_account(client, "youtube")

    with simulate_platform_outage() as send_request:
        client.delete(f"/connections/{account_id}")

    assert get_social_account(client, "youtube") is None
    send_request.assert_not_called()


def test_expired_access_token_is_refreshed_for_its_revocation(client, services, caplog):
    account_id = connect_account(client, "tiktok")
    refresh_token = load_tokens(db.session.get_one(SocialAccount, account_id)).refresh_token
    advance_clock(days=1)

    client.delete(f"/connections/{account_id}")
    sweep_revocations()

    assert "TokenRevocation" not in caplog.text
    with pytest.raises(PlatformError, match="kind=reconnect"):
        services.publishers["tiktok"].refresh_tokens(refresh_token)


def test_revocation_is_retried_after_an_outage(client, services):
    account_id = connect_account(client, "linkedin")
    access_token = get_stored_access_token()
    client.delete(f"/connections/{account_id}")
    with simulate_platform_outage():
        sweep_revocations()

    services.clock.advance_time(MIN_RETRY_DELAY)
    sweep_revocations()

    with pytest.raises(PlatformError, match="kind=reconnect"):
        services.publishers["linkedin"].fetch_handle(access_token)


def test_revoked_tokens_are_deleted(client):
    client.delete(f"/connections/{connect_account(client, 'linkedin')}")

    sweep_revocations()

    assert list_revocations() == []


def test_tokens_that_the_platform_refuses_are_deleted(client):
    client.delete(f"/connections/{connect_account(client, 'linkedin')}")
    revoke_access(client, "linkedin")

    sweep_revocations()

    assert list_revocations() == []


def test_tokens_are_deleted_when_an_outage_outlasts_the_retry_period(client, services):
    client.delete(f"/connections/{connect_account(client, 'linkedin')}")
    services.clock.advance_time(RETRY_PERIOD)

    with simulate_platform_outage():
        sweep_revocations()

    assert list_revocations() == []


def test_another_owner_of_the_account_keeps_access(client, other_client):
    account_id = connect_account(client, "tiktok")
    other_account_id = connect_account(other_client, "tiktok")

    client.delete(f"/connections/{account_id}")
    sweep_revocations()

    assert other_client.get(f"/connections/{other_account_id}/creator").status_code == 200


def test_another_page_of_the_same_facebook_user_keeps_access(client, services):
    client.delete(f"/connections/{connect_account(client, 'facebook')}")
    body = {"token": obtain_return_token(client, "facebook"), "remoteId": "2"}
    client.post("/connections/complete", json=body)

    sweep_revocations()

    handle = services.publishers["facebook"].fetch_handle(get_stored_access_token())
    assert handle == "Rye & Rise Catering"
