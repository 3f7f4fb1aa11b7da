"""Marks the recognised words that the owner should check."""

import math
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from pocketsphinx import NGramModel, get_model_path

from takelark.speech.alignment import TimedToken
from takelark.speech.numbers import is_number
from takelark.speech.spoken_forms import list_spoken_forms
from takelark.speech.tokens import is_filler, strip_punctuation

LANGUAGE_MODEL_PATH = get_model_path("en-us/en-us.lm.bin")
# PocketSphinx's logarithms have base 1.0001.
LOG10_PER_UNIT = math.log10(1.0001)
UNKNOWN_WORD_LOG10_PROBABILITY = -8.0
LANGUAGE_MODEL_WEIGHT = 0.4
# Wrong words come in runs, and a short word's own score is unreliable.
NEIGHBOR_WEIGHTS = (0.5, 1.0, 0.5)
# Noise lowers every score, so a file with a lower median is shifted up towards this one.
MIN_MEDIAN_SCORE = -2.0
MAX_SCORE_SHIFT = 1.5
# The best F1 score on the benchmark's tuning speakers.
MIN_CONFIDENCE = -3.7


def find_uncertain_tokens(tokens: Sequence[TimedToken]) -> set[TimedToken]:
    """Returns doubtful figures, unknown words, and words that fit the audio or context badly."""
    model = NGramModel.readfile(LANGUAGE_MODEL_PATH)
    log_probabilities = _smooth_values(_list_log_probabilities(model, tokens), [1] * len(tokens))
    confidences = _list_acoustic_scores(tokens) + LANGUAGE_MODEL_WEIGHT * log_probabilities

    def is_uncertain(index: int, token: TimedToken) -> bool:
        if token.is_unconfirmed_figure:
            return True
        if token.is_written or is_filler(token.text):
            return False
        if confidences[index] < MIN_CONFIDENCE:
            return True
        if is_number(token.text):
            return _is_in_script_line(tokens, index)
        return _is_unknown_word(model, token.text)

    return {token for index, token in enumerate(tokens) if is_uncertain(index, token)}


def _list_acoustic_scores(tokens: Sequence[TimedToken]) -> NDArray[np.float64]:
    scores = [token.score for token in tokens]
    durations_ms = [token.end_ms - token.start_ms for token in tokens]
    shift = float(np.clip(MIN_MEDIAN_SCORE - np.median(scores), 0, MAX_SCORE_SHIFT))
    return _smooth_values(scores, durations_ms) + shift


def _smooth_values(values: Sequence[float], weights: Sequence[float]) -> NDArray[np.float64]:
    """Returns the weighted mean of each value and its two neighbours."""
    totals = np.convolve(np.multiply(values, weights), NEIGHBOR_WEIGHTS)[1:-1]
    total_weights = np.convolve(weights, NEIGHBOR_WEIGHTS)[1:-1]
    return np.asarray(totals / total_weights, dtype=np.float64)


def _list_log_probabilities(model: NGramModel, tokens: Sequence[TimedToken]) -> list[float]:
    """Returns the trigram log10 probability of each token's first spoken word."""
    history = ["<s>"]
    log_probabilities = []
    for token in tokens:
        words = list_spoken_forms(token.text)[0].split()
        log_probability = model.prob([words[0], *reversed(history[-2:])]) * LOG10_PER_UNIT
        log_probabilities.append(max(UNKNOWN_WORD_LOG10_PROBABILITY, log_probability))
        history += words
    return log_probabilities


def _is_unknown_word(model: NGramModel, token: str) -> bool:
    """A hyphenated token is looked up whole, because the recogniser invents such compounds."""
    separator = "-" if "-" in strip_punctuation(token) else " "
    words = list_spoken_forms(token)[0].replace(" ", separator).split()
    return any(
        model.prob([word]) * LOG10_PER_UNIT < UNKNOWN_WORD_LOG10_PROBABILITY for word in words
    )


def _is_in_script_line(tokens: Sequence[TimedToken], index: int) -> bool:
    return any(token.is_written for token in tokens[max(0, index - 1) : index + 2])
