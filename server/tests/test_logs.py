import json
import logging
import uuid

import pytest
from flask import Flask

from takelark.logs import JsonFormatter, register_request_logging


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "takelark")
    caplog.handler.setFormatter(JsonFormatter())
    yield lambda: [json.loads(line) for line in caplog.text.splitlines()]
    caplog.handler.setFormatter(None)


@pytest.fixture
def logged_client():
    app = Flask(__name__)
    app.get("/shoots/<uuid:shoot_id>/<token>")(lambda **_: "")
    register_request_logging(app)
    return app.test_client()


def test_response_carries_the_request_id_of_its_log_record(logged_client, read_log):
    response = logged_client.get("/unknown")

    assert [record["request_id"] for record in read_log()] == [response.headers["X-Request-ID"]]


@pytest.mark.parametrize(
    ("request_id", "is_kept"), [("proxy-0123456789", True), ("a b c d e", False), ("a" * 65, False)]
)
def test_only_a_well_formed_request_id_is_kept(logged_client, request_id, is_kept):
    response = logged_client.get("/", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept


def test_logged_path_holds_only_record_ids(logged_client, read_log):
    shoot_id = uuid.uuid4()

    logged_client.get(f"/shoots/{shoot_id}/secret?code=secret")

    assert read_log()[0]["message"].startswith(f"GET /shoots/{shoot_id}/<token> status=200 ")


@pytest.mark.parametrize(
    "text",
    [
        "https://files.example.com/video.mp4?X-Amz-Expires=60&X-Amz-Signature=secret",
        "Max retries exceeded with url: /me?access_token=secret (Caused by a timeout)",
        "redis://:secret@redis.example.com:6379",
        "{'Authorization': 'Bearer secret'}",
        "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.secret",
    ],
)
def test_credential_in_an_exception_is_redacted(read_log, text):
    logging.getLogger("library").error("Request failed", exc_info=ConnectionError(text))

    (record,) = read_log()
    assert "[redacted]" in record["message"]
    assert "secret" not in record["message"]
