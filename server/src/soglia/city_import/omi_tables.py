"""Reads one city's rows from OMI's VALORI (quotations) and ZONE (names) tables."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from pathlib import Path

from soglia.city_import.records import PriceRange
from soglia.core.tables import InputFileError, TableRow, read_table

CADASTRAL_CODE_PATTERN = r"[A-Z]\d{3}"
ZONE_CODE_PATTERN = r"[A-Z]\d+"
PRICE_LIMITS_EUR_M2 = (50, 100_000)
MONTHLY_RENT_LIMITS_EUR_M2 = (0, 999)
STATES = ("NORMALE", "OTTIMO", "SCADENTE")

RESIDENTIAL_TYPOLOGIES = (20, 21, 1)
"""Standard dwellings, economy dwellings and houses, in order of preference."""

PREFERRED_CATEGORIES = [
    (typology, state) for state in ("NORMALE", "OTTIMO") for typology in RESIDENTIAL_TYPOLOGIES
]


def read_price_ranges(path: Path, cadastral_code: str) -> dict[str, PriceRange]:
    """Return the preferred residential range of each zone that has one, by zone code."""
    columns = ["Zona", "Cod_Tip", "Stato", "Compr_min", "Compr_max", "Loc_min", "Loc_max"]
    ranges_by_category: dict[tuple[int, str], dict[str, PriceRange]] = {}
    for row in _read_city_rows(path, cadastral_code, columns):
        zone_code, category = _get_code(row, "Zona", ZONE_CODE_PATTERN), _parse_category(row)
        price_range = _parse_price_range(row)
        ranges = ranges_by_category.setdefault(category, {})
        if price_range and ranges.setdefault(zone_code, price_range) != price_range:
            raise row.build_error(
                f"an earlier row has other prices for Zona {zone_code} and this Cod_Tip and Stato"
            )
    preferred_ranges: dict[str, PriceRange] = {}
    for category in reversed(PREFERRED_CATEGORIES):
        preferred_ranges |= ranges_by_category.get(category, {})
    return preferred_ranges


def read_zone_labels(path: Path, cadastral_code: str) -> dict[str, str]:
    """Return each zone's `Zona_Descr`, by zone code."""
    return {
        _get_code(row, "Zona", ZONE_CODE_PATTERN): row.get_text("Zona_Descr")
        for row in _read_city_rows(path, cadastral_code, ["Zona", "Zona_Descr"])
    }


def _read_city_rows(path: Path, cadastral_code: str, columns: Sequence[str]) -> Iterator[TableRow]:
    row_count = 0
    for row in read_table(path, ["Comune_amm", *columns]):
        if _get_code(row, "Comune_amm", CADASTRAL_CODE_PATTERN) == cadastral_code:
            row_count += 1
            yield row
    if row_count == 0:
        raise InputFileError(path, f"no row has Comune_amm {cadastral_code}")


def _get_code(row: TableRow, column: str, pattern: str) -> str:
    code = row.get_text(column).upper()
    if not re.fullmatch(pattern, code):
        raise row.build_error(f"{column} {code!r} is not a letter followed by digits ({pattern})")
    return code


def _parse_category(row: TableRow) -> tuple[int, str]:
    typology = int(row.get_number("Cod_Tip", 0, 999))
    state = row.get_optional_text("Stato").upper()
    if typology in RESIDENTIAL_TYPOLOGIES and state not in STATES:
        raise row.build_error(f"Stato {state!r} is not one of {', '.join(STATES)}")
    return typology, state


def _parse_price_range(row: TableRow) -> PriceRange | None:
    prices = _parse_bounds(row, "Compr_min", "Compr_max", PRICE_LIMITS_EUR_M2)
    rents = _parse_bounds(row, "Loc_min", "Loc_max", MONTHLY_RENT_LIMITS_EUR_M2)
    if prices is None:
        return None
    return PriceRange(*prices, round((rents[0] + rents[1]) / 2, 2) if rents else None)


def _parse_bounds(
    row: TableRow, min_column: str, max_column: str, limits: tuple[int, int]
) -> tuple[Decimal, Decimal] | None:
    """OMI writes a missing range as two empty cells or two zeros."""
    if not (row.get_optional_text(min_column) + row.get_optional_text(max_column)).strip("0.,"):
        return None
    minimum, maximum = row.get_number(min_column, *limits), row.get_number(max_column, *limits)
    if minimum > maximum:
        raise row.build_error(f"{min_column} {minimum} is greater than {max_column} {maximum}")
    return minimum, maximum
