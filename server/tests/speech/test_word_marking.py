from dataclasses import replace

import pytest

from takelark.speech.alignment import TimedToken
from takelark.speech.punctuation import punctuate_tokens
from takelark.speech.uncertainty import find_uncertain_tokens
from tests.fixtures.speech import build_words, join_text

GOOD_SCORE = -1
POOR_SCORE = -8


def build_tokens(text, is_written=False):
    return [
        TimedToken(
            word.text,
            is_written,
            confidence=0.95,
            start_ms=word.start_ms,
            end_ms=word.end_ms,
            score=GOOD_SCORE,
        )
        for word in build_words(text)
    ]


class TestPunctuation:
    @pytest.mark.parametrize(
        ("text", "expected"),
        [
            pytest.param("hello. we are open", "Hello. We are open.", id="sentence starts"),
            pytest.param("Today i'm baking.", "Today I'm baking.", id="pronoun"),
            pytest.param("Try the. | rye.", "Try the rye.", id="hesitation"),
            pytest.param("We are open | Come in.", "We are open. Come in.", id="missing stop"),
            pytest.param("We are open,", "We are open.", id="final comma"),
            pytest.param(
                "We are open, | | Come in.", "We are open. Come in.", id="comma at a stop"
            ),
        ],
    )
    def test_recognized_text_is_repaired(self, text, expected):
        assert join_text(punctuate_tokens(build_tokens(text))) == expected

    def test_script_text_is_unchanged(self):
        tokens = build_tokens("iPhone tips. no filter", is_written=True)

        assert punctuate_tokens(tokens) == tokens


class TestUncertainty:
    def test_words_that_fit_the_audio_are_certain(self):
        assert find_uncertain_tokens(build_tokens("We are open all day")) == set()

    def test_word_with_a_low_score_is_uncertain(self):
        tokens = build_tokens("We are open all day")
        tokens[2] = replace(tokens[2], score=POOR_SCORE)

        assert tokens[2] in find_uncertain_tokens(tokens)

    def test_word_with_a_low_confidence_is_uncertain(self):
        tokens = build_tokens("Ask the mosewich today")
        tokens[2] = replace(tokens[2], confidence=0.4)

        assert find_uncertain_tokens(tokens) == {tokens[2]}

    def test_filler_that_only_the_aligner_found_leaves_its_neighbors_certain(self):
        tokens = [replace(token, confidence=0.85) for token in build_tokens("We are um open now")]
        tokens[2] = replace(tokens[2], confidence=0)

        assert find_uncertain_tokens(tokens) == set()

    def test_figure_that_only_the_script_has_is_uncertain(self):
        tokens = build_tokens("We close at 5 today", is_written=True)
        tokens[3] = replace(tokens[3], confidence=0)

        assert find_uncertain_tokens(tokens) == {tokens[3]}

    def test_word_that_only_the_script_has_is_uncertain_with_a_low_score(self):
        tokens = build_tokens("We are open all day", is_written=True)
        tokens[2] = replace(tokens[2], confidence=0, score=POOR_SCORE)

        assert find_uncertain_tokens(tokens) == {tokens[2]}

    def test_recognized_script_word_is_certain_despite_a_low_score(self):
        tokens = build_tokens("We are open all day", is_written=True)
        tokens[2] = replace(tokens[2], score=POOR_SCORE)

        assert find_uncertain_tokens(tokens) == set()

    @pytest.mark.parametrize("is_written", [True, False])
    def test_doubtful_figure_is_uncertain(self, is_written):
        tokens = build_tokens("We bake 15 loaves", is_written)
        tokens[2] = replace(tokens[2], is_doubtful_figure=True)

        assert find_uncertain_tokens(tokens) == {tokens[2]}
