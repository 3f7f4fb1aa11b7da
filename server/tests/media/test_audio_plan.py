from takelark.media.audio_plan import plan_audio
from tests.fixtures.media import build_footage, build_timeline


def test_sound_stays_inside_the_track():
    clip = build_footage("take", 30, 30, audio_start_offset_ms=-33, audio_end_offset_ms=33)

    plan = plan_audio(build_timeline([clip]))

    [segment] = plan.segments
    assert (segment.start_sample, segment.sample_count) == (0, plan.sample_count)


def test_sound_does_not_start_before_its_source():
    clips = [build_footage("a", 0, 30), build_footage("b", 0, 30, audio_start_offset_ms=-33)]

    _, segment = plan_audio(build_timeline(clips)).segments

    assert segment.source_start_sample == 0


def test_clip_whose_offsets_leave_no_sound_has_no_segment():
    clip = build_footage("take", 30, 1, audio_start_offset_ms=20, audio_end_offset_ms=-20)

    assert plan_audio(build_timeline([clip])).segments == ()


def test_sound_is_cut_between_clips_with_contiguous_frames():
    clips = [
        build_footage("take", 0, 30, audio_end_offset_ms=-15),
        build_footage("take", 30, 30, audio_start_offset_ms=15),
    ]

    first, second = plan_audio(build_timeline(clips)).segments

    assert (first.source_end_sample, second.source_start_sample) == (985 * 48, 1015 * 48)
