from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from sqlalchemy import select

from takelark.database import db
from takelark.outbox.models import OutboxMessage
from takelark.outbox.tasks import MAX_MESSAGE_AGE, MIN_RETRY_DELAY, sweep_outbox
from takelark.services import get_services


def add_message(user, subject):
    db.session.add(OutboxMessage(user_id=user.id, subject=subject, body="Open Takelark."))
    db.session.commit()


def list_sent_subjects(user):
    return [message["subject"] for message in get_services().mailer.list_messages(user.email)]


def sweep_during_smtp_outage():
    with (
        patch.object(get_services().mailer, "send_message", side_effect=SMTPServerDisconnected),
        pytest.raises(SMTPServerDisconnected),
    ):
        sweep_outbox()


def test_message_is_sent_once(owner, services):
    add_message(owner, "First")
    sweep_outbox()

    services.clock.advance_time(MIN_RETRY_DELAY)
    sweep_outbox()

    assert list_sent_subjects(owner) == ["First"]


def test_message_is_sent_after_an_smtp_outage(owner, services):
    add_message(owner, "First")
    sweep_during_smtp_outage()

    services.clock.advance_time(MIN_RETRY_DELAY)
    sweep_outbox()

    assert list_sent_subjects(owner) == ["First"]


def test_failing_message_does_not_block_the_next(owner):
    add_message(owner, "First")
    add_message(owner, "Second")
    sweep_during_smtp_outage()

    sweep_outbox()

    assert list_sent_subjects(owner) == ["Second"]


def test_expired_message_is_deleted_unsent(owner, services):
    add_message(owner, "First")

    services.clock.advance_time(MAX_MESSAGE_AGE)
    sweep_outbox()

    assert list_sent_subjects(owner) == []
    assert db.session.scalars(select(OutboxMessage)).all() == []
