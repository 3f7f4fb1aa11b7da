from hypothesis import given, settings
from hypothesis import strategies as st

from takelark.media.geometry import Bounds, is_visible, map_axes
from takelark.media.info import MediaInfo
from takelark.media.plan import MAX_CHUNK_FRAME_COUNT, plan_chunks
from tests.fixtures.media import build_footage, build_timeline

INFO = MediaInfo(
    kind="video",
    mime="video/mp4",
    width=1080,
    height=1920,
    duration_ms=20_000,
    keyframe_times_ms=tuple(range(0, 20_000, 900)),
)
INFOS = {"take": INFO, "broll": INFO}

seeded = settings(derandomize=True, deadline=None, database=None)


def list_source_frames(chunk):
    return [frame.source_frame for frame in chunk.layers[0].frames]


def test_chunks_start_on_keyframes():
    chunks = plan_chunks(build_timeline([build_footage("take", 0, 200)]), INFOS)

    assert [list_source_frames(chunk)[0] for chunk in chunks] == [0, 54, 108, 162]


def test_footage_under_opaque_broll_is_not_decoded():
    broll = build_footage("broll", 0, 10, start_frame=0)

    [chunk] = plan_chunks(build_timeline([build_footage("take", 0, 10)], broll=[broll]), INFOS)

    assert [layer.placement.asset_id for layer in chunk.layers] == ["broll"]


@seeded
@given(st.lists(st.tuples(st.integers(0, 700), st.integers(1, 200)), min_size=1, max_size=8))
def test_chunks_reproduce_any_sequence_of_clips(ranges):
    timeline = build_timeline([build_footage("take", *item) for item in ranges])

    played_frames = []
    for chunk in plan_chunks(timeline, INFOS):
        assert chunk.frame_count <= MAX_CHUNK_FRAME_COUNT
        # FFmpeg selects the distinct frames in order, and then holds the last.
        frames = sorted(set(list_source_frames(chunk)))
        played_frames += frames + frames[-1:] * (chunk.frame_count - len(frames))

    assert played_frames == [start + n for start, count in ranges for n in range(count)]


@seeded
@given(st.integers(1, 8192), st.integers(-4000, 1080), st.integers(1, 32768))
def test_crop_stays_inside_the_source_and_fills_the_visible_range(source_width, x, width):
    bounds = Bounds(x, 0, width, 1920)
    if not is_visible(bounds):
        return

    mapping, _ = map_axes(bounds, source_width, 1920)

    assert 0 <= mapping.crop.start < mapping.crop.stop <= source_width
    assert 0 <= mapping.trim_offset <= mapping.scaled_length - len(mapping.visible)
