"""Divides takes into readings of script sentences and the ad-libs between them."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from takelark.speech.matching import match_script
from takelark.speech.passages import PAUSE_MS, Passage, TakeWord, list_word_keys
from takelark.speech.script import Script, ScriptSentence
from takelark.speech.sequences import split_between
from takelark.speech.tokens import is_sentence_end

MIN_EXACT_MATCH_RATIO = 0.5
# This many exact matches are no coincidence. Fewer suffice for the opening of a sentence.
MIN_EXACT_MATCH_COUNT = 4
MIN_OPENING_MATCH_COUNT = 2
WHOLE_SENTENCE_RATIO = 0.8
# A longer run of other words, within or beside a reading, is an ad-lib.
MAX_DEVIATION_WORD_COUNT = 3


@dataclass
class Reading:
    sentence: ScriptSentence
    exact_script_indexes: list[int]
    # Indexes into the take's words.
    start_index: int
    end_index: int
    # The neighbouring readings, if no other words lie between.
    previous: "Reading | None" = None
    following: "Reading | None" = None

    @property
    def omitted_opening_count(self) -> int:
        return self.exact_script_indexes[0] - self.sentence.start_index


def split_passages(takes: Sequence[list[TakeWord]], script: Script) -> list[list[Passage]]:
    """Returns the passages of each take. They contain each word once, in source order."""
    readings_by_take = [_find_readings(words, script) for words in takes]
    reading_counts = Counter(
        reading.sentence for readings in readings_by_take for reading in readings
    )
    passages_by_take = []
    for words, readings in zip(takes, readings_by_take, strict=True):
        passages = []
        index = 0
        for reading in readings:
            if _is_credible(reading, words, is_only_reading=reading_counts[reading.sentence] == 1):
                passages.append(Passage(words[index : reading.start_index]))
                index = reading.end_index
                passages.append(Passage(words[reading.start_index : index], reading.sentence))
        passages.append(Passage(words[index:]))
        passages_by_take.append([passage for passage in passages if passage.words])
    return passages_by_take


def _find_readings(words: Sequence[TakeWord], script: Script) -> list[Reading]:
    """Each reading is a run of exact matches that moves forward within one sentence."""
    _match_words(words, script)
    sentences = script.sentence_by_token_index
    exact = {i: w.match.script_index for i, w in enumerate(words) if w.match and w.match.is_exact}

    def is_new_reading(left_index: int, right_index: int) -> bool:
        left, right = exact[left_index], exact[right_index]
        if right <= left or sentences[left] != sentences[right]:
            return True
        other_word_count = len(list_word_keys(words[left_index + 1 : right_index]))
        if not any(_is_boundary(words, i + 1) for i in range(left_index, right_index)):
            # In fluent speech, words that take the place of script tokens are no ad-lib.
            other_word_count -= right - left - 1
        return other_word_count > MAX_DEVIATION_WORD_COUNT

    readings = [
        Reading(sentences[exact[run[0]]], [exact[index] for index in run], run[0], run[-1] + 1)
        for run in split_between(exact, is_new_reading)
    ]
    _attach_adjoining_words(readings, words)
    for left, right in pairwise(readings):
        if left.end_index == right.start_index:
            left.following, right.previous = right, left
    return readings


def _match_words(words: Sequence[TakeWord], script: Script) -> None:
    indexes = [index for index, word in enumerate(words) if word.key]
    tokens = [words[index].word.text for index in indexes]
    has_pause_before = [_is_boundary(words, index) or not words[index - 1].key for index in indexes]
    for index, match in zip(indexes, match_script(tokens, has_pause_before, script), strict=True):
        words[index].match = match


def _attach_adjoining_words(readings: Sequence[Reading], words: Sequence[TakeWord]) -> None:
    """Extends each reading to the nearest pause or sentence end, if that is close."""
    for left, right in zip([None, *readings], [*readings, None], strict=True):
        start_index = left.end_index if left else 0
        end_index = right.start_index if right else len(words)
        if (
            right
            and end_index - start_index <= right.omitted_opening_count <= MAX_DEVIATION_WORD_COUNT
        ):
            # The words take the place of the sentence's opening, whatever pauses lie among them.
            end_index = next(
                (i for i in range(start_index, end_index) if _is_boundary(words, i)), end_index
            )
        boundaries = [i for i in range(start_index, end_index + 1) if _is_boundary(words, i)]
        first_index = min(boundaries, default=end_index)
        last_index = max(boundaries, default=end_index)
        if left and first_index - start_index <= MAX_DEVIATION_WORD_COUNT:
            left.end_index = first_index
        if right and end_index - last_index <= MAX_DEVIATION_WORD_COUNT:
            right.start_index = last_index


def _is_credible(reading: Reading, words: Sequence[TakeWord], is_only_reading: bool) -> bool:
    """Rejects the script's words inside an ad-lib, which would otherwise be cut or moved."""
    sentence, previous, following = reading.sentence, reading.previous, reading.following
    exact_count = len(reading.exact_script_indexes)
    word_count = len(list_word_keys(words[reading.start_index : reading.end_index]))
    if exact_count < MIN_EXACT_MATCH_RATIO * word_count:
        return False
    has_separate_start = previous is not None or _is_boundary(words, reading.start_index)
    has_separate_end = following is not None or _is_boundary(words, reading.end_index)
    is_separate = has_separate_start and has_separate_end
    if exact_count >= MIN_EXACT_MATCH_COUNT:
        is_whole = exact_count >= WHOLE_SENTENCE_RATIO * sentence.token_count
        return is_separate or is_whole or is_only_reading
    if reading.omitted_opening_count <= 1:
        is_restarted = following is not None and following.sentence == sentence
        is_long_enough = exact_count >= min(MIN_OPENING_MATCH_COUNT, sentence.token_count)
        # "Don't use a cup" must not replace the line "Use a scale".
        max_slip_count = 1 if word_count < sentence.token_count else 0
        is_unambiguous = is_only_reading or word_count - exact_count <= max_slip_count
        return is_separate and (is_restarted or (is_long_enough and is_unambiguous))
    resumes_previous = (
        previous is not None
        and previous.sentence == sentence
        and previous.exact_script_indexes[-1] < reading.exact_script_indexes[-1]
    )
    return is_separate and resumes_previous


def _is_boundary(words: Sequence[TakeWord], index: int) -> bool:
    """Whether a pause, a sentence end or an edge of the take lies before `index`."""
    return (
        index == len(words)
        or words[index].pause_before_ms >= PAUSE_MS
        or is_sentence_end(words[index - 1].word.text)
    )
