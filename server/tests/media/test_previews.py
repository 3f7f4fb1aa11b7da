import numpy as np
import pytest
from PIL import Image

from takelark.media.previews import create_cover, create_filmstrip, create_proxy, create_thumbnail
from takelark.media.probe import probe_file
from tests.fixtures.media import (
    approximate_color,
    build_footage,
    generate_solid_video,
    read_frame_numbers,
    set_display_matrix,
)


@pytest.fixture(scope="module")
def proxy_path(numbered_video, tmp_path_factory):
    path = tmp_path_factory.mktemp("proxy") / "proxy.mp4"
    create_proxy(numbered_video, probe_file(numbered_video), path)
    return path


def read_tile_numbers(path, tile_count):
    row = np.asarray(Image.open(path).convert("L"))[8].reshape(tile_count, -1)
    digits = np.round((row / 255 * 219 + 16 - 40) / 12).astype(int)
    return (digits[:, 8] + 16 * digits[:, -8]).tolist()


def test_proxy_has_the_frames_of_its_source(proxy_path):
    assert read_frame_numbers(proxy_path) == list(range(240))


def test_proxy_is_as_loud_as_an_export(proxy_path):
    assert probe_file(proxy_path).loudness_lufs == pytest.approx(-14, abs=0.5)


def test_proxy_is_small_and_upright(tmp_path):
    path = generate_solid_video(tmp_path / "a.mp4", "red", "1920x1080", seconds=0.1)
    set_display_matrix(path, 0, 1, -1, 0)

    create_proxy(path, probe_file(path), tmp_path / "proxy.mp4")

    info = probe_file(tmp_path / "proxy.mp4")
    assert (info.width, info.height, info.orientation.is_transposed) == (540, 960, False)


def test_thumbnail_of_a_single_frame_keeps_its_color(tmp_path):
    path = generate_solid_video(tmp_path / "a.mp4", "#E63946", seconds=0.03)

    create_thumbnail(path, probe_file(path), tmp_path / "thumbnail")

    assert Image.open(tmp_path / "thumbnail").getpixel((8, 8)) == approximate_color("#E63946")


def test_filmstrip_has_one_tile_for_each_interval(numbered_video, proxy_path, tmp_path):
    filmstrip = create_filmstrip(proxy_path, probe_file(numbered_video), tmp_path / "sprite")

    assert filmstrip.interval_ms == 1000
    assert read_tile_numbers(tmp_path / "sprite", filmstrip.tile_count) == list(range(0, 240, 30))


@pytest.mark.parametrize("frame_index", [0, 4])
def test_cover_is_the_chosen_frame(render_video, numbered_video, tmp_path, frame_index):
    video_path = render_video([build_footage(numbered_video, 20, 5)])

    create_cover(video_path, frame_index, tmp_path / "cover")

    assert read_tile_numbers(tmp_path / "cover", 1) == [20 + frame_index]
