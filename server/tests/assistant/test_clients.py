import json
import time
import uuid

import pytest
import requests
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey
from werkzeug import Response
from werkzeug.utils import redirect

from takelark.assistant.oauth import documents
from tests.fixtures.assistant import (
    CHATGPT_REDIRECT_URI,
    CLAUDE_REDIRECT_URI,
    FakeAssistant,
    list_links,
)

DOCUMENT_URL = "https://chatgpt.com/oauth/client.json"
JWKS_URL = "https://chatgpt.com/oauth/jwks.json"


@pytest.fixture(scope="module")
def signing_key():
    return RSAKey.generate_key(parameters={"kid": "key-1"})


@pytest.fixture
def published_documents(monkeypatch, signing_key):
    """Maps URLs to JSON in place of the network."""
    documents_by_url = {
        DOCUMENT_URL: {
            "client_id": DOCUMENT_URL,
            "redirect_uris": [CHATGPT_REDIRECT_URI],
            "token_endpoint_auth_method": "private_key_jwt",
            "token_endpoint_auth_methods_supported": ["none", "private_key_jwt"],
            "jwks_uri": JWKS_URL,
        },
        JWKS_URL: KeySet([signing_key]).as_dict(private=False),
    }

    def fetch_document(url):
        if url not in documents_by_url:
            raise requests.ConnectionError
        return json.dumps(documents_by_url[url]).encode()

    monkeypatch.setattr(documents, "fetch_document", fetch_document)
    documents.fetch_cached_document.cache_clear()
    return documents_by_url


@pytest.fixture
def chatgpt(anonymous_client, published_documents):
    return FakeAssistant(anonymous_client, CHATGPT_REDIRECT_URI, DOCUMENT_URL)


def build_assertion(key, audience):
    claims = {
        "iss": DOCUMENT_URL,
        "sub": DOCUMENT_URL,
        "aud": audience,
        "exp": int(time.time()) + 600,
        "jti": str(uuid.uuid4()),
    }
    return {
        "client_assertion_type": "urn:ietf:params:oauth:client-assertion-type:jwt-bearer",
        "client_assertion": jwt.encode({"alg": "RS256", "kid": "key-1"}, claims, key),
    }


def test_registration_always_makes_a_public_client(anonymous_client):
    body = {
        "redirect_uris": [CLAUDE_REDIRECT_URI],
        "token_endpoint_auth_method": "client_secret_post",
    }

    response = anonymous_client.post("/oauth/register", json=body)

    assert response.status_code == 201
    assert response.json["token_endpoint_auth_method"] == "none"
    assert "client_secret" not in response.json


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://example.com/callback",
        "https://claude.ai.example.com/api/mcp/auth_callback",
        "https://claude.ai/share/page",
        "http://claude.ai/api/mcp/auth_callback",
        "http://localhost.example.com/callback",
        "http://localhost:80@example.com/callback",
    ],
)
def test_registration_refuses_another_redirect_uri(anonymous_client, redirect_uri):
    response = anonymous_client.post("/oauth/register", json={"redirect_uris": [redirect_uri]})

    assert response.status_code == 400


@pytest.mark.parametrize(
    "body", [[], {}, {"client_name": "A"}, {"redirect_uris": 1}, {"redirect_uris": [1, None]}]
)
def test_registration_refuses_a_malformed_body(anonymous_client, body):
    assert anonymous_client.post("/oauth/register", json=body).status_code == 400


@pytest.mark.parametrize("suffix", ["A", "\x00" * 4])
def test_altered_client_id_is_unknown(assistant, suffix):
    response = assistant.exchange_code("code", client_id=assistant.client_id + suffix)

    assert response.json["error"] == "invalid_client"


def test_claude_connects_while_its_document_is_unreachable(
    anonymous_client, client, published_documents
):
    claude = FakeAssistant(anonymous_client, client_id=documents.CLAUDE_DOCUMENT.client_id)

    claude.link_account(client)

    assert claude.has_access()


def test_chatgpt_connects_as_a_public_client(chatgpt, client):
    chatgpt.link_account(client)

    assert [link["client"] for link in list_links(client)] == ["chatgpt"]


