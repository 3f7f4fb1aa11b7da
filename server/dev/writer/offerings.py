"""Extracts what a business sells from its description."""

import re

from dev.writer.templates import lowercase_start

MAX_OFFERING_WORD_COUNT = 4
MAX_OFFERING_LENGTH = 36

# The words before a list of offerings, as in "we bake" or "a studio specialising in".
LEAD_IN_PATTERN = re.compile(
    r"^.*?\b(?:(?:we|i|that|who) (?:also )?(?:bake|make|sell|build|offer|provide|serve|design|do"
    r"|create|teach|roast|handle|grow|brew|run|host|import|supply)s?|speciali[sz]\w+ in|known for"
    r"|making|selling|offering|serving|baking|building|providing"
    r"|(?:bakery|caf[eé]|studio|shop|store|salon|gym)(?: in \w+)? with) ",
    re.IGNORECASE,
)
# The words after it, which name a place, a time or an audience.
QUALIFIER_PATTERN = re.compile(
    r"(?:^| )(?:in|of|for|to|from|at|on|by|with|across|around|near|since|that|which|who|so|every"
    r"|daily|made|baked|based|helping|covering)(?: .*|$)",
    re.IGNORECASE,
)
PREFIX_PATTERN = re.compile(r"^(?:(?:an?|the|best|24/7) )+", re.IGNORECASE)
# Marks a phrase that describes the business itself.
BUSINESS_PATTERN = re.compile(
    r"\b(?:bakery|caf[eé]|restaurant|plumbers?|electricians?|builders?|engineers?|firm|company"
    r"|business|agency|studio|shop|store|salon|gym|team|startup|app|platform|run|owned|friendly"
    r"|reliable|local|fast|honest|insured|licensed|registered|affordable|independent|simple|small"
    r"|fresh)$",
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
    "deliver": "delivering",
    "fit": "fitting",
    "fix": "fixing",
    "help": "helping",
    "hire out": "hiring",
    "install": "installing",
    "paint": "painting",
    "plan": "planning",
    "rent out": "renting",
    "rent": "renting",
    "repair": "repairing",
    "restore": "restoring",
    "service": "servicing",
    "train": "training",
    "unblock": "unblocking",
    "walk": "walking",
}
SERVICE_VERB_PATTERN = re.compile(rf"(?:^[Ww]e |^I |(?<=, )|(?<= and ))({'|'.join(GERUNDS)})(?= )")
# Turns "wedding photographer" into "wedding photography".
TRADES = {
    "accountant": "accounting",
    "coach": "coaching",
    "consultant": "consulting",
    "designer": "design",
    "estate agent": "buying a home",
    "florist": "flowers",
    "gardener": "gardening",
    "photographer": "photography",
    "real estate agent": "buying a home",
    "trainer": "training",
    "tutor": "tutoring",
    "walker": "walking",
}
TRADE_PATTERN = re.compile(rf"\b(?:{'|'.join(TRADES)})$", re.IGNORECASE | re.ASCII)


def extract_offerings(description: str) -> list[str]:
    """Return the noun phrases that name what the business sells, in their written order."""
    offerings = []
    for sentence in re.split(r"[.!?;:](?:\s+|$)|\n| [-–—] ", description):
        listing = QUALIFIER_PATTERN.sub("", LEAD_IN_PATTERN.sub("", sentence))
        listing = SERVICE_VERB_PATTERN.sub(lambda match: GERUNDS[match[1]], listing)
        if CLAUSE_PATTERN.search(listing):
            continue
        for item in re.split(r",|&|\band\b|\bplus\b", listing):
            phrase = PREFIX_PATTERN.sub("", item.strip())
            phrase = TRADE_PATTERN.sub(lambda match: TRADES[match[0].lower()], phrase)
            if _is_offering(phrase):
                offerings.append(lowercase_start(phrase))
    return list(dict.fromkeys(offerings))


def _is_offering(phrase: str) -> bool:
    return (
        re.fullmatch(r"[^\W\d][\w'’ -]+", phrase) is not None
        and len(phrase) <= MAX_OFFERING_LENGTH
        and len(phrase.split()) <= MAX_OFFERING_WORD_COUNT
        and phrase not in GERUNDS.values()
        and not BUSINESS_PATTERN.search(phrase)
    )
