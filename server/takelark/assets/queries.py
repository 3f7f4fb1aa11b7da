"""SQL conditions and queries over the assets of a shoot."""

import uuid
from collections.abc import Sequence

from sqlalchemy import func, select

from takelark.assets.models import Asset, AssetRole, IngestJob
from takelark.database import db
from takelark.jobs import JobState
from takelark.shoots.models import Shoot

IS_FAILED = Asset.jobs.any(IngestJob.state == JobState.FAILED)
IS_MAIN_FOOTAGE = (Asset.role == AssetRole.MAIN) & Asset.is_kept & ~Asset.is_archived
IS_IN_TRANSCRIPT = IS_MAIN_FOOTAGE & Asset.word_count.is_not(None) & ~IS_FAILED

# For a query that includes Shoot. An id that asset_order lacks gives NULL, which sorts last.
ASSET_ORDER = (func.array_position(Shoot.asset_order, Asset.id), Asset.created_at, Asset.id)


def list_shoot_assets(shoot_id: uuid.UUID) -> Sequence[Asset]:
    """Return all assets of a shoot, archived ones too, in the owner's order."""
    return db.session.scalars(
        select(Asset).join(Shoot).where(Shoot.id == shoot_id).order_by(*ASSET_ORDER)
    ).all()
