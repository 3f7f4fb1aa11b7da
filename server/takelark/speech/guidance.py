"""Offers the script's words to the aligner wherever the recogniser wrote something else.

An anchor is a recognised token that equals its script token, or another number in its place. Each
gap between anchors becomes a slot, in which the recognised tokens compete with the script's.
"""

from collections.abc import Sequence
from itertools import islice

from rapidfuzz.distance import Indel, LCSseq

from takelark.speech.alignment import Candidate, Slot
from takelark.speech.matching import Match, match_script
from takelark.speech.numbers import compare_numbers, is_inside_number
from takelark.speech.respelling import index_spellings, respell_tokens
from takelark.speech.script import Script
from takelark.speech.script_phrases import list_connecting_phrases, list_false_starts
from takelark.speech.tokens import is_filler, join_keys, strip_punctuation

# Recognised text that resembles the script is more likely an error than a deviation.
DEVIATION_PENALTY = 6
PENALTY_PER_SHARED_LETTER = 10
# The aligner readily fits a short script word into a breath or the decay of the word before.
PENALTY_PER_EXTRA_TOKEN = 12
# A longer gap is an ad-lib.
MAX_GAP_TOKEN_COUNT = 10
# How many more tokens than were recognised the script may supply in one gap.
MAX_EXTRA_TOKEN_COUNT = 2
# An utterance without an anchor is an ad-lib, unless it resembles a phrase this much.
MIN_UNANCHORED_SIMILARITY = 0.4

# The anchors of one utterance, by token index.
Anchors = dict[int, Match]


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
    anchors_by_utterance = [
        _find_anchors(tokens, list(islice(matches, len(tokens))), script) for tokens in utterances
    ]
    padded = [{}, *anchors_by_utterance, {}]
    return [
        _build_anchored_slots(tokens, anchors, script)
        if anchors
        else _build_unanchored_slots(tokens, padded[index], padded[index + 2], script)
        for index, (tokens, anchors) in enumerate(
            zip(utterances, anchors_by_utterance, strict=True)
        )
    ]


def _build_anchored_slots(tokens: Sequence[str], anchors: Anchors, script: Script) -> list[Slot]:
    def build_gap_slots(gap: Sequence[str], left: int | None, right: int | None) -> list[Slot]:
        max_token_count = len(gap) + MAX_EXTRA_TOKEN_COUNT
        return _offer_phrases(gap, list_connecting_phrases(left, right, max_token_count, script))

    slots = []
    gap_start_index = 0
    left_anchor = None
    for index, match in anchors.items():
        slots += build_gap_slots(tokens[gap_start_index:index], left_anchor, match.script_index)
        token = script.tokens[match.script_index] if match.is_exact else tokens[index]
        slots.append([Candidate([token], is_written=match.is_exact)])
        gap_start_index, left_anchor = index + 1, match.script_index
    return slots + build_gap_slots(tokens[gap_start_index:], left_anchor, None)


def _build_unanchored_slots(
    tokens: Sequence[str], previous: Anchors, following: Anchors, script: Script
) -> list[Slot]:
    """Uses the anchors of the neighbouring utterances."""
    left = previous[max(previous)].script_index if previous else None
    right = following[min(following)].script_index if following else None
    max_token_count = len(tokens) + MAX_EXTRA_TOKEN_COUNT
    phrases = [
        *list_connecting_phrases(left, right, max_token_count, script),
        *list_false_starts(left, max_token_count, script),
        *list_false_starts(right, max_token_count, script),
    ]

    def is_similar(phrase: list[str]) -> bool:
        similarity = Indel.normalized_similarity(join_keys(tokens), join_keys(phrase))
        return similarity >= MIN_UNANCHORED_SIMILARITY

    return _offer_phrases(tokens, list(filter(is_similar, phrases)))


def _find_anchors(
    tokens: Sequence[str], matches: Sequence[Match | None], script: Script
) -> Anchors:
    """The "twenty" of "twenty five" is no anchor for "20"."""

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


def _offer_phrases(recognized: Sequence[str], phrases: Sequence[list[str]]) -> list[Slot]:
    recognized_slots = [[Candidate([token])] for token in recognized]
    if len(recognized) > MAX_GAP_TOKEN_COUNT:
        return recognized_slots
    offers = [
        (phrase, _get_script_advantage(recognized, phrase))
        for phrase in phrases
        # The script's advantage would outweigh what tells "fifty" from "fifteen".
        if compare_numbers(recognized, phrase) != "different"
    ]
    has_script_tokens = any(phrase for phrase, _ in offers)
    if not offers or (not has_script_tokens and all(map(is_filler, recognized))):
        return recognized_slots
    best_advantage = max(0, *(advantage for _, advantage in offers))
    script_candidates = [
        Candidate(
            phrase,
            best_advantage - advantage,
            is_written=True,
            has_unconfirmed_figures=compare_numbers(recognized, phrase) != "equal",
        )
        for phrase, advantage in offers
    ]
    return [[Candidate(recognized, best_advantage), *script_candidates]]


def _get_script_advantage(recognized: Sequence[str], phrase: Sequence[str]) -> float:
    """Returns log10 of the prior odds that `phrase` was said where `recognized` was written."""
    if compare_numbers(recognized, phrase) == "ambiguous":
        return 0
    shared_letter_count = LCSseq.similarity(join_keys(recognized), join_keys(phrase))
    extra_token_count = max(0, len(phrase) - len(recognized))
    return (
        DEVIATION_PENALTY
        + PENALTY_PER_SHARED_LETTER * shared_letter_count
        - PENALTY_PER_EXTRA_TOKEN * extra_token_count
    )
