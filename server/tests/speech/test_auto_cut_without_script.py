import pytest

from tests.fixtures.speech import cut_takes, get_cut_text, get_kept_text

SENTENCE = "We bake every loaf before the sun comes up."
NEXT_SENTENCE = "Come by before ten and try a slice."


def test_first_of_two_equal_sentences_is_a_retake():
    transcript = cut_takes(f"{SENTENCE} | {SENTENCE}")

    assert [word.cut_reason for word in transcript] == ["retake"] * 9 + [None] * 9


def test_one_of_three_attempts_is_kept():
    assert get_kept_text(cut_takes(f"We bake every | {SENTENCE} | {SENTENCE}")) == SENTENCE


def test_retake_with_recognition_errors_is_cut():
    transcript = cut_takes(f"We baked every loaf before the son comes up. | {SENTENCE}")

    assert get_kept_text(transcript) == SENTENCE


def test_short_sentence_said_again_after_a_long_pause_is_cut():
    assert get_kept_text(cut_takes("Book now. | | Book now.")) == "Book now."


def test_retake_of_two_sentences_is_cut():
    text = f"{SENTENCE} {NEXT_SENTENCE}"

    assert get_kept_text(cut_takes(f"{text} | {text}")) == text


def test_abandoned_phrase_is_a_false_start():
    transcript = cut_takes(f"We bake every | {SENTENCE}")

    assert get_cut_text(transcript, "false_start") == "We bake every"


def test_false_start_without_a_pause_is_cut():
    assert get_kept_text(cut_takes(f"We bake every {SENTENCE}")) == SENTENCE


def test_restart_in_the_middle_of_a_sentence_is_cut():
    transcript = cut_takes("We bake every loaf before the sun | before the sun comes up.")

    assert get_kept_text(transcript) == SENTENCE


def test_false_start_that_ends_in_part_of_a_word_is_cut():
    assert get_kept_text(cut_takes(f"We bake every low | {SENTENCE}")) == SENTENCE


def test_false_start_after_a_complete_attempt_is_cut():
    transcript = cut_takes(f"{SENTENCE} | We bake every | {NEXT_SENTENCE}")

    assert get_kept_text(transcript) == f"{SENTENCE} {NEXT_SENTENCE}"


def test_false_start_at_the_end_of_a_take_is_cut():
    assert get_kept_text(cut_takes(f"{SENTENCE} | We bake every")) == SENTENCE


def test_trailing_false_start_that_was_joined_to_the_next_sentence_is_cut():
    transcript = cut_takes(f"{SENTENCE} | We bake every, | you should try a slice.")

    assert get_cut_text(transcript, "false_start") == "We bake every,"


def test_false_start_of_uncertain_words_is_cut():
    assert get_kept_text(cut_takes(f"We ~make ~every ~lane. | {SENTENCE}")) == SENTENCE


def test_trailing_false_start_of_two_words_is_cut():
    transcript = cut_takes(f"{SENTENCE} | We bake | | {NEXT_SENTENCE}")

    assert get_kept_text(transcript) == f"{SENTENCE} {NEXT_SENTENCE}"


def test_trailing_false_start_before_a_restarted_sentence_is_cut():
    transcript = cut_takes(f"{SENTENCE} | We bake | Come by before | {NEXT_SENTENCE}")

    assert get_kept_text(transcript) == f"{SENTENCE} {NEXT_SENTENCE}"


def test_nearly_complete_false_start_does_not_replace_the_sentence():
    transcript = cut_takes(f"{SENTENCE} | We bake every loaf before the sun.")

    assert get_kept_text(transcript) == SENTENCE


def test_trailing_false_start_from_the_middle_of_a_sentence_is_cut():
    text = "To be honest, we bake every loaf before the sun comes up."

    assert get_kept_text(cut_takes(f"{text} | We bake every")) == text


def test_long_trailing_false_start_is_cut_despite_a_full_stop_at_a_pause():
    transcript = cut_takes(f"{SENTENCE} | Even in winter. | We bake every loaf before the sun")

    assert get_kept_text(transcript) == f"{SENTENCE} Even in winter."


def test_apology_before_a_restart_is_cut():
    transcript = cut_takes(f"We bake every | Sorry, one more time. | {SENTENCE}")

    assert get_kept_text(transcript) == SENTENCE


def test_apology_does_not_remove_the_sentence_before_the_false_start():
    transcript = cut_takes(
        "We open | at seven on weekdays. | We open | Sorry. | We open at nine on Sundays."
    )

    assert get_kept_text(transcript) == "We open at seven on weekdays. We open at nine on Sundays."


