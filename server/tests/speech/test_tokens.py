import pytest

from takelark.speech.numbers import compare_numbers
from takelark.speech.script import parse_script
from takelark.speech.spoken_forms import list_spoken_forms
from takelark.speech.tokens import is_filler, split_tokens


@pytest.mark.parametrize(
    ("token", "expected"),
    [
        ("$4.50", "four fifty"),
        ("$4.50", "four dollars and fifty cents"),
        ("£0.99", "ninety nine pence"),
        ("$1", "a dollar"),
        ("$2.5m", "two point five million dollars"),
        ("20%", "twenty percent"),
        ("7:05", "seven oh five"),
        ("1998", "nineteen ninety eight"),
        ("1,200", "twelve hundred"),
        ("23rd", "twenty third"),
        ("90s", "nineties"),
        ("3-5", "three to five"),
        ("½", "a half"),
        ("500g", "five hundred grams"),
        ("&", "and"),
        ("Café", "cafe"),
        ("bread.com", "bread dot com"),
    ],
)
def test_token_has_its_spoken_form(token, expected):
    assert expected in list_spoken_forms(token)


@pytest.mark.parametrize(
    ("recognized", "written", "expected"),
    [
        ("fifteen", "15", "equal"),
        ("four fifty", "$4.50", "equal"),
        ("fifty", "15", "different"),
        ("twenty five", "20", "different"),
        ("three fifteen", "$3.50", "different"),
        ("fifty four", "$4.50", "different"),
        ("twenty", "25", "ambiguous"),
    ],
)
def test_spoken_number_is_compared_with_the_written_one(recognized, written, expected):
    assert compare_numbers(recognized.split(), [written]) == expected


def test_text_that_is_not_spoken_is_dropped():
    assert split_tokens("• **Fresh** bread 🍞 — today") == ["Fresh", "bread", "today"]


@pytest.mark.parametrize("token", ["um", "Uh,", "ah", "erm", "Hmm."])
def test_hesitation_is_a_filler(token):
    assert is_filler(token)


@pytest.mark.parametrize("token", ["ER", "umbrella", "like", "a"])
def test_word_is_no_filler(token):
    assert not is_filler(token)


def test_list_marker_is_not_part_of_the_script():
    assert parse_script("1. Mix\n2) Fold").tokens == ["Mix", "Fold"]


def test_abbreviation_ends_no_script_sentence():
    script = parse_script("Ask Dr. Lee today. She knows.")

    assert [sentence.start_index for sentence in script.sentence_by_token_index] == [0] * 4 + [
        4
    ] * 2
