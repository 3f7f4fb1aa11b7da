import re
import uuid
from datetime import timedelta

import pytest
from sqlalchemy import select

from takelark.assistant.links import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME
from takelark.assistant.oauth.grants import AUTHORIZATION_CODE_LIFETIME, ROTATION_OVERLAP
from takelark.database import Base, db
from tests.fixtures.assistant import CHATGPT_REDIRECT_URI, create_connector_code


@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({"code_verifier": None}, "invalid_request"),
        ({"code_verifier": "w" * 43}, "invalid_grant"),
        ({"redirect_uri": CHATGPT_REDIRECT_URI}, "invalid_grant"),
        ({"resource": "https://example.com/mcp"}, "invalid_target"),
        ({"grant_type": "client_credentials"}, "unsupported_grant_type"),
    ],
)
def test_exchange_refuses_a_wrong_parameter(assistant, client, parameters, expected_error):
    code = assistant.obtain_authorization_code(client)

    assert assistant.exchange_code(code, **parameters).json["error"] == expected_error


def test_unknown_client_gets_401(assistant):
    response = assistant.exchange_code("code", client_id="unknown")

    assert (response.status_code, response.json["error"]) == (401, "invalid_client")


def test_authorization_code_belongs_to_one_client(assistant, client):
    code = assistant.obtain_authorization_code(client)

    response = assistant.exchange_code(code, client_id=assistant.register_client())

    assert response.json["error"] == "invalid_grant"


def test_authorization_code_expires(assistant, client, services):
    code = assistant.obtain_authorization_code(client)
    services.clock.advance_time(AUTHORIZATION_CODE_LIFETIME)

    assert assistant.exchange_code(code).json["error"] == "invalid_grant"


def test_second_exchange_revokes_the_first(assistant, client):
    code = assistant.obtain_authorization_code(client)
    assistant.tokens = assistant.exchange_code(code).json

    assert assistant.exchange_code(code).json["error"] == "invalid_grant"
    assert not assistant.has_access()


def test_access_token_expires_after_its_stated_lifetime(linked_assistant, services):
    services.clock.advance_time(timedelta(seconds=linked_assistant.tokens["expires_in"]))

    assert not linked_assistant.has_access()


def test_refresh_restores_access(linked_assistant, services):
    services.clock.advance_time(ACCESS_TOKEN_LIFETIME)

    linked_assistant.tokens = linked_assistant.refresh_tokens().json

    assert linked_assistant.has_access()


def test_refresh_rotates_the_refresh_token(linked_assistant):
    tokens = linked_assistant.refresh_tokens().json

    assert tokens["refresh_token"] != linked_assistant.tokens["refresh_token"]


def test_refresh_can_be_retried_at_once(linked_assistant):
    linked_assistant.refresh_tokens()

    assert linked_assistant.refresh_tokens().status_code == 200


def test_late_reuse_of_a_refresh_token_revokes_the_link(linked_assistant, services):
    rotated_token = linked_assistant.tokens["refresh_token"]
    linked_assistant.tokens = linked_assistant.refresh_tokens().json
    services.clock.advance_time(ROTATION_OVERLAP)

    response = linked_assistant.refresh_tokens(refresh_token=rotated_token)

    assert response.json["error"] == "invalid_grant"
    assert not linked_assistant.has_access()


def test_refresh_token_expires(linked_assistant, services):
    services.clock.advance_time(REFRESH_TOKEN_LIFETIME)

    assert linked_assistant.refresh_tokens().json["error"] == "invalid_grant"


def test_refresh_token_belongs_to_one_client(linked_assistant):
    response = linked_assistant.refresh_tokens(client_id=linked_assistant.register_client())

    assert response.json["error"] == "invalid_grant"


def test_refresh_token_is_not_an_access_token(linked_assistant):
    linked_assistant.tokens["access_token"] = linked_assistant.tokens["refresh_token"]

    assert not linked_assistant.has_access()


def test_request_without_a_token_is_pointed_to_the_metadata(anonymous_client, settings):
    response = anonymous_client.post("/mcp")

    metadata = anonymous_client.get(response.www_authenticate["resource_metadata"]).json
    assert response.status_code == 401
    assert metadata["resource"] == f"{settings.public_url}/mcp"


def test_token_in_the_query_is_ignored(linked_assistant, anonymous_client):
    query = {"access_token": linked_assistant.tokens["access_token"]}

    assert anonymous_client.post("/mcp", query_string=query).status_code == 401


def test_app_token_does_not_work_on_the_connector(client):
    assert client.post("/mcp").status_code == 401


def test_assistant_token_works_on_no_route_of_the_app(app, linked_assistant, anonymous_client):
    headers = {"Authorization": f"Bearer {linked_assistant.tokens['access_token']}"}

    status_codes = {
        anonymous_client.open(
            re.sub(r"{\w+}", str(uuid.uuid4()), path), method=method, headers=headers
        ).status_code
        for path, operations in app.spec["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    }

    assert status_codes == {401}


def test_database_holds_no_code_or_token(linked_assistant, client):
    secrets = [
        linked_assistant.tokens["access_token"],
        linked_assistant.tokens["refresh_token"],
        linked_assistant.obtain_authorization_code(client),
        create_connector_code(client).replace("-", ""),
    ]

    dump = str([db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables])

    assert [secret for secret in secrets if secret in dump] == []
