"""Tells attempts at script sentences from ad-libs that borrow the script's words."""

from collections import Counter
from collections.abc import Sequence
from itertools import chain, pairwise

from takelark.speech.auto_cut.paraphrases import get_wording_similarity
from takelark.speech.auto_cut.passages import Passage, TakeWord, list_word_keys
from takelark.speech.auto_cut.readings import Reading, find_readings, is_boundary
from takelark.speech.auto_cut.remarks import is_correction, is_restart_remark
from takelark.speech.auto_cut.wording import can_be_echo, is_new_word, is_unfinished
from takelark.speech.numbers import is_number
from takelark.speech.script import Script

# This many exact matches are no coincidence. Fewer suffice for the opening of a sentence.
MIN_EXACT_MATCH_COUNT = 4
MIN_OPENING_MATCH_COUNT = 2
MAX_OMITTED_OPENING_COUNT = 1
# With this share of new words, a reading is a variation of the sentence.
MIN_VARIATION_RATIO = 0.25
# A variation this similar to the sentence, said just before it, is a failed attempt.
MIN_SLIP_SIMILARITY = 0.7
# A variation with this share of the sentence's length can stand for all of it.
MIN_REWORDING_LENGTH_RATIO = 0.6


def split_passages(words: list[TakeWord], script: Script) -> list[Passage]:
    """Returns passages that contain each word of one take once, in source order."""
    readings = find_readings(words, script)
    classifier = ReadingClassifier(readings, script)
    passages = []
    index = 0
    for reading in filter(classifier.is_attempt, readings):
        is_rewording = classifier.is_rewording(reading)
        script_range = reading.sentence.token_range if is_rewording else reading.script_range
        passages.append(Passage(words[index : reading.start_index]))
        passages.append(Passage(reading.words, reading.sentence, script_range))
        index = reading.end_index
    passages.append(Passage(words[index:]))
    return [passage for passage in passages if passage.words]


