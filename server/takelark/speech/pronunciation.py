"""ARPABET pronunciations of tokens, from PocketSphinx's dictionary and spelling rules."""

import re
from collections.abc import Iterable
from itertools import count, takewhile

from pocketsphinx import Decoder

from takelark.speech.spoken_forms import combine_variants, list_spoken_forms

MAX_PRONUNCIATION_COUNT = 32
MIN_SUBWORD_LENGTH = 4
MAX_COMPOUND_COUNT = 4
MAX_ACRONYM_LENGTH = 5
POSSESSIVE_ENDINGS = ("Z", "S", "IH Z")

# A consonant and a silent final "e" lengthen the vowel before them.
LONG = "(?=[^aeiour]es?$)"
# The first pattern that matches at an index gives the phones for the letters that it consumes.
# fmt: off
SPELLING_RULES = [(re.compile(pattern), phones) for pattern, phones in {
    r"([^aeiou])(?=\1)": "", "tion": "SH AH N", "igh": "AY", "t?ch": "CH", "sh": "SH", "th": "TH",
    "ph": "F", "wh": "W", "ck": "K", "ng": "NG", "qu": "K W", "^kn": "N", "gh": "G",
    "c(?=[eiy])": "S", "ee|ea|ie|ey$": "IY", "oo|ew|ue": "UW", "ou": "AW", "ow|oa": "OW",
    "a[iy]|e[iy]": "EY", "o[iy]": "OY", "a[uw]": "AO", "ar": "AA R", "or": "AO R", "[eiu]r": "ER",
    f"a{LONG}": "EY", f"[iy]{LONG}": "AY", f"o{LONG}|o$": "OW", "u(?=[^aeiou][aeiou])|u$": "UW",
    "(?<=..[^aeiou])e(?=s?$)": "", "a$": "AH", "^y|y(?=[aeiou])": "Y", "[iy]$|i(?=[aou])": "IY",
    "(?<=[^ptkf])s$": "Z", "a": "AE", "e": "EH", "[iy]": "IH", "o": "AA", "u": "AH", "[cq]": "K",
    "h": "HH", "j": "JH", "^x": "Z", "x": "K S",
    **{letter: letter.upper() for letter in "bdfgklmnprstvwz"},
}.items()]
# fmt: on


def list_pronunciations(decoder: Decoder, token: str) -> list[str]:
    """Returns space-separated phones for each way to say `token`, the usual one first."""
    forms = list_spoken_forms(token)
    count_per_form = max(1, MAX_PRONUNCIATION_COUNT // len(forms))
    pronunciations = []
    for form in forms:
        variants = (_list_word_variants(decoder, word, token.isupper()) for word in form.split())
        pronunciations += combine_variants(variants)[:count_per_form]
    return list(dict.fromkeys(pronunciations))


def list_phone_sequences(decoder: Decoder, tokens: Iterable[str]) -> list[list[str]]:
    """Returns the phones of each way to say `tokens` in sequence, the usual one first."""
    pronunciations = combine_variants(list_pronunciations(decoder, token) for token in tokens)
    return [pronunciation.split() for pronunciation in pronunciations] or [[]]


def is_in_dictionary(decoder: Decoder, token: str) -> bool:
    return all(map(decoder.lookup_word, list_spoken_forms(token)[0].split()))


def _list_word_variants(decoder: Decoder, word: str, is_uppercase: bool) -> list[str]:
    variants = _look_up_variants(decoder, word) or combine_variants(
        [_look_up_variants(decoder, word.removesuffix("'s")), POSSESSIVE_ENDINGS]
    )
    letters = word.replace("'", "")
    may_be_acronym = len(letters) <= MAX_ACRONYM_LENGTH and (is_uppercase or not variants)
    if not variants:
        variants = _guess_variants(decoder, letters)
    if may_be_acronym:
        variants.append(" ".join(decoder.lookup_word(f"{letter}.") for letter in letters))
    return variants


def _look_up_variants(decoder: Decoder, word: str) -> list[str]:
    entries = (word if number == 1 else f"{word}({number})" for number in count(1))
    return list(takewhile(bool, map(decoder.lookup_word, entries)))


def _guess_variants(decoder: Decoder, letters: str) -> list[str]:
    """Reads an unknown word as two parts, of which one or both are known, and by rule alone."""
    compounds = []
    for index in range(1, len(letters)):
        parts = (letters[:index], letters[index:])
        known = {
            part: decoder.lookup_word(part) for part in parts if len(part) >= MIN_SUBWORD_LENGTH
        }
        if known_letter_count := sum(len(part) for part in parts if known.get(part)):
            phones = " ".join(known.get(part) or _apply_spelling_rules(part) for part in parts)
            compounds.append((known_letter_count, phones))
    best_compounds = sorted(compounds, reverse=True)[:MAX_COMPOUND_COUNT]
    return [*(phones for _, phones in best_compounds), _apply_spelling_rules(letters)]


def _apply_spelling_rules(letters: str) -> str:
    phones = []
    index = 0
    while index < len(letters):
        match, rule_phones = next(
            (match, rule_phones)
            for pattern, rule_phones in SPELLING_RULES
            if (match := pattern.match(letters, index))
        )
        phones += rule_phones.split()
        index = match.end()
    return " ".join(phones)
