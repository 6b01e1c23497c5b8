"""A year of seasonal bills that ends with the last complete month."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from uuid import uuid4

from soglia.core.clock import get_current_date
from soglia.expenses.models import BillCategory
from soglia.expenses.schemas import CreateBillRequest


@dataclass(frozen=True)
class Tariff:
    """Prices are in euros. `monthly_consumption` runs from January to December."""

    category: BillCategory
    months_per_bill: int
    monthly_fee: float
    unit: str | None = None
    unit_price: float = 0
    monthly_consumption: tuple[int, ...] = (0,) * 12


def get_month_start(month_offset: int) -> datetime.date:
    """Return the first day of the month that is `month_offset` months from the current one."""
    today = get_current_date()
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    return datetime.date(today.year + year_offset, month_index + 1, 1)


def build_bills(tariff: Tariff) -> list[CreateBillRequest]:
    return [_build_bill(tariff, offset) for offset in range(-12, 0, tariff.months_per_bill)]


def _build_bill(tariff: Tariff, start_offset: int) -> CreateBillRequest:
    end_offset = start_offset + tariff.months_per_bill
    consumption = sum(
        tariff.monthly_consumption[get_month_start(offset).month - 1]
        for offset in range(start_offset, end_offset)
    )
    amount = tariff.monthly_fee * tariff.months_per_bill + tariff.unit_price * consumption
    return CreateBillRequest(
        id=uuid4(),
        category=tariff.category,
        amount=round(Decimal(amount), 2),
        period_start=get_month_start(start_offset),
        period_end=get_month_start(end_offset) - datetime.timedelta(days=1),
        consumption=consumption if tariff.unit else None,
        unit=tariff.unit,
    )
