import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, ClientMixin, TokenMixin
from sqlalchemy import JSON, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from takelark.database import OwnedRecord, Record

# The only scope. It covers every tool.
SCOPE = "plan"
CODE_CHALLENGE_METHOD = "S256"


class Assistant(StrEnum):
    CLAUDE = auto()
    CHATGPT = auto()
    # Any program that takes its redirect on a loopback address.
    DESKTOP = auto()


ASSISTANT_NAMES = {
    Assistant.CLAUDE: "Claude",
    Assistant.CHATGPT: "ChatGPT",
    Assistant.DESKTOP: "Desktop assistant",
}


class ConnectorCode(OwnedRecord):
    """The code that the owner types on the consent page. Using it deletes the row."""

    __tablename__ = "connector_codes"
    __table_args__ = (UniqueConstraint("user_id"),)

    code_hash: Mapped[str] = mapped_column(unique=True)


class AssistantLink(OwnedRecord):
    """One consent. Its tokens work until it is revoked."""

    __tablename__ = "assistant_links"

    client: Mapped[Assistant]
    client_id: Mapped[str]
    last_used_at: Mapped[datetime | None]
    is_revoked: Mapped[bool] = mapped_column(default=False)

    @property
    def name(self) -> str:
        return ASSISTANT_NAMES[self.client]


class AuthorizationCode(OwnedRecord, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(unique=True)
    client_id: Mapped[str]
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    code_challenge_method = CODE_CHALLENGE_METHOD
    # Set by the exchange, so that a second exchange can revoke the first.
    link_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("assistant_links.id", ondelete="CASCADE"), index=True
    )

    link: Mapped[AssistantLink | None] = relationship()

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return SCOPE


class AssistantToken(Record, TokenMixin):
    """An access token and the refresh token that was issued with it."""

    __tablename__ = "assistant_tokens"

    link_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("assistant_links.id", ondelete="CASCADE"), index=True
    )
    access_token_hash: Mapped[str] = mapped_column(unique=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # When the refresh token was first used.
    rotated_at: Mapped[datetime | None]

    link: Mapped[AssistantLink] = relationship(lazy="joined")

    def check_client(self, client: ClientMixin) -> bool:
        return self.link.client_id == client.get_client_id()

    def get_scope(self) -> str:
        return SCOPE


class ToolCall(OwnedRecord):
    """The result of a create tool, which a repeat of its idempotency key gets back."""

    __tablename__ = "tool_calls"
    __table_args__ = (UniqueConstraint("user_id", "tool_name", "idempotency_key"),)

    tool_name: Mapped[str]
    idempotency_key: Mapped[str]
    arguments_hash: Mapped[str]
    result: Mapped[dict[str, Any]] = mapped_column(JSON)
