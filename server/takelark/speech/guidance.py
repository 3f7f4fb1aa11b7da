"""Offers the script's words to the aligner wherever the recogniser wrote something else.

An anchor is a recognised token that equals its script token, or another number in its place. Each
gap between anchors becomes a slot, in which the recognised tokens compete with the script's.
"""

from collections.abc import Sequence
from itertools import islice

from rapidfuzz.distance import LCSseq

from takelark.speech.alignment import Candidate, Slot
from takelark.speech.matching import Match, match_script
from takelark.speech.numbers import compare_numbers, is_inside_number
from takelark.speech.respelling import index_spellings, respell_tokens
from takelark.speech.script import Script
from takelark.speech.tokens import is_filler, join_keys, strip_punctuation

# Recognised text that resembles the script is more likely an error than a deviation.
DEVIATION_PENALTY = 6
PENALTY_PER_SHARED_LETTER = 8
# A longer gap is an ad-lib.
MAX_GAP_TOKEN_COUNT = 10
# How many more tokens than were recognised the script may supply in one gap.
MAX_EXTRA_TOKEN_COUNT = 2
# The longest sentence ending or opening that is offered beside a pause or a jump.
MAX_EDGE_TOKEN_COUNT = 5


def build_slots(tokens_by_utterance: Sequence[Sequence[str]], script: Script) -> list[list[Slot]]:
    """Returns the slots of each utterance."""
    spellings = index_spellings(script)
    utterances = [respell_tokens(tokens, spellings) for tokens in tokens_by_utterance]
    # Words have no times yet, so punctuation stands for the pauses within an utterance.
    has_pause_before = [
        index == 0 or strip_punctuation(tokens[index - 1]) != tokens[index - 1]
        for tokens in utterances
        for index in range(len(tokens))
    ]
    all_tokens = [token for tokens in utterances for token in tokens]
    matches = iter(match_script(all_tokens, has_pause_before, script))
    return [
        _build_utterance_slots(tokens, list(islice(matches, len(tokens))), script)
        for tokens in utterances
    ]


def _build_utterance_slots(
    tokens: Sequence[str], matches: Sequence[Match | None], script: Script
) -> list[Slot]:
    slots = []
    gap_start_index = 0
    left_anchor = None
    for index, match in _find_anchors(tokens, matches, script).items():
        anchor = match.script_index
        slots += _build_gap_slots(tokens[gap_start_index:index], left_anchor, anchor, script)
        token = script.tokens[anchor] if match.is_exact else tokens[index]
        slots.append([Candidate([token], is_written=match.is_exact)])
        gap_start_index, left_anchor = index + 1, anchor
    return slots + _build_gap_slots(tokens[gap_start_index:], left_anchor, None, script)


def _find_anchors(
    tokens: Sequence[str], matches: Sequence[Match | None], script: Script
) -> dict[int, Match]:
    """Returns anchors by token index. The "twenty" of "twenty five" is no anchor for "20"."""

    def is_changed_number(index: int, match: Match) -> bool:
        return compare_numbers([tokens[index]], [script.tokens[match.script_index]]) == "different"

    anchors = {
        index: match
        for index, match in enumerate(matches)
        if match and (match.is_exact or is_changed_number(index, match))
    }
    return {
        index: match
        for index, match in anchors.items()
        if (index - 1 in anchors or not is_inside_number(tokens, index))
        and (index + 1 in anchors or not is_inside_number(tokens, index + 1))
    }


def _build_gap_slots(
    recognized: Sequence[str], left_anchor: int | None, right_anchor: int | None, script: Script
) -> list[Slot]:
    recognized_slots = [[Candidate([token])] for token in recognized]
    if len(recognized) > MAX_GAP_TOKEN_COUNT:
        return recognized_slots
    max_token_count = len(recognized) + MAX_EXTRA_TOKEN_COUNT
    phrases = _list_script_phrases(left_anchor, right_anchor, max_token_count, script)
    offers = [
        (phrase, _get_script_advantage(recognized, phrase))
        for phrase in phrases
        # The aligner cannot tell "fifty" from "fifteen", so it is never given that choice.
        if compare_numbers(recognized, phrase) != "different"
    ]
    has_script_tokens = any(phrase for phrase, _ in offers)
    if not offers or (not has_script_tokens and all(map(is_filler, recognized))):
        return recognized_slots
    best_advantage = max(advantage for _, advantage in offers)
    script_candidates = [
        Candidate(phrase, best_advantage - advantage, is_written=True)
        for phrase, advantage in offers
    ]
    return [[Candidate(recognized, best_advantage), *script_candidates]]


def _list_script_phrases(
    left_anchor: int | None, right_anchor: int | None, max_token_count: int, script: Script
) -> list[list[str]]:
    """Returns what the script could have between two anchors. None is an utterance's edge."""
    if left_anchor is None and right_anchor is None:
        return []
    if left_anchor is not None and right_anchor is not None and left_anchor < right_anchor:
        phrase = script.tokens[left_anchor + 1 : right_anchor]
        if len(phrase) <= max_token_count:
            return [phrase]
    ending: list[str] = []
    opening: list[str] = []
    if left_anchor is not None:
        end_index = script.sentence_by_token_index[left_anchor].end_index
        ending = script.tokens[left_anchor + 1 : end_index][:MAX_EDGE_TOKEN_COUNT]
    if right_anchor is not None:
        start_index = script.sentence_by_token_index[right_anchor].start_index
        opening = script.tokens[start_index:right_anchor][-MAX_EDGE_TOKEN_COUNT:]
    phrases = [
        ending[:end_index] + opening[start_index:]
        for end_index in range(len(ending) + 1)
        for start_index in range(len(opening) + 1)
    ]
    return [phrase for phrase in phrases if len(phrase) <= max_token_count]


def _get_script_advantage(recognized: Sequence[str], phrase: Sequence[str]) -> float:
    """Returns log10 of the prior odds that `phrase` was said where `recognized` was written."""
    if compare_numbers(recognized, phrase) == "ambiguous":
        return 0
    shared_letter_count = LCSseq.similarity(join_keys(recognized), join_keys(phrase))
    return DEVIATION_PENALTY + PENALTY_PER_SHARED_LETTER * shared_letter_count
