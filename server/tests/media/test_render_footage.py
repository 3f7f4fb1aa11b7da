"""Where footage is drawn, and in what colours."""

import numpy as np
import pytest
from PIL import Image

from tests.fixtures.media import (
    approximate_color,
    build_footage,
    build_graphic,
    build_rect,
    find_bounding_box,
    generate_solid_video,
    generate_video,
    read_frames,
    read_header,
    set_display_matrix,
)

BRAND_COLOR = "#E63946"
FIT_RECT = build_rect(0, 656, 1080, 608)


def generate_marked_video(path, size, x, y, edge_px):
    """Black footage with one white square."""
    drawing = f"format=yuv444p,drawbox={x}:{y}:{edge_px}:{edge_px}:white:fill,format=rgb24"
    return generate_solid_video(path, "black", size, drawing, seconds=0.4)


def find_marker(frame):
    return find_bounding_box(frame.min(axis=2) > 128)


def generate_hdr_video(path, transfer, y, u, v):
    source = f"color=size=54x96:duration=0.2,format=yuv420p10le,lutyuv={y}:{u}:{v}"
    tags = f"setparams=range=tv:colorspace=bt2020nc:color_primaries=bt2020:color_trc={transfer}"
    return generate_video(path, source, options=("-vf", tags, "-pix_fmt", "yuv420p10le", "-qp", 0))


@pytest.fixture
def animated_gif(tmp_path):
    """Red for 100 ms and then blue for 100 ms, marked to play once."""
    red, blue = (Image.new("RGB", (9, 16), color) for color in ("red", "blue"))
    red.save(tmp_path / "a.gif", append_images=[blue], duration=100)
    return tmp_path / "a.gif"


@pytest.mark.parametrize(
    "matrix",
    [(0, 1, -1, 0), (-1, 0, 0, -1), (0, -1, 1, 0), (-1, 0, 0, 1), (0, 1, 1, 0), (0, -1, -1, 0)],
    ids=["90", "180", "270", "mirrored", "90-mirrored", "270-mirrored"],
)
def test_rotated_footage_is_upright_and_cropped_by_its_upright_size(render_video, tmp_path, matrix):
    source = generate_marked_video(tmp_path / "a.mp4", "320x180", 120, 60, 20)
    set_display_matrix(source, *matrix)
    width, height = (320, 180) if matrix[0] else (180, 320)
    upright_marker = np.array(find_marker(read_frames(source, width, height)[0]))

    path = render_video([build_footage(source, rect=build_rect(-200, -100, width * 6, height * 6))])

    expected = upright_marker * 6 - (200, 100, 200, 100)
    assert find_marker(read_frames(path)[0]) == pytest.approx(expected, abs=2)


def test_horizontal_footage_fills_the_frame_by_a_centre_crop(render_video, tmp_path):
    source = generate_marked_video(tmp_path / "a.mp4", "480x240", 230, 110, 20)

    [frame] = read_frames(render_video([build_footage(source)]))

    assert find_marker(frame) == pytest.approx((460, 880, 620, 1040), abs=2)


def test_fitted_footage_sits_on_the_background_color(render_video, tmp_path):
    clip = build_footage(generate_solid_video(tmp_path / "a.mp4", "white", "96x54"), rect=FIT_RECT)

    [frame] = read_frames(render_video([clip], background_color=BRAND_COLOR))

    assert find_marker(frame) == (0, 656, 1080, 1264)
    assert frame[100, 540] == approximate_color(BRAND_COLOR)


def test_footage_outside_the_frame_leaves_the_background(render_video, numbered_video):
    clip = build_footage(numbered_video, rect=build_rect(5000, 0, 10, 10))

    [frame] = read_frames(render_video([clip], background_color=BRAND_COLOR), 2, 2)

    assert frame[0, 0] == approximate_color(BRAND_COLOR)


def test_zoom_eases_about_its_origin(render_video, tmp_path):
    source = generate_marked_video(tmp_path / "a.mp4", "540x960", 200, 300, 100)
    zoom = {"start_frame": 0, "frame_count": 9, "scale": 2, "ease_frame_count": 4}

    path = render_video(
        [build_footage(source, 0, 10)], zooms=[{**zoom, "origin_x": 300, "origin_y": 500}]
    )

    origin, marker = np.array((300, 500, 300, 500)), np.array((400, 600, 600, 800))
    factors = [1, 1.15625, 1.5, 1.84375, 2, 2, 1.84375, 1.5, 1.15625, 1]
    for frame, factor in zip(read_frames(path), factors, strict=True):
        assert find_marker(frame) == pytest.approx(origin + (marker - origin) * factor, abs=2)


def test_zoom_does_not_scale_broll(render_video, numbered_video, tmp_path):
    source = generate_solid_video(tmp_path / "a.mp4", "white", "96x54")

    path = render_video(
        [build_footage(numbered_video)],
        broll=[build_footage(source, start_frame=0, rect=FIT_RECT)],
        zooms=[{"start_frame": 0, "frame_count": 1, "scale": 2}],
    )

    assert find_marker(read_frames(path)[0]) == (0, 656, 1080, 1264)


