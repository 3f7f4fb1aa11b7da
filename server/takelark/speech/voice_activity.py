"""Finds speech with Moonshine's built-in Silero detector, and groups it into utterances."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from moonshine_voice import Transcriber

from takelark.speech.audio import (
    SAMPLE_RATE,
    SAMPLES_PER_MS,
    Samples,
    TimeRange,
    get_duration_ms,
    normalize_peak,
    slice_samples,
)
from takelark.speech.recognition import open_transcriber
from takelark.speech.sequences import split_between
from takelark.speech.settings import SpeechSettings

# The detector's run time is quadratic in the length of its input.
BLOCK_MS = 32_000
# The detector's state is global to the process, and adapted to the previous input. Silence and a
# copy of the block's opening therefore precede each block.
RESET_MS = 1024
WARM_UP_MS = 3072
PEAK_FRAME_MS = 100
TYPICAL_PEAK_PERCENTILE = 90
TYPICAL_PEAK_HEADROOM = 2
# Protects the speech in a block that is mostly silent.
MAX_CLIPPING_RATIO = 20
UTTERANCE_PAUSE_MS = 500
MIN_UTTERANCE_MS = 150
MAX_UTTERANCE_MS = 12_000
UTTERANCE_PADDING_MS = 250


@dataclass(frozen=True)
class Utterance:
    # The padded range that the recognisers receive. Utterances do not overlap.
    time_range: TimeRange
    voice_ranges: Sequence[TimeRange]


def detect_voice(samples: Samples, settings: SpeechSettings) -> list[TimeRange]:
    duration_ms = get_duration_ms(samples)
    voice_ranges: list[TimeRange] = []
    with open_transcriber(
        settings,
        skip_transcription="true",
        vad_window_duration="0.032",
        vad_look_behind_sample_count="512",
    ) as detector:
        for block_start_ms in range(0, duration_ms, BLOCK_MS):
            block = TimeRange(block_start_ms, min(block_start_ms + BLOCK_MS, duration_ms))
            voice_ranges += _detect_block_voice(detector, samples, block)
    return voice_ranges


def group_utterances(voice_ranges: Sequence[TimeRange], duration_ms: int) -> list[Utterance]:
    runs = split_between(
        voice_ranges, lambda left, right: right.start_ms - left.end_ms >= UTTERANCE_PAUSE_MS
    )
    groups = [
        group
        for run in runs
        if get_extent(run).duration_ms >= MIN_UTTERANCE_MS
        for group in _split_long_run(run)
    ]
    midpoints_ms = [(left[-1].end_ms + right[0].start_ms) // 2 for left, right in pairwise(groups)]
    limits_ms = [0, *midpoints_ms, duration_ms]
    return [
        Utterance(
            TimeRange(
                max(group[0].start_ms - UTTERANCE_PADDING_MS, limits_ms[index]),
                min(group[-1].end_ms + UTTERANCE_PADDING_MS, limits_ms[index + 1]),
            ),
            group,
        )
        for index, group in enumerate(groups)
    ]


def get_extent(ranges: Sequence[TimeRange]) -> TimeRange:
    return TimeRange(ranges[0].start_ms, ranges[-1].end_ms)


def _detect_block_voice(
    detector: Transcriber, samples: Samples, block: TimeRange
) -> Iterator[TimeRange]:
    audio = normalize_peak(_clip_transients(slice_samples(samples, block))).tolist()
    prefix = [0.0] * (RESET_MS * SAMPLES_PER_MS) + audio[: WARM_UP_MS * SAMPLES_PER_MS]
    offset_ms = block.start_ms - len(prefix) // SAMPLES_PER_MS
    for line in detector.transcribe_without_streaming(prefix + audio, SAMPLE_RATE).lines:
        start_ms = offset_ms + round(line.start_time * 1000)
        end_ms = start_ms + round(line.duration * 1000)
        voice = TimeRange(max(start_ms, block.start_ms), min(end_ms, block.end_ms))
        if voice.duration_ms > 0:
            yield voice


def _clip_transients(samples: Samples) -> Samples:
    """Otherwise one knock on the phone sets the gain, and the detector misses quiet speech."""
    frame_indexes = range(0, len(samples), PEAK_FRAME_MS * SAMPLES_PER_MS)
    peaks = np.maximum.reduceat(np.abs(samples), frame_indexes)
    typical_peak = np.percentile(peaks, TYPICAL_PEAK_PERCENTILE)
    limit = float(max(TYPICAL_PEAK_HEADROOM * typical_peak, peaks.max() / MAX_CLIPPING_RATIO))
    return samples.clip(-limit, limit)


def _split_long_run(run: list[TimeRange]) -> list[list[TimeRange]]:
    """Splits at the longest pause, or in half without one, until each part is short enough."""
    extent = get_extent(run)
    if extent.duration_ms <= MAX_UTTERANCE_MS:
        return [run]
    if len(run) == 1:
        middle_ms = (extent.start_ms + extent.end_ms) // 2
        run = [TimeRange(extent.start_ms, middle_ms), TimeRange(middle_ms, extent.end_ms)]
    split_index = max(range(1, len(run)), key=lambda i: run[i].start_ms - run[i - 1].end_ms)
    return _split_long_run(run[:split_index]) + _split_long_run(run[split_index:])
