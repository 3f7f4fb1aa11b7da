"""Which frames a render shows, and the file that holds them."""

import numpy as np
import pytest

from tests.fixtures.media import (
    FRAME_NUMBER_FILTER,
    build_footage,
    generate_video,
    read_frame_numbers,
    read_frames,
    read_header,
    read_samples,
    run_program,
)

NUMBERED_SOURCE = f"color=size=54x96:rate=30:duration=5,{FRAME_NUMBER_FILTER}"


def test_cuts_are_frame_exact_in_any_order(render_video, numbered_video):
    ranges = [(57, 6), (70, 2), (200, 3), (29, 3), (31, 2), (238, 2)]

    path = render_video([build_footage(numbered_video, *item) for item in ranges])

    assert read_frame_numbers(path) == [start + n for start, count in ranges for n in range(count)]


@pytest.mark.parametrize(
    ("name", "options"),
    [
        ("live.webm", ("-c:v", "libvpx", "-live", 1)),
        ("late-start.mp4", ("-output_ts_offset", 7)),
        ("fragmented.mp4", ("-movflags", "frag_keyframe+empty_moov")),
        ("open-gop.mp4", ("-x264-params", "open-gop=1:scenecut=0")),
    ],
)
def test_seeking_is_frame_exact(render_video, tmp_path, name, options):
    source = generate_video(tmp_path / name, NUMBERED_SOURCE, options=("-g", 30, *options))

    path = render_video([build_footage(source, 118, 4), build_footage(source, 0, 2)])

    assert read_frame_numbers(path) == [118, 119, 120, 121, 0, 1]


def test_clip_past_the_end_of_its_source_holds_the_last_frame(render_video, numbered_video):
    path = render_video([build_footage(numbered_video, 238, 4)])

    assert read_frame_numbers(path) == [238, 239, 239, 239]


def test_timeline_longer_than_its_clips_holds_the_last_frame(render_video, numbered_video):
    path = render_video([build_footage(numbered_video, 10, 2)], frame_count=4)

    assert read_frame_numbers(path) == [10, 11, 11, 11]


def test_broll_runs_past_the_last_clip(render_video, numbered_video):
    broll = build_footage(numbered_video, 100, 4, start_frame=2)

    path = render_video([build_footage(numbered_video, 0, 3)], broll=[broll], frame_count=6)

    assert read_frame_numbers(path) == [0, 1, 100, 101, 102, 103]


def test_zoom_drops_and_repeats_no_frame(render_video, numbered_video):
    clips = [build_footage(numbered_video, 0, 5), build_footage(numbered_video, 9, 5)]
    zoom = {"start_frame": 1, "frame_count": 8, "scale": 1.2, "ease_frame_count": 3}

    assert read_frame_numbers(render_video(clips, zooms=[zoom])) == [*range(5), *range(9, 14)]


def test_100_cuts_at_an_odd_frame_rate_have_no_dark_frame(render_video, tmp_path):
    source = generate_video(tmp_path / "a.mp4", "color=white:size=54x96:rate=59.62:duration=10.03")

    path = render_video([build_footage(source, start) for start in range(0, 303, 3)])

    frames = read_frames(path, 4, 4)
    assert len(frames) == 101
    assert frames.min() > 245


def test_flash_and_beep_stay_together_when_the_frame_rate_drops(render_video, tmp_path):
    source = generate_video(
        tmp_path / "a.mp4",
        "color=size=54x96:rate=30:duration=22,geq=lum='if(lt(mod(N,30),3),235,16)':cb=128,"
        "select='lt(n,300)+not(mod(n,3))'",
        "aevalsrc='0.2*sin(2*PI*1000*t)*lt(mod(t,1),0.1)':duration=22",
        ("-g", 25),
    )

    path = render_video([build_footage(source, second * 30 - 2, 6) for second in range(1, 22)])

    flash_frames = (read_frames(path, 2, 2)[:, 0, 0, 0] > 128).reshape(21, 6).argmax(axis=1)
    samples = read_samples(path)[: 21 * 6 * 1600].reshape(21, -1)
    beep_frames = (np.abs(samples) > 0.05).argmax(axis=1) / 1600
    assert flash_frames.tolist() == [2] * 21
    assert beep_frames == pytest.approx(flash_frames, abs=0.1)


def test_location_metadata_is_not_exported(render_video, tmp_path):
    options = ("-metadata", "location=+48.8577+002.2950/")
    source = generate_video(tmp_path / "a.mp4", NUMBERED_SOURCE, "sine=duration=5", options)
    assert "location" in read_header(source)["format"]["tags"]

    tags = read_header(render_video([build_footage(source)]))["format"]["tags"]

    assert set(tags) == {"major_brand", "minor_version", "compatible_brands"}


def test_codecs_suit_every_platform(render_video, numbered_video):
    video, audio = read_header(render_video([build_footage(numbered_video, 57, 6)]))["streams"]

    expected_video = {
        **{"codec_name": "h264", "profile": "High", "width": 1080, "height": 1920},
        **{"pix_fmt": "yuv420p", "avg_frame_rate": "30/1", "start_pts": 0, "color_range": "tv"},
    }
    expected_audio = {"profile": "LC", "sample_rate": "48000", "channels": 2, "start_pts": 0}
    assert {key: video[key] for key in expected_video} == expected_video
    assert {key: audio[key] for key in expected_audio} == expected_audio


def test_header_comes_first_and_has_no_edit_list(render_video, numbered_video):
    header, _ = render_video([build_footage(numbered_video)]).read_bytes().split(b"mdat", 1)

    assert b"moov" in header
    assert b"elst" not in header


def test_keyframes_are_at_most_two_seconds_apart(render_video):
    options = ("-select_streams", "v", "-show_entries", "packet=flags", "-of", "csv=p=0")

    flags = run_program("ffprobe", "-loglevel", "error", *options, render_video(frame_count=62))

    assert [index for index, flag in enumerate(flags.split()) if b"K" in flag] == [0, 60]
