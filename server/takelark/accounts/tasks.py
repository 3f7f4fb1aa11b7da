import uuid

from celery import shared_task
from sqlalchemy import delete, select

from takelark.accounts.codes import (
    CODE_LIFETIME,
    CODE_LIFETIME_MINUTES,
    RETENTION_PERIOD,
    generate_code,
)
from takelark.accounts.models import SignInCode
from takelark.database import db
from takelark.jobs import SWEEP_INTERVAL, try_lock_record
from takelark.queues import enqueue_task
from takelark.services import get_current_time, get_services

MAIL_TIME_LIMIT_SECONDS = 30


@shared_task(soft_time_limit=MAIL_TIME_LIMIT_SECONDS)
def send_sign_in_code(sign_in_code_id: uuid.UUID) -> None:
    with try_lock_record(sign_in_code_id) as is_acquired:
        sign_in_code = db.session.get(SignInCode, sign_in_code_id)
        if not is_acquired or sign_in_code is None or sign_in_code.is_sent:
            return
        code = generate_code(sign_in_code)
        db.session.commit()
        get_services().mailer.send_message(
            sign_in_code.email,
            f"{code} is your Takelark code",
            f"Enter {code} in Takelark to sign in. It works once, for {CODE_LIFETIME_MINUTES} "
            "minutes.\n\nIf you didn't ask for it, you can ignore this email.",
        )
        sign_in_code.is_sent = True
        db.session.commit()


@shared_task
def sweep_sign_in_codes() -> None:
    """Enqueue the codes whose message was lost or whose mail failed, and delete old rows."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.created_at < now - RETENTION_PERIOD))
    unsent_ids = db.session.scalars(
        select(SignInCode.id).where(
            ~SignInCode.is_sent,
            SignInCode.created_at.between(now - CODE_LIFETIME, now - SWEEP_INTERVAL),
        )
    ).all()
    db.session.commit()
    for sign_in_code_id in unsent_ids:
        enqueue_task(send_sign_in_code, sign_in_code_id)


SCHEDULE = {sweep_sign_in_codes.name: SWEEP_INTERVAL}
