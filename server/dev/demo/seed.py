"""Creates the demo account through the HTTP API, so its footage takes the real pipeline."""

import json
import mimetypes
import uuid
from pathlib import Path
from typing import Any

from flask.testing import FlaskClient

from dev.entry import app, celery
from takelark.accounts.service import get_or_create_user
from takelark.accounts.sessions import create_session_token
from takelark.billing.ledger import grant_pack_credits
from takelark.database import db

DEMO_EMAIL = "demo@example.com"
DEMO_CREDIT_COUNT = 40
CONTENT = json.loads((Path(__file__).parent / "content.json").read_text())
MEDIA_DIRECTORY = Path(__file__).parent / "media"


def call_api(client: FlaskClient, method: str, path: str, **options: Any) -> Any:
    response = client.open(path, method=method, **options)
    if response.status_code >= 400:
        raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
    return response.get_json(silent=True)


def upload_asset(client: FlaskClient, file_name: str, fields: dict[str, object]) -> str:
    asset_id = str(uuid.uuid4())
    data = (MEDIA_DIRECTORY / file_name).read_bytes()
    body = {
        "id": asset_id,
        "fileName": file_name,
        "mime": mimetypes.guess_type(file_name)[0],
        "sizeBytes": len(data),
        "isKept": True,
        **fields,
    }
    [part] = call_api(client, "POST", "/assets", json=body)["parts"]
    call_api(client, "PUT", part["url"], data=data)
    call_api(client, "POST", f"/assets/{asset_id}/complete")
    return asset_id


def create_shoot(client: FlaskClient) -> None:
    shoot_id = str(uuid.uuid4())
    body = {
        "title": CONTENT["title"],
        "script": "\n".join(CONTENT["scriptLines"]),
        "shotList": CONTENT["shotList"],
    }
    call_api(client, "PUT", f"/shoots/{shoot_id}", json=body)
    upload_asset(client, "take.mp4", {"shootId": shoot_id, "kind": "take", "role": "main"})
    broll_fields = {"shootId": shoot_id, "kind": "video", "role": "broll"}
    upload_asset(client, "loaf.mp4", {**broll_fields, "shotIndex": 1})
    upload_asset(client, "oven.mp4", {**broll_fields, "shotIndex": 2})


def create_brand(client: FlaskClient) -> None:
    logo_id = upload_asset(client, "logo.png", {"shootId": None, "kind": "photo", "role": "logo"})
    call_api(client, "PUT", "/brand", json={**CONTENT["brand"], "logoAssetId": logo_id})


def main() -> None:
    # No worker is running yet, so each job runs inside the request that enqueues it.
    celery.conf.task_always_eager = True
    client = app.test_client()
    with app.app_context():
        user_id = get_or_create_user(DEMO_EMAIL).id
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user_id)}"
        db.session.commit()
    if call_api(client, "GET", "/brand")["brand"] is None:
        print("Preparing the demo account...", flush=True)
        create_shoot(client)
        create_brand(client)
        with app.app_context():
            grant_pack_credits(user_id, DEMO_CREDIT_COUNT)
            db.session.commit()
    call_api(client, "DELETE", "/auth/session")
    print(f"Demo account: sign in as {DEMO_EMAIL}. The code is printed here.")


if __name__ == "__main__":
    main()
