"""The Timeline: everything that the preview and the renderer draw.

Times are whole frames at 30 fps, and ranges exclude their end. Positions are pixels in the
1080x1920 frame. Layers from bottom to top: background, clips (zoomed), b-roll, graphics.
"""

from collections.abc import Iterable, Sequence
from itertools import accumulate
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from takelark.schemas import Schema, Text

FRAME_RATE = 30
FRAME_WIDTH = 1080
FRAME_HEIGHT = 1920
MAX_FRAME_COUNT = 10 * 60 * FRAME_RATE
MAX_SOURCE_FRAME_COUNT = 20 * 60 * FRAME_RATE
MAX_CONCURRENT_BROLL_COUNT = 8
MAX_CONCURRENT_ELEMENT_COUNT = 300
MAX_AUDIO_OFFSET_MS = 1000 // FRAME_RATE

FrameIndex = Annotated[int, Field(strict=True, ge=0, le=MAX_FRAME_COUNT)]
SourceFrameIndex = Annotated[int, Field(strict=True, ge=0, le=MAX_SOURCE_FRAME_COUNT)]
FrameCount = Annotated[int, Field(strict=True, ge=1, le=MAX_FRAME_COUNT)]
Coordinate = Annotated[int, Field(strict=True, ge=-32768, le=32768)]
Length = Annotated[int, Field(strict=True, ge=1, le=32768)]
Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Opacity = Annotated[float, Field(strict=True, ge=0, le=1)]
AudioOffset = Annotated[int, Field(strict=True, ge=-MAX_AUDIO_OFFSET_MS, le=MAX_AUDIO_OFFSET_MS)]
AssetId = Annotated[Text, Field(min_length=1, max_length=1024)]


def is_none(value: object) -> bool:
    return value is None


class Rect(Schema):
    """Where a whole upright source is drawn. What lies outside the frame is cropped."""

    x: Coordinate
    y: Coordinate
    width: Length
    height: Length


class ColorLayer(Schema):
    """Over the footage, in RGB: output = input * (1 - opacity) + color * opacity."""

    color: Color
    opacity: Opacity


class Footage(Schema):
    """A range of a video, or a photo. Past its end, a video holds its last frame."""

    asset_id: AssetId
    source_start_frame: SourceFrameIndex = 0
    frame_count: FrameCount
    # Without a rect, the source fills the frame and is centre-cropped.
    rect: Rect | None = None
    color_layers: list[ColorLayer] = Field(default=[], max_length=8)


class Clip(Footage):
    """Main footage. Clips play in sequence from frame 0, with their sound.

    After the last clip, its final frame is held in silence until the Timeline ends. A GIF shows
    its first frame.

    At a cut in fluent speech, an audio offset says how long after the picture's edge the sound
    starts or ends. It stays in sync, and is mixed with the adjacent clip's where they overlap.
    """

    # Omitted from a dump when None, so that the hashes of stored renders still match.
    audio_start_offset_ms: AudioOffset | None = Field(default=None, exclude_if=is_none)
    audio_end_offset_ms: AudioOffset | None = Field(default=None, exclude_if=is_none)


class Broll(Footage):
    """Muted footage over the clips. A later entry covers an earlier one. A GIF loops."""

    start_frame: FrameIndex
    # Covers the whole frame behind the footage. Without it, the layers below show through.
    background_color: Color | None = None


