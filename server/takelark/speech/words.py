"""The stored result of recognition, and the Transcript that is derived from it.

Times are milliseconds in the source file, and ranges exclude their end.
"""

from typing import Literal

from takelark.schemas import Schema

CutReason = Literal["retake", "false_start"]


class Word(Schema):
    # As captioned, with capitals and punctuation. Empty for speech that was not recognised.
    text: str
    start_ms: int
    end_ms: int
    # The range that plays when the word is kept. It contains the spoken range.
    cut_start_ms: int
    cut_end_ms: int
    is_filler: bool = False
    is_uncertain: bool = False


class TranscriptWord(Word):
    # Depends only on the asset and the word's index in it.
    id: str
    asset_id: str
    cut_reason: CutReason | None
    # Shared by the consecutive words of one spoken sentence or attempt.
    sentence_id: str
    # Shared by the attempts at one sentence. None for a sentence that was said once.
    attempt_group_id: str | None
    # The index among the script's non-blank lines. None for an ad-lib.
    script_line_index: int | None
