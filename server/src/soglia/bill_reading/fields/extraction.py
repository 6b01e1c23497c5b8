"""Combines the fields found on the pages of one bill."""

from collections.abc import Sequence
from dataclasses import replace

from soglia.bill_reading.fields.amount import find_amount
from soglia.bill_reading.fields.category import find_category
from soglia.bill_reading.fields.consumption import UNITS_BY_CATEGORY, find_consumption
from soglia.bill_reading.fields.period import find_period
from soglia.bill_reading.reading import BillReading
from soglia.bill_reading.text.page import Page


def extract_fields(pages: Sequence[Page]) -> BillReading:
    """Each field comes from the first page that has it, since a bill starts with its summary."""
    category_field = next(filter(None, map(find_category, pages)), None)
    category = category_field.value if category_field else None
    amount = find_amount(pages)
    consumption = next(filter(None, (find_consumption(page, category) for page in pages)), None)
    return BillReading(
        category=category_field,
        amount=replace(amount, value=abs(amount.value)) if amount else None,
        is_credit_note=amount is not None and amount.value < 0,
        period=next(filter(None, (find_period(page, category) for page in pages)), None),
        consumption=consumption.number if consumption else None,
        unit=consumption.unit if consumption else None,
    )


def is_complete(reading: BillReading) -> bool:
    if not (reading.category and reading.amount and reading.period):
        return False
    return reading.consumption is not None or reading.category.value not in UNITS_BY_CATEGORY
