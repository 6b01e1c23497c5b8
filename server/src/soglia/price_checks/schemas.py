"""The query and response of a price check."""

from typing import Literal, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from soglia.addresses.schemas import AddressResponse
from soglia.cities.schemas import ZoneSummary
from soglia.core.formatting import Language
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText
from soglia.homes.mortgage_schemas import PositiveEuros
from soglia.homes.schemas import Address, GrossArea, NoValuationReason
from soglia.price_checks.bands import PriceLevel
from soglia.valuation.features import Condition, EnergyClass


class PriceCheckQuery(RequestSchema):
    """The location is either `address`, as free text, or `lat` and `lng`."""

    address: Address | None = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    area_m2: GrossArea
    asking_price_eur: PositiveEuros | None = None
    floor: int | None = Field(default=None, ge=-3, le=60)
    lift: bool | None = None
    condition: Condition | None = None
    energy_class: EnergyClass | None = None

    @model_validator(mode="after")
    def check_location(self) -> Self:
        expected_coordinate_count = 2 if self.address is None else 0
        if (self.lat is not None) + (self.lng is not None) != expected_coordinate_count:
            raise PydanticCustomError("invalid_location", "Set either address, or lat and lng")
        return self


class PriceCheckEstimate(ResponseSchema):
    """`value` is a sale price and `low` to `high` its 80% range.

    `typicalAskingPrice` is `value` before the average negotiated discount.
    """

    value: Euros
    low: Euros
    high: Euros
    typical_asking_price: Euros


class PriceBandResponse(ResponseSchema):
    """`maxPriceEur` is inclusive, and null in the last band."""

    level: PriceLevel
    max_price_eur: Euros | None


class PriceVerdict(ResponseSchema):
    """`bands` is in ascending order; `level` is that of the band that holds `askingPriceEur`."""

    level: PriceLevel
    asking_price_eur: Euros
    bands: list[PriceBandResponse]


class PriceCheckResponse(ResponseSchema):
    """`resolvedAddress` is null for a query by coordinates.

    Either `estimate` or `noEstimateReason` is set. `verdict` needs an estimate and an asking price.
    """

    resolved_address: AddressResponse | None
    lat: float
    lng: float
    zone: ZoneSummary | None
    estimate: PriceCheckEstimate | None
    no_estimate_reason: NoValuationReason | None
    verdict: PriceVerdict | None


class SpokenEstimateRequest(RequestSchema):
    """`address` is dictated text. An `areaM2` out of range gets a spoken answer, not a 422."""

    address: UserText = Field(max_length=1000)
    area_m2: int
    language: Language


class SpokenEstimateResponse(ResponseSchema):
    """If `retryParameter` is set, `speech` is a question that asks for that parameter again."""

    speech: str
    retry_parameter: Literal["address", "area"] | None = None
