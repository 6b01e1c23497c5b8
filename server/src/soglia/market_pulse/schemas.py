"""Request and response schemas of the market pulse."""

from pydantic import Field

from soglia.cities.schemas import QuotationResponse
from soglia.cities.semesters import Semester
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText


class MarketPulseQuery(RequestSchema):
    """An absent or unknown `cityId` selects the first city of `GET /cities`."""

    city_id: UserText | None = Field(default=None, max_length=100)


class PriceTrend(ResponseSchema):
    """The price of a zone or a city. `growthPct` covers 12 months; `history` is oldest first."""

    name: str
    semester: Semester
    median_eur_m2: Euros
    growth_pct: float | None
    history: list[QuotationResponse]


class MarketPulseResponse(ResponseSchema):
    """`zone` and `newMatchCount` are personal. `city` holds the medians of the city's zones."""

    zone: PriceTrend | None
    city: PriceTrend | None
    new_match_count: int
