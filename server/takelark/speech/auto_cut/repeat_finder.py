"""Finds retakes and false starts without a script, by comparing neighbouring phrases."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import product

from takelark.speech.auto_cut.contrasts import (
    count_unmatched_ending_words,
    has_same_opening,
    is_parallel,
)
from takelark.speech.auto_cut.passages import PAUSE_MS, TakeWord, list_word_keys, split_sentences
from takelark.speech.auto_cut.phrases import SpokenText
from takelark.speech.auto_cut.remarks import MAX_REMARK_WORD_COUNT, is_correction, is_restart_remark
from takelark.speech.auto_cut.wording import can_be_echo, can_open_sentence, is_unfinished
from takelark.speech.numbers import is_number
from takelark.speech.words import CutReason

MIN_SIMILARITY = 0.75
# For a phrase in which most words are uncertain, and which this pause follows.
MIN_DOUBTFUL_SIMILARITY = 0.6
MIN_DOUBTFUL_PAUSE_MS = 500
MAX_PHRASE_WORD_COUNT = 60
# A take up to this long is also compared as a whole.
MAX_TAKE_WORD_COUNT = 500
# By word count, the pause after a short phrase that tells a restart from "very, very".
MIN_RESTART_PAUSES_MS = {1: 500, 2: PAUSE_MS}
# A sentence this short is said twice for emphasis: "One more. One more."
MAX_EMPHASIS_WORD_COUNT = 2
MAX_EMPHASIS_PAUSE_MS = 1000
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


class RepeatFinder:
    def __init__(self, words: Sequence[TakeWord], is_removable: Sequence[bool]) -> None:
        self._text = SpokenText(words)
        self._is_removable = is_removable

    def find_restarts(self) -> Iterator[Repeat]:
        """Finds the phrases that the next words say again."""
        restart_indexes = {end: self._list_restart_indexes(end) for end in self._text.boundaries}
        for phrase in self._iterate_phrases():
            for index in restart_indexes[phrase.stop]:
                if repeat := self._match_restart(phrase, index):
                    yield repeat
        yield from self._find_stumbles()

    def find_trailing_false_starts(self) -> Iterator[Repeat]:
        """Finds the phrases that only begin the sentence before them again."""
        text = self._text
        for phrase in filter(self._is_abandoned, self._iterate_phrases()):
            first_index = phrase.start - MAX_PHRASE_WORD_COUNT
            for index in reversed(text.list_boundaries(first_index, phrase.start - 1)):
                if repeat := self._match_trailing_false_start(phrase, index):
                    yield repeat
                if text.is_sentence_boundary(index) and len(phrase) < LONG_TRAILING_WORD_COUNT:
                    break

    def _iterate_phrases(self) -> Iterator[range]:
        """Yields each removable phrase. A whole take may include the first words of the next."""
        text = self._text
        take_word_counts = Counter(word.asset_id for word in text.words)
        for start_index in text.boundaries[:-1]:
            max_count = MAX_PHRASE_WORD_COUNT
            take_word_count = take_word_counts[text.words[start_index].asset_id]
            if text.is_take_boundary(start_index) and take_word_count <= MAX_TAKE_WORD_COUNT:
                max_count = max(max_count, take_word_count + MAX_REMARK_WORD_COUNT)
            for end_index in text.list_boundaries(start_index + 1, start_index + max_count):
                if all(self._is_removable[start_index:end_index]):
                    yield range(start_index, end_index)

    def _find_stumbles(self) -> Iterator[Repeat]:
        """Finds a restart within a phrase, as in "and then we go to we go to the shop"."""
        text = self._text
        for index, word_count in product(range(len(text.words)), STUMBLE_WORD_COUNTS):
            removed = range(index, index + word_count)
            kept = range(removed.stop, removed.stop + word_count)
            keys = text.keys[removed.start : removed.stop]
            if (
                keys == text.keys[kept.start : kept.stop]
                and all(self._is_removable[removed.start : removed.stop])
                and not any(word.is_sentence_end for word in text.get_words(removed))
                and not all(map(is_number, keys))
            ):
                yield Repeat(removed, kept, "false_start", score=0)

    def _list_restart_indexes(self, end_index: int) -> list[int]:
        """Returns `end_index`, and the boundaries after a remark there, such as "sorry"."""
        words = self._text.words
        last_index = min(end_index + MAX_REMARK_WORD_COUNT, len(words) - 1)
        return [
            index
            for index in self._text.list_boundaries(end_index, last_index)
            if all(self._is_removable[end_index:index])
            and (index == end_index or is_restart_remark(words[end_index:index]))
        ]

    def _match_restart(self, phrase: range, index: int) -> Repeat | None:
        text = self._text
        has_pause = text.words[index].pause_before_ms >= MIN_RESTART_PAUSES_MS.get(len(phrase), 0)
        if not has_pause or not (result := self._match_phrase(phrase, index)):
            return None
        kept, score = result
        words = text.get_words(phrase)
        unmatched_count = count_unmatched_ending_words(words, text.get_words(kept))
        if unmatched_count and not text.is_sentence_boundary(phrase.stop - unmatched_count):
            return None
        remark = text.words[phrase.stop : index]
        is_corrected = len(split_sentences(words)) == 1 and is_correction(remark)
        is_deliberate = self._is_parallel(phrase, kept) or self._is_rhetorical(phrase, kept)
        if is_deliberate and not is_corrected:
            return None
        reason: CutReason = "retake" if text.is_sentence_boundary(kept.stop) else "false_start"
        return Repeat(range(phrase.start, index), kept, reason, score)

    def _match_trailing_false_start(self, phrase: range, index: int) -> Repeat | None:
        text = self._text
        if not (result := self._match_phrase(phrase, index)):
            return None
        opening, score = result
        if opening.stop >= phrase.start or text.is_sentence_boundary(opening.stop):
            return None
        # If both go on alike, the pause is a hesitation within a parallel sentence.
        remaining_keys = text.keys[opening.stop : phrase.start][:2]
        if remaining_keys == text.keys[phrase.stop : phrase.stop + len(remaining_keys)]:
            return None
        words, opening_words = text.get_words(phrase), text.get_words(opening)
        if count_unmatched_ending_words(words, opening_words) or self._is_parallel(phrase, opening):
            return None
        # Within a sentence, a clause that is merely similar is that sentence's own ending.
        has_same_first_words = text.has_same_word_pair(phrase.start, opening.start)
        if not (has_same_first_words or text.is_sentence_boundary(phrase.start)):
            return None
        return Repeat(phrase, range(index, phrase.start), "false_start", score)

    def _match_phrase(self, phrase: range, start_index: int) -> tuple[range, float] | None:
        """Returns the words from `start_index` that say `phrase`, and the score of the match."""
        text = self._text
        other, similarity = text.find_closest_phrase(phrase, start_index)
        words = text.get_words(phrase)
        is_similar = similarity >= self._get_min_similarity(phrase)
        if not (is_similar and has_same_opening(words, text.get_words(other))):
            return None
        return other, (similarity - MIN_DOUBTFUL_SIMILARITY) * len(text.get_letters(phrase))

    def _get_min_similarity(self, phrase: range) -> float:
        if len(phrase) == 1:
            return 1
        text = self._text
        is_separate = (
            text.is_take_boundary(phrase.stop)
            or text.words[phrase.stop].pause_before_ms >= MIN_DOUBTFUL_PAUSE_MS
        )
        uncertain_count = sum(word.word.is_uncertain for word in text.get_words(phrase))
        is_doubtful = is_separate and 2 * uncertain_count > len(phrase)
        return MIN_DOUBTFUL_SIMILARITY if is_doubtful else MIN_SIMILARITY

    def _is_parallel(self, phrase: range, other: range) -> bool:
        """Also compares the first sentence alone, which a long retake after it would outweigh."""
        words = self._text.get_words(phrase)
        first_count = len(split_sentences(words)[0])
        if first_count < len(words) and self._is_parallel(
            phrase[:first_count], other[:first_count]
        ):
            return True
        end_index = other.start + max(len(other), len(phrase))
        is_opening = not self._text.is_sentence_boundary(end_index)
        return is_parallel(words, self._text.words[other.start : end_index], is_opening)

    def _is_rhetorical(self, phrase: range, repetition: range) -> bool:
        """Whether a sentence is answered or emphasised, or its ending opens the next sentence."""
        text = self._text
        words = text.get_words(phrase)
        is_finished = words[-1].is_sentence_end and not is_unfinished(words)
        if not is_finished or text.is_take_boundary(repetition.start):
            return False
        if can_be_echo(words) and text.is_question(phrase) and not text.is_question(repetition):
            return True
        is_short = len(phrase) <= MAX_EMPHASIS_WORD_COUNT
        if text.is_sentence_boundary(repetition.stop):
            return is_short and text.words[repetition.start].pause_before_ms < MAX_EMPHASIS_PAUSE_MS
        keys, restart_key = list_word_keys(words), text.keys[repetition.start]
        omits_first_word = restart_key in keys and restart_key != keys[0]
        return not text.is_sentence_boundary(phrase.start) and (is_short or omits_first_word)

    def _is_abandoned(self, phrase: range) -> bool:
        """Whether a new sentence follows, and not the last word or two of this one."""
        text = self._text
        has_pause_before = text.words[phrase.start].pause_before_ms >= PAUSE_MS
        if len(phrase) == 1 or not (has_pause_before or text.is_sentence_boundary(phrase.start)):
            return False
        if text.is_take_boundary(phrase.stop):
            return len(phrase) > MAX_EMPHASIS_WORD_COUNT or not can_be_echo(text.get_words(phrase))
        following = text.words[phrase.stop : phrase.stop + 2]
        is_before_attempt = following[0].attempt_group_id or not self._is_removable[phrase.stop]
        min_pause_ms = SHORT_TRAILING_PAUSE_MS if len(phrase) == 2 else PAUSE_MS
        return bool(is_before_attempt) or (
            following[0].pause_before_ms >= min_pause_ms
            and (len(phrase) >= LONG_TRAILING_WORD_COUNT or can_open_sentence(following[0]))
            and not any(word.is_sentence_end for word in following)
        )
