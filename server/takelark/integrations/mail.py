"""Outgoing mail."""

import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message
from pydantic import SecretStr

from takelark.settings import EnvironmentSettings

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_message(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str

    def to_flask_config(self) -> dict[str, object]:
        return {
            "MAIL_SERVER": self.smtp_host,
            "MAIL_PORT": self.smtp_port,
            "MAIL_USE_TLS": self.smtp_use_tls,
            "MAIL_USERNAME": self.smtp_username,
            "MAIL_PASSWORD": self.smtp_password.get_secret_value(),
            "MAIL_DEFAULT_SENDER": self.mail_sender,
        }


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    """Sends through the current application's Flask-Mail extension."""

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
