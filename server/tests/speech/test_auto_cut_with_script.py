import pytest

from tests.fixtures.speech import cut_takes, get_cut_text, get_kept_text, join_text

LINE_1 = "This loaf takes three days to make."
LINE_2 = "On day one we feed the starter and leave it alone."
LINE_3 = "Come by before ten and try a slice."
SCRIPT = f"{LINE_1}\n{LINE_2}\n{LINE_3}"
ALL_LINES = f"{LINE_1} {LINE_2} {LINE_3}"


def cut_second_line(text):
    """Cuts a take in which `text` is said between the first line and the last."""
    return cut_takes(f"{LINE_1} | {text} | {LINE_3}", script=SCRIPT)


def test_clean_reading_is_kept_whole():
    assert get_kept_text(cut_second_line(LINE_2)) == ALL_LINES


def test_first_of_two_complete_attempts_is_a_retake():
    transcript = cut_takes(f"{LINE_1} | {LINE_1}", script=SCRIPT)

    assert [word.cut_reason for word in transcript] == ["retake"] * 7 + [None] * 7


def test_one_of_three_attempts_is_kept():
    assert get_kept_text(cut_second_line(f"{LINE_2} | {LINE_2} | {LINE_2}")) == ALL_LINES


def test_abandoned_phrase_stays_in_the_transcript_as_a_false_start():
    transcript = cut_second_line(f"On day one we | {LINE_2}")

    assert join_text(transcript) == f"{LINE_1} On day one we {LINE_2} {LINE_3}"
    assert get_cut_text(transcript, "false_start") == "On day one we"


def test_false_start_without_a_pause_is_cut():
    assert get_kept_text(cut_second_line(f"On day one we {LINE_2}")) == ALL_LINES


def test_false_start_of_one_word_is_cut():
    assert get_kept_text(cut_second_line(f"On | {LINE_2}")) == ALL_LINES


def test_false_start_that_ends_in_a_wrong_word_is_cut():
    assert get_kept_text(cut_second_line(f"On day one we fold | {LINE_2}")) == ALL_LINES


def test_misrecognized_false_start_is_cut():
    assert get_kept_text(cut_second_line(f"Monday one | {LINE_2}")) == ALL_LINES


def test_false_start_after_a_complete_attempt_is_cut():
    transcript = cut_second_line(f"{LINE_2} | On day one we feed")

    assert get_cut_text(transcript, "false_start") == "On day one we feed"


def test_line_abandoned_at_the_end_of_a_take_is_cut():
    assert get_kept_text(cut_takes(f"{LINE_1} | On day one", script=SCRIPT)) == LINE_1


def test_restart_in_the_middle_of_a_sentence_is_spliced():
    transcript = cut_second_line("On day one we feed the | feed the starter and leave it alone.")

    assert get_kept_text(transcript) == ALL_LINES


def test_word_repeated_for_emphasis_is_kept():
    text = "On day one we feed the very very hungry starter and leave it alone."

    assert get_kept_text(cut_second_line(text)) == f"{LINE_1} {text} {LINE_3}"


def test_misrecognized_opening_of_a_line_is_kept():
    transcript = cut_second_line("Monday won | we feed the starter and leave it alone.")

    assert "Monday won we feed" in get_kept_text(transcript)


def test_pause_in_the_middle_of_a_sentence_cuts_nothing():
    transcript = cut_second_line("On day one | we feed the starter | and leave it alone.")

    assert get_kept_text(transcript) == ALL_LINES


def test_restart_from_the_first_line_replaces_every_line():
    transcript = cut_takes(f"{LINE_1} | {LINE_2} | {ALL_LINES}", script=SCRIPT)

    assert get_cut_text(transcript, "retake") == f"{LINE_1} {LINE_2}"


def test_apology_before_a_restart_is_cut():
    transcript = cut_second_line(f"On day one we | Sorry, let me try that again. | {LINE_2}")

    assert get_kept_text(transcript) == ALL_LINES


def test_interjections_before_a_restart_are_cut():
    assert (
        get_kept_text(cut_second_line(f"On day one we | Ugh. | No. | Okay. | {LINE_2}"))
        == ALL_LINES
    )


def test_line_with_a_slip_is_cut_when_an_earlier_line_is_restarted():
    text = f"{LINE_1} | On day one we feed the cat. | Oops. | {ALL_LINES}"

    assert get_kept_text(cut_takes(text, script=SCRIPT)) == ALL_LINES