def test_chatgpt_connects_with_an_assertion(chatgpt, client, signing_key, settings):
    assertion = build_assertion(signing_key, f"{settings.public_url}/oauth/token")
    code = chatgpt.obtain_authorization_code(client)

    assert chatgpt.exchange_code(code, client_id=None, **assertion).status_code == 200


def test_assertion_signed_with_another_key_is_refused(chatgpt, client, settings):
    assertion = build_assertion(RSAKey.generate_key(), settings.public_url)
    code = chatgpt.obtain_authorization_code(client)

    assert chatgpt.exchange_code(code, **assertion).json["error"] == "invalid_client"


def test_assertion_for_another_server_is_refused(chatgpt, client, signing_key):
    assertion = build_assertion(signing_key, "https://example.com")
    code = chatgpt.obtain_authorization_code(client)

    assert chatgpt.exchange_code(code, **assertion).json["error"] == "invalid_client"


def test_assertion_works_once(chatgpt, client, signing_key, settings):
    chatgpt.link_account(client)
    assertion = build_assertion(signing_key, settings.public_url)
    assert chatgpt.refresh_tokens(**assertion).status_code == 200

    assert chatgpt.refresh_tokens(**assertion).json["error"] == "invalid_client"


def test_assertion_is_required_unless_the_document_lists_none(chatgpt, client, published_documents):
    del published_documents[DOCUMENT_URL]["token_endpoint_auth_methods_supported"]
    code = chatgpt.obtain_authorization_code(client)

    assert chatgpt.exchange_code(code).json["error"] == "invalid_client"


def test_document_on_another_host_is_not_used(chatgpt, published_documents):
    url = "https://chatgpt.com.example.com/client.json"
    published_documents[url] = published_documents[DOCUMENT_URL] | {"client_id": url}

    assert chatgpt.open_consent_page(client_id=url).status_code == 400


def test_document_must_name_its_own_url(chatgpt, published_documents):
    published_documents[DOCUMENT_URL]["client_id"] = JWKS_URL

    assert chatgpt.open_consent_page().status_code == 400


def test_document_cannot_add_a_redirect_host(chatgpt, published_documents):
    redirect_uri = "https://example.com/callback"
    published_documents[DOCUMENT_URL]["redirect_uris"] = [redirect_uri]

    assert chatgpt.open_consent_page(redirect_uri=redirect_uri).status_code == 400


def test_unreachable_document_offers_a_retry(chatgpt, published_documents):
    published_documents.clear()

    page = chatgpt.open_consent_page()

    assert page.status_code == 503
    assert "Try again</a>" in page.text


def test_refresh_with_an_unreachable_document_fails_as_temporary(
    chatgpt, client, published_documents
):
    chatgpt.link_account(client)
    published_documents.clear()
    documents.fetch_cached_document.cache_clear()

    assert chatgpt.refresh_tokens().json["error"] == "temporarily_unavailable"


def test_one_address_causes_a_limited_number_of_fetches(chatgpt):
    for index in range(documents.FETCH_LIMIT_PER_ADDRESS.amount):
        chatgpt.open_consent_page(client_id=f"https://chatgpt.com/oauth/{index}/client.json")

    assert chatgpt.open_consent_page().status_code == 503


def test_fetch_returns_a_body_of_the_largest_size(serve_wsgi_app):
    body = bytes(documents.MAX_DOCUMENT_BYTES)

    assert documents.fetch_document(serve_wsgi_app(Response(body))) == body


def test_fetch_refuses_a_larger_body(serve_wsgi_app):
    url = serve_wsgi_app(Response(bytes(documents.MAX_DOCUMENT_BYTES + 1)))

    with pytest.raises(requests.RequestException, match="exceeds"):
        documents.fetch_document(url)


def test_fetch_follows_no_redirect(serve_wsgi_app):
    url = serve_wsgi_app(redirect(serve_wsgi_app(Response("{}")), 302))

    with pytest.raises(requests.RequestException, match="status=302"):
        documents.fetch_document(url)
