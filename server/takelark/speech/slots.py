"""The candidate texts of an utterance, among which the aligner chooses."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class Token:
    text: str
    # Whether the spelling is the owner's, from the script or the vocabulary.
    is_written: bool = False
    # Moonshine's, from 0 to 1. It is 0 for a token that Moonshine did not recognise.
    confidence: float = 0


@dataclass(frozen=True)
class Candidate:
    tokens: Sequence[Token]
    # The prior probability is 10 ** -penalty.
    penalty: float = 0

    @property
    def texts(self) -> list[str]:
        return list_texts(self.tokens)


# The candidates for one part of an utterance. The first is what Moonshine recognised.
Slot = list[Candidate]


def list_texts(tokens: Iterable[Token]) -> list[str]:
    return [token.text for token in tokens]


def create_fixed_slots(tokens: Iterable[Token]) -> list[Slot]:
    return [[Candidate([token])] for token in tokens]


def create_written_candidate(texts: Iterable[str], penalty: float = 0) -> Candidate:
    return Candidate(tuple(Token(text, is_written=True) for text in texts), penalty)
