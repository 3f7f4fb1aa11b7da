"""Turns an idea that matches no format, such as the owner's own, into spoken lines."""

import re
from collections.abc import Mapping

from dev.writer.templates import capitalize_start, fill_template, lowercase_start
from takelark.integrations.writing.interface import ScriptLine, count_words

# The hook and the middle. The call to action brings the script to 30 seconds or more.
MIN_WORD_COUNT = 62
MAX_SUMMARY_WORD_COUNT = 70
QUESTION_WORD_PATTERN = re.compile(r"(?:why|how|what|where|when|who)\b", re.IGNORECASE)
DIRECT_QUESTION_PATTERN = re.compile(
    r"(?:(?:wh\w+|how(?: long| much| often)?) )?(?:do|does|is|are|can|should) ", re.IGNORECASE
)
STATEMENT_PATTERN = re.compile(
    r"(?:we|i|you|it|this|stop|meet|don['’]t|never|try|come|watch)\b|.*\b(?:is|are)\b",
    re.IGNORECASE,
)
DIRECTION_PATTERN = re.compile(
    r"(?:show|explain|share|describe|introduce|walk|talk)\b", re.IGNORECASE
)
SUPPORTING_LINES = (
    ("It's been on our minds at {name}, and I wanted you to hear it from me.", "place_shot"),
    ("{belief}", "work_shot"),
    ("That's the thinking behind this, like everything we do for {audience}.", None),
    ("Take a closer look, and tell me in the comments what you'd like to know.", "result_shot"),
)


def write_own_idea(title: str, summary: str, values: Mapping[str, str]) -> list[ScriptLine]:
    lines = [ScriptLine(text=_write_hook(title), broll=None)]
    for index, sentence in enumerate(_list_spoken_sentences(summary)):
        lines.append(ScriptLine(text=sentence, broll=None if index else values["detail_shot"]))
    for template, shot_key in SUPPORTING_LINES:
        if count_words([line.text for line in lines]) < MIN_WORD_COUNT:
            broll = values[shot_key] if shot_key else None
            lines.append(ScriptLine(text=fill_template(template, values), broll=broll))
    return lines


def _write_hook(title: str) -> str:
    if title.endswith(("?", "!")):
        return capitalize_start(title)
    phrase = title.rstrip(".")
    if DIRECT_QUESTION_PATTERN.match(phrase):
        return f"{capitalize_start(phrase)}?"
    if QUESTION_WORD_PATTERN.match(phrase):
        return f"Ever wondered {lowercase_start(phrase)}?"
    if STATEMENT_PATTERN.match(phrase):
        return f"{capitalize_start(phrase)}. Let me tell you about it."
    return f"Give me thirty seconds to talk about {lowercase_start(phrase)}."


def _list_spoken_sentences(summary: str) -> list[str]:
    sentences: list[str] = []
    for sentence in filter(None, re.split(r"(?<=[.!?])\s+|\s*\n\s*", summary.strip())):
        is_direction = DIRECTION_PATTERN.match(sentence)
        text = f"I want to {lowercase_start(sentence)}" if is_direction else sentence
        if count_words([*sentences, text]) > MAX_SUMMARY_WORD_COUNT:
            break
        sentences.append(capitalize_start(text if text[-1] in ".!?" else f"{text}."))
    return sentences
