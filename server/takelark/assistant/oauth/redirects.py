"""The redirect URIs that may receive an authorization code."""

import re

from takelark.assistant.models import Assistant

LOOPBACK_ORIGIN = r"(http://(?:localhost|127\.0\.0\.1))(?::[0-9]{1,5})?"

REDIRECT_PATTERNS = {
    Assistant.CLAUDE: r"https://claude\.(?:ai|com)/api/mcp/auth_callback",
    Assistant.CHATGPT: (
        r"https://chatgpt\.com/(?:connector_platform_oauth_redirect|connector/oauth/[\w-]{1,100})"
    ),
    Assistant.DESKTOP: LOOPBACK_ORIGIN + r"(?:/[\w./~-]{0,150})?",
}


def identify_assistant(redirect_uri: str) -> Assistant | None:
    """Return the assistant behind `redirect_uri`. A client's self-declared name proves nothing."""
    for assistant, pattern in REDIRECT_PATTERNS.items():
        if re.fullmatch(pattern, redirect_uri, re.ASCII):
            return assistant
    return None


def remove_loopback_port(redirect_uri: str) -> str:
    """A desktop program listens on any free port, so RFC 8252 leaves that out of the match."""
    return re.sub(f"^{LOOPBACK_ORIGIN}", r"\1", redirect_uri)
