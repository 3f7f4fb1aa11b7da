"""File storage in a bucket of S3 or a compatible server."""

import mimetypes
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from functools import lru_cache
from pathlib import Path

import boto3
from botocore.config import Config
from botocore.exceptions import ClientError
from pydantic import Field, SecretStr

from takelark.integrations.storage import (
    DOWNLOAD_URL_LIFETIME_SECONDS,
    DOWNLOAD_URL_REUSE_SECONDS,
    PART_URL_LIFETIME_SECONDS,
    InvalidPartsError,
    MissingFileError,
    MissingUploadError,
    StoredFile,
    StoredPart,
)
from takelark.settings import EnvironmentSettings

MAX_CACHED_URL_COUNT = 20_000
ERROR_CLASSES_BY_CODE = {
    "404": MissingFileError,
    "NoSuchKey": MissingFileError,
    "NoSuchUpload": MissingUploadError,
    "EntityTooSmall": InvalidPartsError,
    "InvalidPart": InvalidPartsError,
    "InvalidPartOrder": InvalidPartsError,
}


class S3Settings(EnvironmentSettings):
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "us-east-1"
    # For a server other than AWS. URLs are signed for this address, so phones must reach it.
    s3_endpoint_url: str | None = Field(default=None, pattern=r"^https?://")


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                s3={"addressing_style": "path" if settings.s3_endpoint_url else "virtual"},
                # Some compatible servers refuse the checksums that boto3 adds by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
                connect_timeout=3,
                retries={"mode": "standard", "total_max_attempts": 3},
                max_pool_connections=50,
            ),
        )
        self._get_cached_url = lru_cache(MAX_CACHED_URL_COUNT)(self._create_download_url)

    def create_upload(self, key: str) -> str:
        response = self._client.create_multipart_upload(
            Bucket=self._bucket, Key=key, ContentType=_get_content_type(key)
        )
        return response["UploadId"]

    def sign_part_url(self, key: str, upload_id: str, part_number: int, size_bytes: int) -> str:
        parameters = {
            "Bucket": self._bucket,
            "Key": key,
            "UploadId": upload_id,
            "PartNumber": part_number,
            "ContentLength": size_bytes,
        }
        return self._client.generate_presigned_url(
            "upload_part", parameters, ExpiresIn=PART_URL_LIFETIME_SECONDS
        )

    def list_parts(self, key: str, upload_id: str) -> list[StoredPart]:
        pages = self._client.get_paginator("list_parts").paginate(
            Bucket=self._bucket, Key=key, UploadId=upload_id
        )
        with _translate_errors():
            entries = [entry for page in pages for entry in page.get("Parts", [])]
        # SeaweedFS lists a resent part twice. The later entry replaces the earlier one.
        entries.sort(key=lambda entry: (entry["PartNumber"], entry["LastModified"]))
        entries_by_number = {entry["PartNumber"]: entry for entry in entries}
        return [
            StoredPart(part_number, entry["Size"], entry["ETag"])
            for part_number, entry in entries_by_number.items()
        ]

    def complete_upload(self, key: str, upload_id: str, parts: Sequence[StoredPart]) -> None:
        with _translate_errors():
            self._client.complete_multipart_upload(
                Bucket=self._bucket,
                Key=key,
                UploadId=upload_id,
                MultipartUpload={
                    "Parts": [{"PartNumber": part.part_number, "ETag": part.etag} for part in parts]
                },
            )

    def sign_download_url(self, key: str) -> str:
        return self._get_cached_url(key, int(time.time() // DOWNLOAD_URL_REUSE_SECONDS))

    def upload_file(self, source_path: Path, key: str) -> None:
        self._client.upload_file(
            str(source_path), self._bucket, key, ExtraArgs={"ContentType": _get_content_type(key)}
        )

    def download_file(self, key: str, output_path: Path) -> None:
        with _translate_errors():
            self._client.download_file(self._bucket, key, str(output_path))

    def read_range(self, key: str, start_byte: int, length_bytes: int) -> bytes:
        byte_range = f"bytes={start_byte}-{start_byte + length_bytes - 1}"
        with _translate_errors():
            response = self._client.get_object(Bucket=self._bucket, Key=key, Range=byte_range)
        return response["Body"].read()

    def list_files(self, prefix: str) -> list[StoredFile]:
        paginator = self._client.get_paginator("list_objects_v2")
        return [
            StoredFile(entry["Key"], entry["Size"], entry["LastModified"])
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix)
            for entry in page.get("Contents", [])
        ]

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_prefix(self, prefix: str) -> None:
        paginator = self._client.get_paginator("list_multipart_uploads")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
            for upload in page.get("Uploads", []):
                self._abort_upload(upload["Key"], upload["UploadId"])
        # The batch call, delete_objects, always sends a checksum that some servers refuse.
        for stored_file in self.list_files(prefix):
            self.delete_file(stored_file.key)

    def _abort_upload(self, key: str, upload_id: str) -> None:
        with suppress(MissingUploadError), _translate_errors():
            self._client.abort_multipart_upload(Bucket=self._bucket, Key=key, UploadId=upload_id)

    def _create_download_url(self, key: str, _period_index: int) -> str:
        """`_period_index` is part of the cache key only."""
        return self._client.generate_presigned_url(
            "get_object",
            {"Bucket": self._bucket, "Key": key},
            ExpiresIn=DOWNLOAD_URL_LIFETIME_SECONDS,
        )


def _get_content_type(key: str) -> str:
    return mimetypes.guess_type(key)[0] or "application/octet-stream"


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        error_class = ERROR_CLASSES_BY_CODE.get(error.response["Error"]["Code"])
        if error_class is None:
            raise
        raise error_class(str(error)) from error
