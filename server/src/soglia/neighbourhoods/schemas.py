"""Request and response schemas of the neighbourhood report."""

from typing import Self

from pydantic import Field, model_validator

from soglia.cities.schemas import CityResponse, QuotationResponse, ZoneSummary
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText
from soglia.neighbourhoods.topics import AmenityTopic
from soglia.points_of_interest.models import PointCategory


class NeighbourhoodQuery(RequestSchema):
    """The zone defaults to the point's, and the point to the zone's centre."""

    zone_id: UserText | None = Field(default=None, min_length=1, max_length=40)
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.lat is None and self.zone_id is None:
            raise ValueError("zoneId, or lat and lng, is required")
        return self


class NeighbourhoodPlace(ResponseSchema):
    """`name` and `detail` may be empty. `distanceM` is a straight line, to a park's edge."""

    name: str
    detail: str
    lat: float
    lng: float
    distance_m: int


class AmenityCategoryReport(ResponseSchema):
    """`nearbyCount` is null, and `places` empty, if the city has no data for the category.

    `places` has the nearest within the walking radius, or else the nearest in the city.
    """

    category: PointCategory
    nearby_count: int | None
    places: list[NeighbourhoodPlace]


class AmenityTopicReport(ResponseSchema):
    """The figures are null if the city has no data for any of `categories`.

    `zonesWithFewerPct` is the share of residential zones whose centre has a lower `nearbyCount`.
    """

    topic: AmenityTopic
    nearby_count: int | None
    city_median_count: int | None
    zones_with_fewer_pct: int | None
    categories: list[AmenityCategoryReport]


class NeighbourhoodPrices(ResponseSchema):
    """Rank 1 is the highest price, and equal prices share a rank. City figures are zone medians."""

    rank: int | None
    ranked_zone_count: int
    gross_yield_pct: float | None
    history: list[QuotationResponse]
    city_median_eur_m2: Euros | None
    city_monthly_rent_eur_m2: Euros | None
    city_gross_yield_pct: float | None
    city_history: list[QuotationResponse]


class NeighbourhoodReport(ResponseSchema):
    """Distances start at `lat` and `lng`."""

    city: CityResponse
    zone: ZoneSummary
    lat: float
    lng: float
    walking_radius_m: int
    prices: NeighbourhoodPrices
    topics: list[AmenityTopicReport]


class NeighbourhoodResponse(ResponseSchema):
    """`report` is null for a point outside every zone."""

    report: NeighbourhoodReport | None
