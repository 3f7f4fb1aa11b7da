from tests.fixtures.assistant import FakeAssistant, build_shoot, get_future_date


def list_titles(result):
    return [item["title"] for item in result["structuredContent"]["items"]]


def test_tools_only_read_and_create(linked_assistant):
    tools = linked_assistant.send_request("tools/list").json["result"]["tools"]

    assert {tool["name"]: tool["annotations"]["readOnlyHint"] for tool in tools} == {
        "get_brand": True,
        "list_ideas": True,
        "list_shoots": True,
        "list_calendar_entries": True,
        "create_ideas": False,
        "create_shoots": False,
        "create_calendar_entries": False,
    }


def test_brand_holds_only_its_text(linked_assistant, client):
    profile = {"name": "Rye & Rise", "description": "Bakery", "audience": "Locals", "tone": "Warm"}
    client.put("/brand", json=profile)

    assert linked_assistant.call_tool("get_brand")["structuredContent"]["brand"] == profile


def test_missing_brand_is_explained(linked_assistant):
    result = linked_assistant.call_tool("get_brand")

    assert result["isError"]
    assert "set it up in the Takelark app" in result["content"][0]["text"]


def test_ideas_are_paged(linked_assistant):
    linked_assistant.call_create_tool("create_ideas", ideas=[{"title": title} for title in "ABC"])

    first_page = linked_assistant.call_tool("list_ideas", limit=2)
    cursor = first_page["structuredContent"]["nextCursor"]

    assert list_titles(first_page) == ["A", "B"]
    assert list_titles(linked_assistant.call_tool("list_ideas", cursor=cursor)) == ["C"]


def test_shoots_hold_no_link_to_footage(linked_assistant, client, exportable_asset_id):
    assert client.get("/shoots").json["items"][0]["thumbnailUrl"]

    result = linked_assistant.call_tool("list_shoots")

    assert len(result["structuredContent"]["items"]) == 1
    assert "http" not in result["content"][0]["text"]


def test_calendar_lists_the_ideas_of_its_range(linked_assistant):
    ideas = [{"title": f"Day {day}", "plannedDate": get_future_date(day)} for day in (2, 20)]
    linked_assistant.call_create_tool("create_ideas", ideas=ideas)

    result = linked_assistant.call_tool(
        "list_calendar_entries", startDate=get_future_date(0), endDate=get_future_date(10)
    )

    assert [idea["title"] for idea in result["structuredContent"]["ideas"]] == ["Day 2"]


def test_calendar_lists_scheduled_posts(linked_assistant, schedule_post):
    schedule_post("instagram")

    result = linked_assistant.call_tool(
        "list_calendar_entries", startDate=get_future_date(-1), endDate=get_future_date(10)
    )

    [post] = result["structuredContent"]["posts"]
    assert post["deliveries"] == [{"platform": "instagram", "state": "scheduled"}]


def test_calendar_refuses_the_ranges_that_the_api_refuses(linked_assistant):
    result = linked_assistant.call_tool(
        "list_calendar_entries", startDate="2027-01-01", endDate="2028-01-01"
    )

    assert result["isError"]
    assert "1 to 100 days" in result["content"][0]["text"]


def test_lists_hold_nothing_of_another_account(linked_assistant, anonymous_client, other_client):
    other_assistant = FakeAssistant(anonymous_client)
    other_assistant.link_account(other_client)
    other_assistant.call_create_tool("create_shoots", shoots=[build_shoot()])

    assert list_titles(linked_assistant.call_tool("list_ideas")) == []
    assert list_titles(linked_assistant.call_tool("list_shoots")) == []
