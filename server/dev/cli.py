"""Runs one stage of the pipeline on local files and prints JSON: `python -m dev.cli --help`."""

import argparse
import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from pydantic import ValidationError

from dev.settings import DevSettings
from takelark.media.cache import DirectoryChunkCache
from takelark.media.errors import MediaError
from takelark.media.probe import probe_file
from takelark.media.render import RenderOptions, render_timeline
from takelark.media.sources import create_local_source
from takelark.media.timeline import Timeline
from takelark.speech.transcript import build_transcript
from takelark.speech.transcription import transcribe_file

PROBE_FIELDS = {"kind", "mime", "width", "height", "duration_ms", "has_alpha", "audio_peak_db"}


def run_probe(arguments: argparse.Namespace) -> dict[str, Any]:
    return probe_file(arguments.file).model_dump(by_alias=True, include=PROBE_FIELDS)


def run_transcribe(arguments: argparse.Namespace) -> dict[str, Any]:
    script = arguments.script.read_text(encoding="utf-8-sig") if arguments.script else ""
    words = transcribe_file(arguments.file, script)
    return {
        "words": [
            {
                "text": word.text,
                "startMs": word.start_ms,
                "endMs": word.end_ms,
                "deleted": word.cut_reason is not None,
            }
            for word in build_transcript([("take", words)], script)
        ]
    }


def run_render(arguments: argparse.Namespace) -> dict[str, Any]:
    timeline = Timeline.model_validate_json(arguments.timeline.read_bytes())
    paths = {asset_id: Path(asset_id).resolve() for asset_id in timeline.get_asset_ids()}
    if arguments.output.resolve() in paths.values():
        raise FileExistsError(f"output={arguments.output} is one of the Timeline's assets")
    sources = {asset_id: create_local_source(path) for asset_id, path in paths.items()}
    with TemporaryDirectory() as directory_name:
        cache = DirectoryChunkCache(arguments.cache_directory or Path(directory_name, "cache"))
        options = RenderOptions(DevSettings().font_directory, Path(directory_name), cache)
        result = render_timeline(timeline, sources, arguments.output, options)
    return {
        "output": str(arguments.output),
        "frameCount": timeline.frame_count,
        "chunkCount": result.chunk_count,
        "encodedChunkCount": result.encoded_chunk_count,
    }


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m dev.cli")
    commands = parser.add_subparsers(required=True)

    probe = commands.add_parser("probe", help="describe a video or photo")
    probe.add_argument("file", type=Path)
    probe.set_defaults(run_command=run_probe)

    transcribe = commands.add_parser("transcribe", help="list a video's words after the auto-cut")
    transcribe.add_argument("file", type=Path)
    transcribe.add_argument("--script", type=Path, help="text file with one script line a line")
    transcribe.set_defaults(run_command=run_transcribe)

    render = commands.add_parser("render", help="render a Timeline whose asset ids are file paths")
    render.add_argument("timeline", type=Path)
    render.add_argument("output", type=Path)
    render.add_argument("--cache-directory", type=Path, help="keeps chunks for the next render")
    render.set_defaults(run_command=run_render)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        print(json.dumps(arguments.run_command(arguments), ensure_ascii=False))
    except (MediaError, OSError, UnicodeDecodeError, ValidationError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
