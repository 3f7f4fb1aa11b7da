"""The operator's `flask credits` commands."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from takelark.accounts.models import User
from takelark.billing.ledger import get_credit_balance, grant_pack_credits
from takelark.database import db
from takelark.events import publish_change

MAX_GRANT_COUNT = 100_000


@click.command("grant")
@click.argument("email")
@click.argument("count", type=click.IntRange(1, MAX_GRANT_COUNT))
@with_appcontext
def grant_credits(email: str, count: int) -> None:
    """Add COUNT credits that never expire to the account of EMAIL."""
    user = db.session.scalar(select(User).where(User.email == email.strip().lower()))
    if user is None:
        raise click.ClickException(f"No account has email={email}")
    grant_pack_credits(user.id, count)
    db.session.commit()
    publish_change(user.id, "credits")
    click.echo(f"{user.email} now has {get_credit_balance(user.id).total_credits} credits.")
