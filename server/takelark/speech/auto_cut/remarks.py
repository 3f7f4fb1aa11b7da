"""Recognises what the owner says about the recording, and not to the audience."""

import re
from collections.abc import Sequence

from takelark.speech.auto_cut.passages import TakeWord, list_word_keys
from takelark.speech.auto_cut.wording import FUNCTION_WORDS

MAX_REMARK_WORD_COUNT = 12
# More words than this before "sorry", other than CORRECTION_WORDS, were said to the audience.
MAX_LEADING_WORD_COUNT = 1
# The patterns and sets hold keys, so they have no apostrophes.
CORRECTION_PATTERN = re.compile(
    r"\b(?:sorry|oops|whoops|no wait|wait no|scratch that|messed|redo|start over|start again"
    r"|that again|from the top)\b"
)
# A trainer also says these to the audience, so they do not prove a mistake.
INTERRUPTION_PATTERN = re.compile(r"\b(?:hang on|hold on|try again|one more time|what was it)\b")
INTERJECTIONS = frozenset({"again", "argh", "damn", "no", "nope", "oh", "okay", "ugh", "wait"})
CORRECTION_WORDS = FUNCTION_WORDS | INTERJECTIONS | {"do", "let", "lets", "me", "try", "up"}


def is_restart_remark(words: Sequence[TakeWord]) -> bool:
    """Whether words between two attempts announce the second, as "Sorry, the phone rang" does."""
    keys = list_word_keys(words)
    text = " ".join(keys)
    if not 0 < len(keys) <= MAX_REMARK_WORD_COUNT:
        return False
    if not (match := CORRECTION_PATTERN.search(text) or INTERRUPTION_PATTERN.search(text)):
        return INTERJECTIONS.issuperset(keys)
    other_keys = set(INTERRUPTION_PATTERN.sub("", text[: match.start()]).split()) - CORRECTION_WORDS
    return len(other_keys) <= MAX_LEADING_WORD_COUNT


def is_correction(words: Sequence[TakeWord]) -> bool:
    """Whether the words only withdraw what was said, as "Sorry, let me do that again" does."""
    remainder, phrase_count = CORRECTION_PATTERN.subn("", " ".join(list_word_keys(words)))
    return phrase_count > 0 and CORRECTION_WORDS.issuperset(remainder.split())
