"""Splits a Timeline into chunks that do not depend on their position in it.

Boundaries lie on a grid in source time, and times inside a chunk are relative to it. Deleting a
word therefore changes only the chunks that show the word or its caption page.
"""

from bisect import bisect_left, bisect_right
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from itertools import pairwise

from takelark.media.geometry import (
    Bounds,
    ZoomState,
    get_footage_bounds,
    get_zoom_state,
    is_full_frame,
    is_visible,
)
from takelark.media.info import MediaInfo
from takelark.media.timeline import (
    FRAME_RATE,
    AnyElement,
    Broll,
    ColorLayer,
    Footage,
    Graphic,
    Timeline,
    get_frames,
)

MIN_GRID_FRAME_COUNT = 30
TARGET_GRID_FRAME_COUNT = 60
MAX_CHUNK_FRAME_COUNT = 90
NO_ZOOM = ZoomState()


@dataclass(frozen=True)
class Placement:
    """How a source is drawn, apart from its timing."""

    asset_id: str
    bounds: Bounds
    color_layers: tuple[ColorLayer, ...]
    is_still: bool
    is_opaque: bool

    def hides_lower_layers(self) -> bool:
        return self.is_opaque and is_full_frame(self.bounds)


@dataclass(frozen=True)
class LayerFrame:
    source_frame: int
    zoom: ZoomState = NO_ZOOM


@dataclass(frozen=True)
class Layer:
    placement: Placement
    # One for each frame of the chunk. Source frames ascend, and only the last may repeat.
    frames: tuple[LayerFrame, ...]


@dataclass(frozen=True)
class Chunk:
    frame_count: int
    background_color: str
    # Both from bottom to top. Only the bottom layer can be zoomed.
    layers: tuple[Layer, ...]
    elements: tuple[AnyElement, ...]


@dataclass
class OutputFrame:
    """The visible footage of one frame, as parallel lists from bottom to top."""

    background_color: str
    placements: list[Placement] = field(default_factory=list)
    layer_frames: list[LayerFrame] = field(default_factory=list)

    def add_layer(self, placement: Placement, source_frame: int, zoom: ZoomState = NO_ZOOM) -> None:
        if is_visible(placement.bounds):
            self.placements.append(placement)
            self.layer_frames.append(LayerFrame(0 if placement.is_still else source_frame, zoom))


def plan_chunks(timeline: Timeline, infos: Mapping[str, MediaInfo]) -> list[Chunk]:
    frames = [OutputFrame(timeline.background_color) for _ in range(timeline.frame_count)]
    add_clips(frames, timeline, infos)
    for broll in timeline.broll:
        add_broll(frames, broll, infos[broll.asset_id])
    boundaries = find_boundaries(frames, {key: build_grid(info) for key, info in infos.items()})
    element_lists = distribute_elements(timeline.graphics, boundaries)
    return [
        build_chunk(frames[start:end], elements)
        for (start, end), elements in zip(pairwise(boundaries), element_lists, strict=True)
    ]


def create_placement(footage: Footage, info: MediaInfo) -> Placement:
    is_animated = info.is_animated and isinstance(footage, Broll)
    return Placement(
        asset_id=footage.asset_id,
        bounds=get_footage_bounds(footage, info),
        color_layers=tuple(footage.color_layers),
        is_still=info.kind == "photo" and not is_animated,
        # `has_alpha` describes only the first frame of an animation.
        is_opaque=not (info.has_alpha or is_animated),
    )


def add_clips(
    frames: list[OutputFrame], timeline: Timeline, infos: Mapping[str, MediaInfo]
) -> None:
    zoom_states = {
        frame_index: get_zoom_state(zoom, offset)
        for zoom in timeline.zooms
        for offset, frame_index in enumerate(get_frames(zoom))
    }
    clip_frames: list[tuple[Placement, int]] = []
    for clip in timeline.clips:
        placement = create_placement(clip, infos[clip.asset_id])
        clip_frames += [(placement, clip.source_start_frame + n) for n in range(clip.frame_count)]
    clip_frames += clip_frames[-1:] * (len(frames) - len(clip_frames))
    for index, (placement, source_frame) in enumerate(clip_frames):
        frames[index].add_layer(placement, source_frame, zoom_states.get(index, NO_ZOOM))


