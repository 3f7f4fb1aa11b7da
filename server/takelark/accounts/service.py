from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from takelark.accounts.models import User
from takelark.database import db


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()
