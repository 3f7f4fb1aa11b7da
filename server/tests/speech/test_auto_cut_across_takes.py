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


@pytest.mark.parametrize(
    "line",
    [
        pytest.param("A large loaf is $7 until noon.", id="another price"),
        pytest.param("A large loaf is seven fifty until two.", id="another price and time"),
        pytest.param("A large loaf is $7.", id="shortened"),
        pytest.param("Until noon, a large loaf is just $6.", id="another word order"),
        pytest.param("Our large loaves are only $6 before noon.", id="other word forms"),
    ],
)
def test_reworded_price_line_replaces_the_old_one_in_its_position(line):
    script = f"{LINES[0]} A large loaf is $6 until noon. {LINES[3]}"

    assert get_kept_text(cut_takes(script, line, script=script)) == f"{LINES[0]} {line} {LINES[3]}"


def test_line_recorded_again_with_its_clauses_swapped_plays_whole():
    script = "Change the water every two days, and trim the stems at an angle."
    line = "Trim the stems at an angle, and change the water every two days."

    assert get_kept_text(cut_takes(script, line, script=script)) == line


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("On day two we shape the loaves.", id="parallel sentence"),
        pytest.param("Three days to make!", id="echo"),
    ],
)
def test_second_take_that_borrows_words_of_a_line_replaces_nothing(text):
    transcript = cut_takes(WHOLE_TAKE, text, script=SCRIPT)

    assert list_kept_runs(transcript) == [("take1", " ".join(LINES)), ("take2", text)]


def test_ad_lib_that_runs_on_from_a_replaced_line_is_kept():
    ad_lib = "which is why my alarm rings at four."
    take = f"Then we mix, fold and chill the dough tonight, | {ad_lib}"

    assert get_kept_text(cut_takes(take, LINES[2], script=SCRIPT)) == f"{LINES[2]} {ad_lib}"


def test_announcement_of_a_retake_is_cut():
    transcript = cut_takes(WHOLE_TAKE, f"Let me do that again. | {LINES[2]}", script=SCRIPT)

    assert get_kept_text(transcript) == " ".join(LINES)


def test_line_divided_between_two_takes_keeps_both_halves():
    transcript = cut_takes(
        f"{LINES[1]} | Then we mix,", "fold and chill the dough overnight.", script=SCRIPT
    )

    assert get_kept_text(transcript) == f"{LINES[1]} {LINES[2]}"


def test_closing_hook_in_its_own_take_does_not_replace_the_opening():
    transcript = cut_takes(WHOLE_TAKE, LINES[0], script=f"{SCRIPT}\n{LINES[0]}")

    assert list_kept_runs(transcript) == [("take1", " ".join(LINES)), ("take2", LINES[0])]


def test_closing_hook_stays_last_when_the_second_line_is_recorded_again():
    script = " ".join([*LINES, LINES[0]])

    assert get_kept_text(cut_takes(script, LINES[1], script=script)) == script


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


def test_long_take_recorded_again_without_a_script_replaces_the_old_one():
    text = (
        f"{' '.join(LINES)} My grandmother opened this shop with one oven and a borrowed table. "
        "She taught me that good flour needs nothing but water, salt and patience. "
        "Our grain still comes from a farm across the river, where it is milled every week. "
        "You can smell the difference from the corner of the street. "
        "Saturdays bring cinnamon buns, and those sell out first. "
        "Bring your own bag, and the coffee is on us."
    )

    assert list_kept_runs(cut_takes(text, text)) == [("take2", text)]


def test_greeting_added_to_a_second_take_without_a_script_is_kept():
    transcript = cut_takes(WHOLE_TAKE, f"Hi everyone. | {WHOLE_TAKE}")

    assert list_kept_runs(transcript) == [("take2", f"Hi everyone. {' '.join(LINES)}")]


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
