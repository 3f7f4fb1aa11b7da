from itertools import groupby

import pytest
from hypothesis import given, settings, strategies

from tests.fixtures.speech import build_words, cut_takes, get_kept_text, join_text

LINES = [
    "This loaf takes three days to make.",
    "On day one we feed the starter.",
    "Then we mix, fold and chill the dough overnight.",
    "Come by before ten and try a slice.",
]
SCRIPT = "\n".join(LINES)
WHOLE_TAKE = " | ".join(LINES)


def list_kept_runs(transcript):
    kept_words = (word for word in transcript if not word.cut_reason)
    runs = groupby(kept_words, key=lambda word: word.asset_id)
    return [(asset_id, join_text(words)) for asset_id, words in runs]


def index_words(transcript):
    return {word.id: (word.asset_id, word.start_ms, word.text) for word in transcript}


def test_line_recorded_again_replaces_the_old_one_in_its_position():
    assert list_kept_runs(cut_takes(WHOLE_TAKE, LINES[2], script=SCRIPT)) == [
        ("take1", f"{LINES[0]} {LINES[1]}"),
        ("take2", LINES[2]),
        ("take1", LINES[3]),
    ]


def test_line_recorded_again_with_other_words_replaces_the_old_one():
    line = "Then we mix, stretch and cool the dough overnight."

    assert list_kept_runs(cut_takes(WHOLE_TAKE, line, script=SCRIPT))[1] == ("take2", line)


def test_line_recorded_again_with_another_ending_replaces_the_old_one():
    line = "Then we mix, fold and chill the dough until morning."

    assert list_kept_runs(cut_takes(WHOLE_TAKE, line, script=SCRIPT))[1] == ("take2", line)


def test_line_recorded_again_after_a_script_edit_replaces_the_old_one():
    line = "Then we mix, fold and chill the dough for twelve hours."

    transcript = cut_takes(WHOLE_TAKE, line, script=SCRIPT.replace(LINES[2], line))

    assert get_kept_text(transcript) == f"{LINES[0]} {LINES[1]} {line} {LINES[3]}"


def test_second_whole_take_replaces_the_first():
    transcript = cut_takes(WHOLE_TAKE, WHOLE_TAKE, script=SCRIPT)

    assert list_kept_runs(transcript) == [("take2", " ".join(LINES))]


def test_greeting_said_in_both_takes_plays_once():
    take = f"Hello from the bakery. | {WHOLE_TAKE}"

    transcript = cut_takes(take, take, script=SCRIPT)

    assert list_kept_runs(transcript) == [("take2", take.replace("| ", ""))]


def test_abandoned_second_take_replaces_nothing():
    transcript = cut_takes(WHOLE_TAKE, "Then we mix, fold", script=SCRIPT)

    assert list_kept_runs(transcript) == [("take1", " ".join(LINES))]


def test_second_take_continues_from_an_abandoned_line():
    first_half, second_half = " ".join(LINES[:2]), " ".join(LINES[2:])

    transcript = cut_takes(f"{first_half} | Then we mix,", second_half, script=SCRIPT)

    assert list_kept_runs(transcript) == [("take1", first_half), ("take2", second_half)]


def test_take_outside_the_script_plays_last():
    transcript = cut_takes(WHOLE_TAKE, "Thanks for watching.", script=SCRIPT)

    assert list_kept_runs(transcript)[-1] == ("take2", "Thanks for watching.")


def test_sentence_recorded_again_without_a_script_replaces_the_old_one():
    assert list_kept_runs(cut_takes(LINES[0], LINES[0])) == [("take2", LINES[0])]


def test_take_without_words_changes_nothing():
    assert cut_takes(WHOLE_TAKE, "", script=SCRIPT) == cut_takes(WHOLE_TAKE, script=SCRIPT)


@pytest.mark.parametrize(
    "edited_script",
    [
        pytest.param("", id="cleared"),
        pytest.param("\n".join(reversed(LINES)), id="reordered"),
        pytest.param("\n".join(LINES[1:]), id="line removed"),
        pytest.param(SCRIPT.replace("ten", "11"), id="word changed"),
    ],
)
def test_script_edit_keeps_the_word_ids_that_an_edit_refers_to(edited_script):
    expected = index_words(cut_takes(WHOLE_TAKE, LINES[2], script=SCRIPT))

    assert index_words(cut_takes(WHOLE_TAKE, LINES[2], script=edited_script)) == expected


PHRASES = strategies.sampled_from([*LINES, "On day one", "we", "Sorry.", "um", "_", "|", "$4.50"])
TEXTS = strategies.lists(PHRASES, max_size=8).map(" ".join)


@settings(deadline=None, derandomize=True, database=None)
@given(texts=strategies.lists(TEXTS, max_size=3), script=TEXTS)
def test_every_word_appears_once(texts, script):
    expected_ids = [
        f"take{number}:{index}"
        for number, text in enumerate(texts, start=1)
        for index in range(len(build_words(text)))
    ]

    assert sorted(word.id for word in cut_takes(*texts, script=script)) == sorted(expected_ids)
