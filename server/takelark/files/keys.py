"""The layout of storage keys. Deleting a prefix deletes all that a record owns."""

import uuid

from takelark.services import get_services


def get_account_prefix(user_id: uuid.UUID) -> str:
    return f"users/{user_id}/"


def get_asset_prefix(user_id: uuid.UUID, directory_id: uuid.UUID) -> str:
    return f"{get_account_prefix(user_id)}assets/{directory_id}/"


def get_render_prefix(user_id: uuid.UUID, directory_id: uuid.UUID) -> str:
    return f"{get_account_prefix(user_id)}renders/{directory_id}/"


def get_account_chunks_prefix(user_id: uuid.UUID) -> str:
    return f"{get_account_prefix(user_id)}chunks/"


def get_shoot_chunks_prefix(user_id: uuid.UUID, shoot_id: uuid.UUID) -> str:
    return f"{get_account_chunks_prefix(user_id)}{shoot_id}/"


def sign_optional_url(key: str | None) -> str | None:
    return None if key is None else get_services().storage.sign_download_url(key)
