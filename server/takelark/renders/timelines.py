"""Checks a Timeline against the records that it names."""

import hashlib
import uuid

from sqlalchemy import select

from takelark.assets.models import Asset
from takelark.database import db
from takelark.errors import ApiError
from takelark.media.timeline import Timeline


def hash_timeline(timeline: Timeline) -> str:
    """Return a digest that depends on neither key order nor omitted defaults."""
    return hashlib.sha256(timeline.model_dump_json().encode()).hexdigest()


def load_timeline_assets(
    timeline: Timeline, user_id: uuid.UUID, shoot_id: uuid.UUID
) -> dict[str, Asset]:
    """Return the assets that `timeline` names, by id.

    Raise ApiError unless each is a probed asset of the shoot, or a logo of the account.
    """
    candidates = db.session.scalars(
        select(Asset).where(
            Asset.user_id == user_id, (Asset.shoot_id == shoot_id) | Asset.shoot_id.is_(None)
        )
    )
    asset_ids = timeline.get_asset_ids()
    assets = {str(asset.id): asset for asset in candidates if str(asset.id) in asset_ids}
    if assets.keys() != asset_ids:
        raise ApiError(404, "not_found", "Some footage of this video was removed. Try again.")
    if any(asset.source_key is None for asset in assets.values()):
        raise ApiError(409, "asset_not_ready", "Some footage of this video isn't ready yet.")
    return assets
