"""Keeps the last complete attempt at each script sentence."""

from collections import defaultdict
from collections.abc import Sequence

from takelark.speech.auto_cut.passages import Passage, cut_words, list_word_keys
from takelark.speech.auto_cut.remarks import is_correction, is_restart_remark
from takelark.speech.auto_cut.wording import can_be_echo
from takelark.speech.script import ScriptSentence

# A reading that omits more of the sentence's opening continues the attempt before it.
MAX_OMITTED_OPENING_TOKEN_COUNT = 2
MAX_OMITTED_OPENING_RATIO = 0.2
# An attempt is complete if it ends within this share of the sentence from the furthest attempt.
MAX_OMITTED_ENDING_RATIO = 0.1
# A take that stops before this share of its last sentence ends with a false start.
MIN_FINAL_READING_RATIO = 0.5
# Up to this many stray words between a removed attempt and its restart are removed with it.
MAX_FRAGMENT_WORD_COUNT = 2

# Readings that are spliced into one pass through a sentence.
Attempt = list[Passage]


def cut_attempts(takes: Sequence[Sequence[Passage]]) -> None:
    readings_by_sentence: dict[ScriptSentence, list[Passage]] = defaultdict(list)
    for passages in takes:
        for passage in passages:
            if passage.sentence:
                readings_by_sentence[passage.sentence].append(passage)
    for sentence, readings in readings_by_sentence.items():
        _keep_last_complete_attempt(_splice_attempts(readings, sentence), sentence)
    for passages in takes:
        if len(passages) < 2:
            continue
        last = passages[-1]
        if last.sentence and last is readings_by_sentence[last.sentence][-1]:
            _cut_trailing_false_start(last, last.sentence)
        _cut_restart_remarks(passages)
        _cut_retake_announcement(passages[0], passages[1])


def _splice_attempts(readings: Sequence[Passage], sentence: ScriptSentence) -> list[Attempt]:
    """Joins each mid-sentence restart to the attempt before it, and cuts the words it replaces."""
    tolerance = min(
        MAX_OMITTED_OPENING_TOKEN_COUNT, MAX_OMITTED_OPENING_RATIO * sentence.token_count
    )
    attempts = [[readings[0]]]
    for reading in readings[1:]:
        attempt = attempts[-1]
        restart_index = reading.script_range[0]
        if restart_index <= attempt[0].script_range[0] + tolerance:
            attempts.append([reading])
        elif reading.script_range[-1] < _get_last_script_index(attempt):
            cut_words(reading.words, "false_start")
        else:
            for earlier in attempt:
                _cut_from_script_index(earlier, restart_index)
            attempt.append(reading)
    return attempts


def _cut_from_script_index(reading: Passage, script_index: int) -> None:
    for index, word in enumerate(reading.words):
        if word.match and word.match.script_index >= script_index:
            cut_words(reading.words[index:], "false_start")
            return


def _keep_last_complete_attempt(attempts: Sequence[Attempt], sentence: ScriptSentence) -> None:
    if len(attempts) == 1:
        return
    tolerance = MAX_OMITTED_ENDING_RATIO * sentence.token_count
    required_index = max(map(_get_last_script_index, attempts)) - tolerance

    def is_complete(attempt: Attempt) -> bool:
        return _get_last_script_index(attempt) >= required_index

    kept_attempt = next(filter(is_complete, reversed(attempts)))
    for attempt in attempts:
        for reading in attempt:
            reading.words[0].attempt_group_id = attempts[0][0].words[0].id
            if attempt is not kept_attempt:
                cut_words(reading.words, "retake" if is_complete(attempt) else "false_start")


def _cut_trailing_false_start(reading: Passage, sentence: ScriptSentence) -> None:
    """Cuts a take's last reading, if it stops early and no later take continues it."""
    words = reading.words
    read_count = reading.script_range.stop - sentence.start_index
    has_own_ending = not words[-1].is_scripted and can_be_echo(words)
    if read_count < MIN_FINAL_READING_RATIO * sentence.token_count and not has_own_ending:
        cut_words(words, "false_start")


def _cut_restart_remarks(passages: Sequence[Passage]) -> None:
    """Cuts an apology or a word fragment that is said before going back in the script."""
    for index, passage in enumerate(passages[1:], start=1):
        previous = passages[index - 1]
        reason = previous.words[-1].cut_reason
        if passage.sentence or not previous.sentence or not reason:
            continue
        following = passages[index + 1].sentence if index + 1 < len(passages) else None
        is_fragment = len(list_word_keys(passage.words)) <= MAX_FRAGMENT_WORD_COUNT
        if following:
            is_restart = following.start_index <= previous.sentence.start_index
            # Otherwise the stray words are the opening, misrecognised.
            is_fragment &= passages[index + 1].has_sentence_opening
        else:
            is_restart = reason == "false_start"
        if is_restart and (is_fragment or is_restart_remark(passage.words)):
            cut_words(passage.words, "false_start")


def _cut_retake_announcement(opening: Passage, following: Passage) -> None:
    """Cuts "Let me do that again" from the start of a take that repeats a sentence."""
    has_other_attempts = following.words[0].attempt_group_id is not None
    if not opening.sentence and has_other_attempts and is_correction(opening.words):
        cut_words(opening.words, "false_start")


def _get_last_script_index(attempt: Attempt) -> int:
    return attempt[-1].script_range[-1]
