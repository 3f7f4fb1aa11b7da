"""Where encoded chunks are kept between renders."""

import hashlib
import shutil
from functools import cache
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import PIL

from takelark.media.ffmpeg import run_ffmpeg

VERSION_TIMEOUT_SECONDS = 60


class ChunkCache(Protocol):
    """Immutable files by key. A key is a valid file name. Several threads call these at once."""

    def has_chunk(self, key: str) -> bool: ...

    def fetch_chunk(self, key: str, output_path: Path) -> bool:
        """Copy the chunk to `output_path`. Return False if it is not cached."""

    def store_chunk(self, key: str, path: Path) -> None:
        """Copy `path` into the cache. A partial copy must never become visible."""


class DirectoryChunkCache:
    """A cache in a local directory. It evicts nothing."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def has_chunk(self, key: str) -> bool:
        return (self.directory / key).exists()

    def fetch_chunk(self, key: str, output_path: Path) -> bool:
        try:
            shutil.copyfile(self.directory / key, output_path)
        except FileNotFoundError:
            return False
        return True

    def store_chunk(self, key: str, path: Path) -> None:
        partial_path = self.directory / f"{uuid4()}.partial"
        try:
            shutil.copyfile(path, partial_path)
            partial_path.replace(self.directory / key)
        finally:
            partial_path.unlink(missing_ok=True)


def build_cache_key(*inputs: object) -> str:
    """Hash `inputs`, whose `repr` must be complete and the same in every process."""
    return hashlib.sha256(f"{hash_renderer()}{inputs!r}".encode()).hexdigest()


@cache
def hash_renderer() -> str:
    """Identify this package's code and its tools, so that an upgrade never reuses an old chunk."""
    digest = hashlib.sha256(PIL.__version__.encode())
    digest.update(run_ffmpeg(["-version"], timeout_seconds=VERSION_TIMEOUT_SECONDS).stdout)
    for path in sorted(Path(__file__).parent.glob("*.py")):
        digest.update(path.read_bytes())
    return digest.hexdigest()
