"""Outgoing mail."""

from typing import Protocol

from flask_mail import Mail, Message
from pydantic import SecretStr

from takelark.settings import EnvironmentSettings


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


class SmtpMailer:
    def __init__(self, mail: Mail) -> None:
        self._mail = mail

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        self._mail.send(Message(subject, recipients=[recipient], body=body))
