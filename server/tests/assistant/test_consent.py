import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from takelark.assistant.codes import CODE_LIFETIME
from takelark.assistant.oauth import consent
from tests.fixtures.assistant import (
    CHATGPT_REDIRECT_URI,
    CLAUDE_REDIRECT_URI,
    FakeAssistant,
    create_connector_code,
    parse_redirect,
)

# The alphabet has no zero, so no real code equals it.
WRONG_CODE = "0000-0000"


def test_code_has_eight_unambiguous_characters(client):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{4}-[2-9A-HJKMNP-Z]{4}", create_connector_code(client))


def test_page_names_the_assistant_by_its_redirect_uri(anonymous_client):
    body = {"client_name": "Claude", "redirect_uris": [CHATGPT_REDIRECT_URI]}
    client_id = anonymous_client.post("/oauth/register", json=body).json["client_id"]

    page = FakeAssistant(anonymous_client, CHATGPT_REDIRECT_URI, client_id).open_consent_page()

    assert "<h1>Connect ChatGPT</h1>" in page.text
    assert "<strong>chatgpt.com</strong>" in page.text


def test_page_cannot_be_framed(assistant):
    assert assistant.open_consent_page().content_security_policy.frame_ancestors == "'none'"


def test_consent_redirects_with_code_state_and_issuer(assistant, client, settings):
    response = assistant.submit_consent({"code": create_connector_code(client)})

    parameters = parse_redirect(response)
    assert response.status_code == 303
    assert response.location.startswith(f"{CLAUDE_REDIRECT_URI}?code=")
    assert (parameters["state"], parameters["iss"]) == ("state-1", settings.public_url)


def test_code_ignores_case_and_separators(assistant, client):
    typed_code = create_connector_code(client).lower().replace("-", " ")

    assert assistant.submit_consent({"code": typed_code}).status_code == 303


def test_code_works_once(assistant, client):
    form = {"code": create_connector_code(client)}
    assistant.submit_consent(form)

    assert assistant.submit_consent(form).status_code == 400


def test_parallel_submissions_use_a_code_once(app, client):
    form = {"code": create_connector_code(client)}
    assistants = [FakeAssistant(FlaskClient(app, app.response_class)) for _ in range(4)]

    with ThreadPoolExecutor(len(assistants)) as executor:
        responses = executor.map(lambda assistant: assistant.submit_consent(form), assistants)

    assert sorted(response.status_code for response in responses) == [303, 400, 400, 400]


def test_code_expires(assistant, client, services):
    code = create_connector_code(client)
    services.clock.advance_time(CODE_LIFETIME)

    assert "That code has expired" in assistant.submit_consent({"code": code}).text


def test_new_code_replaces_the_earlier_one(assistant, client):
    earlier_code = create_connector_code(client)
    create_connector_code(client)

    assert assistant.submit_consent({"code": earlier_code}).status_code == 400


def test_consent_clears_the_unused_code_id(assistant, client):
    code = client.post("/connector/codes").json
    assert client.get("/connector").json["unusedCodeId"] == code["id"]

    assistant.submit_consent({"code": code["code"]})

    assert client.get("/connector").json["unusedCodeId"] is None


@pytest.mark.parametrize("typed_code", ["", "ABC", "\x00" * 8, "A" * 1000])
def test_malformed_code_is_explained(assistant, typed_code):
    assert "A code has 8 letters" in assistant.submit_consent({"code": typed_code}).text


def test_typed_code_returns_to_the_form_as_text(assistant):
    assert 'value="&#34;&gt;&lt;b&gt;"' in assistant.submit_consent({"code": '"><b>'}).text


def test_right_code_is_refused_after_too_many_wrong_ones(assistant, client):
    for _ in range(consent.MAX_FAILURE_COUNT_PER_ADDRESS):
        assistant.submit_consent({"code": WRONG_CODE})

    response = assistant.submit_consent({"code": create_connector_code(client)})

    assert response.status_code == 429
    assert "Too many tries" in response.text


def test_failures_are_limited_across_addresses(assistant, monkeypatch):
    monkeypatch.setattr(consent, "MAX_FAILURE_COUNT_PER_SERVER", 2)

    responses = [
        assistant.submit_consent({"code": WRONG_CODE}, environ_overrides={"REMOTE_ADDR": address})
        for address in ("192.0.2.1", "192.0.2.2", "192.0.2.3")
    ]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_cancel_returns_access_denied(assistant, settings):
    parameters = parse_redirect(assistant.submit_consent({"cancel": ""}))

    assert (parameters["error"], parameters["iss"]) == ("access_denied", settings.public_url)


def test_form_from_another_origin_is_refused(assistant, client):
    form = {"code": create_connector_code(client)}

    response = assistant.submit_consent(form, headers={"Origin": "https://example.com"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    "parameters",
    [
        {"client_id": None},
        {"client_id": "unknown"},
        {"redirect_uri": None},
        {"redirect_uri": CHATGPT_REDIRECT_URI},
        {"redirect_uri": f"{CLAUDE_REDIRECT_URI}/more"},
    ],
)
def test_unverified_request_gets_an_error_page_and_no_redirect(assistant, parameters):
    response = assistant.open_consent_page(**parameters)

    assert response.status_code == 400
    assert "Nothing was connected" in response.text


@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({"code_challenge": None, "code_challenge_method": None}, "invalid_request"),
        ({"code_challenge_method": "plain"}, "invalid_request"),
        ({"code_challenge_method": None}, "invalid_request"),
        ({"response_type": "token"}, "unsupported_response_type"),
        ({"resource": "https://example.com/mcp"}, "invalid_target"),
    ],
)
def test_invalid_request_returns_its_error_to_the_assistant(assistant, parameters, expected_error):
    assert parse_redirect(assistant.open_consent_page(**parameters))["error"] == expected_error


def test_loopback_redirect_may_change_its_port(anonymous_client):
    assistant = FakeAssistant(anonymous_client, "http://127.0.0.1:5001/callback")

    page = assistant.open_consent_page(redirect_uri="http://127.0.0.1:5002/callback")

    assert "<h1>Connect a desktop assistant</h1>" in page.text
