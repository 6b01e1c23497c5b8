"""Loads the cities in `CITY_DATA_DIRECTORY`, or the sample Rome if it has none."""

import os
from pathlib import Path

import click
from sqlalchemy import select

from dev.sample_rome.reading import compute_sample_digest, read_sample_rome
from soglia.cities.models import City
from soglia.city_import.city_directory import (
    MANIFEST_FILE_NAME,
    compute_directory_digest,
    read_city_directory,
)
from soglia.city_import.storing import store_city
from soglia.core.database import commit_transaction, db
from soglia.core.paths import SERVER_DIRECTORY
from soglia.core.tables import InputFileError


def get_city_data_directory() -> Path:
    """Resolve `CITY_DATA_DIRECTORY` against the repository root."""
    return SERVER_DIRECTORY.parent / (os.environ.get("CITY_DATA_DIRECTORY") or "server/cities")


def find_city_directories() -> list[Path]:
    """`CITY_DATA_DIRECTORY` holds city directories or is one."""
    root = get_city_data_directory()
    manifests = [*root.glob(MANIFEST_FILE_NAME), *root.glob(f"*/{MANIFEST_FILE_NAME}")]
    return sorted(path.parent for path in manifests)


def load_development_cities() -> None:
    """Skip a city whose files have not changed since it was loaded. Needs an app context."""
    loaded_digests = set(db.session.scalars(select(City.source_digest)))
    directories = find_city_directories()
    if not directories and compute_sample_digest() not in loaded_digests:
        click.echo("CITY_DATA_DIRECTORY has no city; loading the sample Rome")
        store_city(read_sample_rome(), click.echo)
    try:
        for directory in directories:
            if compute_directory_digest(directory) not in loaded_digests:
                store_city(read_city_directory(directory, click.echo), click.echo)
    except InputFileError as error:
        raise SystemExit(str(error)) from None
    commit_transaction()
