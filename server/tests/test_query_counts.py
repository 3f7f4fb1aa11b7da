import pytest

from benchmarks.api import PATHS, count_queries
from benchmarks.history import create_account_history


@pytest.mark.parametrize("path", PATHS.values(), ids=PATHS)
def test_query_count_does_not_grow_with_the_account(app, path):
    small_token, large_token = map(create_account_history, (5, 15))

    assert count_queries(app, small_token, path) == count_queries(app, large_token, path)
