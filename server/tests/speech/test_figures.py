import pytest

from takelark.speech.alignment import Aligner, Candidate
from takelark.speech.audio import TimeRange, decode_audio, get_duration_ms
from takelark.speech.figures import list_confusable_figures, verify_figures
from takelark.speech.voice_activity import Utterance
from tests.fixtures.speech import CLIP_DIRECTORY


def verify_price(price, is_written):
    """The clip says "Coffee is three fifteen all morning"."""
    samples = decode_audio(CLIP_DIRECTORY / "fifteen.m4a")
    time_range = TimeRange(0, get_duration_ms(samples))
    utterance = Utterance(time_range, [time_range])
    aligner = Aligner()
    candidate = Candidate(f"Coffee is {price} all morning".split(), is_written=is_written)
    tokens = aligner.align_slots(samples, utterance, [[candidate]])
    return verify_figures(aligner, samples, utterance, tokens)[2]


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

    assert (token.text, token.is_unconfirmed_figure) == ("$3.15", False)


def test_script_figure_that_the_audio_contradicts_is_replaced_and_marked():
    token = verify_price("$3.50", is_written=True)

    assert (token.text, token.is_unconfirmed_figure) == ("$3.15", True)


def test_recognized_figure_that_the_audio_contradicts_is_only_marked():
    token = verify_price("$3.50", is_written=False)

    assert (token.text, token.is_unconfirmed_figure) == ("$3.50", True)
