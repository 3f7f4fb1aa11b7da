"""Tells phrases that differ on purpose from one phrase that was recognised in two ways."""

import re
from collections.abc import Sequence

from rapidfuzz.distance import Indel, Levenshtein, MatchingBlock

from takelark.speech.auto_cut.passages import TakeWord, list_word_keys
from takelark.speech.auto_cut.wording import FUNCTION_WORDS, is_unfinished
from takelark.speech.numbers import compare_numbers

# With fewer contrasts than one in this many words, a phrase is a retake in which a word changed.
WORD_COUNT_PER_CONTRAST = 14
MIN_CONTRAST_LETTER_COUNT = 3
MIN_CONTRAST_DISTANCE = 2
MAX_CONTRAST_SIMILARITY = 0.8
MAX_FRAGMENT_LETTER_COUNT = 4
# The letters of unrelated phrases are less similar than this.
CHANCE_SIMILARITY = 0.5
# One word can match by chance, and one word can be a slip.
MIN_RUN_WORD_COUNT = 2
# With this share of uncertain words, a difference may be a recognition error.
MIN_DOUBTFUL_RATIO = 0.3
NEGATION_PATTERN = re.compile(r"\b(?:not|never|cannot)\b|n['’]t\b", re.IGNORECASE)
# fmt: off
OPPOSITES = (
    {"left", "right"}, {"up", "down"}, {"in", "out"}, {"on", "off"}, {"before", "after"},
    {"with", "without"},
)
# fmt: on


def is_parallel(phrase: Sequence[TakeWord], other: Sequence[TakeWord], is_opening: bool) -> bool:
    """Whether the two differ as "Day one, we mix" and "Day two, we mix" do.

    `is_opening` says that more words follow `other`, so that `phrase` may be a false start.
    """
    differences = []
    start = other_start = 0
    for block in _list_matching_blocks(phrase, other):
        left, right = phrase[start : block.a], other[other_start : block.b]
        is_broken_off = is_opening and _is_broken_off(phrase[start:], other[other_start:])
        if (left or right) and not is_broken_off:
            differences.append((left, right))
        start, other_start = block.a + block.size, block.b + block.size
    contrast_count = sum(_is_contrast(left, right) for left, right in differences)
    return contrast_count * WORD_COUNT_PER_CONTRAST >= len(phrase) or any(
        _are_opposites(left, right) for left, right in differences
    )


def has_same_opening(phrase: Sequence[TakeWord], other: Sequence[TakeWord]) -> bool:
    """False if either begins with the last words of the sentence before it."""
    if phrase[0].is_sentence_end or other[0].is_sentence_end:
        return phrase[0].key == other[0].key
    runs = _list_matching_runs(phrase, other)
    return not runs or not _are_unrelated(phrase[: runs[0].a], other[: runs[0].b])


def count_unmatched_ending_words(phrase: Sequence[TakeWord], other: Sequence[TakeWord]) -> int:
    """Counts the last words of `phrase`, if `other` clearly does not say them."""
    if not (runs := _list_matching_runs(phrase, other)):
        return 0
    last = runs[-1]
    ending = phrase[last.a + last.size :]
    return len(ending) if _are_unrelated(ending, other[last.b + last.size :]) else 0


def _are_unrelated(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    is_explained = _are_alike(left, right) or _is_doubtful(left, right)
    return len(left) >= MIN_RUN_WORD_COUNT and not is_explained


def _list_matching_runs(
    phrase: Sequence[TakeWord], other: Sequence[TakeWord]
) -> list[MatchingBlock]:
    blocks = _list_matching_blocks(phrase, other)
    return [block for block in blocks if block.size >= MIN_RUN_WORD_COUNT]


def _list_matching_blocks(
    phrase: Sequence[TakeWord], other: Sequence[TakeWord]
) -> list[MatchingBlock]:
    return Levenshtein.opcodes(list_word_keys(phrase), list_word_keys(other)).as_matching_blocks()


def _is_doubtful(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    """Whether uncertain words explain the difference. One suffices if the letters are alike."""
    uncertain_count = sum(word.word.is_uncertain for word in [*left, *right])
    min_count = 1 if _are_alike(left, right) else MIN_DOUBTFUL_RATIO * (len(left) + len(right))
    return uncertain_count >= min_count


def _are_alike(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    return Indel.normalized_similarity(_join_keys(left), _join_keys(right)) >= CHANCE_SIMILARITY


def _join_keys(words: Sequence[TakeWord]) -> str:
    return "".join(list_word_keys(words))


def _is_broken_off(ending: Sequence[TakeWord], continuation: Sequence[TakeWord]) -> bool:
    """Whether `ending` is a slip, or part of a word that was recognised as another word."""
    if len(ending) != 1 or not continuation:
        return not ending
    is_finished = ending[0].is_sentence_end and not is_unfinished(ending)
    key = ending[0].key
    is_fragment = len(key) <= MAX_FRAGMENT_LETTER_COUNT and key[0] == continuation[0].key[0]
    return is_fragment or not is_finished


def _is_contrast(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    left_tokens, right_tokens = ([word.word.text for word in words] for words in (left, right))
    if compare_numbers(left_tokens, right_tokens) == "different":
        return True
    if _is_doubtful(left, right):
        return False
    if _is_negated(left_tokens) != _is_negated(right_tokens):
        return True
    return bool(left and right) and not _are_confusable(_join_keys(left), _join_keys(right))


def _are_confusable(left: str, right: str) -> bool:
    """A function word is unstressed, so it is also heard as any word that begins alike."""
    if not FUNCTION_WORDS.isdisjoint([left, right]) and (
        left[0] == right[0] or min(len(left), len(right)) < MIN_CONTRAST_LETTER_COUNT
    ):
        return True
    if FUNCTION_WORDS.issuperset([left, right]):
        return Indel.normalized_similarity(left, right) > CHANCE_SIMILARITY
    return (
        Levenshtein.distance(left, right) < MIN_CONTRAST_DISTANCE
        or Indel.normalized_similarity(left, right) > MAX_CONTRAST_SIMILARITY
    )


def _are_opposites(left: Sequence[TakeWord], right: Sequence[TakeWord]) -> bool:
    shorter, longer = sorted([_join_keys(left), _join_keys(right)], key=len)
    return {shorter, longer} in OPPOSITES or longer == f"un{shorter}"


def _is_negated(tokens: Sequence[str]) -> bool:
    return any(map(NEGATION_PATTERN.search, tokens))
