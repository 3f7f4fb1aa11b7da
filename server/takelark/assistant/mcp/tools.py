"""The tools that the connector offers, described for a model."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from takelark.assistant.mcp import handlers, schemas
from takelark.assistant.models import AssistantLink
from takelark.ideas.schemas import IdeaListResponse
from takelark.integrations.writing.interface import MAX_SCRIPT_SECONDS, MIN_SCRIPT_SECONDS
from takelark.posts.calendar import MAX_RANGE
from takelark.schemas import Schema

INSTRUCTIONS = (
    "Takelark is a phone app in which a business owner films short vertical videos by reading a "
    "script from a teleprompter. An idea is a topic. A shoot is an idea with a script and a shot "
    "list, ready to film. A calendar entry is an idea on a day. To plan a series, call get_brand, "
    "check list_ideas and list_calendar_entries for used topics and days, then call create_shoots "
    "once with every video and its plannedDate. You write the text yourself, which costs the "
    "owner no credits. You cannot change, delete, film or publish anything: the owner does that "
    "in the app."
)


@dataclass(frozen=True)
class Tool:
    handler: Callable[[AssistantLink, Any], Schema]
    title: str
    description: str
    arguments_schema: type[schemas.Arguments]
    result_schema: type[Schema]
    # Set on create tools: one item and several in the owner's words, and the screen that has them.
    nouns: tuple[str, str] = ("", "")
    link_path: str = ""

    @property
    def name(self) -> str:
        return self.handler.__name__


TOOLS = (
    Tool(
        handler=handlers.get_brand,
        title="Read the brand",
        description="Get the business's name, description, audience and tone of voice, the "
        "owner's reading pace, and today's date. Call it before you write or plan anything.",
        arguments_schema=schemas.Arguments,
        result_schema=schemas.BrandResult,
    ),
    Tool(
        handler=handlers.list_ideas,
        title="List ideas",
        description="List video ideas, newest first. An idea with a `shootId` has a shoot, and "
        "one with a `plannedDate` is on the calendar. Use it to avoid repeating a topic.",
        arguments_schema=schemas.ListIdeasArguments,
        result_schema=IdeaListResponse,
    ),
    Tool(
        handler=handlers.create_ideas,
        title="Add ideas",
        description="Add video ideas without scripts, optionally on calendar days. For videos "
        "with scripts, call create_shoots instead: it creates their ideas too.",
        arguments_schema=schemas.CreateIdeasArguments,
        result_schema=schemas.IdeasResult,
        nouns=("idea", "ideas"),
        link_path="/ideas",
    ),
    Tool(
        handler=handlers.list_shoots,
        title="List shoots",
        description="List shoots with their scripts and shot lists, last changed first. `filter` "
        "selects those still to film (to_record), not yet exported (in_progress) or exported "
        "(ready). Use it to match the owner's voice or to continue a series.",
        arguments_schema=schemas.ListShootsArguments,
        result_schema=schemas.ShootPageResult,
    ),
    Tool(
        handler=handlers.create_shoots,
        title="Plan videos",
        description="Plan one video or a whole series in one call. Each item becomes an idea, a "
        "shoot that is ready to film and, with `plannedDate`, a calendar entry. Write each "
        f"script in the brand's tone, for {MIN_SCRIPT_SECONDS} to {MAX_SCRIPT_SECONDS} seconds "
        "at the owner's pace, with a hook first and one call to action last.",
        arguments_schema=schemas.CreateShootsArguments,
        result_schema=schemas.ShootsResult,
        nouns=("shoot", "shoots"),
        link_path="/home",
    ),
    Tool(
        handler=handlers.list_calendar_entries,
        title="List calendar entries",
        description=f"List the planned ideas and the posts of up to {MAX_RANGE.days} days. Use "
        "it to find free days.",
        arguments_schema=schemas.ListCalendarArguments,
        result_schema=schemas.CalendarResult,
    ),
    Tool(
        handler=handlers.create_calendar_entries,
        title="Add calendar entries",
        description="Put existing ideas that have no `plannedDate` on calendar days. An entry "
        "is a plan: nothing is posted until the owner films and schedules the video.",
        arguments_schema=schemas.CreateCalendarEntriesArguments,
        result_schema=schemas.IdeasResult,
        nouns=("calendar entry", "calendar entries"),
        link_path="/calendar",
    ),
)

TOOLS_BY_NAME = {tool.name: tool for tool in TOOLS}


def describe_tool(tool: Tool) -> dict[str, Any]:
    return {
        "name": tool.name,
        "title": tool.title,
        "description": tool.description,
        "inputSchema": tool.arguments_schema.model_json_schema(),
        "outputSchema": tool.result_schema.model_json_schema(mode="serialization"),
        "annotations": {
            "readOnlyHint": not issubclass(tool.arguments_schema, schemas.CreateArguments),
            "destructiveHint": False,
            "idempotentHint": True,
            "openWorldHint": False,
        },
    }
