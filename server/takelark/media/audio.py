"""Renders the sound of a whole Timeline. AAC encoded per chunk would drift at every join."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

import numpy as np
from numpy.typing import NDArray

from takelark.media.encoding import AAC_ARGUMENTS, NO_METADATA_ARGUMENTS
from takelark.media.ffmpeg import Arguments, build_input_arguments, run_ffmpeg
from takelark.media.info import MediaInfo
from takelark.media.loudness import (
    AUDIO_SYNC_FILTER,
    MIN_SPEECH_LOUDNESS_LUFS,
    SAMPLE_RATE,
    TARGET_LOUDNESS_LUFS,
    build_gain_filter,
    get_take_gain_db,
    measure_levels,
)
from takelark.media.sources import SourceFiles
from takelark.media.timeline import FRAME_RATE, Timeline

SAMPLES_PER_FRAME = SAMPLE_RATE // FRAME_RATE
# Two channels of 32-bit floats.
SAMPLE_SIZE_BYTES = 8
PCM_ARGUMENTS: Arguments = ("-f", "f32le", "-ar", SAMPLE_RATE, "-ac", 2)
FADE_GAINS = np.linspace(0, 1, SAMPLE_RATE * 5 // 1000, dtype=np.float32)[:, None]
# The encoder prepends this much silence, and the platforms reject the edit list that would hide it.
# Omitting as many samples from the start keeps the sound in sync.
AAC_DELAY_SAMPLE_COUNT = 1024
LOUDNESS_TOLERANCE_LU = 0.3
MAX_CORRECTION_DB = 12
MAX_MEASUREMENT_COUNT = 3
AUDIO_TIMEOUT_SECONDS = 10 * 60


@dataclass(frozen=True)
class AudioSegment:
    asset_id: str
    source_start_sample: int
    start_sample: int
    sample_count: int

    @property
    def source_end_sample(self) -> int:
        return self.source_start_sample + self.sample_count


@dataclass(frozen=True)
class AudioPlan:
    sample_count: int
    segments: tuple[AudioSegment, ...]


def plan_audio(timeline: Timeline) -> AudioPlan:
    """Merge clips that are contiguous in their source, so that only real cuts are faded."""
    segments: list[AudioSegment] = []
    start_sample = 0
    for clip in timeline.clips:
        omitted_count = 0 if segments else AAC_DELAY_SAMPLE_COUNT
        source_start_sample = clip.source_start_frame * SAMPLES_PER_FRAME + omitted_count
        sample_count = clip.frame_count * SAMPLES_PER_FRAME - omitted_count
        last = segments[-1] if segments else None
        if last and (last.asset_id, last.source_end_sample) == (clip.asset_id, source_start_sample):
            segments[-1] = replace(last, sample_count=last.sample_count + sample_count)
        else:
            segments.append(
                AudioSegment(clip.asset_id, source_start_sample, start_sample, sample_count)
            )
        start_sample += sample_count
    total_sample_count = timeline.frame_count * SAMPLES_PER_FRAME - AAC_DELAY_SAMPLE_COUNT
    return AudioPlan(total_sample_count, tuple(segments))


def encode_audio(plan: AudioPlan, sources: SourceFiles, output_path: Path) -> None:
    """Write `plan` as AAC in MP4, at the target loudness."""
    with TemporaryDirectory(dir=output_path.parent) as directory_name:
        mix_path, take_path = Path(directory_name, "mix.pcm"), Path(directory_name, "take.pcm")
        with mix_path.open("wb") as mix_file:
            mix_file.truncate(plan.sample_count * SAMPLE_SIZE_BYTES)
            for asset_id, info in sources.infos.items():
                segments = [segment for segment in plan.segments if segment.asset_id == asset_id]
                if segments and info.has_audio:
                    end_sample = max(segment.source_end_sample for segment in segments)
                    decode_take(sources.fetch_file(asset_id), info, end_sample, take_path)
                    copy_segments(take_path, segments, mix_file)
        mix_arguments = [*PCM_ARGUMENTS, "-i", f"file:{mix_path}"]
        run_ffmpeg(
            [
                *(*mix_arguments, "-af", build_gain_filter(find_correction_db(mix_arguments))),
                *(*AAC_ARGUMENTS, *NO_METADATA_ARGUMENTS, "-use_editlist", 0),
                *("-f", "mp4", f"file:{output_path}"),
            ],
            timeout_seconds=AUDIO_TIMEOUT_SECONDS,
        )


def decode_take(source_path: Path, info: MediaInfo, sample_count: int, output_path: Path) -> None:
    """Write exactly the first `sample_count` samples, at the same loudness as every other take."""
    gain_db = get_take_gain_db(info) or 0
    filters = (
        f"{AUDIO_SYNC_FILTER},volume={gain_db:.2f}dB,"
        f"apad=whole_len={sample_count},atrim=end_sample={sample_count}"
    )
    run_ffmpeg(
        [
            *(*build_input_arguments(source_path), "-map", f"0:{info.audio_stream_index}"),
            *("-af", filters, *PCM_ARGUMENTS, f"file:{output_path}"),
        ],
        timeout_seconds=AUDIO_TIMEOUT_SECONDS,
    )


def copy_segments(take_path: Path, segments: Sequence[AudioSegment], mix_file: BinaryIO) -> None:
    """Copy each segment a second at a time, with a fade at both ends to prevent a click."""
    fade_length = len(FADE_GAINS)
    with take_path.open("rb") as take_file:
        for segment in segments:
            take_file.seek(segment.source_start_sample * SAMPLE_SIZE_BYTES)
            mix_file.seek(segment.start_sample * SAMPLE_SIZE_BYTES)
            mix_file.write((read_samples(take_file, fade_length) * FADE_GAINS).tobytes())
            for remaining_count in range(segment.sample_count - 2 * fade_length, 0, -SAMPLE_RATE):
                mix_file.write(read_samples(take_file, min(remaining_count, SAMPLE_RATE)).tobytes())
            mix_file.write((read_samples(take_file, fade_length) * FADE_GAINS[::-1]).tobytes())


def read_samples(file: BinaryIO, sample_count: int) -> NDArray[np.float32]:
    return np.frombuffer(file.read(sample_count * SAMPLE_SIZE_BYTES), np.float32).reshape(-1, 2)


def find_correction_db(mix_arguments: Arguments) -> float:
    """Return the gain that meets the target. The limiter lowers loudness, so it is iterated."""
    gain_db = 0.0
    for _ in range(MAX_MEASUREMENT_COUNT):
        loudness_lufs = measure_levels(mix_arguments, build_gain_filter(gain_db)).loudness_lufs
        if loudness_lufs < MIN_SPEECH_LOUDNESS_LUFS:
            break
        error_lu = TARGET_LOUDNESS_LUFS - loudness_lufs
        gain_db = min(MAX_CORRECTION_DB, gain_db + error_lu)
        if abs(error_lu) <= LOUDNESS_TOLERANCE_LU:
            break
    return gain_db
