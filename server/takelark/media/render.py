"""Renders a Timeline as cached chunks, and joins them without encoding again."""

import os
from collections.abc import Callable, Generator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import closing
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from takelark.media.audio import encode_audio
from takelark.media.audio_plan import plan_audio
from takelark.media.cache import ChunkCache, build_cache_key
from takelark.media.chunks import EXPORT_ENCODER_ARGUMENTS, ChunkEncoder
from takelark.media.errors import MediaError
from takelark.media.ffmpeg import Arguments
from takelark.media.fonts import find_font, hash_font
from takelark.media.join import join_chunks
from takelark.media.plan import Chunk, plan_chunks
from takelark.media.sources import Source, SourceFiles
from takelark.media.timeline import Timeline

CACHE_THREAD_COUNT = 8
MAX_FFMPEG_THREAD_COUNT = 4
# The cost of one frame of each, where encoding one frame of video costs 1.
AUDIO_FRAME_COST = 0.05
JOIN_FRAME_COST = 0.02


@dataclass(frozen=True)
class RenderOptions:
    font_directory: Path
    # Each render creates and removes its own directory inside this one.
    scratch_directory: Path
    cache: ChunkCache
    # The number of chunks encoded at once. The default is one for each available core.
    process_count: int | None = None
    encoder_arguments: Arguments = EXPORT_ENCODER_ARGUMENTS


@dataclass(frozen=True)
class RenderResult:
    """Counts of distinct chunks. The audio track is one of them."""

    chunk_count: int
    encoded_chunk_count: int


@dataclass(frozen=True)
class Job:
    """Produces one cached file. Jobs with the same key are equal."""

    key: str
    cost: float = field(compare=False)
    # Takes the output path and a thread count.
    encode: Callable[[Path, int], None] = field(compare=False)


def render_timeline(
    timeline: Timeline,
    sources: Mapping[str, Source],
    output_path: Path,
    options: RenderOptions,
    on_progress: Callable[[float], None] = lambda _: None,
) -> RenderResult:
    """Write the finished MP4. `on_progress` receives 0 to 1, on the calling thread."""
    audio_job, video_jobs = create_jobs(timeline, sources, options)
    jobs = list(dict.fromkeys([audio_job, *video_jobs]))
    with create_work_directory(options) as directory_name:
        directory = Path(directory_name)
        missing_jobs = find_missing_jobs(
            jobs, lambda key: options.cache.fetch_chunk(key, directory / key)
        )
        total_cost = sum(job.cost for job in missing_jobs) + timeline.frame_count * JOIN_FRAME_COST
        finished_cost = 0.0
        with closing(run_jobs(missing_jobs, directory, options)) as finished_jobs:
            for job in finished_jobs:
                finished_cost += job.cost
                on_progress(finished_cost / total_cost)
        chunk_paths = [directory / job.key for job in video_jobs]
        join_chunks(chunk_paths, directory / audio_job.key, output_path, directory)
    on_progress(1.0)
    return RenderResult(len(jobs), len(missing_jobs))


def prerender_timeline(
    timeline: Timeline,
    sources: Mapping[str, Source],
    options: RenderOptions,
    should_cancel: Callable[[], bool] = lambda: False,
) -> RenderResult:
    """Fill the cache. `should_cancel` is polled between chunks, on the calling thread."""
    audio_job, video_jobs = create_jobs(timeline, sources, options)
    jobs = list(dict.fromkeys([audio_job, *video_jobs]))
    missing_jobs = find_missing_jobs(jobs, options.cache.has_chunk)
    encoded_count = 0
    with (
        create_work_directory(options) as directory_name,
        closing(run_jobs(missing_jobs, Path(directory_name), options)) as finished_jobs,
    ):
        while not should_cancel() and next(finished_jobs, None):
            encoded_count += 1
    return RenderResult(len(jobs), encoded_count)


def create_work_directory(options: RenderOptions) -> TemporaryDirectory[str]:
    options.scratch_directory.mkdir(parents=True, exist_ok=True)
    return TemporaryDirectory(prefix="render-", dir=options.scratch_directory)


def create_jobs(
    timeline: Timeline, sources: Mapping[str, Source], options: RenderOptions
) -> tuple[Job, list[Job]]:
    """Return the audio job, and the job of each chunk in playback order."""
    asset_ids = timeline.get_asset_ids()
    if not asset_ids <= sources.keys():
        raise MediaError("Some footage in this video is no longer available. Check the edit.")
    files = SourceFiles({asset_id: sources[asset_id] for asset_id in asset_ids})
    audio = plan_audio(timeline)
    audio_job = Job(
        build_cache_key(audio, [sources[item.asset_id].content_id for item in audio.segments]),
        timeline.frame_count * AUDIO_FRAME_COST,
        lambda output_path, _: encode_audio(audio, files, output_path),
    )
    encoder = ChunkEncoder(files, options.font_directory, options.encoder_arguments)
    video_jobs = [
        Job(
            build_chunk_key(chunk, sources, options),
            chunk.frame_count,
            partial(encoder.encode, chunk),
        )
        for chunk in plan_chunks(timeline, files.infos)
    ]
    return audio_job, video_jobs


def build_chunk_key(chunk: Chunk, sources: Mapping[str, Source], options: RenderOptions) -> str:
    content_ids = [sources[layer.placement.asset_id].content_id for layer in chunk.layers]
    for element in chunk.elements:
        if element.type == "image":
            content_ids.append(sources[element.asset_id].content_id)
        elif element.type == "text":
            content_ids.append(hash_font(find_font(options.font_directory, element.font_face)))
    return build_cache_key(chunk, content_ids, options.encoder_arguments)


def find_missing_jobs(jobs: Sequence[Job], look_up_key: Callable[[str], bool]) -> list[Job]:
    with ThreadPoolExecutor(CACHE_THREAD_COUNT) as executor:
        hits = list(executor.map(look_up_key, (job.key for job in jobs)))
    return [job for job, is_hit in zip(jobs, hits, strict=True) if not is_hit]


def run_jobs(jobs: Sequence[Job], directory: Path, options: RenderOptions) -> Generator[Job]:
    """Yield each job once its file is in `directory` and the cache. Closing drops queued jobs."""
    process_count = options.process_count or count_available_cores()

    def run_job(job: Job, remaining_count: int) -> Job:
        # One thread a process costs the least CPU time. The last jobs take the cores that go idle.
        is_last = remaining_count <= process_count
        job.encode(
            directory / job.key, min(process_count, MAX_FFMPEG_THREAD_COUNT) if is_last else 1
        )
        options.cache.store_chunk(job.key, directory / job.key)
        return job

    executor = ThreadPoolExecutor(process_count)
    try:
        futures = [
            executor.submit(run_job, job, len(jobs) - index) for index, job in enumerate(jobs)
        ]
        for future in as_completed(futures):
            yield future.result()
    finally:
        executor.shutdown(cancel_futures=True)


def count_available_cores() -> int:
    # macOS has no CPU affinity.
    return len(os.sched_getaffinity(0)) if hasattr(os, "sched_getaffinity") else os.cpu_count() or 1
