from pathlib import Path
from typing import Literal

from moonshine_voice import get_model_path

from takelark.settings import EnvironmentSettings

BUNDLED_MODEL_DIRECTORY: Path = get_model_path("tiny-en")

ModelArchitecture = Literal[
    "tiny", "base", "tiny-streaming", "base-streaming", "small-streaming", "medium-streaming"
]


class SpeechSettings(EnvironmentSettings):
    speech_model_directory: Path = BUNDLED_MODEL_DIRECTORY
    speech_model_architecture: ModelArchitecture = "tiny"
