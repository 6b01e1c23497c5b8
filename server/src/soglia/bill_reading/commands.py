"""The read-bill command."""

import json
from typing import BinaryIO

import click
from flask import Blueprint

from soglia.bill_reading.errors import BillFileError
from soglia.bill_reading.files import MAX_FILE_BYTES
from soglia.bill_reading.reader import read_bill

blueprint = Blueprint("bill_reading_commands", __name__, cli_group=None)


@blueprint.cli.command("read-bill")
@click.argument("file", type=click.File("rb"))
def print_bill(file: BinaryIO) -> None:
    """Print the fields of the bill in FILE as JSON. A refund has a negative amount."""
    try:
        reading = read_bill(file.read(MAX_FILE_BYTES + 1))
    except BillFileError as error:
        raise click.ClickException(f"{error} ({error.code})") from None
    sign = -1 if reading.is_credit_note else 1
    fields = {
        "category": reading.category and reading.category.value,
        "amount": reading.amount and float(sign * reading.amount.value),
        "periodStart": reading.period and reading.period.value.start.isoformat(),
        "periodEnd": reading.period and reading.period.value.end.isoformat(),
        "consumption": reading.consumption and float(reading.consumption.value),
        "unit": reading.unit and reading.unit.value,
    }
    click.echo(json.dumps(fields))
