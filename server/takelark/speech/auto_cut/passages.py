"""The unit that the auto-cut keeps, removes and orders: consecutive words of one take."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from takelark.speech.matching import Match
from takelark.speech.script import ScriptSentence
from takelark.speech.sequences import split_between
from takelark.speech.tokens import get_key, is_sentence_end
from takelark.speech.words import CutReason, Word

# The shortest silence that can precede a restart.
PAUSE_MS = 150


@dataclass
class TakeWord:
    """A Word with the auto-cut's working state."""

    id: str
    asset_id: str
    word: Word
    # Infinite for the first word of a take.
    pause_before_ms: float
    match: Match | None = None
    cut_reason: CutReason | None = None
    # Set on the first word of each attempt.
    attempt_group_id: str | None = None

    @cached_property
    def key(self) -> str:
        """Empty for fillers and unrecognised speech, which comparisons skip."""
        return "" if self.word.is_filler else get_key(self.word.text)

    @cached_property
    def is_sentence_end(self) -> bool:
        return is_sentence_end(self.word.text)

    @property
    def is_scripted(self) -> bool:
        return self.match is not None and self.match.is_exact

    @property
    def is_take_start(self) -> bool:
        return math.isinf(self.pause_before_ms)


@dataclass
class Passage:
    words: list[TakeWord]
    # The sentence that the words read, wholly or in part. None for an ad-lib.
    sentence: ScriptSentence | None = None
    # The indexes into Script.tokens that the words say or replace.
    script_range: range = range(0)

    @property
    def has_sentence_opening(self) -> bool:
        return self.sentence is not None and self.sentence.start_index in self.script_range


def list_word_keys(words: Sequence[TakeWord]) -> list[str]:
    return [key for word in words if (key := word.key)]


def split_sentences(words: Sequence[TakeWord]) -> list[list[TakeWord]]:
    return split_between(words, lambda left, right: left.is_sentence_end or right.is_take_start)


def cut_words(words: Sequence[TakeWord], reason: CutReason) -> None:
    for word in words:
        word.cut_reason = word.cut_reason or reason
