"""The work of render, prerender and cover jobs."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path

from sqlalchemy import select

from takelark.database import db, get_owned_record
from takelark.errors import ApiError
from takelark.events import publish_change
from takelark.files.workspace import Workspace, open_workspace
from takelark.jobs import PermanentJobError
from takelark.media.info import MediaInfo
from takelark.media.photos import convert_photo
from takelark.media.previews import THUMBNAIL_EDGE_PX, create_cover
from takelark.media.render import RenderOptions, prerender_timeline, render_timeline
from takelark.media.sources import Source
from takelark.media.timeline import Timeline
from takelark.renders.chunks import StoredChunkCache
from takelark.renders.models import CoverJob, Prerender, Render
from takelark.renders.timelines import load_timeline_assets
from takelark.services import get_settings

PROGRESS_INTERVAL_SECONDS = 0.5
# The rest stands for storing the video and its cover.
ENCODING_PROGRESS_SHARE = 0.97


def execute_render(render: Render) -> None:
    timeline = Timeline.model_validate(render.timeline)
    output_key = f"{render.storage_prefix}video.mp4"
    # Raises NotFoundError, and so stops the work, once the render is deleted.
    lock_render = partial(get_owned_record, Render, render.id, render.user_id, for_update=True)
    with open_workspace() as workspace:
        sources = _load_sources(render, timeline, workspace)
        video_path = workspace.directory / "video.mp4"
        with _open_render_options(render, workspace) as options:
            on_progress = _create_progress_reporter(lock_render)
            render_timeline(timeline, sources, video_path, options, on_progress)
        workspace.upload_file(video_path, output_key)
        # Held until the render is done, so a new cover frame is either read here or gets a job.
        lock_render()
        _store_cover(render, video_path, workspace)
        render.output_key = output_key
        render.size_bytes = video_path.stat().st_size
        render.progress = 1


def execute_prerender(prerender: Prerender) -> None:
    timeline = Timeline.model_validate(prerender.timeline)
    id_query = select(Prerender.id).where(Prerender.id == prerender.id)
    with open_workspace() as workspace, _open_render_options(prerender, workspace) as options:
        prerender_timeline(
            timeline,
            _load_sources(prerender, timeline, workspace),
            options,
            should_cancel=lambda: db.session.scalar(id_query) is None,
        )


def execute_cover_job(job: CoverJob) -> None:
    render = get_owned_record(Render, job.render_id, job.user_id)
    with open_workspace() as workspace:
        video_path = workspace.download_file(str(render.output_key))
        get_owned_record(Render, job.render_id, job.user_id, for_update=True)
        _store_cover(render, video_path, workspace)


def _load_sources(
    job: Render | Prerender, timeline: Timeline, workspace: Workspace
) -> dict[str, Source]:
    """Describe the timeline's assets. Each is downloaded only if an uncached chunk needs it."""
    try:
        assets = load_timeline_assets(timeline, job.user_id, job.shoot_id)
    except ApiError as error:
        raise PermanentJobError(error.message) from error
    return {
        asset_id: Source(
            content_id=str(asset.source_key),
            info=MediaInfo.model_validate(asset.media_info),
            fetch_file=partial(workspace.download_file, str(asset.source_key)),
        )
        for asset_id, asset in assets.items()
    }


@contextmanager
def _open_render_options(job: Render | Prerender, workspace: Workspace) -> Iterator[RenderOptions]:
    """Yield options with the shoot's chunk cache, and bring the cache within its limit after."""
    cache = StoredChunkCache(workspace.storage, job.user_id, job.shoot_id)
    try:
        yield RenderOptions(get_settings().font_directory, workspace.directory, cache)
    finally:
        cache.evict_chunks()


def _create_progress_reporter(lock_render: Callable[[], Render]) -> Callable[[float], None]:
    reported_at = -PROGRESS_INTERVAL_SECONDS

    def report_progress(fraction: float) -> None:
        nonlocal reported_at
        if time.monotonic() - reported_at < PROGRESS_INTERVAL_SECONDS:
            return
        reported_at = time.monotonic()
        render = lock_render()
        user_id, render_id = render.user_id, render.id
        # A second attempt starts from 0, and the owner's progress bar should not.
        render.progress = max(render.progress, fraction * ENCODING_PROGRESS_SHARE)
        db.session.commit()
        publish_change(user_id, "render", render_id)

    return report_progress


def _store_cover(render: Render, video_path: Path, workspace: Workspace) -> None:
    # The frame is part of the key, so that a new cover gets a new URL.
    cover_path = workspace.directory / f"cover-{render.cover_frame}.jpg"
    thumbnail_path = workspace.directory / f"thumbnail-{render.cover_frame}.jpg"
    create_cover(video_path, render.cover_frame, cover_path)
    convert_photo(cover_path, thumbnail_path, THUMBNAIL_EDGE_PX)
    render.cover_key, render.thumbnail_key = (
        workspace.upload_file(path, f"{render.storage_prefix}{path.name}")
        for path in (cover_path, thumbnail_path)
    )