class ReadingClassifier:
    """Judges each reading of one take by the readings around it."""

    def __init__(self, readings: Sequence[Reading], script: Script) -> None:
        self._script = script
        self._previous = {right: left for left, right in pairwise(readings)}
        self._following = dict(pairwise(readings))
        ranked = sorted(readings, key=lambda reading: (reading.exact_count, -reading.word_count))
        self._best_by_sentence = {reading.sentence: reading for reading in ranked}
        # How many of its two neighbours in the script are read next to each sentence.
        pairs = {(a.sentence, b.sentence) for a, b in pairwise(readings) if _are_consecutive(a, b)}
        self._neighbor_counts = Counter(chain.from_iterable(pairs))

    def is_attempt(self, reading: Reading) -> bool:
        is_best = self._is_best(reading)
        if not is_best and self._is_variation(reading):
            return self._is_slip(reading) or self._is_after_correction(reading)
        if reading.is_whole and reading.exact_count >= MIN_EXACT_MATCH_COUNT:
            return is_best or self._is_separate(reading)
        if not (reading.has_enough_matches and self._is_separate(reading)):
            return False
        return reading.is_whole or self._is_resumption(reading) or not self._is_quotation(reading)

    def is_rewording(self, reading: Reading) -> bool:
        """Whether the reading says the whole sentence, partly in other words.

        A single new word may be the slip that ended an attempt, unless it is a number.
        """
        new_tokens = [word.word.text for word in self._list_new_words(reading)]
        return (
            (self._is_best(reading) or self._is_after_correction(reading))
            and self._is_variation(reading)
            and (len(new_tokens) > 1 or is_number(new_tokens[0]))
            and not is_unfinished(reading.words)
            and reading.word_count >= MIN_REWORDING_LENGTH_RATIO * reading.sentence.token_count
        )

    def _is_best(self, reading: Reading) -> bool:
        """Whether no reading in the take is closer to the sentence."""
        return self._best_by_sentence[reading.sentence] is reading

    def _list_new_words(self, reading: Reading) -> list[TakeWord]:
        """Returns the words that neither the script nor a better reading accounts for."""
        best = self._best_by_sentence[reading.sentence]
        known_keys = [] if best is reading else list_word_keys(best.words)
        return [
            word for word in reading.words if not word.is_scripted and is_new_word(word, known_keys)
        ]

    def _is_variation(self, reading: Reading) -> bool:
        """Whether many words are new, or a partial reading has a new ending."""
        new_words = self._list_new_words(reading)
        if not new_words or is_restart_remark(new_words):
            return False
        has_new_ending = new_words[-1] is reading.words[-1] and not is_unfinished(new_words)
        return len(new_words) >= MIN_VARIATION_RATIO * reading.certain_word_count or (
            has_new_ending and not reading.is_whole
        )

    def _is_slip(self, reading: Reading) -> bool:
        """Whether a variation is a mistake that the next reading puts right."""
        tokens = self._script.get_tokens(reading.sentence)
        is_broken_off = is_unfinished(reading.words) or not reading.words[-1].is_sentence_end
        has_one_wrong_word = MIN_EXACT_MATCH_COUNT <= reading.exact_count == reading.word_count - 1
        return self._is_restarted(reading) and (
            (is_broken_off and reading.has_enough_matches)
            or has_one_wrong_word
            or reading.is_whole
            or get_wording_similarity(reading.words, tokens) >= MIN_SLIP_SIMILARITY
            or is_restart_remark(self._get_gap(reading))
        )

    def _is_quotation(self, reading: Reading) -> bool:
        """Whether part of a sentence is said on purpose, and is no false start."""
        has_opening = _has_opening(reading)
        is_echo = can_be_echo(reading.words)
        if self._is_restarted(reading) or is_correction(self._get_gap(reading)):
            return is_echo and not has_opening and reading.words[-1].is_sentence_end
        min_count = MIN_OPENING_MATCH_COUNT if has_opening else MIN_EXACT_MATCH_COUNT
        if reading.exact_count < min_count:
            return True
        if self._is_best(reading):
            return self._neighbor_counts[reading.sentence] < self._count_required_neighbors(reading)
        if self._get_previous_attempt(reading):
            return is_echo and reading.omitted_opening_count > 0
        return not (has_opening and is_unfinished(reading.words))

    def _count_required_neighbors(self, reading: Reading) -> int:
        """The weaker the match, the more must its position show that it stands for the sentence."""
        if self._is_variation(reading):
            is_close = _has_opening(reading) and reading.exact_count >= MIN_EXACT_MATCH_COUNT
            return 1 if is_close else 2
        is_abandoned_take = _has_opening(reading) and len(self._best_by_sentence) == 1
        return 1 if can_be_echo(reading.words) and not is_abandoned_take else 0

    def _is_after_correction(self, reading: Reading) -> bool:
        previous = self._get_previous_attempt(reading)
        return previous is not None and is_correction(self._get_gap(previous))

    def _is_restarted(self, reading: Reading) -> bool:
        """Whether the owner next goes back in the script, after a remark at most."""
        following, gap = self._following.get(reading), self._get_gap(reading)
        if not following or (list_word_keys(gap) and not is_restart_remark(gap)):
            return False
        return following.sentence == reading.sentence or (
            following.sentence.start_index < reading.sentence.start_index
            and _are_consecutive(self._previous.get(reading), reading)
        )

    def _is_resumption(self, reading: Reading) -> bool:
        previous = self._get_previous_attempt(reading)
        return previous is not None and reading.omitted_ending_count < previous.omitted_ending_count

    def _is_separate(self, reading: Reading) -> bool:
        """Whether a boundary or another reading lies on each side."""
        words, previous = reading.take_words, self._previous.get(reading)
        is_after_reading = previous is not None and not self._get_gap(previous)
        return (is_after_reading or is_boundary(words, reading.start_index)) and (
            not self._get_gap(reading) or is_boundary(words, reading.end_index)
        )

    def _get_previous_attempt(self, reading: Reading) -> Reading | None:
        previous = self._previous.get(reading)
        return previous if previous and previous.sentence == reading.sentence else None

    def _get_gap(self, reading: Reading) -> list[TakeWord]:
        """Returns the words between `reading` and the next reading or the take's end."""
        following = self._following.get(reading)
        return reading.take_words[reading.end_index : following.start_index if following else None]


def _are_consecutive(left: Reading | None, right: Reading | None) -> bool:
    return bool(left and right and left.sentence.end_index == right.sentence.start_index)


def _has_opening(reading: Reading) -> bool:
    return reading.omitted_opening_count <= MAX_OMITTED_OPENING_COUNT
