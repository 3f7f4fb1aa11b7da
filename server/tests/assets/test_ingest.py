from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image

from takelark.assets.tasks import sweep_ingest_jobs
from takelark.jobs import MAX_ATTEMPT_COUNT
from tests.fixtures.publishing import advance_clock
from tests.fixtures.shoots import generate_clip, upload_asset


def test_video_is_described_after_ingest(ingest_asset):
    asset = ingest_asset()

    assert (asset["state"], asset["speechState"], asset["isUsable"]) == ("ready", "found", True)
    assert (asset["width"], asset["height"], asset["durationMs"]) == (180, 320, 2000)


def test_video_gets_a_proxy_a_thumbnail_and_a_filmstrip(ingest_asset, anonymous_client):
    asset = ingest_asset()

    urls = (asset["proxyUrl"], asset["thumbnailUrl"], asset["filmstrip"]["url"])
    content_types = [anonymous_client.get(url).mimetype for url in urls]

    assert content_types == ["video/mp4", "image/jpeg", "image/jpeg"]


def test_peak_is_known_before_transcription(client, shoot_id, clip_content, run_next_task):
    asset_id = upload_asset(client, shoot_id, clip_content, kind="take", isKept=False)

    run_next_task()

    asset = client.get(f"/assets/{asset_id}").json
    assert asset["audioPeakDb"] == pytest.approx(-18, abs=4)
    assert (asset["isSilent"], asset["speechState"]) == (False, "pending")


def test_transcript_does_not_wait_for_the_proxy(
    client, shoot_id, clip_content, fake_recognizer, run_next_task
):
    upload_asset(client, shoot_id, clip_content)

    run_next_task()
    run_next_task()

    shoot = client.get(f"/shoots/{shoot_id}").json
    assert (shoot["status"], shoot["assets"][0]["proxyUrl"]) == ("editable", None)


def test_silent_take_is_reported(ingest_asset, tmp_path):
    assert ingest_asset(generate_clip(tmp_path, "anullsrc"), kind="take")["isSilent"] is True


def test_footage_without_speech_is_usable(ingest_asset, fake_recognizer):
    fake_recognizer.text = ""

    asset = ingest_asset()

    assert (asset["speechState"], asset["isUsable"]) == ("no_speech", True)


def test_recognizer_gets_the_script_and_brand_name(client, shoot_id, ingest_asset, fake_recognizer):
    client.put("/brand", json={"name": "Rye & Rise"})
    client.put(f"/shoots/{shoot_id}", json={"script": "Hello there."})

    ingest_asset()

    assert fake_recognizer.calls == [("Hello there.", ["Rye & Rise"])]


def test_broll_is_not_transcribed(ingest_asset, fake_recognizer):
    asset = ingest_asset(role="broll")

    assert (asset["isUsable"], fake_recognizer.calls) == (True, [])


def test_content_decides_the_kind(ingest_asset, photo_content):
    asset = ingest_asset(photo_content, kind="video", mime="video/mp4")

    assert (asset["kind"], asset["mime"], asset["state"]) == ("photo", "image/png", "ready")


@pytest.mark.parametrize("url_name", ["sourceUrl", "proxyUrl", "thumbnailUrl"])
def test_photo_keeps_its_transparency(ingest_asset, photo_content, anonymous_client, url_name):
    asset = ingest_asset(photo_content, kind="photo")

    image = Image.open(BytesIO(anonymous_client.get(asset[url_name]).data))

    assert image.getpixel((0, 0))[3] == 128


def test_gif_keeps_its_animation_beside_its_first_frame(ingest_asset, anonymous_client):
    gif = BytesIO()
    first_frame, second_frame = (Image.new("RGB", (32, 32), color) for color in ("red", "blue"))
    first_frame.save(gif, "GIF", save_all=True, append_images=[second_frame], duration=100)

    asset = ingest_asset(gif.getvalue(), kind="photo", mime="image/gif", role="broll")

    assert anonymous_client.get(asset["sourceUrl"]).data == gif.getvalue()
    assert anonymous_client.get(asset["proxyUrl"]).mimetype == "image/jpeg"


def test_unreadable_file_fails_with_its_cause(ingest_asset):
    asset = ingest_asset(b"#EXTM3U\nsegment.ts\n")

    assert (asset["state"], asset["isRetryable"], asset["sourceUrl"]) == ("failed", False, None)
    assert "playlist" in asset["error"]


def test_sweep_recovers_a_lost_message(
    client, shoot_id, photo_content, services, queued_tasks, run_queued_tasks
):
    asset_id = upload_asset(client, shoot_id, photo_content)
    queued_tasks.clear()

    services.clock.advance_time(timedelta(minutes=1))
    sweep_ingest_jobs()
    run_queued_tasks()

    assert client.get(f"/assets/{asset_id}").json["state"] == "ready"


def test_retry_recovers_from_a_storage_outage(
    client, shoot_id, photo_content, services, queued_tasks, run_queued_tasks, monkeypatch
):
    asset_id = upload_asset(client, shoot_id, photo_content)
    task, args = queued_tasks[0]
    with monkeypatch.context() as outage:
        outage.setattr(services.storage, "download_file", Mock(side_effect=ConnectionError))
        for _ in range(MAX_ATTEMPT_COUNT):
            with pytest.raises(ConnectionError):
                task(*args)
            advance_clock(minutes=1)
        run_queued_tasks()
    assert client.get(f"/assets/{asset_id}").json["isRetryable"] is True

    client.post(f"/assets/{asset_id}/retry")
    run_queued_tasks()

    assert client.get(f"/assets/{asset_id}").json["state"] == "ready"


def test_asset_deleted_during_its_ingest_stays_deleted(
    client, shoot_id, clip_content, run_queued_tasks, monkeypatch
):
    asset_id = upload_asset(client, shoot_id, clip_content)

    def delete_asset(*_):
        client.delete(f"/assets/{asset_id}")
        return []

    monkeypatch.setattr("takelark.assets.ingest.transcribe_file", delete_asset)
    run_queued_tasks()

    assert client.get(f"/shoots/{shoot_id}").json["assets"] == []


def test_ingest_leaves_no_scratch_files(ingest_asset, settings):
    ingest_asset()

    assert list(settings.scratch_directory.glob("job-*")) == []


def test_ingest_announces_the_transcript(emitted_events, ingest_asset, owner, shoot_id):
    ingest_asset()

    assert (str(owner.id), "change", {"queryKey": ["transcript", shoot_id]}) in emitted_events


class TestMainDurationLimit:
    @pytest.fixture(autouse=True)
    def allow_one_clip(self, monkeypatch):
        monkeypatch.setattr("takelark.assets.service.MAX_MAIN_DURATION_MS", 3000)

    def test_footage_past_the_limit_fails(self, ingest_asset):
        ingest_asset()

        assert "60 minutes" in ingest_asset()["error"]

    def test_refused_footage_can_become_broll(self, client, ingest_asset):
        ingest_asset()

        response = client.patch(f"/assets/{ingest_asset()['id']}", json={"role": "broll"})

        assert response.json["state"] == "ready"

    def test_take_cannot_be_restored_past_the_limit(self, client, ingest_asset):
        archived_id = ingest_asset()["id"]
        client.patch(f"/assets/{archived_id}", json={"isArchived": True})
        ingest_asset()

        response = client.patch(f"/assets/{archived_id}", json={"isArchived": False})

        assert response.json["code"] == "too_much_footage"
