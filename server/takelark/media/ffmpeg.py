"""Runs FFmpeg and FFprobe on untrusted files, under limits on time, memory and file access."""

import errno
import os
import re
import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

from takelark.media.errors import FfmpegError, MediaError
from takelark.media.limits import MAX_VIDEO_EDGE_PX

Arguments = Sequence[str | int | Path]

MEMORY_LIMIT_KB = 4 * 1024**2
DAMAGED_VIDEO_MESSAGE = "This video is damaged or incomplete. Try the original file."

# None of these formats can refer to another file.
ALLOWED_FORMATS = "mov,matroska,gif,wav,flac"
ALLOWED_DECODERS = (
    "h264,hevc,vp8,vp9,av1,libdav1d,mpeg4,h263,prores,mjpeg,gif,"
    "aac,opus,vorbis,mp3float,alac,flac,ac3,eac3,amrnb,amrwb,"
    "pcm_s16le,pcm_s16be,pcm_s24le,pcm_s24be,pcm_s32le,pcm_f32le,"
    # Never used, but FFprobe opens a decoder for cover art and subtitles too.
    "png,mov_text,cc_dec,srt,subrip,ssa,ass,webvtt"
)

# The shell runs the command beside a watchdog. The watchdog blocks on a pipe that only this process
# can write to, and kills the process group at EOF, which even a SIGKILL of this process causes.
# macOS rejects the memory limit.
SUPERVISOR_SCRIPT = f"""
ulimit -d {MEMORY_LIMIT_KB} 2>/dev/null
exec 3<&0
(read -r line <&3; kill -s KILL 0) >/dev/null 2>&1 &
"$@" </dev/null 3<&-
exit_code=$?
kill -s KILL $!
wait $! 2>/dev/null
exit $exit_code
"""

SYSTEM_ERROR_CODES = (errno.ENOSPC, errno.EDQUOT, errno.EROFS, errno.EMFILE, errno.ENOENT)
# The command could not start (126, 127), was killed (137, 143) or handled a signal (123, 255).
INTERRUPTED_EXIT_CODES = (123, 126, 127, 137, 143, 255)


def build_input_arguments(path: Path) -> list[str]:
    """Return the options, ending in `-i`, that open the untrusted `path` and no other file."""
    return [
        *("-protocol_whitelist", "file"),
        *("-format_whitelist", ALLOWED_FORMATS),
        *("-codec_whitelist", ALLOWED_DECODERS),
        *("-max_pixels", str(MAX_VIDEO_EDGE_PX**2)),
        *("-i", f"file:{path}"),
    ]


def run_ffmpeg(
    arguments: Arguments, *, timeout_seconds: float, log_level: str = "error", niceness: int = 0
) -> subprocess.CompletedProcess[bytes]:
    """Run FFmpeg. Raises FfmpegError, OSError for a system fault, or subprocess.TimeoutExpired."""
    options = ["-hide_banner", "-nostdin", "-nostats", "-y", "-loglevel", f"level+{log_level}"]
    return run_supervised(["nice", "-n", niceness, "ffmpeg", *options, *arguments], timeout_seconds)


def run_ffprobe(
    arguments: Arguments, *, timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    """Run FFprobe. Raises as `run_ffmpeg` does."""
    return run_supervised(["ffprobe", "-loglevel", "level+error", *arguments], timeout_seconds)


def run_supervised(
    command: Arguments, timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    read_descriptor, write_descriptor = os.pipe()
    try:
        process = subprocess.run(
            ["/bin/sh", "-c", SUPERVISOR_SCRIPT, "sh", *map(str, command)],
            stdin=read_descriptor,
            capture_output=True,
            timeout=timeout_seconds,
            process_group=0,
        )
    finally:
        os.close(read_descriptor)
        os.close(write_descriptor)
    raise_for_failure(process.returncode, process.stderr.decode(errors="replace"))
    return process


def raise_for_failure(exit_code: int, log: str) -> None:
    # FFmpeg 5 exits with 0 when only its last write fails, so the log is checked first.
    for error_code in SYSTEM_ERROR_CODES:
        if re.search(rf"\[(error|fatal)\] .*: {os.strerror(error_code)}", log):
            raise OSError(error_code, log[-2000:])
    if exit_code < 0 or exit_code in INTERRUPTED_EXIT_CODES:
        raise ChildProcessError(f"FFmpeg did not finish, exit_code={exit_code}: {log[-2000:]}")
    if exit_code != 0:
        raise FfmpegError(exit_code, log)


@contextmanager
def refuse_undecodable_video() -> Iterator[None]:
    """Convert FfmpegError to MediaError, around a command whose only variable is its input."""
    try:
        yield
    except FfmpegError as error:
        raise MediaError(DAMAGED_VIDEO_MESSAGE) from error
