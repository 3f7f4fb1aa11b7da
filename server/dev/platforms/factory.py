"""The real publishers, pointed at local fake platforms."""

from apiflask import APIBlueprint

from dev.settings import DevSettings
from takelark.integrations.publishers.interface import Platform, Publisher

blueprint = APIBlueprint("platforms", __name__, url_prefix="/dev/platforms", enable_openapi=False)


def create_dev_publishers(settings: DevSettings) -> dict[Platform, Publisher]:
    return {}
