"""Converts a Timeline's clips to the ranges of samples that play, and their fades."""

from collections.abc import Sequence
from dataclasses import dataclass

from takelark.media.loudness import SAMPLE_RATE
from takelark.media.timeline import FRAME_RATE, Clip, Timeline

SAMPLES_PER_FRAME = SAMPLE_RATE // FRAME_RATE
SAMPLES_PER_MS = SAMPLE_RATE // 1000
# Prevents a click.
DEFAULT_FADE_MS = 5
# For an edge with an audio offset. It attenuates the transition into the deleted word.
SPEECH_FADE_MS = 20
# The encoder prepends this much silence, and the platforms reject the edit list that would hide it.
# Omitting as many samples from the start keeps the sound in sync.
AAC_DELAY_SAMPLE_COUNT = 1024


@dataclass(frozen=True)
class AudioSegment:
    """The fades lie inside the segment. Adjacent segments may overlap."""

    asset_id: str
    source_start_sample: int
    start_sample: int
    sample_count: int
    fade_in_sample_count: int
    fade_out_sample_count: int

    @property
    def source_end_sample(self) -> int:
        return self.source_start_sample + self.sample_count


@dataclass(frozen=True)
class AudioPlan:
    sample_count: int
    segments: tuple[AudioSegment, ...]


def plan_audio(timeline: Timeline) -> AudioPlan:
    total_sample_count = timeline.frame_count * SAMPLES_PER_FRAME - AAC_DELAY_SAMPLE_COUNT
    segments = []
    start_frame = 0
    for clip in merge_contiguous_clips(timeline.clips):
        segment = create_segment(clip, start_frame, total_sample_count)
        if segment.sample_count > 0:
            segments.append(segment)
        start_frame += clip.frame_count
    return AudioPlan(total_sample_count, tuple(segments))


def merge_contiguous_clips(clips: Sequence[Clip]) -> list[Clip]:
    """Merge clips that continue each other's sound, so that only real cuts are faded."""
    merged_clips: list[Clip] = []
    for clip in clips:
        if merged_clips and is_contiguous(merged_clips[-1], clip):
            changes = {
                "frame_count": merged_clips[-1].frame_count + clip.frame_count,
                "audio_end_offset_ms": clip.audio_end_offset_ms,
            }
            merged_clips[-1] = merged_clips[-1].model_copy(update=changes)
        else:
            merged_clips.append(clip)
    return merged_clips


def is_contiguous(clip: Clip, next_clip: Clip) -> bool:
    return (
        clip.asset_id == next_clip.asset_id
        and clip.source_start_frame + clip.frame_count == next_clip.source_start_frame
        and clip.audio_end_offset_ms == next_clip.audio_start_offset_ms
    )


def create_segment(clip: Clip, start_frame: int, total_sample_count: int) -> AudioSegment:
    """Apply the audio offsets, as far as the source's start and the track's bounds allow."""
    picture_start_sample = start_frame * SAMPLES_PER_FRAME - AAC_DELAY_SAMPLE_COUNT
    picture_end_sample = picture_start_sample + clip.frame_count * SAMPLES_PER_FRAME
    # The position of the source's first sample in the track.
    origin_sample = picture_start_sample - clip.source_start_frame * SAMPLES_PER_FRAME
    start_offset = (clip.audio_start_offset_ms or 0) * SAMPLES_PER_MS
    end_offset = (clip.audio_end_offset_ms or 0) * SAMPLES_PER_MS
    start_sample = max(picture_start_sample + start_offset, origin_sample, 0)
    end_sample = min(picture_end_sample + end_offset, total_sample_count)
    return AudioSegment(
        asset_id=clip.asset_id,
        source_start_sample=start_sample - origin_sample,
        start_sample=start_sample,
        sample_count=end_sample - start_sample,
        fade_in_sample_count=count_fade_samples(clip.audio_start_offset_ms),
        fade_out_sample_count=count_fade_samples(clip.audio_end_offset_ms),
    )


def count_fade_samples(audio_offset_ms: int | None) -> int:
    return (DEFAULT_FADE_MS if audio_offset_ms is None else SPEECH_FADE_MS) * SAMPLES_PER_MS
