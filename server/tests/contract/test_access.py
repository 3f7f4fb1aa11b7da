"""Walks every operation of openapi.json. For a new route, extend examples.py and records.py."""

import re
import uuid

import pytest

from takelark.features import BLUEPRINTS
from tests.contract.operations import (
    OPERATIONS,
    PLACEHOLDER_PATTERN,
    SPEC,
    describe_response,
    list_leaves,
)
from tests.contract.records import read_all_rows

PUBLIC_OPERATIONS = {"GET /health", "GET /ready", "POST /auth/code", "POST /auth/verify"}
# Platforms and assistants call these. tests/publishing and tests/assistant cover their access.
UNDOCUMENTED_PATH_PREFIXES = (
    *("/connections/{platform}/callback", "/post-videos/"),
    *("/mcp", "/oauth/", "/.well-known/oauth-"),
)

PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
READ_OPERATIONS = [item for item in PRIVATE_OPERATIONS if item.method == "GET"]
ID_PLACEHOLDERS = [
    (operation, index, name.removeprefix("new_"))
    for operation in OPERATIONS
    for index, name in enumerate(operation.list_placeholders())
    if name.endswith("_id")
]


def list_id_fields(schema, names=()):
    """Return the property names that lead to each record id inside a JSON schema."""
    if "$ref" in schema:
        return list_id_fields(SPEC["components"]["schemas"][schema["$ref"].split("/")[-1]], names)
    if schema.get("format") == "uuid" or names[-1:] == ("assetId",):
        return {names}
    children = [(child, (*names, name)) for name, child in schema.get("properties", {}).items()]
    children += [(child, names) for child in schema.get("anyOf", []) + schema.get("oneOf", [])]
    children += [(schema["items"], names)] if "items" in schema else []
    return {field for child in children for field in list_id_fields(*child)}


def build_request_schema(definition):
    """Describe an operation's query and body in the shape of its example."""
    parameters = [item for item in definition.get("parameters", []) if item["in"] == "query"]
    query_schema = {"properties": {item["name"]: item["schema"] for item in parameters}}
    body = definition.get("requestBody")
    body_schema = body["content"]["application/json"]["schema"] if body else {}
    return {"properties": {"query_string": query_schema, "json": body_schema}}


def test_every_route_is_in_the_openapi_file(app):
    blueprint_names = {blueprint.name for blueprint in BLUEPRINTS}
    routes = {
        (method, re.sub(r"<(?:[^>]*:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.endpoint.split(".")[0] in blueprint_names
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    app_routes = {route for route in routes if not route[1].startswith(UNDOCUMENTED_PATH_PREFIXES)}

    assert app_routes == {(operation.method, operation.path) for operation in OPERATIONS}


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_example_has_a_placeholder_in_every_id_field(operation):
    filled_fields = {
        tuple(key for key in keys if isinstance(key, str))
        for keys, value in list_leaves(operation.example)
        if re.fullmatch(r"\{\w+_id\}", str(value))
    }

    assert filled_fields == list_id_fields(build_request_schema(operation.definition))


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_request_without_a_token_is_unauthorized(operation, anonymous_client):
    path = PLACEHOLDER_PATTERN.sub(str(uuid.uuid4()), operation.path)

    assert anonymous_client.open(path, method=operation.method).status_code == 401


@pytest.mark.parametrize(("operation", "index", "name"), ID_PLACEHOLDERS, ids=str)
def test_id_of_another_account_is_not_found(operation, index, name, client, records, other_records):
    request = operation.build_request(records, {index: getattr(other_records, name)})
    expected_rows = read_all_rows()

    response = client.open(**request)

    assert response.status_code == 404
    assert read_all_rows() == expected_rows


def test_records_of_another_account_change_no_response(
    client, records, other_records, run_queued_tasks, stop_clock
):
    requests = [operation.build_request(records) for operation in READ_OPERATIONS]
    run_queued_tasks()
    stop_clock()

    def read_responses():
        return [describe_response(client.open(**request)) for request in requests]

    expected_responses = read_responses()
    for operation in OPERATIONS:
        operation.build_request(other_records)

    assert read_responses() == expected_responses
