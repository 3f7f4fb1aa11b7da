"""The files that a Timeline's asset ids refer to."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from threading import Lock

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


class SourceFiles:
    """The sources of one render. Each file is fetched once, by the first thread that needs it."""

    def __init__(self, sources: Mapping[str, Source]) -> None:
        self.infos = {asset_id: source.info for asset_id, source in sources.items()}
        self._sources = sources
        self._locks = {asset_id: Lock() for asset_id in sources}
        self._paths: dict[str, Path] = {}

    def fetch_file(self, asset_id: str) -> Path:
        with self._locks[asset_id]:
            if asset_id not in self._paths:
                self._paths[asset_id] = self._sources[asset_id].fetch_file()
            return self._paths[asset_id]


def create_local_source(path: Path) -> Source:
    status = path.stat()
    content_id = f"{path.resolve()}:{status.st_size}:{status.st_mtime_ns}"
    return Source(content_id, probe_file(path), lambda: path)
