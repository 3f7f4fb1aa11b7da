"""Builds a publisher for each platform that the operator has registered."""

from typing import Self

from pydantic import SecretStr, model_validator

from takelark.integrations.publishers.facebook import FacebookPublisher
from takelark.integrations.publishers.instagram import InstagramPublisher
from takelark.integrations.publishers.interface import ClientCredentials, Platform, Publisher
from takelark.integrations.publishers.linkedin import LinkedInPublisher
from takelark.integrations.publishers.tiktok import TikTokPublisher
from takelark.integrations.publishers.transport import Transport
from takelark.integrations.publishers.youtube import YouTubePublisher
from takelark.settings import EnvironmentSettings


class PublisherSettings(EnvironmentSettings):
    instagram_client_id: str | None = None
    instagram_client_secret: SecretStr | None = None
    tiktok_client_id: str | None = None
    tiktok_client_secret: SecretStr | None = None
    youtube_client_id: str | None = None
    youtube_client_secret: SecretStr | None = None
    linkedin_client_id: str | None = None
    linkedin_client_secret: SecretStr | None = None
    facebook_client_id: str | None = None
    facebook_client_secret: SecretStr | None = None
    meta_api_version: str = "v27.0"
    linkedin_api_version: str = "202611"

    @model_validator(mode="after")
    def check_credential_pairs(self) -> Self:
        for platform in Platform:
            id_name, secret_name = f"{platform}_client_id", f"{platform}_client_secret"
            if (getattr(self, id_name) is None) != (getattr(self, secret_name) is None):
                raise ValueError(
                    f"set both {id_name.upper()} and {secret_name.upper()}, or neither"
                )
        return self

    def get_credentials(self, platform: Platform) -> ClientCredentials | None:
        secret = getattr(self, f"{platform}_client_secret")
        if secret is None:
            return None
        return ClientCredentials(getattr(self, f"{platform}_client_id"), secret.get_secret_value())


def create_publishers(
    settings: PublisherSettings, transport: Transport | None = None
) -> dict[Platform, Publisher]:
    """A platform without credentials is absent from the result, and shows as unavailable."""
    return {
        platform: _create_publisher(platform, credentials, transport or Transport(), settings)
        for platform in Platform
        if (credentials := settings.get_credentials(platform))
    }


def _create_publisher(
    platform: Platform,
    credentials: ClientCredentials,
    transport: Transport,
    settings: PublisherSettings,
) -> Publisher:
    match platform:
        case Platform.INSTAGRAM:
            return InstagramPublisher(credentials, transport, settings.meta_api_version)
        case Platform.TIKTOK:
            return TikTokPublisher(credentials, transport)
        case Platform.YOUTUBE:
            return YouTubePublisher(credentials, transport)
        case Platform.LINKEDIN:
            return LinkedInPublisher(credentials, transport, settings.linkedin_api_version)
        case Platform.FACEBOOK:
            return FacebookPublisher(credentials, transport, settings.meta_api_version)
