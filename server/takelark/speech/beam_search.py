"""Finds the most probable texts of an utterance."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from takelark.speech.audio import SAMPLE_RATE
from takelark.speech.model import EncodedAudio, Tensor, start_decoder
from takelark.speech.subwords import END_ID

BEAM_WIDTH = 6
# A hypothesis is dropped once its log probability is this far below the best one's.
PRUNING_MARGIN = 7
# Ends a repetition loop. Figures need the most subwords, because each digit is one.
MAX_SUBWORDS_PER_SECOND = 8


@dataclass(frozen=True)
class Hypothesis:
    ids: tuple[int, ...] = ()
    # One for each id.
    log_probabilities: tuple[float, ...] = ()

    @property
    def score(self) -> float:
        return sum(self.log_probabilities)


def search_hypotheses(audio: EncodedAudio) -> list[Hypothesis]:
    """Returns at least one hypothesis, the most probable first."""
    state = start_decoder(audio)
    # The empty text would outscore a long one, whose probability is a product of many factors.
    state.log_probabilities[..., END_ID] = -np.inf
    active = [Hypothesis()]
    finished: list[Hypothesis] = []
    for _ in range(MAX_SUBWORDS_PER_SECOND * (1 + audio.sample_count // SAMPLE_RATE)):
        extensions = _extend_hypotheses(active, state.log_probabilities[:, 0], finished)
        active, row_indexes = [], []
        for row_index, hypothesis in extensions:
            if hypothesis.ids[-1] == END_ID:
                finished.append(hypothesis)
            else:
                active.append(hypothesis)
                row_indexes.append(row_index)
        if not active:
            break
        state = state.append_ids(row_indexes, [hypothesis.ids[-1:] for hypothesis in active])
    return sorted(finished or active, key=lambda hypothesis: -hypothesis.score)


def _extend_hypotheses(
    active: Sequence[Hypothesis], log_probabilities: Tensor, finished: Sequence[Hypothesis]
) -> list[tuple[int, Hypothesis]]:
    """Returns the best extensions by one subword, each with the index of its hypothesis."""
    scores = log_probabilities + np.array([[item.score] for item in active], dtype=np.float32)
    best_score = max([scores.max(), *(hypothesis.score for hypothesis in finished)])
    indexes = np.flatnonzero(scores > best_score - PRUNING_MARGIN)
    extensions = []
    for index in indexes[np.argsort(-scores.take(indexes))[:BEAM_WIDTH]]:
        row_index, subword_id = divmod(int(index), scores.shape[1])
        parent = active[row_index]
        log_probability = float(log_probabilities[row_index, subword_id])
        extension = Hypothesis(
            (*parent.ids, subword_id), (*parent.log_probabilities, log_probability)
        )
        extensions.append((row_index, extension))
    return extensions
