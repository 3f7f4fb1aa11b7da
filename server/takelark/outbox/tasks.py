import logging
from datetime import timedelta

from celery import shared_task

from takelark.accounts.models import User
from takelark.database import db
from takelark.deferred import claim_due_calls
from takelark.jobs import SWEEP_INTERVAL
from takelark.outbox.models import OutboxMessage
from takelark.services import get_services

MIN_RETRY_DELAY = timedelta(minutes=2)
MAX_MESSAGE_AGE = timedelta(days=3)

logger = logging.getLogger(__name__)


@shared_task
def sweep_outbox() -> None:
    """Send the due messages. An SMTP error ends the sweep, so an outage cannot hold the worker."""
    for message in claim_due_calls(OutboxMessage, MIN_RETRY_DELAY):
        if message.age > MAX_MESSAGE_AGE:
            logger.warning("OutboxMessage id=%s expired unsent", message.id)
        else:
            recipient = db.session.get_one(User, message.user_id).email
            get_services().mailer.send_message(recipient, message.subject, message.body)
        db.session.delete(message)
        db.session.commit()


SCHEDULE = {sweep_outbox.name: SWEEP_INTERVAL}
