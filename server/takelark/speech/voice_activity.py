"""Finds the ranges of voice, and groups them into utterances."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from takelark.speech.audio import (
    SAMPLE_RATE,
    SAMPLES_PER_MS,
    Samples,
    TimeRange,
    get_duration_ms,
    normalize_peak,
    slice_samples,
)
from takelark.speech.sequences import split_between
from takelark.speech.voice_detector import run_detector

# The detector's run time is quadratic in the length of its input.
BLOCK_MS = 32_000
# The detector is adapted to the previous block, which has another gain. Silence and a copy of the
# block's opening therefore precede each block.
RESET_MS = 1024
WARM_UP_MS = 3072
PEAK_FRAME_MS = 100
TYPICAL_PEAK_PERCENTILE = 90
TYPICAL_PEAK_HEADROOM = 2
# Protects the speech in a block that is mostly silent.
MAX_CLIPPING_RATIO = 20
# Moonshine makes more errors in a fragment than in a whole sentence.
UTTERANCE_PAUSE_MS = 1000
MIN_UTTERANCE_MS = 150
MAX_UTTERANCE_MS = 12_000
UTTERANCE_PADDING_MS = 250


@dataclass(frozen=True)
class Utterance:
    # The padded range that the recognisers receive. Utterances do not overlap.
    time_range: TimeRange
    voice_ranges: Sequence[TimeRange]


def detect_voice(samples: Samples) -> list[TimeRange]:
    duration_ms = get_duration_ms(samples)
    blocks = [
        TimeRange(start_ms, min(start_ms + BLOCK_MS, duration_ms))
        for start_ms in range(0, duration_ms, BLOCK_MS)
    ]
    inputs = [_build_detector_input(slice_samples(samples, block)) for block in blocks]
    voice_ranges = []
    for block, detected_ranges in zip(blocks, run_detector(inputs, SAMPLE_RATE), strict=True):
        offset_ms = block.start_ms - RESET_MS - min(WARM_UP_MS, block.duration_ms)
        for start_ms, end_ms in detected_ranges:
            voice = TimeRange(
                max(offset_ms + start_ms, block.start_ms), min(offset_ms + end_ms, block.end_ms)
            )
            if voice.duration_ms > 0:
                voice_ranges.append(voice)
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


def _build_detector_input(block_samples: Samples) -> bytes:
    audio = normalize_peak(_clip_transients(block_samples))
    silence = np.zeros(RESET_MS * SAMPLES_PER_MS)
    warm_up = slice_samples(audio, TimeRange(0, WARM_UP_MS))
    return np.concatenate([silence, warm_up, audio], dtype=np.float32).tobytes()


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
