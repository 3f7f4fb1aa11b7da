"""Measures loudness (EBU R128) and derives the gain that brings a take to the target."""

import re
from dataclasses import dataclass

from takelark.media.ffmpeg import Arguments, run_ffmpeg
from takelark.media.info import MediaInfo

SAMPLE_RATE = 48_000
TARGET_LOUDNESS_LUFS = -14.0
# Anything quieter is room noise, which must not be raised to the level of speech.
MIN_SPEECH_LOUDNESS_LUFS = -50.0
SILENCE_PEAK_DB = -91.0
SILENCE_LOUDNESS_LUFS = -70.0
MEASURE_TIMEOUT_SECONDS = 120

# Places every sample at its timestamp, so a track that starts late or has gaps stays in sync.
AUDIO_SYNC_FILTER = (
    f"aresample={SAMPLE_RATE}:async=1:min_hard_comp=0.01:first_pts=0,"
    "aformat=sample_fmts=flt:channel_layouts=stereo"
)


@dataclass(frozen=True)
class AudioLevels:
    peak_db: float
    loudness_lufs: float


def measure_levels(input_arguments: Arguments, audio_filter: str = "anull") -> AudioLevels:
    """Measure the audio stream that `input_arguments` selects, after `audio_filter`."""
    filters = f"{audio_filter},volumedetect,ebur128=framelog=verbose"
    log = run_ffmpeg(
        [*input_arguments, "-af", filters, "-f", "null", "-"],
        timeout_seconds=MEASURE_TIMEOUT_SECONDS,
        log_level="info",
    ).stderr.decode(errors="replace")
    # A track without samples logs no summary.
    peaks = re.findall(r"max_volume: (-?\d+\.\d) dB", log) or [SILENCE_PEAK_DB]
    loudnesses = re.findall(r"I: +(-?\d+\.\d) LUFS", log) or [SILENCE_LOUDNESS_LUFS]
    return AudioLevels(peak_db=float(peaks[-1]), loudness_lufs=float(loudnesses[-1]))


def get_speech_gain_db(loudness_lufs: float | None) -> float | None:
    """Return the gain that brings `loudness_lufs` to the target, or None for room noise."""
    if loudness_lufs is None or loudness_lufs < MIN_SPEECH_LOUDNESS_LUFS:
        return None
    return TARGET_LOUDNESS_LUFS - loudness_lufs


def get_take_gain_db(info: MediaInfo) -> float:
    """Return the gain that brings the whole take to the target. Room noise gets none."""
    return get_speech_gain_db(info.loudness_lufs) or 0


def build_gain_filter(gain_db: float) -> str:
    """Apply `gain_db` and limit peaks to -1.9 dBFS, without changing the sample count."""
    return f"volume={gain_db:.2f}dB,alimiter=limit=0.8:level=0:latency=1"
