"""The release log. Each record is a JSON line with a request id, and holds no credential."""

import json
import logging
import re
import time
import uuid
from datetime import UTC, datetime
from typing import Any, Literal

from celery import current_task
from celery.signals import before_task_publish, setup_logging
from flask import Flask, Response, g, has_request_context, request, request_started

from takelark.settings import EnvironmentSettings

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# Libraries put whole URLs and headers into their exception messages.
CREDENTIAL_PATTERNS = (
    re.compile(r"(?<=\?)[\w.%-]+=[^\s\"']*"),  # A query string.
    re.compile(r"(?<=://)[^\s/@]+(?=@)"),  # The login in a URL.
    re.compile(r"(?<=Bearer )[^\s\"']+"),
    re.compile(r"\beyJ[\w-]+\.[\w-]+\.[\w-]*"),  # A JSON Web Token.
)

logger = logging.getLogger(__name__)


class LogSettings(EnvironmentSettings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        message = super().format(record)
        for pattern in CREDENTIAL_PATTERNS:
            message = pattern.sub("[redacted]", message)
        return json.dumps(
            {
                "time": datetime.fromtimestamp(record.created, UTC).isoformat("T", "milliseconds"),
                "level": record.levelname,
                "logger": record.name,
                "process_id": record.process,
                "request_id": get_request_id(),
                "message": message,
            }
        )


def configure_logging(settings: LogSettings) -> None:
    """Log to standard error. Libraries log only warnings, since their detail can hold secrets."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("takelark").setLevel(settings.log_level)
    # Celery replaces the root handlers unless this signal has a receiver.
    setup_logging.connect(lambda **_: None, weak=False)
    before_task_publish.connect(_add_request_id_header)


def register_request_logging(app: Flask) -> None:
    request_started.connect(_start_request, app)
    app.after_request(_finish_request)


def get_request_id() -> str | None:
    """Return the id of the current request, or of the request that enqueued the current task."""
    if has_request_context():
        return getattr(g, "request_id", None)
    if current_task:
        return getattr(current_task.request, "request_id", None) or current_task.request.id
    return None


def _add_request_id_header(headers: dict[str, Any], **_: Any) -> None:
    headers["request_id"] = get_request_id()


def _start_request(_app: Flask) -> None:
    proposed_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proposed_id if REQUEST_ID_PATTERN.fullmatch(proposed_id) else uuid.uuid4().hex
    g.request_start_seconds = time.monotonic()


def _finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "%s %s status=%d duration_ms=%.0f",
        request.method,
        _describe_path(),
        response.status_code,
        (time.monotonic() - g.request_start_seconds) * 1000,
    )
    return response


def _describe_path() -> str:
    """Return the route with only its record ids filled in, since another part can be a token."""
    path = request.url_rule.rule if request.url_rule else "<unmatched>"
    for name, value in (request.view_args or {}).items():
        path = path.replace(f"<uuid:{name}>", str(value))
    return path
