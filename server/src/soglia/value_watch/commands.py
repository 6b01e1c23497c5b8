"""The operator command of the daily check."""

import click
from flask import Blueprint

from soglia.value_watch import service

blueprint = Blueprint("value_watch_commands", __name__, cli_group=None)


@blueprint.cli.command("revalue-homes")
def revalue_homes() -> None:
    """Bring every home to its zone's current price, and alert the owners of a 2% move."""
    summary = service.revalue_homes()
    click.echo(
        f"Zones assigned: {summary.zone_assignment_count:,}; "
        f"valuations written: {summary.valuation_count:,}; alerts raised: {summary.alert_count:,}"
    )
