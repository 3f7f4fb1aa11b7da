"""The HTTP transport that the publishers share."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote, urlencode, urlsplit

import requests

from takelark.integrations.publishers.errors import ErrorKind, PlatformError

CONNECT_TIMEOUT_SECONDS = 10
READ_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class PlatformResponse:
    status_code: int
    headers: Mapping[str, str]
    # Empty when the response is not JSON.
    body: dict[str, Any]


ErrorParser = Callable[[PlatformResponse], PlatformError]


class Transport:
    """Every platform address passes through here, so one subclass can redirect them all."""

    def create_page_url(self, url: str, **query: str) -> str:
        """Return the address of a page that the owner opens."""
        return f"{url}?{urlencode(query, quote_via=quote)}" if query else url

    def send_request(
        self, method: str, url: str, parse_error: ErrorParser, **options: Any
    ) -> PlatformResponse:
        """Raise the result of `parse_error` for a 4xx. `options` go to `requests.request`."""
        try:
            response = requests.request(
                method,
                url,
                timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
                allow_redirects=False,
                **options,
            )
        except requests.ConnectTimeout:
            # No connection was made, so the request cannot have taken effect.
            raise _create_transient_error(url, "ConnectTimeout") from None
        except requests.RequestException as error:
            # The original message holds the URL, whose query may hold a token.
            raise _create_ambiguous_error(url, type(error).__name__) from None
        if response.status_code >= 500 or response.status_code == 408:
            raise _create_ambiguous_error(url, f"status_code={response.status_code}")
        result = PlatformResponse(response.status_code, response.headers, _parse_body(response))
        if not response.ok:
            raise parse_error(result)
        return result


def create_bearer_header(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}


def parse_oauth_error(response: PlatformResponse) -> PlatformError:
    """Classify a token endpoint's error. A wrong client secret must not expire any account."""
    code = response.body.get("error")
    is_grant_invalid = code in ("invalid_grant", "invalid_request", "invalid_token")
    return PlatformError(
        ErrorKind.RECONNECT if is_grant_invalid else ErrorKind.TRANSIENT,
        f"status_code={response.status_code} {code=}",
    )


def _create_transient_error(url: str, detail: str) -> PlatformError:
    return PlatformError(ErrorKind.TRANSIENT, f"host={urlsplit(url).hostname} {detail}")


def _create_ambiguous_error(url: str, detail: str) -> PlatformError:
    error = _create_transient_error(url, detail)
    error.is_ambiguous = True
    return error


def _parse_body(response: requests.Response) -> dict[str, Any]:
    try:
        body = response.json()
    except requests.JSONDecodeError:
        return {}
    return body if isinstance(body, dict) else {}
