"""Turns the audio of one file into timed words."""

from collections.abc import Sequence
from pathlib import Path

from takelark.speech.alignment import Aligner, TimedToken
from takelark.speech.audio import (
    SAMPLE_RATE,
    Samples,
    TimeRange,
    decode_audio,
    get_duration_ms,
    slice_samples,
)
from takelark.speech.cut_bounds import find_cut_ranges
from takelark.speech.guidance import build_slots
from takelark.speech.punctuation import punctuate_tokens
from takelark.speech.recognition import open_recognizer, recognize_text
from takelark.speech.script import parse_script
from takelark.speech.settings import SpeechSettings
from takelark.speech.tokens import is_filler, split_tokens
from takelark.speech.voice_activity import Utterance, detect_voice, group_utterances
from takelark.speech.words import Word

MIN_UNRECOGNIZED_SPEECH_MS = 300
UNCERTAIN_SCORE = -6.0


def transcribe_file(
    path: Path,
    script: str = "",
    vocabulary: Sequence[str] = (),
    settings: SpeechSettings | None = None,
) -> list[Word]:
    """Returns the words in source order, or none if the file has no English speech.

    `vocabulary` lists names to spell as given, with or without a script.
    """
    samples = decode_audio(path, SAMPLE_RATE)
    return transcribe_samples(samples, script, vocabulary, settings or SpeechSettings())


def transcribe_samples(
    samples: Samples, script: str, vocabulary: Sequence[str], settings: SpeechSettings
) -> list[Word]:
    utterances = group_utterances(detect_voice(samples, settings), get_duration_ms(samples))
    if not utterances:
        return []
    with open_recognizer(settings) as recognizer:
        texts = [
            recognize_text(recognizer, slice_samples(samples, utterance.time_range))
            for utterance in utterances
        ]
    slots_by_utterance = build_slots([split_tokens(text) for text in texts], parse_script(script))
    aligner = Aligner()
    recognized: list[TimedToken] = []
    unrecognized: list[TimedToken] = []
    for utterance, slots in zip(utterances, slots_by_utterance, strict=True):
        tokens = aligner.align_slots(samples, utterance, slots)
        recognized += tokens
        unrecognized += find_unrecognized_speech(utterance, tokens)
    if not recognized:
        return []
    tokens = sorted(punctuate_tokens(recognized) + unrecognized, key=lambda token: token.start_ms)
    return _create_words(samples, tokens)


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
            unrecognized.append(TimedToken("", overlaps[0].start_ms, overlaps[-1].end_ms))
    return unrecognized


def _create_words(samples: Samples, tokens: Sequence[TimedToken]) -> list[Word]:
    spoken_ranges = [TimeRange(token.start_ms, token.end_ms) for token in tokens]
    return [
        Word(
            text=token.text,
            start_ms=token.start_ms,
            end_ms=token.end_ms,
            cut_start_ms=cut_range.start_ms,
            cut_end_ms=cut_range.end_ms,
            is_filler=is_filler(token.text) and not token.is_written,
            is_uncertain=_is_uncertain(token),
        )
        for token, cut_range in zip(tokens, find_cut_ranges(samples, spoken_ranges), strict=True)
    ]


def _is_uncertain(token: TimedToken) -> bool:
    if token.is_written or not token.text or is_filler(token.text):
        return False
    return token.score is None or token.score < UNCERTAIN_SCORE
