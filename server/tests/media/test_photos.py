import numpy as np
import pytest
from PIL import ExifTags, Image

from takelark.media.photos import ConvertedPhoto, convert_photo
from tests.fixtures.media import approximate_color


@pytest.fixture
def convert_image(tmp_path):
    def convert(image, image_format, **save_options):
        image.save(tmp_path / "source", image_format, **save_options)
        convert_photo(tmp_path / "source", tmp_path / "output")
        return Image.open(tmp_path / "output")

    return convert


def test_opaque_heic_becomes_jpeg(convert_image):
    assert convert_image(Image.new("RGB", (64, 64), "red"), "HEIF").format == "JPEG"


@pytest.mark.parametrize("image_format", ["PNG", "GIF", "HEIF", "WEBP"])
def test_transparency_is_kept_as_png(convert_image, image_format):
    image = Image.new("RGBA", (64, 64))
    image.paste("red", (0, 0, 32, 64))

    output = convert_image(image, image_format)

    assert output.format == "PNG"
    assert [output.getpixel((x, 8))[3] for x in (8, 56)] == pytest.approx([255, 0], abs=2)


def test_exif_orientation_is_applied(convert_image):
    image = Image.new("RGB", (64, 32), "blue")
    image.paste("red", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    output = convert_image(image, "JPEG", exif=exif)

    assert output.size == (32, 64)
    assert output.getpixel((16, 8)) == approximate_color("red")


def test_location_is_removed(convert_image):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 30.0)}

    assert not convert_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif).getexif()


def test_16_bit_grey_keeps_its_brightness(convert_image):
    image = Image.fromarray(np.full((8, 8), 0x8080, np.uint16))

    assert convert_image(image, "PNG").getpixel((4, 4)) == approximate_color("#808080")


def test_corrupt_color_profile_is_ignored(convert_image):
    output = convert_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=b"corrupt")

    assert output.getpixel((4, 4)) == approximate_color("red")


def test_large_photo_is_reduced(tmp_path):
    Image.new("RGB", (8192, 64)).save(tmp_path / "source.jpg")

    result = convert_photo(tmp_path / "source.jpg", tmp_path / "output")

    assert result == ConvertedPhoto("image/jpeg", 4096, 32)
