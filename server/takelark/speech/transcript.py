"""The auto-cut: a pure function from the words of all takes and the script to the Transcript."""

import math
from collections.abc import Sequence

from takelark.speech.auto_cut.ad_libs import split_passages
from takelark.speech.auto_cut.attempts import cut_attempts
from takelark.speech.auto_cut.ordering import order_passages
from takelark.speech.auto_cut.paraphrases import assign_paraphrases
from takelark.speech.auto_cut.passages import Passage, TakeWord
from takelark.speech.auto_cut.readings import match_words
from takelark.speech.auto_cut.repeats import cut_repeats
from takelark.speech.script import parse_script
from takelark.speech.sequences import split_between
from takelark.speech.words import TranscriptWord, Word


def build_transcript(
    takes: Sequence[tuple[str, Sequence[Word]]], script: str
) -> list[TranscriptWord]:
    """Returns every word once, in default play order.

    `takes` holds (asset_id, words) in recording order, so a later take replaces an earlier one.
    """
    words_by_take = [_create_take_words(asset_id, words) for asset_id, words in takes]
    parsed_script = parse_script(script)
    match_words(words_by_take, parsed_script)
    passages_by_take = [
        assign_paraphrases(split_passages(words, parsed_script), parsed_script)
        for words in words_by_take
    ]
    cut_attempts(passages_by_take)
    passages = order_passages(passages_by_take)
    cut_repeats(passages)
    return [
        TranscriptWord(
            **word.word.model_dump(),
            id=word.id,
            asset_id=word.asset_id,
            cut_reason=word.cut_reason,
            sentence_id=sentence[0].id,
            attempt_group_id=sentence[0].attempt_group_id,
            script_line_index=passage.sentence.line_index if passage.sentence else None,
        )
        for passage in passages
        for sentence in _split_sentences(passage)
        for word in sentence
    ]


def _create_take_words(asset_id: str, words: Sequence[Word]) -> list[TakeWord]:
    return [
        TakeWord(
            id=f"{asset_id}:{index}",
            asset_id=asset_id,
            word=word,
            pause_before_ms=word.start_ms - words[index - 1].end_ms if index else math.inf,
        )
        for index, word in enumerate(words)
    ]


def _split_sentences(passage: Passage) -> list[list[TakeWord]]:
    return [passage.words] if passage.sentence else split_between(passage.words, _is_new_sentence)


def _is_new_sentence(left: TakeWord, right: TakeWord) -> bool:
    if right.attempt_group_id or left.cut_reason != right.cut_reason:
        return True
    return left.is_sentence_end