def test_reworded_line_is_replaced_by_the_exact_reading_after_it():
    text = "On the first day we feed our starter and leave it alone."

    assert get_kept_text(cut_second_line(f"{text} | {LINE_2}")) == ALL_LINES


def test_rewording_after_an_apology_replaces_the_exact_reading():
    text = "On the first day we feed our starter and let it rest."

    transcript = cut_second_line(f"{LINE_2} | Sorry. | {text}")

    assert get_kept_text(transcript) == f"{LINE_1} {text} {LINE_3}"


def test_retake_with_a_misrecognized_ending_is_complete():
    text = "On day one we feed the starter and | ~Levi ~to ~loan."

    assert get_kept_text(cut_second_line(f"{LINE_2} | {text}")).endswith(f"Levi to loan. {LINE_3}")


def test_retake_also_replaces_an_ad_lib_inside_the_line():
    text = "On day one we feed the starter, his name is Gerald by the way, and leave it alone."

    assert get_kept_text(cut_second_line(f"{text} | {LINE_2}")) == ALL_LINES


def test_misrecognized_trailing_false_start_is_cut():
    assert get_kept_text(cut_second_line(f"{LINE_2} | ~Monday one")) == ALL_LINES


def test_filler_before_a_restart_is_cut():
    assert get_kept_text(cut_second_line(f"On day one we | um | {LINE_2}")) == ALL_LINES


def test_unrecognized_opening_of_a_restart_is_kept():
    transcript = cut_second_line(f"{LINE_2} | _ | day one we feed the starter and leave it alone.")

    assert "_ day one" in get_kept_text(transcript)


def test_ad_lib_is_kept_in_its_position():
    transcript = cut_second_line(f"My grandmother taught me this. | {LINE_2}")

    assert get_kept_text(transcript) == f"{LINE_1} My grandmother taught me this. {LINE_2} {LINE_3}"


def test_ad_lib_that_quotes_the_script_is_kept():
    ad_lib = "Yes, it really takes three days, believe me."

    transcript = cut_second_line(f"{LINE_2} | {ad_lib}")

    assert get_kept_text(transcript) == f"{LINE_1} {LINE_2} {ad_lib} {LINE_3}"


def test_ad_lib_that_resembles_a_short_line_does_not_replace_it():
    transcript = cut_takes("Use a scale. | Don't use a cup.", script="Use a scale.")

    assert get_kept_text(transcript) == "Use a scale. Don't use a cup."


def test_ad_lib_that_opens_like_the_line_before_is_kept():
    text = f"{LINE_2} | On day trips too, | it comes along in a jar."

    assert "On day trips too," in get_kept_text(cut_second_line(text))


def test_repeated_ending_of_a_line_keeps_its_opening():
    transcript = cut_second_line(f"{LINE_2} | feed the starter and leave it alone.")

    assert get_kept_text(transcript) == ALL_LINES


def test_ad_lib_inside_a_sentence_is_kept():
    text = "On day one we feed the starter, his name is Gerald by the way, and leave it alone."

    assert get_kept_text(cut_second_line(text)) == f"{LINE_1} {text} {LINE_3}"


def test_sentence_said_between_two_halves_of_a_line_keeps_its_position():
    text = "On day one we feed the starter. His name is Gerald. And leave it alone."

    assert get_kept_text(cut_second_line(text)) == f"{LINE_1} {text} {LINE_3}"


def test_ad_lib_between_two_attempts_is_kept():
    transcript = cut_second_line(f"{LINE_2} | My grandmother taught me this. | {LINE_2}")

    assert "My grandmother taught me this." in get_kept_text(transcript)


def test_retake_of_an_ad_lib_is_cut():
    transcript = cut_second_line("My grandmother taught me. | My grandmother taught me.")

    assert get_kept_text(transcript) == f"{LINE_1} My grandmother taught me. {LINE_3}"


def test_paraphrased_line_is_kept():
    text = "First we give the starter some flour and wait."

    assert get_kept_text(cut_second_line(text)) == f"{LINE_1} {text} {LINE_3}"


def test_shortened_line_is_kept():
    text = "On day one we feed the starter."

    assert get_kept_text(cut_second_line(text)) == f"{LINE_1} {text} {LINE_3}"


def test_skipped_line_never_appears():
    assert join_text(cut_second_line("")) == f"{LINE_1} {LINE_3}"


