import os
import struct
import zlib

import pytest
from PIL import Image

from takelark.media.errors import MediaError
from takelark.media.limits import MAX_PHOTO_SIZE_BYTES, MAX_VIDEO_SIZE_BYTES
from takelark.media.probe import probe_file
from tests.fixtures.media import generate_video, set_display_matrix

VIDEO_SOURCE = "testsrc2=size=96x54:rate=30:duration=2"
# Like a browser's MediaRecorder, a live WebM has no duration and no seek index.
LIVE_WEBM_OPTIONS = ("-c:v", "libvpx", "-live", 1)


def test_video_reports_its_size_duration_and_audio_peak(tmp_path):
    info = probe_file(generate_video(tmp_path / "a.mp4", VIDEO_SOURCE, "sine=duration=2"))

    assert (info.kind, info.mime, info.width, info.height) == ("video", "video/mp4", 96, 54)
    assert info.duration_ms == pytest.approx(2000, abs=30)
    assert info.audio_peak_db == pytest.approx(-18, abs=1)


def test_video_without_an_audio_track_has_no_peak(tmp_path):
    info = probe_file(generate_video(tmp_path / "a.mp4", VIDEO_SOURCE))

    assert (info.has_audio, info.audio_peak_db) == (False, None)


def test_silent_track_has_a_finite_peak(tmp_path):
    path = generate_video(tmp_path / "a.mp4", VIDEO_SOURCE, "anullsrc=duration=2")

    assert probe_file(path).audio_peak_db == -91


def test_rotated_video_reports_its_upright_size(tmp_path):
    path = generate_video(tmp_path / "a.mp4", VIDEO_SOURCE)
    set_display_matrix(path, 0, 1, -1, 0)

    info = probe_file(path)

    assert (info.width, info.height) == (54, 96)


def test_anamorphic_video_reports_its_displayed_width(tmp_path):
    assert probe_file(generate_video(tmp_path / "a.mp4", f"{VIDEO_SOURCE},setsar=2")).width == 192


def test_webm_without_a_declared_duration_is_measured(tmp_path):
    path = generate_video(tmp_path / "a.webm", VIDEO_SOURCE, "sine=duration=2", LIVE_WEBM_OPTIONS)

    assert probe_file(path).duration_ms == pytest.approx(2000, abs=30)


def test_metadata_that_resembles_a_system_error_is_ignored(tmp_path):
    options = ("-metadata", "title=No space left on device")
    path = generate_video(tmp_path / "a.mp4", VIDEO_SOURCE, "sine=duration=2", options)

    assert probe_file(path).has_audio


def test_heic_named_jpg_is_recognised_by_content(tmp_path):
    Image.new("RGB", (64, 48)).save(tmp_path / "a.jpg", "HEIF")

    assert probe_file(tmp_path / "a.jpg").mime == "image/heic"


@pytest.mark.parametrize(("alpha", "expected"), [(255, False), (254, True)])
def test_has_alpha_requires_a_transparent_pixel(tmp_path, alpha, expected):
    Image.new("RGBA", (8, 8), (0, 0, 0, alpha)).save(tmp_path / "a.png")

    assert probe_file(tmp_path / "a.png").has_alpha is expected


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "is empty"),
        (b"%PDF-1.7", "isn't a video or photo"),
        (b"#EXTM3U\n#EXTINF:1,\nother.mp4\n", "is a playlist"),
        (b"ffconcat version 1.0\nfile other.mp4\n", "is a playlist"),
        (b"\0\0\0\x18ftypisom" + bytes(500), "video is damaged"),
        (b"\xff\xd8\xff" + bytes(500), "photo is damaged"),
    ],
    ids=["empty", "pdf", "hls", "concat", "mp4-header", "jpeg-header"],
)
def test_unusable_content_is_refused_with_its_cause(tmp_path, content, cause):
    (tmp_path / "a.mp4").write_bytes(content)

    with pytest.raises(MediaError, match=cause):
        probe_file(tmp_path / "a.mp4")


@pytest.mark.parametrize(
    ("name", "options"),
    [("a.mp4", ()), ("a.mp4", ("-movflags", "+faststart")), ("a.webm", ("-c:v", "libvpx"))],
)
def test_truncated_video_is_refused(tmp_path, name, options):
    path = generate_video(tmp_path / name, VIDEO_SOURCE, "sine=duration=2", options)
    os.truncate(path, path.stat().st_size * 2 // 3)

    with pytest.raises(MediaError, match="damaged or incomplete"):
        probe_file(path)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "GIF"])
def test_truncated_photo_is_refused(tmp_path, image_format):
    path = tmp_path / "photo"
    Image.effect_mandelbrot((256, 256), (-2, -1, 1, 1), 50).convert("RGB").save(path, image_format)
    os.truncate(path, path.stat().st_size * 2 // 3)

    with pytest.raises(MediaError, match="damaged or incomplete"):
        probe_file(path)


def test_sound_without_a_picture_is_refused(tmp_path):
    path = generate_video(tmp_path / "a.mp4", VIDEO_SOURCE, "sine=duration=1", ["-vn"])

    with pytest.raises(MediaError, match="no picture"):
        probe_file(path)


def test_codec_outside_the_allowed_list_is_refused(tmp_path):
    path = generate_video(tmp_path / "a.mkv", VIDEO_SOURCE, options=("-c:v", "ffv1"))

    with pytest.raises(MediaError, match="format that Takelark can't read"):
        probe_file(path)


@pytest.mark.parametrize(("name", "options"), [("a.mp4", ()), ("a.webm", LIVE_WEBM_OPTIONS)])
def test_video_over_20_minutes_is_refused(tmp_path, name, options):
    source = "color=size=16x16:rate=1:duration=1210"

    with pytest.raises(MediaError, match="longer than 20 minutes"):
        probe_file(generate_video(tmp_path / name, source, options=options))


def test_video_over_8k_is_refused(tmp_path):
    path = generate_video(tmp_path / "a.mp4", "color=size=8208x16:duration=0.1")

    with pytest.raises(MediaError, match="larger than 8K"):
        probe_file(path)


@pytest.mark.parametrize(
    ("header", "limit_bytes", "cause"),
    [
        (b"\0\0\0\x18ftypisom", MAX_VIDEO_SIZE_BYTES, "larger than 4 GB"),
        (b"\x89PNG", MAX_PHOTO_SIZE_BYTES, "larger than 100 MB"),
    ],
    ids=["video", "photo"],
)
def test_file_over_its_size_limit_is_refused(tmp_path, header, limit_bytes, cause):
    (tmp_path / "sparse").write_bytes(header)
    os.truncate(tmp_path / "sparse", limit_bytes + 1)

    with pytest.raises(MediaError, match=cause):
        probe_file(tmp_path / "sparse")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge_px", [15_000, 60_000])
def test_photo_over_210_megapixels_is_refused_from_its_header(tmp_path, edge_px):
    path = tmp_path / "a.png"
    Image.new("RGB", (1, 1)).save(path)
    content = bytearray(path.read_bytes())
    struct.pack_into(">II", content, 16, edge_px, edge_px)
    struct.pack_into(">I", content, 29, zlib.crc32(content[12:29]))
    path.write_bytes(content)

    with pytest.raises(MediaError, match="210 megapixels"):
        probe_file(path)
