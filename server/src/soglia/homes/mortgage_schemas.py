"""Request and response bodies of a mortgage and its events."""

import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from soglia.core.schemas import Euros, RequestSchema, ResponseSchema
from soglia.homes.mortgage_models import PrepaymentKeeps

PositiveEuros = Annotated[Euros, Field(gt=0, le=100_000_000)]
AnnualRatePct = Annotated[
    Decimal, Field(ge=0, le=30, decimal_places=4), WithJsonSchema({"type": "number"})
]
MortgageDate = Annotated[
    datetime.date, Field(ge=datetime.date(1950, 1, 1), le=datetime.date(2150, 1, 1))
]


class MortgageTermsRequest(RequestSchema):
    """`annualRatePct` is the nominal rate at `startDate`, one month before the first payment."""

    principal: PositiveEuros
    annual_rate_pct: AnnualRatePct
    term_months: int = Field(ge=1, le=600)
    start_date: MortgageDate


class RateChangeRequest(RequestSchema):
    date: MortgageDate
    annual_rate_pct: AnnualRatePct


class PrepaymentRequest(RequestSchema):
    date: MortgageDate
    amount: PositiveEuros
    keeps: PrepaymentKeeps


class RateChangeResponse(ResponseSchema):
    id: UUID
    date: datetime.date
    annual_rate_pct: float


class PrepaymentResponse(ResponseSchema):
    id: UUID
    date: datetime.date
    amount: Euros
    keeps: PrepaymentKeeps


class MortgageResponse(ResponseSchema):
    principal: Euros
    annual_rate_pct: float
    term_months: int
    start_date: datetime.date
    rate_changes: list[RateChangeResponse]
    prepayments: list[PrepaymentResponse]
