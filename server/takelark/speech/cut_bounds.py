"""Chooses where the audio is cut when the word on one side is removed."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from takelark.speech.audio import Samples, TimeRange, get_duration_ms, slice_samples

MAX_KEPT_PAUSE_MS = 600
# What remains of a removed pause. Word endings decay slowly, so the trailing pad is longer.
LEADING_PAD_MS = 120
TRAILING_PAD_MS = 180
# Keeps a cut clear of both words after it is rounded to a video frame.
WORD_MARGIN_MS = 60
LEVEL_STEP_MS = 10


def find_cut_ranges(samples: Samples, spoken_ranges: Sequence[TimeRange]) -> list[TimeRange]:
    """Widens each spoken range. Neighbours meet, unless their pause exceeds MAX_KEPT_PAUSE_MS."""
    if not spoken_ranges:
        return []
    starts_ms = [max(0, spoken_ranges[0].start_ms - LEADING_PAD_MS)]
    ends_ms = []
    for left, right in pairwise(spoken_ranges):
        pause = TimeRange(left.end_ms, right.start_ms)
        if pause.duration_ms > MAX_KEPT_PAUSE_MS:
            ends_ms.append(pause.start_ms + TRAILING_PAD_MS)
            starts_ms.append(pause.end_ms - LEADING_PAD_MS)
        else:
            cut_ms = _find_quietest_time(samples, pause)
            ends_ms.append(cut_ms)
            starts_ms.append(cut_ms)
    ends_ms.append(min(get_duration_ms(samples), spoken_ranges[-1].end_ms + TRAILING_PAD_MS))
    return [TimeRange(*bounds) for bounds in zip(starts_ms, ends_ms, strict=True)]


def _find_quietest_time(samples: Samples, pause: TimeRange) -> int:
    def measure_energy(time_ms: int) -> float:
        window = TimeRange(time_ms - LEVEL_STEP_MS, time_ms + LEVEL_STEP_MS)
        return float(np.square(slice_samples(samples, window)).sum())

    margin_ms = min(WORD_MARGIN_MS, pause.duration_ms // 3)
    times_ms = range(pause.start_ms + margin_ms, pause.end_ms - margin_ms + 1, LEVEL_STEP_MS)
    return min(times_ms, key=measure_energy)
