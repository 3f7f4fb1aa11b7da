import uuid
from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image

from takelark.jobs import MAX_ATTEMPT_COUNT
from takelark.media.errors import MediaError
from takelark.media.probe import probe_file
from takelark.renders.tasks import run_render
from tests.fixtures.publishing import advance_clock
from tests.fixtures.renders import build_clip_timeline, count_spent_credits, post_render
from tests.fixtures.shoots import upload_asset

RENDER_FUNCTION = "takelark.renders.rendering.render_timeline"


@pytest.fixture
def request_export(client, shoot_id, exportable_timeline):
    return lambda timeline=exportable_timeline, **fields: post_render(
        client, shoot_id, timeline, **fields
    )


@pytest.fixture
def finish_export(client, request_export, run_queued_tasks):
    def finish(**fields):
        render_id = request_export(**fields).json["id"]
        run_queued_tasks()
        return client.get(f"/renders/{render_id}").json

    return finish


@pytest.fixture
def failing_renderer(monkeypatch):
    monkeypatch.setattr(RENDER_FUNCTION, Mock(side_effect=MediaError("This video is damaged.")))


def test_export_of_a_clip_is_a_vertical_video(client, ingest_asset, finish_export, tmp_path):
    render = finish_export(timeline=build_clip_timeline(ingest_asset()["id"], frame_count=15))

    size_bytes = (tmp_path / "video.mp4").write_bytes(client.get(render["videoUrl"]).data)

    info = probe_file(tmp_path / "video.mp4")
    assert (info.width, info.height, info.has_audio) == (1080, 1920, True)
    assert (render["progress"], render["durationMs"], render["sizeBytes"]) == (1, 500, size_bytes)


def test_export_has_a_cover_image(client, finish_export):
    cover = Image.open(BytesIO(client.get(finish_export()["coverUrl"]).data))

    assert (cover.format, cover.size) == ("JPEG", (1080, 1920))


def test_new_cover_frame_is_free(client, owner, finish_export, run_queued_tasks):
    render = finish_export()

    client.patch(f"/renders/{render['id']}", json={"coverFrame": 1})
    run_queued_tasks()

    assert client.get(f"/renders/{render['id']}").json["coverUrl"] != render["coverUrl"]
    assert count_spent_credits(owner) == 2


def test_cover_frame_is_clamped_to_the_video(request_export):
    assert request_export(coverFrame=900).json["coverFrame"] == 5


def test_finished_export_sends_a_notice(owner, shoot_id, finish_export, emitted_events):
    finish_export()

    notice = {
        "message": "“Morning bake” is ready to post.",
        "linkPath": f"/shoots/{shoot_id}/export",
    }
    assert emitted_events[-1] == (str(owner.id), "notice", notice)


def test_progress_is_visible_during_the_render(client, shoot_id, finish_export, monkeypatch):
    observed_renders = []

    def render_half(_timeline, _sources, _output_path, _options, on_progress):
        on_progress(0.5)
        observed_renders.append(client.get(f"/shoots/{shoot_id}").json["latestRender"])
        raise MediaError("Stopped.")

    monkeypatch.setattr(RENDER_FUNCTION, render_half)
    finish_export()

    assert observed_renders[0]["progress"] == pytest.approx(0.5, abs=0.05)


def test_export_without_credits_creates_nothing(client, shoot_id, ingest_asset, photo_content):
    timeline = build_clip_timeline(ingest_asset(photo_content)["id"])

    assert post_render(client, shoot_id, timeline).status_code == 402
    assert client.get(f"/shoots/{shoot_id}").json["latestRender"] is None


def test_replay_is_charged_once(owner, request_export):
    render_id = request_export().json["id"]

    assert request_export(id=render_id).json["id"] == render_id
    assert count_spent_credits(owner) == 2


def test_unchanged_timeline_returns_the_existing_render_free(owner, request_export, finish_export):
    render_id = finish_export()["id"]

    render = request_export(editVersion=3, fingerprint="abc").json

    assert (render["id"], render["editVersion"], render["fingerprint"]) == (render_id, 3, "abc")
    assert count_spent_credits(owner) == 2


