"""Puts the passages of all takes in script order."""

from collections.abc import Sequence

from takelark.speech.auto_cut.passages import Passage

# Positions relative to a script sentence, in play order.
BEFORE, WITHIN, AFTER = range(3)


def order_passages(takes: Sequence[Sequence[Passage]]) -> list[Passage]:
    """An ad-lib stays beside the sentence that it was said with."""
    positioned: list[tuple[tuple[int, int], Passage]] = []
    furthest_index = -1
    for passages in takes:
        for index, passage in enumerate(passages):
            previous = passages[index - 1] if index > 0 else None
            following = passages[index + 1] if index + 1 < len(passages) else None
            if passage.sentence:
                position = (passage.sentence.start_index, WITHIN)
                furthest_index = max(furthest_index, passage.sentence.start_index)
            else:
                position = _get_ad_lib_position(previous, following) or (furthest_index, AFTER)
            positioned.append((position, passage))
    return [passage for _, passage in sorted(positioned, key=lambda entry: entry[0])]


def _get_ad_lib_position(
    previous: Passage | None, following: Passage | None
) -> tuple[int, int] | None:
    if following and following.sentence:
        if previous and _is_continuation(previous, following):
            return following.sentence.start_index, WITHIN
        if not previous or previous.words[-1].cut_reason == "false_start":
            return following.sentence.start_index, BEFORE
    return (previous.sentence.start_index, AFTER) if previous and previous.sentence else None


def _is_continuation(previous: Passage, following: Passage) -> bool:
    is_further = following.script_range.start >= previous.script_range.stop
    return following.sentence == previous.sentence and is_further
