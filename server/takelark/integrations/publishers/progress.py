"""The durable progress of one publication, from which a publisher resumes after a crash."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from pydantic import BaseModel

from takelark.integrations.publishers.errors import PlatformError


class Checkpoint(BaseModel, frozen=True):
    # The platform's container id, publish id, video id or upload URL.
    upload_id: str | None = None
    # Set from just before the irreversible call. While it is set, the post may be live.
    sent_at: datetime | None = None
    post_id: str | None = None


class Progress:
    """`commit_checkpoint(previous, updated)` raises if the stored checkpoint is not `previous`."""

    def __init__(
        self,
        checkpoint: Checkpoint,
        commit_checkpoint: Callable[[Checkpoint, Checkpoint], None],
        clock: Callable[[], datetime],
    ) -> None:
        self.checkpoint = checkpoint
        self._commit_checkpoint = commit_checkpoint
        self._clock = clock

    def save_upload_id(self, upload_id: str) -> str:
        self._update_checkpoint(upload_id=upload_id)
        return upload_id

    def save_post_id(self, post_id: str) -> str:
        self._update_checkpoint(post_id=post_id)
        return post_id

    def discard_upload(self) -> None:
        """Start again. Call it only when the platform has confirmed that nothing is live."""
        self._update_checkpoint(upload_id=None, sent_at=None, post_id=None)

    @contextmanager
    def mark_sent(self) -> Iterator[None]:
        """Wrap the irreversible call. A definite refusal restores the previous `sent_at`."""
        previous_sent_at = self.checkpoint.sent_at
        self._update_checkpoint(sent_at=previous_sent_at or self._clock())
        try:
            yield
        except PlatformError as error:
            if not error.is_ambiguous:
                self._update_checkpoint(sent_at=previous_sent_at)
            raise

    def _update_checkpoint(self, **changes: object) -> None:
        updated = self.checkpoint.model_copy(update=changes)
        self._commit_checkpoint(self.checkpoint, updated)
        self.checkpoint = updated
