import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from takelark.accounts.sessions import create_session_token
from takelark.database import db
from takelark.events import publish_notice
from tests.fixtures.shoots import create_shoot
from tests.fixtures.sockets import SOCKET_TIMEOUT_SECONDS, open_socket

LAST_EVENT = ("last", {})


@pytest.fixture
def server_url(app, serve_wsgi_app):
    return serve_wsgi_app(app)


def create_token(user):
    token = create_session_token(user.id)
    db.session.commit()
    return token


def sign_out(client, token):
    client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})


def broadcast_last_event(app):
    """It reaches every socket, after all the events that were published before it."""
    app.extensions["event_executor"].submit(app.extensions["socketio"].emit, *LAST_EVENT)


def test_change_reaches_every_phone_of_its_owner(server_url, client, owner):
    with (
        open_socket(server_url, create_token(owner)) as first_events,
        open_socket(server_url, create_token(owner)) as second_events,
    ):
        client.put("/brand", json={"name": "Rye & Rise"})

        for events in (first_events, second_events):
            assert events.get(timeout=SOCKET_TIMEOUT_SECONDS) == ("change", {"queryKey": ["brand"]})


def test_events_do_not_reach_another_account(server_url, client, owner, other_owner):
    with open_socket(server_url, create_token(other_owner)) as events:
        create_shoot(client)
        publish_notice(owner.id, "For the owner", "/")
        publish_notice(other_owner.id, "For the other account", "/")

        first_event = events.get(timeout=SOCKET_TIMEOUT_SECONDS)

    assert first_event == ("notice", {"message": "For the other account", "linkPath": "/"})
    assert events.empty()


@pytest.mark.parametrize("token", [None, "forged.session.token", ["token"], "\ud800"], ids=ascii)
def test_socket_without_a_valid_token_is_refused(server_url, token, caplog):
    with pytest.raises(SocketConnectionError), open_socket(server_url, token):
        pass

    assert "handler error" not in caplog.text


def test_socket_of_a_signed_out_session_is_refused(server_url, owner, anonymous_client):
    token = create_token(owner)
    sign_out(anonymous_client, token)

    with pytest.raises(SocketConnectionError), open_socket(server_url, token):
        pass


def test_open_socket_gets_no_event_after_its_session_is_revoked(
    app, server_url, owner, anonymous_client
):
    revoked_token = create_token(owner)
    create_token(owner)

    with open_socket(server_url, revoked_token) as events:
        sign_out(anonymous_client, revoked_token)
        publish_notice(owner.id, "For the owner", "/")
        broadcast_last_event(app)

        assert events.get(timeout=SOCKET_TIMEOUT_SECONDS) == LAST_EVENT


def test_event_of_an_account_without_a_session_reaches_no_socket(
    app, server_url, owner, other_owner
):
    with open_socket(server_url, create_token(other_owner)) as events:
        publish_notice(owner.id, "For the owner", "/")
        broadcast_last_event(app)

        assert events.get(timeout=SOCKET_TIMEOUT_SECONDS) == LAST_EVENT
