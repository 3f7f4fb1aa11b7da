import random

import pytest
import requests

from takelark.assets.uploads import PART_SIZE_BYTES
from tests.release.account import Account, build_export_request
from tests.release.dependencies import BUCKET
from tests.release.processes import suspend_process

pytestmark = pytest.mark.release


def test_jobs_that_redis_lost_in_a_restart_finish(account, clip_id, clip_content, deployment):
    deployment.processes["media"].kill()
    render_id = account.start_export(clip_id)
    asset_id = account.upload_asset(clip_content)

    deployment.redis.restart()
    deployment.processes["media"].start()

    # Nothing skips the delay here, so this also shows that beat and the workers reconnect.
    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"
    assert account.wait_for_result(f"/assets/{asset_id}")["state"] == "ready"
    assert account.list_credit_changes() == [("render", -2)]


def test_export_requested_while_redis_is_down_finishes(account, clip_id, deployment):
    with deployment.stop_redis():
        render_id = account.start_export(clip_id)
    deployment.skip_retry_delay()

    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"


def test_export_requested_while_redis_is_unresponsive_finishes(account, clip_id, deployment):
    with suspend_process(deployment.redis.popen.pid):
        render_id = account.start_export(clip_id)
    deployment.skip_retry_delay()

    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"


def test_code_requested_while_smtp_is_down_arrives(deployment):
    account = Account(deployment)
    with deployment.smtp_proxy.drop_connections():
        account.request_code()
        deployment.processes["outbound"].wait_for_line("send_sign_in_code", "raised unexpected")

    account.verify_mailed_code()

    assert account.call_api("GET", "/account")["email"] == account.email


@pytest.mark.parametrize("proxy_name", ["database_proxy", "storage_proxy"])
def test_render_finishes_after_an_outage(proxy_name, account, clip_id, deployment):
    with deployment.storage_proxy.pause_at(rb"^PUT \S+/video\.mp4") as upload:
        render_id = account.start_export(clip_id)
        upload.wait_until_reached()
        with getattr(deployment, proxy_name).drop_connections():
            upload.release()
            deployment.processes["media"].wait_for_line(f"id={render_id} was interrupted")
    deployment.skip_retry_delay()

    render = account.wait_for_result(f"/renders/{render_id}")

    assert len(requests.get(render["videoUrl"]).content) == render["sizeBytes"]
    assert account.list_credit_changes() == [("render", -2)]


def test_export_refused_without_postgresql_succeeds_on_retry(account, clip_id, deployment):
    request = ("POST", f"/shoots/{account.shoot_id}/renders", build_export_request(clip_id))
    with deployment.database_proxy.drop_connections():
        refusal = account.send_request(*request)

    render_id = account.call_api(*request)["id"]

    assert (refusal.status_code, refusal.json()["code"]) == (503, "service_unavailable")
    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"
    assert account.list_credit_changes() == [("render", -2)]


def test_upload_resumes_after_a_storage_outage(account, deployment):
    content = random.Random(0).randbytes(PART_SIZE_BYTES + 1000)
    upload = account.start_upload(content)
    account.send_part(upload, upload["parts"][0], content)
    with deployment.storage_proxy.drop_connections():
        refusal = account.send_request("POST", f"/assets/{upload['asset']['id']}/complete")

    account.upload_asset(content, id=upload["asset"]["id"])

    assert refusal.status_code == 503
    stored_file = deployment.storage.get_object(Bucket=BUCKET, Key=upload["storageKey"])
    assert stored_file["Body"].read() == content


@pytest.mark.parametrize("name", ["database", "redis", "storage"])
def test_outage_fails_readiness_and_not_health(name, deployment):
    start_outage = {
        "database": deployment.database_proxy.drop_connections,
        "redis": deployment.stop_redis,
        "storage": deployment.storage_proxy.drop_connections,
    }[name]

    with start_outage():
        readiness = deployment.fetch_readiness()
        health = requests.get(f"{deployment.url}/health")

    assert (readiness.status_code, readiness.json()["message"]) == (503, f"Unavailable: {name}")
    assert health.status_code == 200
