"""One PocketSphinx pass that chooses between candidate texts and times each chosen token."""

import math
import sys
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, count, pairwise, product

import numpy as np
from pocketsphinx import Decoder

from takelark.speech.audio import Samples, get_duration_ms, normalize_peak, slice_samples
from takelark.speech.pronunciation import list_pronunciations
from takelark.speech.slots import Slot, Token
from takelark.speech.tokens import get_key, is_sentence_end
from takelark.speech.voice_activity import Utterance, get_extent

FRAME_MS = 10
# Moonshine omits many fillers, so the grammar allows one between any two slots.
OPTIONAL_FILLERS = ("um", "uh")
FILLER_PENALTY = 25
# Moonshine invents an ending for speech that the end of the file cuts off, so the grammar of such
# an utterance may end after any slot.
TRUNCATION_MARGIN_MS = 50
TRUNCATION_PENALTY = 20
# Moonshine may write a false start and its restart as one, so the grammar can go back.
RESTART_PENALTY = 40
RESTART_SLOT_COUNTS = range(2, 9)
# A path with a larger penalty would fall outside the decoder's beams.
MAX_PENALTY_PER_TOKEN = 80
FAILED_ALIGNMENT_SCORE = -6.0
# -60 dBFS. The digital silence of a noise gate fits no acoustic model.
DITHER_AMPLITUDE = 0.001
SEARCH_NAME = "utterance"

Transition = tuple[int, int, float] | tuple[int, int, float, str]


@dataclass(frozen=True, kw_only=True)
class TimedToken(Token):
    start_ms: int
    end_ms: int
    # Log-likelihood per frame, relative to the best state: 0 is a perfect fit.
    score: float = FAILED_ALIGNMENT_SCORE
    is_doubtful_figure: bool = False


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
        self._tokens_by_entry: dict[str, Token] = {}

    def align_slots(
        self, samples: Samples, utterance: Utterance, slots: Sequence[Slot]
    ) -> list[TimedToken]:
        if not slots:
            return []
        final_state = len(slots)
        transitions = self._list_transitions(slots) + _list_restarts(slots)
        if get_duration_ms(samples) - utterance.voice_ranges[-1].end_ms < TRUNCATION_MARGIN_MS:
            probability = 10**-TRUNCATION_PENALTY
            transitions += [(state, final_state, probability) for state in range(1, final_state)]
        grammar = self.decoder.create_fsg(SEARCH_NAME, 0, final_state, transitions)
        self.decoder.add_fsg(SEARCH_NAME, grammar)
        self.decoder.activate_search(SEARCH_NAME)
        audio = _convert_to_pcm(slice_samples(samples, utterance.time_range))
        self.decoder.start_utt()
        self.decoder.process_raw(audio, full_utt=True)
        self.decoder.end_utt()
        tokens = self._read_tokens(utterance.time_range.start_ms)
        return tokens or _interpolate_tokens(utterance, slots)

    def _list_transitions(self, slots: Sequence[Slot]) -> list[Transition]:
        """Slot n leads from state n to state n + 1, with one path per candidate."""
        transitions: list[Transition] = []
        unused_states = count(len(slots) + 1)
        for slot_index, slot in enumerate(slots):
            min_penalty = min(candidate.penalty for candidate in slot)
            for candidate in slot:
                penalty = (candidate.penalty - min_penalty) / max(1, len(candidate.tokens))
                if penalty > MAX_PENALTY_PER_TOKEN:
                    continue
                if not candidate.tokens:
                    transitions.append((slot_index, slot_index + 1, 10**-penalty))
                    continue
                inner_states = [next(unused_states) for _ in candidate.tokens[1:]]
                state_pairs = pairwise([slot_index, *inner_states, slot_index + 1])
                for token, (source, target) in zip(candidate.tokens, state_pairs, strict=True):
                    transitions.append((source, target, 10**-penalty, self._add_entry(token)))
        for filler in OPTIONAL_FILLERS:
            entry = self._add_entry(Token(filler))
            states = range(len(slots) + 1)
            transitions += [(state, state, 10**-FILLER_PENALTY, entry) for state in states]
        return transitions

    def _add_entry(self, token: Token) -> str:
        """Adds `token` to the decoder's dictionary, and returns the name of its entry."""
        name = f"token{len(self._tokens_by_entry)}"
        self._tokens_by_entry[name] = token
        for number, phones in enumerate(list_pronunciations(self.decoder, token.text), start=1):
            self.decoder.add_word(name if number == 1 else f"{name}({number})", phones, False)
        return name

    def _read_tokens(self, offset_ms: int) -> list[TimedToken]:
        tokens = []
        # seg() returns None when no path reaches the final state.
        for segment in self.decoder.seg() or []:
            if token := self._tokens_by_entry.get(segment.word.partition("(")[0]):
                frame_count = segment.end_frame + 1 - segment.start_frame
                start_ms = offset_ms + segment.start_frame * FRAME_MS
                end_ms = start_ms + frame_count * FRAME_MS
                # PocketSphinx stores log-likelihoods divided by 1024.
                score = 1024 * math.log(max(segment.ascore, sys.float_info.min)) / frame_count
                tokens.append(_time_token(token, start_ms, end_ms, score))
        return tokens


def _list_restarts(slots: Sequence[Slot]) -> list[Transition]:
    """Returns the transitions from within each sentence back to its start."""
    sentence_states = [0] + [
        state
        for state, slot in enumerate(slots, start=1)
        if any(map(is_sentence_end, slot[0].texts))
    ]
    return [
        (state + slot_count, state, 10**-RESTART_PENALTY)
        for state, slot_count in product(sentence_states, RESTART_SLOT_COUNTS)
        if state + slot_count <= len(slots)
    ]


def _convert_to_pcm(samples: Samples) -> bytes:
    dither = np.random.default_rng(0).normal(0, DITHER_AMPLITUDE, len(samples))
    audio = normalize_peak(samples) + dither
    return (audio * np.iinfo(np.int16).max).astype(np.int16).tobytes()


def _interpolate_tokens(utterance: Utterance, slots: Sequence[Slot]) -> list[TimedToken]:
    """Spreads the most probable candidates over the utterance by their letter counts."""
    candidates = (min(slot, key=lambda candidate: candidate.penalty) for slot in slots)
    tokens = [token for candidate in candidates for token in candidate.tokens]
    extent = get_extent(utterance.voice_ranges)
    offsets = list(accumulate(len(get_key(token.text)) for token in tokens))
    ends_ms = [extent.start_ms + extent.duration_ms * offset // offsets[-1] for offset in offsets]
    return [
        _time_token(token, *bounds_ms, FAILED_ALIGNMENT_SCORE)
        for token, bounds_ms in zip(tokens, pairwise([extent.start_ms, *ends_ms]), strict=True)
    ]


def _time_token(token: Token, start_ms: int, end_ms: int, score: float) -> TimedToken:
    return TimedToken(
        token.text,
        token.is_written,
        token.confidence,
        start_ms=start_ms,
        end_ms=end_ms,
        score=score,
    )
