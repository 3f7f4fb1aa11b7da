"""Rewrites recognised tokens that say a script token in another spelling."""

from collections.abc import Mapping, Sequence
from itertools import islice, product

from takelark.speech.numbers import is_inside_number
from takelark.speech.script import Script
from takelark.speech.slots import Token, list_texts
from takelark.speech.tokens import copy_punctuation, get_key, list_keys

MAX_PHRASE_TOKEN_COUNT = 10
MAX_PHRASE_KEY_COUNT = 50


def index_spellings(script: Script) -> dict[str, str]:
    """Maps the key of every spoken form to its script token. Usual forms take precedence."""
    spellings = {key: token for token in script.tokens for key in list_keys(token)}
    return spellings | {get_key(token): token for token in script.tokens}


def respell_tokens(tokens: Sequence[Token], spellings: Mapping[str, str]) -> list[Token]:
    """Turns "four dollars fifty" into the script's "$4.50", and "sour dough" into "sourdough"."""
    texts = list_texts(tokens)
    respelled = []
    index = 0
    while index < len(tokens):
        text, end_index = _read_next_token(texts, index, spellings)
        confidence = min(token.confidence for token in tokens[index:end_index])
        respelled.append(Token(text, confidence=confidence))
        index = end_index
    return respelled


def _read_next_token(
    tokens: Sequence[str], start_index: int, spellings: Mapping[str, str]
) -> tuple[str, int]:
    """Returns the token for the longest phrase at `start_index`, and the phrase's end index."""
    for end_index in range(min(start_index + MAX_PHRASE_TOKEN_COUNT, len(tokens)), start_index, -1):
        if is_inside_number(tokens, start_index) or is_inside_number(tokens, end_index):
            continue
        phrase = tokens[start_index:end_index]
        for keys in islice(product(*map(list_keys, phrase)), MAX_PHRASE_KEY_COUNT):
            if spelling := spellings.get("".join(keys)):
                if len(phrase) == 1 and get_key(spelling) == get_key(phrase[0]):
                    return phrase[0], end_index
                return copy_punctuation(phrase[-1], spelling), end_index
    return tokens[start_index], start_index + 1
