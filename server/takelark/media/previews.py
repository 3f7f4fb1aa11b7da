"""The small files that the app shows in place of an original: proxy, thumbnail and filmstrip."""

import math
from bisect import bisect_right
from io import BytesIO
from pathlib import Path

from PIL import Image

from takelark.media.color import build_scale_filter
from takelark.media.encoding import (
    AAC_ARGUMENTS,
    CONSTANT_RATE_FILTER,
    NO_METADATA_ARGUMENTS,
    build_h264_arguments,
)
from takelark.media.errors import MediaError
from takelark.media.ffmpeg import (
    DAMAGED_VIDEO_MESSAGE,
    Arguments,
    build_input_arguments,
    refuse_undecodable_video,
    run_ffmpeg,
)
from takelark.media.info import MediaInfo
from takelark.media.loudness import AUDIO_SYNC_FILTER, build_gain_filter, get_take_gain_db
from takelark.media.photos import ConvertedPhoto, convert_photo
from takelark.media.timeline import FRAME_RATE
from takelark.schemas import Schema

PROXY_EDGE_PX = 960
# A short GOP lets the phone seek to any cut at once.
PROXY_GOP_FRAME_COUNT = 10
PROXY_CRF = 26
# Leaves a core to the transcript beside it. At a lower priority, exports would starve the proxy.
PROXY_NICENESS = 5
PROXY_TIMEOUT_SECONDS = 90 * 60
THUMBNAIL_EDGE_PX = 640
# The first second of a take often shows a hand leaving the record button.
THUMBNAIL_TIME_MS = 1500
TILE_WIDTH = 90
TILE_HEIGHT = 160
# Keeps the sprite under 4096 px, the texture limit of older phones.
MAX_TILE_COUNT = 45
MIN_TILE_INTERVAL_MS = 1000
IMAGE_TIMEOUT_SECONDS = 120


class Filmstrip(Schema):
    """A JPEG with one row of tiles. Tile n shows the source at n * `interval_ms`."""

    tile_width: int
    tile_height: int
    tile_count: int
    interval_ms: int


def create_proxy(source_path: Path, info: MediaInfo, output_path: Path) -> None:
    """Write a small MP4 with the frame numbers, colours and loudness that an export will have."""
    scale_filter = build_scale_filter(info, *fit_size(info, PROXY_EDGE_PX))
    arguments = [
        *("-threads", "4", *build_input_arguments(source_path)),
        *("-map", f"0:{info.video_stream_index}"),
        *("-vf", f"{CONSTANT_RATE_FILTER},{scale_filter},setsar=1"),
        *build_h264_arguments(PROXY_CRF, PROXY_GOP_FRAME_COUNT),
    ]
    if info.has_audio:
        audio_filter = f"{AUDIO_SYNC_FILTER},{build_gain_filter(get_take_gain_db(info))}"
        arguments += ["-map", f"0:{info.audio_stream_index}", "-af", audio_filter, *AAC_ARGUMENTS]
    arguments += [*NO_METADATA_ARGUMENTS, "-movflags", "+faststart", "-f", "mp4"]
    with refuse_undecodable_video():
        run_ffmpeg(
            [*arguments, f"file:{output_path}"],
            timeout_seconds=PROXY_TIMEOUT_SECONDS,
            niceness=PROXY_NICENESS,
        )


def create_thumbnail(source_path: Path, info: MediaInfo, output_path: Path) -> ConvertedPhoto:
    """Write a small image of an original video or photo."""
    if info.kind == "photo":
        return convert_photo(source_path, output_path, THUMBNAIL_EDGE_PX)
    size = fit_size(info, THUMBNAIL_EDGE_PX)
    time_ms = info.keyframe_times_ms[bisect_right(info.keyframe_times_ms, THUMBNAIL_TIME_MS) - 1]
    input_arguments = [
        *("-noaccurate_seek", "-ss", f"{time_ms}ms", "-threads", "1"),
        *(*build_input_arguments(source_path), "-map", f"0:{info.video_stream_index}"),
    ]
    save_first_frame(input_arguments, build_scale_filter(info, *size), output_path)
    return ConvertedPhoto("image/jpeg", *size)


def create_filmstrip(proxy_path: Path, info: MediaInfo, output_path: Path) -> Filmstrip:
    """Write the sprite from the keyframes of the proxy. `info` describes the original."""
    duration_ms = info.duration_ms or 1
    interval_ms = max(MIN_TILE_INTERVAL_MS, math.ceil(duration_ms / MAX_TILE_COUNT))
    tile_count = math.ceil(duration_ms / interval_ms)
    save_first_frame(
        ["-skip_frame", "nokey", *build_input_arguments(proxy_path)],
        f"tpad=stop=-1:stop_mode=clone,fps=1000/{interval_ms}:round=up,"
        f"scale={TILE_WIDTH}:{TILE_HEIGHT}:force_original_aspect_ratio=increase,"
        f"crop={TILE_WIDTH}:{TILE_HEIGHT},tile={tile_count}x1",
        output_path,
    )
    return Filmstrip(
        tile_width=TILE_WIDTH,
        tile_height=TILE_HEIGHT,
        tile_count=tile_count,
        interval_ms=interval_ms,
    )


def create_cover(video_path: Path, frame_index: int, output_path: Path) -> None:
    """Write frame `frame_index` of a finished video as a full-size JPEG."""
    seek_ms = frame_index * 1000 // FRAME_RATE
    input_arguments = ["-ss", f"{seek_ms}ms", *build_input_arguments(video_path)]
    save_first_frame(input_arguments, "null", output_path)


def fit_size(info: MediaInfo, max_edge_px: int) -> tuple[int, int]:
    """Return the even size that fits `max_edge_px`, without enlarging the source."""
    factor = min(1, max_edge_px / max(info.width, info.height))
    width, height = (max(2, round(edge * factor / 2) * 2) for edge in (info.width, info.height))
    return width, height


def save_first_frame(input_arguments: Arguments, video_filter: str, output_path: Path) -> None:
    """Save as JPEG the first frame of `video_filter`, whose output is limited-range BT.709."""
    rgb_filter = "scale=in_range=tv:in_color_matrix=bt709:flags=accurate_rnd+full_chroma_int"
    with refuse_undecodable_video():
        process = run_ffmpeg(
            [
                *(*input_arguments, "-vf", f"{video_filter},{rgb_filter},format=rgb24"),
                *("-fps_mode", "passthrough", "-frames:v", 1, "-c:v", "ppm"),
                *("-f", "image2pipe", "-"),
            ],
            timeout_seconds=IMAGE_TIMEOUT_SECONDS,
        )
    if not process.stdout:
        raise MediaError(DAMAGED_VIDEO_MESSAGE)
    Image.open(BytesIO(process.stdout)).save(output_path, "JPEG", quality=85)
