import uuid

from sqlalchemy import select

from takelark.connections.models import SocialAccount
from takelark.connections.revocations import schedule_revocations
from takelark.connections.schemas import ConnectionResponse
from takelark.connections.tokens import call_with_tokens, get_publisher
from takelark.database import db
from takelark.errors import NotFoundError
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.limits import PLATFORM_LIMITS
from takelark.integrations.publishers.options import TikTokCreator
from takelark.integrations.publishers.tiktok import TikTokPublisher
from takelark.services import get_services


def list_connections(user_id: uuid.UUID) -> list[ConnectionResponse]:
    accounts = db.session.scalars(select(SocialAccount).filter_by(user_id=user_id))
    accounts_by_platform = {account.platform: account for account in accounts}
    return [
        ConnectionResponse(
            platform=platform,
            is_available=platform in get_services().publishers,
            limits=PLATFORM_LIMITS[platform],
            account=accounts_by_platform.get(platform),
        )
        for platform in Platform
    ]


def fetch_tiktok_creator(account: SocialAccount) -> TikTokCreator:
    publisher = get_publisher(account.platform)
    if not isinstance(publisher, TikTokPublisher):
        raise NotFoundError
    return call_with_tokens(account, lambda tokens: publisher.fetch_creator(tokens.access_token))


def disconnect_account(account: SocialAccount) -> None:
    """The caller commits."""
    schedule_revocations(SocialAccount.id == account.id)
    db.session.delete(account)
