"""Finds font files: the app's own by face name, and the system's through fontconfig."""

import hashlib
import subprocess
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from takelark.media.errors import MediaError

FONTCONFIG_TIMEOUT_SECONDS = 120
MIN_BOLD_WEIGHT = 600
# A bitmap emoji font loads only at the size of one of its strikes.
EMOJI_STRIKE_SIZES_PX = {"Noto Color Emoji": 109, "Apple Color Emoji": 160}


@dataclass(frozen=True)
class TextRun:
    text: str
    font_path: Path


@cache
def find_font(font_directory: Path, font_face: str) -> Path:
    path = next(font_directory.rglob(f"{font_face}.ttf"), None)
    if path is None:
        raise MediaError("One of this video's fonts isn't available. Choose another brand font.")
    return path


@cache
def hash_font(font_path: Path) -> str:
    return hashlib.sha256(font_path.read_bytes()).hexdigest()


@cache
def find_emoji_font() -> tuple[Path, int]:
    """Return the system's colour emoji font and the size at which it loads."""
    for family, size_px in EMOJI_STRIKE_SIZES_PX.items():
        if paths := run_fontconfig("fc-list", "%{file}\n", family).splitlines():
            return Path(paths[0]), size_px
    cause = FileNotFoundError(f"fontconfig lists none of {list(EMOJI_STRIKE_SIZES_PX)}")
    raise MediaError("Emoji can't be exported right now. Remove them and try again.") from cause


def split_into_runs(text: str, font_directory: Path, font_face: str) -> list[TextRun]:
    """Assign each character to `font_face`, or to a fallback if that face has no glyph for it."""
    runs: list[TextRun] = []
    for character in text:
        # Marks, spaces and punctuation stay in the current run, which keeps its shaping intact.
        if runs and not character.isalnum() and has_glyph(runs[-1].font_path, character):
            font_path = runs[-1].font_path
        else:
            font_path = select_font(character, font_directory, font_face)
        prefix = runs.pop().text if runs and runs[-1].font_path == font_path else ""
        runs.append(TextRun(prefix + character, font_path))
    return runs


@lru_cache(maxsize=8192)
def select_font(character: str, font_directory: Path, font_face: str) -> Path:
    """Return the first font with a glyph for `character`: the face, Roboto or a system font."""
    is_bold = int(font_face.split("_")[1][:3]) >= MIN_BOLD_WEIGHT
    for face in (font_face, "Roboto_700Bold" if is_bold else "Roboto_500Medium"):
        if has_glyph(path := find_font(font_directory, face), character):
            return path
    pattern = f"sans-serif:{'bold' if is_bold else 'medium'}:charset={ord(character):x}"
    has_outlines, file_name = run_fontconfig("fc-match", "%{outline} %{file}", pattern).split(
        " ", 1
    )
    return Path(file_name) if has_outlines == "True" else path


def has_glyph(font_path: Path, character: str) -> bool:
    return ord(character) in read_code_points(font_path)


@cache
def read_code_points(font_path: Path) -> frozenset[int]:
    code_points: set[int] = set()
    first_face = run_fontconfig("fc-query", "%{charset}\n", str(font_path)).splitlines()[0]
    for hex_range in first_face.split():
        first, _, last = hex_range.partition("-")
        code_points.update(range(int(first, 16), int(last or first, 16) + 1))
    return frozenset(code_points)


def run_fontconfig(program: str, output_format: str, query: str) -> str:
    return subprocess.check_output(
        [program, "--format", output_format, query], text=True, timeout=FONTCONFIG_TIMEOUT_SECONDS
    )
