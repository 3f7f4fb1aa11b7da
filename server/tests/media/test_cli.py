import json
import sys

import pytest

from dev import cli
from dev.settings import REPOSITORY_DIRECTORY
from tests.fixtures.media import build_footage, build_timeline, read_frame_numbers


@pytest.fixture
def run_cli(monkeypatch, capsys):
    def run(*arguments):
        monkeypatch.setattr(sys, "argv", ["cli", *map(str, arguments)])
        cli.main()
        return json.loads(capsys.readouterr().out)

    return run


@pytest.fixture
def timeline_path(numbered_video, tmp_path):
    timeline = build_timeline([build_footage(numbered_video, 30, 2)])
    (tmp_path / "timeline.json").write_text(timeline.model_dump_json(by_alias=True))
    return tmp_path / "timeline.json"


def test_probe_prints_the_displayed_properties(run_cli, numbered_video):
    expected = {"kind": "video", "width": 54, "height": 96, "durationMs": 8000, "hasAlpha": False}

    assert run_cli("probe", numbered_video).items() >= expected.items()


def test_refused_file_exits_with_the_reason(run_cli, tmp_path):
    (tmp_path / "a.mp4").touch()

    with pytest.raises(SystemExit, match="This file is empty"):
        run_cli("probe", tmp_path / "a.mp4")


def test_transcribe_marks_an_abandoned_line_as_deleted(run_cli):
    words = run_cli("transcribe", REPOSITORY_DIRECTORY / "server/dev/demo/media/take.mp4")["words"]

    assert set(words[0]) == {"text", "startMs", "endMs", "deleted"}
    assert {word["deleted"] for word in words} == {False, True}


def test_render_writes_the_video(run_cli, timeline_path, tmp_path):
    run_cli("render", timeline_path, tmp_path / "output.mp4")

    assert read_frame_numbers(tmp_path / "output.mp4") == [30, 31]


def test_render_reuses_its_cache_directory(run_cli, timeline_path, tmp_path):
    arguments = [timeline_path, tmp_path / "output.mp4", "--cache-directory", tmp_path / "cache"]
    run_cli("render", *arguments)

    assert run_cli("render", *arguments)["encodedChunkCount"] == 0


def test_render_does_not_overwrite_an_asset(run_cli, timeline_path, numbered_video):
    with pytest.raises(SystemExit, match="one of the Timeline's assets"):
        run_cli("render", timeline_path, numbered_video)
