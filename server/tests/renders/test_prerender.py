import os
import uuid
from datetime import timedelta
from unittest.mock import Mock

import pytest

from takelark.renders.chunks import StoredChunkCache
from takelark.renders.tasks import sweep_chunks
from tests.fixtures.renders import build_clip_timeline, count_spent_credits, post_render
from tests.fixtures.shoots import list_stored_paths


@pytest.fixture
def request_prerender(client, shoot_id, exportable_timeline):
    return lambda timeline=exportable_timeline: client.post(
        f"/shoots/{shoot_id}/prerender", json={"timeline": timeline}
    )


@pytest.fixture
def fake_prerenderer(monkeypatch):
    prerenderer = Mock()
    monkeypatch.setattr("takelark.renders.rendering.prerender_timeline", prerenderer)
    return prerenderer


@pytest.fixture
def list_chunk_names(settings):
    return lambda: sorted(
        path.name for path in list_stored_paths(settings) if "chunks" in path.parts
    )


def test_prerender_is_free(owner, request_prerender, run_queued_tasks, list_chunk_names):
    request_prerender()
    run_queued_tasks()

    assert list_chunk_names() != []
    assert count_spent_credits(owner) == 0


def test_export_after_a_prerender_downloads_only_chunks(
    client, shoot_id, ingest_asset, request_prerender, run_queued_tasks, services, monkeypatch
):
    timeline = build_clip_timeline(ingest_asset()["id"])
    request_prerender(timeline)
    run_queued_tasks()
    download_file = Mock(wraps=services.storage.download_file)
    monkeypatch.setattr(services.storage, "download_file", download_file)

    render_id = post_render(client, shoot_id, timeline).json["id"]
    run_queued_tasks()

    assert client.get(f"/renders/{render_id}").json["state"] == "done"
    assert {call.args[0].split("/")[2] for call in download_file.call_args_list} == {"chunks"}


def test_newer_timeline_replaces_a_queued_prerender(
    exportable_asset_id, request_prerender, run_queued_tasks, fake_prerenderer
):
    request_prerender()
    request_prerender(build_clip_timeline(exportable_asset_id, frame_count=9))

    run_queued_tasks()

    assert [call.args[0].frame_count for call in fake_prerenderer.call_args_list] == [9]


def test_export_cancels_a_running_prerender(
    client, shoot_id, exportable_timeline, request_prerender, run_next_task, fake_prerenderer
):
    cancel_states = []

    def start_export(*_, should_cancel):
        cancel_states.append(should_cancel())
        post_render(client, shoot_id, exportable_timeline)
        cancel_states.append(should_cancel())

    fake_prerenderer.side_effect = start_export
    request_prerender()
    run_next_task()

    assert cancel_states == [False, True]


def test_repeated_timeline_is_prerendered_once(
    request_prerender, run_queued_tasks, fake_prerenderer
):
    for _ in range(2):
        request_prerender()
        run_queued_tasks()

    assert fake_prerenderer.call_count == 1


def test_prerender_is_capped_for_each_account(client, other_client, shoot_id):
    path = f"/shoots/{shoot_id}/prerender"
    for _ in range(120):
        client.post(path, json={})

    assert client.post(path, json={}).status_code == 429
    assert other_client.post(path, json={}).status_code == 422


@pytest.mark.parametrize(("idle_days", "is_kept"), [(13, True), (15, False)])
def test_idle_chunks_expire(
    request_prerender, run_queued_tasks, services, list_chunk_names, idle_days, is_kept
):
    request_prerender()
    run_queued_tasks()

    services.clock.advance_time(timedelta(days=idle_days))
    sweep_chunks()

    assert bool(list_chunk_names()) is is_kept


class TestEviction:
    USER_ID = uuid.uuid4()
    SHOOT_ID = uuid.uuid4()

    @pytest.fixture(autouse=True)
    def store_three_chunks_in_room_for_two(self, services, settings, tmp_path, monkeypatch):
        monkeypatch.setattr("takelark.renders.chunks.MAX_ACCOUNT_CACHE_BYTES", 200)
        (tmp_path / "chunk").write_bytes(bytes(100))
        cache = StoredChunkCache(services.storage, self.USER_ID, self.SHOOT_ID)
        for key in "123":
            cache.store_chunk(key, tmp_path / "chunk")
        for path in list_stored_paths(settings):
            os.utime(path, (0, int(path.name)))

    def test_oldest_chunk_of_any_shoot_is_evicted(self, services, list_chunk_names):
        StoredChunkCache(services.storage, self.USER_ID, uuid.uuid4()).evict_chunks()

        assert list_chunk_names() == ["2", "3"]

    def test_chunk_that_the_job_used_is_kept(self, services, list_chunk_names):
        cache = StoredChunkCache(services.storage, self.USER_ID, self.SHOOT_ID)
        cache.has_chunk("1")

        cache.evict_chunks()

        assert list_chunk_names() == ["1", "3"]

    def test_chunk_evicted_by_another_job_is_a_miss(self, services, tmp_path):
        cache = StoredChunkCache(services.storage, self.USER_ID, self.SHOOT_ID)

        StoredChunkCache(services.storage, self.USER_ID, self.SHOOT_ID).evict_chunks()

        assert cache.fetch_chunk("1", tmp_path / "output") is False

    def test_another_account_sees_no_chunk(self, services):
        assert not StoredChunkCache(services.storage, uuid.uuid4(), self.SHOOT_ID).has_chunk("1")
