"""Encoder settings shared by the proxy and the export."""

from takelark.media.color import BT709_TAG_ARGUMENTS
from takelark.media.timeline import FRAME_RATE

# Defines source frames, also for a variable frame rate or a track that starts late.
CONSTANT_RATE_FILTER = f"fps={FRAME_RATE}:start_time=0:eof_action=pass"
# These four tools give `ultrafast` the quality of `medium` for about a fifth of its CPU time.
# `stitchable` keeps the parameter sets independent of the content, so that chunks can be joined.
X264_PARAMETERS = "deblock=0,0:subme=1:8x8dct=1:cabac=1:stitchable=1"
AAC_ARGUMENTS = ("-c:a", "aac", "-aac_coder", "fast", "-b:a", "128k")
NO_METADATA_ARGUMENTS = ("-map_metadata", "-1", "-map_chapters", "-1", "-fflags", "+bitexact")


def build_h264_arguments(crf: int, gop_frame_count: int) -> list[str]:
    """Return the options for H.264 High in BT.709, with closed GOPs and no B-frames."""
    return [
        *("-c:v", "libx264", "-preset", "ultrafast", "-x264-params", X264_PARAMETERS),
        *("-crf", str(crf), "-g", str(gop_frame_count), *BT709_TAG_ARGUMENTS),
    ]
