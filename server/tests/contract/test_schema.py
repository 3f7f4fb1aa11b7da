"""No request causes a server error or a response outside openapi.json."""

import copy
from functools import reduce
from operator import getitem

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode, checks

from takelark.database import db
from takelark.rate_limits import limiter
from tests.contract.operations import OPERATIONS, SPEC, list_leaves

SCHEMA = schemathesis.openapi.from_dict(copy.deepcopy(SPEC))
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [
    checks.not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
GENERATION_SETTINGS = settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
# Valid JSON at or past what PostgreSQL, UTF-8 and Python's dates can hold.
EXTREME_VALUES = [
    *("", "\x00", "\ud800", "x" * 30_000),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *(-1, 2**31, 2**64, 1e308, None, [], {}),
]
BODY_OPERATIONS = [operation for operation in OPERATIONS if "requestBody" in operation.definition]
QUERY_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(item["in"] == "query" for item in operation.definition.get("parameters", []))
]


@pytest.fixture
def example_request(operation, records):
    return operation.build_request(records)


@pytest.fixture
def call_and_validate(app, client, example_request, serve_wsgi_app):
    """Sends a case as the owner, to the owner's own record so that it gets past the 404."""
    base_url = serve_wsgi_app(app)
    headers = {"Authorization": client.environ_base["HTTP_AUTHORIZATION"]}
    _, arguments = app.url_map.bind("").match(example_request["path"], example_request["method"])
    db.session.commit()

    def send_case(case):
        case.path_parameters = {name: str(value) for name, value in arguments.items()}
        return case.call_and_validate(base_url, headers=headers, checks=CHECKS, timeout=60)

    return send_case


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_example_succeeds(operation, example_request, call_and_validate):
    case = SCHEMA[operation.path][operation.method].Case(query=example_request.get("query_string"))
    if "json" in example_request:
        case.body, case.media_type = example_request["json"], "application/json"

    response = call_and_validate(case)

    assert str(response.status_code) in operation.definition["responses"], response.text


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation", BODY_OPERATIONS + QUERY_OPERATIONS, ids=str)
def test_generated_requests_get_documented_responses(operation, mode, call_and_validate):
    @GENERATION_SETTINGS
    @given(SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode))
    def check_case(case):
        assert call_and_validate(case).status_code != 401

    check_case()


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
def test_extreme_value_in_one_field_is_no_server_error(operation, records, client, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    failures = []
    for keys, _ in list_leaves(operation.example["json"]):
        for value in EXTREME_VALUES:
            request = operation.build_request(records)
            reduce(getitem, keys[:-1], request["json"])[keys[-1]] = value
            if client.open(**request).status_code >= 500:
                failures.append((keys, value))

    assert failures == []
