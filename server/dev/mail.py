"""A mailer that prints each message and keeps it for tests to read."""

import json
from pathlib import Path


class ConsoleMailer:
    def __init__(self, outbox_path: Path) -> None:
        self._outbox_path = outbox_path

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)
        message = {"recipient": recipient, "subject": subject, "body": body}
        self._outbox_path.parent.mkdir(parents=True, exist_ok=True)
        with self._outbox_path.open("a") as outbox:
            outbox.write(json.dumps(message) + "\n")

    def list_messages(self, recipient: str) -> list[dict[str, str]]:
        if not self._outbox_path.exists():
            return []
        messages = map(json.loads, self._outbox_path.read_text().splitlines())
        return [message for message in messages if message["recipient"] == recipient]
