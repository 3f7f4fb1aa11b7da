"""Divides a take into readings of script sentences and the ad-libs between them."""

from collections.abc import Sequence
from dataclasses import dataclass

from takelark.speech.matching import match_script
from takelark.speech.passages import PAUSE_MS, Passage, TakeWord, list_word_keys
from takelark.speech.script import Script, ScriptSentence
from takelark.speech.sequences import split_between
from takelark.speech.tokens import is_sentence_end

# Fewer exact matches can be coincidence, unless they are a whole sentence or open a restart.
MIN_EXACT_MATCH_COUNT = 4
MIN_EXACT_MATCH_RATIO = 0.5
# Up to this many unmatched words belong to the reading that they adjoin without a pause.
MAX_ATTACHED_WORD_COUNT = 3


@dataclass
class Reading:
    sentence: ScriptSentence
    # Indexes into the take's words.
    start_index: int
    end_index: int


def split_passages(words: list[TakeWord], script: Script) -> list[Passage]:
    """Returns passages that contain each of one take's words once, in source order."""
    _match_words(words, script)
    readings = _find_readings(words, script)
    _attach_adjoining_words(readings, words)
    passages = []
    index = 0
    for reading, following in zip(readings, [*readings[1:], None], strict=False):
        if _is_credible(reading, following, words):
            passages.append(Passage(words[index : reading.start_index]))
            passages.append(
                Passage(words[reading.start_index : reading.end_index], reading.sentence)
            )
            index = reading.end_index
    passages.append(Passage(words[index:]))
    return [passage for passage in passages if passage.words]


def _match_words(words: Sequence[TakeWord], script: Script) -> None:
    indexes = [index for index, word in enumerate(words) if word.key]
    tokens = [words[index].word.text for index in indexes]
    has_pause_before = [_is_boundary(words, index) or not words[index - 1].key for index in indexes]
    for index, match in zip(indexes, match_script(tokens, has_pause_before, script), strict=True):
        words[index].match = match


def _find_readings(words: Sequence[TakeWord], script: Script) -> list[Reading]:
    """Each reading is a run of matches that moves forward within one sentence."""
    sentences = script.sentence_by_token_index
    script_indexes = {i: word.match.script_index for i, word in enumerate(words) if word.match}

    def is_new_reading(left_index: int, right_index: int) -> bool:
        left, right = script_indexes[left_index], script_indexes[right_index]
        return right <= left or sentences[left] != sentences[right]

    return [
        Reading(sentences[script_indexes[run[0]]], run[0], run[-1] + 1)
        for run in split_between(script_indexes, is_new_reading)
    ]


def _attach_adjoining_words(readings: Sequence[Reading], words: Sequence[TakeWord]) -> None:
    """Extends each reading to the nearest pause or sentence end, if that is close."""
    for left, right in zip([None, *readings], [*readings, None], strict=True):
        start_index = left.end_index if left else 0
        end_index = right.start_index if right else len(words)
        boundaries = [i for i in range(start_index, end_index + 1) if _is_boundary(words, i)]
        first_index = min(boundaries, default=end_index)
        last_index = max(boundaries, default=end_index)
        if left and first_index - start_index <= MAX_ATTACHED_WORD_COUNT:
            left.end_index = first_index
        if right and end_index - last_index <= MAX_ATTACHED_WORD_COUNT:
            right.start_index = last_index


def _is_credible(reading: Reading, following: Reading | None, words: Sequence[TakeWord]) -> bool:
    """Rejects the chance matches of an ad-lib, which would otherwise be cut as a false start."""
    reading_words = words[reading.start_index : reading.end_index]
    exact_count = sum(bool(word.match and word.match.is_exact) for word in reading_words)
    if exact_count < MIN_EXACT_MATCH_RATIO * len(list_word_keys(reading_words)):
        return False
    is_restarted = (
        following is not None
        and following.sentence == reading.sentence
        and following.start_index == reading.end_index
    )
    is_separate = _is_boundary(words, reading.start_index) and _is_boundary(
        words, reading.end_index
    )
    return exact_count >= MIN_EXACT_MATCH_COUNT or is_restarted or is_separate


def _is_boundary(words: Sequence[TakeWord], index: int) -> bool:
    """Whether a pause, a sentence end or an edge of the take lies before `index`."""
    return (
        index == len(words)
        or words[index].pause_before_ms >= PAUSE_MS
        or is_sentence_end(words[index - 1].word.text)
    )
