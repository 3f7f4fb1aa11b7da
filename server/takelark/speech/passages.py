"""The unit that the auto-cut keeps, removes and orders: consecutive words of one take."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from takelark.speech.matching import Match
from takelark.speech.script import ScriptSentence
from takelark.speech.tokens import get_key
from takelark.speech.words import CutReason, Word

# The shortest silence that can precede a restart.
PAUSE_MS = 150
MAX_RESTART_REMARK_WORD_COUNT = 12
# Keys, so without apostrophes.
# fmt: off
RESTART_PHRASES = (
    "sorry", "oops", "whoops", "hang on", "hold on", "no wait", "wait no", "start over",
    "start again", "try again", "that again", "one more time", "scratch that", "messed", "redo",
)
# fmt: on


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


@dataclass
class Passage:
    words: list[TakeWord]
    # The sentence that the words read, wholly or in part. None for an ad-lib.
    sentence: ScriptSentence | None = None

    @property
    def has_sentence_opening(self) -> bool:
        return self.sentence is not None and self.sentence.start_index in self.script_indexes

    @property
    def script_indexes(self) -> list[int]:
        """The tokens of the sentence that the words match, in ascending order."""
        if not self.sentence:
            return []
        indexes = {word.match.script_index for word in self.words if word.match}
        return sorted(indexes & set(range(self.sentence.start_index, self.sentence.end_index)))


def list_word_keys(words: Sequence[TakeWord]) -> list[str]:
    return [key for word in words if (key := word.key)]


def cut_words(words: Sequence[TakeWord], reason: CutReason) -> None:
    for word in words:
        word.cut_reason = word.cut_reason or reason


def is_restart_remark(words: Sequence[TakeWord]) -> bool:
    """Whether the words announce another attempt, as in "Sorry, let me try that again"."""
    keys = list_word_keys(words)
    text = f" {' '.join(keys)} "
    return len(keys) <= MAX_RESTART_REMARK_WORD_COUNT and any(
        f" {phrase} " in text for phrase in RESTART_PHRASES
    )
