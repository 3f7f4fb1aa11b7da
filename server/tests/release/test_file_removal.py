import pytest

from takelark.assets.tasks import delete_abandoned_assets
from takelark.files.tasks import sweep_files
from tests.release.processes import wait_until

pytestmark = pytest.mark.release


@pytest.fixture
def sweep_until_empty(account, deployment):
    def sweep_storage():
        deployment.send_periodic_task(sweep_files)
        return deployment.list_stored_keys(account.user_id) == []

    return lambda: wait_until(sweep_storage)


def test_files_of_a_deleted_shoot_are_removed(account, clip_id, deployment, sweep_until_empty):
    account.wait_for_result(f"/renders/{account.start_export(clip_id)}")
    directory_names = {key.split("/")[2] for key in deployment.list_stored_keys(account.user_id)}
    assert directory_names == {"assets", "chunks", "renders"}

    account.call_api("DELETE", f"/shoots/{account.shoot_id}")

    assert sweep_until_empty()


def test_parts_of_an_abandoned_upload_are_removed(account, deployment, sweep_until_empty):
    upload = account.start_upload(b"footage")
    account.send_part(upload, upload["parts"][0], b"footage")
    assert deployment.list_stored_keys(account.user_id) == [upload["storageKey"]]

    statement = "UPDATE assets SET upload_resumed_at = now() - interval '8 days' WHERE id = %s"
    deployment.execute_sql(statement, upload["asset"]["id"])
    deployment.send_periodic_task(delete_abandoned_assets)

    assert sweep_until_empty()
