from pathlib import Path
from typing import Literal

from takelark.settings import EnvironmentSettings
from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY

ModelArchitecture = Literal[
    "tiny", "base", "tiny-streaming", "base-streaming", "small-streaming", "medium-streaming"
]


class SpeechSettings(EnvironmentSettings):
    speech_model_directory: Path = BUNDLED_MODEL_DIRECTORY
    speech_model_architecture: ModelArchitecture = "tiny"
