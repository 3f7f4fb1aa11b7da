"""Finds script sentences that were said in other words, or in another word order."""

from collections.abc import Sequence
from dataclasses import replace

from takelark.speech.auto_cut.passages import Passage, TakeWord, split_sentences
from takelark.speech.auto_cut.wording import FUNCTION_WORDS, is_unfinished
from takelark.speech.numbers import is_number
from takelark.speech.script import Script, ScriptSentence
from takelark.speech.sequences import split_between
from takelark.speech.tokens import get_key

MIN_PARAPHRASE_SIMILARITY = 0.65
# "Loaf" and "loaves" share this many letters.
STEM_LETTER_COUNT = 3
# Every number has one stem, so that a line with a new price is still that line.
NUMBER_STEM = "#"
MIN_COMMON_TERM_COUNT = 2


class Terms:
    """The words of a sentence, and the stems of those that carry its meaning."""

    def __init__(self, tokens: Sequence[str]) -> None:
        self.keys = set(map(get_key, tokens))
        self.stems = {
            NUMBER_STEM if is_number(token) else get_key(token)[:STEM_LETTER_COUNT]
            for token in tokens
            if get_key(token) not in FUNCTION_WORDS
        }

    def get_similarity(self, other: "Terms") -> float:
        """Returns 0 for an excerpt of `other`, which omits words and adds none."""
        if self.keys < other.keys:
            return 0
        return max(_get_overlap(self.keys, other.keys), _get_overlap(self.stems, other.stems))


def assign_paraphrases(passages: Sequence[Passage], script: Script) -> list[Passage]:
    """Makes an attempt of each ad-lib sentence that rewords a sentence in its position."""
    read_sentences = {passage.sentence for passage in passages}
    unread = [sentence for sentence in script.sentences if sentence not in read_sentences]
    sentences = [None, *(passage.sentence for passage in passages), None]
    assigned = []
    for passage, previous, following in zip(passages, sentences, sentences[2:], strict=False):
        if passage.sentence:
            assigned.append(passage)
            continue
        start_index = previous.end_index if previous else 0
        end_index = following.start_index if following else len(script.tokens)
        skipped = [
            sentence for sentence in unread if start_index <= sentence.start_index < end_index
        ]
        candidates = {sentence: Terms(script.get_tokens(sentence)) for sentence in skipped}
        assigned += _split_ad_lib(passage, candidates)
    return assigned


def get_wording_similarity(words: Sequence[TakeWord], tokens: Sequence[str]) -> float:
    return _get_spoken_terms(words).get_similarity(Terms(tokens))


def _split_ad_lib(ad_lib: Passage, candidates: dict[ScriptSentence, Terms]) -> list[Passage]:
    """Each candidate goes to the last spoken sentence that rewords it."""
    parts = [Passage(words) for words in split_sentences(ad_lib.words)]
    for part in reversed(parts):
        if not candidates or is_unfinished(part.words):
            continue
        terms = _get_spoken_terms(part.words)
        similarities = {key: terms.get_similarity(other) for key, other in candidates.items()}
        sentence, similarity = max(similarities.items(), key=lambda entry: entry[1])
        if similarity >= MIN_PARAPHRASE_SIMILARITY:
            part.sentence, part.script_range = sentence, sentence.token_range
            del candidates[sentence]
    return [
        replace(run[0], words=[word for part in run for word in part.words])
        for run in split_between(parts, lambda left, right: left.sentence != right.sentence)
    ]


def _get_spoken_terms(words: Sequence[TakeWord]) -> Terms:
    return Terms([word.word.text for word in words if word.key])


def _get_overlap(left: set[str], right: set[str]) -> float:
    """Returns the Dice coefficient, or 0 if so few terms are common that it may be chance."""
    common_count = len(left & right)
    return (
        2 * common_count / (len(left) + len(right)) if common_count >= MIN_COMMON_TERM_COUNT else 0
    )
