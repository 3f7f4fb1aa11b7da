import numpy as np
import pytest

from benchmarks.speech.signals import generate_pause
from takelark.speech.alignment import Aligner
from takelark.speech.audio import TimeRange, get_duration_ms, slice_samples
from takelark.speech.slots import create_fixed_slots, create_written_candidate
from takelark.speech.voice_activity import Utterance
from tests.fixtures.speech import build_recognized_tokens, join_text, load_clip

SPOKEN_TEXT = "our little shop sells fresh bread and coffee every morning"


@pytest.fixture(scope="module")
def samples():
    return load_clip("scottish")


def build_slots(text):
    return create_fixed_slots(build_recognized_tokens(text))


def align_range(samples, end_ms, slots):
    time_range = TimeRange(0, end_ms)
    return Aligner().align_slots(samples, Utterance(time_range, [time_range]), slots)


def test_audio_outweighs_the_preference_for_a_candidate(samples):
    slots = build_slots(SPOKEN_TEXT)
    slots[2] = [
        create_written_candidate(["shop"], penalty=20),
        create_written_candidate(["bakery"]),
    ]

    assert join_text(align_range(samples, get_duration_ms(samples), slots)) == SPOKEN_TEXT


def test_large_penalty_outweighs_the_audio(samples):
    slots = build_slots(SPOKEN_TEXT)
    slots[2] = [create_written_candidate(["shop"], penalty=200), create_written_candidate(["ship"])]

    assert "little ship sells" in join_text(align_range(samples, get_duration_ms(samples), slots))


def test_false_start_that_was_written_once_is_timed_twice(samples):
    opening = align_range(samples, get_duration_ms(samples), build_slots(SPOKEN_TEXT))[:3]
    false_start = slice_samples(samples, TimeRange(0, opening[-1].end_ms))
    joined = np.concatenate([false_start, generate_pause(400), samples])

    tokens = align_range(joined, get_duration_ms(joined), build_slots(SPOKEN_TEXT))

    assert join_text(tokens) == f"our little shop {SPOKEN_TEXT}"


def test_ending_invented_for_a_truncated_file_is_dropped(samples):
    truncated = slice_samples(samples, TimeRange(0, 2280))

    tokens = align_range(truncated, 2280, build_slots("our little shop sells fresh bread to cafes"))

    assert join_text(tokens) == "our little shop sells fresh bread"


def test_failed_alignment_spreads_the_tokens_over_the_utterance(samples):
    tokens = align_range(samples, 500, build_slots(SPOKEN_TEXT))

    assert join_text(tokens) == SPOKEN_TEXT
    assert (tokens[0].start_ms, tokens[-1].end_ms) == (0, 500)
