"""The status of a shoot. It is derived in SQL, so that lists can filter and page by it."""

from functools import cache

from sqlalchemy import ColumnElement, case, exists, select

from takelark.assets.models import Asset, AssetKind, AssetRole
from takelark.assets.queries import IS_FAILED
from takelark.jobs import UNFINISHED_STATES, JobState
from takelark.renders.models import Render
from takelark.shoots.models import Shoot, ShootStatus


@cache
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
    is_footage = (Asset.role == AssetRole.MAIN) | (Shoot.is_recap & (Asset.kind == AssetKind.PHOTO))
    is_received = is_footage & Asset.is_kept & Asset.upload_id.is_(None) & ~IS_FAILED
    return case(
        (render_state.in_(UNFINISHED_STATES), ShootStatus.RENDERING),
        (_has_asset(is_received, Asset.word_count.is_(None)), ShootStatus.PROCESSING),
        (render_state == JobState.DONE, ShootStatus.READY),
        (render_state == JobState.FAILED, ShootStatus.FAILED),
        (_has_asset(is_received), ShootStatus.EDITABLE),
        (_has_asset(is_footage, ~IS_FAILED), ShootStatus.RECORDING),
        (_has_asset(is_footage), ShootStatus.FAILED),
        (Shoot.script.regexp_match(r"\S") | _has_asset(), ShootStatus.PLANNED),
        else_=ShootStatus.EMPTY,
    )


def _has_asset(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return (
        exists().where(Asset.shoot_id == Shoot.id, ~Asset.is_archived, *conditions).correlate(Shoot)
    )
