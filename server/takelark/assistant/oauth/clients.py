"""OAuth clients. None is stored: its id is a document's URL, or holds its signed registration."""

import secrets
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass

from authlib.oauth2.rfc6749 import ClientMixin, InvalidClientError
from itsdangerous import BadData, URLSafeSerializer
from joserfc.jwk import KeySet

from takelark.assistant.models import SCOPE
from takelark.assistant.oauth.documents import find_client_document, find_key_set
from takelark.assistant.oauth.metadata import GRANT_TYPES, RESPONSE_TYPES
from takelark.assistant.oauth.redirects import identify_assistant, remove_loopback_port
from takelark.services import get_settings


@dataclass
class OAuthClient(ClientMixin):
    client_id: str
    redirect_uris: Sequence[str]
    auth_methods: Sequence[str] = ("none",)
    jwks_uri: str = ""

    def get_client_id(self) -> str:
        return self.client_id

    def get_default_redirect_uri(self) -> None:
        """Each authorization request must name its redirect URI."""

    def get_allowed_scope(self, scope: str | None) -> str:
        return SCOPE

    def get_jwks(self) -> KeySet | None:
        return find_key_set(self.jwks_uri)

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        registered_uris = [remove_loopback_port(uri) for uri in self.redirect_uris]
        is_registered = remove_loopback_port(redirect_uri) in registered_uris
        return is_registered and identify_assistant(redirect_uri) is not None

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method in self.auth_methods

    def check_response_type(self, response_type: str) -> bool:
        return response_type in RESPONSE_TYPES

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in GRANT_TYPES


def create_client_id(redirect_uris: Sequence[str]) -> str:
    return _create_serializer().dumps({"uris": redirect_uris, "nonce": secrets.token_urlsafe(8)})


def load_client(client_id: str) -> OAuthClient:
    if document := find_client_document(client_id):
        auth_methods = [
            document.token_endpoint_auth_method,
            *document.token_endpoint_auth_methods_supported,
        ]
        return OAuthClient(client_id, document.redirect_uris, auth_methods, document.jwks_uri)
    # The signature's decoder skips characters such as NUL, which PostgreSQL cannot store.
    if client_id.isprintable():
        with suppress(BadData):
            return OAuthClient(client_id, _create_serializer().loads(client_id)["uris"])
    # Status 401 makes Claude register again.
    raise InvalidClientError("Unknown 'client_id'.", status_code=401)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="oauth-client")
