"""The discovery documents of RFC 9728 and RFC 8414."""

from typing import Any

from takelark.assistant.models import CODE_CHALLENGE_METHOD, SCOPE
from takelark.assistant.urls import get_connector_url
from takelark.services import get_settings

GRANT_TYPES = ["authorization_code", "refresh_token"]
RESPONSE_TYPES = ["code"]
# Tried in this order, so that an assertion is verified even if its client may omit it.
CLIENT_AUTH_METHODS = ["private_key_jwt", "none"]
ASSERTION_ALGORITHMS = ["RS256"]


def describe_resource() -> dict[str, Any]:
    return {
        "resource": get_connector_url(),
        "resource_name": "Takelark",
        "authorization_servers": [get_settings().public_url],
        "scopes_supported": [SCOPE],
        "bearer_methods_supported": ["header"],
    }


def describe_authorization_server() -> dict[str, Any]:
    issuer = get_settings().public_url
    return {
        "issuer": issuer,
        "authorization_endpoint": f"{issuer}/oauth/authorize",
        "token_endpoint": f"{issuer}/oauth/token",
        "registration_endpoint": f"{issuer}/oauth/register",
        "revocation_endpoint": f"{issuer}/oauth/revoke",
        "scopes_supported": [SCOPE],
        "response_types_supported": RESPONSE_TYPES,
        "grant_types_supported": GRANT_TYPES,
        "code_challenge_methods_supported": [CODE_CHALLENGE_METHOD],
        "token_endpoint_auth_methods_supported": CLIENT_AUTH_METHODS,
        "token_endpoint_auth_signing_alg_values_supported": ASSERTION_ALGORITHMS,
        "revocation_endpoint_auth_methods_supported": CLIENT_AUTH_METHODS,
        "revocation_endpoint_auth_signing_alg_values_supported": ASSERTION_ALGORITHMS,
        "client_id_metadata_document_supported": True,
        "authorization_response_iss_parameter_supported": True,
    }
