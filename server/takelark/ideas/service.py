"""Reads and changes ideas. The caller commits, then calls publish_idea_change."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select

from takelark.database import db, get_owned_record
from takelark.events import publish_change
from takelark.ideas.models import OWN_IDEA_CATEGORY, Idea, IdeaSource
from takelark.ideas.schemas import IdeaChangesRequest, IdeaListResponse, IdeaResponse
from takelark.locks import lock_key
from takelark.paging import PageQuery, fetch_page
from takelark.shoots.models import Shoot


def create_idea(
    user_id: uuid.UUID,
    title: str,
    summary: str = "",
    source: IdeaSource = IdeaSource.USER,
    *,
    category: str = OWN_IDEA_CATEGORY,
    idea_id: uuid.UUID | None = None,
) -> Idea:
    idea = Idea(
        id=idea_id or uuid.uuid4(),
        user_id=user_id,
        title=title,
        summary=summary,
        source=source,
        category=category,
    )
    db.session.add(idea)
    db.session.flush()
    return idea


def save_idea(user_id: uuid.UUID, idea_id: uuid.UUID, title: str, summary: str) -> Idea:
    """Create the owner's idea with `idea_id`, or replace its text."""
    lock_key(idea_id)
    if db.session.get(Idea, idea_id) is None:
        return create_idea(user_id, title, summary, idea_id=idea_id)
    return update_idea(user_id, idea_id, IdeaChangesRequest(title=title, summary=summary))


def update_idea(user_id: uuid.UUID, idea_id: uuid.UUID, changes: IdeaChangesRequest) -> Idea:
    """Apply the fields that were set on `changes`."""
    idea = get_owned_record(Idea, idea_id, user_id, for_update=True)
    for name, value in changes.model_dump(exclude_unset=True).items():
        setattr(idea, name, value)
    return idea


def list_ideas(user_id: uuid.UUID, query: PageQuery) -> IdeaListResponse:
    """List the ideas that are not dismissed, newest first."""
    statement = select(Idea).where(Idea.user_id == user_id, ~Idea.is_dismissed)
    ideas, next_cursor = fetch_page(statement, Idea.created_at, query)
    return IdeaListResponse(items=describe_ideas(ideas), next_cursor=next_cursor)


def describe_ideas(ideas: Sequence[Idea]) -> list[IdeaResponse]:
    rows = db.session.execute(
        select(Shoot.idea_id, Shoot.id).where(Shoot.idea_id.in_([idea.id for idea in ideas]))
    )
    shoot_ids = {row.idea_id: row.id for row in rows}
    return [
        IdeaResponse.model_validate(idea).model_copy(update={"shoot_id": shoot_ids.get(idea.id)})
        for idea in ideas
    ]


def publish_idea_change(user_id: uuid.UUID) -> None:
    for query_name in ("ideas", "calendar", "suggestions"):
        publish_change(user_id, query_name)
