"""The result of reading a bill."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Generic, TypeVar

from soglia.expenses.models import BillCategory

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Box:
    """Fractions of the page's width and height, from its top left corner.

    The page is the file as a viewer displays it, with EXIF orientation or PDF rotation applied.
    """

    left: float
    top: float
    width: float
    height: float


@dataclass(frozen=True)
class Source:
    """Where a value was read, and the text there. `page_number` starts at 1."""

    page_number: int
    box: Box
    text: str


@dataclass(frozen=True)
class ReadField(Generic[ValueT]):
    value: ValueT
    source: Source


@dataclass(frozen=True)
class Period:
    """Includes both dates."""

    start: datetime.date
    end: datetime.date


@dataclass(frozen=True)
class BillReading:
    """An absent or uncertain field is None. `amount` is never negative: see `is_credit_note`."""

    category: ReadField[BillCategory] | None = None
    amount: ReadField[Decimal] | None = None
    is_credit_note: bool = False
    period: ReadField[Period] | None = None
    consumption: ReadField[Decimal] | None = None
    unit: ReadField[str] | None = None
