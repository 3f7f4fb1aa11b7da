"""Finds retakes and false starts without a script, by comparing neighbouring phrases."""

from collections.abc import Sequence

from rapidfuzz.distance import Indel

from takelark.speech.passages import PAUSE_MS, TakeWord, cut_words, list_word_keys
from takelark.speech.tokens import is_sentence_end, strip_punctuation

MIN_SIMILARITY = 0.8
MIN_PHRASE_WORD_COUNT = 2
MAX_PHRASE_WORD_COUNT = 60


def cut_repeats(words: Sequence[TakeWord]) -> None:
    """Cuts each phrase that the words after it say again."""
    boundaries = [index for index in range(len(words)) if _is_phrase_start(words, index)]
    for start_index in boundaries:
        if words[start_index].cut_reason:
            continue
        for end_index in boundaries:
            if not 0 < end_index - start_index <= MAX_PHRASE_WORD_COUNT:
                continue
            phrase = words[start_index:end_index]
            repeat = words[end_index : end_index + len(phrase)]
            keys = list_word_keys(phrase)
            similarity = Indel.normalized_similarity("".join(keys), "".join(list_word_keys(repeat)))
            if len(keys) >= MIN_PHRASE_WORD_COUNT and similarity >= MIN_SIMILARITY:
                is_complete = is_sentence_end(repeat[-1].word.text)
                cut_words(phrase, "retake" if is_complete else "false_start")
                phrase[0].is_attempt_start = repeat[0].is_attempt_start = True
                group_id = phrase[0].attempt_group_id or phrase[0].id
                phrase[0].attempt_group_id = repeat[0].attempt_group_id = group_id
                break


def _is_phrase_start(words: Sequence[TakeWord], index: int) -> bool:
    previous_text = words[index - 1].word.text
    return (
        index == 0
        or words[index].pause_before_ms >= PAUSE_MS
        or strip_punctuation(previous_text) != previous_text
    )
