import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from takelark.assets.models import Asset, AssetRole
from takelark.brands.models import Brand
from takelark.brands.schemas import BrandRequest
from takelark.database import db, get_owned_record
from takelark.errors import ApiError


def find_brand(user_id: uuid.UUID) -> Brand | None:
    return db.session.scalar(select(Brand).where(Brand.user_id == user_id))


def save_brand(user_id: uuid.UUID, body: BrandRequest) -> None:
    """Create or replace the account's brand. The caller commits."""
    if body.logo_asset_id is not None:
        logo = get_owned_record(Asset, body.logo_asset_id, user_id, for_update=True)
        if logo.role != AssetRole.LOGO or logo.error is not None:
            raise ApiError(422, "invalid_logo", logo.error or "Choose a photo for your logo.")
    values = body.model_dump()
    db.session.execute(
        insert(Brand)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[Brand.user_id], set_=values)
    )
