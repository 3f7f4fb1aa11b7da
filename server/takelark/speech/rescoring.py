"""Weighs each of the owner's phrases against the recognised tokens that it would replace."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import product

from pocketsphinx import Decoder
from rapidfuzz.distance import Levenshtein

from takelark.speech.numbers import is_number
from takelark.speech.phrase_scores import PhraseScorer, encode_phrase
from takelark.speech.pronunciation import list_phone_sequences
from takelark.speech.slots import Candidate, Slot, list_texts

# The weights are in the unit of Candidate.penalty. They are rounded from a logistic regression,
# in which the aligner's log10 likelihood has the weight 1.
BASE_ADVANTAGE = 25
LOG_PROBABILITY_WEIGHT = 8
# For each unit of confidence that the recognised tokens and the next one lack.
DOUBT_WEIGHT = 135
MAX_DOUBT = 1.2
# Moonshine replaces a word more often than it adds or omits one.
SUBSTITUTION_WEIGHT = 25
# Offsets Moonshine's bias against rare words, which have more subwords.
SUBWORD_WEIGHT = 37
MAX_SUBWORDS_PER_TOKEN = 6
# Moonshine rejects an unusual spelling even if it sounds right, as "Knead" does for "need".
MAX_LOG_PROBABILITY_LOSS_PER_PHONE = 12


def rescore_slots(slots: Sequence[Slot], scorer: PhraseScorer, decoder: Decoder) -> list[Slot]:
    """Subtracts each written candidate's advantage from its penalty."""

    def rescore_slot(index: int) -> Slot:
        recognized, *candidates = slots[index]
        before = [token for slot in slots[:index] for token in slot[0].tokens]
        after = [token for slot in slots[index + 1 :] for token in slot[0].tokens]
        recognized_score, *scores = scorer.score_phrases(
            list_texts(before), [candidate.texts for candidate in slots[index]], list_texts(after)
        )
        doubt = sum(1 - token.confidence for token in [*recognized.tokens, *after[:1]])
        rescored = [recognized]
        for candidate, score in zip(candidates, scores, strict=True):
            max_loss = MAX_LOG_PROBABILITY_LOSS_PER_PHONE * _count_phone_edits(
                decoder, recognized, candidate
            )
            advantage = (
                BASE_ADVANTAGE
                + LOG_PROBABILITY_WEIGHT * max(score - recognized_score, -max_loss)
                + DOUBT_WEIGHT * min(doubt, MAX_DOUBT)
                + SUBSTITUTION_WEIGHT * min(len(recognized.tokens), len(candidate.tokens))
                + SUBWORD_WEIGHT * _count_subwords(candidate)
            )
            rescored.append(replace(candidate, penalty=candidate.penalty - advantage))
        return rescored

    return [rescore_slot(index) if len(slot) > 1 else slot for index, slot in enumerate(slots)]


def _count_phone_edits(decoder: Decoder, left: Candidate, right: Candidate) -> int:
    pairs = product(
        list_phone_sequences(decoder, left.texts), list_phone_sequences(decoder, right.texts)
    )
    return min(Levenshtein.distance(*pair) for pair in pairs)


def _count_subwords(candidate: Candidate) -> int:
    """A figure counts as one, although each of its digits is a subword."""
    return sum(
        1 if is_number(text) else min(len(encode_phrase([text])), MAX_SUBWORDS_PER_TOKEN)
        for text in candidate.texts
    )
