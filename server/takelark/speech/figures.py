"""Checks figures such as 15 and 50, which sound alike, against the audio. The script has no say."""

import re
from collections.abc import Callable, Sequence
from dataclasses import replace

import numpy as np

from takelark.speech.alignment import TimedToken
from takelark.speech.phrase_scores import PhraseScorer
from takelark.speech.slots import (
    Slot,
    Token,
    create_fixed_slots,
    create_written_candidate,
    list_texts,
)
from takelark.speech.spoken_forms import list_spoken_forms

# fmt: off
TENS_BY_TEEN = {
    "13": "30", "14": "40", "15": "50", "16": "60", "17": "70", "18": "80", "19": "90",
    "thirteen": "thirty", "fourteen": "forty", "fifteen": "fifty", "sixteen": "sixty",
    "seventeen": "seventy", "eighteen": "eighty", "nineteen": "ninety",
}
# fmt: on
CONFUSIONS = TENS_BY_TEEN | {tens: teen for teen, tens in TENS_BY_TEEN.items()}
# The 15 of "1500" and the fifty of "fifty-five" have no confusable counterpart.
CONFUSABLE_PATTERN = re.compile(
    rf"(?:{'|'.join(CONFUSIONS)})(?![0-9]|(?<=y)-)", re.IGNORECASE | re.ASCII
)

# Converts Moonshine's log probability to the aligner's unit, log10 likelihood.
LOG_PROBABILITY_WEIGHT = 4
# In that unit. A figure that wins by less is underlined.
CONFIRMATION_MARGIN = 15
# A figure that wins by this much with Moonshine alone is not aligned again.
DECISIVE_MARGIN = 25


def list_confusable_figures(token: str) -> list[str]:
    """Returns "$50.30" and "$15.13" for "$15.30"."""
    return [
        token[: match.start()] + CONFUSIONS[match[0].lower()] + token[match.end() :]
        for match in CONFUSABLE_PATTERN.finditer(token)
    ]


def verify_figures(
    tokens: Sequence[TimedToken],
    scorer: PhraseScorer,
    align_slots: Callable[[Sequence[Slot]], list[TimedToken]],
) -> list[TimedToken]:
    """Marks each figure that does not win clearly, and replaces a written one that loses."""
    texts = list_texts(tokens)

    def verify_token(index: int, token: TimedToken) -> TimedToken:
        figures = [token.text, *list_confusable_figures(token.text)]
        if len(figures) == 1:
            return token
        penalties = _list_penalties(scorer, texts[:index], figures, texts[index + 1 :])
        if min(penalties[1:]) - penalties[0] >= DECISIVE_MARGIN:
            return token

        def choose_figure(handicap: float) -> str:
            """Aligns the utterance again. Only the candidates at `index` are marked as written."""
            slots = create_fixed_slots(map(Token, texts))
            handicapped = [penalties[0] + handicap, *penalties[1:]]
            slots[index] = [
                create_written_candidate([figure], penalty)
                for figure, penalty in zip(figures, handicapped, strict=True)
            ]
            return next((item.text for item in align_slots(slots) if item.is_written), token.text)

        if choose_figure(CONFIRMATION_MARGIN) == token.text:
            return token
        text = choose_figure(0) if token.is_written else token.text
        return replace(token, text=text, is_doubtful_figure=True)

    return [verify_token(index, token) for index, token in enumerate(tokens)]


def _list_penalties(
    scorer: PhraseScorer, before: Sequence[str], figures: Sequence[str], after: Sequence[str]
) -> list[float]:
    """Adds each figure's probabilities as written and in words, because Moonshine uses both."""
    written = [[figure] for figure in figures]
    spoken = [list_spoken_forms(figure)[0].split() for figure in figures]
    scores = scorer.score_phrases(before, written + spoken, after)
    totals = np.logaddexp(scores[: len(figures)], scores[len(figures) :])
    return [-LOG_PROBABILITY_WEIGHT * float(total) for total in totals]
