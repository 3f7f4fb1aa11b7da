"""What the script could have between two anchors. An anchor is a script index, or None."""

from takelark.speech.script import Script
from takelark.speech.slots import Candidate, create_written_candidate

# The longest part of a sentence ending or opening that is offered beside a pause or a jump.
MAX_EDGE_TOKEN_COUNT = 5
# For leaving a sentence before its end, and for entering one after its start.
MID_SENTENCE_PENALTY = 60
# For skipping one token of a phrase.
OMISSION_PENALTY = 60


def list_connecting_phrases(
    left_anchor: int | None, right_anchor: int | None, max_token_count: int, script: Script
) -> list[Candidate]:
    """Returns the tokens between the anchors, or the ways to leave one and reach the other."""
    if left_anchor is not None and right_anchor is not None and left_anchor < right_anchor:
        phrase = script.tokens[left_anchor + 1 : right_anchor]
        if len(phrase) <= max_token_count:
            return [create_written_candidate(phrase), *_list_omissions(phrase)]
    ending: list[str] = []
    opening: list[str] = []
    if left_anchor is not None:
        end_index = script.sentence_by_token_index[left_anchor].end_index
        ending = script.tokens[left_anchor + 1 : end_index]
    if right_anchor is not None:
        start_index = script.sentence_by_token_index[right_anchor].start_index
        opening = script.tokens[start_index:right_anchor]
    return [
        create_written_candidate(
            ending[:ending_count] + opening[len(opening) - opening_count :],
            MID_SENTENCE_PENALTY * ((ending_count < len(ending)) + (opening_count < len(opening))),
        )
        for ending_count in _list_token_counts(ending)
        for opening_count in _list_token_counts(opening)
        if ending_count + opening_count <= max_token_count
    ]


def list_openings(anchor: int | None, max_token_count: int, script: Script) -> list[Candidate]:
    """Returns each opening of the sentence that contains `anchor`."""
    if anchor is None or anchor == len(script.tokens):
        return []
    opening = script.get_tokens(script.sentence_by_token_index[anchor])[:max_token_count]
    return [
        create_written_candidate(opening[:end_index], MID_SENTENCE_PENALTY)
        for end_index in range(1, len(opening) + 1)
    ]


def _list_token_counts(edge: list[str]) -> list[int]:
    """Returns the lengths of the short parts of `edge`, and its own."""
    return [*range(min(len(edge), MAX_EDGE_TOKEN_COUNT + 1)), len(edge)]


def _list_omissions(phrase: list[str]) -> list[Candidate]:
    """The owner may have skipped one token, beside another that Moonshine misread."""
    if not 1 < len(phrase) <= MAX_EDGE_TOKEN_COUNT:
        return []
    return [
        create_written_candidate(phrase[:index] + phrase[index + 1 :], OMISSION_PENALTY)
        for index in range(len(phrase))
    ]
