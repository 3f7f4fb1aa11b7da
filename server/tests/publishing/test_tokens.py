import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import SecretStr

from takelark.connections.tasks import dispatch_account_checks
from takelark.connections.tokens import get_valid_tokens
from takelark.integrations.publishers.errors import PlatformError
from takelark.outbox.tasks import sweep_outbox
from tests.fixtures.publishing import (
    advance_clock,
    connect_account,
    get_social_account,
    revoke_access,
)

pytestmark = pytest.mark.usefixtures("platform_transport")


@pytest.fixture
def check_accounts_after(run_queued_tasks):
    def check_accounts(day_count):
        advance_clock(days=day_count)
        dispatch_account_checks()
        run_queued_tasks()

    return check_accounts


def test_concurrent_callers_share_one_refresh(app, client):
    account_id = uuid.UUID(connect_account(client, "tiktok"))
    advance_clock(hours=3)

    def get_access_token(_index):
        with app.app_context():
            return get_valid_tokens(account_id).access_token

    with ThreadPoolExecutor(4) as callers:
        assert len(set(callers.map(get_access_token, range(4)))) == 1


def test_access_token_is_refreshed_ahead_of_its_expiry(client):
    account_id = uuid.UUID(connect_account(client, "youtube"))
    first_tokens = get_valid_tokens(account_id)
    advance_clock(minutes=55)

    assert get_valid_tokens(account_id).access_token != first_tokens.access_token


def test_refresh_without_a_new_refresh_token_keeps_the_stored_one(client):
    account_id = uuid.UUID(connect_account(client, "youtube"))
    first_tokens = get_valid_tokens(account_id)
    advance_clock(hours=2)

    assert get_valid_tokens(account_id).refresh_token == first_tokens.refresh_token


def test_changed_secret_key_asks_for_a_reconnect(client, settings, monkeypatch):
    account_id = uuid.UUID(connect_account(client, "youtube"))
    monkeypatch.setattr(settings, "secret_key", SecretStr("x" * 32))

    with pytest.raises(PlatformError, match="kind=reconnect"):
        get_valid_tokens(account_id)


@pytest.mark.parametrize("platform", ["instagram", "tiktok", "youtube", "facebook"])
def test_daily_check_keeps_an_idle_account_active(client, check_accounts_after, platform):
    connect_account(client, platform)

    for _ in range(4):
        check_accounts_after(day_count=50)

    assert get_social_account(client, platform)["status"] == "active"


def test_daily_check_detects_revoked_access(client, check_accounts_after):
    connect_account(client, "facebook")
    revoke_access(client, "facebook")

    check_accounts_after(day_count=2)

    assert get_social_account(client, "facebook")["status"] == "expired"


def test_account_is_flagged_a_week_before_its_access_ends(client):
    connect_account(client, "linkedin")

    advance_clock(days=54)

    assert get_social_account(client, "linkedin")["isExpiring"]


def test_expiry_warning_is_mailed_once(client, owner, services, check_accounts_after):
    connect_account(client, "linkedin")

    check_accounts_after(day_count=54)
    check_accounts_after(day_count=2)
    sweep_outbox()

    subjects = [message["subject"] for message in services.mailer.list_messages(owner.email)]
    assert subjects == ["Reconnect LinkedIn to keep posting"]
