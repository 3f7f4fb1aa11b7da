"""The official MCP client against the application on a loopback port."""

import asyncio
import uuid

import pytest
import requests
from mcp import Client
from mcp.client.oauth import AuthorizationFailedError, BrowserAuth

from takelark.assistant.links import ACCESS_TOKEN_LIFETIME
from tests.fixtures.assistant import build_shoot, create_connector_code, get_future_date, list_links

SERIES_TITLES = [f"Sourdough school, part {number}" for number in range(1, 6)]

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def connector_url(app, client, settings, serve_wsgi_app, monkeypatch):
    monkeypatch.setattr(settings, "public_url", serve_wsgi_app(app))
    return client.get("/connector").json["url"]


@pytest.fixture
def auth(client):
    """Enters a connector code on the first consent page, and cancels any later one."""
    forms = iter([{"code": create_connector_code(client)}])

    def submit_consent(url):
        page = requests.get(url, timeout=30)
        requests.post(page.url, data=next(forms, {"cancel": "true"}), timeout=30)

    async def open_url(url):
        asyncio.get_running_loop().run_in_executor(None, submit_consent, url)

    return BrowserAuth("Test client", open_url=open_url)


def list_assistant_titles(items):
    return [item["title"] for item in items if item["source"] == "assistant"]


@pytest.mark.parametrize(
    ("mode", "expected_version"), [("auto", "2026-07-28"), ("legacy", "2025-11-25")]
)
async def test_planned_series_shows_in_ideas_home_and_calendar(
    connector_url, auth, client, mode, expected_version
):
    shoots = [
        build_shoot(title=title, plannedDate=get_future_date(7 + index))
        for index, title in enumerate(SERIES_TITLES)
    ]

    async with Client(connector_url, auth=auth, mode=mode) as mcp_client:
        assert mcp_client.protocol_version == expected_version
        await mcp_client.call_tool("create_shoots", {"idempotencyKey": "key-1", "shoots": shoots})

    query = {"startDate": get_future_date(0), "endDate": get_future_date(30), "timeZone": "UTC"}
    calendar = client.get("/calendar", query_string=query).json
    assert list_assistant_titles(client.get("/ideas").json["items"]) == SERIES_TITLES
    assert list_assistant_titles(client.get("/shoots").json["items"]) == SERIES_TITLES
    assert list_assistant_titles(calendar["ideas"]) == SERIES_TITLES


@pytest.mark.parametrize("mode", ["auto", "legacy"])
async def test_call_after_revoke_is_refused(connector_url, auth, client, mode):
    async with Client(connector_url, auth=auth, mode=mode) as mcp_client:
        await mcp_client.call_tool("list_ideas")
        client.delete(f"/connector/links/{list_links(client)[0]['id']}")

        with pytest.raises(AuthorizationFailedError):
            await mcp_client.call_tool("list_ideas")


async def test_expired_token_is_refreshed_without_consent(connector_url, auth, services):
    async with Client(connector_url, auth=auth) as mcp_client:
        services.clock.advance_time(ACCESS_TOKEN_LIFETIME)

        result = await mcp_client.call_tool("list_ideas")

    assert result.structured_content == {"items": [], "nextCursor": None}


async def test_every_result_matches_its_output_schema(connector_url, auth, client):
    client.put("/brand", json={"name": "Rye & Rise"})
    idea = client.post("/ideas", json={"id": str(uuid.uuid4()), "title": "My idea"}).json
    entry = {"ideaId": idea["id"], "plannedDate": get_future_date(3)}
    arguments_by_tool = {
        "create_ideas": {"idempotencyKey": "key-1", "ideas": [{"title": "Crumb shots"}]},
        "create_shoots": {"idempotencyKey": "key-2", "shoots": [build_shoot()]},
        "create_calendar_entries": {"idempotencyKey": "key-3", "entries": [entry]},
        "get_brand": {},
        "list_ideas": {},
        "list_shoots": {},
        "list_calendar_entries": {"startDate": get_future_date(0), "endDate": get_future_date(9)},
    }

    # The client raises if a result does not match.
    async with Client(connector_url, auth=auth) as mcp_client:
        results = [await mcp_client.call_tool(*call) for call in arguments_by_tool.items()]

    assert [result for result in results if result.is_error] == []
