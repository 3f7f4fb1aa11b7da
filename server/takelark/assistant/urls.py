from takelark.services import get_settings

ASSISTANT_ORIGINS = ("https://claude.ai", "https://claude.com", "https://chatgpt.com")
MCP_PATH = "/mcp"
RESOURCE_METADATA_PATH = "/.well-known/oauth-protected-resource"


def get_connector_url() -> str:
    """Return the address that the owner gives the assistant. OAuth calls it the resource."""
    return get_settings().public_url + MCP_PATH


def get_resource_metadata_url() -> str:
    return get_settings().public_url + RESOURCE_METADATA_PATH + MCP_PATH
