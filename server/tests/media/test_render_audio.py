import numpy as np
import pytest

from takelark.media.audio_plan import SPEECH_FADE_MS
from takelark.media.probe import probe_file
from tests.fixtures.media import build_footage, generate_solid_video, read_header, read_samples


def generate_tone(path, amplitude):
    audio_source = f"aevalsrc='{amplitude}*sin(2*PI*217*t)':duration=3"
    return generate_solid_video(path, "gray", audio_source=audio_source, seconds=3)


def measure_level_db(samples):
    return 10 * np.log10(np.mean(samples**2))


def get_largest_tone_step(samples):
    return np.abs(samples).max() * 2 * np.pi * 217 / 48_000


@pytest.fixture
def tone_clips(tmp_path):
    source = generate_tone(tmp_path / "a.mp4", 0.3)
    return [build_footage(source, start, 2) for start in range(0, 77, 7)]


def test_cuts_in_a_steady_tone_do_not_click(render_video, tone_clips):
    samples = read_samples(render_video(tone_clips))

    assert 0 < np.abs(np.diff(samples)).max() < 1.5 * get_largest_tone_step(samples)


def test_audio_and_video_are_equally_long(render_video, tone_clips):
    video, audio = read_header(render_video(tone_clips))["streams"]

    assert float(audio["duration"]) == pytest.approx(float(video["duration"]), abs=0.001)


def test_contiguous_clips_are_not_faded(render_video, tmp_path):
    source = generate_tone(tmp_path / "a.mp4", 0.3)
    expected = read_samples(render_video([build_footage(source, 0, 4)]))

    samples = read_samples(render_video([build_footage(source, 0, 2), build_footage(source, 2, 2)]))

    assert np.array_equal(samples, expected)


def test_audio_offsets_remove_sound_inside_the_frames(render_video, tmp_path):
    source = generate_tone(tmp_path / "a.mp4", "if(between(t,0.985,2.015),0.5,0.05)")
    clips = [
        build_footage(source, 15, 15, audio_end_offset_ms=-16),
        build_footage(source, 60, 15, audio_start_offset_ms=16),
    ]

    samples = np.abs(read_samples(render_video(clips)))

    assert samples.max() == pytest.approx(samples[4_800:9_600].max(), rel=0.2)


def test_audio_offsets_play_sound_outside_the_frames_in_sync(render_video, tmp_path):
    silence = generate_solid_video(tmp_path / "a.mp4", "gray")
    source = generate_tone(tmp_path / "b.mp4", 0.3)
    clip = build_footage(source, 30, 15, audio_start_offset_ms=-16, audio_end_offset_ms=16)

    path = render_video([build_footage(silence, 0, 3), clip, build_footage(silence, 0, 3)])

    samples = np.abs(read_samples(path))
    audible_times_ms = np.flatnonzero(samples > samples.max() / 2) / 48
    expected_times_ms = [100 - 16 + SPEECH_FADE_MS / 2, 600 + 16 - SPEECH_FADE_MS / 2]
    assert audible_times_ms[[0, -1]] == pytest.approx(expected_times_ms, abs=2.5)


def test_overlapping_sound_does_not_click(render_video, tone_clips):
    offsets = {"audio_start_offset_ms": -5, "audio_end_offset_ms": 5}

    samples = read_samples(render_video([{**clip, **offsets} for clip in tone_clips]))

    assert 0 < np.abs(np.diff(samples)).max() < 1.5 * get_largest_tone_step(samples)


def test_quiet_part_of_a_loud_take_reaches_the_target_loudness(render_video, tmp_path):
    source = generate_tone(tmp_path / "a.mp4", "if(lt(t,1.5),0.04,0.1)")

    path = render_video([build_footage(source, 0, 30)])

    assert probe_file(path).loudness_lufs == pytest.approx(-14, abs=0.5)


def test_takes_are_matched_in_loudness(render_video, tmp_path):
    takes = generate_tone(tmp_path / "a.mp4", 0.02), generate_tone(tmp_path / "b.mp4", 0.7)

    first, second = np.array_split(
        read_samples(render_video([build_footage(take, 0, 10) for take in takes])), 2
    )

    assert measure_level_db(first) == pytest.approx(measure_level_db(second), abs=1)


def test_loud_cut_part_does_not_lower_its_take(render_video, tmp_path):
    takes = (
        generate_tone(tmp_path / "a.mp4", 0.1),
        generate_tone(tmp_path / "b.mp4", "if(lt(t,1.5),0.1,0.7)"),
    )

    first, second = np.array_split(
        read_samples(render_video([build_footage(take, 0, 36) for take in takes])), 2
    )

    assert measure_level_db(first) == pytest.approx(measure_level_db(second), abs=1)


def test_room_noise_is_not_amplified(render_video, tmp_path):
    path = render_video([build_footage(generate_tone(tmp_path / "a.mp4", 0.002), 0, 15)])

    assert probe_file(path).audio_peak_db < -50


def test_broll_is_muted(render_video, numbered_video):
    broll = build_footage(numbered_video, 0, 5, start_frame=0)

    assert np.abs(read_samples(render_video(broll=[broll], frame_count=5))).max() == 0
