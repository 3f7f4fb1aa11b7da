from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.brands import service
from takelark.brands.models import Brand
from takelark.brands.schemas import BrandRequest, BrandResponse
from takelark.database import db
from takelark.events import publish_change

blueprint = APIBlueprint("brands", __name__)


@blueprint.get("/brand")
@blueprint.auth_required(session_auth)
@blueprint.output(BrandResponse)
def get_brand() -> dict[str, Brand | None]:
    return {"brand": service.find_brand(get_current_user_id())}


@blueprint.put("/brand")
@blueprint.auth_required(session_auth)
@blueprint.input(BrandRequest, arg_name="body")
@blueprint.output(BrandResponse)
def save_brand(body: BrandRequest) -> dict[str, Brand | None]:
    """Create or replace the brand."""
    user_id = get_current_user_id()
    service.save_brand(user_id, body)
    db.session.commit()
    publish_change(user_id, "brand")
    return {"brand": service.find_brand(user_id)}
