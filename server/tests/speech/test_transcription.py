"""Runs the real recognisers on synthetic speech."""

import json
from itertools import pairwise
from pathlib import Path

import numpy as np
import pytest

import dev.demo
from benchmarks.speech.cut_rendering import build_timelines, list_kept_words, render_samples
from benchmarks.speech.scoring import normalize_words
from benchmarks.speech.signals import (
    NOISE_SOURCES,
    add_noise,
    generate_noise,
    join_with_pauses,
    write_video,
)
from takelark.speech.settings import SpeechSettings
from takelark.speech.transcript import build_transcript
from takelark.speech.transcription import transcribe_file, transcribe_samples
from takelark.speech.voice_activity import detect_voice
from tests.fixtures.media import generate_solid_video
from tests.fixtures.speech import get_cut_text, get_kept_text, join_text, load_clip

DEMO_DIRECTORY = Path(dev.demo.__file__).parent
TAKE_PATH = DEMO_DIRECTORY / "media" / "take.mp4"
SCRIPT_LINES = json.loads((DEMO_DIRECTORY / "content.json").read_text())["scriptLines"]
SCRIPT = "\n".join(SCRIPT_LINES)
PRICE_LINE = "Loaves are $4.50 until 11"
SCOTTISH_LINE = "Our little shop sells fresh bread and coffee every morning."


def transcribe_audio(samples, script="", vocabulary=()):
    return transcribe_samples(samples, script, vocabulary, SpeechSettings())


def list_spoken_words(words):
    return normalize_words(word.text for word in words)


def transcribe_render(transcript, deletion):
    [timeline] = build_timelines(transcript, [deletion])
    return list_spoken_words(transcribe_audio(render_samples(timeline)))


@pytest.fixture(scope="module")
def take_transcript():
    return build_transcript([("take", transcribe_file(TAKE_PATH, SCRIPT))], SCRIPT)


@pytest.fixture(scope="module")
def price_words():
    return transcribe_audio(load_clip("price"), PRICE_LINE)


@pytest.fixture(scope="module")
def changed_figure_words():
    return transcribe_audio(load_clip("fifty"), "We sell 15 cakes a day.")


class TestScript:
    def test_captions_have_the_spelling_of_the_script(self, take_transcript):
        assert get_kept_text(take_transcript) == " ".join(SCRIPT_LINES)

    def test_abandoned_phrase_is_transcribed_and_cut(self, take_transcript):
        assert get_cut_text(take_transcript, "false_start") == "On day one we feed the"

    def test_words_do_not_overlap(self, take_transcript):
        assert all(left.end_ms <= right.start_ms for left, right in pairwise(take_transcript))

    def test_figures_are_captioned_as_written(self, price_words):
        assert join_text(price_words) == PRICE_LINE

    def test_price_is_timed_over_all_its_spoken_words(self, price_words):
        assert price_words[2].end_ms - price_words[2].start_ms > 900

    def test_spoken_fifty_is_not_captioned_as_the_scripts_15(self, changed_figure_words):
        assert changed_figure_words[2].text in ("fifty", "50")

    def test_only_the_changed_figure_is_uncertain(self, changed_figure_words):
        uncertain_words = [word for word in changed_figure_words if word.is_uncertain]

        assert uncertain_words == [changed_figure_words[2]]

    def test_deviation_is_captioned_as_said(self):
        words = transcribe_audio(load_clip("scottish"), SCOTTISH_LINE.replace("coffee", "muffins"))

        assert join_text(words) == SCOTTISH_LINE

    def test_similar_word_is_captioned_as_said(self):
        words = transcribe_audio(load_clip("scottish"), SCOTTISH_LINE.replace("morning", "evening"))

        assert join_text(words) == SCOTTISH_LINE

    def test_skipped_line_is_not_captioned(self):
        words = transcribe_audio(load_clip("price"), f"Good morning!\n{PRICE_LINE}\nSee you soon.")

        assert join_text(words) == PRICE_LINE

    def test_ad_lib_is_captioned(self):
        assert "bread and coffee" in join_text(transcribe_audio(load_clip("scottish"), SCRIPT))

    def test_filler_is_marked(self):
        words = transcribe_audio(load_clip("filler"), "We open at 7 in the morning.")

        assert [index for index, word in enumerate(words) if word.is_filler] == [3]

    def test_brand_name_is_spelled_without_a_script(self):
        assert "Brytewell" in join_text(transcribe_audio(load_clip("brand"), "", ["Brytewell"]))

    def test_common_word_that_sounds_like_a_short_name_is_kept(self):
        assert "bread" in join_text(transcribe_audio(load_clip("scottish"), "", ["Bred"]))


