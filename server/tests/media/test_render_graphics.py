import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from takelark.media.errors import MediaError
from takelark.media.fonts import find_font, has_glyph, split_into_runs
from tests.fixtures.media import (
    approximate_color,
    build_footage,
    build_graphic,
    build_rect,
    find_bounding_box,
    read_frames,
)

BOX = {"type": "box", "rect": build_rect(101, 201, 400, 300), "color": "#FFFFFF"}


def build_text(text, **fields):
    position = {"size_px": 200, "center_x": 540, "baseline_y": 1000}
    style = {"font_face": "Montserrat_700Bold", "color": "#FFFFFF"}
    return {"type": "text", "text": text, **position, **style, **fields}


def find_ink(frame):
    return frame.mean(axis=2) > 128


@pytest.fixture
def render_elements(render_video):
    """Returns one frame of the elements on black."""

    def render(*elements):
        path = render_video(graphics=[build_graphic(*elements)], background_color="#000000")
        return read_frames(path)[0]

    return render


def test_text_has_its_em_size_centre_and_baseline(render_elements):
    left, top, right, bottom = find_bounding_box(find_ink(render_elements(build_text("HH"))))

    # Montserrat's capitals are 0.7 em high.
    assert ((left + right) / 2, top, bottom) == pytest.approx((540, 860, 1000), abs=1)


def test_outline_extends_by_its_width(render_elements):
    frame = render_elements(build_text("H", outline_width=12, outline_color="#FFFFFF"))

    assert find_bounding_box(find_ink(frame))[1::2] == pytest.approx((848, 1012), abs=1)


def test_text_is_kerned(render_elements):
    kerned_left, unkerned_left = (
        find_bounding_box(find_ink(render_elements(build_text(text))))[0]
        for text in ("AVAVAV", "AAAVVV")
    )

    assert kerned_left > unkerned_left + 10


@pytest.mark.parametrize("text", [r"{\b1}50% \N it's 9:30 Crème", "Donaudampfschifffahrtskapitän"])
def test_text_is_drawn_as_typed_on_one_line(render_elements, render_options, text):
    font = ImageFont.truetype(find_font(render_options.font_directory, "Montserrat_700Bold"), 56)
    expected = Image.new("L", (1080, 1920))
    ImageDraw.Draw(expected).text((540 - font.getlength(text) / 2, 1000), text, 255, font, "ls")

    frame = render_elements(build_text(text, size_px=56))

    assert np.abs(frame.mean(axis=2) - np.asarray(expected)).max() < 100


def test_line_break_is_drawn_as_a_space(render_elements):
    assert np.array_equal(render_elements(build_text("a\nb")), render_elements(build_text("a b")))


def test_letters_that_the_brand_font_lacks_use_roboto(render_options):
    runs = split_into_runs("Café Привет!", render_options.font_directory, "Poppins_700Bold")

    assert [(run.text, run.font_path.stem) for run in runs] == [
        ("Café ", "Poppins_700Bold"),
        ("Привет!", "Roboto_700Bold"),
    ]


def test_letters_that_roboto_lacks_use_a_system_font(render_options):
    [run] = split_into_runs("שלום", render_options.font_directory, "Poppins_700Bold")

    assert has_glyph(run.font_path, "ש")


def test_unknown_font_is_refused(render_elements):
    with pytest.raises(MediaError, match="fonts isn't available"):
        render_elements(build_text("a", font_face="Missing_700Bold"))


def test_emoji_is_drawn_in_color_inside_its_rect(render_elements):
    frame = render_elements({"type": "emoji", "text": "🟥", "rect": build_rect(100, 200, 300, 200)})

    is_red = frame[..., 0] > frame[..., 2] + 80
    assert find_bounding_box(is_red) == pytest.approx((150, 200, 350, 400), abs=6)


def test_emoji_sequence_is_one_glyph(render_elements):
    frame = render_elements(
        {"type": "emoji", "text": "👩🏽‍🍳", "rect": build_rect(0, 200, 200, 200)}
    )

    _, top, _, bottom = find_bounding_box(frame.max(axis=2) > 40)
    assert bottom - top > 160


def test_box_has_exact_edges(render_elements):
    assert find_bounding_box(find_ink(render_elements(BOX))) == (101, 201, 501, 501)


def test_later_element_blends_over_an_earlier_one(render_elements):
    frame = render_elements(BOX, {**BOX, "color": "#FF0000", "opacity": 0.5})

    assert frame[350, 300] == approximate_color("#FF7F7F")


def test_image_has_rounded_corners(render_elements, tmp_path):
    Image.new("RGB", (40, 30), "white").save(tmp_path / "logo.png")
    logo = {"type": "image", "asset_id": str(tmp_path / "logo.png"), "rect": BOX["rect"]}

    ink = find_ink(render_elements({**logo, "corner_radius": 100}))

    assert ink.sum() == pytest.approx(400 * 300 - (4 - np.pi) * 100**2, rel=0.005)


def test_element_is_cropped_at_the_frame_edge(render_elements):
    frame = render_elements({**BOX, "rect": build_rect(-30_000, 1900, 30_100, 30_000)})

    assert find_bounding_box(find_ink(frame)) == (0, 1900, 100, 1920)


def test_element_shows_on_exactly_its_frames_across_chunks(render_video, numbered_video):
    element = {**BOX, "start_frame": 1, "frame_count": 4}

    path = render_video(
        [build_footage(numbered_video, 56, 8)],
        graphics=[build_graphic(element, start_frame=1, frame_count=7)],
    )

    is_shown = read_frames(path, 108, 192)[:, 35, 30, 0] > 250
    assert np.flatnonzero(is_shown).tolist() == [2, 3, 4, 5]
