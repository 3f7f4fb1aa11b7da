"""Finds what the owner can post, and suggests what to post next."""

import uuid
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import aliased, joinedload

from takelark.database import db
from takelark.ideas.models import Idea
from takelark.jobs import JobState
from takelark.paging import PageQuery, fetch_page
from takelark.posts.models import Delivery, Post, PostState
from takelark.posts.schemas import SuggestionResponse, VideoListResponse
from takelark.renders.models import Render
from takelark.services import get_current_time
from takelark.shoots.models import Shoot

# From this local hour on, today no longer counts as free.
LAST_POSTING_HOUR = 18


def list_finished_videos(user_id: uuid.UUID, query: PageQuery) -> VideoListResponse:
    renders, next_cursor = fetch_page(_select_latest_renders(user_id), Render.requested_at, query)
    return VideoListResponse(items=renders, next_cursor=next_cursor)


def suggest_next_post(user_id: uuid.UUID, time_zone: ZoneInfo) -> SuggestionResponse:
    """Prefer a finished video without a post, then a planned idea, then the newest other idea."""
    local_now = get_current_time().astimezone(time_zone)
    render = _find_unposted_render(user_id)
    return SuggestionResponse(
        free_date=_find_free_date(user_id, local_now),
        render=render,
        idea=None if render else _find_unused_idea(user_id, local_now.date()),
    )


def _select_latest_renders(user_id: uuid.UUID) -> Select[Render]:
    newer = aliased(Render)
    has_newer_render = exists().where(
        newer.shoot_id == Render.shoot_id,
        newer.state == JobState.DONE,
        newer.requested_at > Render.requested_at,
    )
    return (
        select(Render)
        .where(Render.user_id == user_id, Render.state == JobState.DONE, ~has_newer_render)
        .options(joinedload(Render.shoot).load_only(Shoot.title))
    )


def _select_uncancelled_posts(user_id: uuid.UUID) -> Select[Post]:
    is_uncancelled = Post.deliveries.any(Delivery.state != PostState.CANCELLED)
    return select(Post).where(Post.user_id == user_id, is_uncancelled)


def _find_unposted_render(user_id: uuid.UUID) -> Render | None:
    posted = aliased(Render)
    posted_shoot_ids = (
        _select_uncancelled_posts(user_id)
        .join(posted, Post.render)
        .with_only_columns(posted.shoot_id)
    )
    return db.session.scalar(
        _select_latest_renders(user_id)
        .where(Render.shoot_id.not_in(posted_shoot_ids))
        .order_by(Render.requested_at.desc())
        .limit(1)
    )


def _find_unused_idea(user_id: uuid.UUID, today: date) -> Idea | None:
    return db.session.scalar(
        select(Idea)
        .filter_by(user_id=user_id, is_dismissed=False)
        .where(~exists().where(Shoot.idea_id == Idea.id))
        .where(or_(Idea.planned_date.is_(None), Idea.planned_date >= today))
        .order_by(Idea.planned_date.nulls_last(), Idea.created_at.desc())
        .limit(1)
    )


def _find_free_date(user_id: uuid.UUID, local_now: datetime) -> date:
    today = local_now.date()
    post_times = db.session.scalars(
        _select_uncancelled_posts(user_id)
        .where(Post.scheduled_at >= datetime.combine(today, time(), local_now.tzinfo))
        .with_only_columns(Post.scheduled_at)
    )
    idea_dates = db.session.scalars(
        select(Idea.planned_date).where(
            Idea.user_id == user_id, ~Idea.is_dismissed, Idea.planned_date >= today
        )
    )
    post_dates = (post_time.astimezone(local_now.tzinfo).date() for post_time in post_times)
    taken_dates = {*idea_dates, *post_dates}
    free_date = today if local_now.hour < LAST_POSTING_HOUR else today + timedelta(days=1)
    while free_date in taken_dates:
        free_date += timedelta(days=1)
    return free_date
