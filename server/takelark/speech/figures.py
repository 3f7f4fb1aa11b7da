"""Checks figures such as 15 and 50, which Moonshine confuses, against the audio."""

import re
from collections.abc import Sequence
from dataclasses import replace

from takelark.speech.alignment import Aligner, Candidate, TimedToken
from takelark.speech.audio import Samples
from takelark.speech.voice_activity import Utterance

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

# Both are log10 likelihood ratios. A figure that wins by less than the first is underlined.
CONFIRMATION_MARGIN = 6
# In synthetic voices, the aligner prefers the wrong figure by up to this much.
REPLACEMENT_MARGIN = 12


def list_confusable_figures(token: str) -> list[str]:
    """Returns "$50.30" and "$15.13" for "$15.30"."""
    return [
        token[: match.start()] + CONFUSIONS[match[0].lower()] + token[match.end() :]
        for match in CONFUSABLE_PATTERN.finditer(token)
    ]


def verify_figures(
    aligner: Aligner, samples: Samples, utterance: Utterance, tokens: Sequence[TimedToken]
) -> list[TimedToken]:
    """Marks each doubtful figure, and replaces a written one that the audio contradicts."""

    def choose_figure(index: int, figure_penalty: float, confusable_penalty: float) -> str:
        """Aligns the utterance again. Only the candidates at `index` are marked as written."""
        figure = tokens[index].text
        slots = [[Candidate([token.text])] for token in tokens]
        slots[index] = [Candidate([figure], figure_penalty, is_written=True)]
        for confusable in list_confusable_figures(figure):
            slots[index].append(Candidate([confusable], confusable_penalty, is_written=True))
        aligned = aligner.align_slots(samples, utterance, slots)
        return next((token.text for token in aligned if token.is_written), figure)

    def verify_token(index: int, token: TimedToken) -> TimedToken:
        if not list_confusable_figures(token.text):
            return token
        if choose_figure(index, CONFIRMATION_MARGIN, 0) == token.text:
            return token
        text = choose_figure(index, 0, REPLACEMENT_MARGIN) if token.is_written else token.text
        return replace(token, text=text, is_unconfirmed_figure=True)

    return [verify_token(index, token) for index, token in enumerate(tokens)]
