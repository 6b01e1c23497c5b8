"""The features of a home that a valuation reads."""

from dataclasses import dataclass, fields
from decimal import Decimal
from enum import StrEnum, auto


class PropertyType(StrEnum):
    APARTMENT = auto()
    PENTHOUSE = auto()
    HOUSE = auto()


class Condition(StrEnum):
    """Ordered from worst to best."""

    TO_RENOVATE = auto()
    GOOD = auto()
    RENOVATED = auto()
    NEW = auto()


class EnergyClass(StrEnum):
    """Ordered from best to worst. Certificates from before October 2015 have a plain A."""

    A4 = "A4"
    A3 = "A3"
    A2 = "A2"
    A1 = "A1"
    A = "A"
    B = "B"
    C = "C"
    D = "D"
    E = "E"
    F = "F"
    G = "G"


@dataclass(frozen=True)
class HomeFeatures:
    """`None` is unknown. `area_m2` is gross; `floor` is 0 at ground level and negative below."""

    area_m2: Decimal
    property_type: PropertyType | None = None
    rooms: int | None = None
    bathrooms: int | None = None
    floor: int | None = None
    lift: bool | None = None
    year: int | None = None
    condition: Condition | None = None
    energy_class: EnergyClass | None = None
    balcony: bool | None = None
    terrace: bool | None = None
    garden: bool | None = None
    cellar: bool | None = None
    parking: bool | None = None


def read_features(record: object) -> HomeFeatures:
    """`record` has an attribute for each feature."""
    return HomeFeatures(
        **{field.name: getattr(record, field.name) for field in fields(HomeFeatures)}
    )
