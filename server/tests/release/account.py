"""One account's calls to the release server, made over HTTP as the app makes them."""

import re
import uuid

import requests

from tests.fixtures.renders import build_clip_timeline
from tests.fixtures.shoots import build_asset_request
from tests.release.processes import TIMEOUT_SECONDS, wait_until


class Account:
    def __init__(self, deployment):
        self._deployment = deployment
        # Sent with every request, so that the log records of this account's jobs can be found.
        self.request_id = uuid.uuid4().hex
        self.email = f"{uuid.uuid4().hex}@example.com"
        self.shoot_id = str(uuid.uuid4())
        self.token = None

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}", "X-Request-ID": self.request_id}
        url = self._deployment.url + path
        return requests.request(method, url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)

    def call_api(self, method, path, body=None):
        response = self.send_request(method, path, body)
        assert response.ok, response.text
        return response.json() if response.content else None

    def request_code(self):
        self.call_api("POST", "/auth/code", {"email": self.email})

    def verify_mailed_code(self):
        messages = self._deployment.smtp.handler.messages
        (message,) = wait_until(lambda: [item for item in messages if item["To"] == self.email])
        self.code = re.search(r"\d{6}", message["Subject"])[0]
        session = self.call_api("POST", "/auth/verify", {"email": self.email, "code": self.code})
        self.token, self.user_id = session["token"], session["userId"]

    def save_shoot(self, **fields):
        return self.call_api("PUT", f"/shoots/{self.shoot_id}", fields)

    def start_upload(self, content, **fields):
        """Return the upload. The id of an existing asset resumes it."""
        body = build_asset_request(self.shoot_id, sizeBytes=len(content), **fields)
        return self.call_api("POST", "/assets", body)

    def send_part(self, upload, part, content):
        offset = (part["partNumber"] - 1) * upload["partSizeBytes"]
        requests.put(part["url"], content[offset : offset + part["sizeBytes"]]).raise_for_status()

    def upload_asset(self, content, **fields):
        upload = self.start_upload(content, **fields)
        for part in upload["parts"]:
            self.send_part(upload, part, content)
        return self.call_api("POST", f"/assets/{upload['asset']['id']}/complete")["id"]

    def start_export(self, asset_id, frame_count=6, **timeline_fields):
        body = build_export_request(asset_id, frame_count, **timeline_fields)
        return self.call_api("POST", f"/shoots/{self.shoot_id}/renders", body)["id"]

    def find_result(self, path):
        """Return the asset or job at `path` if its work has ended."""
        record = self.call_api("GET", path)
        return record if record["state"] in ("ready", "done", "failed") else None

    def wait_for_result(self, path):
        return wait_until(lambda: self.find_result(path))

    def list_credit_changes(self):
        """Return the ledger after the sign-up credits, oldest first, as (reason, delta)."""
        entries = self.call_api("GET", "/credits/history")["items"]
        return [(entry["reason"], entry["delta"]) for entry in reversed(entries)][1:]


def build_export_request(asset_id, frame_count=6, **timeline_fields):
    timeline = build_clip_timeline(asset_id, frame_count, **timeline_fields)
    return {"id": str(uuid.uuid4()), "editVersion": 0, "timeline": timeline}


def create_account(deployment):
    """Return a new, signed-in account with one empty shoot."""
    account = Account(deployment)
    account.request_code()
    account.verify_mailed_code()
    account.save_shoot(title="Morning bake")
    return account
