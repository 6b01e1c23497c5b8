"""The result of a valuation model, and the arithmetic that every model shares."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto
from math import prod
from typing import TypedDict

RANGE_STEP_EUROS = 1000
SALE_TO_ASKING_RATIO = 0.925


class FactorName(StrEnum):
    MARKET = auto()
    LOCATION = auto()
    SIZE = auto()
    PROPERTY_TYPE = auto()
    FLOOR = auto()
    LIFT = auto()
    CONDITION = auto()
    YEAR = auto()
    ENERGY = auto()
    ROOMS = auto()
    BATHROOMS = auto()
    BALCONY = auto()
    TERRACE = auto()
    GARDEN = auto()
    CELLAR = auto()
    PARKING = auto()
    COMPARABLES = auto()


class ValuationSource(StrEnum):
    QUICK = auto()
    AI = auto()


class Factor(TypedDict):
    """A multiplier of `1 + delta_pct / 100`, in the shape that is stored as JSON."""

    name: FactorName
    delta_pct: float


@dataclass(frozen=True)
class Estimate:
    value: Decimal
    low: Decimal
    high: Decimal
    factors: list[Factor]
    source: ValuationSource
    model_version: str


def round_to_euro(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal(1), ROUND_HALF_UP)


def round_to_thousand_euros(amount: Decimal | float) -> Decimal:
    return Decimal(round(amount / RANGE_STEP_EUROS) * RANGE_STEP_EUROS)


def multiply_deltas(deltas_pct: Iterable[float]) -> Decimal:
    """Return the product of each `1 + delta / 100`."""
    return prod((1 + Decimal(str(delta)) / 100 for delta in deltas_pct), start=Decimal(1))


def apply_deltas(amount: Decimal, deltas_pct: Iterable[float]) -> Decimal:
    """Multiply `amount` by each `1 + delta / 100`, rounding only the result."""
    return round_to_euro(amount * multiply_deltas(deltas_pct))
