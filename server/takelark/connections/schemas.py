import uuid
from datetime import datetime

from pydantic import Field

from takelark.connections.models import AccountStatus
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.limits import PlatformLimits
from takelark.schemas import Schema, Text


class SocialAccountResponse(Schema):
    id: uuid.UUID
    handle: str
    status: AccountStatus
    expires_at: datetime | None
    is_expiring: bool


class ConnectionResponse(Schema):
    """One platform, connected or not."""

    platform: Platform
    is_available: bool
    limits: PlatformLimits
    account: SocialAccountResponse | None


class ConnectionListResponse(Schema):
    items: list[ConnectionResponse]


class StartConnectionRequest(Schema):
    platform: Platform


class StartConnectionResponse(Schema):
    authorization_url: str


class CompleteConnectionRequest(Schema):
    token: Text = Field(max_length=10_000)
    remote_id: Text | None = Field(default=None, max_length=200)


class AccountChoice(Schema):
    remote_id: str
    handle: str


class CompleteConnectionResponse(Schema):
    """`choices` is empty once the account is connected."""

    choices: list[AccountChoice]
