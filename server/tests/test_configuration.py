import re

import pytest

from dev.settings import REPOSITORY_DIRECTORY, DevSettings
from takelark.integrations.receipts.app_store import AppStoreSettings
from takelark.integrations.receipts.google_play import GooglePlaySettings
from takelark.integrations.writing.factory import LlmSettings
from takelark.release import ReleaseSettings, load_configuration

SETTING_NAMES = {
    name.upper()
    for settings_class in (ReleaseSettings, LlmSettings, AppStoreSettings, GooglePlaySettings)
    for name in settings_class.model_fields
}
REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "a-secret-key-of-at-least-32-characters",
    "PUBLIC_URL": "https://api.example.com",
    "FONT_DIRECTORY": str(DevSettings().font_directory),
    "SCRATCH_DIRECTORY": "scratch",
    "S3_BUCKET": "takelark",
    "S3_ACCESS_KEY_ID": "access-key",
    "S3_SECRET_ACCESS_KEY": "secret-key",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_SENDER": "hello@example.com",
}


@pytest.fixture(autouse=True)
def minimal_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in SETTING_NAMES:
        monkeypatch.delenv(name, raising=False)
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        load_configuration()
    return exit_info.value.code


def test_optional_services_are_absent_by_default():
    _, services = load_configuration()

    assert services.script_writer is None
    assert (services.receipt_verifiers, services.publishers) == ({}, {})


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(name, monkeypatch):
    monkeypatch.delenv(name)

    assert get_exit_message() == f"Takelark cannot start: {name} is not set"


def test_empty_settings_are_named_together(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "")
    monkeypatch.setenv("SMTP_HOST", "")

    assert get_exit_message().endswith("SECRET_KEY is not set; SMTP_HOST is not set")


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("DATABASE_URL", "localhost:5432", "DATABASE_URL is invalid"),
        ("PUBLIC_URL", "https://api.example.com/", "PUBLIC_URL is invalid"),
        ("S3_ENDPOINT_URL", "files.example.com", "S3_ENDPOINT_URL is invalid"),
        ("SMTP_PORT", "smtp", "SMTP_PORT is invalid"),
        ("FONT_DIRECTORY", ".", "FONT_DIRECTORY=. has no font"),
        ("SCRATCH_DIRECTORY", f"{__file__}/scratch", "is not a writable directory"),
        ("SPEECH_MODEL_DIRECTORY", ".", "SPEECH_MODEL_DIRECTORY=."),
        ("PATH", ".", "PATH has no ffmpeg"),
        ("LLM_BASE_URL", "http://127.0.0.1/v1", "LLM_MODEL"),
        ("TIKTOK_CLIENT_ID", "client", "TIKTOK_CLIENT_SECRET"),
        ("APP_STORE_BUNDLE_ID", "com.takelark.app", "APP_STORE_KEY_ID is not set"),
        ("GOOGLE_PLAY_PACKAGE_NAME", "com.takelark.app", "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"),
    ],
)
def test_faulty_setting_is_named_in_one_line(name, value, expected_text, monkeypatch):
    monkeypatch.setenv(name, value)

    (line,) = get_exit_message().splitlines()

    assert expected_text in line


def test_invalid_secret_is_not_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short-a-secret")

    assert "too-short-a-secret" not in get_exit_message()


@pytest.mark.parametrize("file_name", [".env.example", "docs/configuration.md"])
def test_every_setting_is_documented(file_name):
    words = re.findall(r"\w+", (REPOSITORY_DIRECTORY / file_name).read_text())

    assert SETTING_NAMES - set(words) == set()
