"""Offers the script's words to the aligner wherever the recogniser wrote something else.

An anchor is a recognised token that equals its script token, or another number in its place. Each
gap between anchors becomes a slot, in which the recognised tokens compete with the script's.
"""

from collections.abc import Sequence
from dataclasses import replace
from itertools import islice, product

from rapidfuzz.distance import Indel

from takelark.speech.matching import Match, match_script
from takelark.speech.numbers import compare_numbers, is_inside_number
from takelark.speech.respelling import index_spellings, respell_tokens
from takelark.speech.script import Script
from takelark.speech.script_phrases import list_connecting_phrases, list_openings
from takelark.speech.slots import Candidate, Slot, Token, create_fixed_slots, list_texts
from takelark.speech.tokens import is_filler, join_keys, strip_punctuation

# A longer gap is an ad-lib.
MAX_GAP_TOKEN_COUNT = 10
# How many more tokens than were recognised the script may supply in one gap.
MAX_EXTRA_TOKEN_COUNT = 2
# An utterance without an anchor is an ad-lib, unless it resembles a phrase this much.
MIN_UNANCHORED_SIMILARITY = 0.5
# Moonshine's text for a false start this short may not resemble what was said.
MAX_FRAGMENT_TOKEN_COUNT = 2
UNANCHORED_PENALTY = 90
# An anchor needs another within this many tokens, in both the speech and the script.
MAX_ANCHOR_DISTANCE = 3

# The anchors of one utterance, by token index.
Anchors = dict[int, Match]


def build_slots(tokens_by_utterance: Sequence[Sequence[Token]], script: Script) -> list[list[Slot]]:
    """Returns the slots of each utterance."""
    spellings = index_spellings(script)
    utterances = [respell_tokens(tokens, spellings) for tokens in tokens_by_utterance]
    # Words have no times yet, so punctuation stands for the pauses within an utterance.
    has_pause_before = [
        index == 0 or strip_punctuation(tokens[index - 1].text) != tokens[index - 1].text
        for tokens in utterances
        for index in range(len(tokens))
    ]
    texts = [token.text for tokens in utterances for token in tokens]
    matches = iter(_discard_isolated_matches(match_script(texts, has_pause_before, script), script))
    anchors_by_utterance = [
        _find_anchors(list_texts(tokens), list(islice(matches, len(tokens))), script)
        for tokens in utterances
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


def _build_anchored_slots(tokens: Sequence[Token], anchors: Anchors, script: Script) -> list[Slot]:
    def build_gap_slots(gap: Sequence[Token], left: int | None, right: int | None) -> list[Slot]:
        max_token_count = len(gap) + MAX_EXTRA_TOKEN_COUNT
        return _offer_phrases(gap, list_connecting_phrases(left, right, max_token_count, script))

    slots = []
    gap_start_index = 0
    left_anchor = None
    for index, match in anchors.items():
        slots += build_gap_slots(tokens[gap_start_index:index], left_anchor, match.script_index)
        written = replace(tokens[index], text=script.tokens[match.script_index], is_written=True)
        slots.append([Candidate([written if match.is_exact else tokens[index]])])
        gap_start_index, left_anchor = index + 1, match.script_index
    return slots + build_gap_slots(tokens[gap_start_index:], left_anchor, None)


def _build_unanchored_slots(
    tokens: Sequence[Token], previous: Anchors, following: Anchors, script: Script
) -> list[Slot]:
    """Uses the anchors of the neighbouring utterances."""
    left = previous[max(previous)].script_index if previous else None
    right = following[min(following)].script_index if following else None
    max_token_count = len(tokens) + MAX_EXTRA_TOKEN_COUNT
    phrases = [
        *list_connecting_phrases(left, right, max_token_count, script),
        *list_openings(left, max_token_count, script),
        *list_openings(0 if left is None else left + 1, max_token_count, script),
        *list_openings(right, max_token_count, script),
    ]

    def is_similar(phrase: Candidate) -> bool:
        similarity = Indel.normalized_similarity(
            join_keys(list_texts(tokens)), join_keys(phrase.texts)
        )
        return similarity >= MIN_UNANCHORED_SIMILARITY

    is_fragment = len(tokens) <= MAX_FRAGMENT_TOKEN_COUNT and bool(previous or following)
    offers = [
        replace(phrase, penalty=phrase.penalty + UNANCHORED_PENALTY)
        for phrase in dict.fromkeys(phrases)
        if phrase.tokens and (is_fragment or is_similar(phrase))
    ]
    return _offer_phrases(tokens, offers)


def _discard_isolated_matches(
    matches: Sequence[Match | None], script: Script
) -> list[Match | None]:
    """One word of an ad-lib can equal a script token by chance."""
    exact = {i: match.script_index for i, match in enumerate(matches) if match and match.is_exact}
    distances = range(1, MAX_ANCHOR_DISTANCE + 1)

    def is_supported(index: int, match: Match) -> bool:
        return script.sentence_by_token_index[match.script_index].token_count == 1 or any(
            direction * (exact[other_index] - match.script_index) in distances
            for direction, distance in product((-1, 1), distances)
            if (other_index := index + direction * distance) in exact
        )

    return [match if match and is_supported(i, match) else None for i, match in enumerate(matches)]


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


def _offer_phrases(recognized: Sequence[Token], phrases: Sequence[Candidate]) -> list[Slot]:
    texts = list_texts(recognized)
    # The script's advantage would outweigh what tells "fifty" from "fifteen".
    offers = [phrase for phrase in phrases if compare_numbers(texts, phrase.texts) != "different"]
    has_only_fillers = not any(offer.tokens for offer in offers) and all(map(is_filler, texts))
    if not offers or has_only_fillers or len(recognized) > MAX_GAP_TOKEN_COUNT:
        return create_fixed_slots(recognized)
    return [[Candidate(recognized), *offers]]
