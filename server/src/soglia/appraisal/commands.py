"""The appraise-csv command."""

from decimal import Decimal
from pathlib import Path

import click
from flask import Blueprint
from sqlalchemy import select

from soglia.appraisal.csv_appraisal import appraise_table, write_table
from soglia.appraisal.home_rows import HOME_COLUMNS
from soglia.cities.models import Quotation, Zone
from soglia.cities.semesters import Semester
from soglia.cities.zone_lookup import get_zone_index
from soglia.core.database import db
from soglia.core.tables import InputFileError, read_header

blueprint = Blueprint("appraisal_commands", __name__, cli_group=None)


@blueprint.cli.command("appraise-csv")
@click.argument(
    "input_path", metavar="INPUT", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.argument("output_path", metavar="OUTPUT", type=click.Path(dir_okay=False, path_type=Path))
@click.option(
    "--semester", metavar="YYYY-S", help="OMI semester, as in 2023-1. Default: the latest."
)
def appraise_csv(input_path: Path, output_path: Path, semester: Semester | None) -> None:
    """Copy the homes in INPUT to OUTPUT with their value, asking price and its 80% range."""
    zone_prices = _load_zone_prices(semester)
    try:
        rows = appraise_table(input_path, get_zone_index(), zone_prices)
        write_table(output_path, read_header(input_path, HOME_COLUMNS), rows)
    except InputFileError as error:
        raise click.ClickException(f"{error}. Nothing was written.") from None
    except OSError as error:
        raise click.FileError(str(output_path), error.strerror) from None
    appraised_count = sum(row.appraisal is not None for row in rows)
    click.echo(f"Appraised {appraised_count} of {len(rows)} homes")
    if appraised_count < len(rows):
        click.echo("The others have no position in a quoted zone, so their prices are empty")


def _load_zone_prices(semester: Semester | None) -> dict[str, Decimal]:
    query = select(Quotation).join(Zone).where(Quotation.semester == (semester or Zone.semester))
    if prices := {item.zone_id: item.median_eur_m2 for item in db.session.scalars(query)}:
        return prices
    semesters = sorted(db.session.scalars(select(Quotation.semester).distinct()))
    if not semesters:
        raise click.ClickException("The database has no quotations; run import-city first")
    reason = f"{semester!r} is not one of {', '.join(semesters)}"
    raise click.BadParameter(reason, param_hint="--semester")
