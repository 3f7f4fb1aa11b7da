import runpy
import shutil

import pytest

from takelark.speech.configured_model import SpeechModelError, check_speech_model, replace_tokens
from takelark.speech.settings import SpeechSettings
from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY
from takelark.speech.transcription import transcribe_file
from tests.fixtures.speech import CLIP_DIRECTORY, build_recognized_tokens


def test_model_is_loaded_from_the_configured_directory(tmp_path, monkeypatch):
    model_directory = shutil.copytree(BUNDLED_MODEL_DIRECTORY, tmp_path / "model")
    monkeypatch.setenv("SPEECH_MODEL_DIRECTORY", str(model_directory))

    assert SpeechSettings().speech_model_directory == model_directory
    assert transcribe_file(CLIP_DIRECTORY / "fifty.m4a")


def test_text_of_the_configured_model_replaces_the_bundled_models():
    tokens = replace_tokens(build_recognized_tokens("We make bread"), "We bake bread")

    assert [token.text for token in tokens] == ["We", "bake", "bread"]


def test_only_tokens_on_which_both_models_agree_are_certain():
    tokens = replace_tokens(build_recognized_tokens("We make bread"), "We bake bread")

    assert [token.confidence == 1 for token in tokens] == [True, False, True]


def test_missing_directory_fails_at_start_up_and_names_the_setting(tmp_path, monkeypatch):
    monkeypatch.setenv("SPEECH_MODEL_DIRECTORY", str(tmp_path / "missing"))

    with pytest.raises(SpeechModelError, match="SPEECH_MODEL_DIRECTORY"):
        runpy.run_module("dev.entry")


def test_directory_without_a_model_names_the_setting(tmp_path):
    with pytest.raises(SpeechModelError, match="SPEECH_MODEL_DIRECTORY"):
        check_speech_model(SpeechSettings(speech_model_directory=tmp_path))


def test_wrong_architecture_names_the_setting():
    with pytest.raises(SpeechModelError, match="SPEECH_MODEL_ARCHITECTURE=base"):
        check_speech_model(SpeechSettings(speech_model_architecture="base"))
