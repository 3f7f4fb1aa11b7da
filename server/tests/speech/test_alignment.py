import pytest

from takelark.speech.alignment import Aligner, Candidate
from takelark.speech.audio import TimeRange, decode_audio, get_duration_ms, slice_samples
from takelark.speech.voice_activity import Utterance
from tests.fixtures.speech import CLIP_DIRECTORY, join_text

SPOKEN_TEXT = "our little shop sells fresh bread and coffee every morning"


@pytest.fixture(scope="module")
def samples():
    return decode_audio(CLIP_DIRECTORY / "scottish.m4a")


def build_slots(text):
    return [[Candidate([token])] for token in text.split()]


def align_range(samples, end_ms, slots):
    time_range = TimeRange(0, end_ms)
    return Aligner().align_slots(samples, Utterance(time_range, [time_range]), slots)


def test_audio_outweighs_the_preference_for_a_candidate(samples):
    slots = build_slots(SPOKEN_TEXT)
    slots[2] = [Candidate(["shop"], penalty=20), Candidate(["bakery"])]

    assert join_text(align_range(samples, get_duration_ms(samples), slots)) == SPOKEN_TEXT


def test_ending_invented_for_a_truncated_file_is_dropped(samples):
    truncated = slice_samples(samples, TimeRange(0, 2280))

    tokens = align_range(truncated, 2280, build_slots("our little shop sells fresh bread to cafes"))

    assert join_text(tokens) == "our little shop sells fresh bread"


def test_failed_alignment_spreads_the_tokens_over_the_utterance(samples):
    tokens = align_range(samples, 500, build_slots(SPOKEN_TEXT))

    assert join_text(tokens) == SPOKEN_TEXT
    assert (tokens[0].start_ms, tokens[-1].end_ms) == (0, 500)
