"""Appraises every row of a CSV table and writes the table with the prices appended."""

import csv
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from soglia.appraisal.engine import get_appraiser
from soglia.appraisal.home_rows import HOME_COLUMNS, has_value, parse_features, parse_position
from soglia.appraisal.model.records import Appraisal, LocatedHome
from soglia.cities.zone_lookup import ZoneIndex
from soglia.core.tables import TableHeader, TableRow, read_table

PRICE_COLUMNS = ("value_eur", "asking_price_eur", "asking_price_low_eur", "asking_price_high_eur")
FORMULA_PREFIXES = ("=", "+", "-", "@")
SIGNED_NUMBER = re.compile(r"[+-][\d.,]+")


@dataclass(frozen=True)
class AppraisedRow:
    """`appraisal` is `None` for a home without a position or a zone price."""

    cells: list[str]
    appraisal: Appraisal | None


def appraise_table(
    path: Path, zone_index: ZoneIndex, zone_prices: Mapping[str, Decimal]
) -> list[AppraisedRow]:
    return [
        AppraisedRow(row.cells, _appraise_row(row, zone_index, zone_prices))
        for row in read_table(path, HOME_COLUMNS)
    ]


def write_table(path: Path, header: TableHeader, rows: Sequence[AppraisedRow]) -> None:
    """Keep the input's delimiter and columns, except the prices of an earlier run."""
    indexes = [index for index, name in enumerate(header.column_names) if name not in PRICE_COLUMNS]

    def copy_cells(cells: Sequence[str]) -> list[str]:
        return [_escape_formula(cells[index]) if index < len(cells) else "" for index in indexes]

    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, delimiter=header.delimiter)
        writer.writerow([*copy_cells(header.column_names), *PRICE_COLUMNS])
        writer.writerows([*copy_cells(row.cells), *_list_prices(row.appraisal)] for row in rows)


def _appraise_row(
    row: TableRow, zone_index: ZoneIndex, zone_prices: Mapping[str, Decimal]
) -> Appraisal | None:
    features = parse_features(row)
    if not has_value(row, "lat") and not has_value(row, "lng"):
        return None
    lat, lng = parse_position(row)
    zone_id = zone_index.find_zone_id(lat, lng)
    if zone_id is None or zone_id not in zone_prices:
        return None
    home = LocatedHome(features, lat, lng, zone_id, zone_prices[zone_id])
    return get_appraiser().appraise_home(home, comparables=())


def _list_prices(appraisal: Appraisal | None) -> list[Decimal | None]:
    if appraisal is None:
        return [None] * len(PRICE_COLUMNS)
    return [
        appraisal.estimate.value,
        appraisal.asking_price,
        appraisal.asking_price_low,
        appraisal.asking_price_high,
    ]


def _escape_formula(cell: str) -> str:
    text = cell.strip()
    is_formula = text.startswith(FORMULA_PREFIXES) and not SIGNED_NUMBER.fullmatch(text)
    return f"'{cell}" if is_formula else cell
