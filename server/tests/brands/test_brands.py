import re
from typing import get_args

import pytest

from dev.settings import REPOSITORY_DIRECTORY
from takelark.brands.schemas import FontFamily
from tests.fixtures.shoots import upload_asset

BRAND = {
    "name": "Café “Rye” & Rise 🥖",
    "description": "100% sourdough.\nOpen at 7.",
    "audience": "Neighbours",
    "tone": "Warm",
    "colors": ["#F4B23E"],
    "headingFont": "Montserrat",
    "bodyFont": "Roboto",
    "logoAssetId": None,
}


def test_new_account_has_no_brand(client):
    assert client.get("/brand").json == {"brand": None}


def test_second_save_replaces_the_brand(client):
    client.put("/brand", json={"name": "First name"})

    client.put("/brand", json=BRAND)

    assert client.get("/brand").json["brand"] == {**BRAND, "logo": None}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "   "},
        {"name": "a" * 61},
        {"name": "a\0"},
        {"colors": ["red"]},
        {"colors": ["#FFFFFF"] * 6},
        {"bodyFont": "Comic Sans"},
    ],
)
def test_invalid_field_is_refused(client, fields):
    assert client.put("/brand", json={**BRAND, **fields}).status_code == 422


def test_logo_appears_once_it_is_converted(client, photo_content, run_queued_tasks):
    asset_id = upload_asset(client, None, photo_content, kind="photo")
    response = client.put("/brand", json={**BRAND, "logoAssetId": asset_id})
    assert response.json["brand"]["logo"] is None

    run_queued_tasks()

    logo = client.get("/brand").json["brand"]["logo"]
    assert (logo["assetId"], logo["width"], logo["hasAlpha"]) == (asset_id, 64, True)


def test_video_is_refused_as_a_logo(client, ingest_asset):
    asset_id = ingest_asset(shoot_id=None, kind="photo")["id"]

    response = client.put("/brand", json={**BRAND, "logoAssetId": asset_id})

    assert response.json["message"] == "This is a video. Choose a photo for your logo."


def test_logo_of_another_account_is_not_found(client, other_client, photo_content):
    asset_id = upload_asset(other_client, None, photo_content, kind="photo")

    assert client.put("/brand", json={**BRAND, "logoAssetId": asset_id}).status_code == 404


def test_font_families_match_the_app():
    source = (REPOSITORY_DIRECTORY / "constants" / "brandFonts.js").read_text()

    assert set(re.findall(r"^  '?([A-Z][\w ]+)'?: \{", source, re.M)) == set(get_args(FontFamily))
