"""Opens Moonshine's Transcriber, which contains both the recogniser and the voice detector."""

import os
from pathlib import Path

from moonshine_voice import Transcriber, get_model_path, string_to_model_arch

BUNDLED_MODEL_DIRECTORY: Path = get_model_path("tiny-en")


def open_transcriber(model_directory: Path, architecture: str, **options: str) -> Transcriber:
    # The default thread pool ignores CPU affinity, triples CPU time and crashes after a fork.
    os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
    return Transcriber(
        model_directory,
        string_to_model_arch(architecture),
        options={"vad_max_segment_duration": "0", "return_audio_data": "false", **options},
    )
