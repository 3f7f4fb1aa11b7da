"""Finds a brand's sector, offerings and audience in its own words."""

import re
from dataclasses import dataclass

from dev.writer.offerings import extract_offerings
from dev.writer.templates import SECTORS, Sector, lowercase_start
from takelark.integrations.writing.interface import BrandProfile

MAX_AUDIENCE_WORD_COUNT = 12
DEFAULT_FIELD = "our line of work"
DEFAULT_OFFERING = "work we care about"
DEFAULT_AUDIENCE = "people like you"


@dataclass(frozen=True)
class Vocabulary:
    sector: Sector
    # Empty if the brand names neither an offering nor a known field of work.
    subjects: list[str]
    # The value of each placeholder but {subject}.
    values: dict[str, str]


def build_vocabulary(brand: BrandProfile) -> Vocabulary:
    offerings = extract_offerings(brand.description)
    sector, sector_field = _find_sector(f"{brand.description} {brand.name}")
    field = sector_field or next(iter(offerings), DEFAULT_FIELD)
    subjects = offerings or ([sector_field] if sector_field else [])
    values = {
        **sector.phrases,
        "name": brand.name,
        "field": field,
        "audience": _extract_audience(brand.audience),
        "offerings": _join_phrases(subjects[:3] or [DEFAULT_OFFERING]),
    }
    return Vocabulary(sector, subjects, values)


def _find_sector(text: str) -> tuple[Sector, str | None]:
    """Select by the earliest keyword, so that "software for bakeries" is software."""
    matches = [
        (match.start(), name, field)
        for name, sector in SECTORS.items()
        for pattern, field in sector.fields.items()
        if (match := re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE))
    ]
    if not matches:
        return SECTORS["general"], None
    _, name, field = min(matches)
    return SECTORS[name], field


def _extract_audience(audience: str) -> str:
    phrase = re.split(r"[.;\n]", audience)[0].strip()
    is_speakable = 0 < len(phrase.split()) <= MAX_AUDIENCE_WORD_COUNT
    return lowercase_start(phrase) if is_speakable else DEFAULT_AUDIENCE


def _join_phrases(phrases: list[str]) -> str:
    *leading_phrases, last_phrase = phrases
    return f"{', '.join(leading_phrases)} and {last_phrase}" if leading_phrases else last_phrase
