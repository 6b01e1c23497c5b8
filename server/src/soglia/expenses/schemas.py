"""Request and response bodies of bills and entries.

The defaults of an update request are never applied; they make a field optional but not nullable.
"""

import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field, WithJsonSchema

from soglia.core.clock import get_current_date
from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, RequestSchema, UserText
from soglia.expenses.models import BillCategory, BillMethod, EntryCategory, Recurrence
from soglia.homes.children import ChildResponse, CreateChildRequest

Amount = Annotated[Euros, Field(ge=0, le=10_000_000)]
StatementDate = Annotated[
    datetime.date, Field(ge=datetime.date(2000, 1, 1), le=datetime.date(2099, 12, 31))
]
Consumption = Annotated[
    Decimal, Field(ge=0, le=50_000, decimal_places=2), WithJsonSchema({"type": "number"})
]
Unit = Annotated[UserText, Field(min_length=1, max_length=12)]
Label = Annotated[UserText, Field(min_length=1, max_length=80)]


class CreateBillRequest(CreateChildRequest):
    """`id` is chosen by the client. The period includes both dates."""

    category: BillCategory
    amount: Amount
    is_credit_note: bool = False
    period_start: StatementDate
    period_end: StatementDate
    consumption: Consumption | None = None
    unit: Unit | None = None
    method: BillMethod = BillMethod.MANUAL


class UpdateBillRequest(RequestSchema):
    """An omitted field keeps its value, and null clears it."""

    category: BillCategory = Field(default_factory=lambda: BillCategory.ELECTRICITY)
    amount: Amount = Field(default_factory=Decimal)
    is_credit_note: bool = Field(default_factory=bool)
    period_start: StatementDate = Field(default_factory=get_current_date)
    period_end: StatementDate = Field(default_factory=get_current_date)
    consumption: Consumption | None = None
    unit: Unit | None = None


class BillResponse(ChildResponse):
    """`amount` is never negative: it is refund income if `isCreditNote`, otherwise a cost."""

    category: BillCategory
    amount: Euros
    is_credit_note: bool
    period_start: datetime.date
    period_end: datetime.date
    consumption: float | None
    unit: str | None
    method: BillMethod


class BillPage(PageResponse[BillResponse]):
    pass


class CreateEntryRequest(CreateChildRequest):
    """`id` is chosen by the client. `endDate` requires a `recurrence`."""

    category: EntryCategory
    label: Label | None = None
    amount: Amount
    date: StatementDate
    recurrence: Recurrence | None = None
    end_date: StatementDate | None = None


class UpdateEntryRequest(RequestSchema):
    """An omitted field keeps its value, and null clears it."""

    category: EntryCategory = Field(default_factory=lambda: EntryCategory.RENT)
    label: Label | None = None
    amount: Amount = Field(default_factory=Decimal)
    date: StatementDate = Field(default_factory=get_current_date)
    recurrence: Recurrence | None = None
    end_date: StatementDate | None = None


class EntryResponse(ChildResponse):
    """`amount` is income in the categories `rent` and `other_income`, otherwise a cost."""

    category: EntryCategory
    label: str | None
    amount: Euros
    date: datetime.date
    recurrence: Recurrence | None
    end_date: datetime.date | None


class EntryPage(PageResponse[EntryResponse]):
    pass
