import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from takelark.accounts.models import SignInCode, User
from takelark.billing.ledger import grant_signup_credits
from takelark.connections.models import SocialAccount
from takelark.connections.revocations import schedule_revocations
from takelark.database import db
from takelark.files.deletion import schedule_file_deletion
from takelark.files.keys import get_account_prefix
from takelark.shoots.models import Shoot


def get_or_create_user(email: str) -> User:
    """Return the account of `email`. A new one gets its sign-up credits. The caller commits."""
    created_id = db.session.scalar(
        insert(User).values(email=email).on_conflict_do_nothing().returning(User.id)
    )
    if created_id is not None:
        grant_signup_credits(created_id)
    return db.session.scalars(select(User).where(User.email == email)).one()


def delete_user(user_id: uuid.UUID) -> None:
    """Delete the account's rows by cascade, and its files and tokens later. The caller commits."""
    user = db.session.get_one(User, user_id)
    # Other writers lock a shoot before its account, so the reverse order could deadlock.
    db.session.execute(select(Shoot.id).where(Shoot.user_id == user_id).with_for_update())
    schedule_revocations(SocialAccount.user_id == user_id)
    schedule_file_deletion(get_account_prefix(user_id))
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user_id))