def test_broll_background_hides_the_clip(render_video, numbered_video):
    clip = build_footage(numbered_video)
    broll = {**clip, "start_frame": 0, "rect": FIT_RECT, "background_color": BRAND_COLOR}

    [frame] = read_frames(render_video([clip], broll=[broll]))

    assert frame[100, 540] == approximate_color(BRAND_COLOR)


def test_look_blends_its_layers_in_order(render_video, tmp_path):
    layers = [{"color": "#FF8000", "opacity": 0.5}, {"color": "#FFFFFF", "opacity": 0.2}]
    clip = build_footage(generate_solid_video(tmp_path / "a.mp4", "#204060"), color_layers=layers)

    [frame] = read_frames(render_video([clip]), 2, 2)

    assert frame[0, 0] == pytest.approx((166, 128, 89), abs=3)


@pytest.mark.parametrize(("matrix", "color_range"), [("smpte170m", "tv"), ("bt709", "pc")])
def test_other_matrices_and_ranges_keep_their_color(render_video, tmp_path, matrix, color_range):
    source = generate_video(
        tmp_path / "a.mp4",
        f"color={BRAND_COLOR}:size=1080x1920:duration=0.04,format=rgb24,"
        f"scale=out_color_matrix={matrix}:out_range={color_range},format=yuv420p",
        options=("-colorspace", matrix, "-color_range", color_range),
    )

    [frame] = read_frames(render_video([build_footage(source)]))

    assert frame[960, 540] == approximate_color(BRAND_COLOR)


@pytest.mark.parametrize(
    ("transfer", "yuv"), [("arib-std-b67", (490, 445, 566)), ("smpte2084", (446, 483, 534))]
)
def test_hdr_skin_tone_is_tone_mapped(render_video, tmp_path, transfer, yuv):
    """`yuv` is the skin tone as BT.2100 encodes it, with white at 203 nits."""
    source = generate_hdr_video(tmp_path / "a.mp4", transfer, *yuv)

    [frame] = read_frames(render_video([build_footage(source)]), 2, 2)

    assert frame[0, 0] == approximate_color("#B48264", tolerance=8)


def test_hlg_take_and_ordinary_broll_export_as_bt709(render_video, numbered_video, tmp_path):
    take = generate_hdr_video(tmp_path / "a.mp4", "arib-std-b67", 500, 512, 512)
    box = {"type": "box", "rect": build_rect(0, 0, 200, 200), "color": BRAND_COLOR}

    path = render_video(
        [build_footage(take, 0, 2)],
        broll=[build_footage(numbered_video, start_frame=1)],
        graphics=[build_graphic(box, frame_count=2)],
    )

    video = read_header(path)["streams"][0]
    assert {video[key] for key in ("color_space", "color_transfer", "color_primaries")} == {"bt709"}
    assert read_frames(path)[:, 100, 100].tolist() == [approximate_color(BRAND_COLOR)] * 2


def test_transparent_photo_shows_the_clip_through_it(render_video, tmp_path):
    photo = Image.new("RGBA", (90, 160))
    photo.paste((255, 0, 0, 255), (0, 0, 30, 160))
    photo.paste((255, 0, 0, 128), (30, 0, 60, 160))
    photo.save(tmp_path / "a.png")
    clip = build_footage(generate_solid_video(tmp_path / "a.mp4", "blue"))

    path = render_video([clip], broll=[build_footage(tmp_path / "a.png", start_frame=0)])

    expected = [approximate_color(color) for color in ("#FF0000", "#80007F", "#0000FF")]
    assert read_frames(path)[0, 960, [180, 540, 900]].tolist() == expected


def test_photos_play_as_clips_in_order(render_video, tmp_path):
    colors = {"a.png": BRAND_COLOR, "b.heic": "#2A9D8F"}
    for name, color in colors.items():
        Image.new("RGB", (301, 203), color).save(tmp_path / name)

    path = render_video([build_footage(tmp_path / name, 0, 2) for name in colors])

    expected = [approximate_color(color) for color in colors.values() for _ in range(2)]
    assert read_frames(path, 2, 2)[:, 0, 0].tolist() == expected


def test_gif_loops_as_broll(render_video, animated_gif):
    broll = build_footage(animated_gif, 601, 10, start_frame=0)

    frames = read_frames(render_video(broll=[broll], frame_count=10), 2, 2)

    assert "".join("rgb"[frame[0, 0].argmax()] for frame in frames) == "rrbbbrrrbb"


def test_gif_shows_its_first_frame_as_a_clip(render_video, animated_gif):
    frames = read_frames(render_video([build_footage(animated_gif, 0, 6)]), 2, 2)

    assert "".join("rgb"[frame[0, 0].argmax()] for frame in frames) == "rrrrrr"
