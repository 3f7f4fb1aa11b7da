"""Splits text into tokens: written words with their punctuation, each captioned as one word."""

import re
from collections.abc import Iterable
from functools import lru_cache

from rapidfuzz.distance import Levenshtein

from takelark.speech.spoken_forms import list_spoken_forms

# Longer runs of characters, such as pasted links, are not read aloud.
MAX_TOKEN_LENGTH = 60
SEPARATOR_PATTERN = re.compile(r"\s+|(?:(?<=[—…;])|(?<=--)|(?<=\.\.\.)|(?<=[a-z][,!?–]))(?=\w)")
TRAILING_PUNCTUATION = ".,!?;:…—–-\"'”’)]"
SENTENCE_END_PATTERN = re.compile(r"[.!?…][^\w,;:]*$")
ABBREVIATION_PATTERN = re.compile(r"\W*(?:mrs?|ms|dr|st|vs|e\.g|i\.e|u\.[sk])\.", re.IGNORECASE)
FILLER_PATTERN = re.compile(r"u+h*m+|[au]+h+|erm?|h+m+|mm+")


def split_tokens(text: str) -> list[str]:
    """Drops Markdown emphasis and whatever has no spoken form, such as a bullet or an emoji."""
    tokens = (token.replace("*", "") for token in SEPARATOR_PATTERN.split(text))
    return [token for token in tokens if len(token) <= MAX_TOKEN_LENGTH and get_key(token)]


@lru_cache(maxsize=20_000)
def list_keys(token: str) -> tuple[str, ...]:
    """Returns the letters of each spoken form. Tokens that share a key are said alike."""
    return tuple(re.sub("[ ']", "", form) for form in list_spoken_forms(token))


def get_key(token: str) -> str:
    """Returns the key of the usual spoken form, or "" for a token that has none."""
    return next(iter(list_keys(token)), "")


def join_keys(tokens: Iterable[str]) -> str:
    return "".join(get_key(token) for token in tokens)


def pair_tokens(tokens: Iterable[str], other_tokens: Iterable[str]) -> dict[int, int]:
    """Aligns two texts, and maps the index of each shared token to its index in `other_tokens`."""
    edits = Levenshtein.editops(list(map(get_key, tokens)), list(map(get_key, other_tokens)))
    return {
        block.a + offset: block.b + offset
        for block in edits.as_matching_blocks()
        for offset in range(block.size)
    }


def strip_punctuation(token: str) -> str:
    return token.rstrip(TRAILING_PUNCTUATION)


def copy_punctuation(source: str, target: str) -> str:
    """Returns `target` with the trailing punctuation of `source`."""
    return strip_punctuation(target) + source.removeprefix(strip_punctuation(source))


def is_sentence_end(token: str) -> bool:
    return bool(SENTENCE_END_PATTERN.search(token)) and not ABBREVIATION_PATTERN.fullmatch(token)


def is_filler(token: str) -> bool:
    is_acronym = token.isupper()
    return not is_acronym and bool(FILLER_PATTERN.fullmatch(get_key(token)))
