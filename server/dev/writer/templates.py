"""Loads the formats and sectors, and fills their placeholders."""

import re
import tomllib
from collections.abc import Mapping
from itertools import chain
from pathlib import Path
from typing import Any

from pydantic import BaseModel

TEMPLATE_DIRECTORY = Path(__file__).parent


class VideoFormat(BaseModel):
    category: str
    title: str
    summary: str
    hook: str
    lines: list[str]
    call_to_action: str | None = None

    @property
    def has_subject(self) -> bool:
        return self.title.startswith("{subject}")


class Sector(BaseModel):
    # Used once the brand's own offerings have run out.
    subjects: list[str]
    calls_to_action: list[str]
    # Maps a regular expression for the brand's words to the name of its field of work.
    fields: dict[str, str]
    phrases: dict[str, str]


def _read_tables(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text("utf-8"))


FORMAT_TABLES = _read_tables(TEMPLATE_DIRECTORY / "formats.toml")
FORMATS = [VideoFormat(**table) for table in FORMAT_TABLES["formats"]]
TOPIC_FORMATS = [VideoFormat(**table) for table in FORMAT_TABLES["topic_formats"]]
FORMATS_BY_FIELD = {
    field: [VideoFormat(**table) for table in tables]
    for field, tables in _read_tables(TEMPLATE_DIRECTORY / "field_formats.toml").items()
}
ALL_FORMATS = [*TOPIC_FORMATS, *FORMATS, *chain.from_iterable(FORMATS_BY_FIELD.values())]
SECTORS = {
    path.stem: Sector(**_read_tables(path))
    for path in sorted((TEMPLATE_DIRECTORY / "sectors").glob("*.toml"))
}


def fill_template(template: str, values: Mapping[str, str]) -> str:
    # A name such as "Hart & Co." brings its own full stop.
    return capitalize_start(re.sub(r"(?<=[.!?])\.", "", template.format_map(values)))


def capitalize_start(text: str) -> str:
    return text[:1].upper() + text[1:]


def lowercase_start(text: str) -> str:
    """Lowercase the first letter, unless it starts an acronym, a name of several words or "I"."""
    is_sentence_case = re.match(r"(A|[A-Z][a-z][a-z'’-]*)(?![\w'’-])(?! [A-Z][a-z])", text)
    return text[0].lower() + text[1:] if is_sentence_case else text
