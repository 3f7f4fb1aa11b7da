"""The real publishers, pointed at local fake platforms."""

from typing import Any
from urllib.parse import urlsplit

from apiflask import APIBlueprint

from dev.platforms import api, pages
from dev.platforms.oauth import CLIENT_ID, CLIENT_SECRET
from dev.settings import DevSettings
from takelark.integrations.publishers.factory import PublisherSettings, create_publishers
from takelark.integrations.publishers.interface import Platform, Publisher
from takelark.integrations.publishers.transport import ErrorParser, PlatformResponse, Transport

URL_PREFIX = "/dev/platforms"
DEFAULT_API_PORT = 8000

blueprint = APIBlueprint("platforms", __name__, url_prefix=URL_PREFIX, enable_openapi=False)
blueprint.register_blueprint(api.blueprint)
blueprint.register_blueprint(pages.blueprint)


class LoopbackTransport(Transport):
    """Turns the host of every address into a path on the dev server, so nothing leaves it."""

    def __init__(self, public_url: str, api_port: int) -> None:
        self._pages_url = f"{public_url}{URL_PREFIX}/pages/"
        self._api_url = f"http://127.0.0.1:{api_port}{URL_PREFIX}/api/"

    def create_page_url(self, url: str, **query: str) -> str:
        return super().create_page_url(self._pages_url + url.removeprefix("https://"), **query)

    def send_request(
        self, method: str, url: str, parse_error: ErrorParser, **options: Any
    ) -> PlatformResponse:
        # Werkzeug's server drops a header whose name has an underscore, as Facebook's file_url.
        options["headers"] = {
            name.replace("_", "-"): value for name, value in options.get("headers", {}).items()
        }
        local_url = self._api_url + url.removeprefix("https://")
        return super().send_request(method, local_url, parse_error, **options)


def create_fake_publishers(transport: LoopbackTransport) -> dict[Platform, Publisher]:
    credentials: dict[str, Any] = {}
    for platform in Platform:
        credentials[f"{platform}_client_id"] = CLIENT_ID
        credentials[f"{platform}_client_secret"] = CLIENT_SECRET
    return create_publishers(PublisherSettings(**credentials), transport)


def create_dev_publishers(settings: DevSettings) -> dict[Platform, Publisher]:
    api_port = urlsplit(settings.public_url).port or DEFAULT_API_PORT
    return create_fake_publishers(LoopbackTransport(settings.public_url, api_port))
