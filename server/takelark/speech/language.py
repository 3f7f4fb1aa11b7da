"""Discards the English that Moonshine invents for other languages, laughter and animals.

No single measure tells invented text from accented or noisy English, so several are added up:
both recognisers' scores, the shares of unknown, repeated and scripted words, and the level of
noise, which excuses low scores.
"""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from pocketsphinx import Decoder

from takelark.speech.alignment import FAILED_ALIGNMENT_SCORE, TimedToken
from takelark.speech.audio import SAMPLES_PER_MS, Samples, slice_samples
from takelark.speech.pronunciation import is_in_dictionary
from takelark.speech.recognition import RecognizedUtterance
from takelark.speech.slots import Token
from takelark.speech.tokens import get_key

# What Moonshine writes, with confidence, for a breath or a click.
SILENCE_KEY = "you"
LEVEL_FRAME_MS = 20
MAX_DYNAMIC_RANGE_DB = 35
MIN_LOG_PROBABILITY_PER_SECOND = -8
# Rounded from a logistic regression. Evidence is the log odds of English.
BASE_EVIDENCE = 10.6
LOG_PROBABILITY_WEIGHT = 1.8
CONFIDENCE_WEIGHT = 5
ALIGNMENT_SCORE_WEIGHT = 1.45
DYNAMIC_RANGE_WEIGHT = -0.11
UNKNOWN_WORD_WEIGHT = -7
REPEATED_PAIR_WEIGHT = -9
# Applies to the share of script words beyond what invented text has by chance.
SCRIPT_WORD_WEIGHT = 10
CHANCE_SCRIPT_WORD_SHARE = 0.2

MIN_FILE_EVIDENCE = 1
# What one utterance needs in a file that is English as a whole, and in one that is not.
MIN_EVIDENCE_IN_ENGLISH_FILE = -4
MIN_EVIDENCE_IN_OTHER_FILE = 5
# A word or two of any language can be good English.
MIN_TOKEN_COUNT_IN_OTHER_FILE = 5


def discard_invented_text(
    samples: Samples,
    utterances: Sequence[RecognizedUtterance],
    tokens_by_utterance: Sequence[list[TimedToken]],
    decoder: Decoder,
) -> list[list[TimedToken]]:
    """Returns `tokens_by_utterance` with an empty list for each utterance that is not English."""
    evidence = {
        index: _measure_evidence(samples, utterances[index], tokens, decoder)
        for index, tokens in enumerate(tokens_by_utterance)
        if tokens and utterances[index].tokens and not _is_silence_text(tokens)
    }
    if not evidence:
        return [[] for _ in tokens_by_utterance]
    durations_ms = [utterances[index].time_range.duration_ms for index in evidence]
    file_evidence = np.average(list(evidence.values()), weights=durations_ms)

    def is_english(index: int, tokens: Sequence[TimedToken]) -> bool:
        if index not in evidence:
            return False
        if file_evidence < MIN_FILE_EVIDENCE:
            is_long_enough = len(tokens) >= MIN_TOKEN_COUNT_IN_OTHER_FILE
            return is_long_enough and evidence[index] >= MIN_EVIDENCE_IN_OTHER_FILE
        is_written = all(token.is_written for token in tokens)
        return is_written or evidence[index] >= MIN_EVIDENCE_IN_ENGLISH_FILE

    return [tokens if is_english(i, tokens) else [] for i, tokens in enumerate(tokens_by_utterance)]


def _is_silence_text(tokens: Sequence[Token]) -> bool:
    return len(tokens) == 1 and get_key(tokens[0].text) == SILENCE_KEY and not tokens[0].is_written


def _measure_evidence(
    samples: Samples, utterance: RecognizedUtterance, tokens: Sequence[TimedToken], decoder: Decoder
) -> float:
    durations_ms = [token.end_ms - token.start_ms for token in tokens]
    log_probability = utterance.log_probability * 1000 / sum(durations_ms)
    score = float(np.average([token.score for token in tokens], weights=durations_ms))
    dynamic_range_db = _measure_dynamic_range_db(slice_samples(samples, utterance.time_range))
    # A script token that Moonshine did not recognise has no confidence, so it is no evidence.
    script_confidences = [token.confidence if token.is_written else 0 for token in tokens]
    script_share = float(np.average(script_confidences, weights=durations_ms))
    return (
        BASE_EVIDENCE
        + LOG_PROBABILITY_WEIGHT * max(MIN_LOG_PROBABILITY_PER_SECOND, log_probability)
        + ALIGNMENT_SCORE_WEIGHT * max(FAILED_ALIGNMENT_SCORE, score)
        + DYNAMIC_RANGE_WEIGHT * dynamic_range_db
        + SCRIPT_WORD_WEIGHT * max(0, script_share - CHANCE_SCRIPT_WORD_SHARE)
        + _measure_text_evidence(utterance.tokens, decoder)
    )


def _measure_text_evidence(tokens: Sequence[Token], decoder: Decoder) -> float:
    unknown_count = sum(not is_in_dictionary(decoder, token.text) for token in tokens)
    pairs = list(pairwise(get_key(token.text) for token in tokens))
    total = (
        CONFIDENCE_WEIGHT * sum(token.confidence for token in tokens)
        + UNKNOWN_WORD_WEIGHT * unknown_count
        + REPEATED_PAIR_WEIGHT * (len(pairs) - len(set(pairs)))
    )
    return total / len(tokens)


def _measure_dynamic_range_db(samples: Samples) -> float:
    """Returns the level of the loud frames above the quiet ones. Noise lowers it."""
    emphasized = np.diff(samples)
    frame_length = LEVEL_FRAME_MS * SAMPLES_PER_MS
    frames = emphasized[: len(emphasized) // frame_length * frame_length].reshape(-1, frame_length)
    levels_db = 10 * np.log10(np.square(frames).mean(axis=1) + 1e-10)
    quiet_db, loud_db = np.percentile(levels_db, [10, 90])
    return min(MAX_DYNAMIC_RANGE_DB, float(loud_db - quiet_db))
