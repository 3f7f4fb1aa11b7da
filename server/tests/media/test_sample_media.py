"""Real phone video and photos, against the manifest that comes with them."""

import json

import numpy as np
import pytest
from PIL import Image, ImageOps

from takelark.media.errors import MediaError
from takelark.media.previews import create_thumbnail
from takelark.media.probe import probe_file
from tests.fixtures.media import build_footage, read_frames

UNDECODABLE_FILE = "phone/undecodable_audio_only.mov"
EXACT_FIELDS = ("kind", "width", "height", "hasAlpha", "hasAudio")

each_group = pytest.mark.parametrize("group", ["talking", "phone", "broll", "photos"])


@pytest.fixture
def entries(sample_data_directory, group):
    """The manifest's entries for one directory, by path."""
    media_directory = sample_data_directory / "media"
    return {
        media_directory / entry["file"]: entry
        for entry in json.loads((media_directory / "manifest.json").read_text())["files"]
        if entry["file"].startswith(group) and entry["file"] != UNDECODABLE_FILE
    }


@each_group
def test_probe_agrees_with_the_manifest(entries):
    assert entries
    for path, expected in entries.items():
        info = probe_file(path)

        actual = {**info.model_dump(by_alias=True), "hasAudio": info.has_audio}
        assert [actual[key] for key in EXACT_FIELDS] == [expected[key] for key in EXACT_FIELDS], (
            path
        )
        assert info.duration_ms == pytest.approx(expected["durationMs"], abs=100), path
        assert info.audio_peak_db == pytest.approx(expected.get("audioPeakDb"), abs=0.5), path


@each_group
def test_export_shows_the_same_picture_as_the_thumbnail(entries, render_video, tmp_path):
    """For video, FFmpeg rotates the thumbnail by itself, so this checks the renderer's rotation."""
    frames = read_frames(render_video([build_footage(path) for path in entries]), 18, 32)

    for path, frame in zip(entries, frames, strict=True):
        first_frame_info = probe_file(path).model_copy(update={"keyframe_times_ms": (0,)})
        create_thumbnail(path, first_frame_info, tmp_path / "thumbnail")
        thumbnail = Image.open(tmp_path / "thumbnail").convert("RGBA")
        expected = Image.new("RGBA", (18, 32), "#1A2D45")
        expected.alpha_composite(ImageOps.fit(thumbnail, (18, 32), Image.Resampling.BOX))
        assert np.abs(frame - np.asarray(expected)[..., :3]).mean() < 10, path


def test_undecodable_sound_is_refused_with_its_cause(sample_data_directory):
    with pytest.raises(MediaError, match="sound is in a format"):
        probe_file(sample_data_directory / "media" / UNDECODABLE_FILE)
