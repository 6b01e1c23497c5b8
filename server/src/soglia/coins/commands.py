"""Operator commands for coins."""

import click
from flask import Blueprint

from soglia.accounts.commands import require_user
from soglia.accounts.identifiers import normalize_email
from soglia.coins.ledger import record_transaction
from soglia.coins.models import CoinReason
from soglia.core.database import commit_transaction

MAX_GRANTED_COINS = 100_000

blueprint = Blueprint("coin_commands", __name__, cli_group=None)


@blueprint.cli.command("grant-coins")
@click.argument("email", type=normalize_email)
@click.argument("count", type=click.IntRange(1, MAX_GRANTED_COINS))
def grant_coins(email: str, count: int) -> None:
    """Credit COUNT coins to the account that signs in with EMAIL."""
    user = require_user(email)
    record_transaction(user.id, count, CoinReason.GRANT)
    commit_transaction()
    click.echo(f"{email} now has a coin balance of {user.coin_balance}.")
