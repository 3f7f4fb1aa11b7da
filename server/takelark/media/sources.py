"""The files that a Timeline's asset ids refer to."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from takelark.media.info import MediaInfo
from takelark.media.probe import probe_file


@dataclass(frozen=True)
class Source:
    # Part of each cache key, so it must change whenever the file's content does.
    content_id: str
    # The result of probing the original.
    info: MediaInfo
    # Returns a local path of the original, or of a still photo's converted copy. A render calls it
    # at most once, from any thread, and only if a chunk that needs the file is not cached.
    fetch_file: Callable[[], Path]


def create_local_source(path: Path) -> Source:
    status = path.stat()
    content_id = f"{path.resolve()}:{status.st_size}:{status.st_mtime_ns}"
    return Source(content_id, probe_file(path), lambda: path)
