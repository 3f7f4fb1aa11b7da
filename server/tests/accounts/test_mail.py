import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from flask import Flask
from flask_mail import Mail

from takelark.integrations.mail import SmtpMailer, SmtpSettings
from tests.fixtures.smtp import run_smtp_server


def send_message(server, **fields):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=server.port, mail_sender="hello@example.com", **fields
    )
    app = Flask(__name__)
    app.config.update(settings.to_flask_config())
    Mail(app)
    with app.app_context():
        SmtpMailer().send_message("baker@example.com", "“Café” 🥖", "It’s ready.")


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"takelark", b"password"))


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1, followed by its key."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -subj /CN=test"
        " -addext subjectAltName=IP:127.0.0.1"
    )
    certificate = subprocess.check_output(command.split(), cwd=tmp_path)
    path = tmp_path / "certificate.pem"
    path.write_bytes(certificate + (tmp_path / "key.pem").read_bytes())
    return path


@pytest.fixture
def tls_server(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    options = {"tls_context": context, "auth_required": True, "authenticator": check_login}
    with run_smtp_server(**options) as server:
        yield server


def test_text_is_delivered_as_written():
    with run_smtp_server() as server:
        send_message(server, smtp_use_tls=False)

    (message,) = server.handler.messages
    assert (message["To"], message["Subject"]) == ("baker@example.com", "“Café” 🥖")
    assert message.get_content().strip() == "It’s ready."


def test_mailer_logs_in_over_tls(tls_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_message(tls_server, smtp_username="takelark", smtp_password="password")

    assert len(tls_server.handler.messages) == 1


def test_untrusted_certificate_is_refused(tls_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message(tls_server, smtp_username="takelark", smtp_password="password")
