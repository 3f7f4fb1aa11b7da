"""The application factory."""

import logging
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask.json.provider import DefaultJSONProvider
from flask_migrate import Migrate
from flask_socketio import SocketIO, join_room
from werkzeug.middleware.proxy_fix import ProxyFix

from takelark.accounts.sessions import find_session
from takelark.database import db, parse_database_url
from takelark.errors import OUTAGE_ERROR_CLASSES, ErrorResponse, format_error, format_outage_error
from takelark.features import BLUEPRINTS, SCHEDULE
from takelark.queues import create_celery
from takelark.rate_limits import limiter
from takelark.services import Services
from takelark.settings import REDIS_TIMEOUT_SECONDS, Settings

MAX_BODY_BYTES = 5 * 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Raise ValueError for too deep a document too, so that Flask answers it with 400."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("takelark", title="Takelark API", version="1.0.0", docs_path=None)
    app.json = JsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.extensions["celery"] = create_celery(app, settings, SCHEDULE)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    _configure_errors(app)
    _configure_sockets(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def _configure_errors(app: APIFlask) -> None:
    """Answer every error with ErrorResponse, and document it as each route's default response."""
    app.error_processor(format_error)
    for error_class in OUTAGE_ERROR_CLASSES:
        app.register_error_handler(error_class, format_outage_error)
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_add_error_responses)


def _add_error_responses(spec: Any) -> Any:
    schemas = spec.setdefault("components", {}).setdefault("schemas", {})
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"description": "Error", "content": content}
    return spec


def _configure_sockets(app: APIFlask, settings: Settings) -> None:
    options: dict[str, Any] = {
        "async_mode": "threading",
        "message_queue": settings.redis_url,
        "channel": f"{settings.redis_namespace}:events",
        # Without long polling, several API processes need no sticky sessions.
        "transports": ["websocket"],
        # The token authenticates a socket. No cookie does, so its origin does not matter.
        "cors_allowed_origins": "*",
        # Their default loggers add a second handler.
        "logger": logging.getLogger("socketio"),
        "engineio_logger": logging.getLogger("engineio"),
    }
    SocketIO(app, **options).on_event("connect", _join_session_room)
    # One thread keeps the events in order.
    app.extensions["event_executor"] = ThreadPoolExecutor(max_workers=1)


def _join_session_room(auth: object = None) -> bool:
    session = find_session(str(auth.get("token"))) if isinstance(auth, dict) else None
    if session is None:
        return False
    join_room(str(session.id))
    return True
