import uuid
from datetime import datetime

from takelark.assistant.models import Assistant
from takelark.schemas import Schema


class ConnectorCodeResponse(Schema):
    """Only a hash is stored, so `code` cannot be read again."""

    id: uuid.UUID
    code: str
    lifetime_seconds: int


class AssistantLinkResponse(Schema):
    id: uuid.UUID
    client: Assistant
    name: str
    created_at: datetime
    last_used_at: datetime | None


class ConnectorResponse(Schema):
    """`unusedCodeId` is the id of the latest connector code, or null once that is used."""

    url: str
    unused_code_id: uuid.UUID | None
    links: list[AssistantLinkResponse]
