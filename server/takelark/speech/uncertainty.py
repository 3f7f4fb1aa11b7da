"""Marks the words that the owner should check."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from takelark.speech.alignment import TimedToken
from takelark.speech.numbers import is_number
from takelark.speech.tokens import is_filler

# Wrong words come in runs, and a short word's own score is unreliable.
NEIGHBOR_WEIGHTS = (0.3, 1.0, 0.3)
# Noise lowers every score, so a file with a lower median is shifted up towards this one.
TYPICAL_SCORE = -1.5
MAX_SCORE_SHIFT = 2.5
# The confidence that a token loses for each unit by which its score is below the typical one.
SCORE_WEIGHT = 0.05
MIN_CONFIDENCE = 0.78
# For a token of the script that Moonshine did not recognise.
MIN_WRITTEN_SCORE = -3.5


def find_uncertain_tokens(tokens: Sequence[TimedToken]) -> set[TimedToken]:
    """Returns doubtful figures, and the words that the aligner or Moonshine scores low."""
    confidences = [
        1 if token.is_written or is_filler(token.text) else token.confidence for token in tokens
    ]
    combined = _smooth_values(confidences, [1] * len(tokens))
    scores = _list_alignment_scores(tokens)
    combined += SCORE_WEIGHT * (scores - TYPICAL_SCORE)

    def is_uncertain(index: int, token: TimedToken) -> bool:
        if token.is_doubtful_figure or (is_number(token.text) and _is_disputed(tokens, index)):
            return True
        if token.is_written:
            return token.confidence == 0 and bool(scores[index] < MIN_WRITTEN_SCORE)
        return not is_filler(token.text) and bool(combined[index] < MIN_CONFIDENCE)

    return {token for index, token in enumerate(tokens) if is_uncertain(index, token)}


def _list_alignment_scores(tokens: Sequence[TimedToken]) -> NDArray[np.float64]:
    scores = [token.score for token in tokens]
    durations_ms = [token.end_ms - token.start_ms for token in tokens]
    shift = float(np.clip(TYPICAL_SCORE - np.median(scores), 0, MAX_SCORE_SHIFT))
    return _smooth_values(scores, durations_ms) + shift


def _smooth_values(values: Sequence[float], weights: Sequence[float]) -> NDArray[np.float64]:
    """Returns the weighted mean of each value and its two neighbours."""
    totals = np.convolve(np.multiply(values, weights), NEIGHBOR_WEIGHTS)[1:-1]
    total_weights = np.convolve(weights, NEIGHBOR_WEIGHTS)[1:-1]
    return np.asarray(totals / total_weights, dtype=np.float64)


def _is_disputed(tokens: Sequence[TimedToken], index: int) -> bool:
    """Whether only the script has the token, or only Moonshine has it within a script line."""
    if tokens[index].is_written:
        return tokens[index].confidence == 0
    return any(token.is_written for token in tokens[max(0, index - 1) : index + 2])
