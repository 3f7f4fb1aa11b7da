"""Decides which copy is read of a sentence that the script has more than once."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from takelark.speech.auto_cut.passages import TakeWord
from takelark.speech.script import Script, ScriptSentence
from takelark.speech.tokens import join_keys

# An ad-lib can match one word of any sentence by chance.
MIN_EXACT_MATCH_COUNT = 2


def resolve_refrains(takes: Sequence[Sequence[TakeWord]], script: Script) -> None:
    """Moves matches to the copy that the owner had reached, unless the take goes on from another.

    The copies cost the same to match, so one word of an ad-lib would otherwise decide.
    """
    # The sentence that was read last, and its successor.
    reached = script.sentence_by_token_index[:1]
    for take in takes:
        runs = _list_sentence_runs(take, script)
        for position, (sentence, words) in enumerate(runs):
            following = runs[position + 1][0] if position + 1 < len(runs) else None
            is_continued = following is not None and following.start_index == sentence.end_index
            copy = sentence if is_continued else _find_copy(sentence, reached, script)
            _shift_matches(words, copy.start_index - sentence.start_index)
            reached = script.sentence_by_token_index[copy.end_index - 1 : copy.end_index + 1]


def _list_sentence_runs(
    take: Sequence[TakeWord], script: Script
) -> list[tuple[ScriptSentence, list[TakeWord]]]:
    sentences = script.sentence_by_token_index
    entries = [(sentences[word.match.script_index], word) for word in take if word.match]
    runs = []
    for sentence, group in groupby(entries, key=lambda entry: entry[0]):
        words = [word for _, word in group]
        min_count = min(MIN_EXACT_MATCH_COUNT, sentence.token_count)
        if sum(word.is_scripted for word in words) >= min_count:
            runs.append((sentence, words))
    return runs


def _find_copy(
    sentence: ScriptSentence, candidates: Sequence[ScriptSentence], script: Script
) -> ScriptSentence:
    """Returns the candidate that has the words of `sentence`, or else `sentence`."""
    if sentence in candidates:
        return sentence
    letters = join_keys(script.get_tokens(sentence))
    copies = (other for other in candidates if join_keys(script.get_tokens(other)) == letters)
    return next(copies, sentence)


def _shift_matches(words: Sequence[TakeWord], offset: int) -> None:
    for word in words:
        if word.match:
            word.match = replace(word.match, script_index=word.match.script_index + offset)
