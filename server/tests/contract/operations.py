"""The operations of openapi.json, each with a request that succeeds for the owner."""

import json
import re
import uuid
from dataclasses import dataclass

from dev.settings import REPOSITORY_DIRECTORY
from tests.contract.examples import EXAMPLES

SPEC = json.loads((REPOSITORY_DIRECTORY / "server" / "openapi.json").read_text())
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def example(self):
        """The test client's arguments, with their placeholders."""
        return {"method": self.method, "path": self.path, **EXAMPLES.get(str(self), {})}

    def list_placeholders(self):
        return PLACEHOLDER_PATTERN.findall(json.dumps(self.example))

    def build_request(self, records, values_by_index=None):
        """Fill each placeholder from `values_by_index`, or else by its name from `records`."""
        values = (
            (values_by_index or {}).get(index) or _get_value(name, records)
            for index, name in enumerate(self.list_placeholders())
        )
        return json.loads(PLACEHOLDER_PATTERN.sub(lambda _: next(values), json.dumps(self.example)))


def _get_value(name, records):
    return str(uuid.uuid4()) if name.startswith("new_") else getattr(records, name)


def describe_response(response):
    """Return the status and the body, less the URLs of files, whose signatures change with time."""
    return response.status_code, re.sub(r'"http[^"]+"', '""', response.text)


def list_leaves(value, keys=()):
    """Return the (keys, value) of each scalar inside a JSON value."""
    if not isinstance(value, dict | list):
        return [(keys, value)]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, child in items for leaf in list_leaves(child, (*keys, key))]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in SPEC["paths"].items()
    for method, definition in definitions.items()
]
