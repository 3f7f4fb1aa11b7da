import base64

import pytest

from takelark.assistant.mcp import routes
from takelark.assistant.mcp.messages import MODERN_VERSION


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def send_legacy_request(assistant, method, headers=None, **params):
    message = {"jsonrpc": "2.0", "id": "a", "method": method, "params": params}
    return assistant.post_message(headers, json=message)


def test_discovery_lists_the_current_and_previous_revisions(linked_assistant):
    result = linked_assistant.send_request("server/discover").json["result"]

    assert result["supportedVersions"][:2] == ["2026-07-28", "2025-11-25"]


@pytest.mark.parametrize(
    ("requested", "expected"), [("2025-06-18", "2025-06-18"), ("2024-11-05", "2025-11-25")]
)
def test_initialize_negotiates_a_legacy_revision(linked_assistant, requested, expected):
    response = send_legacy_request(linked_assistant, "initialize", protocolVersion=requested)

    assert response.json["result"]["protocolVersion"] == expected


def test_legacy_request_needs_no_handshake_or_version_header(linked_assistant):
    response = send_legacy_request(linked_assistant, "ping")

    assert response.json == {"jsonrpc": "2.0", "id": "a", "result": {}}


def test_notification_gets_an_empty_202(linked_assistant):
    message = {"jsonrpc": "2.0", "method": "notifications/initialized"}

    response = linked_assistant.post_message(json=message)

    assert (response.status_code, response.data) == (202, b"")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_endpoint_has_no_stream_or_session(anonymous_client, method):
    assert anonymous_client.open("/mcp", method=method).status_code == 405


def test_foreign_origin_is_refused(linked_assistant):
    response = linked_assistant.send_request("tools/list", {"Origin": "https://example.com"})

    assert response.status_code == 403


@pytest.mark.parametrize("body", [b"", b"{", b"\xff", b"[" * 1000])
def test_invalid_json_is_a_parse_error(linked_assistant, body):
    assert get_error(linked_assistant.post_message(data=body)) == (400, -32700)


@pytest.mark.parametrize(
    "message",
    [
        [],
        {"id": 1, "method": "ping"},
        {"jsonrpc": "2.0", "id": 1},
        {"jsonrpc": "2.0", "id": {}, "method": "ping"},
        {"jsonrpc": "2.0", "id": 1, "method": "ping", "params": []},
    ],
)
def test_malformed_message_is_an_invalid_request(linked_assistant, message):
    assert get_error(linked_assistant.post_message(json=message)) == (400, -32600)


def test_modern_request_needs_its_metadata(linked_assistant):
    headers = {"MCP-Protocol-Version": MODERN_VERSION, "Mcp-Method": "tools/list"}

    assert get_error(send_legacy_request(linked_assistant, "tools/list", headers)) == (400, -32602)


@pytest.mark.parametrize(
    "headers",
    [
        {"MCP-Protocol-Version": "2025-11-25"},
        {"Mcp-Method": "tools/list"},
        {"Mcp-Name": "get_brand"},
        {"Mcp-Name": "=?base64?!?="},
    ],
)
def test_headers_must_equal_the_body(linked_assistant, headers):
    response = linked_assistant.send_request("tools/call", headers, name="list_ideas")

    assert get_error(response) == (400, -32020)


def test_name_header_may_be_encoded(linked_assistant):
    headers = {"Mcp-Name": f"=?base64?{base64.b64encode(b'list_ideas').decode()}?="}

    response = linked_assistant.send_request("tools/call", headers, name="list_ideas")

    assert response.status_code == 200


def test_unknown_revision_is_answered_with_the_supported_ones(linked_assistant):
    headers = {"MCP-Protocol-Version": "2099-01-01"}

    response = linked_assistant.send_request("tools/list", headers, version="2099-01-01")

    assert get_error(response) == (400, -32022)
    assert MODERN_VERSION in response.json["error"]["data"]["supported"]


@pytest.mark.parametrize("method", ["initialize", "ping", "prompts/list"])
def test_unknown_modern_method_gets_404(linked_assistant, method):
    assert get_error(linked_assistant.send_request(method)) == (404, -32601)


def test_unknown_legacy_method_gets_200(linked_assistant):
    assert get_error(send_legacy_request(linked_assistant, "prompts/list")) == (200, -32601)


def test_unknown_tool_is_a_protocol_error(linked_assistant):
    response = linked_assistant.send_request("tools/call", name="publish_post")

    assert get_error(response) == (200, -32602)


def test_requests_of_a_link_are_rate_limited(linked_assistant, monkeypatch):
    monkeypatch.setattr(routes, "MAX_REQUEST_COUNT_PER_MINUTE", 2)

    status_codes = [linked_assistant.send_request("tools/list").status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]
