"""Matches spoken tokens to the script by edit distance, with jumps for retakes and skips."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray
from rapidfuzz.distance import Indel
from rapidfuzz.process import cdist

from takelark.speech.script import Script
from takelark.speech.tokens import get_key

INSERTION_COST = 0.8
DELETION_COST = 0.8
# A substitution costs more as the two tokens share fewer letters.
MIN_SUBSTITUTION_COST = 0.3
MAX_SUBSTITUTION_COST = 1.2
JUMP_COST = 0.7
MID_SENTENCE_JUMP_COST = 0.8
NO_PAUSE_JUMP_COST = 0.8
# Breaks ties between identical sentences in favour of the nearest.
JUMP_COST_PER_TOKEN = 1e-5
ROUNDING_TOLERANCE = 1e-9


class Operation(IntEnum):
    SUBSTITUTE = 0
    INSERT = 1
    DELETE = 2
    JUMP = 3


@dataclass(frozen=True)
class Match:
    script_index: int
    is_exact: bool


def match_script(
    tokens: Sequence[str], has_pause_before: Sequence[bool], script: Script
) -> list[Match | None]:
    """Returns the match of each token, or None for a token that the script does not have."""
    matches: list[Match | None] = [None] * len(tokens)
    if not tokens or not script.tokens:
        return matches
    keys = [get_key(token) for token in tokens]
    script_keys = [get_key(token) for token in script.tokens]
    operations, best_columns = _fill_table(keys, script_keys, has_pause_before, script)

    row, column = len(keys), best_columns[-1]
    while row > 0:
        operation = operations[row, column]
        if operation == Operation.JUMP:
            column = best_columns[row]
        elif operation == Operation.DELETE:
            column -= 1
        elif operation == Operation.INSERT:
            row -= 1
        else:
            row, column = row - 1, column - 1
            matches[row] = Match(column, is_exact=keys[row] == script_keys[column])
    return matches


def _fill_table(
    keys: list[str], script_keys: list[str], has_pause_before: Sequence[bool], script: Script
) -> tuple[NDArray[np.uint8], list[int]]:
    """Returns the last operation of the cheapest path to each cell, and each row's best column.

    Cell (row, column) has consumed `row` spoken tokens and stands before script token `column`.
    """
    columns = np.arange(len(script_keys) + 1)
    jump_costs = np.full(len(columns), JUMP_COST + MID_SENTENCE_JUMP_COST)
    jump_costs[[sentence.start_index for sentence in script.sentence_by_token_index]] = JUMP_COST
    deletion_costs = columns * DELETION_COST
    operations = np.full((len(keys) + 1, len(columns)), Operation.INSERT, dtype=np.uint8)
    costs = np.where(columns == 0, 0.0, np.inf)
    best_columns = [0]

    def keep_cheaper(row: int, candidate_costs: NDArray[np.float64], operation: Operation) -> None:
        # A substitution wins a tie, so that the second copy of a stutter is matched.
        margin = ROUNDING_TOLERANCE if operation == Operation.SUBSTITUTE else -ROUNDING_TOLERANCE
        is_cheaper = candidate_costs < costs + margin
        np.copyto(costs, candidate_costs, where=is_cheaper)
        np.copyto(operations[row], operation.value, where=is_cheaper)

    for row, substitution_costs in enumerate(_iterate_substitution_costs(keys, script_keys)):
        departure_cost = costs.min() + (0 if has_pause_before[row] else NO_PAUSE_JUMP_COST)
        distance_costs = np.abs(columns - best_columns[row]) * JUMP_COST_PER_TOKEN
        keep_cheaper(row, departure_cost + jump_costs + distance_costs, Operation.JUMP)
        after_deletion = np.minimum.accumulate(costs - deletion_costs) + deletion_costs
        keep_cheaper(row, after_deletion, Operation.DELETE)
        after_substitution = costs[:-1] + substitution_costs
        costs += INSERTION_COST
        keep_cheaper(row + 1, np.append(np.inf, after_substitution), Operation.SUBSTITUTE)
        best_columns.append(int(costs.argmin()))
    return operations, best_columns


def _iterate_substitution_costs(
    keys: list[str], script_keys: list[str]
) -> Iterator[NDArray[np.float32]]:
    """Yields one row of costs per key. Each distinct pair of keys is compared once."""
    unique_keys, rows = np.unique(keys, return_inverse=True)
    unique_script_keys, columns = np.unique(script_keys, return_inverse=True)
    distances = cdist(
        unique_keys.tolist(), unique_script_keys.tolist(), scorer=Indel.normalized_distance
    )
    costs = MIN_SUBSTITUTION_COST + distances * (MAX_SUBSTITUTION_COST - MIN_SUBSTITUTION_COST)
    costs[distances == 0] = 0
    for row in rows:
        yield costs[row].take(columns)
