"""The status of a shoot. It is derived in SQL, so that lists can filter and page by it."""

from sqlalchemy import ColumnElement, case, exists, select

from takelark.assets.models import Asset, AssetRole
from takelark.assets.queries import IS_FAILED, IS_IN_TRANSCRIPT, IS_MAIN_FOOTAGE
from takelark.jobs import UNFINISHED_STATES, JobState
from takelark.renders.models import Render
from takelark.shoots.models import Shoot, ShootStatus


def build_status_expression() -> ColumnElement[str]:
    """Return the ShootStatus of each Shoot in the enclosing query. The first match wins."""
    render_state = (
        select(Render.state)
        .where(Render.shoot_id == Shoot.id)
        .order_by(Render.requested_at.desc())
        .limit(1)
        .correlate(Shoot)
        .scalar_subquery()
    )
    is_being_transcribed = Asset.upload_id.is_(None) & Asset.word_count.is_(None) & ~IS_FAILED
    return case(
        (render_state.in_(UNFINISHED_STATES), ShootStatus.RENDERING),
        (_has_asset(IS_MAIN_FOOTAGE, is_being_transcribed), ShootStatus.PROCESSING),
        (render_state == JobState.DONE, ShootStatus.READY),
        (render_state == JobState.FAILED, ShootStatus.FAILED),
        (_has_asset(IS_IN_TRANSCRIPT), ShootStatus.EDITABLE),
        (_has_asset(Asset.role == AssetRole.MAIN, ~IS_FAILED), ShootStatus.RECORDING),
        (_has_asset(IS_MAIN_FOOTAGE, IS_FAILED), ShootStatus.FAILED),
        (Shoot.script.regexp_match(r"\S") | _has_asset(), ShootStatus.PLANNED),
        else_=ShootStatus.EMPTY,
    )


def _has_asset(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return (
        exists().where(Asset.shoot_id == Shoot.id, ~Asset.is_archived, *conditions).correlate(Shoot)
    )
