"""Development defaults. An environment variable overrides each of them."""

from pathlib import Path

from pydantic import DirectoryPath, SecretStr

from takelark.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


class DevSettings(Settings):
    database_url: str = "postgresql:///takelark_dev"
    redis_url: str = "redis://localhost:6379"
    redis_namespace: str = "takelark_dev"
    secret_key: SecretStr = SecretStr("development-only-key-of-32-or-more-bytes")
    public_url: str = "http://localhost:8000"
    font_directory: DirectoryPath = REPOSITORY_DIRECTORY / "node_modules" / "@expo-google-fonts"
    scratch_directory: Path = REPOSITORY_DIRECTORY / ".data" / "scratch"
    bcrypt_rounds: int = 4
    terms_url: str | None = "https://example.com/terms"
    privacy_url: str | None = "https://example.com/privacy"
    # Holds the stored files and the state of the other stand-ins.
    data_directory: Path = REPOSITORY_DIRECTORY / ".data" / "dev"