def test_earlier_timeline_becomes_the_latest_render_again(
    client, owner, shoot_id, exportable_asset_id, request_export
):
    first_id = request_export().json["id"]
    request_export(build_clip_timeline(exportable_asset_id, frame_count=9))

    request_export()

    assert client.get(f"/shoots/{shoot_id}").json["latestRender"]["id"] == first_id
    assert count_spent_credits(owner) == 4


def test_failed_export_gives_its_reason(client, shoot_id, finish_export, failing_renderer):
    assert finish_export()["error"] == "This video is damaged."
    assert client.get(f"/shoots/{shoot_id}").json["status"] == "failed"


def test_failed_export_is_refunded_once(owner, finish_export, failing_renderer):
    render_id = finish_export()["id"]

    run_render(uuid.UUID(render_id))
    finish_export(id=render_id)

    assert count_spent_credits(owner) == 0


def test_retry_after_a_failure_is_a_new_render(
    owner, request_export, finish_export, failing_renderer
):
    finish_export()

    assert request_export().json["state"] == "queued"
    assert count_spent_credits(owner) == 2


def test_export_that_keeps_crashing_is_refunded(client, owner, request_export, monkeypatch):
    monkeypatch.setattr(RENDER_FUNCTION, Mock(side_effect=OSError("No space left on device")))
    render_id = uuid.UUID(request_export().json["id"])
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(OSError, match="No space"):
            run_render(render_id)
        advance_clock(minutes=1)

    run_render(render_id)

    assert client.get(f"/renders/{render_id}").json["state"] == "failed"
    assert count_spent_credits(owner) == 0


def test_export_whose_footage_was_deleted_is_refunded(
    client, owner, exportable_asset_id, request_export, run_queued_tasks
):
    render_id = request_export().json["id"]

    client.delete(f"/assets/{exportable_asset_id}")
    run_queued_tasks()

    assert "removed" in client.get(f"/renders/{render_id}").json["error"]
    assert count_spent_credits(owner) == 0


def test_deleting_the_shoot_stops_and_refunds_its_export(
    client, owner, shoot_id, finish_export, monkeypatch
):
    def delete_shoot(_timeline, _sources, _output_path, _options, on_progress):
        client.delete(f"/shoots/{shoot_id}")
        on_progress(0.5)
        pytest.fail("on_progress did not stop the render")

    monkeypatch.setattr(RENDER_FUNCTION, delete_shoot)
    finish_export()

    assert count_spent_credits(owner) == 0


def test_deleting_the_shoot_does_not_refund_a_finished_export(
    client, owner, shoot_id, finish_export
):
    finish_export()

    client.delete(f"/shoots/{shoot_id}")

    assert count_spent_credits(owner) == 2


def test_unknown_schema_version_has_its_own_code(request_export):
    response = request_export({"schemaVersion": 2, "tracks": []})

    assert (response.status_code, response.json["code"]) == (422, "unsupported_schema_version")


def test_timeline_without_footage_is_not_charged(owner, request_export, exportable_timeline):
    assert request_export({**exportable_timeline, "clips": []}).status_code == 422
    assert count_spent_credits(owner) == 0


def test_unprobed_asset_is_refused(client, shoot_id, request_export):
    timeline = build_clip_timeline(upload_asset(client, shoot_id, b"footage"))

    assert request_export(timeline).json["code"] == "asset_not_ready"


def test_file_path_is_not_an_asset_id(request_export, tmp_path):
    assert request_export(build_clip_timeline(str(tmp_path))).status_code == 404


@pytest.mark.parametrize("route", ["renders", "prerender"])
@pytest.mark.parametrize("layer_name", ["clips", "broll", "graphics"])
def test_asset_of_another_account_is_not_found(
    client,
    other_client,
    shoot_id,
    ingest_asset,
    photo_content,
    exportable_timeline,
    route,
    layer_name,
):
    foreign_id = ingest_asset(photo_content, shoot_id=None, client=other_client)["id"]
    footage = {"assetId": foreign_id, "startFrame": 0, "frameCount": 6}
    image = {**footage, "type": "image", "rect": {"x": 0, "y": 0, "width": 9, "height": 9}}
    layer = {**footage, "elements": [image]} if layer_name == "graphics" else footage
    timeline = {**exportable_timeline, layer_name: [layer]}

    body = {"id": str(uuid.uuid4()), "editVersion": 0, "timeline": timeline}

    assert client.post(f"/shoots/{shoot_id}/{route}", json=body).status_code == 404
