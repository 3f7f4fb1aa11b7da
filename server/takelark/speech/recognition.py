"""Moonshine, which writes the text of an utterance and gives no word times."""

import numpy as np
from moonshine_voice import MoonshineError, Transcriber

from takelark.speech.audio import SAMPLE_RATE, Samples, normalize_peak
from takelark.speech.settings import SpeechSettings
from takelark.speech.transcriber import open_transcriber


class SpeechModelError(Exception):
    pass


def open_recognizer(settings: SpeechSettings) -> Transcriber:
    """Opens a Transcriber that treats its whole input as one utterance."""
    return open_transcriber(
        settings.speech_model_directory, settings.speech_model_architecture, vad_threshold="0"
    )


def recognize_text(recognizer: Transcriber, samples: Samples) -> str:
    result = recognizer.transcribe_without_streaming(normalize_peak(samples).tolist(), SAMPLE_RATE)
    return " ".join(line.text for line in result.lines)


def check_speech_model(settings: SpeechSettings) -> None:
    """Runs the model once, because a mismatched architecture loads and fails only on use."""
    try:
        with open_recognizer(settings) as recognizer:
            recognize_text(recognizer, np.zeros(SAMPLE_RATE, dtype=np.float32))
    except MoonshineError as error:
        raise SpeechModelError(
            f"SPEECH_MODEL_DIRECTORY={settings.speech_model_directory} holds no Moonshine model"
            f" of SPEECH_MODEL_ARCHITECTURE={settings.speech_model_architecture}"
        ) from error
