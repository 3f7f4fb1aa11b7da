import numpy as np

from takelark.speech.alignment import TimedToken
from takelark.speech.audio import SAMPLES_PER_MS, TimeRange
from takelark.speech.cut_bounds import LEADING_PAD_MS, TRAILING_PAD_MS, find_cut_ranges
from takelark.speech.transcription import find_unrecognized_speech
from takelark.speech.voice_activity import MAX_UTTERANCE_MS, Utterance, group_utterances


def build_samples(duration_ms, quiet_time_ms=None):
    samples = np.ones(duration_ms * SAMPLES_PER_MS, dtype=np.float32)
    if quiet_time_ms:
        samples[(quiet_time_ms - 10) * SAMPLES_PER_MS : (quiet_time_ms + 10) * SAMPLES_PER_MS] = 0
    return samples


def list_utterance_ranges(*voice_ranges):
    utterances = group_utterances([TimeRange(*voice) for voice in voice_ranges], 60_000)
    return [utterance.time_range for utterance in utterances]


class TestCutRanges:
    def test_neighbors_meet_at_the_quietest_time_of_a_600_ms_pause(self):
        samples = build_samples(1600, quiet_time_ms=900)

        cut_ranges = find_cut_ranges(samples, [TimeRange(0, 500), TimeRange(1100, 1600)])

        assert cut_ranges == [(0, 900), (900, 1600)]

    def test_longer_pause_is_excluded_except_for_its_padding(self):
        cut_ranges = find_cut_ranges(
            build_samples(1600), [TimeRange(0, 500), TimeRange(1110, 1600)]
        )

        assert cut_ranges == [(0, 500 + TRAILING_PAD_MS), (1110 - LEADING_PAD_MS, 1600)]

    def test_words_without_a_pause_meet_at_their_boundary(self):
        spoken_ranges = [TimeRange(0, 500), TimeRange(500, 1000)]

        assert find_cut_ranges(build_samples(1000), spoken_ranges) == spoken_ranges


class TestUtterances:
    def test_short_pause_stays_inside_an_utterance(self):
        assert list_utterance_ranges((1000, 2000), (2400, 3000)) == [(750, 3250)]

    def test_long_pause_starts_a_new_utterance(self):
        assert list_utterance_ranges((1000, 2000), (3000, 4000)) == [(750, 2250), (2750, 4250)]

    def test_isolated_click_is_dropped(self):
        assert list_utterance_ranges((1000, 1100)) == []

    def test_long_speech_is_split_at_its_longest_pause(self):
        time_ranges = list_utterance_ranges((0, 5000), (5100, 9000), (9400, 15_000))

        assert time_ranges == [(0, 9200), (9200, 15_250)]

    def test_speech_without_any_pause_is_split(self):
        durations_ms = [time_range.duration_ms for time_range in list_utterance_ranges((0, 60_000))]

        assert max(durations_ms) <= MAX_UTTERANCE_MS
        assert sum(durations_ms) == 60_000


class TestUnrecognizedSpeech:
    UTTERANCE = Utterance(TimeRange(0, 2000), [TimeRange(200, 1800)])

    def test_voice_under_no_word_becomes_an_empty_token(self):
        tokens = find_unrecognized_speech(
            self.UTTERANCE, [TimedToken("Hello", start_ms=200, end_ms=1000)]
        )

        assert tokens == [TimedToken("", start_ms=1000, end_ms=1800)]

    def test_decay_after_a_word_is_ignored(self):
        assert (
            find_unrecognized_speech(
                self.UTTERANCE, [TimedToken("Hello", start_ms=200, end_ms=1700)]
            )
            == []
        )