def test_interjection_before_a_restart_is_cut():
    assert get_kept_text(cut_takes(f"We bake every | Ugh. | {SENTENCE}")) == SENTENCE


def test_sentence_corrected_after_an_apology_is_cut():
    transcript = cut_takes("A large loaf is $6 today. | Sorry. | A large loaf is $7 today.")

    assert get_kept_text(transcript) == "A large loaf is $7 today."


def test_retake_that_differs_in_an_uncertain_word_is_cut():
    transcript = cut_takes(f"We bake every ~rope before the sun comes up. | {SENTENCE}")

    assert get_kept_text(transcript) == SENTENCE


def test_retake_that_was_divided_into_other_words_is_cut():
    transcript = cut_takes("We bake sour doe ~lows daily. | We bake sourdough loaves daily.")

    assert get_kept_text(transcript) == "We bake sourdough loaves daily."


def test_retake_that_differs_in_an_unstressed_word_is_cut():
    transcript = cut_takes(f"We bake every loaf before this sun comes up. | {SENTENCE}")

    assert get_kept_text(transcript) == SENTENCE


def test_opening_that_is_unrecognized_in_both_attempts_plays_once():
    assert get_kept_text(cut_takes(f"_ | {SENTENCE} | _ | {SENTENCE}")) == f"_ {SENTENCE}"


def test_sentence_between_two_attempts_is_kept():
    assert (
        get_kept_text(cut_takes(f"{SENTENCE} | It's true. | {SENTENCE}"))
        == f"It's true. {SENTENCE}"
    )


def test_filler_before_a_restart_is_cut():
    assert get_kept_text(cut_takes(f"We bake every | um | {SENTENCE}")) == SENTENCE


def test_attempts_share_a_group():
    transcript = cut_takes(f"{SENTENCE} | {SENTENCE} | {SENTENCE}")

    assert {word.attempt_group_id for word in transcript} == {"take1:18"}


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("It is very, very good.", id="emphasis"),
        pytest.param("Thank you, thank you so much.", id="repeated phrase without a pause"),
        pytest.param("On day one we mix the dough. | On day two we mix the dough.", id="numbers"),
        pytest.param("A small loaf is $4. | A large loaf is $6.", id="prices"),
        pytest.param("We open on Saturday. | We open on Sunday.", id="parallel sentences"),
        pytest.param(
            "We open on Sunday. | We open on Saturday too.", id="longer parallel sentence"
        ),
        pytest.param("You can freeze it. | You can't freeze it twice.", id="negation"),
        pytest.param("You can freeze bread for weeks. | You can freeze cake.", id="same opening"),
        pytest.param("You can freeze it. | You can | Toast it as well.", id="hesitation"),
        pytest.param("Fresh bread every morning. | Fresh bread.", id="closing echo"),
        pytest.param("~Hold ~on, ~hold ~fast, hold out now.", id="uncertain list"),
        pytest.param("One more. | One more. | Now rest.", id="short sentence said twice"),
        pytest.param("Strong. | Stronger. | Strongest.", id="forms of one word"),
        pytest.param("Do we deliver? | We deliver.", id="question and answer"),
        pytest.param(
            "It takes | good flour. | Good flour makes good bread.", id="ending as opening"
        ),
        pytest.param(
            "We lift it | over two or three visits. | Two or three visits sounds long.",
            id="part of an ending as opening",
        ),
        pytest.param("Turn the dryer on. | Turn the dryer off.", id="opposites"),
        pytest.param("It is healthy. | It is unhealthy.", id="negative prefix"),
        pytest.param(
            "Keep your back straight and your chest high as you lower it to your left knee. | "
            "Keep your back straight and your chest high as you lower it to your right knee.",
            id="opposites in long sentences",
        ),
        pytest.param(
            "Our small loaf with seeds and honey on top is only four dollars all this week. | "
            "Our large loaf with seeds and honey on top is only six dollars all this week.",
            id="two contrasts in long sentences",
        ),
        pytest.param(
            "We open at nine on Saturday. | We open at. | Nine on Sunday as well.",
            id="hesitation within a shared opening",
        ),
        pytest.param("Call five five one five five one now.", id="phone number"),
        pytest.param("No sugar. | No butter. | No shortcuts.", id="list"),
        pytest.param(f"{SENTENCE} | {NEXT_SENTENCE} | {SENTENCE}", id="refrain"),
        pytest.param(f"{SENTENCE} | _ | {NEXT_SENTENCE}", id="unrecognized speech"),
        pytest.param("Sorry, we are closed on Monday. | See you on Tuesday.", id="real apology"),
    ],
)
def test_deliberate_speech_is_kept(text):
    assert get_kept_text(cut_takes(text)) == text.replace("| ", "").replace("~", "")
