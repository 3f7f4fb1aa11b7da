import hmac

from takelark.services import get_settings


def hash_secret(secret: str) -> str:
    """Return a keyed hash. Codes and tokens are looked up by value, which a salt would prevent."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"assistant:{secret}".encode(), "sha256").hexdigest()
