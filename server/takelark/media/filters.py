"""Builds the FFmpeg filter graph of one chunk. In it, a timestamp is a frame number."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import groupby

from takelark.media.color import (
    BT709_TAG_FILTER,
    RGB_TO_BT709_FILTER,
    build_look_filter,
    build_scale_filter,
)
from takelark.media.ffmpeg import Arguments
from takelark.media.geometry import (
    AxisMapping,
    Bounds,
    ZoomState,
    apply_zoom,
    get_visible_ranges,
    is_full_frame,
    is_visible,
    map_axes,
)
from takelark.media.info import MediaInfo
from takelark.media.plan import Chunk, Layer, Placement
from takelark.media.timeline import FRAME_HEIGHT, FRAME_RATE, FRAME_WIDTH, ColorLayer

RENUMBER_FILTER = f"settb=1/{FRAME_RATE},setpts=N"


class FilterGraph:
    """Collects inputs and filter chains. Each method returns the label of the stream it adds."""

    def __init__(self) -> None:
        self.inputs: list[Arguments] = []
        self.chains: list[str] = []

    def add_input(self, arguments: Arguments, stream_index: int = 0) -> str:
        self.inputs.append(arguments)
        return f"[{len(self.inputs) - 1}:{stream_index}]"

    def add_chain(self, input_labels: Sequence[str], *filters: str) -> str:
        label = f"[s{len(self.chains)}]"
        self.chains.append(f"{''.join(input_labels)}{','.join(filters)}{label}")
        return label

    def add_split(self, input_label: str, output_count: int) -> list[str]:
        labels = [f"[s{len(self.chains)}_{index}]" for index in range(output_count)]
        self.chains.append(f"{input_label}split={output_count}{''.join(labels)}")
        return labels

    def build_arguments(self, output_label: str) -> Arguments:
        inputs = [argument for arguments in self.inputs for argument in arguments]
        return [*inputs, "-filter_complex", ";".join(self.chains), "-map", output_label]


@dataclass(frozen=True)
class LayerInput:
    """A decoded source whose timestamps are source frames. `info` has the size of its pictures."""

    label: str
    info: MediaInfo


def add_layers(graph: FilterGraph, chunk: Chunk, inputs: Sequence[LayerInput]) -> str:
    """Composite the background and footage of `chunk`, given one input for each layer."""
    if not chunk.layers:
        return add_background(graph, chunk.background_color, chunk.frame_count)
    label = add_bottom_layer(graph, chunk.layers[0], inputs[0], chunk.background_color)
    for layer, source in zip(chunk.layers[1:], inputs[1:], strict=True):
        bounds = layer.placement.bounds
        footage = graph.add_chain([source.label], *build_layer_filters(layer, source.info, bounds))
        label = add_overlay(graph, label, footage, bounds)
    return label


def add_bottom_layer(graph: FilterGraph, layer: Layer, source: LayerInput, color: str) -> str:
    """Give each zoom level and each ease its own branch, so that only zoomed frames are scaled."""
    segments = [
        Layer(layer.placement, tuple(frames))
        for _, frames in groupby(layer.frames, lambda frame: frame.zoom.is_easing or frame.zoom)
    ]
    branches = graph.add_split(source.label, len(segments))
    labels = [
        add_segment(graph, segment, LayerInput(branch, source.info), color)
        for segment, branch in zip(segments, branches, strict=True)
    ]
    return graph.add_chain(labels, f"concat=n={len(labels)}", RENUMBER_FILTER)


def add_segment(graph: FilterGraph, segment: Layer, source: LayerInput, color: str) -> str:
    zooms = [frame.zoom for frame in segment.frames]
    zoomed_bounds = apply_zoom(segment.placement.bounds, zooms[0])
    # A constant zoom crops the source, which keeps the detail of 4K footage.
    can_crop_source = not zooms[0].is_easing and is_visible(zoomed_bounds)
    bounds = zoomed_bounds if can_crop_source else segment.placement.bounds
    label = graph.add_chain([source.label], *build_layer_filters(segment, source.info, bounds))
    if not (segment.placement.is_opaque and is_full_frame(bounds)):
        label = add_overlay(graph, add_background(graph, color, len(zooms)), label, bounds)
    return label if can_crop_source else graph.add_chain([label], *build_ease_filters(zooms))


def add_background(graph: FilterGraph, color: str, frame_count: int) -> str:
    # The `color` source converts with a matrix that depends on the FFmpeg version.
    return graph.add_chain(
        [],
        f"color=size={FRAME_WIDTH}x{FRAME_HEIGHT}:rate={FRAME_RATE},format=yuv420p",
        "trim=end_frame=1",
        build_look_filter([ColorLayer(color=color, opacity=1)]),
        BT709_TAG_FILTER,
        build_hold_filter(frame_count - 1),
        RENUMBER_FILTER,
    )


def add_overlay(graph: FilterGraph, lower_label: str, upper_label: str, bounds: Bounds) -> str:
    columns, rows = get_visible_ranges(bounds)
    return graph.add_chain([lower_label, upper_label], f"overlay={columns.start}:{rows.start}")


def build_layer_filters(layer: Layer, info: MediaInfo, bounds: Bounds) -> list[str]:
    """Select the frames of `layer`, and produce the part of them that is visible at `bounds`."""
    source_frames = sorted({frame.source_frame for frame in layer.frames})
    x, y = map_axes(bounds, info.width, info.height)
    filters = [
        f"trim=end_pts={source_frames[-1] + 1}",
        f"select='{'+'.join(f'eq(pts,{frame})' for frame in source_frames)}'",
    ]
    if info.kind == "video":
        filters += build_video_resize_filters(info, x, y)
    else:
        filters += build_photo_resize_filters(layer.placement, x, y)
    filters.append(f"crop={len(x.visible)}:{len(y.visible)}:{x.trim_offset}:{y.trim_offset}")
    if layer.placement.color_layers:
        filters.append(build_look_filter(layer.placement.color_layers))
    hold_filter = build_hold_filter(len(layer.frames) - len(source_frames))
    return [*filters, "setsar=1", hold_filter, RENUMBER_FILTER]


def build_video_resize_filters(info: MediaInfo, x: AxisMapping, y: AxisMapping) -> list[str]:
    """Crop and scale in the stored orientation, so that the fewest pixels are turned upright."""
    orientation = info.orientation

    def order_as_stored(horizontal: int, vertical: int) -> tuple[int, int]:
        return (vertical, horizontal) if orientation.is_transposed else (horizontal, vertical)

    width, height = order_as_stored(info.width, info.height)
    crop_width, crop_height = order_as_stored(len(x.crop), len(y.crop))
    crop_x, crop_y = order_as_stored(
        info.width - x.crop.stop if orientation.is_flipped_horizontally else x.crop.start,
        info.height - y.crop.stop if orientation.is_flipped_vertically else y.crop.start,
    )
    filters = [
        # Costs nothing, unless pixels are not square or the size changes within the stream.
        f"scale={width}:{height}",
        f"crop={crop_width}:{crop_height}:{crop_x}:{crop_y}:exact=1",
        build_scale_filter(info, *order_as_stored(x.scaled_length, y.scaled_length)),
    ]
    if orientation.is_transposed:
        # `clock` is a transposition and a horizontal flip; `cclock_flip` is a transposition alone.
        direction = "clock" if orientation.is_flipped_horizontally else "cclock_flip"
        filters.append(f"transpose={direction}")
    elif orientation.is_flipped_horizontally:
        filters.append("hflip")
    if orientation.is_flipped_vertically:
        filters.append("vflip")
    return filters


def build_photo_resize_filters(placement: Placement, x: AxisMapping, y: AxisMapping) -> list[str]:
    crop = f"crop={len(x.crop)}:{len(y.crop)}:{x.crop.start}:{y.crop.start}"
    scale = f"scale={x.scaled_length}:{y.scaled_length}:flags=bicubic"
    if placement.is_opaque:
        return [crop, scale, "format=gbrp", RGB_TO_BT709_FILTER, "format=yuv420p", BT709_TAG_FILTER]
    # Premultiplying keeps the colour of transparent pixels from bleeding into the edges.
    return [
        *(crop, "format=gbrap,premultiply=inplace=1", scale, "format=gbrap"),
        *("unpremultiply=inplace=1", RGB_TO_BT709_FILTER, "format=yuva420p", BT709_TAG_FILTER),
    ]


def build_ease_filters(zooms: Sequence[ZoomState]) -> list[str]:
    """Enlarge each full frame by its own factor, and crop it about the origin."""
    widths = [round(FRAME_WIDTH * zoom.factor / 2) * 2 for zoom in zooms]
    heights = [round(FRAME_HEIGHT * zoom.factor / 2) * 2 for zoom in zooms]
    lefts = [round(zoom.origin_x * (widths[n] / FRAME_WIDTH - 1)) for n, zoom in enumerate(zooms)]
    tops = [round(zoom.origin_y * (heights[n] / FRAME_HEIGHT - 1)) for n, zoom in enumerate(zooms)]
    width, height, left, top = (
        build_lookup_expression(f"round(t*{FRAME_RATE})", values)
        for values in (widths, heights, lefts, tops)
    )
    return [
        f"scale={width}:{height}:eval=frame:flags=bicubic",
        f"crop={FRAME_WIDTH}:{FRAME_HEIGHT}:{left}:{top}:exact=1,setsar=1",
    ]


def build_hold_filter(extra_frame_count: int) -> str:
    return f"tpad=stop={extra_frame_count}:stop_mode=clone"


def build_lookup_expression(index_expression: str, values: Iterable[int]) -> str:
    """Return a quoted expression for values[index]. FFmpeg parses at most 99 `values`."""
    terms = (f"eq({index_expression},{index})*{value}" for index, value in enumerate(values))
    return f"'{'+'.join(terms)}'"
