"""Reads the client ID metadata documents and the public keys that the assistants publish."""

import re
from functools import lru_cache
from typing import Any, TypeVar

import requests
from authlib.oauth2 import OAuth2Error
from flask_limiter.util import get_remote_address
from joserfc.jwk import KeySet
from limits import RateLimitItemPerMinute
from pydantic import BaseModel, ValidationError

from takelark.assistant.urls import ASSISTANT_ORIGINS
from takelark.rate_limits import limiter
from takelark.services import get_current_time

# The server requests no other host on a client's behalf.
DOCUMENT_ORIGIN = "|".join(map(re.escape, ASSISTANT_ORIGINS))
DOCUMENT_URL = re.compile(rf"(?:{DOCUMENT_ORIGIN})/[\w./-]{{1,200}}", re.ASCII)
MAX_DOCUMENT_BYTES = 32 * 1024
FETCH_TIMEOUT_SECONDS = 4
FETCH_LIMIT_PER_ADDRESS = RateLimitItemPerMinute(30)
CACHE_PERIOD_SECONDS = 10 * 60

ModelT = TypeVar("ModelT", bound=BaseModel)


class DocumentUnavailableError(OAuth2Error):
    """Unlike invalid_client, it does not make the assistant discard its tokens."""

    error = "temporarily_unavailable"
    description = "The client's metadata document or key set could not be read."
    status_code = 503


class ClientDocument(BaseModel):
    client_id: str
    redirect_uris: list[str]
    token_endpoint_auth_method: str = "none"
    token_endpoint_auth_methods_supported: list[str] = []
    jwks_uri: str = ""


class KeySetDocument(BaseModel):
    keys: list[dict[str, Any]]


# A bot check on claude.ai can block the request for this document.
CLAUDE_DOCUMENT = ClientDocument(
    client_id="https://claude.ai/oauth/mcp-oauth-client-metadata",
    redirect_uris=[f"https://{host}/api/mcp/auth_callback" for host in ("claude.ai", "claude.com")],
)


def find_client_document(client_id: str) -> ClientDocument | None:
    if client_id == CLAUDE_DOCUMENT.client_id:
        return CLAUDE_DOCUMENT
    document = _find_document(client_id, ClientDocument)
    return document if document and document.client_id == client_id else None


def find_key_set(jwks_uri: str) -> KeySet | None:
    document = _find_document(jwks_uri, KeySetDocument)
    return KeySet.import_key_set({"keys": document.keys}) if document else None


def fetch_document(url: str) -> bytes:
    """Return the body at `url` without following a redirect, or raise RequestException."""
    with requests.get(
        url, timeout=FETCH_TIMEOUT_SECONDS, allow_redirects=False, stream=True
    ) as response:
        if response.status_code != 200:
            raise requests.RequestException(f"url={url} returned status={response.status_code}")
        body = b""
        for chunk in response.iter_content(MAX_DOCUMENT_BYTES):
            body += chunk
            if len(body) > MAX_DOCUMENT_BYTES:
                raise requests.RequestException(f"url={url} exceeds {MAX_DOCUMENT_BYTES=}")
        return body


@lru_cache(maxsize=256)
def fetch_cached_document(url: str, period_index: int) -> bytes:
    """`period_index` is only part of the cache key: an entry expires when it changes."""
    if not limiter.limiter.hit(FETCH_LIMIT_PER_ADDRESS, "client-document", get_remote_address()):
        raise DocumentUnavailableError
    return fetch_document(url)


def _find_document(url: str, model: type[ModelT]) -> ModelT | None:
    if not DOCUMENT_URL.fullmatch(url):
        return None
    period_index = int(get_current_time().timestamp()) // CACHE_PERIOD_SECONDS
    try:
        return model.model_validate_json(fetch_cached_document(url, period_index))
    except (requests.RequestException, ValidationError) as error:
        raise DocumentUnavailableError from error
