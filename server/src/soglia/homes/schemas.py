"""Request and response bodies of homes and their valuations."""

import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema, model_validator
from pydantic_core import PydanticCustomError, PydanticKnownError

from soglia.cities.schemas import ZoneSummary
from soglia.core.clock import get_current_date
from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText
from soglia.homes.models import CadastralCategory
from soglia.homes.mortgage_schemas import (
    MortgageResponse,
    PositiveEuros,
    PrepaymentRequest,
    RateChangeRequest,
)
from soglia.valuation.estimate import FactorName, ValuationSource
from soglia.valuation.features import Condition, EnergyClass, PropertyType

MAX_YEARS_UNTIL_COMPLETION = 5


def _check_year(year: int) -> int:
    max_year = get_current_date().year + MAX_YEARS_UNTIL_COMPLETION
    if year > max_year:
        raise PydanticKnownError("less_than_equal", {"le": max_year})
    return year


def _check_purchase_date(date: datetime.date) -> datetime.date:
    # The device's time zone can be one day ahead of the server's.
    max_date = get_current_date() + datetime.timedelta(days=1)
    if date > max_date:
        raise PydanticKnownError("less_than_equal", {"le": max_date.isoformat()})
    return date


Address = Annotated[UserText, Field(min_length=1, max_length=200)]
MIN_AREA_M2 = 15
MAX_AREA_M2 = 2000
GrossArea = Annotated[
    Decimal,
    Field(ge=MIN_AREA_M2, le=MAX_AREA_M2, decimal_places=2),
    WithJsonSchema({"type": "number"}),
]
ConstructionYear = Annotated[int, Field(ge=1000), AfterValidator(_check_year)]
PurchaseDate = Annotated[
    datetime.date, Field(ge=datetime.date(1900, 1, 1)), AfterValidator(_check_purchase_date)
]
OwnershipSharePct = Annotated[
    Decimal, Field(gt=0, le=100, decimal_places=2), WithJsonSchema({"type": "number"})
]


class _OptionalHomeFields(RequestSchema):
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    property_type: PropertyType | None = None
    rooms: int | None = Field(default=None, ge=1, le=50)
    bathrooms: int | None = Field(default=None, ge=0, le=20)
    floor: int | None = Field(default=None, ge=-3, le=60)
    lift: bool | None = None
    year: ConstructionYear | None = None
    condition: Condition | None = None
    energy_class: EnergyClass | None = None
    energy_performance_index: float | None = Field(default=None, ge=0, le=2000)
    balcony: bool | None = None
    terrace: bool | None = None
    garden: bool | None = None
    cellar: bool | None = None
    parking: bool | None = None
    purchase_price_eur: PositiveEuros | None = None
    purchase_date: PurchaseDate | None = None
    cadastral_income_eur: PositiveEuros | None = None
    cadastral_category: CadastralCategory | None = None
    is_main_residence: bool | None = None
    ownership_share_pct: OwnershipSharePct | None = None
    has_no_mortgage: bool = False

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        is_one_omitted = len({"lat", "lng"} & self.model_fields_set) == 1
        if is_one_omitted or (self.lat is None) != (self.lng is None):
            raise PydanticCustomError("incomplete_coordinates", "lat and lng must be set together")
        return self


class CreateHomeRequest(_OptionalHomeFields):
    """`id` is chosen by the client. Null means unknown."""

    id: UUID
    address: Address
    area_m2: GrossArea


class UpdateHomeRequest(_OptionalHomeFields):
    """An omitted field keeps its value, and null clears it.

    A new `address` without `lat` and `lng` is free text, so it clears the coordinates and the zone.

    `rateChanges` and `prepayments` map a client-chosen id to a mortgage event, or to null to
    delete it. Other events are kept. `hasNoMortgage` is ignored while the home has a mortgage.
    """

    # These defaults are never applied; they make the two fields optional but not nullable.
    address: Address = Field(default_factory=str)
    area_m2: GrossArea = Field(default_factory=Decimal)

    rate_changes: dict[UUID, RateChangeRequest | None] = Field(default_factory=dict, max_length=100)
    prepayments: dict[UUID, PrepaymentRequest | None] = Field(default_factory=dict, max_length=100)


class ValuationFactor(ResponseSchema):
    name: FactorName
    delta_pct: float


class AppraisalComparable(ResponseSchema):
    """A listing as the appraisal found it. `distanceMeters` is to its public point."""

    street: str | None
    distance_meters: int
    price_eur: Euros
    area_m2: float
    rooms: int | None
    is_sold: bool


class AppraisalSummary(ResponseSchema):
    id: UUID
    date: datetime.date
    comparable_count: int
    comparables: list[AppraisalComparable]
    is_in_fitted_area: bool


class ValuationResponse(ResponseSchema):
    """`value` is `baseValue` times every factor; `low` to `high` is the 80% range.

    `appraisal` and the asking prices are null in a quick estimate.
    """

    id: UUID
    home_id: UUID
    value: Euros
    low: Euros
    high: Euros
    base_value: Euros
    factors: list[ValuationFactor]
    source: ValuationSource
    date: datetime.date
    zone_eur_m2: Euros
    semester: str
    model_version: str
    is_outdated: bool
    asking_price: Euros | None
    asking_price_low: Euros | None
    asking_price_high: Euros | None
    appraisal: AppraisalSummary | None


class ValuationPage(PageResponse[ValuationResponse]):
    pass


class NoValuationReason(StrEnum):
    OUTSIDE_COVERAGE = auto()
    ZONE_WITHOUT_QUOTATION = auto()


class ValueHistoryPoint(ResponseSchema):
    date: datetime.date
    value: Euros
    is_reconstructed: bool


class StoredHomeFields(ResponseSchema):
    id: UUID
    owner_id: UUID
    address: str
    lat: float | None
    lng: float | None
    zone_id: str | None
    zone: ZoneSummary | None
    area_m2: float
    property_type: PropertyType | None
    rooms: int | None
    bathrooms: int | None
    floor: int | None
    lift: bool | None
    year: int | None
    condition: Condition | None
    energy_class: EnergyClass | None
    energy_performance_index: float | None
    balcony: bool | None
    terrace: bool | None
    garden: bool | None
    cellar: bool | None
    parking: bool | None
    purchase_price_eur: Euros | None
    purchase_date: datetime.date | None
    cadastral_income_eur: Euros | None
    cadastral_category: CadastralCategory | None
    is_main_residence: bool | None
    ownership_share_pct: float | None
    has_no_mortgage: bool
    sold_on: datetime.date | None
    sold_price_eur: Euros | None
    is_sold_by_deed: bool
    mortgage: MortgageResponse | None
    created_at: datetime.datetime
    valuation: ValuationResponse | None


class HomeResponse(StoredHomeFields):
    """`valueYearAgo` is `valuation.value` at the zone's price of the same semester a year earlier.

    `valueHistory` is oldest first and ends with `valuation`.
    """

    no_valuation_reason: NoValuationReason | None
    value_year_ago: Euros | None
    value_history: list[ValueHistoryPoint]
    cover_photo_url: str | None
    cover_thumbnail_url: str | None


class HomePage(PageResponse[HomeResponse]):
    pass
