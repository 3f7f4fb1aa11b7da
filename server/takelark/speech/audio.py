"""Mono audio at the sample rate that both recognisers expect."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from takelark.media.ffmpeg import build_input_arguments, refuse_undecodable_video, run_ffmpeg
from takelark.media.limits import MAX_VIDEO_DURATION_MS
from takelark.media.loudness import AUDIO_SYNC_FILTER
from takelark.media.video_probe import read_header, select_audio_stream

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
NORMALIZED_PEAK = 0.9
# -60 dBFS. Limits the gain, so that near-silence is not amplified to full scale.
MIN_PEAK = 0.001
DECODE_TIMEOUT_SECONDS = 120

Samples = NDArray[np.float32]


class TimeRange(NamedTuple):
    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms


def decode_audio(path: Path) -> Samples:
    """Decodes the track that the renderer plays, on the renderer's clock. Empty without one."""
    with refuse_undecodable_video():
        stream = select_audio_stream(read_header(path))
        if not stream:
            return np.empty(0, dtype=np.float32)
        process = run_ffmpeg(
            [
                *build_input_arguments(path),
                *("-map", f"0:{stream.index}", "-af", AUDIO_SYNC_FILTER),
                *("-t", f"{MAX_VIDEO_DURATION_MS}ms"),
                *("-ac", 1, "-ar", SAMPLE_RATE, "-f", "f32le", "pipe:1"),
            ],
            timeout_seconds=DECODE_TIMEOUT_SECONDS,
        )
    return np.frombuffer(process.stdout, dtype=np.float32)


def get_duration_ms(samples: Samples) -> int:
    return len(samples) // SAMPLES_PER_MS


def slice_samples(samples: Samples, time_range: TimeRange) -> Samples:
    return samples[time_range.start_ms * SAMPLES_PER_MS : time_range.end_ms * SAMPLES_PER_MS]


def normalize_peak(samples: Samples) -> Samples:
    peak = float(np.abs(samples).max(initial=MIN_PEAK))
    return samples * np.float32(NORMALIZED_PEAK / peak)
