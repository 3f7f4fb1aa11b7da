"""Converts between text and the subword ids of the bundled Moonshine model."""

from collections.abc import Iterable
from functools import cache
from io import BytesIO
from itertools import pairwise

from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY

START_ID = 1
END_ID = 2
FULL_STOP_ID = 29889
# The 256 ids from here on are single bytes, which spell the characters that have no subword.
FIRST_BYTE_ID = 3
WORD_START = "▁".encode()


def decode_ids(ids: Iterable[int]) -> str:
    subwords = _load_subwords()
    encoded = b"".join(subwords[subword_id] for subword_id in ids if subword_id >= FIRST_BYTE_ID)
    return encoded.replace(WORD_START, b" ").decode(errors="ignore")


def encode_tokens(tokens: Iterable[str]) -> list[int]:
    ids_by_subword = _index_subwords()
    ids = []
    for token in tokens:
        for part in _split_token(token):
            if part in ids_by_subword:
                ids.append(ids_by_subword[part])
            else:
                ids += [FIRST_BYTE_ID + byte for byte in part]
    return ids


def _split_token(token: str) -> list[bytes]:
    """Byte-pair encoding: the pair that forms the subword with the lowest id merges first."""
    ids_by_subword = _index_subwords()
    parts = [WORD_START, *(character.encode() for character in token)]
    while merges := [
        (ids_by_subword[left + right], index)
        for index, (left, right) in enumerate(pairwise(parts))
        if left + right in ids_by_subword
    ]:
        _, index = min(merges)
        parts[index : index + 2] = [parts[index] + parts[index + 1]]
    return parts


@cache
def _load_subwords() -> list[bytes]:
    """The file lists the subwords in id order, each after one byte that holds its length."""
    stream = BytesIO((BUNDLED_MODEL_DIRECTORY / "tokenizer.bin").read_bytes())
    return [stream.read(length[0]) for length in iter(lambda: stream.read(1), b"")]


@cache
def _index_subwords() -> dict[bytes, int]:
    return {subword: subword_id for subword_id, subword in enumerate(_load_subwords())}
