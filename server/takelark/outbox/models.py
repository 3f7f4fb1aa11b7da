from sqlalchemy.orm import Mapped

from takelark.database import OwnedRecord
from takelark.deferred import DeferredCall


class OutboxMessage(OwnedRecord, DeferredCall):
    """An unsent mail to the owner. Add it in the transaction of the change that it reports."""

    __tablename__ = "outbox_messages"

    subject: Mapped[str]
    body: Mapped[str]
