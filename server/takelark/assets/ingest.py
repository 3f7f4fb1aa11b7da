"""The steps that turn an uploaded file into editable footage.

Each step does its slow work without a lock, then locks the asset and stores its results, since
the owner can change or delete the asset meanwhile.
"""

import mimetypes
from pathlib import Path

from takelark.assets.limits import MAIN_DURATION_MESSAGE
from takelark.assets.models import Asset, AssetKind, AssetRole, IngestJob, IngestStep
from takelark.assets.service import exceeds_main_duration, lock_asset, sync_ingest_jobs
from takelark.brands.service import find_brand
from takelark.database import db
from takelark.files.workspace import Workspace, open_workspace
from takelark.jobs import PermanentJobError
from takelark.media.info import MediaInfo
from takelark.media.photos import ConvertedPhoto, convert_photo
from takelark.media.previews import create_filmstrip, create_proxy, create_thumbnail
from takelark.media.probe import probe_file
from takelark.shoots.models import Shoot
from takelark.speech.transcription import transcribe_file

# The fields of MediaInfo that Asset has as columns.
PROBED_FIELD_NAMES = (
    "mime",
    "width",
    "height",
    "duration_ms",
    "has_alpha",
    "is_animated",
    "has_audio",
    "audio_peak_db",
)


def execute_ingest_job(job: IngestJob) -> None:
    execute_step = {
        IngestStep.PROBE: _probe_asset,
        IngestStep.TRANSCRIBE: _transcribe_asset,
        IngestStep.PROXY: _create_asset_proxy,
    }[job.step]
    with open_workspace() as workspace:
        execute_step(job.asset, workspace.download_file(job.asset.storage_key), workspace)


def _probe_asset(asset: Asset, original_path: Path, workspace: Workspace) -> None:
    def upload_image(path: Path, image: ConvertedPhoto) -> str:
        file_name = f"{path.name}{mimetypes.guess_extension(image.mime)}"
        return workspace.upload_file(path, f"{asset.storage_prefix}{file_name}")

    info = probe_file(original_path)
    if asset.role == AssetRole.LOGO and info.kind != "photo":
        raise PermanentJobError("This is a video. Choose a photo for your logo.")
    image_path, photo_key = original_path, None
    if info.kind == "photo":
        image_path = workspace.directory / "photo"
        photo_key = upload_image(image_path, convert_photo(original_path, image_path))
    thumbnail_path = workspace.directory / "thumbnail"
    thumbnail_key = upload_image(thumbnail_path, create_thumbnail(image_path, info, thumbnail_path))

    lock_asset(asset.id, asset.user_id)
    _store_media_info(asset, info)
    asset.thumbnail_key = thumbnail_key
    asset.proxy_key = photo_key
    asset.source_key = photo_key if photo_key and not info.is_animated else asset.storage_key
    sync_ingest_jobs(asset)


def _store_media_info(asset: Asset, info: MediaInfo) -> None:
    asset.media_info = info.model_dump()
    for name in PROBED_FIELD_NAMES:
        setattr(asset, name, getattr(info, name))
    # The content decides the kind, whatever the phone declared.
    if info.kind == "photo":
        asset.kind = AssetKind.PHOTO
        asset.word_count = 0
    elif asset.kind == AssetKind.PHOTO:
        asset.kind = AssetKind.VIDEO


def _transcribe_asset(asset: Asset, original_path: Path, workspace: Workspace) -> None:
    _check_main_duration(asset)
    brand = find_brand(asset.user_id)
    script = db.session.get_one(Shoot, asset.shoot_id).script
    words = transcribe_file(original_path, script, [brand.name] if brand else [])

    lock_asset(asset.id, asset.user_id)
    # Another take may have joined the transcript meanwhile.
    _check_main_duration(asset)
    asset.words = [word.model_dump() for word in words]
    asset.word_count = len(words)


def _check_main_duration(asset: Asset) -> None:
    if exceeds_main_duration(asset):
        raise PermanentJobError(MAIN_DURATION_MESSAGE)


def _create_asset_proxy(asset: Asset, original_path: Path, workspace: Workspace) -> None:
    info = MediaInfo.model_validate(asset.media_info)
    proxy_path = workspace.directory / "proxy.mp4"
    filmstrip_path = workspace.directory / "filmstrip.jpg"
    create_proxy(original_path, info, proxy_path)
    filmstrip = create_filmstrip(proxy_path, info, filmstrip_path)
    proxy_key, filmstrip_key = (
        workspace.upload_file(path, f"{asset.storage_prefix}{path.name}")
        for path in (proxy_path, filmstrip_path)
    )

    lock_asset(asset.id, asset.user_id)
    asset.proxy_key = proxy_key
    asset.filmstrip_key = filmstrip_key
    asset.filmstrip_layout = filmstrip.model_dump()
