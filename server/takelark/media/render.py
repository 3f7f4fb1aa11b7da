"""Renders a Timeline as cached chunks, and joins them without encoding again."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path

from takelark.media.cache import ChunkCache
from takelark.media.sources import Source
from takelark.media.timeline import Timeline


@dataclass(frozen=True)
class RenderOptions:
    font_directory: Path
    # Each render creates and removes its own directory inside this one.
    scratch_directory: Path
    cache: ChunkCache
    # The number of chunks encoded at once. The default is one for each available core.
    process_count: int | None = None


@dataclass(frozen=True)
class RenderResult:
    """The audio track counts as one chunk."""

    chunk_count: int
    encoded_chunk_count: int


def render_timeline(
    timeline: Timeline,
    sources: Mapping[str, Source],
    output_path: Path,
    options: RenderOptions,
    on_progress: Callable[[float], None] = lambda _: None,
) -> RenderResult:
    """Write the finished MP4. `on_progress` receives 0 to 1, on the calling thread."""
    raise NotImplementedError


def prerender_timeline(
    timeline: Timeline,
    sources: Mapping[str, Source],
    options: RenderOptions,
    should_cancel: Callable[[], bool] = lambda: False,
) -> RenderResult:
    """Fill the cache. `should_cancel` is polled after each chunk, on the calling thread."""
    raise NotImplementedError
