"""Parses homes from CSV rows, for `appraise-csv` and for fitting. An empty cell is unknown."""

from collections.abc import Mapping
from typing import TypeVar

from soglia.core.tables import TableRow
from soglia.valuation.features import Condition, EnergyClass, HomeFeatures, PropertyType

HOME_COLUMNS = (
    "area_m2",
    "room_count",
    "bathroom_count",
    "floor",
    "condition",
    "year_built",
    "property_type",
    "has_balcony",
    "has_terrace",
    "has_cellar",
    "has_private_garden",
    "has_parking",
    "lat",
    "lng",
)

PROPERTY_TYPES = {item.value: item for item in PropertyType} | {"loft": PropertyType.APARTMENT}
CONDITIONS = {item.value: item for item in Condition}
ENERGY_CLASSES = {item.lower(): item for item in EnergyClass}
BOOLEANS = {
    **dict.fromkeys(("1", "1.0", "true", "yes", "vero", "sì", "si"), True),
    **dict.fromkeys(("0", "0.0", "false", "no", "falso"), False),
}

ChoiceT = TypeVar("ChoiceT")


def parse_features(row: TableRow) -> HomeFeatures:
    """A column that was not requested from `read_table` is unknown."""
    return HomeFeatures(
        area_m2=row.get_number("area_m2", 10, 5000),
        property_type=_parse_choice(row, "property_type", PROPERTY_TYPES),
        rooms=_parse_integer(row, "room_count", 1, 50),
        bathrooms=_parse_integer(row, "bathroom_count", 0, 20),
        floor=_parse_integer(row, "floor", -3, 60),
        lift=_parse_choice(row, "has_lift", BOOLEANS),
        year=_parse_integer(row, "year_built", 1000, 2100),
        condition=_parse_choice(row, "condition", CONDITIONS),
        energy_class=_parse_choice(row, "energy_class", ENERGY_CLASSES),
        balcony=_parse_choice(row, "has_balcony", BOOLEANS),
        terrace=_parse_choice(row, "has_terrace", BOOLEANS),
        garden=_parse_choice(row, "has_private_garden", BOOLEANS),
        cellar=_parse_choice(row, "has_cellar", BOOLEANS),
        parking=_parse_choice(row, "has_parking", BOOLEANS),
    )


def parse_position(row: TableRow) -> tuple[float, float]:
    """Return the latitude and longitude."""
    return float(row.get_number("lat", -90, 90)), float(row.get_number("lng", -180, 180))


def has_value(row: TableRow, column: str) -> bool:
    return column in row.header.column_indexes and bool(row.get_optional_text(column))


def _parse_integer(row: TableRow, column: str, minimum: int, maximum: int) -> int | None:
    if not has_value(row, column):
        return None
    number = row.get_number(column, minimum, maximum)
    if number != int(number):
        raise row.build_error(f"{column} {row.get_text(column)!r} is not an integer")
    return int(number)


def _parse_choice(row: TableRow, column: str, choices: Mapping[str, ChoiceT]) -> ChoiceT | None:
    if not has_value(row, column):
        return None
    text = row.get_text(column)
    key = text.lower().replace(" ", "_")
    if key not in choices:
        raise row.build_error(f"{column} {text!r} is not empty or one of {', '.join(choices)}")
    return choices[key]
