"""What the script could have between two anchors. An anchor is a script index, or None."""

from takelark.speech.script import Script

# The longest sentence ending or opening that is offered beside a pause or a jump.
MAX_EDGE_TOKEN_COUNT = 5


def list_connecting_phrases(
    left_anchor: int | None, right_anchor: int | None, max_token_count: int, script: Script
) -> list[list[str]]:
    """Returns the tokens between the anchors, or the ways to leave one and reach the other."""
    if left_anchor is not None and right_anchor is not None and left_anchor < right_anchor:
        phrase = script.tokens[left_anchor + 1 : right_anchor]
        if len(phrase) <= max_token_count:
            return [phrase]
    ending: list[str] = []
    opening: list[str] = []
    if left_anchor is not None:
        end_index = script.sentence_by_token_index[left_anchor].end_index
        ending = script.tokens[left_anchor + 1 : end_index][:MAX_EDGE_TOKEN_COUNT]
    if right_anchor is not None:
        start_index = script.sentence_by_token_index[right_anchor].start_index
        opening = script.tokens[start_index:right_anchor][-MAX_EDGE_TOKEN_COUNT:]
    phrases = [
        ending[:end_index] + opening[start_index:]
        for end_index in range(len(ending) + 1)
        for start_index in range(len(opening) + 1)
    ]
    return [phrase for phrase in phrases if len(phrase) <= max_token_count]


def list_false_starts(anchor: int | None, max_token_count: int, script: Script) -> list[list[str]]:
    """Returns each opening of the sentence that contains `anchor`."""
    if anchor is None:
        return []
    sentence = script.sentence_by_token_index[anchor]
    opening = script.tokens[sentence.start_index : sentence.end_index][:max_token_count]
    return [opening[:end_index] for end_index in range(1, len(opening) + 1)]
