"""Asks Moonshine how probable a given phrase is at one position of an utterance."""

from collections.abc import Sequence
from functools import cached_property

import numpy as np

from takelark.speech.model import DecoderState, EncodedAudio, start_decoder
from takelark.speech.subwords import END_ID, FULL_STOP_ID, encode_tokens
from takelark.speech.tokens import strip_punctuation

# The tokens after a phrase are scored with it, because they show whether it omits any speech.
FOLLOWING_TOKEN_COUNT = 3
# Limits memory: the logits take 128 KB per subword.
BATCH_SIZE = 6


class PhraseScorer:
    def __init__(self, audio: EncodedAudio) -> None:
        self._audio = audio

    @cached_property
    def _initial_state(self) -> DecoderState:
        return start_decoder(self._audio)

    def score_phrases(
        self, before: Sequence[str], phrases: Sequence[Sequence[str]], after: Sequence[str]
    ) -> list[float]:
        """Returns a log probability for each phrase between the tokens `before` and `after`."""
        state = self._initial_state
        if before:
            state = state.append_ids([0], [encode_phrase(before)])
        following_ids = encode_phrase(after[:FOLLOWING_TOKEN_COUNT])
        if len(after) < FOLLOWING_TOKEN_COUNT:
            following_ids += [FULL_STOP_ID, END_ID]
        rows = [encode_phrase(phrase) + following_ids for phrase in phrases]
        return [
            score
            for index in range(0, len(rows), BATCH_SIZE)
            for score in _score_rows(state, rows[index : index + BATCH_SIZE])
        ]


def encode_phrase(tokens: Sequence[str]) -> list[int]:
    """Omits punctuation, in which the script and Moonshine differ for the same speech."""
    return encode_tokens(map(strip_punctuation, tokens))


def _score_rows(state: DecoderState, rows: Sequence[list[int]]) -> list[float]:
    max_length = max(map(len, rows))
    padded_rows = [ids + [END_ID] * (max_length - len(ids)) for ids in rows]
    first = state.log_probabilities[0, -1]
    others_by_row = state.append_ids([0] * len(rows), padded_rows).log_probabilities
    return [
        float(first[ids[0]] + others[np.arange(len(ids) - 1), ids[1:]].sum())
        for ids, others in zip(rows, others_by_row, strict=True)
    ]
