"""The interface of file storage. It follows the rules of S3 multipart uploads."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Protocol

# Applies to every part but the last.
MIN_PART_SIZE_BYTES = 5 * 1024 * 1024
PART_URL_LIFETIME_SECONDS = 6 * 60 * 60
DOWNLOAD_URL_LIFETIME_SECONDS = 24 * 60 * 60
# A download URL is reused for this long, so that a refetched list does not reload its images.
DOWNLOAD_URL_REUSE_SECONDS = 6 * 60 * 60


class MissingFileError(Exception):
    """No file has the key."""


class MissingUploadError(Exception):
    """The multipart upload was completed or aborted."""


class InvalidPartsError(Exception):
    """A part is missing, too small or has another ETag."""


@dataclass(frozen=True)
class StoredPart:
    part_number: int
    size_bytes: int
    etag: str


@dataclass(frozen=True)
class StoredFile:
    key: str
    size_bytes: int
    modified_at: datetime


class Storage(Protocol):
    """Thread-safe, and usable without an application context.

    The suffix of a key gives the content type of its file.
    """

    def create_upload(self, key: str) -> str:
        """Start a multipart upload and return its id."""

    def sign_part_url(self, key: str, upload_id: str, part_number: int, size_bytes: int) -> str:
        """Return a URL that accepts a PUT of exactly `size_bytes`."""

    def list_parts(self, key: str, upload_id: str) -> list[StoredPart]:
        """Return the received parts in ascending order. Raise MissingUploadError."""

    def complete_upload(self, key: str, upload_id: str, parts: Sequence[StoredPart]) -> None:
        """Join `parts` into the file. Raise MissingUploadError or InvalidPartsError."""

    def sign_download_url(self, key: str) -> str:
        """Return a URL that serves the file and byte ranges of it."""

    def upload_file(self, source_path: Path, key: str) -> None:
        """Store a file, replacing any with the same key."""

    def download_file(self, key: str, output_path: Path) -> None:
        """Raise MissingFileError if no file has `key`."""

    def read_range(self, key: str, start_byte: int, length_bytes: int) -> bytes:
        """Return fewer than `length_bytes` only at the end of the file. Raise MissingFileError."""

    def list_files(self, prefix: str) -> list[StoredFile]:
        """Return the files under `prefix`, which ends with a slash."""

    def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete the files and abort the uploads under `prefix`, which ends with a slash."""
