"""Cuts the retakes and false starts that no script sentence accounts for."""

from collections.abc import Iterable, Sequence
from itertools import takewhile

from takelark.speech.auto_cut.passages import (
    Passage,
    TakeWord,
    cut_words,
    list_word_keys,
    split_sentences,
)
from takelark.speech.auto_cut.remarks import is_restart_remark
from takelark.speech.auto_cut.repeat_finder import Repeat, RepeatFinder
from takelark.speech.auto_cut.wording import is_new_word, is_unfinished

# A sentence with this many new words is no part of the retake that surrounds it.
MIN_ASIDE_NEW_WORD_COUNT = 2
MIN_ASIDE_NEW_WORD_RATIO = 0.5


def cut_repeats(passages: Sequence[Passage]) -> None:
    """Cuts in rounds, because removing one attempt makes neighbours of those around it.

    Only unscripted words are cut. If they repeat a reading, they are a stutter or a misrecognised
    attempt at its sentence.
    """
    words = [word for passage in passages for word in passage.words]
    is_removable = [
        not (passage.sentence and word.is_scripted)
        for passage in passages
        for word in passage.words
    ]
    while True:
        indexes = [index for index, word in enumerate(words) if word.key and not word.cut_reason]
        finder = RepeatFinder([words[i] for i in indexes], [is_removable[i] for i in indexes])
        repeats = _select_disjoint(finder.find_restarts()) or _select_disjoint(
            finder.find_trailing_false_starts()
        )
        if not repeats:
            return
        for repeat in repeats:
            removed = _list_removed_words(repeat, words, indexes)
            kept = [words[indexes[index]] for index in repeat.kept]
            cut_words(_omit_asides(removed, kept), repeat.reason)
            _group_attempts(words, words[indexes[repeat.removed.start]], kept[0])


def _select_disjoint(repeats: Iterable[Repeat]) -> list[Repeat]:
    selected = []
    used_indexes: set[int] = set()
    for repeat in sorted(repeats, key=lambda repeat: -repeat.score):
        if used_indexes.isdisjoint(repeat.removed):
            used_indexes.update(repeat.removed)
            selected.append(repeat)
    return selected


def _list_removed_words(
    repeat: Repeat, words: Sequence[TakeWord], indexes: Sequence[int]
) -> list[TakeWord]:
    """Adds the fillers after the attempt, and an opening that is unrecognised in both attempts."""
    start_index, end_index = indexes[repeat.removed.start], indexes[repeat.removed[-1]] + 1
    if all(i > 0 and not words[i - 1].word.text for i in (start_index, indexes[repeat.kept.start])):
        start_index -= 1
    fillers = takewhile(lambda word: word.word.is_filler, words[end_index:])
    return [*words[start_index:end_index], *fillers]


def _omit_asides(removed: Sequence[TakeWord], kept: Sequence[TakeWord]) -> list[TakeWord]:
    """Returns `removed` without the later sentences that `kept` does not say again."""
    kept_keys = set(list_word_keys(kept))

    def is_aside(words: Sequence[TakeWord]) -> bool:
        new_word_count = sum(is_new_word(word, kept_keys) for word in words)
        min_count = max(MIN_ASIDE_NEW_WORD_COUNT, MIN_ASIDE_NEW_WORD_RATIO * len(words))
        return new_word_count >= min_count and not (
            is_unfinished(words) or is_restart_remark(words)
        )

    first, *others = split_sentences(removed)
    return first + [word for sentence in others if not is_aside(sentence) for word in sentence]


def _group_attempts(words: Sequence[TakeWord], removed: TakeWord, kept: TakeWord) -> None:
    """Gives the first words of two attempts one group id, merging their existing groups."""
    kept.attempt_group_id = kept.attempt_group_id or kept.id
    removed.attempt_group_id = merged_id = removed.attempt_group_id or removed.id
    for word in words:
        if word.attempt_group_id == merged_id:
            word.attempt_group_id = kept.attempt_group_id