class Zoom(Schema):
    """Scales the clips about an origin. Zooms do not overlap.

    At the zoom's frame n, with t = min(1, min(n, frame_count - n) / ease_frame_count), the factor
    is 1 + (scale - 1) * t * t * (3 - 2 * t). With ease_frame_count=0, t is 1.
    """

    start_frame: FrameIndex
    frame_count: FrameCount
    scale: float = Field(strict=True, ge=1, le=3)
    ease_frame_count: FrameIndex = 0
    origin_x: int = Field(default=FRAME_WIDTH // 2, strict=True, ge=0, le=FRAME_WIDTH)
    origin_y: int = Field(default=FRAME_HEIGHT // 2, strict=True, ge=0, le=FRAME_HEIGHT)


class Element(Schema):
    """Part of a Graphic. `start_frame` is relative to it, and by default they end together."""

    start_frame: FrameIndex = 0
    frame_count: FrameCount | None = None


class BoxElement(Element):
    type: Literal["box"]
    rect: Rect
    color: Color
    opacity: Opacity = 1
    corner_radius: int = Field(default=0, strict=True, ge=0, le=FRAME_WIDTH)


class TextElement(Element):
    """One line of text, never wrapped. Its advance width is centred on `center_x`."""

    type: Literal["text"]
    text: Text = Field(min_length=1, max_length=200)
    # The stem of a font file, such as Montserrat_700Bold.
    font_face: str = Field(pattern=r"^[A-Za-z]{1,40}_[1-9]00[A-Za-z]{1,20}$")
    # The em size.
    size_px: int = Field(strict=True, ge=4, le=400)
    center_x: Coordinate
    baseline_y: Coordinate
    color: Color
    outline_color: Color = "#000000"
    # How far the outline extends outside the glyphs. Joins are round.
    outline_width: int = Field(default=0, strict=True, ge=0, le=40)


class EmojiElement(Element):
    """One emoji sequence in colour, fitted into `rect`."""

    type: Literal["emoji"]
    text: Text = Field(min_length=1, max_length=32)
    rect: Rect


class ImageElement(Element):
    """The first frame of a photo, such as the logo, with its transparency."""

    type: Literal["image"]
    asset_id: AssetId
    rect: Rect
    corner_radius: int = Field(default=0, strict=True, ge=0, le=FRAME_WIDTH)


AnyElement = Annotated[
    BoxElement | TextElement | EmojiElement | ImageElement, Field(discriminator="type")
]


class Graphic(Schema):
    """A caption page, a text card or the brand mark. Later graphics and elements lie on top."""

    start_frame: FrameIndex
    frame_count: FrameCount
    elements: list[AnyElement] = Field(max_length=200)

    @model_validator(mode="after")
    def check_element_ranges(self) -> Self:
        for index, element in enumerate(self.elements):
            if element.start_frame + (element.frame_count or 1) > self.frame_count:
                raise ValueError(f"elements[{index}] ends after frameCount={self.frame_count}")
        return self

    def get_element_frames(self, element: Element) -> range:
        """Return the frames of the Timeline that show `element`."""
        start_frame = self.start_frame + element.start_frame
        frame_count = element.frame_count or self.frame_count - element.start_frame
        return range(start_frame, start_frame + frame_count)


class Timeline(Schema):
    schema_version: Literal[1]
    frame_count: FrameCount
    # Shows where a clip does not fill the frame.
    background_color: Color = "#1A2D45"
    clips: list[Clip] = Field(max_length=5000)
    zooms: list[Zoom] = Field(default=[], max_length=2000)
    broll: list[Broll] = Field(default=[], max_length=500)
    graphics: list[Graphic] = Field(default=[], max_length=5000)

    @model_validator(mode="after")
    def check_ranges(self) -> Self:
        if sum(clip.frame_count for clip in self.clips) > self.frame_count:
            raise ValueError(f"clips end after frameCount={self.frame_count}")
        check_ends("zooms", self.zooms, self.frame_count)
        check_ends("broll", self.broll, self.frame_count)
        check_ends("graphics", self.graphics, self.frame_count)
        check_overlap("zooms", map(get_frames, self.zooms), 1)
        check_overlap("broll", map(get_frames, self.broll), MAX_CONCURRENT_BROLL_COUNT)
        element_ranges = (
            graphic.get_element_frames(element)
            for graphic in self.graphics
            for element in graphic.elements
        )
        check_overlap("elements", element_ranges, MAX_CONCURRENT_ELEMENT_COUNT)
        return self

    def get_asset_ids(self) -> set[str]:
        elements = (element for graphic in self.graphics for element in graphic.elements)
        image_ids = {element.asset_id for element in elements if element.type == "image"}
        return image_ids | {footage.asset_id for footage in (*self.clips, *self.broll)}


def get_frames(item: Zoom | Broll | Graphic) -> range:
    return range(item.start_frame, item.start_frame + item.frame_count)


def check_ends(name: str, items: Sequence[Zoom | Broll | Graphic], frame_count: int) -> None:
    for index, item in enumerate(items):
        if get_frames(item).stop > frame_count:
            raise ValueError(f"{name}[{index}] ends after frameCount={frame_count}")


def check_overlap(name: str, ranges: Iterable[range], limit: int) -> None:
    # At the same frame, an end sorts before a start.
    events = sorted(event for frames in ranges for event in ((frames.start, 1), (frames.stop, -1)))
    concurrent_count = max(accumulate(change for _, change in events), default=0)
    if concurrent_count > limit:
        raise ValueError(f"{concurrent_count} {name} overlap, which exceeds limit={limit}")
