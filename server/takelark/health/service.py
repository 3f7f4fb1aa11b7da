"""Checks the servers that the API depends on."""

import logging

from redis import Redis
from sqlalchemy import text

from takelark.database import db
from takelark.services import get_services, get_settings
from takelark.settings import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


def list_unavailable_dependencies() -> list[str]:
    checks = {"database": _check_database, "redis": _check_redis, "storage": _check_storage}
    names = []
    for name, check in checks.items():
        try:
            check()
        except Exception as error:
            logger.warning("Readiness check failed for dependency=%s: %r", name, error)
            names.append(name)
    return names


def _check_database() -> None:
    """Fail for a database that was never migrated too."""
    db.session.execute(text("SELECT version_num FROM alembic_version"))


def _check_redis() -> None:
    with Redis.from_url(get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as client:
        client.ping()


def _check_storage() -> None:
    get_services().storage.list_files("readiness/")
