"""Renders the sound of a whole Timeline. AAC encoded per chunk would drift at every join."""

from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from takelark.media.audio_plan import AudioPlan, AudioSegment
from takelark.media.encoding import AAC_ARGUMENTS, NO_METADATA_ARGUMENTS
from takelark.media.ffmpeg import Arguments, build_input_arguments, run_ffmpeg
from takelark.media.info import MediaInfo
from takelark.media.loudness import (
    AUDIO_SYNC_FILTER,
    MIN_SPEECH_LOUDNESS_LUFS,
    SAMPLE_RATE,
    TARGET_LOUDNESS_LUFS,
    build_gain_filter,
    get_speech_gain_db,
    get_take_gain_db,
    measure_levels,
)
from takelark.media.mixing import (
    PCM_ARGUMENTS,
    build_pcm_input_arguments,
    concatenate_segments,
    mix_segments,
    write_silence,
)
from takelark.media.sources import SourceFiles

# The loudness of a shorter excerpt depends on its words more than on the take's level.
MIN_MEASURED_SAMPLE_COUNT = SAMPLE_RATE
LOUDNESS_TOLERANCE_LU = 0.3
MAX_CORRECTION_DB = 12
MAX_MEASUREMENT_COUNT = 3
AUDIO_TIMEOUT_SECONDS = 10 * 60


def encode_audio(plan: AudioPlan, sources: SourceFiles, output_path: Path) -> None:
    """Write `plan` as AAC in MP4, at the target loudness."""
    with TemporaryDirectory(dir=output_path.parent) as directory_name:
        mix_path, take_path = Path(directory_name, "mix.pcm"), Path(directory_name, "take.pcm")
        write_silence(mix_path, plan.sample_count)
        for asset_id, info in sources.infos.items():
            segments = [segment for segment in plan.segments if segment.asset_id == asset_id]
            if segments and info.has_audio:
                end_sample = max(segment.source_end_sample for segment in segments)
                decode_take(sources.fetch_file(asset_id), info, end_sample, take_path)
                gain_db = find_take_gain_db(take_path, info, segments)
                mix_segments(take_path, segments, mix_path, gain_db)
        mix_arguments = build_pcm_input_arguments(mix_path)
        run_ffmpeg(
            [
                *(*mix_arguments, "-af", build_gain_filter(find_correction_db(mix_arguments))),
                *(*AAC_ARGUMENTS, *NO_METADATA_ARGUMENTS, "-use_editlist", 0),
                *("-f", "mp4", f"file:{output_path}"),
            ],
            timeout_seconds=AUDIO_TIMEOUT_SECONDS,
        )


def decode_take(source_path: Path, info: MediaInfo, sample_count: int, output_path: Path) -> None:
    """Write exactly the first `sample_count` samples."""
    filters = f"{AUDIO_SYNC_FILTER},apad=whole_len={sample_count},atrim=end_sample={sample_count}"
    run_ffmpeg(
        [
            *(*build_input_arguments(source_path), "-map", f"0:{info.audio_stream_index}"),
            *("-af", filters, *PCM_ARGUMENTS, f"file:{output_path}"),
        ],
        timeout_seconds=AUDIO_TIMEOUT_SECONDS,
    )


def find_take_gain_db(take_path: Path, info: MediaInfo, segments: Sequence[AudioSegment]) -> float:
    """Return the gain that brings `segments` to the target, however loud the cut parts are."""
    if sum(segment.sample_count for segment in segments) < MIN_MEASURED_SAMPLE_COUNT:
        return get_take_gain_db(info)
    kept_path = take_path.with_stem("kept")
    concatenate_segments(take_path, segments, kept_path)
    gain_db = get_speech_gain_db(measure_levels(build_pcm_input_arguments(kept_path)).loudness_lufs)
    return get_take_gain_db(info) if gain_db is None else gain_db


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
