"""Resumable multipart uploads. The phone sends the parts straight to storage."""

import math
import uuid
from collections.abc import Sequence

from sqlalchemy import func, select

from takelark.assets import limits
from takelark.assets.models import Asset, AssetKind
from takelark.assets.schemas import AssetResponse, CreateAssetRequest, UploadPart, UploadResponse
from takelark.assets.service import lock_asset, sync_ingest_jobs
from takelark.database import db, get_owned_record
from takelark.errors import ApiError
from takelark.integrations.storage import (
    MIN_PART_SIZE_BYTES,
    InvalidPartsError,
    MissingUploadError,
    StoredPart,
)
from takelark.locks import lock_key
from takelark.media.limits import MAX_PHOTO_SIZE_BYTES, MAX_VIDEO_SIZE_BYTES
from takelark.services import get_current_time, get_services
from takelark.shoots.models import Shoot

# The smallest size loses least on a dropped connection, and gives the finest progress.
PART_SIZE_BYTES = MIN_PART_SIZE_BYTES
# The suffix sets the served content type, so it never comes from the phone's file name.
SUFFIXES_BY_MIME = {
    "image/gif": ".gif",
    "video/mp4": ".mp4",
    "video/quicktime": ".mov",
    "video/webm": ".webm",
}


class UploadIncompleteError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "upload_incomplete", "This file hasn't finished uploading.")


def get_or_create_asset(user_id: uuid.UUID, body: CreateAssetRequest) -> Asset:
    """Return the locked asset with `body.id`. An existing asset keeps its fields."""
    lock_key(body.id)
    if db.session.get(Asset, body.id) is not None:
        return lock_asset(body.id, user_id)
    _check_file_size(body)
    if body.shoot_id is not None:
        shoot = get_owned_record(Shoot, body.shoot_id, user_id, for_update=True)
        shoot.updated_at = get_current_time()
    _check_asset_count(user_id, body.shoot_id)
    asset = Asset(user_id=user_id, directory_id=uuid.uuid4(), **body.model_dump())
    suffix = SUFFIXES_BY_MIME.get(body.mime.partition(";")[0], "")
    asset.storage_key = f"{asset.storage_prefix}original{suffix}"
    asset.upload_id = get_services().storage.create_upload(asset.storage_key)
    db.session.add(asset)
    db.session.flush()
    return asset


def resume_upload(asset: Asset) -> UploadResponse:
    """Sign a URL for each missing part. The caller holds the asset's lock and commits."""
    asset.upload_resumed_at = get_current_time()
    return UploadResponse(
        asset=AssetResponse.model_validate(asset),
        storage_key=asset.storage_key,
        part_size_bytes=PART_SIZE_BYTES,
        part_count=math.ceil(asset.size_bytes / PART_SIZE_BYTES),
        parts=_sign_missing_parts(asset),
    )


def complete_upload(asset: Asset) -> None:
    """Join the parts and add the probe job. The caller holds the asset's lock and commits."""
    if asset.upload_id is not None and not _is_file_stored(asset):
        storage = get_services().storage
        try:
            parts = storage.list_parts(asset.storage_key, asset.upload_id)
            if _get_missing_part_sizes(asset.size_bytes, parts):
                raise UploadIncompleteError
            storage.complete_upload(asset.storage_key, asset.upload_id, parts)
        except (MissingUploadError, InvalidPartsError) as error:
            raise UploadIncompleteError from error
    asset.upload_id = None
    sync_ingest_jobs(asset)


def _sign_missing_parts(asset: Asset) -> list[UploadPart]:
    if asset.upload_id is None or _is_file_stored(asset):
        return []
    storage = get_services().storage
    try:
        parts = storage.list_parts(asset.storage_key, asset.upload_id)
    except MissingUploadError:
        # A lifecycle rule of the bucket aborted the upload.
        asset.upload_id = storage.create_upload(asset.storage_key)
        parts = []
    return [
        UploadPart(
            part_number=part_number,
            size_bytes=size_bytes,
            url=storage.sign_part_url(asset.storage_key, asset.upload_id, part_number, size_bytes),
        )
        for part_number, size_bytes in _get_missing_part_sizes(asset.size_bytes, parts).items()
    ]


def _get_missing_part_sizes(file_size_bytes: int, parts: Sequence[StoredPart]) -> dict[int, int]:
    """Map the number of each part that is absent or has another size to its expected size."""
    stored_sizes = {part.part_number: part.size_bytes for part in parts}
    expected_sizes = (
        min(PART_SIZE_BYTES, file_size_bytes - offset)
        for offset in range(0, file_size_bytes, PART_SIZE_BYTES)
    )
    return {
        part_number: size_bytes
        for part_number, size_bytes in enumerate(expected_sizes, start=1)
        if stored_sizes.get(part_number) != size_bytes
    }


def _is_file_stored(asset: Asset) -> bool:
    """Whether storage joined the parts for a request that then failed to commit."""
    stored_files = get_services().storage.list_files(asset.storage_prefix)
    return any(stored_file.key == asset.storage_key for stored_file in stored_files)


def _check_file_size(body: CreateAssetRequest) -> None:
    if body.size_bytes == 0:
        raise ApiError(422, "empty_file", limits.EMPTY_FILE_MESSAGE)
    if body.kind == AssetKind.PHOTO and body.size_bytes > MAX_PHOTO_SIZE_BYTES:
        raise ApiError(422, "file_too_large", limits.PHOTO_SIZE_MESSAGE)
    if body.size_bytes > MAX_VIDEO_SIZE_BYTES:
        raise ApiError(422, "file_too_large", limits.VIDEO_SIZE_MESSAGE)


def _check_asset_count(user_id: uuid.UUID, shoot_id: uuid.UUID | None) -> None:
    asset_count = db.session.scalars(
        select(func.count()).where(Asset.user_id == user_id, Asset.shoot_id == shoot_id)
    ).one()
    if asset_count >= limits.MAX_ASSET_COUNT:
        raise ApiError(422, "too_many_assets", limits.ASSET_COUNT_MESSAGE)
