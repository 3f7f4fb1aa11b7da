"""One PocketSphinx pass that chooses between candidate texts and times each chosen token."""

import math
import sys
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, count, pairwise

import numpy as np
from pocketsphinx import Decoder

from takelark.speech.audio import Samples, get_duration_ms, normalize_peak, slice_samples
from takelark.speech.numbers import is_number
from takelark.speech.pronunciation import list_pronunciations
from takelark.speech.tokens import get_key
from takelark.speech.voice_activity import Utterance, get_extent

FRAME_MS = 10
# Moonshine omits many fillers, so the grammar allows one between any two slots.
OPTIONAL_FILLERS = ("um", "uh")
FILLER_PENALTY = 25
# Moonshine invents an ending for speech that the end of the file cuts off, so the grammar of such
# an utterance may end after any slot.
TRUNCATION_MARGIN_MS = 50
TRUNCATION_PENALTY = 20
# A path with a larger penalty could fall outside the decoder's beams.
MAX_PENALTY = 80
FAILED_ALIGNMENT_SCORE = -6.0
SEARCH_NAME = "utterance"

Transition = tuple[int, int, float] | tuple[int, int, float, str]


@dataclass(frozen=True)
class Candidate:
    tokens: Sequence[str]
    # The prior probability is 10 ** -penalty.
    penalty: float = 0
    # Whether the spelling is the owner's, from the script or the vocabulary.
    is_written: bool = False
    # Whether any figure among the tokens rests on the script alone.
    has_unconfirmed_figures: bool = False


# The candidates for one part of an utterance. The first is what Moonshine recognised.
Slot = list[Candidate]


@dataclass(frozen=True)
class TimedToken:
    text: str
    start_ms: int
    end_ms: int
    is_written: bool = False
    # Log-likelihood per frame, relative to the best state: 0 is a perfect fit.
    score: float = FAILED_ALIGNMENT_SCORE
    is_unconfirmed_figure: bool = False


class Aligner:
    """Use one instance per file: its dictionary grows with every utterance."""

    def __init__(self) -> None:
        self.decoder = Decoder(
            lm=None,
            bestpath=False,
            beam=1e-120,
            pbeam=1e-120,
            wbeam=1e-100,
            loglevel="FATAL",
        )
        # Dictionary entry name: the token's text and its candidate.
        self._entries: dict[str, tuple[str, Candidate]] = {}

    def align_slots(
        self, samples: Samples, utterance: Utterance, slots: Sequence[Slot]
    ) -> list[TimedToken]:
        if not slots:
            return []
        final_state = len(slots)
        transitions = self._list_transitions(slots)
        if get_duration_ms(samples) - utterance.voice_ranges[-1].end_ms < TRUNCATION_MARGIN_MS:
            probability = 10**-TRUNCATION_PENALTY
            transitions += [(state, final_state, probability) for state in range(1, final_state)]
        grammar = self.decoder.create_fsg(SEARCH_NAME, 0, final_state, transitions)
        self.decoder.add_fsg(SEARCH_NAME, grammar)
        self.decoder.activate_search(SEARCH_NAME)
        audio = normalize_peak(slice_samples(samples, utterance.time_range))
        pcm_samples = (audio * np.iinfo(np.int16).max).astype(np.int16)
        self.decoder.start_utt()
        self.decoder.process_raw(pcm_samples.tobytes(), full_utt=True)
        self.decoder.end_utt()
        tokens = self._read_tokens(utterance.time_range.start_ms)
        return tokens or _interpolate_tokens(utterance, slots)

    def _list_transitions(self, slots: Sequence[Slot]) -> list[Transition]:
        """Slot n leads from state n to state n + 1, with one path per candidate."""
        transitions: list[Transition] = []
        unused_states = count(len(slots) + 1)
        for slot_index, slot in enumerate(slots):
            for candidate in slot:
                probability = 10 ** -min(candidate.penalty, MAX_PENALTY)
                if not candidate.tokens:
                    transitions.append((slot_index, slot_index + 1, probability))
                    continue
                inner_states = [next(unused_states) for _ in candidate.tokens[1:]]
                state_pairs = pairwise([slot_index, *inner_states, slot_index + 1])
                for token, (source, target) in zip(candidate.tokens, state_pairs, strict=True):
                    entry = self._add_entry(token, candidate)
                    transitions.append((source, target, probability, entry))
                    probability = 1
        for filler in OPTIONAL_FILLERS:
            entry = self._add_entry(filler, Candidate([filler]))
            states = range(len(slots) + 1)
            transitions += [(state, state, 10**-FILLER_PENALTY, entry) for state in states]
        return transitions

    def _add_entry(self, token: str, candidate: Candidate) -> str:
        name = f"token{len(self._entries)}"
        self._entries[name] = (token, candidate)
        for number, phones in enumerate(list_pronunciations(self.decoder, token), start=1):
            self.decoder.add_word(name if number == 1 else f"{name}({number})", phones, False)
        return name

    def _read_tokens(self, offset_ms: int) -> list[TimedToken]:
        tokens = []
        # seg() returns None when no path reaches the final state.
        for segment in self.decoder.seg() or []:
            if entry := self._entries.get(segment.word.partition("(")[0]):
                text, candidate = entry
                frame_count = segment.end_frame + 1 - segment.start_frame
                start_ms = offset_ms + segment.start_frame * FRAME_MS
                end_ms = start_ms + frame_count * FRAME_MS
                # PocketSphinx stores log-likelihoods divided by 1024.
                score = 1024 * math.log(max(segment.ascore, sys.float_info.min)) / frame_count
                is_unconfirmed = candidate.has_unconfirmed_figures and is_number(text)
                tokens.append(
                    TimedToken(text, start_ms, end_ms, candidate.is_written, score, is_unconfirmed)
                )
        return tokens


def _interpolate_tokens(utterance: Utterance, slots: Sequence[Slot]) -> list[TimedToken]:
    """Spreads the recognised tokens over the utterance by their letter counts."""
    entries = [(token, slot[0].is_written) for slot in slots for token in slot[0].tokens]
    extent = get_extent(utterance.voice_ranges)
    offsets = [0, *accumulate(len(get_key(token)) for token, _ in entries)]
    bounds_ms = [extent.start_ms + extent.duration_ms * offset // offsets[-1] for offset in offsets]
    return [
        TimedToken(token, bounds_ms[index], bounds_ms[index + 1], is_written)
        for index, (token, is_written) in enumerate(entries)
    ]
