"""Probes a video: its header first, then its packet times and audio levels."""

import math
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from takelark.media.errors import MediaError
from takelark.media.ffmpeg import DAMAGED_VIDEO_MESSAGE, build_input_arguments, run_ffprobe
from takelark.media.info import MediaInfo, Orientation
from takelark.media.limits import (
    MAX_VIDEO_DURATION_MS,
    MAX_VIDEO_EDGE_PX,
    MAX_VIDEO_PIXEL_COUNT,
    MAX_VIDEO_SIZE_BYTES,
)
from takelark.media.loudness import measure_levels

HEADER_TIMEOUT_SECONDS = 30
SCAN_TIMEOUT_SECONDS = 120
# A recording that is stopped at the limit ends a few frames after it.
DURATION_TOLERANCE_MS = 500
# Enough for the longest video at 240 fps, with its audio and metadata tracks.
MAX_PACKET_COUNT = 1_000_000
MIN_KEYFRAME_GAP_MS = 300
RESOLUTION_LIMIT_MESSAGE = "This video is larger than 8K. Export it at a lower resolution."
DURATION_LIMIT_MESSAGE = "This video is longer than 20 minutes. Trim it and try again."
PACKET_PATTERN = re.compile(
    rb"packet,(?P<stream>\d+),(?P<time>-?[\d.]+),((?P<duration>[\d.]+)|N/A),(?P<keyframe>K?)"
)
TRUNCATION_PATTERN = re.compile(rb"partial file|File ended prematurely")
HDR_TRANSFERS: dict[str, Literal["hlg", "pq"]] = {"arib-std-b67": "hlg", "smpte2084": "pq"}


class SideData(BaseModel):
    displaymatrix: str = ""


class Stream(BaseModel):
    """A stream in FFprobe's JSON output, which omits every unknown value."""

    index: int
    codec_type: str = ""
    width: int = 0
    height: int = 0
    sample_aspect_ratio: str = "1:1"
    # Only a stream that FFmpeg can decode has a pixel or sample format.
    pix_fmt: str = ""
    sample_fmt: str = ""
    color_range: str = ""
    color_space: str = ""
    color_transfer: str = ""
    disposition: dict[str, int] = {}
    side_data_list: list[SideData] = []


class Container(BaseModel):
    start_time: float = 0
    # A browser's MediaRecorder writes no duration.
    duration: float = 0


class Header(BaseModel):
    streams: list[Stream]
    format: Container


@dataclass(frozen=True)
class PacketSummary:
    end_ms: int
    keyframe_times_ms: tuple[int, ...]


def probe_video(path: Path, mime: str) -> MediaInfo:
    if path.stat().st_size > MAX_VIDEO_SIZE_BYTES:
        raise MediaError("This video is larger than 4 GB. Trim it and try again.")
    header = read_header(path)
    video = select_video_stream(header)
    audio = select_audio_stream(header)
    declared_duration_ms = round(header.format.duration * 1000)
    check_duration(declared_duration_ms)
    orientation = get_orientation(video)
    width, height = get_display_size(video, orientation)

    packets = scan_packets(path, video.index, header.format.start_time)
    levels = audio and measure_levels([*build_input_arguments(path), "-map", f"0:{audio.index}"])
    return MediaInfo(
        kind="video",
        mime=mime,
        width=width,
        height=height,
        duration_ms=declared_duration_ms or packets.end_ms,
        audio_stream_index=audio.index if audio else None,
        audio_peak_db=levels.peak_db if levels else None,
        loudness_lufs=levels.loudness_lufs if levels else None,
        video_stream_index=video.index,
        orientation=orientation,
        color_matrix=get_color_matrix(video),
        is_full_range=video.color_range == "pc",
        hdr_transfer=HDR_TRANSFERS.get(video.color_transfer),
        keyframe_times_ms=packets.keyframe_times_ms,
    )


def read_header(path: Path) -> Header:
    process = run_ffprobe(
        ["-show_streams", "-show_format", "-of", "json", *build_input_arguments(path)],
        timeout_seconds=HEADER_TIMEOUT_SECONDS,
    )
    return Header.model_validate_json(process.stdout)


