import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from flask import Flask
from flask_mail import Mail

from takelark.integrations.mail import SmtpMailer, SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_controller():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


def test_smtp_mailer_delivers_text_as_written(smtp_controller):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_controller.port,
        smtp_use_tls=False,
        mail_sender="hello@example.com",
    )
    app = Flask(__name__)
    app.config.update(settings.to_flask_config())

    with app.app_context():
        SmtpMailer(Mail(app)).send_message("baker@example.com", "“Café” 🥖", "It’s ready.")

    (message,) = smtp_controller.handler.messages
    assert (message["To"], message["Subject"]) == ("baker@example.com", "“Café” 🥖")
    assert message.get_content().strip() == "It’s ready."
