"""Fades and mixes segments of raw PCM files, a second at a time."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate
from pathlib import Path
from typing import BinaryIO

import numpy as np
from numpy.typing import NDArray

from takelark.media.audio_plan import AudioSegment
from takelark.media.ffmpeg import Arguments
from takelark.media.loudness import SAMPLE_RATE

# Two channels of 32-bit floats.
SAMPLE_SIZE_BYTES = 8
PCM_ARGUMENTS: Arguments = ("-f", "f32le", "-ar", SAMPLE_RATE, "-ac", 2)


def build_pcm_input_arguments(path: Path) -> Arguments:
    return [*PCM_ARGUMENTS, "-i", f"file:{path}"]


def write_silence(path: Path, sample_count: int) -> None:
    with path.open("wb") as file:
        file.truncate(sample_count * SAMPLE_SIZE_BYTES)


def concatenate_segments(
    take_path: Path, segments: Sequence[AudioSegment], output_path: Path
) -> None:
    *start_samples, sample_count = accumulate((item.sample_count for item in segments), initial=0)
    adjacent_segments = [
        replace(segment, start_sample=start_sample)
        for segment, start_sample in zip(segments, start_samples, strict=True)
    ]
    write_silence(output_path, sample_count)
    mix_segments(take_path, adjacent_segments, output_path, gain_db=0)


def mix_segments(
    take_path: Path, segments: Sequence[AudioSegment], mix_path: Path, gain_db: float
) -> None:
    """Add each segment of the take to the samples that `mix_path` holds."""
    with take_path.open("rb") as take_file, mix_path.open("r+b") as mix_file:
        for segment in segments:
            for offset in range(0, segment.sample_count, SAMPLE_RATE):
                sample_count = min(SAMPLE_RATE, segment.sample_count - offset)
                gains = compute_fade_gains(segment, offset, sample_count) * 10 ** (gain_db / 20)
                take = read_samples(take_file, segment.source_start_sample + offset, sample_count)
                mix = read_samples(mix_file, segment.start_sample + offset, sample_count)
                mix_file.seek((segment.start_sample + offset) * SAMPLE_SIZE_BYTES)
                mix_file.write((mix + take * gains).astype(np.float32).tobytes())


def compute_fade_gains(
    segment: AudioSegment, offset: int, sample_count: int
) -> NDArray[np.float32]:
    """Return a column of raised-cosine gains, for `sample_count` samples from `offset`."""
    indexes = np.arange(offset, offset + sample_count)
    fade_in_progress = indexes / segment.fade_in_sample_count
    fade_out_progress = (segment.sample_count - 1 - indexes) / segment.fade_out_sample_count
    progress = np.minimum(fade_in_progress, fade_out_progress).clip(max=1).astype(np.float32)
    gains: NDArray[np.float32] = np.sin(progress * np.pi / 2) ** 2
    return gains[:, None]


def read_samples(file: BinaryIO, start_sample: int, sample_count: int) -> NDArray[np.float32]:
    file.seek(start_sample * SAMPLE_SIZE_BYTES)
    return np.frombuffer(file.read(sample_count * SAMPLE_SIZE_BYTES), np.float32).reshape(-1, 2)
