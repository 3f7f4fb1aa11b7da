"""Lists calendar entries and failed posts. Each list takes a fixed number of queries."""

import uuid
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, subqueryload

from takelark.database import db
from takelark.errors import ApiError
from takelark.ideas.models import Idea
from takelark.ideas.service import describe_ideas
from takelark.paging import PageQuery, fetch_page
from takelark.posts.models import Delivery, Post, PostState
from takelark.posts.schemas import CalendarQuery, CalendarResponse, PostListResponse

MAX_RANGE = timedelta(days=100)


def list_calendar_entries(user_id: uuid.UUID, query: CalendarQuery) -> CalendarResponse:
    """List the posts and planned ideas of a range of local days, each in time order."""
    if not timedelta() < query.end_date - query.start_date <= MAX_RANGE:
        raise ApiError(422, "invalid_range", f"Choose a range of 1 to {MAX_RANGE.days} days.")
    midnight = time(tzinfo=ZoneInfo(query.time_zone))
    posts = db.session.scalars(
        _select_posts(user_id)
        .where(Post.scheduled_at >= datetime.combine(query.start_date, midnight))
        .where(Post.scheduled_at < datetime.combine(query.end_date, midnight))
        .order_by(Post.scheduled_at, Post.created_at)
    )
    ideas = db.session.scalars(
        select(Idea)
        .filter_by(user_id=user_id, is_dismissed=False)
        .where(Idea.planned_date >= query.start_date, Idea.planned_date < query.end_date)
        .order_by(Idea.planned_date, Idea.created_at)
    )
    return CalendarResponse(posts=posts.all(), ideas=describe_ideas(ideas.all()))


def list_failed_posts(user_id: uuid.UUID, query: PageQuery) -> PostListResponse:
    has_open_failure = Post.deliveries.any(state=PostState.FAILED, is_failure_dismissed=False)
    statement = _select_posts(user_id).where(has_open_failure)
    posts, next_cursor = fetch_page(statement, Post.scheduled_at, query)
    return PostListResponse(items=posts, next_cursor=next_cursor)


def _select_posts(user_id: uuid.UUID) -> Select[Post]:
    return (
        select(Post)
        .filter_by(user_id=user_id)
        .options(
            joinedload(Post.render), subqueryload(Post.deliveries).joinedload(Delivery.account)
        )
    )
