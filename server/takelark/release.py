"""Builds the application with its real services, from the environment."""

import os
import shutil
import sys
from contextlib import suppress
from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from typing import get_args

from apiflask import APIFlask
from flask_mail import Mail
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from takelark.app import create_app
from takelark.brands.schemas import FontFamily
from takelark.integrations.mail import SmtpMailer, SmtpSettings
from takelark.integrations.publishers.factory import PublisherSettings, create_publishers
from takelark.integrations.receipts.factory import create_receipt_verifiers
from takelark.integrations.s3 import S3Settings, S3Storage
from takelark.integrations.writing.factory import create_script_writer
from takelark.logs import LogSettings, configure_logging, register_request_logging
from takelark.services import Services
from takelark.settings import Settings
from takelark.speech.configured_model import SpeechModelError, check_speech_model
from takelark.speech.settings import SpeechSettings

REQUIRED_PROGRAMS = ("ffmpeg", "ffprobe", "fc-list")


class ReleaseSettings(
    LogSettings, PublisherSettings, SpeechSettings, SmtpSettings, S3Settings, Settings
):
    """One class, so that one error names every missing setting."""


def create_release_app() -> APIFlask:
    settings, services = load_configuration()
    configure_logging(settings)
    app = create_app(settings, services)
    app.config.update(settings.to_flask_config())
    Mail(app)
    register_request_logging(app)
    return app


def load_configuration() -> tuple[ReleaseSettings, Services]:
    """Read and check the environment. Exit with one line that names each faulty setting."""
    try:
        settings = ReleaseSettings()
        services = _create_services(settings)
        _check_programs()
        _check_font_directory(settings.font_directory)
        _check_scratch_directory(settings.scratch_directory)
        check_speech_model(settings)
    except ValidationError as error:
        sys.exit(f"Takelark cannot start: {'; '.join(map(_describe_error, error.errors()))}")
    except (SpeechModelError, ValueError) as error:
        sys.exit(f"Takelark cannot start: {error}")
    return settings, services


def _create_services(settings: ReleaseSettings) -> Services:
    return Services(
        clock=partial(datetime.now, UTC),
        mailer=SmtpMailer(),
        storage=S3Storage(settings),
        script_writer=create_script_writer(),
        receipt_verifiers=create_receipt_verifiers(),
        publishers=create_publishers(settings),
    )


def _describe_error(error: ErrorDetails) -> str:
    message = error["msg"].removeprefix("Value error, ")
    if not error["loc"]:
        return message
    name = str(error["loc"][0]).upper()
    return f"{name} is not set" if error["type"] == "missing" else f"{name} is invalid ({message})"


def _check_programs() -> None:
    for program in REQUIRED_PROGRAMS:
        if shutil.which(program) is None:
            raise ValueError(f"PATH has no {program}")


def _check_font_directory(font_directory: Path) -> None:
    stored_families = {path.name.partition("_")[0] for path in font_directory.rglob("*.ttf")}
    for family in get_args(FontFamily):
        if family.replace(" ", "") not in stored_families:
            raise ValueError(f"FONT_DIRECTORY={font_directory} has no font of the {family} family")


def _check_scratch_directory(scratch_directory: Path) -> None:
    with suppress(OSError):
        scratch_directory.mkdir(parents=True, exist_ok=True)
    if not (scratch_directory.is_dir() and os.access(scratch_directory, os.W_OK)):
        raise ValueError(f"SCRATCH_DIRECTORY={scratch_directory} is not a writable directory")
