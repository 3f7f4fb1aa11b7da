"""A clock that tests move forward. Its offset is a file, so the API and the workers agree."""

from datetime import UTC, datetime, timedelta
from pathlib import Path


class AdjustableClock:
    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path

    def __call__(self) -> datetime:
        return datetime.now(UTC) + self._read_offset()

    def advance_time(self, interval: timedelta) -> None:
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path.write_text(str((self._read_offset() + interval).total_seconds()))
        temporary_path.replace(self._offset_path)

    def _read_offset(self) -> timedelta:
        if not self._offset_path.exists():
            return timedelta()
        return timedelta(seconds=float(self._offset_path.read_text()))
