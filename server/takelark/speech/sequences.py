from collections.abc import Callable, Iterable
from typing import TypeVar

Item = TypeVar("Item")


def split_between(
    items: Iterable[Item], should_split: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    """Splits `items` into non-empty runs, between each pair for which `should_split` is true."""
    runs: list[list[Item]] = []
    for item in items:
        if not runs or should_split(runs[-1][-1], item):
            runs.append([])
        runs[-1].append(item)
    return runs
