"""Reads shoots with their derived fields, in a fixed number of queries."""

import uuid
from functools import cache
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import InstrumentedAttribute, with_expression

from takelark.assets.models import Asset
from takelark.assets.queries import ASSET_ORDER, IS_MAIN_FOOTAGE, list_shoot_assets
from takelark.database import db
from takelark.errors import NotFoundError
from takelark.ideas.models import Idea
from takelark.jobs import UNFINISHED_STATES, JobState
from takelark.paging import fetch_page
from takelark.renders.models import Render
from takelark.renders.service import find_latest_render
from takelark.shoots.models import Shoot, ShootStatus
from takelark.shoots.schemas import ShootListQuery, ShootListResponse, ShootResponse, ShootSummary
from takelark.shoots.service import get_default_pace
from takelark.shoots.status import build_status_expression

STATUSES_BY_FILTER: dict[str, list[ShootStatus]] = {
    "in_progress": [status for status in ShootStatus if status != ShootStatus.READY],
    "ready": [ShootStatus.READY],
    "to_record": [ShootStatus.EMPTY, ShootStatus.PLANNED, ShootStatus.RECORDING],
}

ValueT = TypeVar("ValueT")


def select_shoot_summaries(user_id: uuid.UUID) -> Select[Shoot]:
    """Select the account's shoots with every attribute that ShootSummary reads."""
    return _build_summary_statement().where(Shoot.user_id == user_id)


@cache
def _build_summary_statement() -> Select[Shoot]:
    """Cached, since building the expressions takes longer than running the query."""
    is_visible_asset = (Asset.shoot_id == Shoot.id) & ~Asset.is_archived
    asset_count = select(func.count(Asset.id)).where(is_visible_asset).scalar_subquery()
    duration_ms = func.coalesce(
        _select_from_latest_render(Render.duration_ms, JobState.DONE),
        select(func.sum(Asset.duration_ms))
        .where(is_visible_asset, IS_MAIN_FOOTAGE)
        .scalar_subquery(),
    )
    thumbnail_key = func.coalesce(
        _select_from_latest_render(Render.thumbnail_key, JobState.DONE),
        select(Asset.thumbnail_key)
        .where(is_visible_asset, Asset.thumbnail_key.is_not(None))
        .order_by(IS_MAIN_FOOTAGE.desc(), *ASSET_ORDER)
        .limit(1)
        .scalar_subquery(),
    )
    render_progress = _select_from_latest_render(Render.progress, *UNFINISHED_STATES)
    return (
        select(Shoot)
        .options(
            with_expression(Shoot.status, build_status_expression()),
            with_expression(Shoot.asset_count, asset_count),
            with_expression(Shoot.duration_ms, duration_ms),
            with_expression(Shoot.thumbnail_key, thumbnail_key),
            with_expression(Shoot.render_progress, render_progress),
        )
        .execution_options(populate_existing=True)
    )


def list_shoots(user_id: uuid.UUID, query: ShootListQuery) -> ShootListResponse:
    statement = select_shoot_summaries(user_id)
    if query.filter != "all":
        statement = statement.where(build_status_expression().in_(STATUSES_BY_FILTER[query.filter]))
    if query.filter == "to_record":
        statement = statement.where(~Shoot.is_recap)
    shoots, next_cursor = fetch_page(statement, Shoot.updated_at, query)
    return ShootListResponse(
        items=[ShootSummary.model_validate(shoot) for shoot in shoots],
        next_cursor=next_cursor,
        default_pace_wpm=get_default_pace(user_id),
    )


def describe_shoot(shoot_id: uuid.UUID, user_id: uuid.UUID) -> ShootResponse:
    shoot = db.session.scalar(select_shoot_summaries(user_id).where(Shoot.id == shoot_id))
    if shoot is None:
        raise NotFoundError
    return ShootResponse.model_validate(
        {
            **dict(ShootSummary.model_validate(shoot)),
            "idea": db.session.get(Idea, shoot.idea_id) if shoot.idea_id else None,
            "assets": list_shoot_assets(shoot_id),
            "latest_render": find_latest_render(shoot_id),
        }
    )


def _select_from_latest_render(
    column: InstrumentedAttribute[ValueT], *states: JobState
) -> ColumnElement[ValueT]:
    return (
        select(column)
        .where(Render.shoot_id == Shoot.id, Render.state.in_(states))
        .order_by(Render.requested_at.desc())
        .limit(1)
        .scalar_subquery()
    )
