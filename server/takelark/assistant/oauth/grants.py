"""Authlib's grants on this database. Authlib's "user" is an account's id. The caller commits."""

import uuid
from datetime import timedelta
from typing import Any

from authlib.oauth2 import OAuth2Error, OAuth2Request
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, RefreshTokenGrant
from sqlalchemy import select

from takelark.assistant.hashing import hash_secret
from takelark.assistant.links import (
    add_token,
    find_refresh_token,
    publish_connector_change,
    revoke_link,
)
from takelark.assistant.models import AssistantLink, AssistantToken, AuthorizationCode
from takelark.assistant.oauth.clients import OAuthClient
from takelark.assistant.oauth.metadata import CLIENT_AUTH_METHODS
from takelark.assistant.oauth.redirects import identify_assistant
from takelark.assistant.urls import get_connector_url
from takelark.database import db
from takelark.events import publish_notice
from takelark.services import get_current_time

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=1)
# Parallel and retried refreshes present the same token within this period.
ROTATION_OVERLAP = timedelta(seconds=30)

Request = OAuth2Request[OAuthClient, uuid.UUID]


class InvalidTargetError(OAuth2Error):
    error = "invalid_target"


def check_resource(request: Request) -> None:
    """Refuse a request for any other audience, so that every token is one for the connector."""
    for resource in request.payload.datalist.get("resource", []):
        if resource != get_connector_url():
            raise InvalidTargetError(f"'resource' must be {get_connector_url()}.")


class CodeGrant(AuthorizationCodeGrant[OAuthClient, uuid.UUID, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = CLIENT_AUTH_METHODS

    def validate_authorization_request_payload(self, redirect_uri: str) -> None:
        super().validate_authorization_request_payload(redirect_uri)
        check_resource(self.request)

    def validate_token_request(self) -> None:
        check_resource(self.request)
        super().validate_token_request()

    def save_authorization_code(self, code: str, request: Request) -> None:
        db.session.add(
            AuthorizationCode(
                user_id=request.user,
                code_hash=hash_secret(code),
                client_id=request.client.client_id,
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
            )
        )

    def query_authorization_code(self, code: str, client: OAuthClient) -> AuthorizationCode | None:
        record = db.session.scalar(
            select(AuthorizationCode)
            .filter_by(code_hash=hash_secret(code), client_id=client.client_id)
            .where(AuthorizationCode.created_at > get_current_time() - AUTHORIZATION_CODE_LIFETIME)
            .with_for_update()
        )
        if record and record.link:
            # A code that arrives twice may have been stolen.
            revoke_link(record.link)
            return None
        return record

    def authenticate_user(self, authorization_code: AuthorizationCode) -> uuid.UUID:
        return authorization_code.user_id

    def save_token(self, token: dict[str, Any]) -> None:
        authorization_code = self.request.authorization_code
        link = AssistantLink(
            user_id=authorization_code.user_id,
            client=identify_assistant(authorization_code.redirect_uri),
            client_id=authorization_code.client_id,
        )
        authorization_code.link = link
        add_token(link, token["access_token"], token["refresh_token"])
        db.session.commit()
        publish_connector_change(link.user_id)
        publish_notice(link.user_id, f"{link.name} is connected", "/connections")

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        """The row stays, and its link marks it as used."""


class RefreshGrant(RefreshTokenGrant[OAuthClient, uuid.UUID, AssistantToken]):
    TOKEN_ENDPOINT_AUTH_METHODS = CLIENT_AUTH_METHODS
    INCLUDE_NEW_REFRESH_TOKEN = True

    def validate_token_request(self) -> None:
        check_resource(self.request)
        super().validate_token_request()

    def authenticate_refresh_token(self, refresh_token: str) -> AssistantToken | None:
        token = find_refresh_token(refresh_token)
        if token and token.rotated_at and get_current_time() - token.rotated_at > ROTATION_OVERLAP:
            # A token that arrives after its replacement may have been stolen.
            revoke_link(token.link)
            return None
        return token

    def authenticate_user(self, refresh_token: AssistantToken) -> uuid.UUID:
        return refresh_token.link.user_id

    def save_token(self, token: dict[str, Any]) -> None:
        add_token(self.request.refresh_token.link, token["access_token"], token["refresh_token"])

    def revoke_old_credential(self, refresh_token: AssistantToken) -> None:
        refresh_token.rotated_at = refresh_token.rotated_at or get_current_time()
