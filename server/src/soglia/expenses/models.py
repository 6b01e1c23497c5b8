"""Utility bills, and the other entries of a home's income statement."""

import datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from soglia.core.errors import InvalidFieldsError
from soglia.homes.children import HomeChild

MAX_PERIOD_DAYS = 1827
"""Five years with two leap days, which leaves room for a late adjustment bill."""


class BillCategory(StrEnum):
    ELECTRICITY = auto()
    GAS = auto()
    WATER = auto()
    BUILDING = auto()
    INTERNET = auto()
    WASTE = auto()
    HEATING = auto()


class BillMethod(StrEnum):
    SCAN = auto()
    MANUAL = auto()


class Bill(HomeChild):
    """The period includes both dates. The `amount` of a credit note is a refund."""

    __tablename__ = "bills"

    category: Mapped[BillCategory]
    amount: Mapped[Decimal]
    is_credit_note: Mapped[bool]
    period_start: Mapped[datetime.date]
    period_end: Mapped[datetime.date]
    consumption: Mapped[Decimal | None]
    unit: Mapped[str | None]
    method: Mapped[BillMethod]

    def validate_fields(self) -> None:
        day_count = (self.period_end - self.period_start).days + 1
        if day_count < 1:
            raise InvalidFieldsError({"periodEnd": "end_before_start"})
        if day_count > MAX_PERIOD_DAYS:
            raise InvalidFieldsError({"periodEnd": "period_too_long"})


class EntryCategory(StrEnum):
    RENT = auto()
    OTHER_INCOME = auto()
    INSURANCE = auto()
    MAINTENANCE = auto()
    OTHER_COST = auto()


class Recurrence(StrEnum):
    MONTHLY = auto()
    QUARTERLY = auto()
    SEMIANNUAL = auto()
    YEARLY = auto()


class Entry(HomeChild):
    """A recurring entry repeats from `date` through `end_date`, or indefinitely if that is null."""

    __tablename__ = "entries"

    category: Mapped[EntryCategory]
    label: Mapped[str | None]
    amount: Mapped[Decimal]
    date: Mapped[datetime.date]
    recurrence: Mapped[Recurrence | None]
    end_date: Mapped[datetime.date | None]

    def validate_fields(self) -> None:
        if self.end_date is None:
            return
        if self.recurrence is None:
            raise InvalidFieldsError({"endDate": "recurrence_required"})
        if self.end_date < self.date:
            raise InvalidFieldsError({"endDate": "end_before_start"})
