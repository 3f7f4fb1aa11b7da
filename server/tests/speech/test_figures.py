from dataclasses import replace
from functools import partial

import pytest

from takelark.speech.alignment import Aligner
from takelark.speech.figures import list_confusable_figures, verify_figures
from takelark.speech.phrase_scores import PhraseScorer
from takelark.speech.slots import create_fixed_slots
from tests.fixtures.speech import build_recognized_tokens, load_clip, recognize_clip


def verify_price(price, is_written):
    """The clip says "Coffee is three fifteen all morning"."""
    utterance = recognize_clip("fifteen")
    align_slots = partial(Aligner().align_slots, load_clip("fifteen"), utterance)
    tokens = build_recognized_tokens(f"Coffee is {price} all morning")
    tokens[2] = replace(tokens[2], is_written=is_written)
    timed_tokens = align_slots(create_fixed_slots(tokens))
    return verify_figures(timed_tokens, PhraseScorer(utterance.audio), align_slots)[2]


@pytest.mark.parametrize(
    ("token", "expected"),
    [
        ("15", ["50"]),
        ("$15.30,", ["$50.30,", "$15.13,"]),
        ("40,000", ["14,000"]),
        ("sixty.", ["sixteen."]),
        ("1500", []),
        ("fifty-five", []),
        ("20%", []),
    ],
)
def test_teens_and_tens_are_confusable(token, expected):
    assert list_confusable_figures(token) == expected


def test_figure_that_fits_the_audio_is_confirmed():
    token = verify_price("$3.15", is_written=True)

    assert (token.text, token.is_doubtful_figure) == ("$3.15", False)


def test_script_figure_that_the_audio_contradicts_is_replaced_and_marked():
    token = verify_price("$3.50", is_written=True)

    assert (token.text, token.is_doubtful_figure) == ("$3.15", True)


def test_recognized_figure_that_the_audio_contradicts_is_only_marked():
    token = verify_price("$3.50", is_written=False)

    assert (token.text, token.is_doubtful_figure) == ("$3.50", True)
