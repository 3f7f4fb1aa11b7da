"""The standard OAuth 2.0 token endpoint, as Google and LinkedIn implement it."""

import re
from dataclasses import asdict
from typing import Any

from takelark.integrations.publishers.errors import check_scopes
from takelark.integrations.publishers.interface import ClientCredentials, Tokens
from takelark.integrations.publishers.transport import Transport, parse_oauth_error


class TokenEndpoint:
    def __init__(self, url: str, credentials: ClientCredentials, transport: Transport) -> None:
        self._url = url
        self._credentials = credentials
        self._transport = transport

    def exchange_code(self, code: str, redirect_uri: str, scopes: tuple[str, ...]) -> Tokens:
        body = self._post_form(
            grant_type="authorization_code", code=code, redirect_uri=redirect_uri
        )
        # Google separates scopes with spaces, and LinkedIn with commas.
        check_scopes(re.split(r"[ ,]", body["scope"]), scopes)
        return _parse_tokens(body)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        return _parse_tokens(
            self._post_form(grant_type="refresh_token", refresh_token=refresh_token)
        )

    def _post_form(self, **fields: str) -> dict[str, Any]:
        data = asdict(self._credentials) | fields
        return self._transport.send_request("POST", self._url, parse_oauth_error, data=data).body


def _parse_tokens(body: dict[str, Any]) -> Tokens:
    return Tokens(
        access_token=body["access_token"],
        access_lifetime_seconds=body["expires_in"],
        refresh_token=body.get("refresh_token"),
        refresh_lifetime_seconds=body.get("refresh_token_expires_in"),
    )
