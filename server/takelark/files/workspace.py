"""What every media job shares: a scratch directory, and the meaning of its errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from takelark.files.scratch import open_scratch_directory
from takelark.integrations.storage import Storage
from takelark.jobs import PermanentJobError
from takelark.media.errors import MediaError
from takelark.services import get_services


@dataclass(frozen=True)
class Workspace:
    """Moves files between storage and one job's directory. It needs no application context."""

    directory: Path
    storage: Storage

    def download_file(self, key: str) -> Path:
        path = self.directory / key.replace("/", "_")
        self.storage.download_file(key, path)
        return path

    def upload_file(self, path: Path, key: str) -> str:
        """Store `path` and return `key`."""
        self.storage.upload_file(path, key)
        return key


@contextmanager
def open_workspace() -> Iterator[Workspace]:
    """Yield an empty workspace. A MediaError inside the block fails the job without a retry."""
    with open_scratch_directory() as directory:
        try:
            yield Workspace(directory, get_services().storage)
        except MediaError as error:
            raise PermanentJobError(str(error)) from error