def add_broll(frames: list[OutputFrame], broll: Broll, info: MediaInfo) -> None:
    placement = create_placement(broll, info)
    hides_lower_layers = broll.background_color is not None or placement.hides_lower_layers()
    for offset, index in enumerate(get_frames(broll)):
        if hides_lower_layers:
            frames[index] = OutputFrame(broll.background_color or frames[index].background_color)
        frames[index].add_layer(placement, broll.source_start_frame + offset)


def convert_to_frame(time_ms: int) -> int:
    """Return the first source frame that can show a picture stamped `time_ms`."""
    return (time_ms * FRAME_RATE + 500) // 1000


def build_grid(info: MediaInfo) -> list[int]:
    """Return the source frames that start a chunk: keyframes where possible, to save decoding."""
    keyframes = [convert_to_frame(time_ms) for time_ms in info.keyframe_times_ms]
    grid = [0]
    while (start := grid[-1]) < convert_to_frame(info.duration_ms or 0):
        first_index = bisect_left(keyframes, start + MIN_GRID_FRAME_COUNT)
        stop_index = bisect_right(keyframes, start + MAX_CHUNK_FRAME_COUNT)
        length = min(
            (keyframe - start for keyframe in keyframes[first_index:stop_index]),
            key=lambda length: abs(length - TARGET_GRID_FRAME_COUNT),
            default=MAX_CHUNK_FRAME_COUNT,
        )
        grid.append(start + length)
    return grid


def find_boundaries(frames: Sequence[OutputFrame], grids: Mapping[str, list[int]]) -> list[int]:
    """Return the first frame of each chunk, followed by the frame count."""
    boundaries = [0]
    for index in range(1, len(frames)):
        previous_frames = frames[max(boundaries[-1], index - 2) : index]
        is_full = index - boundaries[-1] == MAX_CHUNK_FRAME_COUNT
        if is_full or not can_extend_chunk(previous_frames, frames[index], grids):
            boundaries.append(index)
    return [*boundaries, len(frames)]


def can_extend_chunk(
    previous_frames: Sequence[OutputFrame], frame: OutputFrame, grids: Mapping[str, list[int]]
) -> bool:
    """`previous_frames` are the last two frames of the chunk, or its only one."""
    previous = previous_frames[-1]
    if frame.placements != previous.placements:
        return False
    for index, placement in enumerate(frame.placements):
        *earlier, last, current = (
            item.layer_frames[index].source_frame for item in (*previous_frames, frame)
        )
        grid = grids[placement.asset_id]
        is_hold_ending = earlier == [last] and current != last
        is_new_cell = bisect_right(grid, current) != bisect_right(grid, last)
        if current < last or is_hold_ending or is_new_cell:
            return False
    return frame.background_color == previous.background_color


def distribute_elements(
    graphics: Sequence[Graphic], boundaries: Sequence[int]
) -> list[list[AnyElement]]:
    """Return the elements of each chunk, with their ranges clipped and made relative to it."""
    element_lists: list[list[AnyElement]] = [[] for _ in boundaries[1:]]
    for graphic in graphics:
        for element in graphic.elements:
            frames = graphic.get_element_frames(element)
            first_index = bisect_right(boundaries, frames.start) - 1
            for index in range(first_index, bisect_left(boundaries, frames.stop)):
                start = max(frames.start, boundaries[index])
                stop = min(frames.stop, boundaries[index + 1])
                timing = {"start_frame": start - boundaries[index], "frame_count": stop - start}
                element_lists[index].append(element.model_copy(update=timing))
    return element_lists


def build_chunk(frames: Sequence[OutputFrame], elements: Sequence[AnyElement]) -> Chunk:
    layers = tuple(
        Layer(placement, tuple(frame.layer_frames[index] for frame in frames))
        for index, placement in enumerate(frames[0].placements)
    )
    return Chunk(len(frames), frames[0].background_color, layers, tuple(elements))