def test_unrecognized_speech_is_kept():
    assert get_kept_text(cut_second_line("_")) == f"{LINE_1} _ {LINE_3}"


def test_line_that_the_script_repeats_is_kept_twice():
    text = f"{LINE_3} {LINE_1} {LINE_3}"

    assert get_kept_text(cut_takes(text, script=text)) == text


def test_line_that_the_script_repeats_at_once_is_kept_twice():
    transcript = cut_takes(f"{LINE_3} | {LINE_3}", script=f"{LINE_3}\n{LINE_3}")

    assert get_kept_text(transcript) == f"{LINE_3} {LINE_3}"


def test_ad_lib_after_a_closing_hook_does_not_make_it_the_opening():
    script = f"{LINE_3} {LINE_1} {LINE_2} {LINE_3}"

    transcript = cut_takes(f"{script} | This is Sam, signing off.", script=script)

    assert get_kept_text(transcript) == f"{script} This is Sam, signing off."


def test_opening_of_the_last_line_said_again_is_cut():
    script = "Fresh bread every morning."

    assert get_kept_text(cut_takes(f"{script} | Fresh bread", script=script)) == script


def test_trailing_false_start_that_was_joined_to_an_ad_lib_is_cut():
    script = "We bake every loaf by hand."

    transcript = cut_takes(f"{script} | We bake every | you should try one.", script=script)

    assert get_cut_text(transcript, "false_start") == "We bake every"


def test_stutter_inside_a_line_is_cut():
    script = "On day one we feed the starter."

    assert (
        get_kept_text(cut_takes("On day one | we | we feed the starter.", script=script)) == script
    )


def test_last_line_shortened_in_other_words_is_kept():
    transcript = cut_takes(f"{LINE_1} | {LINE_2} | Come by soon.", script=SCRIPT)

    assert get_kept_text(transcript) == f"{LINE_1} {LINE_2} Come by soon."


@pytest.mark.parametrize("line_count", [1, 2, 3], ids=lambda count: f"after line {count}")
@pytest.mark.parametrize(
    "ad_lib",
    [
        pytest.param("On day one we | had no customers at all.", id="opening, then a pause"),
        pytest.param("This loaf takes patience.", id="opening with another ending"),
        pytest.param("This cake takes two hours to make.", id="parallel sentence"),
        pytest.param("Three days to make!", id="ending"),
        pytest.param("We feed the starter rye flour.", id="middle"),
        pytest.param("Did I mention this loaf takes three days to make?", id="whole line"),
    ],
)
def test_ad_lib_that_borrows_the_scripts_words_is_kept_in_its_position(ad_lib, line_count):
    sentences = [LINE_1, LINE_2, LINE_3]
    sentences.insert(line_count, ad_lib)

    transcript = cut_takes(" | ".join(sentences), script=SCRIPT)

    assert get_kept_text(transcript) == " ".join(sentences).replace("| ", "")


def test_opening_of_a_line_inside_an_ad_lib_is_kept():
    ad_lib = "And honestly | on day one we sold this sad little brick for days."

    assert get_cut_text(cut_second_line(f"{ad_lib} | {LINE_2}"), "false_start") == ""


def test_item_added_to_a_list_is_kept():
    transcript = cut_takes("No sugar. | No kidding. | No butter.", script="No sugar. No butter.")

    assert get_kept_text(transcript) == "No sugar. No kidding. No butter."


def test_lines_with_the_same_opening_are_both_kept():
    text = "On day one we mix the dough. On day two we mix the dough again."

    assert get_kept_text(cut_takes(text, script=text)) == text


def test_lines_said_out_of_order_play_in_script_order():
    assert get_kept_text(cut_takes(f"{LINE_1} | {LINE_3} | {LINE_2}", script=SCRIPT)) == ALL_LINES


def test_attempts_at_a_line_share_a_group():
    transcript = cut_takes(f"{LINE_1} | {LINE_1} | {LINE_3}", script=SCRIPT)

    assert [word.attempt_group_id for word in transcript] == ["take1:0"] * 14 + [None] * 8


def test_line_in_another_word_order_has_its_line_index():
    transcript = cut_takes("Try a slice if you come by before ten.", script=SCRIPT)

    assert {word.script_line_index for word in transcript} == {2}


def test_line_indexes_skip_blank_lines():
    transcript = cut_takes(LINE_3, script=f"{LINE_1}\n\n{LINE_3}")

    assert {word.script_line_index for word in transcript} == {1}
