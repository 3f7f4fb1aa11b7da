"""Tells phrases that differ on purpose from one phrase that was recognised in two ways."""

import re
from collections.abc import Sequence
from difflib import SequenceMatcher

from rapidfuzz.distance import Indel, Levenshtein

from takelark.speech.numbers import compare_numbers
from takelark.speech.passages import TakeWord, list_word_keys
from takelark.speech.tokens import is_sentence_end

# A longer phrase is said again only as a retake, even if a word changes.
MAX_PARALLEL_WORD_COUNT = 14
MIN_CONTRAST_LETTER_COUNT = 3
MIN_CONTRAST_DISTANCE = 2
MAX_CONTRAST_SIMILARITY = 0.8
NEGATION_PATTERN = re.compile(r"\b(?:not|never|cannot)\b|n['’]t\b", re.IGNORECASE)


def is_parallel(phrase: Sequence[TakeWord], other: Sequence[TakeWord], is_opening: bool) -> bool:
    """Whether the two differ as "Day one, we mix" and "Day two, we mix" do.

    `is_opening` says that more words follow `other`, so that `phrase` may be a false start.
    """
    if len(phrase) > MAX_PARALLEL_WORD_COUNT:
        return False
    blocks = SequenceMatcher(None, list_word_keys(phrase), list_word_keys(other)).get_opcodes()
    return any(
        _is_contrast(phrase[start:end], other[other_start:other_end])
        for tag, start, end, other_start, other_end in blocks
        if tag != "equal"
        and not (is_opening and _is_broken_off(phrase[start:], other[other_start:]))
    )


def _is_broken_off(ending: Sequence[TakeWord], continuation: Sequence[TakeWord]) -> bool:
    """Whether `ending` is a slip, or part of a word that was recognised as another word."""
    if len(ending) != 1 or not continuation:
        return not ending
    return not is_sentence_end(ending[0].word.text) or ending[0].key[0] == continuation[0].key[0]


def _is_contrast(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    left_tokens, right_tokens = ([word.word.text for word in words] for words in (left, right))
    if compare_numbers(left_tokens, right_tokens) == "different":
        return True
    if any(word.word.is_uncertain for word in [*left, *right]):
        return False
    left_letters, right_letters = "".join(list_word_keys(left)), "".join(list_word_keys(right))
    return _is_negated(left_tokens) != _is_negated(right_tokens) or (
        min(len(left_letters), len(right_letters)) >= MIN_CONTRAST_LETTER_COUNT
        and Levenshtein.distance(left_letters, right_letters) >= MIN_CONTRAST_DISTANCE
        and Indel.normalized_similarity(left_letters, right_letters) <= MAX_CONTRAST_SIMILARITY
    )


def _is_negated(tokens: Sequence[str]) -> bool:
    return any(map(NEGATION_PATTERN.search, tokens))
