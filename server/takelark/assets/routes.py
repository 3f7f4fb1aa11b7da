import uuid

from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.assets import service, uploads
from takelark.assets.models import Asset
from takelark.assets.schemas import (
    AssetResponse,
    CreateAssetRequest,
    UpdateAssetRequest,
    UploadResponse,
)
from takelark.assets.tasks import enqueue_ingest_jobs
from takelark.database import db, get_owned_record

blueprint = APIBlueprint("assets", __name__)


@blueprint.post("/assets")
@blueprint.auth_required(session_auth)
@blueprint.input(CreateAssetRequest, arg_name="body")
@blueprint.output(UploadResponse)
def create_asset(body: CreateAssetRequest) -> UploadResponse:
    """Start an upload, or resume the one with this id."""
    asset = uploads.get_or_create_asset(get_current_user_id(), body)
    upload = uploads.resume_upload(asset)
    _commit_change(asset)
    return upload


@blueprint.post("/assets/<uuid:asset_id>/complete")
@blueprint.auth_required(session_auth)
@blueprint.output(AssetResponse)
def complete_asset(asset_id: uuid.UUID) -> Asset:
    """Join the uploaded parts and start the ingest."""
    asset = service.lock_asset(asset_id, get_current_user_id())
    uploads.complete_upload(asset)
    _commit_change(asset)
    return asset


@blueprint.get("/assets/<uuid:asset_id>")
@blueprint.auth_required(session_auth)
@blueprint.output(AssetResponse)
def get_asset(asset_id: uuid.UUID) -> Asset:
    return get_owned_record(Asset, asset_id, get_current_user_id())


@blueprint.patch("/assets/<uuid:asset_id>")
@blueprint.auth_required(session_auth)
@blueprint.input(UpdateAssetRequest, arg_name="body")
@blueprint.output(AssetResponse)
def update_asset(asset_id: uuid.UUID, body: UpdateAssetRequest) -> Asset:
    asset = service.lock_asset(asset_id, get_current_user_id())
    service.update_asset(asset, body)
    _commit_change(asset)
    return asset


@blueprint.post("/assets/<uuid:asset_id>/retry")
@blueprint.auth_required(session_auth)
@blueprint.output(AssetResponse)
def retry_asset(asset_id: uuid.UUID) -> Asset:
    """Run the failed ingest steps again."""
    asset = service.lock_asset(asset_id, get_current_user_id())
    service.retry_ingest(asset)
    _commit_change(asset)
    return asset


@blueprint.delete("/assets/<uuid:asset_id>")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def delete_asset(asset_id: uuid.UUID) -> str:
    asset = service.lock_asset(asset_id, get_current_user_id())
    service.delete_asset(asset)
    db.session.commit()
    service.publish_asset_change(asset.user_id, asset.shoot_id)
    return ""


def _commit_change(asset: Asset) -> None:
    db.session.commit()
    enqueue_ingest_jobs(asset)
    service.publish_asset_change(asset.user_id, asset.shoot_id)
