import uuid
from collections.abc import Sequence

from sqlalchemy import select

from takelark.connections.models import SocialAccount
from takelark.connections.schemas import ConnectionResponse
from takelark.connections.tokens import call_with_tokens, get_publisher, revoke_tokens
from takelark.database import db
from takelark.errors import NotFoundError
from takelark.events import publish_change
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.limits import PLATFORM_LIMITS
from takelark.integrations.publishers.options import TikTokCreator
from takelark.integrations.publishers.tiktok import TikTokPublisher
from takelark.services import get_services


def list_accounts(user_id: uuid.UUID) -> Sequence[SocialAccount]:
    return db.session.scalars(select(SocialAccount).filter_by(user_id=user_id)).all()


def list_connections(user_id: uuid.UUID) -> list[ConnectionResponse]:
    accounts = {account.platform: account for account in list_accounts(user_id)}
    return [
        ConnectionResponse(
            platform=platform,
            is_available=platform in get_services().publishers,
            limits=PLATFORM_LIMITS[platform],
            account=accounts.get(platform),
        )
        for platform in Platform
    ]


def fetch_tiktok_creator(account: SocialAccount) -> TikTokCreator:
    publisher = get_publisher(account.platform)
    if not isinstance(publisher, TikTokPublisher):
        raise NotFoundError
    return call_with_tokens(account, lambda tokens: publisher.fetch_creator(tokens.access_token))


def disconnect_account(account: SocialAccount) -> None:
    user_id = account.user_id
    revoke_tokens(account)
    db.session.delete(account)
    db.session.commit()
    publish_change(user_id, "connections")
