"""Real recordings. The limits leave room for other processors; docs/speech.md has the figures."""

import pytest

from benchmarks.speech.corpus import Inputs, select_set
from benchmarks.speech.rejection import VIDEOS_WITHOUT_ENGLISH
from benchmarks.speech.scoring import count_word_errors
from benchmarks.speech.signals import add_noise
from takelark.speech.tokens import get_key
from takelark.speech.transcription import transcribe_file, transcribe_samples


@pytest.fixture
def inputs(sample_data_directory):
    return Inputs(sample_data_directory, "tuning", seed=1)


def measure_word_error(transcript, words):
    error_count, word_count = count_word_errors(transcript, words)
    return error_count / word_count


@pytest.mark.parametrize("name", VIDEOS_WITHOUT_ENGLISH)
def test_video_without_english_gives_no_words(sample_data_directory, name):
    assert transcribe_file(sample_data_directory / name) == []


def test_noise_before_speech_is_not_captioned(inputs):
    clips = select_set(inputs.clips, "spontaneous")
    clip = next(clip for clip in clips if clip.transcript.startswith("alright"))

    assert get_key(transcribe_file(clip.file)[0].text) != "you"


def test_script_read_as_written_has_almost_no_errors(inputs):
    samples, script = next(inputs.join_by_speaker("librispeech-clean"))

    words = transcribe_samples(samples, script, (), inputs.settings)

    assert measure_word_error(script, words) < 0.03


def test_accented_english_is_captioned(inputs):
    clips = [clip for clip in select_set(inputs.clips, "arctic") if clip.speaker == "arctic-axb"]

    errors = [measure_word_error(clip.transcript, transcribe_file(clip.file)) for clip in clips]

    assert max(errors) < 0.5


def test_noisy_english_is_captioned(inputs):
    samples, transcript = next(inputs.join_by_speaker("librispeech-other"))

    words = transcribe_samples(add_noise(samples, "pink noise", snr_db=10), "", (), inputs.settings)

    assert measure_word_error(transcript, words) < 0.5
