"""Bad files and oversized requests, as the app sees them. tests/media covers each file limit."""

import pytest

from takelark.app import MAX_BODY_BYTES
from takelark.media.timeline import MAX_FRAME_COUNT
from tests.fixtures.media import generate_video
from tests.fixtures.renders import build_clip_timeline, count_spent_credits, post_render


@pytest.fixture(scope="module")
def bad_files(clip_content, photo_content, tmp_path_factory):
    directory = tmp_path_factory.mktemp("bad_files")
    long_video = generate_video(directory / "long.mp4", "color=size=16x16:rate=1:duration=1210")
    wide_video = generate_video(directory / "wide.mp4", "color=size=8208x16:duration=0.1")
    return {
        "truncated_video": clip_content[: len(clip_content) // 2],
        "truncated_photo": photo_content[: len(photo_content) // 2],
        "document": b"%PDF-1.7 Price list",
        "playlist": f"ffconcat version 1.0\nfile '{wide_video}'\n".encode(),
        "long_video": long_video.read_bytes(),
        "wide_video": wide_video.read_bytes(),
    }


@pytest.mark.parametrize(
    ("name", "cause"),
    [
        ("truncated_video", "video is damaged or incomplete"),
        ("truncated_photo", "photo is damaged or incomplete"),
        ("document", "isn't a video or photo"),
        ("playlist", "is a playlist"),
        ("long_video", "longer than 20 minutes"),
        ("wide_video", "larger than 8K"),
    ],
)
def test_bad_file_named_mp4_fails_at_once_with_its_cause(name, cause, bad_files, ingest_asset):
    asset = ingest_asset(bad_files[name], fileName="take.mp4", mime="video/mp4")

    assert (asset["state"], asset["isRetryable"]) == ("failed", False)
    assert cause in asset["error"]


def test_body_over_5_mb_is_refused(client, shoot_id):
    body = {"baseVersion": 0, "idempotencyKey": "key", "content": {"text": "x" * MAX_BODY_BYTES}}

    response = client.put(f"/shoots/{shoot_id}/edit", json=body)

    assert response.status_code == 413
    assert "too much to send" in response.json["message"]


def test_script_over_its_limit_is_refused_with_the_limit(client, shoot_id):
    response = client.put(f"/shoots/{shoot_id}", json={"script": "x" * 20_001})

    assert "20000" in response.json["fields"]["script"][0]


def test_video_over_10_minutes_is_refused_and_free(client, owner, shoot_id, exportable_asset_id):
    timeline = build_clip_timeline(exportable_asset_id, MAX_FRAME_COUNT + 1)

    response = post_render(client, shoot_id, timeline)

    assert str(MAX_FRAME_COUNT) in response.json["fields"]["timeline.frameCount"][0]
    assert count_spent_credits(owner) == 0


@pytest.mark.parametrize("body", [b'{"title": "Bu', b"\xff\xfe\xfd", b"[]", b'"title"'])
def test_body_that_is_no_json_object_is_refused(body, client, shoot_id):
    response = client.put(f"/shoots/{shoot_id}", data=body, content_type="application/json")

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("header", ["Bearer", "Bearer a=b", "Bearer é.é.é", "Basic YTpi"])
def test_malformed_authorization_is_unauthorized(header, anonymous_client):
    assert anonymous_client.get("/account", headers={"Authorization": header}).status_code == 401
