"""Reads photos with Pillow: upright, in sRGB, with their transparency and without metadata."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from PIL.GifImagePlugin import GifImageFile
from pillow_heif import register_heif_opener

from takelark.media.errors import MediaError
from takelark.media.info import MediaInfo
from takelark.media.limits import MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIZE_BYTES

PHOTO_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF")
CONVERTED_EDGE_PX = 4096
EXIF_ORIENTATION_TAG = 0x0112
TRANSPOSED_EXIF_ORIENTATIONS = (5, 6, 7, 8)
DECODER_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)
DAMAGED_PHOTO_MESSAGE = "This photo is damaged or incomplete. Try the original file."
PIXEL_LIMIT_MESSAGE = "This photo is larger than 210 megapixels. Choose a smaller one."

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXEL_COUNT


@dataclass(frozen=True)
class ConvertedPhoto:
    """An image file that was just written: PNG if it has transparency, otherwise JPEG."""

    mime: str
    width: int
    height: int


@contextmanager
def open_photo(path: Path) -> Iterator[Image.Image]:
    """Open `path` within the limits. A decoding failure inside the block raises MediaError."""
    if path.stat().st_size > MAX_PHOTO_SIZE_BYTES:
        raise MediaError("This photo is larger than 100 MB. Choose a smaller one.")
    try:
        with Image.open(path, formats=PHOTO_FORMATS) as image:
            # Pillow itself only warns, up to twice MAX_IMAGE_PIXELS.
            if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
                raise MediaError(PIXEL_LIMIT_MESSAGE)
            yield image
    except Image.DecompressionBombError as error:
        raise MediaError(PIXEL_LIMIT_MESSAGE) from error
    except DECODER_ERRORS as error:
        # Pillow's decoders raise OSError too, but without an errno.
        if isinstance(error, OSError) and error.errno is not None:
            raise
        raise MediaError(DAMAGED_PHOTO_MESSAGE) from error


def probe_photo(path: Path, mime: str) -> MediaInfo:
    """Describe the first frame. It is decoded, so that a truncated file is refused here."""
    with open_photo(path) as image:
        width, height = image.size
        image.draft(None, (1, 1))
        image.load()
        if image.getexif().get(EXIF_ORIENTATION_TAG) in TRANSPOSED_EXIF_ORIENTATIONS:
            width, height = height, width
        has_alpha = has_transparent_pixel(image)
        frame_count = image.n_frames if isinstance(image, GifImageFile) else 1
        return MediaInfo(
            kind="photo",
            mime=mime,
            width=width,
            height=height,
            has_alpha=has_alpha,
            is_animated=frame_count > 1,
            animation_frame_count=frame_count,
        )


def has_transparent_pixel(image: Image.Image) -> bool:
    if not image.has_transparency_data:
        return False
    rgba_image = image if image.mode == "RGBA" else image.convert("RGBA")
    return rgba_image.getchannel("A").getextrema() != (255, 255)


def load_photo(path: Path, max_edge_px: int = CONVERTED_EDGE_PX) -> Image.Image:
    """Return the first frame within `max_edge_px`, as RGBA if it has transparency, else as RGB."""
    with open_photo(path) as original:
        # Reducing before any other step keeps a 200-megapixel JPEG under 300 MB.
        reduction = max(1, max(original.size) // max_edge_px)
        original.draft(None, (original.width // reduction or 1, original.height // reduction or 1))
        image = convert_to_resizable_mode(original)
        image.thumbnail((max_edge_px, max_edge_px), Image.Resampling.LANCZOS)
        image = convert_to_srgb(ImageOps.exif_transpose(image))
    image.info.clear()
    return image


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if has_transparent_pixel(image):
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not (profile := image.info.get("icc_profile")):
        return image.convert(mode)
    try:
        transform = ImageCms.buildTransform(
            BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, mode
        )
    except ImageCms.PyCMSError:
        # Viewers ignore a profile that is corrupt or does not match the pixels.
        return image.convert(mode)
    return transform.apply(image)


def convert_photo(
    source_path: Path, output_path: Path, max_edge_px: int = CONVERTED_EDGE_PX
) -> ConvertedPhoto:
    """Write the first frame of `source_path` in a format that every phone displays."""
    image = load_photo(source_path, max_edge_px)
    if image.mode == "RGBA":
        image.save(output_path, "PNG", compress_level=3)
        return ConvertedPhoto("image/png", *image.size)
    image.save(output_path, "JPEG", quality=90)
    return ConvertedPhoto("image/jpeg", *image.size)
