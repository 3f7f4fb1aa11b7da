"""Failures of media work. Only MediaError is permanent; any other exception may pass on a retry."""


class MediaError(Exception):
    """The input is unusable, and a retry cannot help. The message is shown to the owner."""


class FfmpegError(RuntimeError):
    """FFmpeg or FFprobe exited with an error status."""

    def __init__(self, exit_code: int, log: str) -> None:
        super().__init__(exit_code, log)
        self.exit_code = exit_code
        self.log = log

    def __str__(self) -> str:
        return f"FFmpeg failed with exit_code={self.exit_code}: {self.log[-2000:]}"
