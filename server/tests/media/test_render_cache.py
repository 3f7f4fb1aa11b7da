"""Caching, progress, cancellation and failure of a render."""

from dataclasses import replace
from unittest.mock import Mock

import pytest

from takelark.media.errors import MediaError
from takelark.media.render import RenderResult, prerender_timeline, render_timeline
from takelark.media.sources import create_local_source
from tests.fixtures.media import (
    build_footage,
    build_graphic,
    build_rect,
    build_timeline,
    read_frame_numbers,
)


def build_edit(first_frame_count=2, color="#FFFFFF"):
    """Three chunks, with a graphic and a zoom on the last."""
    clips = [build_footage("take", *item) for item in [(0, first_frame_count), (60, 2), (120, 2)]]
    timing = {"start_frame": first_frame_count + 2, "frame_count": 2}
    box = {"type": "box", "rect": build_rect(0, 0, 8, 8), "color": color}
    return build_timeline(
        clips, graphics=[build_graphic(box, **timing)], zooms=[{**timing, "scale": 1.1}]
    )


@pytest.fixture(scope="module")
def source(numbered_video):
    return create_local_source(numbered_video)


@pytest.fixture
def export_edit(source, render_options, tmp_path):
    def export(timeline, source=source, **options):
        output_path = tmp_path / "output.mp4"
        return render_timeline(timeline, {"take": source}, output_path, render_options, **options)

    return export


def test_deletion_encodes_only_its_own_chunk_and_the_audio(export_edit, tmp_path):
    export_edit(build_edit(first_frame_count=2))

    result = export_edit(build_edit(first_frame_count=1))

    assert result == RenderResult(chunk_count=4, encoded_chunk_count=2)
    assert read_frame_numbers(tmp_path / "output.mp4") == [0, 60, 61, 120, 121]


def test_changed_graphic_encodes_only_its_own_chunk(export_edit):
    export_edit(build_edit(color="#FFFFFF"))

    assert export_edit(build_edit(color="#FF0000")).encoded_chunk_count == 1


def test_changed_source_content_reuses_nothing(export_edit, source):
    export_edit(build_edit())

    assert export_edit(build_edit(), replace(source, content_id="new")).encoded_chunk_count == 4


def test_source_is_fetched_once(export_edit, source):
    fetch_file = Mock(wraps=source.fetch_file)

    export_edit(build_edit(), replace(source, fetch_file=fetch_file))

    fetch_file.assert_called_once()


def test_prerendered_edit_is_exported_without_its_source(export_edit, source, render_options):
    prerender_timeline(build_edit(), {"take": source}, render_options)

    result = export_edit(build_edit(), replace(source, fetch_file=Mock(side_effect=OSError)))

    assert result.encoded_chunk_count == 0


def test_prerender_stops_when_cancelled(source, render_options):
    should_cancel = Mock(side_effect=[False, True])

    result = prerender_timeline(build_edit(), {"take": source}, render_options, should_cancel)

    assert result == RenderResult(chunk_count=4, encoded_chunk_count=1)


def test_progress_rises_with_each_chunk_and_ends_at_one(export_edit):
    fractions = []

    export_edit(build_edit(), on_progress=fractions.append)

    assert fractions == sorted(set(fractions))
    assert (len(fractions), fractions[-1]) == (5, 1)


def test_failed_render_leaves_no_scratch_files(export_edit, source, render_options):
    with pytest.raises(ConnectionError):
        export_edit(build_edit(), replace(source, fetch_file=Mock(side_effect=ConnectionError)))

    assert list(render_options.scratch_directory.iterdir()) == []


def test_missing_source_is_refused(export_edit):
    with pytest.raises(MediaError, match="no longer available"):
        export_edit(build_timeline([build_footage("deleted")]))
