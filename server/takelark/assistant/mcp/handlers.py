"""What each tool does, through the services of the HTTP API. The caller commits."""

import uuid
from datetime import date, timedelta

from takelark.assistant.mcp import schemas
from takelark.assistant.mcp.errors import ToolError
from takelark.assistant.models import AssistantLink
from takelark.brands.service import find_brand
from takelark.database import db
from takelark.ideas import service as ideas
from takelark.ideas.models import Idea, IdeaSource
from takelark.ideas.schemas import IdeaListResponse
from takelark.posts import calendar
from takelark.services import get_current_time
from takelark.shoots import summaries
from takelark.shoots.models import Shoot, ShootSource
from takelark.shoots.service import create_shoot, get_default_pace


def get_brand(link: AssistantLink, _arguments: schemas.Arguments) -> schemas.BrandResult:
    brand = find_brand(link.user_id)
    if brand is None:
        raise ToolError("There is no brand yet. Ask the owner to set it up in the Takelark app.")
    return schemas.BrandResult(
        brand=brand, pace_wpm=get_default_pace(link.user_id), today=get_current_time().date()
    )


def list_ideas(link: AssistantLink, arguments: schemas.ListIdeasArguments) -> IdeaListResponse:
    return ideas.list_ideas(link.user_id, arguments)


def list_shoots(
    link: AssistantLink, arguments: schemas.ListShootsArguments
) -> schemas.ShootPageResult:
    return schemas.ShootPageResult.model_validate(summaries.list_shoots(link.user_id, arguments))


def list_calendar_entries(
    link: AssistantLink, arguments: schemas.ListCalendarArguments
) -> schemas.CalendarResult:
    entries = calendar.list_calendar_entries(link.user_id, arguments)
    return schemas.CalendarResult.model_validate(entries)


def create_ideas(
    link: AssistantLink, arguments: schemas.CreateIdeasArguments
) -> schemas.IdeasResult:
    # The app lists the newest first, so the first item is created last.
    created_ideas = [_create_idea(link, item) for item in reversed(arguments.ideas)]
    return schemas.IdeasResult(items=ideas.describe_ideas(created_ideas[::-1]))


def create_shoots(
    link: AssistantLink, arguments: schemas.CreateShootsArguments
) -> schemas.ShootsResult:
    shoots = [_create_shoot(link, item) for item in reversed(arguments.shoots)]
    return schemas.ShootsResult(
        items=[summaries.describe_shoot(shoot.id, link.user_id) for shoot in reversed(shoots)]
    )


def create_calendar_entries(
    link: AssistantLink, arguments: schemas.CreateCalendarEntriesArguments
) -> schemas.IdeasResult:
    planned_ideas = [
        _plan_idea(_lock_idea(link, entry.idea_id), entry.planned_date)
        for entry in arguments.entries
    ]
    return schemas.IdeasResult(items=ideas.describe_ideas(planned_ideas))


def _create_idea(link: AssistantLink, item: schemas.NewIdea) -> Idea:
    idea = ideas.create_idea(
        link.user_id, item.title, item.summary, IdeaSource.ASSISTANT, category=f"From {link.name}"
    )
    return _plan_idea(idea, item.planned_date)


def _create_shoot(link: AssistantLink, item: schemas.NewShoot) -> Shoot:
    if item.idea_id is None:
        idea = _create_idea(link, item)
    else:
        idea = _plan_idea(_lock_idea(link, item.idea_id), item.planned_date)
        if ideas.describe_ideas([idea])[0].shoot_id:
            raise ToolError(f"ideaId={idea.id} already has a shoot. Omit ideaId to add another.")
    return create_shoot(
        link.user_id,
        item.build_request(),
        source=ShootSource.ASSISTANT,
        assistant_name=link.name,
        idea_id=idea.id,
    )


def _lock_idea(link: AssistantLink, idea_id: uuid.UUID) -> Idea:
    idea = db.session.get(Idea, idea_id, with_for_update=True)
    if idea is None or idea.user_id != link.user_id or idea.is_dismissed:
        raise ToolError(f"ideaId={idea_id} was not found. Use an id from list_ideas.")
    return idea


def _plan_idea(idea: Idea, planned_date: date | None) -> Idea:
    if planned_date is None or planned_date == idea.planned_date:
        return idea
    if idea.planned_date is not None:
        raise ToolError(
            f"ideaId={idea.id} is already planned for {idea.planned_date}. "
            "Only the owner can move it, in the app's Calendar."
        )
    today = get_current_time().date()
    # The owner's local date can be a day behind UTC.
    if planned_date < today - timedelta(days=1):
        raise ToolError(f"plannedDate={planned_date} is in the past. Today is {today} in UTC.")
    idea.planned_date = planned_date
    return idea
