"""Divides speech into phrases, and compares them by their letters."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from itertools import accumulate

from rapidfuzz.distance import Indel

from takelark.speech.auto_cut.passages import PAUSE_MS, TakeWord, list_word_keys
from takelark.speech.tokens import strip_punctuation


class SpokenText:
    """Words that all have a key. A phrase is a range of indexes into them."""

    def __init__(self, words: Sequence[TakeWord]) -> None:
        self.words = words
        self.keys = list_word_keys(words)
        self.boundaries = [i for i in range(len(words) + 1) if self._is_phrase_boundary(i)]
        self._letters = "".join(self.keys)
        self._letter_offsets = [0, *accumulate(map(len, self.keys))]

    def get_words(self, phrase: range) -> Sequence[TakeWord]:
        return self.words[phrase.start : phrase.stop]

    def get_letters(self, phrase: range) -> str:
        offsets = self._letter_offsets
        return self._letters[offsets[phrase.start] : offsets[phrase.stop]]

    def list_boundaries(self, first_index: int, last_index: int) -> list[int]:
        start = bisect_left(self.boundaries, first_index)
        return self.boundaries[start : bisect_right(self.boundaries, last_index)]

    def find_closest_phrase(self, phrase: range, start_index: int) -> tuple[range, float]:
        """Returns the phrase at `start_index` that is most like `phrase`, and its similarity."""
        letters = self.get_letters(phrase)
        end_offset = self._letter_offsets[start_index] + len(letters)
        end_index = min(bisect_left(self._letter_offsets, end_offset), len(self.words))
        similarity, end_index = max(
            (Indel.normalized_similarity(letters, self.get_letters(range(start_index, end))), end)
            for end in (end_index - 1, end_index)
        )
        return range(start_index, end_index), similarity

    def has_same_word_pair(self, index: int, other_index: int) -> bool:
        return self.keys[index : index + 2] == self.keys[other_index : other_index + 2]

    def is_question(self, phrase: range) -> bool:
        """Whether the sentence in which `phrase` ends has a question mark."""
        endings = (word.word.text for word in self.words[phrase[-1] :] if word.is_sentence_end)
        return "?" in next(endings, "")

    def is_take_boundary(self, index: int) -> bool:
        words = self.words
        return not 0 < index < len(words) or words[index - 1].asset_id != words[index].asset_id

    def is_sentence_boundary(self, index: int) -> bool:
        return not 0 < index < len(self.words) or self.words[index - 1].is_sentence_end

    def _is_phrase_boundary(self, index: int) -> bool:
        if self.is_sentence_boundary(index):
            return True
        previous_text = self.words[index - 1].word.text
        has_punctuation = strip_punctuation(previous_text) != previous_text
        return has_punctuation or self.words[index].pause_before_ms >= PAUSE_MS
