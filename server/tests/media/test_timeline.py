import pytest
from pydantic import ValidationError

from tests.fixtures.media import build_footage, build_graphic, build_rect, build_timeline

CLIP = build_footage("take", 0, 30)
BOX = {"type": "box", "rect": build_rect(0, 0, 10, 10), "color": "#FFFFFF"}


def build_zoom(start_frame, frame_count):
    return {"start_frame": start_frame, "frame_count": frame_count, "scale": 2}


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"schema_version": 2}, "Input should be 1"),
        ({"frame_count": 29}, "clips end after frameCount=29"),
        ({"zooms": [build_zoom(21, 10)]}, r"zooms\[0\] ends after"),
        ({"zooms": [build_zoom(9, 5), build_zoom(0, 10)]}, "2 zooms overlap"),
        ({"broll": [{**CLIP, "start_frame": 1}]}, r"broll\[0\] ends after"),
        ({"broll": [{**CLIP, "start_frame": 0}] * 9}, "9 broll overlap"),
        ({"graphics": [build_graphic(BOX, start_frame=30)]}, r"graphics\[0\] ends after"),
        ({"graphics": [build_graphic({**BOX, "start_frame": 1})]}, r"elements\[0\] ends after"),
        ({"graphics": [build_graphic(BOX)] * 301}, "301 elements overlap"),
    ],
)
def test_inconsistent_timeline_is_rejected(fields, message):
    with pytest.raises(ValidationError, match=message):
        build_timeline([CLIP], **fields)


def test_timeline_with_every_word_deleted_is_rejected():
    with pytest.raises(ValidationError, match="greater than or equal to 1"):
        build_timeline([], frame_count=0)


@pytest.mark.parametrize("key", ["audio_start_offset_ms", "audio_end_offset_ms"])
@pytest.mark.parametrize("offset_ms", [-34, 34])
def test_audio_offset_over_one_frame_is_rejected(key, offset_ms):
    with pytest.raises(ValidationError, match=key):
        build_timeline([{**CLIP, key: offset_ms}])


def test_absent_audio_offsets_stay_out_of_the_hashed_json():
    assert "offset" not in build_timeline([CLIP]).model_dump_json()


def test_zooms_may_touch_each_other_and_the_end():
    assert len(build_timeline([CLIP], zooms=[build_zoom(0, 10), build_zoom(10, 20)]).zooms) == 2


def test_asset_ids_include_broll_and_images():
    logo = {"type": "image", "asset_id": "logo", "rect": build_rect(0, 0, 10, 10)}

    timeline = build_timeline(
        [CLIP], broll=[build_footage("broll", start_frame=0)], graphics=[build_graphic(logo)]
    )

    assert timeline.get_asset_ids() == {"take", "broll", "logo"}
