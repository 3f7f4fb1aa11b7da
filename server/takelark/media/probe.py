"""Identifies a file by its content, and refuses what the later stages could not use."""

import re
import subprocess
from pathlib import Path

from takelark.media.errors import FfmpegError, MediaError
from takelark.media.ffmpeg import DAMAGED_VIDEO_MESSAGE
from takelark.media.info import MediaInfo
from takelark.media.limits import MAX_ANIMATION_PIXEL_COUNT
from takelark.media.photos import DAMAGED_PHOTO_MESSAGE, probe_photo
from takelark.media.video_probe import RESOLUTION_LIMIT_MESSAGE, probe_video, scan_packets

HEADER_SIZE_BYTES = 64
# The first match wins: HEIC and AVIF share their container with MP4.
MIME_SIGNATURES = {
    "image/jpeg": rb"\xff\xd8\xff",
    "image/png": rb"\x89PNG",
    "image/gif": rb"GIF8[79]a",
    "image/webp": rb"RIFF....WEBP",
    "image/avif": rb"....ftypavi[fs]",
    "image/heic": rb"....ftyp(hei[cxms]|hev[cxms]|m[is]f1)",
    "video/quicktime": rb"....(ftypqt|moov|mdat|wide|free)",
    "video/mp4": rb"....ftyp",
    "video/webm": rb"\x1a\x45\xdf\xa3.*webm",
    "video/x-matroska": rb"\x1a\x45\xdf\xa3",
}
PLAYLIST_SIGNATURE = rb"\s*(#EXTM3U|ffconcat|file |\[playlist\])"


def probe_file(path: Path) -> MediaInfo:
    """Describe the video or photo at `path`, or raise MediaError with the cause of refusal."""
    mime = detect_mime(path)
    is_video = mime.startswith("video/")
    try:
        info = probe_video(path, mime) if is_video else probe_photo(path, mime)
        return add_animation_duration(path, info) if info.is_animated else info
    except subprocess.TimeoutExpired as error:
        raise MediaError("This file took too long to read. Try a shorter copy of it.") from error
    except FfmpegError as error:
        message = describe_video_failure(error.log) if is_video else DAMAGED_PHOTO_MESSAGE
        raise MediaError(message) from error


def detect_mime(path: Path) -> str:
    with path.open("rb") as file:
        header = file.read(HEADER_SIZE_BYTES)
    if not header:
        raise MediaError("This file is empty. Choose another one.")
    if re.match(PLAYLIST_SIGNATURE, header):
        raise MediaError("This file is a playlist, not a video. Choose the video itself.")
    for mime, signature in MIME_SIGNATURES.items():
        if re.match(signature, header, re.DOTALL):
            return mime
    raise MediaError(
        "This file isn't a video or photo that Takelark can open. "
        "Use MP4, MOV, WebM, JPEG, PNG, HEIC, WebP or GIF."
    )


def describe_video_failure(log: str) -> str:
    if "exceeds specified max pixel count" in log:
        return RESOLUTION_LIMIT_MESSAGE
    if re.search(r"Codec \(\w+\) not on whitelist", log):
        return "This video is in a format that Takelark can't read. Export it as H.264 or HEVC."
    return DAMAGED_VIDEO_MESSAGE


def add_animation_duration(path: Path, info: MediaInfo) -> MediaInfo:
    if info.width * info.height > MAX_ANIMATION_PIXEL_COUNT:
        raise MediaError("This GIF is larger than 4K. Choose a smaller one.")
    packets = scan_packets(path, video_stream_index=0, origin_seconds=0)
    return info.model_copy(update={"duration_ms": packets.end_ms})
