import uuid
from typing import Literal

from pydantic import Field

from takelark.media.timeline import Color
from takelark.schemas import Schema, TrimmedText

# The keys of the app's constants/brandFonts.js.
FontFamily = Literal[
    "Roboto",
    "Montserrat",
    "Poppins",
    "Nunito",
    "Space Grotesk",
    "Oswald",
    "Roboto Slab",
    "Playfair Display",
    "Pacifico",
]


class BrandRequest(Schema):
    name: TrimmedText = Field(min_length=1, max_length=60)
    description: TrimmedText = Field(default="", max_length=500)
    audience: TrimmedText = Field(default="", max_length=200)
    tone: TrimmedText = Field(default="", max_length=100)
    logo_asset_id: uuid.UUID | None = None
    colors: list[Color] = Field(default=[], max_length=5)
    heading_font: FontFamily = "Roboto"
    body_font: FontFamily = "Roboto"


class Logo(Schema):
    asset_id: uuid.UUID
    file_name: str
    url: str
    width: int
    height: int
    has_alpha: bool


class SavedBrand(BrandRequest):
    """`logo` is null until the asset of `logoAssetId` is uploaded and converted."""

    logo: Logo | None


class BrandResponse(Schema):
    brand: SavedBrand | None
