"""Turns the audio of one file into timed words."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from itertools import chain
from pathlib import Path

from takelark.speech.alignment import Aligner, TimedToken
from takelark.speech.audio import Samples, TimeRange, decode_audio, get_duration_ms
from takelark.speech.configured_model import apply_configured_model
from takelark.speech.cut_bounds import find_cut_ranges
from takelark.speech.figures import verify_figures
from takelark.speech.guidance import build_slots
from takelark.speech.language import discard_invented_text
from takelark.speech.phrase_scores import PhraseScorer
from takelark.speech.punctuation import punctuate_tokens
from takelark.speech.recognition import RecognizedUtterance, recognize_utterance
from takelark.speech.rescoring import rescore_slots
from takelark.speech.script import parse_script
from takelark.speech.settings import SpeechSettings
from takelark.speech.tokens import is_filler
from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY
from takelark.speech.uncertainty import find_uncertain_tokens
from takelark.speech.vocabulary import offer_name
from takelark.speech.voice_activity import Utterance, detect_voice, group_utterances
from takelark.speech.words import Word

MIN_UNRECOGNIZED_SPEECH_MS = 300


@dataclass(frozen=True)
class Recognition:
    """The result of the stages that do not depend on the script."""

    samples: Samples
    utterances: list[RecognizedUtterance]


def transcribe_file(
    path: Path,
    script: str = "",
    vocabulary: Sequence[str] = (),
    settings: SpeechSettings | None = None,
) -> list[Word]:
    """Returns the words in source order, or none if the file has no English speech.

    `vocabulary` lists names to spell as given, with or without a script.
    """
    samples = decode_audio(path)
    return transcribe_samples(samples, script, vocabulary, settings or SpeechSettings())


def transcribe_samples(
    samples: Samples, script: str, vocabulary: Sequence[str], settings: SpeechSettings
) -> list[Word]:
    return align_words(recognize_speech(samples, settings), script, vocabulary)


def recognize_speech(samples: Samples, settings: SpeechSettings) -> Recognition:
    utterances = [
        recognize_utterance(samples, utterance)
        for utterance in group_utterances(detect_voice(samples), get_duration_ms(samples))
    ]
    if settings.speech_model_directory != BUNDLED_MODEL_DIRECTORY:
        utterances = apply_configured_model(samples, utterances, settings)
    return Recognition(samples, utterances)


def align_words(
    recognition: Recognition, script: str, vocabulary: Sequence[str] = ()
) -> list[Word]:
    samples, utterances = recognition.samples, recognition.utterances
    slots_by_utterance = build_slots([item.tokens for item in utterances], parse_script(script))
    aligner = Aligner()
    tokens_by_utterance = []
    for utterance, slots in zip(utterances, slots_by_utterance, strict=True):
        for name in vocabulary:
            slots = offer_name(slots, name, aligner.decoder)
        scorer = PhraseScorer(utterance.audio)
        align_slots = partial(aligner.align_slots, samples, utterance)
        aligned_tokens = align_slots(rescore_slots(slots, scorer, aligner.decoder))
        tokens_by_utterance.append(verify_figures(aligned_tokens, scorer, align_slots))
    tokens_by_utterance = discard_invented_text(
        samples, utterances, tokens_by_utterance, aligner.decoder
    )
    if not any(tokens_by_utterance):
        return []
    tokens = punctuate_tokens(list(chain.from_iterable(tokens_by_utterance)))
    tokens += chain.from_iterable(map(find_unrecognized_speech, utterances, tokens_by_utterance))
    return _create_words(samples, sorted(tokens, key=lambda token: token.start_ms))


def find_unrecognized_speech(
    utterance: Utterance, tokens: Sequence[TimedToken]
) -> list[TimedToken]:
    """Returns an empty token for each long range of voice that no token covers."""
    gap_starts_ms = [utterance.time_range.start_ms, *(token.end_ms for token in tokens)]
    gap_ends_ms = [*(token.start_ms for token in tokens), utterance.time_range.end_ms]
    unrecognized = []
    for start_ms, end_ms in zip(gap_starts_ms, gap_ends_ms, strict=True):
        overlaps = [
            TimeRange(max(voice.start_ms, start_ms), min(voice.end_ms, end_ms))
            for voice in utterance.voice_ranges
            if voice.start_ms < end_ms and voice.end_ms > start_ms
        ]
        if any(overlap.duration_ms >= MIN_UNRECOGNIZED_SPEECH_MS for overlap in overlaps):
            unrecognized.append(
                TimedToken("", start_ms=overlaps[0].start_ms, end_ms=overlaps[-1].end_ms)
            )
    return unrecognized


def _create_words(samples: Samples, tokens: Sequence[TimedToken]) -> list[Word]:
    uncertain_tokens = find_uncertain_tokens([token for token in tokens if token.text])
    spoken_ranges = [TimeRange(token.start_ms, token.end_ms) for token in tokens]
    return [
        Word(
            text=token.text,
            start_ms=token.start_ms,
            end_ms=token.end_ms,
            cut_start_ms=cut_range.start_ms,
            cut_end_ms=cut_range.end_ms,
            is_filler=is_filler(token.text) and not token.is_written,
            is_uncertain=token in uncertain_tokens,
        )
        for token, cut_range in zip(tokens, find_cut_ranges(samples, spoken_ranges), strict=True)
    ]
