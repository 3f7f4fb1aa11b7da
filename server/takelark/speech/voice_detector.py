"""Runs Moonshine's built-in Silero detector in a child process.

The detector's recurrent state is global to its process and cannot be reset, so in a worker each
file's result would depend on the file before it. This module imports neither NumPy nor Pydantic,
which would dominate the child's start-up time.
"""

import json
import pickle
import subprocess
import sys
from array import array
from collections.abc import Sequence
from pathlib import Path

from moonshine_voice import Transcriber

from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY, open_transcriber

IMPORT_ROOT_DIRECTORY = Path(__file__).parents[2]
DETECTOR_TIMEOUT_SECONDS = 300

# Start and end times in milliseconds.
DetectedRanges = list[tuple[int, int]]


def run_detector(inputs: Sequence[bytes], sample_rate: int) -> list[DetectedRanges]:
    """Returns the ranges of voice in each of `inputs`, which hold 32-bit float samples."""
    output = subprocess.check_output(
        [sys.executable, "-m", __name__],
        input=pickle.dumps((inputs, sample_rate)),
        cwd=IMPORT_ROOT_DIRECTORY,
        timeout=DETECTOR_TIMEOUT_SECONDS,
    )
    return [[(start_ms, end_ms) for start_ms, end_ms in ranges] for ranges in json.loads(output)]


def _detect_ranges(detector: Transcriber, audio: bytes, sample_rate: int) -> DetectedRanges:
    samples = array("f", audio).tolist()
    ranges = []
    for line in detector.transcribe_without_streaming(samples, sample_rate).lines:
        start_ms = round(line.start_time * 1000)
        ranges.append((start_ms, start_ms + round(line.duration * 1000)))
    return ranges


def main() -> None:
    inputs, sample_rate = pickle.load(sys.stdin.buffer)
    with open_transcriber(
        BUNDLED_MODEL_DIRECTORY,
        "tiny",
        skip_transcription="true",
        vad_window_duration="0.032",
        vad_look_behind_sample_count="512",
    ) as detector:
        json.dump([_detect_ranges(detector, audio, sample_rate) for audio in inputs], sys.stdout)


if __name__ == "__main__":
    main()
