"""Compares spoken numbers with written ones, so that the script never changes a spoken figure."""

import re
from collections.abc import Sequence
from itertools import product
from typing import Literal

from rapidfuzz.distance import LCSseq

from takelark.speech.spoken_forms import combine_variants, list_spoken_forms

NUMBER_WORD_PATTERN = re.compile(
    r"\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|forty"
    r"|(?:thir|four|fif|six|seven|eigh|nine)(?:teen|ty)|hundred|thousand|[mb]illion)(?:th)?\b"
)
# The recogniser also writes these for "won", "to", "for" and "ate".
HOMOPHONES = frozenset({"one", "two", "four", "eight"})

NumberRelation = Literal["absent", "equal", "ambiguous", "different"]


def is_number(token: str) -> bool:
    return any(map(str.isdigit, token)) or bool(NUMBER_WORD_PATTERN.search(token.lower()))


def is_inside_number(tokens: Sequence[str], index: int) -> bool:
    """Whether the boundary before `index` divides a number, such as "twenty | five"."""
    if not 0 < index < len(tokens):
        return False
    previous = tokens[index - 1]
    return previous[-1].isalpha() and is_number(previous) and is_number(tokens[index])


def compare_numbers(recognized: Sequence[str], written: Sequence[str]) -> NumberRelation:
    """The result is "absent" unless both phrases have a number.

    It is "ambiguous" if the recogniser may have missed a number word or added a homophone.
    """
    pairs = list(product(_list_number_words(recognized), _list_number_words(written)))
    if not pairs:
        return "absent"
    if any(left == right for left, right in pairs):
        return "equal"
    homophones = frozenset() if all(map(is_number, written)) else HOMOPHONES
    is_part = any(_is_subsequence(left, right) for left, right in pairs)
    has_extra_homophone = any(
        _is_subsequence(right, left) and set(left) <= homophones.union(right)
        for left, right in pairs
    )
    return "ambiguous" if is_part or has_extra_homophone else "different"


def _list_number_words(tokens: Sequence[str]) -> list[list[str]]:
    """Returns the number words in each way to say `tokens`: ["four", "fifty"] for "$4.50"."""
    forms = combine_variants(list_spoken_forms(token) for token in tokens if is_number(token))
    return [NUMBER_WORD_PATTERN.findall(form) for form in forms]


def _is_subsequence(part: Sequence[str], whole: Sequence[str]) -> bool:
    return LCSseq.similarity(part, whole) == len(part)
