"""A ScriptWriter that needs no model. It fills templates with the brand's own words."""

import re
import textwrap
import zlib
from collections.abc import Iterator, Mapping, Sequence
from itertools import islice

from dev.writer.own_ideas import write_own_idea
from dev.writer.templates import (
    ALL_FORMATS,
    FORMATS,
    FORMATS_BY_FIELD,
    VideoFormat,
    fill_template,
    lowercase_start,
)
from dev.writer.vocabulary import Vocabulary, build_vocabulary
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import (
    IDEA_BATCH_SIZE,
    MAX_TITLE_LENGTH,
    SHORTER_RATIO,
    BrandProfile,
    IdeaDraft,
    RewriteGoal,
    RewrittenLine,
    ScriptDraft,
    ScriptLine,
    WriterError,
    count_words,
    replace_hook,
)

MAX_TOPIC_LENGTH = 46
MAX_CAPTION_LINE_LENGTH = 200
FILLER_PLACEHOLDERS = {"name", "setting", "act", "field"}
MAIN_SHOT = "You at work, facing a window, with the phone at eye level"
HOOKS = (
    "Stop scrolling for a second. This one's worth knowing.",
    "Here's something about {field} that people rarely tell you.",
    "I wish someone had told me this sooner.",
    "If you only remember one thing from {name}, make it this.",
)
CAPTIONS = {
    Platform.INSTAGRAM: "{hook}\n\n{ending}\n\n{hashtags}",
    Platform.TIKTOK: "{hook} {hashtags}",
    Platform.YOUTUBE: "{title}. A short video from {name} for {audience}.\n\n{hashtags} #Shorts",
    Platform.LINKEDIN: (
        "{title}.\n\nAt {name} we spend our days on {offerings}, and this short video shows a "
        "little of what that has taught us.\n\nWhat would you add?"
    ),
    Platform.FACEBOOK: "{hook}\n\nWe made this one for {audience}. {ending}",
}


class TemplateWriter:
    def write_ideas(
        self, brand: BrandProfile, topic: str, earlier_titles: Sequence[str]
    ) -> list[IdeaDraft]:
        used_titles = set(earlier_titles)
        drafts = _generate_ideas(build_vocabulary(brand), topic)
        new_drafts = (draft for draft in drafts if draft.title not in used_titles)
        return list(islice(new_drafts, IDEA_BATCH_SIZE))

    def write_script(
        self, brand: BrandProfile, title: str, summary: str, pace_wpm: int
    ) -> ScriptDraft:
        vocabulary = build_vocabulary(brand)
        lines = _write_known_format(vocabulary, title) or [
            *write_own_idea(title, summary, vocabulary.values),
            _fill_line(_select_call_to_action(vocabulary, title), vocabulary.values),
        ]
        return ScriptDraft(main_shot=MAIN_SHOT, lines=lines)

    def rewrite_script(
        self, brand: BrandProfile, lines: Sequence[str], goal: RewriteGoal
    ) -> list[RewrittenLine]:
        values = build_vocabulary(brand).values
        if goal is RewriteGoal.SHORTER:
            return _drop_lines(lines, values)
        hooks = [fill_template(hook, values) for hook in HOOKS]
        hook_index = hooks.index(lines[0]) + 1 if lines[0] in hooks else len(lines)
        return replace_hook(lines, hooks[hook_index % len(hooks)])

    def write_captions(
        self, brand: BrandProfile, title: str, script: str, platforms: Sequence[Platform]
    ) -> dict[Platform, str]:
        vocabulary = build_vocabulary(brand)
        title = title or f"New from {brand.name}"
        tag_phrases = (*vocabulary.subjects[:2], brand.name.replace("&", "and"))
        tags = [re.sub(r"\W", "", phrase).lower() for phrase in tag_phrases]
        hook = next(iter(script.strip().splitlines()), title)
        values = {
            **vocabulary.values,
            "title": title,
            "hook": textwrap.shorten(hook, MAX_CAPTION_LINE_LENGTH, placeholder="…"),
            "ending": fill_template(vocabulary.sector.calls_to_action[0], vocabulary.values),
            "hashtags": " ".join(f"#{tag}" for tag in tags if tag),
        }
        return {platform: fill_template(CAPTIONS[platform], values) for platform in platforms}


