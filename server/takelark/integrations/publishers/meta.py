"""The Graph API and its errors, which Instagram and Facebook share."""

from typing import Any

from takelark.integrations.publishers.errors import (
    ACCOUNT_RESTRICTED_REASON,
    CAPTION_REFUSED_REASON,
    DUPLICATE_REASON,
    VIDEO_REFUSED_REASON,
    ErrorKind,
    PlatformError,
)
from takelark.integrations.publishers.transport import PlatformResponse, Transport

# Server faults. They can arrive with a 4xx status, although the call may have taken effect.
INTERNAL_ERROR_CODES = (1, 2)
# Codes and subcodes do not overlap, so one table holds both.
CODES_BY_KIND = {
    ErrorKind.RECONNECT: {10, 190, *range(200, 300), 458, 459, 460, 463, 464, 467, 492},
    ErrorKind.TRANSIENT: {
        *INTERNAL_ERROR_CODES,
        *(4, 17, 32, 341, 613, 6000, 80001, 80002),
        *(2207003, 2207020, 2207027, 2207032, 2207052),
        *(1363019, 1363021, 1363030, 1363033, 1390008),
    },
    ErrorKind.DAILY_LIMIT: {2207042},
    # Instagram has published Reels despite answering with this subcode.
    ErrorKind.OUTCOME_UNKNOWN: {2207051},
}
CODES_BY_PERMANENT_REASON = {
    VIDEO_REFUSED_REASON: {2207026, 2207085, *range(1363022, 1363027), 1363127, 1363128, 1363129},
    CAPTION_REFUSED_REASON: {2207010},
    ACCOUNT_RESTRICTED_REASON: {2207050},
    DUPLICATE_REASON: {506},
}


class GraphApi:
    def __init__(self, transport: Transport, base_url: str) -> None:
        self._transport = transport
        self._base_url = base_url

    def send_request(self, method: str, path: str, **parameters: object) -> dict[str, Any]:
        location = "data" if method == "POST" else "params"
        return self._transport.send_request(
            method, self._base_url + path, parse_graph_error, **{location: parameters}
        ).body


def parse_graph_error(response: PlatformResponse) -> PlatformError:
    fields = response.body.get("error", {})
    error = create_graph_error(
        fields.get("code"),
        fields.get("error_subcode"),
        is_transient=fields.get("is_transient") or response.status_code == 429,
    )
    error.is_ambiguous |= fields.get("code") in INTERNAL_ERROR_CODES
    return error


def create_graph_error(
    code: int | None, subcode: int | None = None, *, is_transient: bool = False
) -> PlatformError:
    """Classify by subcode, then by code. The HTTP status and `type` do not identify a throttle."""
    detail = f"{code=} {subcode=}"
    for number in (subcode, code):
        for reason, codes in CODES_BY_PERMANENT_REASON.items():
            if number in codes:
                return PlatformError(ErrorKind.PERMANENT, detail, reason)
        for kind, codes in CODES_BY_KIND.items():
            if number in codes:
                return PlatformError(kind, detail)
    return PlatformError(ErrorKind.TRANSIENT if is_transient else ErrorKind.PERMANENT, detail)