class TestLanguage:
    @pytest.mark.parametrize("name", NOISE_SOURCES)
    def test_noise_gives_no_words(self, name):
        assert (
            transcribe_audio(generate_noise(name, duration_ms=20_000, level_db=-30), SCRIPT) == []
        )

    @pytest.mark.parametrize("script", ["", SCRIPT], ids=["no script", "script"])
    def test_another_language_gives_no_words(self, script):
        assert transcribe_audio(load_clip("german"), script) == []

    def test_english_beside_another_language_is_captioned_alone(self):
        clips = [load_clip(name) for name in ("german", "scottish", "german")]

        words = transcribe_audio(join_with_pauses(clips, pause_ms=1500))

        assert join_text(words) == f"_ {SCOTTISH_LINE} _"

    @pytest.mark.parametrize("sample_count", [0, 1, 600, 16_000])
    def test_silence_gives_no_words(self, sample_count):
        assert transcribe_audio(np.zeros(sample_count, dtype=np.float32)) == []

    def test_video_without_an_audio_track_gives_no_words(self, tmp_path):
        assert transcribe_file(generate_solid_video(tmp_path / "silent.mp4", "gray")) == []

    def test_accented_english_in_noise_is_captioned(self):
        samples = add_noise(load_clip("scottish"), "pink noise", snr_db=10)

        assert "every morning" in join_text(transcribe_audio(samples))


class TestVoiceDetection:
    def test_result_does_not_depend_on_the_previous_file(self):
        samples = add_noise(load_clip("scottish"), "pink noise", snr_db=0)
        detect_voice(load_clip("german"))
        expected = detect_voice(samples)

        detect_voice(generate_noise("machine", duration_ms=5000, level_db=-30))

        assert detect_voice(samples) == expected

    def test_loud_knock_does_not_hide_quiet_speech(self):
        speech = add_noise(load_clip("scottish"), "brown noise", snr_db=0) / 20
        knock = np.sin(np.arange(800, dtype=np.float32) / 30)

        voice_ranges = detect_voice(np.concatenate([speech, knock]))

        assert sum(voice.duration_ms for voice in voice_ranges) > 2500


class TestCuts:
    def test_word_times_follow_a_delayed_audio_track(self, price_words, tmp_path):
        path = write_video(load_clip("price"), tmp_path / "take.mp4", audio_delay_ms=500)

        words = transcribe_file(path, PRICE_LINE)

        assert words[2].start_ms == pytest.approx(price_words[2].start_ms + 500, abs=50)

    def test_rendered_audio_has_exactly_the_kept_words(self, tmp_path):
        path = write_video(load_clip("scottish"), tmp_path / "take.mp4")
        transcript = build_transcript([(str(path), transcribe_file(path, SCOTTISH_LINE))], "")
        deletion = {word.id for word in transcript if word.text in ("bread", "and")}

        rendered_words = transcribe_render(transcript, deletion)

        assert rendered_words == list_spoken_words(list_kept_words(transcript, deletion))

    def test_rendered_auto_cut_has_no_fragment_of_the_false_start(self, take_transcript):
        transcript = [w.model_copy(update={"asset_id": str(TAKE_PATH)}) for w in take_transcript]
        deletion = {word.id for word in transcript if word.script_line_index != 1}

        rendered_words = transcribe_render(transcript, deletion)

        assert rendered_words == list_spoken_words(list_kept_words(transcript, deletion))
