"""Mono audio at the sample rate that both recognisers expect."""

import subprocess
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
NORMALIZED_PEAK = 0.9
# -60 dBFS. Limits the gain, so that near-silence is not amplified to full scale.
MIN_PEAK = 0.001

Samples = NDArray[np.float32]


class TimeRange(NamedTuple):
    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms


def get_duration_ms(samples: Samples) -> int:
    return len(samples) // SAMPLES_PER_MS


def slice_samples(samples: Samples, time_range: TimeRange) -> Samples:
    return samples[time_range.start_ms * SAMPLES_PER_MS : time_range.end_ms * SAMPLES_PER_MS]


def normalize_peak(samples: Samples) -> Samples:
    peak = float(np.abs(samples).max(initial=MIN_PEAK))
    return samples * np.float32(NORMALIZED_PEAK / peak)


def decode_audio(path: Path, sample_rate: int) -> Samples:
    command = ["ffmpeg", "-v", "error", "-nostdin", "-protocol_whitelist", "file"]
    command += ["-format_whitelist", "mov,matroska,flac,wav", "-i", f"file:{path}"]
    command += ["-map", "0:a:0", "-af", f"aresample={sample_rate}:async=1:first_pts=0"]
    command += ["-ac", "1", "-f", "f32le", "-"]
    return np.frombuffer(subprocess.run(command, capture_output=True).stdout, dtype=np.float32)
