"""Reads an `addresses/` directory: plain address tables or ANNCSU's export, and street names."""

import re
from collections.abc import Iterator, Sequence
from functools import cache
from pathlib import Path

from soglia.addresses.house_numbers import parse_house_number
from soglia.addresses.loading import AddressRow
from soglia.city_import.files import find_files
from soglia.city_import.geometry import parse_position
from soglia.city_import.records import AddressSource, ProgressReporter
from soglia.core.tables import InputFileError, TableRow, has_column, read_table

PROGRESS_INTERVAL_ROWS = 100_000
MISSING_HOUSE_NUMBERS = ("", "SNC", "S.N.C.")
ZERO_DECIMALS = re.compile(r"[.,]0+$")
PLAIN_COLUMNS = ("street", "house_number", "lat", "lng")
ANNCSU_COLUMNS = (
    "CODICE_COMUNE",
    "ODONIMO",
    "CIVICO",
    "ESPONENTE",
    "COORD_Y_COMUNE",
    "COORD_X_COMUNE",
)


def read_address_directory(
    directory: Path, cadastral_code: str, report_progress: ProgressReporter
) -> AddressSource | None:
    """Return None if `directory` is missing or empty."""
    if not find_files(directory, "*"):
        return None
    table_paths = find_files(directory, "*.csv") + find_files(directory, "*.csv.gz")
    street_paths = [path for path in table_paths if path.name.lower().startswith("streets.")]
    address_paths = [path for path in table_paths if path not in street_paths]
    if len(address_paths) != 1:
        reason = f"expected one .csv or .csv.gz table of addresses, found {len(address_paths)}"
        raise InputFileError(directory, reason)
    return AddressSource(
        rows=_read_addresses(address_paths[0], cadastral_code, report_progress),
        display_names=_read_display_names(street_paths),
    )


def _read_display_names(paths: Sequence[Path]) -> dict[str, str]:
    return {
        row.get_text("street"): display_name
        for path in paths
        for row in read_table(path, ["street", "display_name"])
        if (display_name := row.get_optional_text("display_name"))
    }


def _read_addresses(
    path: Path, cadastral_code: str, report_progress: ProgressReporter
) -> Iterator[AddressRow]:
    addresses = (
        _read_anncsu_export(path, cadastral_code, report_progress)
        if has_column(path, "ODONIMO")
        else read_plain_addresses(path)
    )
    row_count = 0
    for row_count, address in enumerate(addresses, start=1):
        if row_count % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(f"Read {row_count:,} addresses")
        yield address
    if row_count == 0:
        raise InputFileError(path, f"no row is an address of {cadastral_code} with coordinates")


def read_plain_addresses(path: Path) -> Iterator[AddressRow]:
    for row in read_table(path, PLAIN_COLUMNS):
        position = parse_position(row, "lat", "lng")
        yield AddressRow(row.get_text("street"), _get_house_number(row, "house_number"), *position)


def _read_anncsu_export(
    path: Path, cadastral_code: str, report_progress: ProgressReporter
) -> Iterator[AddressRow]:
    skipped_count = 0
    for row in read_table(path, ANNCSU_COLUMNS):
        if row.get_text("CODICE_COMUNE").upper() != cadastral_code:
            continue
        if row.get_optional_text("CIVICO") and row.get_optional_text("COORD_X_COMUNE"):
            house_number = _get_house_number(row, "CIVICO") + _format_suffix(row)
            position = parse_position(row, "COORD_Y_COMUNE", "COORD_X_COMUNE")
            yield AddressRow(row.get_text("ODONIMO"), house_number, *position)
        else:
            skipped_count += 1
    if skipped_count:
        report_progress(f"Skipped {skipped_count:,} entrances with no number or no coordinates")


def _get_house_number(row: TableRow, column: str) -> str:
    """Read `83.0`, as a numeric column is exported, as `83`."""
    text = row.get_optional_text(column)
    if not _is_house_number(text):
        raise row.build_error(f"{column} {text!r} is not a house number such as 4, 4A or SNC")
    return text if text.isalnum() else ZERO_DECIMALS.sub("", text)


@cache
def _is_house_number(text: str) -> bool:
    return parse_house_number(text) is not None or text.upper() in MISSING_HOUSE_NUMBERS


def _format_suffix(row: TableRow) -> str:
    """A numeric suffix needs a slash: number 12 with suffix 1 is 12/1, not 121."""
    suffix = row.get_optional_text("ESPONENTE")
    return f"/{suffix}" if suffix[:1].isdigit() else suffix
