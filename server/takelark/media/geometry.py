"""Works out which pixels of a source are visible, and where they go in the frame."""

import math
from dataclasses import dataclass

from takelark.media.info import MediaInfo
from takelark.media.timeline import FRAME_HEIGHT, FRAME_WIDTH, Footage, Zoom


@dataclass(frozen=True)
class Bounds:
    """A Rect with fractional values."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class ZoomState:
    factor: float = 1
    origin_x: int = 0
    origin_y: int = 0
    is_easing: bool = False


@dataclass(frozen=True)
class AxisMapping:
    """Along one axis: crop the source, scale the crop, then trim it to the visible range.

    The trim restores the precision that a crop to whole source pixels loses.
    """

    crop: range
    scaled_length: int
    trim_offset: int
    visible: range


def get_footage_bounds(footage: Footage, info: MediaInfo) -> Bounds:
    if rect := footage.rect:
        return Bounds(rect.x, rect.y, rect.width, rect.height)
    factor = max(FRAME_WIDTH / info.width, FRAME_HEIGHT / info.height)
    width, height = info.width * factor, info.height * factor
    return Bounds((FRAME_WIDTH - width) / 2, (FRAME_HEIGHT - height) / 2, width, height)


def get_zoom_state(zoom: Zoom, frame_offset: int) -> ZoomState:
    edge_distance = min(frame_offset, zoom.frame_count - frame_offset)
    is_easing = edge_distance < zoom.ease_frame_count
    t = edge_distance / zoom.ease_frame_count if is_easing else 1
    factor = 1 + (zoom.scale - 1) * t * t * (3 - 2 * t)
    return ZoomState(factor, zoom.origin_x, zoom.origin_y, is_easing)


def apply_zoom(bounds: Bounds, zoom: ZoomState) -> Bounds:
    return Bounds(
        zoom.origin_x + (bounds.x - zoom.origin_x) * zoom.factor,
        zoom.origin_y + (bounds.y - zoom.origin_y) * zoom.factor,
        bounds.width * zoom.factor,
        bounds.height * zoom.factor,
    )


def get_visible_ranges(bounds: Bounds) -> tuple[range, range]:
    """Return the columns and rows that `bounds` covers. 4:2:0 video needs even edges."""

    def clip(start: float, length: float, limit: int) -> range:
        return range(max(0, round(start / 2) * 2), min(limit, round((start + length) / 2) * 2))

    return clip(bounds.x, bounds.width, FRAME_WIDTH), clip(bounds.y, bounds.height, FRAME_HEIGHT)


def is_visible(bounds: Bounds) -> bool:
    return all(get_visible_ranges(bounds))


def is_full_frame(bounds: Bounds) -> bool:
    return get_visible_ranges(bounds) == (range(FRAME_WIDTH), range(FRAME_HEIGHT))


def map_axes(bounds: Bounds, width: int, height: int) -> tuple[AxisMapping, AxisMapping]:
    """Map an upright source of `width` x `height` onto visible `bounds`."""
    columns, rows = get_visible_ranges(bounds)
    return (
        map_axis(width, bounds.x, bounds.width, columns),
        map_axis(height, bounds.y, bounds.height, rows),
    )


def map_axis(source_length: int, start: float, length: float, visible: range) -> AxisMapping:
    factor = length / source_length
    first_pixel = min(max(0, (visible.start - start) / factor), source_length - 1)
    crop_stop = math.ceil(round((visible.stop - start) / factor, 3) / 2) * 2
    crop = range(int(first_pixel) // 2 * 2, min(source_length, max(1, crop_stop)))
    scaled_length = max(len(visible), round(len(crop) * factor / 2) * 2)
    trim_offset = round((visible.start - start - crop.start * factor) / 2) * 2
    trim_offset = min(max(0, trim_offset), scaled_length - len(visible))
    return AxisMapping(crop, scaled_length, trim_offset, visible)
