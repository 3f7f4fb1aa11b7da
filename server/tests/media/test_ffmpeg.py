import errno
import os
import select
import shutil
import subprocess
import sys

import pytest

from takelark.media import ffmpeg
from takelark.media.errors import FfmpegError
from takelark.media.ffmpeg import build_input_arguments, run_ffmpeg, run_supervised
from takelark.media.previews import create_proxy
from takelark.media.probe import probe_file

ENDLESS_ARGUMENTS = ["-re", "-f", "lavfi", "-i", "anullsrc", "-flush_packets", "1", "-f", "s16le"]
TIMEOUT_SECONDS = 60

linux_only = pytest.mark.skipif(sys.platform != "linux", reason="Needs a Linux kernel feature")


def test_playlist_named_mp4_cannot_open_a_neighbouring_file(tmp_path, numbered_video):
    shutil.copy(numbered_video, tmp_path / "other.mp4")
    (tmp_path / "a.mp4").write_text("ffconcat version 1.0\nfile other.mp4\n")
    arguments = [*build_input_arguments(tmp_path / "a.mp4"), "-f", "null", "-"]

    with pytest.raises(FfmpegError, match="not on whitelist"):
        run_ffmpeg(arguments, timeout_seconds=TIMEOUT_SECONDS)


def test_command_is_stopped_at_its_timeout():
    with pytest.raises(subprocess.TimeoutExpired):
        run_ffmpeg([*ENDLESS_ARGUMENTS, os.devnull], timeout_seconds=0.2)


def test_command_ends_when_its_worker_is_killed(tmp_path):
    """The command holds a FIFO open and never writes, so EOF on it means that the command ended."""
    fifo_path = tmp_path / "fifo"
    os.mkfifo(fifo_path)
    command = ["sh", "-c", f"exec sleep {2 * TIMEOUT_SECONDS} >{fifo_path}"]
    script = f"from takelark.media.ffmpeg import run_supervised; run_supervised({command}, 600)"

    with subprocess.Popen([sys.executable, "-c", script]) as worker, fifo_path.open("rb") as fifo:
        worker.kill()
        readable_files, _, _ = select.select([fifo], [], [], TIMEOUT_SECONDS)

    assert readable_files == [fifo]


def test_killed_command_is_a_transient_fault():
    with pytest.raises(ChildProcessError):
        run_supervised(["sh", "-c", "kill -s KILL $$"], TIMEOUT_SECONDS)


@linux_only
def test_command_cannot_exceed_the_memory_limit():
    script = f"bytes({ffmpeg.MEMORY_LIMIT_KB * 1024})"

    with pytest.raises(FfmpegError, match="MemoryError"):
        run_supervised([sys.executable, "-c", script], TIMEOUT_SECONDS)


@linux_only
def test_full_disk_is_a_transient_fault(numbered_video, tmp_path):
    (tmp_path / "proxy.mp4").symlink_to("/dev/full")

    with pytest.raises(OSError) as raised:
        create_proxy(numbered_video, probe_file(numbered_video), tmp_path / "proxy.mp4")

    assert raised.value.errno == errno.ENOSPC
