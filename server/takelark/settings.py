"""Server settings, read from environment variables of the same names."""

from pathlib import Path

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

REDIS_TIMEOUT_SECONDS = 2


class EnvironmentSettings(BaseSettings):
    """Base of every settings class. Validation errors omit the values, which may be secrets."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    """Settings of the application itself. Each integration declares its own."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    # Prefixes every Redis key and channel, so that several servers can share one Redis.
    redis_namespace: str = "takelark"
    secret_key: SecretStr = Field(min_length=32)
    # The API's origin as phones, platforms and assistants reach it, without a trailing slash.
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    font_directory: DirectoryPath
    scratch_directory: Path
    signup_credits: int = Field(default=5, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4)
    # Number of reverse proxies whose X-Forwarded-* headers are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    terms_url: str | None = None
    privacy_url: str | None = None
