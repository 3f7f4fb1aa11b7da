"""Every process of the Procfile, with a proxy in front of PostgreSQL and of storage."""

import os
import shlex
import subprocess
import sys
from contextlib import contextmanager

import requests
from celery import Celery
from sqlalchemy import URL

from dev.settings import REPOSITORY_DIRECTORY, DevSettings
from takelark.assets.tasks import sweep_ingest_jobs
from takelark.queues import OUTBOUND_QUEUE
from takelark.renders.tasks import sweep_render_jobs
from tests.fixtures.smtp import run_smtp_server
from tests.release import dependencies
from tests.release.processes import Process, find_free_port, wait_until
from tests.release.proxy import TcpProxy

SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
REDIS_NAMESPACE = "release"
PYTHON_PROGRAMS = ("celery", "flask", "gunicorn")


def read_procfile():
    entries = (
        line.split(": ") for line in (SERVER_DIRECTORY / "Procfile").read_text().splitlines()
    )
    return {name: shlex.split(command) for name, command in entries}


def resolve_command(command):
    """Make the Python programs in `command` run in the interpreter under test."""
    index = next(index for index, word in enumerate(command) if word in PYTHON_PROGRAMS)
    interpreter = os.environ.get("RELEASE_PYTHON", sys.executable)
    return [*command[:index], interpreter, "-m", *command[index:]]


class Deployment:
    def __init__(self, stack, directory, base_environment):
        """Start everything in `directory`. Closing the ExitStack `stack` stops it."""
        api_port, redis_port, storage_port = (find_free_port() for _ in range(3))
        enter = stack.enter_context
        self.directory = directory
        self.scratch_directory = directory / "scratch"
        self.url = f"http://127.0.0.1:{api_port}"
        self.database = enter(dependencies.open_empty_database())
        self.database_proxy = enter(TcpProxy(dependencies.get_database_address(self.database)))
        self.redis = enter(dependencies.create_redis_process(directory, redis_port))
        self.storage = enter(dependencies.run_seaweedfs(directory, storage_port))
        self.storage_proxy = enter(TcpProxy(("127.0.0.1", storage_port)))
        self.smtp = enter(run_smtp_server())
        self.smtp_proxy = enter(TcpProxy(("127.0.0.1", self.smtp.port)))
        self.model_server = enter(dependencies.run_model_server())
        self.environment = base_environment | self._build_settings(api_port, redis_port)

        commands = read_procfile()
        migration = self.run_command(commands.pop("release"))
        assert migration.returncode == 0, migration.stderr
        self.processes = {
            name: enter(Process(resolve_command(command), directory, self.environment))
            for name, command in commands.items()
        }
        self.wait_until_ready()

    def run_command(self, command, **settings):
        options = {"cwd": self.directory, "env": self.environment | settings, "timeout": 120}
        return subprocess.run(resolve_command(command), capture_output=True, text=True, **options)

    def fetch_readiness(self):
        return requests.get(f"{self.url}/ready")

    def wait_until_ready(self):
        self.processes["web"].wait_for_line("Booting worker")
        wait_until(lambda: self.fetch_readiness().ok, [requests.ConnectionError])

    @contextmanager
    def stop_redis(self):
        self.redis.kill()
        try:
            yield
        finally:
            self.redis.start()
            self.wait_until_ready()

    def execute_sql(self, statement, *parameters):
        with self.database.cursor() as cursor:
            cursor.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def send_periodic_task(self, task):
        """Enqueue `task` as beat does, without waiting for its interval."""
        with Celery(broker=self.environment["REDIS_URL"], set_as_current=False) as celery:
            celery.conf.broker_transport_options = {"global_keyprefix": f"{REDIS_NAMESPACE}:"}
            with celery.connection_for_write() as connection:
                queue = getattr(task, "queue", OUTBOUND_QUEUE)
                celery.send_task(task.name, queue=queue, connection=connection)

    def skip_retry_delay(self):
        """Make every job due and run the sweeps, which beat would do within 30 seconds."""
        for table in ("ingest_jobs", "renders"):
            self.execute_sql(
                f"UPDATE {table} SET retry_at = NULL, enqueued_at = 'epoch'"
                f" WHERE id IN (SELECT id FROM {table} FOR UPDATE SKIP LOCKED)"
            )
        self.send_periodic_task(sweep_ingest_jobs)
        self.send_periodic_task(sweep_render_jobs)

    def list_stored_keys(self, user_id):
        """Return the keys of an account's files and unfinished uploads."""
        query = {"Bucket": dependencies.BUCKET, "Prefix": f"users/{user_id}/"}
        files = self.storage.list_objects_v2(**query).get("Contents", [])
        uploads = self.storage.list_multipart_uploads(**query).get("Uploads", [])
        return [entry["Key"] for entry in files + uploads]

    def _build_settings(self, api_port, redis_port):
        login = self.database.info
        database_url = URL.create(
            *("postgresql", login.user, login.password or None),
            *("127.0.0.1", self.database_proxy.port, login.dbname),
            # The proxy matches the text of statements.
            query={"sslmode": "disable"},
        )
        return {
            "PATH": os.environ["PATH"],
            "GUNICORN_CMD_ARGS": f"--bind 127.0.0.1:{api_port}",
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "REDIS_NAMESPACE": REDIS_NAMESPACE,
            "SECRET_KEY": "release-test-key-of-32-or-more-characters",
            "PUBLIC_URL": self.url,
            "FONT_DIRECTORY": str(DevSettings().font_directory),
            "SCRATCH_DIRECTORY": str(self.scratch_directory),
            "S3_BUCKET": dependencies.BUCKET,
            "S3_ACCESS_KEY_ID": dependencies.ACCESS_KEY_ID,
            "S3_SECRET_ACCESS_KEY": dependencies.SECRET_ACCESS_KEY,
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{self.storage_proxy.port}",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp_proxy.port),
            "SMTP_USE_TLS": "false",
            "MAIL_SENDER": "hello@example.com",
            "LLM_BASE_URL": f"http://127.0.0.1:{self.model_server.port}/v1",
            "LLM_MODEL": "test-model",
        }
