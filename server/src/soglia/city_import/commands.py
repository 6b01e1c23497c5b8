"""Loads a city directory into the database."""

from pathlib import Path

import click
from flask import Blueprint

from soglia.city_import.city_directory import read_city_directory
from soglia.city_import.storing import store_city
from soglia.core.database import commit_transaction, roll_back_transaction
from soglia.core.tables import InputFileError

blueprint = Blueprint("city_import_commands", __name__, cli_group=None)


@blueprint.cli.command("import-city")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def import_city(directory: Path) -> None:
    """Load the city in DIRECTORY, in one transaction."""
    try:
        city = read_city_directory(directory, click.echo)
        store_city(city, click.echo)
    except (InputFileError, OSError) as error:
        roll_back_transaction()
        raise click.ClickException(f"{error}. Nothing was changed.") from None
    commit_transaction()
    click.echo(f"Imported {city.name}, semester {city.current_semester}")