def _generate_ideas(vocabulary: Vocabulary, topic: str) -> Iterator[IdeaDraft]:
    if subjects := textwrap.wrap(topic.rstrip(".!?"), MAX_TOPIC_LENGTH)[:1]:
        formats = [video_format for video_format in ALL_FORMATS if video_format.has_subject]
        yield from _rotate_subjects(formats, vocabulary, subjects)
    else:
        subjects = vocabulary.subjects or vocabulary.sector.subjects
        yield from _rotate_subjects(_list_brand_formats(vocabulary), vocabulary, subjects)
        formats = [video_format for video_format in FORMATS if video_format.has_subject]
        yield from _rotate_subjects(formats, vocabulary, vocabulary.sector.subjects)


def _list_brand_formats(vocabulary: Vocabulary) -> list[VideoFormat]:
    """Alternate the formats of the brand's field with the general ones that it has words for."""
    formats = [item for item in FORMATS if vocabulary.subjects or not item.has_subject]
    for index, field_format in enumerate(FORMATS_BY_FIELD.get(vocabulary.values["field"], [])):
        formats.insert(2 * index, field_format)
    return formats


def _rotate_subjects(
    formats: Sequence[VideoFormat], vocabulary: Vocabulary, subjects: Sequence[str]
) -> Iterator[IdeaDraft]:
    """Yield every format once, then those with a subject again for each other subject."""
    for round_index in range(len(subjects)):
        subject_index = round_index
        for video_format in formats:
            if video_format.has_subject:
                yield _fill_idea(video_format, vocabulary, subjects[subject_index % len(subjects)])
                subject_index += 1
            elif round_index == 0:
                yield _fill_idea(video_format, vocabulary, "")


def _select_call_to_action(vocabulary: Vocabulary, title: str) -> str:
    templates = vocabulary.sector.calls_to_action
    return templates[zlib.crc32(title.encode()) % len(templates)]


def _fill_idea(video_format: VideoFormat, vocabulary: Vocabulary, subject: str) -> IdeaDraft:
    values = {**vocabulary.values, "subject": subject}
    title = fill_template(video_format.title, values)
    return IdeaDraft(
        category=video_format.category,
        title=textwrap.shorten(title, MAX_TITLE_LENGTH, placeholder="…"),
        summary=fill_template(video_format.summary, values),
    )


def _write_known_format(vocabulary: Vocabulary, title: str) -> list[ScriptLine] | None:
    """Return the lines of the format that produced `title`, if one did."""
    for video_format in ALL_FORMATS:
        subject = title.removesuffix(video_format.title.removeprefix("{subject}"))
        if _fill_idea(video_format, vocabulary, subject).title == title:
            values = {**vocabulary.values, "subject": lowercase_start(subject)}
            ending = video_format.call_to_action or _select_call_to_action(vocabulary, title)
            templates = (video_format.hook, *video_format.lines, ending)
            return [_fill_line(template, values) for template in templates]
    return None


def _fill_line(template: str, values: Mapping[str, str]) -> ScriptLine:
    text, _, broll = template.partition(" | ")
    return ScriptLine(text=fill_template(text, values), broll=fill_template(broll, values) or None)


def _list_filler_lines(values: Mapping[str, str]) -> set[str]:
    """Return the general formats' lines that hold no tip, step or other point."""
    templates = (line.partition(" | ")[0] for item in FORMATS for line in item.lines)
    return {
        fill_template(template, values)
        for template in templates
        if set(re.findall(r"{(\w+)}", template)) <= FILLER_PLACEHOLDERS
    }


def _drop_lines(lines: Sequence[str], values: Mapping[str, str]) -> list[RewrittenLine]:
    """Drop filler lines, last first. A script without any loses its last middle lines."""
    if len(lines) < 3:
        raise WriterError(f"line_count={len(lines)} leaves no middle line to drop")
    filler_lines = _list_filler_lines(values)
    middle_indexes = range(len(lines) - 2, 0, -1)
    filler_indexes = [index for index in middle_indexes if lines[index] in filler_lines]
    kept_lines = dict(enumerate(lines))
    for index in filler_indexes or middle_indexes[: max(1, len(lines) // 4)]:
        if count_words(list(kept_lines.values())) > count_words(lines) * SHORTER_RATIO:
            del kept_lines[index]
    return [RewrittenLine(text=text, source_index=index) for index, text in kept_lines.items()]
