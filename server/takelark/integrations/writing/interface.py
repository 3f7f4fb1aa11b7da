"""The interface for writing ideas, scripts and post captions."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import Annotated, Protocol

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from takelark.integrations.publishers.interface import Platform
from takelark.schemas import TrimmedText

IDEA_BATCH_SIZE = 5
MAX_TITLE_LENGTH = 80
MAX_SUMMARY_LENGTH = 500
MIN_SCRIPT_SECONDS = 30
MAX_SCRIPT_SECONDS = 45
# The share of its words that a shortened script aims to keep.
SHORTER_RATIO = 2 / 3


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


# A line break inside a script line would shift the line index of every later shot.
SingleLine = AfterValidator(collapse_whitespace)
ScriptText = Annotated[TrimmedText, Field(min_length=1), SingleLine]
ShotText = Annotated[TrimmedText, Field(max_length=200), SingleLine]


class WriterModel(BaseModel):
    model_config = ConfigDict(extra="forbid", from_attributes=True)


class BrandProfile(WriterModel):
    name: str
    description: str
    audience: str
    tone: str


class IdeaDraft(WriterModel):
    category: Annotated[TrimmedText, Field(min_length=1, max_length=30), SingleLine]
    title: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SingleLine]
    summary: TrimmedText = Field(min_length=1, max_length=MAX_SUMMARY_LENGTH)


class ScriptLine(WriterModel):
    text: ScriptText
    # The b-roll shot that covers this line, if any.
    broll: ShotText | None


class ScriptDraft(WriterModel):
    main_shot: ShotText
    lines: list[ScriptLine] = Field(min_length=3, max_length=20)


class RewriteGoal(StrEnum):
    SHORTER = auto()
    NEW_HOOK = auto()


class RewrittenLine(WriterModel):
    text: ScriptText
    # The index of the input line that this line replaces.
    source_index: int = Field(ge=0)


class WriterError(Exception):
    """The writer produced no usable draft."""


class WriterBusyError(WriterError):
    """The model timed out or was rate limited."""


class ScriptWriter(Protocol):
    """Each method may take minutes, and raises WriterError."""

    def write_ideas(
        self, brand: BrandProfile, topic: str, earlier_titles: Sequence[str]
    ) -> list[IdeaDraft]:
        """Return up to IDEA_BATCH_SIZE ideas. `earlier_titles` is sorted newest first."""

    def write_script(
        self, brand: BrandProfile, title: str, summary: str, pace_wpm: int
    ) -> ScriptDraft: ...

    def rewrite_script(
        self, brand: BrandProfile, lines: Sequence[str], goal: RewriteGoal
    ) -> list[RewrittenLine]: ...

    def write_captions(
        self, brand: BrandProfile, title: str, script: str, platforms: Sequence[Platform]
    ) -> dict[Platform, str]: ...


def count_words(lines: Sequence[str]) -> int:
    return sum(len(line.split()) for line in lines)


def replace_hook(lines: Sequence[str], hook: str) -> list[RewrittenLine]:
    """Replace the first line. A script of one line keeps it, after the hook."""
    first_kept_index = 1 if len(lines) > 1 else 0
    kept_lines = [
        RewrittenLine(text=lines[index], source_index=index)
        for index in range(first_kept_index, len(lines))
    ]
    return [RewrittenLine(text=hook, source_index=0), *kept_lines]
