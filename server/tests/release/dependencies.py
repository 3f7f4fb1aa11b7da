"""The servers that a release needs, each private to the test run."""

import os
from contextlib import closing, contextmanager
from threading import Thread

import boto3
import psycopg2
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from werkzeug.serving import make_server

from dev.database import create_database
from dev.settings import DevSettings
from takelark.database import parse_database_url
from tests.fixtures.writing import FakeModel
from tests.release.processes import Process, find_free_port, wait_until

BUCKET = "takelark"
ACCESS_KEY_ID = "release-test"
SECRET_ACCESS_KEY = "release-test-storage-secret"


@contextmanager
def open_empty_database():
    """Yield a connection to a new database on the development PostgreSQL server."""
    dev_url = parse_database_url(DevSettings().database_url)
    url = dev_url.set(drivername="postgresql", database=f"{dev_url.database}_release")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url, should_reset=True)
    with closing(psycopg2.connect(database_url)) as connection:
        connection.autocommit = True
        yield connection


def get_database_address(connection):
    host, port = connection.info.host, connection.info.port
    return f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)


@contextmanager
def run_model_server():
    """Yield a chat-completions server. Its `app` is a FakeModel."""
    server = make_server("127.0.0.1", 0, FakeModel(), threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield server
    finally:
        server.shutdown()


def create_redis_process(directory, port):
    """It has no persistence, so a restart loses every queued message."""
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Process(command, directory)


@contextmanager
def run_seaweedfs(directory, port):
    """Yield an S3 client, once the bucket accepts files."""
    port_options = ["s3.port.grpc"]
    for name in ("master", "volume", "filer"):
        port_options += [f"{name}.port", f"{name}.port.grpc"]
    command = [
        *("weed", "-logtostderr", "server", "-s3", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-dir=."),
        *(f"-s3.port={port}", "-s3.port.iceberg=0", "-master.telemetry=false"),
        *("-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"),
        *("-master.volumeSizeLimitMB=64", "-volume.max=32", "-volume.minFreeSpace=0"),
        *(f"-{option}={find_free_port()}" for option in port_options),
    ]
    keys = {"AWS_ACCESS_KEY_ID": ACCESS_KEY_ID, "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY}
    client = boto3.client(
        "s3",
        endpoint_url=f"http://127.0.0.1:{port}",
        region_name="us-east-1",
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
        config=Config(retries={"total_max_attempts": 1}),
    )
    with Process(command, directory, {"PATH": os.environ["PATH"], **keys}):
        errors = (BotoCoreError, ClientError)
        wait_until(lambda: client.create_bucket(Bucket=BUCKET), errors)
        wait_until(lambda: client.put_object(Bucket=BUCKET, Key="ready", Body=bytes(9999)), errors)
        yield client
