"""Real phone video and photos, through the upload routes and the probe job."""

import json

from tests.fixtures.shoots import upload_asset

COMPARED_FIELD_NAMES = ("kind", "width", "height", "hasAlpha")


def test_sample_files_match_their_manifest(
    client, shoot_id, sample_data_directory, run_next_task, queued_tasks
):
    media_directory = sample_data_directory / "media"
    for entry in json.loads((media_directory / "manifest.json").read_text())["files"]:
        asset_id = upload_asset(client, shoot_id, (media_directory / entry["file"]).read_bytes())
        run_next_task()
        queued_tasks.clear()

        asset = client.get(f"/assets/{asset_id}").json
        if "undecodable" in entry["file"]:
            assert (asset["state"], asset["isRetryable"]) == ("failed", False)
        else:
            for name in COMPARED_FIELD_NAMES:
                assert asset[name] == entry[name], f"{name} of {entry['file']}"
