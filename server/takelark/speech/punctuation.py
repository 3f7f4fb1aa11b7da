"""Repairs sentence punctuation and capitals where separately recognised utterances meet."""

from collections.abc import Sequence
from dataclasses import replace

from takelark.speech.alignment import TimedToken
from takelark.speech.tokens import get_key, is_filler, is_sentence_end, strip_punctuation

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
    if not following and token.text.endswith(","):
        return f"{strip_punctuation(token.text)}."
    if following and following.start_ms - token.end_ms < SENTENCE_PAUSE_MS:
        return token.text
    if following and (get_key(token.text) in CONTINUING_WORDS or is_filler(token.text)):
        return token.text.rstrip(".")
    is_last_of_sentence = following is None or following.text[0].isupper()
    has_punctuation = strip_punctuation(token.text) != token.text
    return f"{token.text}." if is_last_of_sentence and not has_punctuation else token.text
