"""Encodes one chunk as a raw H.264 stream."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from takelark.media.color import BT709_TAG_FILTER, RGB_TO_BT709_FILTER
from takelark.media.encoding import CONSTANT_RATE_FILTER, build_h264_arguments
from takelark.media.errors import MediaError
from takelark.media.ffmpeg import Arguments, build_input_arguments, run_ffmpeg
from takelark.media.filters import (
    FilterGraph,
    LayerInput,
    add_layers,
    build_hold_filter,
    build_lookup_expression,
)
from takelark.media.info import MediaInfo
from takelark.media.overlays import Overlay, write_overlays
from takelark.media.photos import CONVERTED_EDGE_PX, load_photo
from takelark.media.plan import Chunk, Layer, convert_to_frame
from takelark.media.sources import SourceFiles
from takelark.media.sprites import get_box_size
from takelark.media.timeline import FRAME_RATE

CHUNK_TIMEOUT_SECONDS = 10 * 60
EXPORT_ENCODER_ARGUMENTS = (
    *build_h264_arguments(crf=22, gop_frame_count=2 * FRAME_RATE),
    # Each chunk starts with a full buffer, so the rate leaves a margin below 10 Mbit/s.
    *("-maxrate", "8M", "-bufsize", "3M"),
)


@dataclass(frozen=True)
class ChunkEncoder:
    sources: SourceFiles
    font_directory: Path
    encoder_arguments: Arguments

    def encode(self, chunk: Chunk, output_path: Path, thread_count: int) -> None:
        with TemporaryDirectory(dir=output_path.parent) as directory_name:
            graph_arguments = self.build_graph(chunk, Path(directory_name), thread_count)
            process = run_ffmpeg(
                [
                    *("-copyts", "-start_at_zero", "-filter_complex_threads", thread_count),
                    *(*graph_arguments, *self.encoder_arguments, "-threads", thread_count),
                    *("-r", FRAME_RATE, "-frames:v", chunk.frame_count, "-progress", "pipe:1"),
                    *("-f", "h264", f"file:{output_path}"),
                ],
                timeout_seconds=CHUNK_TIMEOUT_SECONDS,
            )
        # A short chunk would shift every later frame against the audio.
        if not re.search(rb"^frame=%d$" % chunk.frame_count, process.stdout, re.MULTILINE):
            raise MediaError("Part of this shoot's footage is damaged. Replace it and try again.")

    def build_graph(self, chunk: Chunk, directory: Path, thread_count: int) -> Arguments:
        """Return the inputs and filters of `chunk`. Drawn images are written to `directory`."""
        graph = FilterGraph()
        inputs = []
        for index, layer in enumerate(chunk.layers):
            path = self.sources.fetch_file(layer.placement.asset_id)
            info = self.sources.infos[layer.placement.asset_id]
            if layer.placement.is_still:
                inputs.append(add_photo(graph, layer, path, info, directory / f"photo{index}.rgba"))
            elif info.is_animated:
                inputs.append(add_animation(graph, layer, path, info))
            else:
                inputs.append(add_video(graph, layer, path, info, thread_count))
        label = add_layers(graph, chunk, inputs)
        overlays = write_overlays(chunk, directory, self.font_directory, self.sources.fetch_file)
        for overlay in overlays:
            label = add_graphics(graph, label, overlay)
        return graph.build_arguments(graph.add_chain([label], "format=yuv420p", BT709_TAG_FILTER))


def add_video(
    graph: FilterGraph, layer: Layer, path: Path, info: MediaInfo, thread_count: int
) -> LayerInput:
    """Decode from a known keyframe with the original timestamps, which is exact at any rate."""
    first_frame, last_frame = layer.frames[0].source_frame, layer.frames[-1].source_frame
    keyframe_index = bisect_right(info.keyframe_times_ms, first_frame, key=convert_to_frame) - 1
    seek_ms = info.keyframe_times_ms[keyframe_index]
    arguments: Arguments = [
        *(("-noaccurate_seek", "-ss", f"{seek_ms}ms") if seek_ms else ()),
        *("-noautorotate", "-reinit_filter", 0, "-threads", thread_count),
        *build_input_arguments(path),
    ]
    label = graph.add_input(arguments, info.video_stream_index)
    label = graph.add_chain([label], CONSTANT_RATE_FILTER, build_hold_filter(last_frame))
    return LayerInput(label, info)


def add_animation(graph: FilterGraph, layer: Layer, path: Path, info: MediaInfo) -> LayerInput:
    """Decode only the loops of a GIF that the chunk shows."""
    first_frame, last_frame = layer.frames[0].source_frame, layer.frames[-1].source_frame
    duration_ms = info.duration_ms or 1
    first_loop, last_loop = (
        frame * 1000 // FRAME_RATE // duration_ms for frame in (first_frame, last_frame + 1)
    )
    label = graph.add_input(["-stream_loop", last_loop - first_loop, *build_input_arguments(path)])
    # Each loop is timed from its own first frame, because FFmpeg 5 drops the last frame's delay.
    timing_filter = (
        f"setpts='if(not(mod(N,{info.animation_frame_count})),st(0,PTS));PTS-ld(0)"
        f"+round(({first_loop}+trunc(N/{info.animation_frame_count}))*{duration_ms}/1000/TB)'"
    )
    filters = (timing_filter, CONSTANT_RATE_FILTER, build_hold_filter(last_frame))
    return LayerInput(graph.add_chain([label], *filters), info)


def add_photo(
    graph: FilterGraph, layer: Layer, path: Path, info: MediaInfo, raw_path: Path
) -> LayerInput:
    """Decode a still with Pillow, at no more than the size at which it is drawn."""
    bounds = layer.placement.bounds
    edge_px = max(bounds.width, bounds.height) * max(frame.zoom.factor for frame in layer.frames)
    image = load_photo(path, min(CONVERTED_EDGE_PX, round(edge_px)))
    raw_path.write_bytes(image.convert("RGBA").tobytes())
    label = graph.add_input(build_raw_input_arguments(raw_path, *image.size))
    return LayerInput(label, info.model_copy(update={"width": image.width, "height": image.height}))


def add_graphics(graph: FilterGraph, lower_label: str, overlay: Overlay) -> str:
    label = graph.add_chain(
        [graph.add_input(build_raw_input_arguments(overlay.path, *get_box_size(overlay.box)))],
        f"setpts={build_lookup_expression('N', overlay.start_frames)}",
        *(RGB_TO_BT709_FILTER, "format=yuva420p", BT709_TAG_FILTER),
    )
    left, top, _, _ = overlay.box
    return graph.add_chain([lower_label, label], f"overlay={left}:{top}")


def build_raw_input_arguments(path: Path, width: int, height: int) -> Arguments:
    return [
        *("-f", "rawvideo", "-pixel_format", "rgba", "-video_size", f"{width}x{height}"),
        *("-framerate", FRAME_RATE, "-i", f"file:{path}"),
    ]
