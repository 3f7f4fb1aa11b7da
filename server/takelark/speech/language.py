"""Discards the English that Moonshine invents for other languages, laughter and animals.

No single measure tells invented text from accented or noisy English, so three are added up:
the aligner's score, how much of the text survives a change of speed, and the level of noise,
which excuses a low score.
"""

from collections.abc import Sequence

import numpy as np
from moonshine_voice import Transcriber

from takelark.speech.alignment import FAILED_ALIGNMENT_SCORE, TimedToken
from takelark.speech.audio import SAMPLES_PER_MS, Samples, slice_samples
from takelark.speech.recognition import open_recognizer, recognize_text
from takelark.speech.settings import SpeechSettings
from takelark.speech.tokens import get_key, split_tokens
from takelark.speech.voice_activity import Utterance

# An utterance that reads the script, or that aligns this well, needs no second recognition.
MIN_WRITTEN_TOKEN_COUNT = 4
MIN_WRITTEN_TOKEN_RATIO = 0.5
MIN_TRUSTED_SCORE = -2.5

SECOND_PASS_SPEED = 0.9
LEVEL_FRAME_MS = 20
MAX_DYNAMIC_RANGE_DB = 35
# Rounded from a logistic regression.
CONSISTENCY_WEIGHT = 2.5
DYNAMIC_RANGE_WEIGHT = -0.04
MIN_EVIDENCE = -3.1
# In an English file, an utterance with too little evidence is kept if it is this consistent.
MIN_CONSISTENCY = 0.3


def discard_invented_text(
    samples: Samples,
    utterances: Sequence[Utterance],
    tokens_by_utterance: Sequence[list[TimedToken]],
    settings: SpeechSettings,
) -> list[list[TimedToken]]:
    """Returns `tokens_by_utterance` with an empty list for each utterance that is not English."""
    recognized = {index: tokens for index, tokens in enumerate(tokens_by_utterance) if tokens}
    if not recognized:
        return list(tokens_by_utterance)
    audio = {index: slice_samples(samples, utterances[index].time_range) for index in recognized}
    scores = {index: _get_mean_score(tokens) for index, tokens in recognized.items()}
    kept_indexes = {index for index, tokens in recognized.items() if _is_script_reading(tokens)}
    doubtful = [i for i in recognized if i not in kept_indexes and scores[i] < MIN_TRUSTED_SCORE]
    if not doubtful:
        return list(tokens_by_utterance)

    consistencies = dict.fromkeys(recognized, 1.0)
    with open_recognizer(settings) as recognizer:
        for index in doubtful:
            consistencies[index] = _measure_consistency(recognizer, audio[index], recognized[index])
    evidence = {
        index: scores[index]
        + CONSISTENCY_WEIGHT * consistencies[index]
        + DYNAMIC_RANGE_WEIGHT * _measure_dynamic_range_db(audio[index])
        for index in recognized
    }
    sample_counts = [len(audio[index]) for index in evidence]
    if np.average(list(evidence.values()), weights=sample_counts) >= MIN_EVIDENCE:
        kept_indexes |= {
            index
            for index in recognized
            if evidence[index] >= MIN_EVIDENCE
            or consistencies[index] >= MIN_CONSISTENCY
            or all(token.is_written for token in recognized[index])
        }
    return [tokens if i in kept_indexes else [] for i, tokens in enumerate(tokens_by_utterance)]


def _is_script_reading(tokens: Sequence[TimedToken]) -> bool:
    written_count = sum(token.is_written for token in tokens)
    return written_count >= max(MIN_WRITTEN_TOKEN_COUNT, MIN_WRITTEN_TOKEN_RATIO * len(tokens))


def _get_mean_score(tokens: Sequence[TimedToken]) -> float:
    scores = [token.score for token in tokens]
    durations_ms = [token.end_ms - token.start_ms for token in tokens]
    return max(FAILED_ALIGNMENT_SCORE, float(np.average(scores, weights=durations_ms)))


def _measure_consistency(
    recognizer: Transcriber, samples: Samples, tokens: Sequence[TimedToken]
) -> float:
    """Returns the overlap, from 0 to 1, with the words recognised in a slower copy."""
    indexes = np.arange(0, len(samples), SECOND_PASS_SPEED)
    slower = np.interp(indexes, np.arange(len(samples)), samples).astype(np.float32)
    first_keys = {get_key(token.text) for token in tokens}
    second_keys = {get_key(token) for token in split_tokens(recognize_text(recognizer, slower))}
    shared_letter_count = len("".join(first_keys & second_keys))
    return 2 * shared_letter_count / len("".join([*first_keys, *second_keys]))


def _measure_dynamic_range_db(samples: Samples) -> float:
    """Returns the level of the loud frames above the quiet ones. Noise lowers it."""
    emphasized = np.diff(samples)
    frame_length = LEVEL_FRAME_MS * SAMPLES_PER_MS
    frames = emphasized[: len(emphasized) // frame_length * frame_length].reshape(-1, frame_length)
    levels_db = 10 * np.log10(np.square(frames).mean(axis=1) + 1e-10)
    quiet_db, loud_db = np.percentile(levels_db, [10, 90])
    return min(MAX_DYNAMIC_RANGE_DB, float(loud_db - quiet_db))
