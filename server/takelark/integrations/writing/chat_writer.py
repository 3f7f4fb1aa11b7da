"""The ScriptWriter that uses the operator's language model."""

from collections.abc import Sequence

from pydantic import Field

from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing import prompts
from takelark.integrations.writing.chat_client import ChatClient
from takelark.integrations.writing.interface import (
    IDEA_BATCH_SIZE,
    MAX_SCRIPT_SECONDS,
    MIN_SCRIPT_SECONDS,
    SHORTER_RATIO,
    BrandProfile,
    IdeaDraft,
    RewriteGoal,
    RewrittenLine,
    ScriptDraft,
    ScriptText,
    WriterModel,
    count_words,
    replace_hook,
)
from takelark.schemas import TrimmedText

# Bounds the prompt. The caller also compares new ideas with the older titles.
MAX_EARLIER_TITLE_COUNT = 100
# Fits the caption limit of every platform.
MAX_CAPTION_LENGTH = 1500
# Models count words loosely, so only a script this many times off its range is refused.
LENGTH_TOLERANCE = 1.5


class IdeasReply(WriterModel):
    ideas: list[IdeaDraft] = Field(min_length=IDEA_BATCH_SIZE, max_length=IDEA_BATCH_SIZE)


class ShorterReply(WriterModel):
    lines: list[RewrittenLine] = Field(min_length=1)


class HookReply(WriterModel):
    hook: ScriptText


class PlatformCaption(WriterModel):
    platform: Platform
    text: TrimmedText = Field(min_length=1, max_length=MAX_CAPTION_LENGTH)


class CaptionsReply(WriterModel):
    captions: list[PlatformCaption]


class ChatScriptWriter:
    def __init__(self, client: ChatClient) -> None:
        self._client = client

    def write_ideas(
        self, brand: BrandProfile, topic: str, earlier_titles: Sequence[str]
    ) -> list[IdeaDraft]:
        inputs = {
            "brand": brand.model_dump(),
            "topic": topic,
            "earlier_titles": earlier_titles[:MAX_EARLIER_TITLE_COUNT],
        }
        return self._client.request_reply(prompts.IDEAS_PROMPT, inputs, IdeasReply).ideas

    def write_script(
        self, brand: BrandProfile, title: str, summary: str, pace_wpm: int
    ) -> ScriptDraft:
        min_count = pace_wpm * MIN_SCRIPT_SECONDS // 60
        max_count = pace_wpm * MAX_SCRIPT_SECONDS // 60

        def validate_length(draft: ScriptDraft) -> None:
            word_count = count_words([line.text for line in draft.lines])
            if not min_count / LENGTH_TOLERANCE <= word_count <= max_count * LENGTH_TOLERANCE:
                raise ValueError(f"word_count={word_count} is outside {min_count} to {max_count}")

        inputs = {
            "brand": brand.model_dump(),
            "idea": {"title": title, "summary": summary},
            "min_word_count": min_count,
            "max_word_count": max_count,
        }
        return self._client.request_reply(
            prompts.SCRIPT_PROMPT, inputs, ScriptDraft, validate_length
        )

    def rewrite_script(
        self, brand: BrandProfile, lines: Sequence[str], goal: RewriteGoal
    ) -> list[RewrittenLine]:
        if goal is RewriteGoal.SHORTER:
            return self._shorten_script(brand, lines)
        return replace_hook(lines, self._write_hook(brand, lines))

    def write_captions(
        self, brand: BrandProfile, title: str, script: str, platforms: Sequence[Platform]
    ) -> dict[Platform, str]:
        def validate_platforms(reply: CaptionsReply) -> None:
            if missing := set(platforms) - {caption.platform for caption in reply.captions}:
                raise ValueError(f"captions lacks platforms={', '.join(sorted(missing))}")

        inputs = {
            "brand": brand.model_dump(),
            "video": {"title": title, "script": script},
            "platforms": platforms,
        }
        reply = self._client.request_reply(
            prompts.CAPTIONS_PROMPT, inputs, CaptionsReply, validate_platforms
        )
        texts = {caption.platform: caption.text for caption in reply.captions}
        return {platform: texts[platform] for platform in platforms}

    def _shorten_script(self, brand: BrandProfile, lines: Sequence[str]) -> list[RewrittenLine]:
        original_count = count_words(lines)

        def validate_length(reply: ShorterReply) -> None:
            word_count = count_words([line.text for line in reply.lines])
            if word_count >= original_count:
                raise ValueError(f"word_count={word_count} is not below {original_count}")

        inputs = {
            "brand": brand.model_dump(),
            "lines": [{"index": index, "text": text} for index, text in enumerate(lines)],
            "max_word_count": round(original_count * SHORTER_RATIO),
        }
        return self._client.request_reply(
            prompts.SHORTER_PROMPT, inputs, ShorterReply, validate_length
        ).lines

    def _write_hook(self, brand: BrandProfile, lines: Sequence[str]) -> str:
        def validate_hook(reply: HookReply) -> None:
            if reply.hook == lines[0]:
                raise ValueError("hook equals the current first line")

        inputs = {"brand": brand.model_dump(), "lines": lines}
        return self._client.request_reply(
            prompts.NEW_HOOK_PROMPT, inputs, HookReply, validate_hook
        ).hook
