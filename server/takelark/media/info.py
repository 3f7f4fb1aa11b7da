"""What probing learns about a file."""

from typing import Literal

from takelark.schemas import Schema


class Orientation(Schema):
    """Turns stored pixels upright: transpose first, then flip."""

    is_transposed: bool = False
    is_flipped_horizontally: bool = False
    is_flipped_vertically: bool = False


class MediaInfo(Schema):
    """Stored whole with the asset, so that no later stage probes the file again."""

    kind: Literal["video", "photo"]
    mime: str
    # As displayed, after rotation and pixel aspect ratio.
    width: int
    height: int
    # None for a still photo.
    duration_ms: int | None = None
    # Whether the first frame has a pixel that is not opaque.
    has_alpha: bool = False
    # Only a GIF counts as animated.
    is_animated: bool = False
    animation_frame_count: int = 1
    # The three audio fields are None without an audio track.
    audio_stream_index: int | None = None
    audio_peak_db: float | None = None
    loudness_lufs: float | None = None
    video_stream_index: int = 0
    orientation: Orientation = Orientation()
    color_matrix: Literal["bt601", "bt709", "bt2020"] = "bt709"
    is_full_range: bool = False
    hdr_transfer: Literal["hlg", "pq"] | None = None
    # Ascending. Keyframes that closely follow another are omitted.
    keyframe_times_ms: tuple[int, ...] = ()

    @property
    def has_audio(self) -> bool:
        return self.audio_stream_index is not None
