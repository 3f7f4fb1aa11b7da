"""Finds the runs of a take's words that read a script sentence, wholly or in part."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from takelark.speech.auto_cut.passages import PAUSE_MS, TakeWord, list_word_keys
from takelark.speech.auto_cut.refrains import resolve_refrains
from takelark.speech.auto_cut.remarks import is_restart_remark
from takelark.speech.auto_cut.wording import can_open_sentence
from takelark.speech.matching import match_script
from takelark.speech.script import Script, ScriptSentence
from takelark.speech.sequences import split_between

# A longer run of other words, before a sentence's opening or after its ending, is an ad-lib.
MAX_DEVIATION_WORD_COUNT = 3
WHOLE_SENTENCE_RATIO = 0.8
MIN_EXACT_MATCH_RATIO = 0.5
# After this pause, even "I" or a possible name begins a sentence.
LONG_PAUSE_MS = 1000


@dataclass(eq=False)
class Reading:
    sentence: ScriptSentence
    exact_script_indexes: list[int]
    take_words: list[TakeWord]
    # Indexes into take_words.
    start_index: int
    end_index: int
    # Whether it begins the previous reading again, and stops earlier.
    is_repeated_opening: bool = False

    @property
    def words(self) -> list[TakeWord]:
        return self.take_words[self.start_index : self.end_index]

    @property
    def word_count(self) -> int:
        return len(list_word_keys(self.words))

    @property
    def certain_word_count(self) -> int:
        return sum(bool(word.key) and not word.word.is_uncertain for word in self.words)

    @property
    def exact_count(self) -> int:
        return len(self.exact_script_indexes)

    @property
    def omitted_opening_count(self) -> int:
        return self.exact_script_indexes[0] - self.sentence.start_index

    @property
    def omitted_ending_count(self) -> int:
        return self.sentence.end_index - 1 - self.exact_script_indexes[-1]

    @property
    def is_whole(self) -> bool:
        return self.exact_count >= WHOLE_SENTENCE_RATIO * self.sentence.token_count

    @property
    def has_enough_matches(self) -> bool:
        return self.exact_count >= MIN_EXACT_MATCH_RATIO * self.certain_word_count

    @property
    def script_range(self) -> range:
        """The tokens that were read. Each word outside the exact matches stands for one more."""
        words = [word for word in self.words if word.key]
        exact_indexes = [index for index, word in enumerate(words) if word.is_scripted]
        ending = words[exact_indexes[-1] + 1 :]
        ending_count = 0 if is_restart_remark(ending) else len(ending)
        return range(
            max(self.sentence.start_index, self.exact_script_indexes[0] - exact_indexes[0]),
            min(self.sentence.end_index, self.exact_script_indexes[-1] + 1 + ending_count),
        )


def match_words(takes: Sequence[Sequence[TakeWord]], script: Script) -> None:
    """Matches all takes in one pass, so that each continues from where the last one stopped."""
    words = [word for take in takes for word in take]
    indexes = [index for index, word in enumerate(words) if word.key]
    tokens = [words[index].word.text for index in indexes]
    has_pause_before = [is_boundary(words, index) or not words[index - 1].key for index in indexes]
    for index, match in zip(indexes, match_script(tokens, has_pause_before, script), strict=True):
        words[index].match = match
    resolve_refrains(takes, script)


def find_readings(words: list[TakeWord], script: Script) -> list[Reading]:
    """Each reading is a run of exact matches that moves forward within one sentence."""
    sentences = script.sentence_by_token_index
    exact = {i: w.match.script_index for i, w in enumerate(words) if w.match and w.match.is_exact}

    def is_new_reading(left_index: int, right_index: int) -> bool:
        left, right = exact[left_index], exact[right_index]
        if right <= left or sentences[left] != sentences[right]:
            return True
        other_keys = list_word_keys(words[left_index + 1 : right_index])
        return len(other_keys) > MAX_DEVIATION_WORD_COUNT and any(
            _is_sentence_boundary(words, index + 1) for index in range(left_index, right_index)
        )

    readings = [
        Reading(sentences[exact[run[0]]], [exact[i] for i in run], words, run[0], run[-1] + 1)
        for run in split_between(exact, is_new_reading)
    ]
    credible = (reading for reading in readings if not _is_coincidence(reading))
    groups = split_between(credible, lambda left, right: not _are_swapped_clauses(left, right))
    readings = [_merge_readings(group) for group in groups]
    for previous, reading in pairwise(readings):
        reading.is_repeated_opening = (
            reading.sentence == previous.sentence
            and reading.omitted_opening_count == 0
            and reading.omitted_ending_count > previous.omitted_ending_count
        )
    for left, right in zip([None, *readings], [*readings, None], strict=True):
        _attach_words_between(left, right, words)
    return readings


def is_boundary(words: Sequence[TakeWord], index: int) -> bool:
    """Whether a pause, a sentence end or an edge of the take lies before `index`."""
    return (
        index == len(words)
        or words[index].pause_before_ms >= PAUSE_MS
        or words[index - 1].is_sentence_end
    )


def _is_sentence_boundary(words: Sequence[TakeWord], index: int) -> bool:
    """A false start has the script's punctuation, so a pause and a capital also end it."""
    if index in (0, len(words)) or words[index - 1].is_sentence_end:
        return True
    word = words[index].word
    has_own_capital = word.is_uncertain or word.text.partition("'")[0] == "I"
    min_pause_ms = LONG_PAUSE_MS if has_own_capital else PAUSE_MS
    return word.text[:1].isupper() and words[index].pause_before_ms >= min_pause_ms


