"""The Authlib authorization server, with its extensions and endpoints."""

import uuid
from typing import Any

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2 import JsonRequest, rfc7009, rfc7523, rfc7591, rfc7636, rfc9207
from limits import RateLimitItemPerHour

from takelark.assistant.links import (
    ACCESS_TOKEN_LIFETIME,
    find_access_token,
    find_refresh_token,
    revoke_link,
)
from takelark.assistant.models import CODE_CHALLENGE_METHOD, SCOPE, AssistantToken
from takelark.assistant.oauth import metadata
from takelark.assistant.oauth.clients import OAuthClient, create_client_id, load_client
from takelark.assistant.oauth.grants import CodeGrant, RefreshGrant, Request
from takelark.assistant.oauth.redirects import identify_assistant
from takelark.rate_limits import limiter
from takelark.services import get_settings

MAX_REDIRECT_URI_COUNT = 5
ASSERTION_USE_LIMIT = RateLimitItemPerHour(1)


class CodeChallenge(rfc7636.CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = [CODE_CHALLENGE_METHOD]  # noqa: RUF012

    def is_code_challenge_required(self, request: Request) -> bool:
        return True


class IssuerParameter(rfc9207.IssuerParameter):
    def get_issuer(self) -> str:
        return get_settings().public_url


class ClientAssertion(rfc7523.JWTBearerClientAssertion[OAuthClient]):
    CLIENT_AUTH_METHOD = "private_key_jwt"
    ALGORITHMS = metadata.ASSERTION_ALGORITHMS

    def get_audiences(self) -> list[str]:
        server_metadata = metadata.describe_authorization_server()
        return [server_metadata["issuer"], server_metadata["token_endpoint"]]

    def validate_jti(self, claims: dict[str, Any], jti: str) -> bool:
        return limiter.limiter.hit(ASSERTION_USE_LIMIT, "client-assertion", claims["sub"], jti)


class RegistrationEndpoint(rfc7591.ClientRegistrationEndpoint[OAuthClient]):
    """Open registration of public clients."""

    def authenticate_token(self, request: JsonRequest) -> bool:
        return True

    def get_server_metadata(self) -> None:
        """Unsupported values are replaced, as RFC 7591 allows, so none is refused."""

    def extract_client_metadata(self, request: JsonRequest) -> dict[str, Any]:
        requested_uris = super().extract_client_metadata(request).get("redirect_uris") or []
        redirect_uris = [uri for uri in requested_uris if identify_assistant(uri)]
        if not 1 <= len(redirect_uris) <= MAX_REDIRECT_URI_COUNT:
            raise rfc7591.InvalidRedirectURIError(
                f"'redirect_uris' must hold 1 to {MAX_REDIRECT_URI_COUNT} callbacks of Claude, "
                "ChatGPT or a loopback address."
            )
        return {
            "redirect_uris": redirect_uris,
            "token_endpoint_auth_method": "none",
            "grant_types": metadata.GRANT_TYPES,
            "response_types": metadata.RESPONSE_TYPES,
            "scope": SCOPE,
        }

    def generate_client_id(self, request: JsonRequest) -> str:
        return create_client_id(self.extract_client_metadata(request)["redirect_uris"])

    def save_client(
        self, client_info: dict[str, Any], client_metadata: dict[str, Any], request: JsonRequest
    ) -> OAuthClient:
        return load_client(client_info["client_id"])


class RevocationEndpoint(rfc7009.RevocationEndpoint[OAuthClient, uuid.UUID, AssistantToken]):
    """Unlinks an assistant in which the owner removed the connector."""

    CLIENT_AUTH_METHODS = metadata.CLIENT_AUTH_METHODS

    def query_token(self, token_string: str, token_type_hint: str) -> AssistantToken | None:
        find_token = find_access_token if token_type_hint == "access_token" else find_refresh_token
        return find_token(token_string)

    def revoke_token(self, token: AssistantToken, request: Request) -> None:
        revoke_link(token.link)


def _create_server() -> AuthorizationServer[OAuthClient, uuid.UUID]:
    server = AuthorizationServer[OAuthClient, uuid.UUID](query_client=load_client)
    # Errors go back to the assistant at once. The redirect allow-list prevents an open redirect.
    server.defer_anonymous_errors = False
    lifetime_seconds = int(ACCESS_TOKEN_LIFETIME.total_seconds())
    server.load_config(
        {
            "OAUTH2_REFRESH_TOKEN_GENERATOR": True,
            "OAUTH2_TOKEN_EXPIRES_IN": dict.fromkeys(metadata.GRANT_TYPES, lifetime_seconds),
        }
    )
    server.register_grant(CodeGrant, [CodeChallenge()])
    server.register_grant(RefreshGrant)
    server.register_extension(IssuerParameter())
    server.register_client_auth_method(ClientAssertion.CLIENT_AUTH_METHOD, ClientAssertion())
    server.register_endpoint(RegistrationEndpoint)
    server.register_endpoint(RevocationEndpoint)
    return server


authorization_server = _create_server()
