"""The clip says "Our little shop sells fresh bread and coffee every morning"."""

import pytest

from takelark.speech.alignment import Aligner
from takelark.speech.phrase_scores import PhraseScorer
from takelark.speech.rescoring import rescore_slots
from takelark.speech.slots import create_fixed_slots, create_written_candidate
from tests.fixtures.speech import build_recognized_tokens, recognize_clip

SLOT_INDEX = 7


@pytest.fixture(scope="module")
def decoder():
    return Aligner().decoder


def get_advantage(decoder, recognized, written, confidence=1):
    """Returns by how much `written` is preferred to `recognized` in the position of "coffee"."""
    text = f"Our little shop sells fresh bread and {recognized} every morning."
    slots = create_fixed_slots(build_recognized_tokens(text, confidence))
    slots[SLOT_INDEX].append(create_written_candidate([written]))
    scorer = PhraseScorer(recognize_clip("scottish").audio)
    recognized_candidate, written_candidate = rescore_slots(slots, scorer, decoder)[SLOT_INDEX]
    return recognized_candidate.penalty - written_candidate.penalty


def test_script_word_that_was_said_is_preferred(decoder):
    assert get_advantage(decoder, recognized="toffee", written="coffee") > 0


def test_script_word_that_was_not_said_is_not_preferred(decoder):
    assert get_advantage(decoder, recognized="coffee", written="tea") < 0


def test_long_token_is_not_preferred_for_its_length(decoder):
    assert get_advantage(decoder, recognized="coffee", written="Sooooooooooooooooooooooooooooo") < 0


def test_unusual_spelling_of_the_same_sounds_is_preferred(decoder):
    assert get_advantage(decoder, recognized="coffee", written="Kawfee") > 0


def test_low_confidence_favors_the_script(decoder):
    certain_advantage = get_advantage(decoder, "coffee", "toffee", confidence=1)

    assert get_advantage(decoder, "coffee", "toffee", confidence=0.5) > certain_advantage
