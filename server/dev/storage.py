"""File storage in a local directory."""

from apiflask import APIBlueprint

from dev.settings import DevSettings

blueprint = APIBlueprint("local_storage", __name__, url_prefix="/dev/files", enable_openapi=False)


class LocalStorage:
    def __init__(self, settings: DevSettings) -> None:
        self._directory = settings.data_directory / "files"
