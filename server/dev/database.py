"""Creates the development and test databases. Usage: python -m dev.database [--reset]"""

import shutil
import sys

import redis
from flask_migrate import upgrade
from sqlalchemy import create_engine, text
from sqlalchemy.exc import OperationalError

from dev.factory import create_dev_app
from dev.settings import DevSettings
from takelark.database import parse_database_url


def create_database(database_url: str, *, should_reset: bool) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if should_reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    engine.dispose()


def clear_redis_namespace(settings: DevSettings) -> None:
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            client.delete(key)


def main() -> None:
    settings = DevSettings()
    should_reset = "--reset" in sys.argv
    try:
        redis.Redis.from_url(settings.redis_url).ping()
        create_database(settings.database_url, should_reset=should_reset)
    except redis.ConnectionError:
        sys.exit("Redis is not reachable. Start it, or set REDIS_URL.")
    except OperationalError:
        sys.exit("PostgreSQL is not reachable or refused the login. Start it, or set DATABASE_URL.")
    if should_reset:
        clear_redis_namespace(settings)
        shutil.rmtree(settings.data_directory, ignore_errors=True)
    with create_dev_app(settings).app_context():
        upgrade()


if __name__ == "__main__":
    main()
