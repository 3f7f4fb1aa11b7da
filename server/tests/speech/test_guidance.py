import pytest

from takelark.speech.alignment import Aligner
from takelark.speech.guidance import build_slots
from takelark.speech.pronunciation import list_pronunciations
from takelark.speech.script import parse_script
from takelark.speech.vocabulary import offer_name
from tests.fixtures.speech import build_recognized_tokens


@pytest.fixture(scope="module")
def decoder():
    return Aligner().decoder


def build_utterance_slots(recognized_text, script=""):
    return build_slots([build_recognized_tokens(recognized_text)], parse_script(script))[0]


def get_offered_text(slots):
    """Returns the text with the owner's most probable phrase wherever one is offered."""
    candidates = (min(slot[1:] or slot, key=lambda candidate: candidate.penalty) for slot in slots)
    return " ".join(text for candidate in candidates for text in candidate.texts)


def list_offered_tokens(slots):
    return [text for slot in slots for candidate in slot for text in candidate.texts]


@pytest.mark.parametrize(
    ("recognized_text", "script"),
    [
        pytest.param("we love new york", "We LOVE New York!", id="capitals and punctuation"),
        pytest.param("loaves are four fifty until eleven", "Loaves are $4.50 until 11", id="price"),
        pytest.param("try our sour dough today", "Try our sourdough today.", id="compound"),
        pytest.param("we need the doe by hand", "We knead the dough by hand.", id="homophones"),
        pytest.param("enjoy.", "ENJOY!", id="line of one word"),
    ],
)
def test_script_text_is_offered(recognized_text, script):
    assert get_offered_text(build_utterance_slots(recognized_text, script)) == script


def test_word_that_the_recognizer_missed_is_offered():
    slots = build_utterance_slots("we bake bread daily", "We bake the bread daily.")

    assert [candidate.texts for candidate in slots[2]] == [[], ["the"]]


def test_phrase_is_also_offered_without_one_word():
    slots = build_utterance_slots("we bake wry every day", "We bake dark rye every day.")

    assert ["rye"] in [candidate.texts for candidate in slots[2]]


def test_isolated_word_is_guided_by_the_utterance_before_it():
    utterances = list(map(build_recognized_tokens, ["We only use rye.", "Hallways."]))

    slots_by_utterance = build_slots(utterances, parse_script("We only use rye, always."))

    assert "always." in list_offered_tokens(slots_by_utterance[1])


def test_first_line_is_offered_for_a_similar_utterance_without_an_anchor():
    slots = build_utterance_slots("Dis low take tree daze", "This loaf takes three days.")

    assert "loaf" in list_offered_tokens(slots)


def test_first_line_is_not_offered_for_an_unrelated_utterance():
    slots = build_utterance_slots("To see love.", "This loaf takes three days.")

    assert "takes" not in list_offered_tokens(slots)


def test_one_script_word_in_an_ad_lib_is_no_anchor():
    slots = build_utterance_slots("my dog hates the rain so much", "We LOVE THE bread.")

    assert not any(token.is_written for slot in slots for token in slot[-1].tokens)


def test_deviation_is_offered_beside_the_script():
    slots = build_utterance_slots("we bake lovely bread daily", "We bake fresh bread daily.")

    assert [candidate.texts for candidate in slots[2]] == [["lovely"], ["fresh"]]


@pytest.mark.parametrize("recognized_text", ["We bake fifty loaves a day", "We make 50 lows a day"])
def test_script_number_is_not_offered_for_another_number(recognized_text):
    slots = build_utterance_slots(recognized_text, "We bake 15 loaves a day.")

    assert "15" not in list_offered_tokens(slots)


def test_skipped_line_is_not_offered():
    script = "We bake fresh bread.\nOur oven is older than the shop.\nCome and try it."

    slots = build_utterance_slots("We bake fresh bread. Come and try it.", script)

    assert "oven" not in list_offered_tokens(slots)


def test_filler_inside_a_script_line_is_kept():
    slots = build_utterance_slots("We bake um fresh bread", "We bake fresh bread.")

    assert get_offered_text(slots) == "We bake um fresh bread."


@pytest.mark.parametrize(
    ("recognized_text", "name", "expected"),
    [
        ("Welcome to take lark.", "Takelark", "Welcome to Takelark."),
        ("Welcome to Ryan Rise.", "Rye & Rise", "Welcome to Rye & Rise."),
        ("Try Brightwell's new class", "Brytewell", "Try Brytewell's new class"),
        ("The cake is ready", "Bloom", "The cake is ready"),
        ("The room is ready", "🍞", "The room is ready"),
    ],
)
def test_name_is_offered_only_for_similar_words(decoder, recognized_text, name, expected):
    slots = offer_name(build_utterance_slots(recognized_text), name, decoder)

    assert get_offered_text(slots) == expected


@pytest.mark.parametrize(
    ("token", "expected"),
    [
        pytest.param("Takelark", "T EY K L AA R K", id="compound"),
        pytest.param("Zenvora", "Z EH N V AO R AH", id="spelling rules"),
        pytest.param("Siobhan's", "SH AH V AO N Z", id="possessive"),
        pytest.param("KLZ", "K EY EH L Z IY", id="acronym"),
    ],
)
def test_unknown_word_gets_a_pronunciation(decoder, token, expected):
    assert expected in list_pronunciations(decoder, token)
