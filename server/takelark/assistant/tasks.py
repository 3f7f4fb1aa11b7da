from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists

from takelark.assistant.links import REFRESH_TOKEN_LIFETIME
from takelark.assistant.models import (
    AssistantLink,
    AssistantToken,
    AuthorizationCode,
    ConnectorCode,
    ToolCall,
)
from takelark.database import Record, db
from takelark.services import get_current_time

RETENTION_PERIODS: dict[type[Record], timedelta] = {
    ConnectorCode: timedelta(days=1),
    AuthorizationCode: timedelta(days=1),
    ToolCall: timedelta(days=7),
    AssistantToken: REFRESH_TOKEN_LIFETIME,
}


@shared_task
def sweep_assistant_records() -> None:
    """Delete old codes, results and tokens, and the links that have no token left."""
    now = get_current_time()
    for model, period in RETENTION_PERIODS.items():
        db.session.execute(delete(model).where(model.created_at < now - period))
    has_token = exists().where(AssistantToken.link_id == AssistantLink.id)
    db.session.execute(delete(AssistantLink).where(~has_token))
    db.session.commit()


SCHEDULE = {sweep_assistant_records.name: timedelta(hours=1)}
