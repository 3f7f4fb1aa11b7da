"""The authorization codes and tokens that all the fake platforms issue."""

import secrets
from datetime import timedelta
from typing import NoReturn

from flask import abort, make_response, request
from flask.typing import ResponseReturnValue
from itsdangerous import BadData, URLSafeSerializer
from pydantic import BaseModel, Field

from dev.platforms.state import Token, TokenKind, get_state
from takelark.integrations.publishers.interface import Platform
from takelark.services import get_current_time, get_settings

CLIENT_ID = "dev-client"
CLIENT_SECRET = "dev-client-secret"
DEFAULT_USERNAME = "ryeandrise"


class Authorization(BaseModel):
    """The content of an authorization code."""

    username: str
    scopes: list[str]
    redirect_uri: str
    nonce: str = Field(default_factory=secrets.token_hex)


def abort_with_json(status_code: int, body: dict[str, object]) -> NoReturn:
    abort(make_response(body, status_code))


def create_code(authorization: Authorization) -> str:
    return _create_serializer().dumps(authorization.model_dump())


def check_client(id_field: str = "client_id") -> None:
    credentials = (request.values.get(id_field), request.values.get("client_secret"))
    if credentials != (CLIENT_ID, CLIENT_SECRET):
        abort_with_json(401, {"error": "invalid_client"})


def redeem_code() -> Authorization | None:
    """Return the request's authorization, if its code is unused and its redirect_uri matches."""
    code = request.values["code"]
    try:
        authorization = Authorization.model_validate(_create_serializer().loads(code))
    except BadData:
        return None
    used_codes = get_state().used_codes
    if code in used_codes or authorization.redirect_uri != request.values["redirect_uri"]:
        return None
    used_codes.add(code)
    get_state().scopes_by_username[authorization.username] = authorization.scopes
    return authorization


def redeem_grant(platform: Platform) -> Authorization | Token | None:
    if request.form["grant_type"] == "refresh_token":
        return find_token(platform, request.form["refresh_token"], TokenKind.REFRESH)
    return redeem_code()


def revoke_grant(platform: Platform, kind: TokenKind) -> ResponseReturnValue:
    token = find_token(platform, request.form["token"], kind)
    if token is None:
        return {"error": "invalid_token"}, 400
    get_state().revoke_tokens(platform, token.username)
    return {}


def issue_token(
    platform: Platform,
    username: str,
    lifetime_seconds: int,
    kind: TokenKind = TokenKind.ACCESS,
    page_id: str | None = None,
) -> str:
    value = f"{platform}-{kind}-{secrets.token_hex(16)}"
    now = get_current_time()
    get_state().tokens[value] = Token(
        platform=platform,
        kind=kind,
        username=username,
        issued_at=now,
        expires_at=now + timedelta(seconds=lifetime_seconds),
        page_id=page_id,
    )
    return value


def find_token(platform: Platform, value: str, kind: TokenKind = TokenKind.ACCESS) -> Token | None:
    token = get_state().tokens.get(value)
    if token is None or (token.platform, token.kind) != (platform, kind):
        return None
    return token if token.expires_at > get_current_time() else None


def find_header_token(platform: Platform, scheme: str = "Bearer") -> Token | None:
    actual_scheme, _, value = request.headers.get("Authorization", "").partition(" ")
    return find_token(platform, value) if actual_scheme == scheme else None


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="fake-oauth-code")
