"""Builds the application with its development stand-ins."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import receipts, storage
from dev.clock import AdjustableClock
from dev.controls import create_controls_blueprint
from dev.mail import ConsoleMailer
from dev.platforms import factory as platforms
from dev.settings import DevSettings
from dev.writer.factory import create_dev_script_writer
from takelark.app import create_app
from takelark.services import Services


def create_dev_app(settings: DevSettings) -> APIFlask:
    clock = AdjustableClock(settings.data_directory / "clock_offset")
    mailer = ConsoleMailer(settings.data_directory / "outbox.jsonl")
    services = Services(
        clock=clock,
        mailer=mailer,
        storage=storage.LocalStorage(settings),
        script_writer=create_dev_script_writer(),
        receipt_verifiers=receipts.create_dev_receipt_verifiers(settings),
        publishers=platforms.create_dev_publishers(settings),
    )
    app = create_app(settings, services)
    app.register_blueprint(create_controls_blueprint(mailer, clock))
    app.register_blueprint(storage.blueprint)
    app.register_blueprint(receipts.blueprint)
    app.register_blueprint(platforms.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["ETag"], max_age=600)
    return app
