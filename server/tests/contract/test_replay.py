"""Sends every write twice, as a phone does when the first response is lost."""

import pytest

from tests.contract.operations import OPERATIONS, describe_response
from tests.contract.records import read_all_rows

# Each start is a new attempt at consent. An unused one expires.
WRITE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET" and str(operation) != "POST /connections/start"
]
# The first request uses up the record, the credential or the one retry that these need.
REFUSAL_STATUS_CODES = {
    "DELETE /account": 401,
    "DELETE /auth/session": 401,
    "DELETE /assets/{asset_id}": 404,
    "DELETE /connections/{account_id}": 404,
    "DELETE /posts/{post_id}": 404,
    "DELETE /shoots/{shoot_id}": 404,
    "POST /auth/verify": 400,
    "POST /connections/complete": 409,
    "POST /posts/{post_id}/retry": 409,
}
SINGLE_USE_OPERATIONS = [item for item in WRITE_OPERATIONS if str(item) in REFUSAL_STATUS_CODES]
# Only the hash of a connector code is stored, so its replay replaces it with a new one.
REPEATABLE_OPERATIONS = [
    operation
    for operation in WRITE_OPERATIONS
    if str(operation) not in (*REFUSAL_STATUS_CODES, "POST /connector/codes")
]


def count_rows():
    return {table_name: len(rows) for table_name, rows in read_all_rows().items()}


@pytest.mark.parametrize("operation", REPEATABLE_OPERATIONS, ids=str)
def test_replay_gets_the_first_answer(operation, client, records, stop_clock):
    request = operation.build_request(records)
    stop_clock()

    first, replay = client.open(**request), client.open(**request)

    assert describe_response(replay) == describe_response(first)


@pytest.mark.parametrize("operation", SINGLE_USE_OPERATIONS, ids=str)
def test_replay_of_a_single_use_request_is_refused(operation, client, records):
    request = operation.build_request(records)
    client.open(**request)

    assert client.open(**request).status_code == REFUSAL_STATUS_CODES[str(operation)]


@pytest.mark.parametrize("has_worker_run", [False, True])
@pytest.mark.parametrize("operation", WRITE_OPERATIONS, ids=str)
def test_replay_adds_no_row(operation, has_worker_run, client, records, run_queued_tasks):
    request = operation.build_request(records)
    client.open(**request)
    if has_worker_run:
        run_queued_tasks()
    expected_counts = count_rows()

    client.open(**request)

    assert count_rows() == expected_counts