def _is_coincidence(reading: Reading) -> bool:
    """Whether the matches are scattered, or are one word other than an opening said on its own."""
    if reading.exact_count > 1:
        is_scattered = reading.exact_count <= MIN_EXACT_MATCH_RATIO * reading.word_count
        return is_scattered and not reading.is_whole
    is_separate = all(
        is_boundary(reading.take_words, index) for index in (reading.start_index, reading.end_index)
    )
    return reading.omitted_opening_count > 0 or not is_separate


def _are_swapped_clauses(left: Reading, right: Reading) -> bool:
    """Whether one spoken sentence reads the later part of a script sentence first."""
    gap = range(left.end_index, right.start_index + 1)
    return (
        left.sentence == right.sentence
        and right.exact_script_indexes[-1] < left.exact_script_indexes[0]
        and not any(_is_sentence_boundary(left.take_words, index) for index in gap)
    )


def _merge_readings(readings: Sequence[Reading]) -> Reading:
    indexes = sorted({index for reading in readings for index in reading.exact_script_indexes})
    return replace(readings[0], exact_script_indexes=indexes, end_index=readings[-1].end_index)


def _attach_words_between(
    left: Reading | None, right: Reading | None, words: Sequence[TakeWord]
) -> None:
    """Extends both readings to the nearest boundary, if that is close.

    Words that replace an opening or an ending are attached up to the end of the spoken sentence.
    """
    start_index = left.end_index if left else 0
    end_index = right.start_index if right else len(words)
    gap = range(start_index, end_index + 1)
    boundaries = [index for index in gap if is_boundary(words, index)] or [end_index]
    sentence_boundaries = [index for index in gap if _is_sentence_boundary(words, index)]
    if right:
        omitted_count = right.omitted_opening_count
        word_count = end_index - max(sentence_boundaries, default=end_index)
        if omitted_count and sentence_boundaries and _can_attach(word_count, right, omitted_count):
            right.start_index -= word_count
        elif end_index - boundaries[-1] <= MAX_DEVIATION_WORD_COUNT:
            right.start_index = boundaries[-1]
        if end_index - start_index <= right.omitted_opening_count <= MAX_DEVIATION_WORD_COUNT:
            right.start_index = boundaries[0]
        end_index = right.start_index
    if left:
        sentence_end_index = min([*sentence_boundaries, end_index])
        has_remark = is_restart_remark(words[boundaries[0] : sentence_end_index])
        word_count = sentence_end_index - start_index
        following = words[boundaries[0] : boundaries[0] + 1]
        is_abandoned = left.is_repeated_opening and any(map(can_open_sentence, following))
        if not (has_remark or is_abandoned) and _can_attach(
            word_count, left, left.omitted_ending_count
        ):
            left.end_index += word_count
        elif boundaries[0] - start_index <= MAX_DEVIATION_WORD_COUNT:
            left.end_index = boundaries[0]


def _can_attach(word_count: int, reading: Reading, omitted_token_count: int) -> bool:
    """A whole reading takes few words, because a retake would remove them with it."""
    max_word_count = omitted_token_count + MAX_DEVIATION_WORD_COUNT if omitted_token_count else 0
    return not reading.is_whole or word_count <= max_word_count
