import math
import os
import subprocess
import sys

import pytest

from takelark.speech.beam_search import Hypothesis, search_hypotheses
from takelark.speech.phrase_scores import BATCH_SIZE, PhraseScorer
from takelark.speech.recognition import create_tokens
from takelark.speech.subwords import END_ID, FULL_STOP_ID, decode_ids, encode_tokens
from tests.fixtures.speech import join_text, recognize_clip


def build_hypothesis(text, probabilities):
    return Hypothesis(tuple(encode_tokens(text.split())), tuple(map(math.log, probabilities)))


def score_words(*words):
    """The clip says "shop" at this position."""
    scorer = PhraseScorer(recognize_clip("scottish").audio)
    phrases = [word.split() for word in words]
    return scorer.score_phrases(["Our", "little"], phrases, ["sells", "fresh", "bread"])


class TestSubwords:
    @pytest.mark.parametrize("token", ["bread", "Brytewell's", "$4.50", "café", "🍞"])
    def test_encoded_token_decodes_to_itself(self, token):
        assert decode_ids(encode_tokens([token])) == f" {token}"

    def test_full_stop_has_its_id(self):
        assert decode_ids([FULL_STOP_ID]) == "."

    def test_text_is_encoded_as_the_model_writes_it(self):
        ids = search_hypotheses(recognize_clip("scottish").audio)[0].ids

        assert (*encode_tokens(decode_ids(ids).split()), END_ID) == ids


class TestRecognition:
    def test_clear_speech_is_recognized(self):
        assert "fresh bread and coffee" in join_text(recognize_clip("scottish").tokens)

    def test_improbable_punctuation_does_not_lower_confidence(self):
        tokens = create_tokens([build_hypothesis("Come in.", [1, 1, 0.1])])

        assert [token.confidence for token in tokens] == [1, 1]

    def test_competing_hypothesis_lowers_confidence(self):
        best, other = build_hypothesis("Come in", [1, 0.6]), build_hypothesis("Come on", [1, 0.4])

        assert create_tokens([best, other])[1].confidence < create_tokens([best])[1].confidence

    def test_runtime_telemetry_is_off_whatever_the_environment(self):
        code = "import os, takelark.speech.model; print(os.environ['ORT_DISABLE_TELEMETRY'])"
        environment = os.environ | {"ORT_DISABLE_TELEMETRY": "0"}

        output = subprocess.check_output([sys.executable, "-c", code], env=environment, text=True)

        assert output.strip() == "1"


class TestPhraseScores:
    @pytest.mark.parametrize("other", ["ship", "", "corner shop"])
    def test_spoken_word_scores_higher_than_another_phrase(self, other):
        spoken_score, other_score = score_words("shop", other)

        assert spoken_score > other_score

    def test_score_does_not_depend_on_the_other_phrases(self):
        (expected,) = score_words("shop")

        scores = score_words(*["very old corner bakery"] * (BATCH_SIZE + 1), "shop")

        # Activations are quantised per batch.
        assert scores[-1] == pytest.approx(expected, abs=0.5)
