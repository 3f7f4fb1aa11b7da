"""Finds a brand's sector, offerings and audience in its own words."""

import re
from dataclasses import dataclass

from dev.writer.templates import SECTORS, Sector, lowercase_start
from takelark.integrations.writing.interface import BrandProfile

MAX_OFFERING_WORD_COUNT = 4
MAX_OFFERING_LENGTH = 36
MAX_AUDIENCE_WORD_COUNT = 12
DEFAULT_FIELD = "our line of work"
DEFAULT_AUDIENCE = "people like you"

# The words before a list of offerings, as in "we bake" or "a studio specialising in".
LEAD_IN_PATTERN = re.compile(
    r"^.*?\b(?:(?:we|i|that|who) (?:also )?(?:bake|make|sell|build|offer|provide|serve|design|do"
    r"|create|teach|roast|handle)s?|speciali[sz]\w+ in|known for|making|selling|offering|serving"
    r"|baking|building|providing) ",
    re.IGNORECASE,
)
# The words after it, which name a place, a time or an audience.
QUALIFIER_PATTERN = re.compile(
    r"(?:^| )(?:in|for|to|from|at|on|by|with|across|around|near|since|that|which|who|so|every"
    r"|daily|made|baked|based|helping|covering)(?: .*|$)",
    re.IGNORECASE,
)
# Marks a phrase that describes the business itself.
BUSINESS_PATTERN = re.compile(
    r"\b(?:bakery|caf[eé]|restaurant|plumbers?|electricians?|builders?|engineers?|firm|company"
    r"|business|agency|studio|shop|store|salon|gym|team|startup|run|owned|friendly|reliable|local"
    r"|fast|honest|insured|licensed|registered|affordable|independent|simple|small|fresh)$",
    re.IGNORECASE,
)
CLAUSE_PATTERN = re.compile(
    r"\b(?:we|i|us|you|your|our|it|they|is|are|has|have|helps?|no)\b"
    r"|^(?:call|open|visit|order|book|come|get|try) ",
    re.IGNORECASE,
)
# Turns "we fix leaks and service boilers" into a list of noun phrases.
GERUNDS = {
    "clean": "cleaning",
    "fit": "fitting",
    "fix": "fixing",
    "install": "installing",
    "repair": "repairing",
    "service": "servicing",
    "unblock": "unblocking",
}
SERVICE_VERB_PATTERN = re.compile(rf"(?:^[Ww]e |^I |(?<=, )|(?<= and ))({'|'.join(GERUNDS)})(?= )")


@dataclass(frozen=True)
class Vocabulary:
    sector: Sector
    subjects: list[str]
    # The value of each placeholder but {subject}.
    values: dict[str, str]


def build_vocabulary(brand: BrandProfile) -> Vocabulary:
    offerings = extract_offerings(brand.description)
    sector, sector_field = _find_sector(f"{brand.description} {brand.name}")
    field = sector_field or next(iter(offerings), DEFAULT_FIELD)
    subjects = offerings or [field]
    values = {
        **sector.phrases,
        "name": brand.name,
        "field": field,
        "audience": _extract_audience(brand.audience),
        "offerings": _join_phrases(subjects[:3]),
    }
    return Vocabulary(sector, subjects, values)


def extract_offerings(description: str) -> list[str]:
    """Return the noun phrases that name what the business sells, in their written order."""
    offerings = []
    for sentence in re.split(r"[.!?;:](?:\s+|$)|\n| [-–—] ", description):
        listing = QUALIFIER_PATTERN.sub("", LEAD_IN_PATTERN.sub("", sentence))
        listing = SERVICE_VERB_PATTERN.sub(lambda match: GERUNDS[match[1]], listing)
        if CLAUSE_PATTERN.search(listing):
            continue
        for item in re.split(r",|&|\band\b|\bplus\b", listing):
            phrase = re.sub(r"^(?:an?|the) ", "", item.strip(), flags=re.IGNORECASE)
            if _is_offering(phrase):
                offerings.append(lowercase_start(phrase))
    return list(dict.fromkeys(offerings))


def _is_offering(phrase: str) -> bool:
    return (
        re.fullmatch(r"[^\W\d][\w'’ -]+", phrase) is not None
        and len(phrase) <= MAX_OFFERING_LENGTH
        and len(phrase.split()) <= MAX_OFFERING_WORD_COUNT
        and not BUSINESS_PATTERN.search(phrase)
    )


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
