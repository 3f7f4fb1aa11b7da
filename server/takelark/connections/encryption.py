"""Encrypts the secrets that must be read back, with a key derived from SECRET_KEY."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from takelark.services import get_settings


def encrypt_text(text: str) -> str:
    return _create_cipher().encrypt(text.encode()).decode()


def decrypt_text(ciphertext: str) -> str | None:
    """Return None if `ciphertext` is malformed or was encrypted under another SECRET_KEY."""
    try:
        return _create_cipher().decrypt(ciphertext.encode()).decode()
    except InvalidToken:
        return None


def _create_cipher() -> Fernet:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    key = HKDF(SHA256(), length=32, salt=None, info=b"social-tokens").derive(secret_key)
    return Fernet(urlsafe_b64encode(key))
