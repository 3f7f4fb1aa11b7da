"""Finds retakes and false starts without a script, by comparing neighbouring phrases."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import accumulate, product, takewhile

from rapidfuzz.distance import Indel

from takelark.speech.contrasts import is_parallel
from takelark.speech.numbers import is_number
from takelark.speech.passages import (
    MAX_RESTART_REMARK_WORD_COUNT,
    PAUSE_MS,
    TakeWord,
    cut_words,
    is_restart_remark,
    list_word_keys,
)
from takelark.speech.tokens import is_sentence_end, strip_punctuation
from takelark.speech.words import CutReason

MIN_SIMILARITY = 0.75
MAX_PHRASE_WORD_COUNT = 60
# By word count, the pause after a short phrase that tells a restart from "very, very".
MIN_RESTART_PAUSES_MS = {1: 500, 2: PAUSE_MS}
# Sentences often share their first two words, so a shorter pause after them is a hesitation.
SHORT_TRAILING_PAUSE_MS = 1000
# Moonshine also writes full stops at pauses, so a false start this long is compared across them.
LONG_TRAILING_WORD_COUNT = 7
# An exact repetition of this many words is a restart wherever it occurs.
STUMBLE_WORD_COUNTS = range(3, 9)


@dataclass(frozen=True)
class Repeat:
    # Indexes into the searched words. `removed` includes a remark such as "sorry".
    removed: range
    kept: range
    reason: CutReason
    # Grows with matching letters and falls with differing ones, so the best bounds score highest.
    score: float


def cut_repeats(words: Sequence[TakeWord]) -> None:
    """Cuts in rounds, because removing one attempt makes neighbours of those around it."""
    while True:
        indexes = [index for index, word in enumerate(words) if word.key and not word.cut_reason]
        repeats = _select_disjoint(RepeatFinder([words[i] for i in indexes]).find_repeats())
        if not repeats:
            return
        for repeat in repeats:
            end_index = indexes[repeat.removed[-1]] + 1
            removed = words[indexes[repeat.removed.start] : end_index]
            fillers = takewhile(lambda word: word.word.is_filler, words[end_index:])
            cut_words([*removed, *fillers], repeat.reason)
            _group_attempts(words, removed[0], words[indexes[repeat.kept.start]])


def _select_disjoint(repeats: Iterator[Repeat]) -> list[Repeat]:
    selected = []
    used_indexes: set[int] = set()
    for repeat in sorted(repeats, key=lambda repeat: -repeat.score):
        indexes = {*repeat.removed, *repeat.kept}
        if used_indexes.isdisjoint(indexes):
            used_indexes |= indexes
            selected.append(repeat)
    return selected


def _group_attempts(words: Sequence[TakeWord], removed: TakeWord, kept: TakeWord) -> None:
    """Gives the first words of two attempts one group id, merging their existing groups."""
    kept.attempt_group_id = kept.attempt_group_id or kept.id
    removed.attempt_group_id = merged_id = removed.attempt_group_id or removed.id
    for word in words:
        if word.attempt_group_id == merged_id:
            word.attempt_group_id = kept.attempt_group_id


class RepeatFinder:
    def __init__(self, words: Sequence[TakeWord]) -> None:
        self._words = words
        self._keys = list_word_keys(words)
        self._letters = "".join(self._keys)
        self._letter_offsets = [0, *accumulate(map(len, self._keys))]
        self._boundaries = [i for i in range(len(words) + 1) if self._is_phrase_boundary(i)]

    def find_repeats(self) -> Iterator[Repeat]:
        for position, end_index in enumerate(self._boundaries):
            restart_indexes = self._list_restart_indexes(position)
            first_position = bisect_left(self._boundaries, end_index - MAX_PHRASE_WORD_COUNT)
            for start_index in self._boundaries[first_position:position]:
                phrase = range(start_index, end_index)
                yield from self._find_restarts(phrase, restart_indexes)
                yield from self._find_trailing_false_start(phrase)
        yield from self._find_stumbles()

    def _find_stumbles(self) -> Iterator[Repeat]:
        """Finds a restart within a phrase, as in "and then we go to we go to the shop"."""
        for index, word_count in product(range(len(self._words)), STUMBLE_WORD_COUNTS):
            removed = range(index, index + word_count)
            kept = range(removed.stop, removed.stop + word_count)
            keys = self._keys[removed.start : removed.stop]
            if (
                keys == self._keys[kept.start : kept.stop]
                and not any(self._is_sentence_boundary(index + 1) for index in removed)
                and not all(map(is_number, keys))
            ):
                yield Repeat(removed, kept, "false_start", score=0)

    def _list_restart_indexes(self, position: int) -> list[int]:
        """Returns the boundary at `position`, and those after a remark there, such as "sorry"."""
        end_index = self._boundaries[position]
        return [
            index
            for index in self._boundaries[position : position + MAX_RESTART_REMARK_WORD_COUNT]
            if index < len(self._words)
            and (index == end_index or is_restart_remark(self._words[end_index:index]))
        ]

    def _find_restarts(self, phrase: range, restart_indexes: Sequence[int]) -> Iterator[Repeat]:
        min_pause_ms = MIN_RESTART_PAUSES_MS.get(len(phrase), 0)
        for index in restart_indexes:
            has_pause = self._words[index].pause_before_ms >= min_pause_ms
            if has_pause and (result := self._match_phrase(phrase, index)):
                kept, score = result
                is_complete = self._is_sentence_boundary(kept.stop)
                reason: CutReason = "retake" if is_complete else "false_start"
                yield Repeat(range(phrase.start, index), kept, reason, score)

    def _find_trailing_false_start(self, phrase: range) -> Iterator[Repeat]:
        """Finds that `phrase` only begins the sentence before it again."""
        if not self._is_abandoned(phrase):
            return
        for index in reversed(range(max(0, phrase.start - MAX_PHRASE_WORD_COUNT), phrase.start)):
            if self._is_phrase_boundary(index) and (result := self._match_phrase(phrase, index)):
                opening, score = result
                if opening.stop < phrase.start and not self._is_sentence_boundary(opening.stop):
                    yield Repeat(phrase, range(index, phrase.start), "false_start", score)
            if self._is_sentence_boundary(index) and len(phrase) < LONG_TRAILING_WORD_COUNT:
                return

    def _match_phrase(self, phrase: range, start_index: int) -> tuple[range, float] | None:
        """Returns the words from `start_index` that say `phrase`, and the score of the match."""
        letters = self._get_letters(phrase)
        end_offset = self._letter_offsets[start_index] + len(letters)
        end_index = min(bisect_left(self._letter_offsets, end_offset), len(self._words))
        similarity, end_index = max(
            (Indel.normalized_similarity(letters, self._get_letters(range(start_index, end))), end)
            for end in (end_index - 1, end_index)
        )
        other = range(start_index, end_index)
        if similarity < MIN_SIMILARITY or self._is_parallel(phrase, other):
            return None
        return other, (similarity - MIN_SIMILARITY) * len(letters)

    def _is_parallel(self, phrase: range, other: range) -> bool:
        other_end_index = min(max(other.stop, other.start + len(phrase)), len(self._words))
        return is_parallel(
            self._words[phrase.start : phrase.stop],
            self._words[other.start : other_end_index],
            is_opening=not self._is_sentence_boundary(other_end_index),
        )

    def _get_letters(self, indexes: range) -> str:
        offsets = self._letter_offsets
        return self._letters[offsets[indexes.start] : offsets[indexes.stop]]

    def _is_abandoned(self, phrase: range) -> bool:
        """Whether a new sentence follows, and not the last word or two of this one."""
        has_pause_before = self._words[phrase.start].pause_before_ms >= PAUSE_MS
        if len(phrase) == 1 or not (has_pause_before or self._is_sentence_boundary(phrase.start)):
            return False
        following = self._words[phrase.stop : phrase.stop + 2]
        min_pause_ms = SHORT_TRAILING_PAUSE_MS if len(phrase) == 2 else PAUSE_MS
        return not following or (
            following[0].pause_before_ms >= min_pause_ms
            and following[0].word.text[0].isupper()
            and not any(is_sentence_end(word.word.text) for word in following)
        )

    def _is_sentence_boundary(self, index: int) -> bool:
        return index in (0, len(self._words)) or is_sentence_end(self._words[index - 1].word.text)

    def _is_phrase_boundary(self, index: int) -> bool:
        if self._is_sentence_boundary(index):
            return True
        previous_text = self._words[index - 1].word.text
        has_punctuation = strip_punctuation(previous_text) != previous_text
        return has_punctuation or self._words[index].pause_before_ms >= PAUSE_MS
