"""Local working directories of media jobs."""

import fcntl
import os
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from takelark.services import get_settings

DIRECTORY_PREFIX = "job-"
# Covers the moment between the creation of a directory and its lock.
MIN_ORPHAN_AGE_SECONDS = 10


@contextmanager
def open_scratch_directory() -> Iterator[Path]:
    """Yield an empty directory that is deleted afterwards, or by a later job after a crash."""
    # The periodic task reaches one worker only, so each job also cleans its own host.
    delete_orphaned_directories()
    root_directory = get_settings().scratch_directory
    root_directory.mkdir(parents=True, exist_ok=True)
    with (
        tempfile.TemporaryDirectory(prefix=DIRECTORY_PREFIX, dir=root_directory) as name,
        _lock_directory(Path(name)),
    ):
        yield Path(name)


def delete_orphaned_directories() -> None:
    for directory in get_settings().scratch_directory.glob(f"{DIRECTORY_PREFIX}*"):
        with suppress(BlockingIOError, FileNotFoundError):
            if time.time() - directory.stat().st_mtime > MIN_ORPHAN_AGE_SECONDS:
                with _lock_directory(directory):
                    shutil.rmtree(directory)


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    """Raise BlockingIOError if a job holds the lock. The kernel frees that of a killed process."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield
    finally:
        os.close(descriptor)
