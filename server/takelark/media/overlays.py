"""Composites a chunk's elements into a few narrow image sequences for FFmpeg to overlay."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from takelark.media.plan import Chunk
from takelark.media.sprites import Box, Sprite, draw_element, get_box_size

# Elements that are vertically closer than this share an overlay.
MIN_OVERLAY_GAP_PX = 100


@dataclass(frozen=True)
class TimedSprite:
    sprite: Sprite
    frames: range


@dataclass(frozen=True)
class Overlay:
    """A file of raw RGBA images the size of `box`: one for each entry of `start_frames`."""

    path: Path
    box: Box
    start_frames: list[int]


def write_overlays(
    chunk: Chunk, output_directory: Path, font_directory: Path, fetch_file: Callable[[str], Path]
) -> list[Overlay]:
    items = []
    for element in chunk.elements:
        if sprite := draw_element(element, font_directory, fetch_file):
            stop_frame = element.start_frame + (element.frame_count or chunk.frame_count)
            items.append(TimedSprite(sprite, range(element.start_frame, stop_frame)))
    return [
        write_overlay(items, box, chunk.frame_count, output_directory / f"overlay{index}.rgba")
        for index, box in enumerate(merge_boxes([item.sprite.box for item in items]))
    ]


def merge_boxes(boxes: Sequence[Box]) -> list[Box]:
    """Return vertically separate boxes with even edges that contain all of `boxes`."""
    merged: list[Box] = []
    for left, top, right, bottom in sorted(boxes, key=lambda box: box[1]):
        if merged and top < merged[-1][3] + MIN_OVERLAY_GAP_PX:
            previous_left, top, previous_right, previous_bottom = merged.pop()
            left = min(left, previous_left)
            right = max(right, previous_right)
            bottom = max(bottom, previous_bottom)
        merged.append((left - left % 2, top - top % 2, right + right % 2, bottom + bottom % 2))
    return merged


def write_overlay(items: Sequence[TimedSprite], box: Box, frame_count: int, path: Path) -> Overlay:
    """Write one image for each frame at which one of the `items` inside `box` appears or ends."""
    left, top, _, bottom = box
    items = [item for item in items if top <= item.sprite.box[1] < bottom]
    edges = {0} | {edge for item in items for edge in (item.frames.start, item.frames.stop)}
    start_frames = sorted(edge for edge in edges if edge < frame_count)
    with path.open("wb") as file:
        for frame in start_frames:
            image = Image.new("RGBA", get_box_size(box))
            for sprite in (item.sprite for item in items if frame in item.frames):
                image.alpha_composite(sprite.image, (sprite.box[0] - left, sprite.box[1] - top))
            file.write(image.tobytes())
    return Overlay(path, box, start_frames)
