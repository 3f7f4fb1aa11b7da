"""Each job is stopped at the request that would store its result, and its worker is killed."""

import json
import os
import signal
import subprocess
from functools import partial

import pytest
import requests

from takelark.files.tasks import sweep_files
from takelark.jobs import MAX_ATTEMPT_COUNT, RETRIES_EXHAUSTED_MESSAGE
from tests.release.processes import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.release

CHUNK_UPLOAD = rb"^PUT \S+/chunks/"
VIDEO_UPLOAD = rb"^PUT \S+/video\.mp4"


@pytest.fixture
def fill_scratch_disk(deployment, clip_content):
    """Restarts the media worker on a disk that the clip fills, so FFmpeg's output gets ENOSPC."""
    unshare_command = ["unshare", "--map-root-user", "--mount", "sh", "-c"]
    mount_script = f'mount -t tmpfs -o size={len(clip_content)} tmpfs "$0" && exec "$@"'
    command_prefix = [*unshare_command, mount_script, deployment.scratch_directory]
    if subprocess.run([*command_prefix, "true"]).returncode != 0:
        pytest.skip("This machine does not allow a private mount namespace")
    yield lambda: deployment.processes["media"].restart(command_prefix)
    deployment.processes["media"].restart()


def test_ingest_finishes_after_its_worker_is_killed(account, photo_content, deployment):
    with deployment.storage_proxy.pause_at(rb"^PUT \S+/thumbnail") as upload:
        asset_id = account.upload_asset(photo_content, kind="photo")
        upload.wait_until_reached()
        deployment.processes["probe"].restart()
    deployment.skip_retry_delay()

    asset = account.wait_for_result(f"/assets/{asset_id}")

    assert asset["state"] == "ready"
    assert requests.get(asset["thumbnailUrl"]).content.startswith(b"\x89PNG")


def test_transcription_finishes_after_its_worker_is_killed(account, clip_content, deployment):
    with deployment.database_proxy.pause_at(rb"UPDATE assets SET words") as update:
        asset_id = account.upload_asset(clip_content)
        update.wait_until_reached()
        deployment.processes["media"].restart()
    deployment.skip_retry_delay()

    asset = account.wait_for_result(f"/assets/{asset_id}")

    assert (asset["state"], asset["isUsable"]) == ("ready", True)


def test_render_finishes_after_its_worker_is_killed(account, clip_id, deployment):
    with deployment.storage_proxy.pause_at(CHUNK_UPLOAD) as upload:
        render_id = account.start_export(clip_id)
        upload.wait_until_reached()
        deployment.processes["media"].restart()
    deployment.skip_retry_delay()

    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"
    assert account.list_credit_changes() == [("render", -2)]


def test_render_that_always_kills_its_process_is_refunded_once(account, clip_id, deployment):
    with deployment.storage_proxy.pause_at(VIDEO_UPLOAD):
        render_id = account.start_export(clip_id)
        for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
            text = f"id={render_id} started attempt={attempt_number}"
            record = json.loads(deployment.processes["media"].wait_for_line(text))
            os.kill(record["process_id"], signal.SIGKILL)

    render = account.wait_for_result(f"/renders/{render_id}")

    assert (render["state"], render["error"]) == ("failed", RETRIES_EXHAUSTED_MESSAGE)
    assert account.list_credit_changes() == [("render", -2), ("charge_refund", 2)]


def test_terminated_worker_finishes_its_render_before_it_exits(account, clip_id, deployment):
    worker = deployment.processes["media"]
    with deployment.storage_proxy.pause_at(VIDEO_UPLOAD) as upload:
        render_id = account.start_export(clip_id)
        upload.wait_until_reached()
        worker.popen.terminate()
        worker.wait_for_line("Warm shutdown")
    worker.popen.wait(TIMEOUT_SECONDS)

    state = account.call_api("GET", f"/renders/{render_id}")["state"]
    worker.start()

    assert state == "done"


def test_scratch_files_of_a_killed_worker_are_removed(account, clip_id, deployment):
    with deployment.storage_proxy.pause_at(CHUNK_UPLOAD) as upload:
        account.start_export(clip_id)
        upload.wait_until_reached()
        deployment.processes["media"].restart()
    assert any(deployment.scratch_directory.iterdir())
    account.call_api("DELETE", f"/shoots/{account.shoot_id}")

    def sweep_scratch_directory():
        deployment.send_periodic_task(sweep_files)
        return not any(deployment.scratch_directory.iterdir())

    assert wait_until(sweep_scratch_directory)


def test_render_on_a_full_disk_is_refunded_once(account, clip_id, deployment, fill_scratch_disk):
    fill_scratch_disk()
    render_id = account.start_export(clip_id)
    deployment.processes["media"].wait_for_line(render_id, "No space left on device")

    def retry_render():
        deployment.skip_retry_delay()
        return account.find_result(f"/renders/{render_id}")

    render = wait_until(retry_render)

    assert (render["state"], render["error"]) == ("failed", RETRIES_EXHAUSTED_MESSAGE)
    assert account.list_credit_changes() == [("render", -2), ("charge_refund", 2)]


def test_ingest_finishes_once_the_disk_has_space(
    account, clip_content, deployment, fill_scratch_disk
):
    fill_scratch_disk()
    asset_id = account.upload_asset(clip_content, role="broll")
    query = "SELECT id::text FROM ingest_jobs WHERE asset_id = %s AND step = 'proxy'"
    [(job_id,)] = wait_until(partial(deployment.execute_sql, query, asset_id))
    deployment.processes["media"].wait_for_line(job_id, "No space left on device")

    deployment.processes["media"].restart()
    deployment.skip_retry_delay()

    assert account.wait_for_result(f"/assets/{asset_id}")["state"] == "ready"
