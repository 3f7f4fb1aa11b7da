"""Judges by its words whether a phrase is finished, and whether it says something new."""

from collections.abc import Collection, Sequence

from rapidfuzz.distance import Indel

from takelark.speech.auto_cut.passages import PAUSE_MS, TakeWord, list_word_keys

MAX_ECHO_WORD_COUNT = 4
# Keys this similar are forms of one word, or one word recognised in two ways.
MIN_WORD_SIMILARITY = 0.85
# The keys of words that carry little meaning and seldom end a sentence.
# fmt: off
FUNCTION_WORDS = frozenset({
    "a", "an", "the", "every", "my", "your", "his", "its", "our", "their", "very", "just", "only",
    "and", "or", "but", "so", "because", "if", "than", "that", "then", "when", "which", "while",
    "about", "as", "at", "before", "by", "for", "from", "in", "into", "of", "on", "to", "until",
    "upon", "with", "i", "he", "she", "we", "they", "im", "ive", "hes", "shes", "weve", "youre",
    "theyre", "thats", "theres", "heres", "am", "is", "are", "was", "were", "be", "been", "has",
    "have", "had", "did", "does", "can", "could", "may", "might", "must", "shall", "should",
    "will", "would", "not", "cant", "didnt", "doesnt", "dont", "isnt", "wont",
})
OPENING_WORDS = frozenset({
    "i", "you", "he", "she", "it", "we", "they", "im", "youre", "its", "thats", "there", "here",
    "but", "so", "now",
})
# fmt: on
# These also end a phrasal verb: "Come by."
PARTICLES = frozenset({"by", "in", "on"})


def is_unfinished(words: Sequence[TakeWord]) -> bool:
    """Whether the last word needs another, as in "We bake the".

    Punctuation cannot tell, because the recogniser also writes a full stop after a false start.
    """
    last_word = next((word for word in reversed(words) if word.key), words[-1])
    if last_word.key in PARTICLES:
        return not last_word.is_sentence_end
    return last_word.key in FUNCTION_WORDS


def can_open_sentence(word: TakeWord) -> bool:
    """The recogniser may join a false start to the next sentence, which then has no capital."""
    return word.pause_before_ms >= PAUSE_MS and (
        word.word.text[:1].isupper() or word.key in OPENING_WORDS
    )


def can_be_echo(words: Sequence[TakeWord]) -> bool:
    """Whether the words can be repeated for effect, as "Fresh bread" can."""
    return (
        len(list_word_keys(words)) <= MAX_ECHO_WORD_COUNT
        and not is_unfinished(words)
        and not any(word.word.is_uncertain for word in words)
    )


def is_new_word(word: TakeWord, known_keys: Collection[str]) -> bool:
    """Whether `word` was recognised with confidence and resembles none of `known_keys`."""
    if not word.key or word.word.is_uncertain or word.key in known_keys:
        return False
    return all(
        Indel.normalized_similarity(word.key, key) < MIN_WORD_SIMILARITY for key in known_keys
    )
