"""Draws one element of a graphic as an RGBA image."""

import math
import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import accumulate
from pathlib import Path

import numpy as np
from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFont

from takelark.media.fonts import find_emoji_font, split_into_runs
from takelark.media.photos import CONVERTED_EDGE_PX, load_photo
from takelark.media.timeline import (
    FRAME_HEIGHT,
    FRAME_WIDTH,
    AnyElement,
    EmojiElement,
    Rect,
    TextElement,
)

# Left, top, right and bottom, as in Pillow.
Box = tuple[int, int, int, int]

LINE_BREAKS_AND_CONTROLS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")


@dataclass(frozen=True)
class Sprite:
    image: Image.Image
    # Inside the frame.
    box: Box


def draw_element(
    element: AnyElement, font_directory: Path, fetch_file: Callable[[str], Path]
) -> Sprite | None:
    """Return the part of `element` that lies inside the frame, if any does."""
    match element.type:
        case "text":
            return draw_text(element, font_directory)
        case "emoji":
            return draw_emoji(element)
        case "box":
            color = (*ImageColor.getrgb(element.color), round(element.opacity * 255))
            image = Image.new("RGBA", (1, 1), color)
        case "image":
            edge_px = min(CONVERTED_EDGE_PX, 2 * max(element.rect.width, element.rect.height))
            image = load_photo(fetch_file(element.asset_id), edge_px).convert("RGBA")
    return stretch_image(image, element.rect, element.corner_radius)


def clip_to_frame(left: float, top: float, right: float, bottom: float) -> Box | None:
    left, top = max(0, math.floor(left)), max(0, math.floor(top))
    right, bottom = min(FRAME_WIDTH, math.ceil(right)), min(FRAME_HEIGHT, math.ceil(bottom))
    return (left, top, right, bottom) if left < right and top < bottom else None


def get_box_size(box: Box) -> tuple[int, int]:
    left, top, right, bottom = box
    return right - left, bottom - top


def draw_text(element: TextElement, font_directory: Path) -> Sprite | None:
    text = LINE_BREAKS_AND_CONTROLS.sub(" ", element.text)
    runs = split_into_runs(text, font_directory, element.font_face)
    fonts = [ImageFont.truetype(run.font_path, element.size_px) for run in runs]
    advances = [font.getlength(run.text) for run, font in zip(runs, fonts, strict=True)]
    *run_starts, end_x = accumulate(advances, initial=element.center_x - sum(advances) / 2)
    # Accents, descenders and swashes reach beyond the em square.
    margin = element.size_px * 0.7 + element.outline_width
    top = element.baseline_y - element.size_px - margin
    box = clip_to_frame(run_starts[0] - margin, top, end_x + margin, element.baseline_y + margin)
    if box is None:
        return None

    image = Image.new("RGBA", get_box_size(box))
    draw = ImageDraw.Draw(image)
    # Every outline is drawn before any fill, so that none covers the previous run.
    passes = [(element.outline_color, element.outline_width)] if element.outline_width else []
    for color, stroke_width in [*passes, (element.color, 0)]:
        for run, font, x in zip(runs, fonts, run_starts, strict=True):
            origin = (x - box[0], element.baseline_y - box[1])
            draw.text(origin, run.text, color, font, anchor="ls", stroke_width=stroke_width)
    return trim_sprite(Sprite(image, box))


def trim_sprite(sprite: Sprite) -> Sprite | None:
    if (ink_box := sprite.image.getbbox()) is None:
        return None
    left, top, right, bottom = ink_box
    x, y = sprite.box[:2]
    return Sprite(sprite.image.crop(ink_box), (x + left, y + top, x + right, y + bottom))


def draw_emoji(element: EmojiElement) -> Sprite | None:
    text = LINE_BREAKS_AND_CONTROLS.sub("", element.text)
    font = ImageFont.truetype(*find_emoji_font())
    left, top, right, bottom = map(int, font.getbbox(text, mode="RGBA"))
    image = Image.new("RGBA", (right - left, bottom - top))
    ImageDraw.Draw(image).text((-left, -top), text, font=font, embedded_color=True)
    if (ink_box := image.getbbox()) is None:
        return None
    image = image.crop(ink_box)
    rect = element.rect
    factor = min(rect.width / image.width, rect.height / image.height)
    width, height = (max(1, round(edge * factor)) for edge in image.size)
    x, y = rect.x + (rect.width - width) // 2, rect.y + (rect.height - height) // 2
    return stretch_image(image, Rect.model_construct(x=x, y=y, width=width, height=height))


def stretch_image(image: Image.Image, rect: Rect, corner_radius: int = 0) -> Sprite | None:
    """Resize `image` to `rect`. Only the visible part is computed, as `rect` can be very large."""
    box = clip_to_frame(rect.x, rect.y, rect.x + rect.width, rect.y + rect.height)
    if box is None:
        return None
    left, right = ((x - rect.x) * image.width / rect.width for x in box[::2])
    top, bottom = ((y - rect.y) * image.height / rect.height for y in box[1::2])
    method = Image.Resampling.NEAREST if image.size == (1, 1) else Image.Resampling.LANCZOS
    image = image.resize(get_box_size(box), method, (left, top, right, bottom))
    if corner_radius:
        mask = draw_corner_mask(rect, corner_radius, box)
        image.putalpha(ImageChops.multiply(image.getchannel("A"), mask))
    return Sprite(image, box)


def draw_corner_mask(rect: Rect, corner_radius: int, box: Box) -> Image.Image:
    """Return `box` of a rounded `rect`. Pillow's own rounded rectangle is not antialiased."""
    radius = min(corner_radius, rect.width / 2, rect.height / 2)
    left, top, right, bottom = box
    x = np.arange(left, right, dtype=np.float32) + 0.5 - rect.x
    y = np.arange(top, bottom, dtype=np.float32)[:, None] + 0.5 - rect.y
    distances = np.hypot(
        x - x.clip(radius, rect.width - radius), y - y.clip(radius, rect.height - radius)
    )
    return Image.fromarray(((radius + 0.5 - distances).clip(0, 1) * 255).astype(np.uint8))
