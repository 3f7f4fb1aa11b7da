"""Joins encoded chunks and the audio track into the finished MP4, by stream copy."""

import re
from collections.abc import Sequence
from pathlib import Path

from takelark.media.encoding import NO_METADATA_ARGUMENTS
from takelark.media.ffmpeg import run_ffmpeg
from takelark.media.timeline import FRAME_RATE

JOIN_TIMEOUT_SECONDS = 10 * 60
# The start code of an SEI or IDR unit: the first that follows a stream's SPS and PPS.
END_OF_PARAMETER_SETS = re.compile(rb"\x00\x00\x01[\x06\x65]")


def join_chunks(
    chunk_paths: Sequence[Path], audio_path: Path, output_path: Path, scratch_directory: Path
) -> None:
    video_path = scratch_directory / "video.h264"
    concatenate_streams(chunk_paths, video_path)
    run_ffmpeg(
        [
            *("-f", "h264", "-probesize", 32, "-r", FRAME_RATE, "-i", f"file:{video_path}"),
            *("-f", "mp4", "-i", f"file:{audio_path}", "-c", "copy", *NO_METADATA_ARGUMENTS),
            # A raw stream has no timestamps. Without B-frames, packet N is frame N.
            *("-bsf:v", "setts=ts=N*DURATION", "-video_track_timescale", FRAME_RATE * 1000),
            *("-movflags", "+faststart", "-use_editlist", 0, "-f", "mp4", f"file:{output_path}"),
        ],
        timeout_seconds=JOIN_TIMEOUT_SECONDS,
    )


def concatenate_streams(chunk_paths: Sequence[Path], output_path: Path) -> None:
    parameter_sets = set()
    with output_path.open("wb") as output_file:
        for path in chunk_paths:
            stream = path.read_bytes()
            parameter_sets.add(END_OF_PARAMETER_SETS.split(stream, maxsplit=1)[0].hex())
            output_file.write(stream)
    # Phones decode the whole file with the parameter sets of its first chunk.
    if len(parameter_sets) > 1:
        raise ValueError(f"Chunks differ in parameter_sets={sorted(parameter_sets)}")
