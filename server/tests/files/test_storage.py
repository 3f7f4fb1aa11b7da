"""The contract of Storage, run against the development stand-in and against boto3 on moto."""

import time
import uuid
from dataclasses import replace

import boto3
import pytest
import requests
from moto.server import ThreadedMotoServer

from takelark.integrations.s3 import S3Settings, S3Storage
from takelark.integrations.storage import (
    DOWNLOAD_URL_LIFETIME_SECONDS,
    MIN_PART_SIZE_BYTES,
    InvalidPartsError,
    MissingFileError,
    MissingUploadError,
)

KEY = "users/a/video.mp4"
CONTENT = "0123456789"

# moto accepts any signature.
checks_signatures = pytest.mark.parametrize("backend", ["local"], indirect=True)


@pytest.fixture(scope="module")
def moto_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(params=["local", "s3"])
def backend(request):
    return request.param


@pytest.fixture
def storage(backend, services, moto_url):
    if backend == "local":
        return services.storage
    bucket = uuid.uuid4().hex
    boto3.client(
        "s3", "us-east-1", endpoint_url=moto_url, aws_access_key_id="a", aws_secret_access_key="b"
    ).create_bucket(Bucket=bucket)
    return S3Storage(
        S3Settings(
            s3_bucket=bucket,
            s3_endpoint_url=moto_url,
            s3_access_key_id="a",
            s3_secret_access_key="b",
        )
    )


@pytest.fixture
def http_client(backend, anonymous_client):
    return anonymous_client if backend == "local" else requests


@pytest.fixture
def store_file(storage, tmp_path):
    path = tmp_path / "source"
    path.write_text(CONTENT)
    return lambda key=KEY: storage.upload_file(path, key)


@pytest.fixture
def upload_id(storage):
    return storage.create_upload(KEY)


@pytest.fixture
def send_part(storage, http_client, upload_id):
    def put_part(part_number, content):
        url = storage.sign_part_url(KEY, upload_id, part_number, len(content))
        assert http_client.put(url, data=content).status_code == 200

    return put_part


def test_parts_sent_in_any_order_are_joined_by_number(storage, upload_id, send_part, tmp_path):
    first_part = bytes(MIN_PART_SIZE_BYTES)
    send_part(2, b"end")
    send_part(1, first_part)

    storage.complete_upload(KEY, upload_id, storage.list_parts(KEY, upload_id))

    storage.download_file(KEY, tmp_path / "output")
    assert (tmp_path / "output").read_bytes() == first_part + b"end"


def test_resent_part_replaces_the_first(storage, upload_id, send_part):
    send_part(1, b"first attempt")
    send_part(1, b"second")

    assert [part.size_bytes for part in storage.list_parts(KEY, upload_id)] == [6]


def test_small_part_before_the_last_is_refused(storage, upload_id, send_part):
    send_part(1, b"small")
    send_part(2, b"end")

    with pytest.raises(InvalidPartsError):
        storage.complete_upload(KEY, upload_id, storage.list_parts(KEY, upload_id))


def test_wrong_etag_is_refused(storage, upload_id, send_part):
    send_part(1, b"content")
    (part,) = storage.list_parts(KEY, upload_id)

    with pytest.raises(InvalidPartsError):
        storage.complete_upload(KEY, upload_id, [replace(part, etag='"wrong"')])


def test_unfinished_upload_is_not_listed_as_a_file(storage, send_part):
    send_part(1, b"content")

    assert storage.list_files("users/a/") == []


def test_deleting_a_prefix_aborts_its_uploads(storage, upload_id):
    storage.delete_prefix("users/a/")

    with pytest.raises(MissingUploadError):
        storage.list_parts(KEY, upload_id)


def test_deleting_a_prefix_keeps_other_files(storage, store_file):
    store_file("users/a/nested/video.mp4")
    store_file("users/ab/video.mp4")

    storage.delete_prefix("users/a/")

    assert [file.key for file in storage.list_files("users/")] == ["users/ab/video.mp4"]


def test_file_can_be_deleted_twice(storage, store_file):
    store_file()

    storage.delete_file(KEY)
    storage.delete_file(KEY)

    assert storage.list_files("users/") == []


def test_download_of_a_missing_file_raises(storage, tmp_path):
    with pytest.raises(MissingFileError):
        storage.download_file(KEY, tmp_path / "output")


@pytest.mark.parametrize(("start_byte", "expected"), [(2, b"2345"), (8, b"89")])
def test_range_is_read_up_to_the_end_of_the_file(storage, store_file, start_byte, expected):
    store_file()

    assert storage.read_range(KEY, start_byte, 4) == expected


def test_download_url_serves_a_byte_range(storage, store_file, http_client):
    store_file()

    response = http_client.get(storage.sign_download_url(KEY), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.text) == (206, "234")
    assert response.headers["Content-Type"] == "video/mp4"


def test_download_url_is_reused(storage, monkeypatch):
    monkeypatch.setattr(time, "time", lambda: 0)
    first_url = storage.sign_download_url(KEY)

    monkeypatch.setattr(time, "time", lambda: 3600)

    assert storage.sign_download_url(KEY) == first_url


@checks_signatures
def test_signature_is_valid_for_one_key(storage, store_file, http_client):
    store_file("users/b/video.mp4")

    url = storage.sign_download_url(KEY).replace("users/a", "users/b")

    assert http_client.get(url).status_code == 403


@checks_signatures
def test_expired_url_is_refused(storage, store_file, http_client, monkeypatch):
    store_file()
    url = storage.sign_download_url(KEY)
    expired_at = time.time() + DOWNLOAD_URL_LIFETIME_SECONDS + 1

    monkeypatch.setattr(time, "time", lambda: expired_at)

    assert http_client.get(url).status_code == 403


@checks_signatures
def test_part_of_another_size_is_refused(storage, upload_id, http_client):
    url = storage.sign_part_url(KEY, upload_id, part_number=1, size_bytes=3)

    assert http_client.put(url, data=b"too long").status_code == 403
