"""The result of a bill-reading job."""

import datetime
from typing import Generic, TypeVar

from soglia.ai_jobs.schemas import JobResponse
from soglia.core.schemas import ResponseSchema
from soglia.expenses.models import BillCategory

ValueT = TypeVar("ValueT")


class SourceBox(ResponseSchema):
    """Fractions of the upright page's width and height, from its top left corner."""

    left: float
    top: float
    width: float
    height: float


class FieldSource(ResponseSchema):
    """Where a value was read, and the text there. `pageNumber` starts at 1."""

    page_number: int
    box: SourceBox
    text: str


class BillPeriod(ResponseSchema):
    """Includes both dates."""

    start: datetime.date
    end: datetime.date


class ReadFieldResponse(ResponseSchema, Generic[ValueT]):
    value: ValueT
    source: FieldSource


class ReadCategory(ReadFieldResponse[BillCategory]):
    pass


class ReadNumber(ReadFieldResponse[float]):
    pass


class ReadPeriod(ReadFieldResponse[BillPeriod]):
    pass


class ReadUnit(ReadFieldResponse[str]):
    pass


class BillReadingResponse(ResponseSchema):
    """An absent or uncertain field is null. `amount` is never negative: see `isCreditNote`."""

    category: ReadCategory | None
    amount: ReadNumber
    is_credit_note: bool
    period: ReadPeriod | None
    consumption: ReadNumber | None
    unit: ReadUnit | None


class BillJobResponse(JobResponse[BillReadingResponse, None]):
    """Fails with `no_amount` if the amount due cannot be read."""
