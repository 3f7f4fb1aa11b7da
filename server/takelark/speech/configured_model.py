"""The operator's larger Moonshine model, whose text replaces the bundled model's.

It runs in Moonshine's own library, which reads every architecture but gives no probabilities.
"""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from moonshine_voice import MoonshineError, Transcriber

from takelark.speech.audio import SAMPLE_RATE, Samples, normalize_peak, slice_samples
from takelark.speech.recognition import RecognizedUtterance
from takelark.speech.settings import SpeechSettings
from takelark.speech.slots import Token, list_texts
from takelark.speech.tokens import pair_tokens, split_tokens
from takelark.speech.transcriber import open_transcriber

# For a token that the bundled model recognised differently.
DISPUTED_CONFIDENCE = 0.6


class SpeechModelError(Exception):
    pass


def check_speech_model(settings: SpeechSettings) -> None:
    """Runs the model once, because a mismatched architecture loads and fails only on use."""
    try:
        with _open_recognizer(settings) as recognizer:
            _recognize_text(recognizer, np.zeros(SAMPLE_RATE, dtype=np.float32))
    except MoonshineError as error:
        raise SpeechModelError(
            f"SPEECH_MODEL_DIRECTORY={settings.speech_model_directory} holds no Moonshine model"
            f" of SPEECH_MODEL_ARCHITECTURE={settings.speech_model_architecture}"
        ) from error


def apply_configured_model(
    samples: Samples, utterances: Sequence[RecognizedUtterance], settings: SpeechSettings
) -> list[RecognizedUtterance]:
    with _open_recognizer(settings) as recognizer:
        texts = [
            _recognize_text(recognizer, slice_samples(samples, utterance.time_range))
            for utterance in utterances
        ]
    return [
        replace(utterance, tokens=replace_tokens(utterance.tokens, text))
        for utterance, text in zip(utterances, texts, strict=True)
    ]


def replace_tokens(bundled_tokens: Sequence[Token], text: str) -> list[Token]:
    """Returns the tokens of `text`. One on which both models agree is certain."""
    texts = split_tokens(text)
    shared_indexes = pair_tokens(texts, list_texts(bundled_tokens))
    return [
        Token(token_text, confidence=1 if index in shared_indexes else DISPUTED_CONFIDENCE)
        for index, token_text in enumerate(texts)
    ]


def _open_recognizer(settings: SpeechSettings) -> Transcriber:
    """Opens a Transcriber that treats its whole input as one utterance."""
    return open_transcriber(
        settings.speech_model_directory, settings.speech_model_architecture, vad_threshold="0"
    )


def _recognize_text(recognizer: Transcriber, samples: Samples) -> str:
    result = recognizer.transcribe_without_streaming(normalize_peak(samples).tolist(), SAMPLE_RATE)
    return " ".join(line.text for line in result.lines)
