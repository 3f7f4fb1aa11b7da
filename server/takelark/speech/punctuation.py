"""Repairs sentence punctuation and capitals where separately recognised utterances meet."""

import math
from collections.abc import Sequence
from dataclasses import replace

from takelark.speech.alignment import TimedToken
from takelark.speech.tokens import get_key, is_filler, is_sentence_end, strip_punctuation
from takelark.speech.voice_activity import UTTERANCE_PAUSE_MS

SENTENCE_PAUSE_MS = 500
# A pause after one of these is a hesitation, although Moonshine ends the utterance with a stop.
# fmt: off
CONTINUING_WORDS = frozenset({
    "a", "an", "and", "because", "but", "every", "if", "my", "of", "or", "our", "than", "the",
    "their", "very", "your",
})
# fmt: on


def punctuate_tokens(tokens: Sequence[TimedToken]) -> list[TimedToken]:
    """Changes only recognised text. What the owner wrote stays as written."""
    punctuated = []
    is_sentence_start = True
    for token, following in zip(tokens, [*tokens[1:], None], strict=False):
        text = token.text
        if not token.is_written:
            text = _punctuate_ending(token, following)
            if is_sentence_start or strip_punctuation(text).partition("'")[0] == "i":
                text = text[0].upper() + text[1:]
        punctuated.append(replace(token, text=text))
        is_sentence_start = is_sentence_end(text)
    return punctuated


def _punctuate_ending(token: TimedToken, following: TimedToken | None) -> str:
    pause_ms = following.start_ms - token.end_ms if following else math.inf
    if pause_ms < SENTENCE_PAUSE_MS:
        return token.text
    if following and (get_key(token.text) in CONTINUING_WORDS or is_filler(token.text)):
        return token.text.rstrip(".")
    if following and not following.text[0].isupper():
        return token.text
    text = token.text.rstrip(",") if pause_ms >= UTTERANCE_PAUSE_MS else token.text
    return f"{text}." if strip_punctuation(text) == text else text
