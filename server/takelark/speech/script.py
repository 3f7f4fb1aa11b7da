"""The script as a sequence of tokens, divided into sentences."""

import re
from dataclasses import dataclass, field

from takelark.speech.sequences import split_between
from takelark.speech.tokens import is_sentence_end, split_tokens

LIST_MARKER_PATTERN = re.compile(r"^\s*(?:[0-9]{1,2}[.)]|#+|\+)\s+(?=\S)")


@dataclass(frozen=True)
class ScriptSentence:
    line_index: int
    # Indexes into Script.tokens.
    start_index: int
    end_index: int

    @property
    def token_count(self) -> int:
        return self.end_index - self.start_index

    @property
    def token_range(self) -> range:
        return range(self.start_index, self.end_index)


@dataclass(frozen=True)
class Script:
    tokens: list[str] = field(default_factory=list)
    sentence_by_token_index: list[ScriptSentence] = field(default_factory=list)

    @property
    def sentences(self) -> list[ScriptSentence]:
        return list(dict.fromkeys(self.sentence_by_token_index))

    def get_tokens(self, sentence: ScriptSentence) -> list[str]:
        return self.tokens[sentence.start_index : sentence.end_index]


def parse_script(text: str) -> Script:
    """A sentence ends at the end of its line, or at a full stop before a capital or a figure."""
    script = Script()
    lines = [line for line in text.split("\n") if line.strip()]
    for line_index, line in enumerate(lines):
        for tokens in split_between(
            split_tokens(LIST_MARKER_PATTERN.sub("", line)),
            lambda left, right: is_sentence_end(left) and not right[0].islower(),
        ):
            start_index = len(script.tokens)
            sentence = ScriptSentence(line_index, start_index, start_index + len(tokens))
            script.tokens.extend(tokens)
            script.sentence_by_token_index.extend([sentence] * len(tokens))
    return script
