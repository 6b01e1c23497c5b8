"""Operator commands for accounts."""

import click
from flask import Blueprint

from soglia.accounts.identifiers import normalize_email
from soglia.accounts.models import Role, User
from soglia.accounts.service import find_user
from soglia.core.database import commit_transaction

blueprint = Blueprint("account_commands", __name__, cli_group=None)


@blueprint.cli.command("set-role")
@click.argument("email", type=normalize_email)
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
def set_role(email: str, role: Role) -> None:
    """Set the role of the account that signs in with EMAIL."""
    require_user(email).role = role
    commit_transaction()
    click.echo(f"{email} now has the role {role}.")


def require_user(email: str) -> User:
    user = find_user(email)
    if user is None:
        raise click.ClickException(
            f"No account has the email {email}; its user must sign in first."
        )
    return user
