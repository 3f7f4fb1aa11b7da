"""The chunk cache. It lives in storage, so that every worker shares it."""

import uuid
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from takelark.database import db
from takelark.files.keys import get_account_chunks_prefix, get_shoot_chunks_prefix
from takelark.integrations.storage import MissingFileError, Storage
from takelark.services import get_current_time, get_services
from takelark.shoots.models import Shoot

# Holds the longest video, 10 minutes, at 14 Mbit/s.
MAX_ACCOUNT_CACHE_BYTES = 1024**3
MAX_IDLE_PERIOD = timedelta(days=14)


class StoredChunkCache:
    """The ChunkCache of one job. Chunks are stored by shoot, and are deleted with it."""

    def __init__(self, storage: Storage, user_id: uuid.UUID, shoot_id: uuid.UUID) -> None:
        self._storage = storage
        self._account_prefix = get_account_chunks_prefix(user_id)
        self._prefix = get_shoot_chunks_prefix(user_id, shoot_id)
        # One listing replaces a request for each chunk.
        self._stored_keys = {stored_file.key for stored_file in storage.list_files(self._prefix)}
        self._used_keys: set[str] = set()

    def has_chunk(self, key: str) -> bool:
        self._used_keys.add(self._prefix + key)
        return self._prefix + key in self._stored_keys

    def fetch_chunk(self, key: str, output_path: Path) -> bool:
        if not self.has_chunk(key):
            return False
        try:
            self._storage.download_file(self._prefix + key, output_path)
        except MissingFileError:
            # Another job evicted it after the listing.
            return False
        return True

    def store_chunk(self, key: str, path: Path) -> None:
        self._storage.upload_file(path, self._prefix + key)
        self._stored_keys.add(self._prefix + key)
        self._used_keys.add(self._prefix + key)

    def evict_chunks(self) -> None:
        """Fit the account's cache into its limit. This job's chunks go last, the oldest first."""
        chunks = self._storage.list_files(self._account_prefix)
        chunks.sort(key=lambda chunk: (chunk.key in self._used_keys, chunk.modified_at))
        excess_bytes = sum(chunk.size_bytes for chunk in chunks) - MAX_ACCOUNT_CACHE_BYTES
        for chunk in chunks:
            if excess_bytes <= 0:
                break
            self._storage.delete_file(chunk.key)
            excess_bytes -= chunk.size_bytes


def delete_idle_chunks() -> None:
    """Delete the chunks of each shoot that has not been rendered for MAX_IDLE_PERIOD."""
    cutoff = get_current_time() - MAX_IDLE_PERIOD
    for shoot in db.session.scalars(select(Shoot).where(Shoot.chunks_used_at < cutoff)).all():
        get_services().storage.delete_prefix(get_shoot_chunks_prefix(shoot.user_id, shoot.id))
        shoot.chunks_used_at = None
        db.session.commit()
