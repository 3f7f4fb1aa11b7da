"""File storage in a local directory, with the part rules and signed URLs of S3."""

import shutil
import time
import uuid
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Any, cast

from apiflask import APIBlueprint, abort
from flask import Response, request, send_file
from itsdangerous import BadSignature, URLSafeSerializer

from dev.settings import DevSettings
from takelark.integrations.storage import (
    DOWNLOAD_URL_LIFETIME_SECONDS,
    DOWNLOAD_URL_REUSE_SECONDS,
    MIN_PART_SIZE_BYTES,
    PART_URL_LIFETIME_SECONDS,
    InvalidPartsError,
    MissingFileError,
    MissingUploadError,
    StoredFile,
    StoredPart,
)
from takelark.services import get_services

PART_SUFFIX = ".part"

blueprint = APIBlueprint("local_storage", __name__, url_prefix="/dev/files", enable_openapi=False)


class LocalStorage:
    """Keeps the parts of an upload in a directory beside the file that they will become."""

    def __init__(self, settings: DevSettings) -> None:
        self._directory = settings.data_directory / "files"
        self._temporary_directory = settings.data_directory / "incomplete_files"
        self._base_url = f"{settings.public_url}{blueprint.url_prefix}"
        self._serializer = URLSafeSerializer(settings.secret_key.get_secret_value(), "storage")

    def create_upload(self, key: str) -> str:
        upload_id = uuid.uuid4().hex
        (self._directory / f"{key}.{upload_id}").mkdir(parents=True)
        return upload_id

    def sign_part_url(self, key: str, upload_id: str, part_number: int, size_bytes: int) -> str:
        return self._sign_url(
            key,
            method="PUT",
            expires_at=int(time.time()) + PART_URL_LIFETIME_SECONDS,
            upload_id=upload_id,
            part_number=part_number,
            size_bytes=size_bytes,
        )

    def list_parts(self, key: str, upload_id: str) -> list[StoredPart]:
        parts = map(_describe_part, self._get_upload_directory(key, upload_id).iterdir())
        return sorted(parts, key=lambda part: part.part_number)

    def complete_upload(self, key: str, upload_id: str, parts: Sequence[StoredPart]) -> None:
        upload_directory = self._get_upload_directory(key, upload_id)
        if list(parts) != [part for part in self.list_parts(key, upload_id) if part in parts]:
            raise InvalidPartsError(f"parts={parts} are not received parts in ascending order")
        if any(part.size_bytes < MIN_PART_SIZE_BYTES for part in parts[:-1]):
            raise InvalidPartsError(f"A part before the last is under {MIN_PART_SIZE_BYTES} bytes")
        with self._write_atomically(self._directory / key) as path, path.open("wb") as output:
            for part in parts:
                output.write((upload_directory / f"{part.part_number}{PART_SUFFIX}").read_bytes())
        shutil.rmtree(upload_directory)

    def sign_download_url(self, key: str) -> str:
        signed_at = int(time.time() // DOWNLOAD_URL_REUSE_SECONDS) * DOWNLOAD_URL_REUSE_SECONDS
        expires_at = signed_at + DOWNLOAD_URL_LIFETIME_SECONDS
        return self._sign_url(key, method="GET", expires_at=expires_at)

    def upload_file(self, source_path: Path, key: str) -> None:
        with self._write_atomically(self._directory / key) as path:
            shutil.copyfile(source_path, path)

    def download_file(self, key: str, output_path: Path) -> None:
        shutil.copyfile(self._get_file_path(key), output_path)

    def read_range(self, key: str, start_byte: int, length_bytes: int) -> bytes:
        with self._get_file_path(key).open("rb") as stored_file:
            stored_file.seek(start_byte)
            return stored_file.read(length_bytes)

    def list_files(self, prefix: str) -> list[StoredFile]:
        return [
            StoredFile(
                path.relative_to(self._directory).as_posix(),
                path.stat().st_size,
                datetime.fromtimestamp(path.stat().st_mtime, UTC),
            )
            for path in sorted((self._directory / prefix).rglob("*"))
            if path.is_file() and path.suffix != PART_SUFFIX
        ]

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._directory / prefix)

    def serve_file(self, key: str) -> Response:
        self._verify_signature(key, "GET")
        return send_file(self._get_file_path(key), max_age=DOWNLOAD_URL_REUSE_SECONDS)

    def receive_part(self, key: str) -> Response:
        claims = self._verify_signature(key, "PUT")
        if request.content_length != claims["size_bytes"]:
            abort(403)
        request.max_content_length = claims["size_bytes"]
        upload_directory = self._get_upload_directory(key, claims["upload_id"])
        part_path = upload_directory / f"{claims['part_number']}{PART_SUFFIX}"
        with self._write_atomically(part_path) as path:
            path.write_bytes(request.get_data())
        return Response(headers={"ETag": _describe_part(part_path).etag})

    def _sign_url(self, key: str, **claims: object) -> str:
        return f"{self._base_url}/{key}?signature={self._serializer.dumps({'key': key, **claims})}"

    def _verify_signature(self, key: str, method: str) -> dict[str, Any]:
        try:
            claims: dict[str, Any] = self._serializer.loads(request.args.get("signature", ""))
        except BadSignature:
            abort(403)
        if (claims["key"], claims["method"]) != (key, method) or claims["expires_at"] < time.time():
            abort(403)
        return claims

    def _get_file_path(self, key: str) -> Path:
        path = self._directory / key
        if not path.is_file():
            raise MissingFileError(f"key={key}")
        return path

    def _get_upload_directory(self, key: str, upload_id: str) -> Path:
        upload_directory = self._directory / f"{key}.{upload_id}"
        if not upload_directory.is_dir():
            raise MissingUploadError(f"upload_id={upload_id}")
        return upload_directory

    @contextmanager
    def _write_atomically(self, output_path: Path) -> Iterator[Path]:
        self._temporary_directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self._temporary_directory / uuid.uuid4().hex
        try:
            yield temporary_path
            output_path.parent.mkdir(parents=True, exist_ok=True)
            temporary_path.replace(output_path)
        finally:
            temporary_path.unlink(missing_ok=True)


def _describe_part(path: Path) -> StoredPart:
    status = path.stat()
    return StoredPart(int(path.stem), status.st_size, f'"{status.st_ino}-{status.st_mtime_ns}"')


@blueprint.get("/<path:key>")
def get_file(key: str) -> Response:
    return cast(LocalStorage, get_services().storage).serve_file(key)


@blueprint.put("/<path:key>")
def put_part(key: str) -> Response:
    return cast(LocalStorage, get_services().storage).receive_part(key)


@blueprint.errorhandler(MissingFileError)
@blueprint.errorhandler(MissingUploadError)
def respond_not_found(_error: Exception) -> Response:
    return Response(status=404)
