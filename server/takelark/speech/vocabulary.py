"""Offers a name, such as the brand's, to the aligner wherever recognised words sound like it."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product

from pocketsphinx import Decoder
from rapidfuzz.distance import Indel

from takelark.speech.pronunciation import list_phone_sequences
from takelark.speech.slots import Candidate, Slot, create_written_candidate
from takelark.speech.tokens import copy_punctuation, join_keys, split_tokens, strip_punctuation

MIN_PHONE_SIMILARITY = 0.5
# Unlike the script's next word, a name is improbable at any one position.
NAME_PENALTY = 170
# Words that sound exactly like a name of this length are the name. "Need" is not "Knead".
MIN_DISTINCTIVE_PHONE_COUNT = 5
# How many more tokens than the name has the recogniser may have written for it.
MAX_EXTRA_TOKEN_COUNT = 2
# The recogniser writes these endings of a name as "'s".
SIBILANT_ENDINGS = ("s", "se", "ce", "x", "z", "ze")


@dataclass(frozen=True)
class Mention:
    slot_indexes: range
    similarity: float
    slot: Slot


def offer_name(slots: Sequence[Slot], name: str, decoder: Decoder) -> list[Slot]:
    """Changes only slots for which the script offers nothing."""
    name_tokens = split_tokens(name)
    if not name_tokens:
        return list(slots)
    name_variants = list_phone_sequences(decoder, name_tokens)
    phones_by_index = {
        index: list_phone_sequences(decoder, slot[0].texts)[0]
        for index, slot in enumerate(slots)
        if len(slot) == 1 and not slot[0].tokens[0].is_written
    }
    mentions = []
    token_counts = range(1, len(name_tokens) + MAX_EXTRA_TOKEN_COUNT + 1)
    for start_index, token_count in product(phones_by_index, token_counts):
        indexes = range(start_index, start_index + token_count)
        if not all(index in phones_by_index for index in indexes):
            continue
        recognized = Candidate([slots[index][0].tokens[0] for index in indexes])
        texts = _inflect_name(name_tokens, recognized.texts[-1])
        written = create_written_candidate(texts, NAME_PENALTY)
        phones = [phone for index in indexes for phone in phones_by_index[index]]
        similarity = max(Indel.normalized_similarity(phones, variant) for variant in name_variants)
        is_homophone = similarity == 1 and len(phones) >= MIN_DISTINCTIVE_PHONE_COUNT
        if is_homophone or join_keys(recognized.texts) == join_keys(texts):
            mentions.append(Mention(indexes, 1, [written]))
        elif similarity >= MIN_PHONE_SIMILARITY:
            mentions.append(Mention(indexes, similarity, [recognized, written]))
    return _replace_slots(slots, mentions)


def _inflect_name(name_tokens: Sequence[str], last_recognized_token: str) -> list[str]:
    """Gives the name the possessive ending and the punctuation of the words that it replaces."""
    last_token = strip_punctuation(name_tokens[-1])
    is_possessive = strip_punctuation(last_recognized_token).endswith("'s")
    if is_possessive and not last_token.lower().endswith(SIBILANT_ENDINGS):
        last_token += "'s"
    return [*name_tokens[:-1], copy_punctuation(last_recognized_token, last_token)]


def _replace_slots(slots: Sequence[Slot], mentions: Sequence[Mention]) -> list[Slot]:
    """Where mentions overlap, the most similar one applies."""
    slot_by_index = dict(enumerate(slots))
    used_indexes: set[int] = set()
    for mention in sorted(mentions, key=lambda mention: -mention.similarity):
        if used_indexes.isdisjoint(mention.slot_indexes):
            used_indexes.update(mention.slot_indexes)
            slot_by_index[mention.slot_indexes.start] = mention.slot
            for index in mention.slot_indexes[1:]:
                del slot_by_index[index]
    return list(slot_by_index.values())
