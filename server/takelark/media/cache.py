"""Where encoded chunks are kept between renders."""

import shutil
from pathlib import Path
from typing import Protocol
from uuid import uuid4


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