def select_video_stream(header: Header) -> Stream:
    for stream in header.streams:
        if stream.codec_type == "video" and not stream.disposition.get("attached_pic"):
            check_resolution(stream.width, stream.height)
            if not (stream.pix_fmt and stream.width and stream.height):
                raise MediaError(DAMAGED_VIDEO_MESSAGE)
            return stream
    if any(stream.codec_type == "audio" for stream in header.streams):
        raise MediaError("This file has sound but no picture. Choose a video.")
    raise MediaError(DAMAGED_VIDEO_MESSAGE)


def select_audio_stream(header: Header) -> Stream | None:
    """Return the first decodable track. An iPhone adds a spatial track that FFmpeg cannot read."""
    streams = [stream for stream in header.streams if stream.codec_type == "audio"]
    decodable_stream = next((stream for stream in streams if stream.sample_fmt), None)
    if streams and not decodable_stream:
        raise MediaError(
            "This video's sound is in a format that Takelark can't read. "
            "Export it with stereo sound and try again."
        )
    return decodable_stream


def check_duration(duration_ms: int) -> None:
    if duration_ms > MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS:
        raise MediaError(DURATION_LIMIT_MESSAGE)


def check_resolution(width: int, height: int) -> None:
    if max(width, height) > MAX_VIDEO_EDGE_PX or width * height > MAX_VIDEO_PIXEL_COUNT:
        raise MediaError(RESOLUTION_LIMIT_MESSAGE)


def get_orientation(video: Stream) -> Orientation:
    """Read the display matrix, which maps a stored (x, y) to (a*x + c*y, b*x + d*y)."""
    matrix = "".join(side_data.displaymatrix for side_data in video.side_data_list)
    rows = re.findall(r": +(-?\d+) +(-?\d+)", matrix)
    if not rows:
        return Orientation()
    a, b, c, d = (int(value) for row in rows[:2] for value in row)
    is_transposed = abs(b) > abs(a)
    return Orientation(
        is_transposed=is_transposed,
        is_flipped_horizontally=(c if is_transposed else a) < 0,
        is_flipped_vertically=(b if is_transposed else d) < 0,
    )


def get_display_size(video: Stream, orientation: Orientation) -> tuple[int, int]:
    numerator, denominator = map(int, video.sample_aspect_ratio.split(":"))
    width = max(1, round(video.width * numerator / denominator))
    check_resolution(width, video.height)
    return (video.height, width) if orientation.is_transposed else (width, video.height)


def get_color_matrix(video: Stream) -> Literal["bt601", "bt709", "bt2020"]:
    if video.color_space.startswith("bt2020"):
        return "bt2020"
    if video.color_space in ("smpte170m", "bt470bg"):
        return "bt601"
    # Players assume BT.601 for untagged video below HD.
    is_high_definition = min(video.width, video.height) > 576
    return "bt709" if video.color_space == "bt709" or is_high_definition else "bt601"


def scan_packets(path: Path, video_stream_index: int, origin_seconds: float) -> PacketSummary:
    """Read every packet without decoding it. Times count from `origin_seconds`."""
    process = run_ffprobe(
        [
            *("-show_entries", "packet=stream_index,pts_time,duration_time,flags"),
            *("-read_intervals", f"%+#{MAX_PACKET_COUNT}", "-of", "csv", "-nofind_stream_info"),
            *build_input_arguments(path),
        ],
        timeout_seconds=SCAN_TIMEOUT_SECONDS,
    )
    if process.stdout.count(b"packet,") == MAX_PACKET_COUNT:
        raise MediaError(DURATION_LIMIT_MESSAGE)

    end_ms = 0
    keyframe_times_ms = [0]
    for packet in PACKET_PATTERN.finditer(process.stdout):
        start_ms = math.ceil((float(packet["time"]) - origin_seconds) * 1000)
        end_ms = max(end_ms, start_ms + round(float(packet["duration"] or 0) * 1000))
        is_keyframe = packet["keyframe"] and int(packet["stream"]) == video_stream_index
        if is_keyframe and start_ms >= keyframe_times_ms[-1] + MIN_KEYFRAME_GAP_MS:
            keyframe_times_ms.append(start_ms)
    if end_ms == 0 or TRUNCATION_PATTERN.search(process.stderr):
        raise MediaError(DAMAGED_VIDEO_MESSAGE)
    check_duration(end_ms)
    return PacketSummary(end_ms, tuple(keyframe_times_ms))
