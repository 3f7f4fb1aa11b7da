"""Moonshine's text for one utterance, with a confidence for each token and no times."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from takelark.speech.audio import SAMPLES_PER_MS, Samples, slice_samples
from takelark.speech.beam_search import Hypothesis, search_hypotheses
from takelark.speech.model import EncodedAudio, encode_audio
from takelark.speech.sequences import split_between
from takelark.speech.slots import Token
from takelark.speech.subwords import decode_ids
from takelark.speech.tokens import pair_tokens, split_tokens
from takelark.speech.voice_activity import Utterance

# Added at both ends. Moonshine misreads more words near the edges of its input.
SILENCE_MS = 250


@dataclass(frozen=True)
class RecognizedUtterance(Utterance):
    audio: EncodedAudio
    tokens: list[Token]
    # Of the whole text.
    log_probability: float


def recognize_utterance(samples: Samples, utterance: Utterance) -> RecognizedUtterance:
    speech = slice_samples(samples, utterance.time_range)
    audio = encode_audio(np.pad(speech, SILENCE_MS * SAMPLES_PER_MS))
    hypotheses = search_hypotheses(audio)
    return RecognizedUtterance(
        utterance.time_range,
        utterance.voice_ranges,
        audio,
        create_tokens(hypotheses),
        hypotheses[0].score,
    )


def create_tokens(hypotheses: Sequence[Hypothesis]) -> list[Token]:
    """Returns the tokens of the first hypothesis.

    A token's confidence is the mean of its own probability, and of the share of the hypotheses
    that contain it, weighted by their probabilities.
    """
    probabilities = _list_token_probabilities(hypotheses[0])
    texts = [text for text, _ in probabilities]
    weights = np.exp([hypothesis.score - hypotheses[0].score for hypothesis in hypotheses])
    shares = np.zeros(len(texts))
    for hypothesis, weight in zip(hypotheses, weights / weights.sum(), strict=True):
        shares[list(pair_tokens(texts, split_tokens(decode_ids(hypothesis.ids))))] += weight
    return [
        Token(text, confidence=float(probability + share) / 2)
        for (text, probability), share in zip(probabilities, shares, strict=True)
    ]


def _list_token_probabilities(hypothesis: Hypothesis) -> list[tuple[str, float]]:
    """A token's probability excludes its punctuation."""
    subwords = [
        (decode_ids([subword_id]), log_probability)
        for subword_id, log_probability in zip(
            hypothesis.ids, hypothesis.log_probabilities, strict=True
        )
    ]
    probabilities = []
    for word in split_between(subwords, lambda _, right: right[0].startswith(" ")):
        probability = math.exp(sum(value for text, value in word if any(map(str.isalnum, text))))
        tokens = split_tokens("".join(text for text, _ in word))
        probabilities += [(token, probability) for token in tokens]
    return probabilities
