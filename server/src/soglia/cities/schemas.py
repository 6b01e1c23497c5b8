"""Request and response schemas of cities and zones."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from soglia.cities.semesters import Semester
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText

Position = Annotated[list[float], Field(min_length=2, max_length=2)]
"""Longitude, then latitude."""


class MultiPolygon(ResponseSchema):
    """A GeoJSON geometry."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[Position]]]


class CityBounds(ResponseSchema):
    west: float
    south: float
    east: float
    north: float


class CityResponse(ResponseSchema):
    """`bounds` encloses the zones. `mapAttribution` is null for a city with no basemap.

    Each import of the city sets a new `revision`.
    """

    id: str
    revision: UUID
    name: str
    local_name: str
    semester: Semester
    center_lat: float
    center_lng: float
    bounds: CityBounds
    map_attribution: str | None
    has_approximate_outlines: bool


class CityList(ResponseSchema):
    items: list[CityResponse]


class ZoneSummary(ResponseSchema):
    """A zone's figures, without its outline."""

    id: str
    city_id: str
    city_name: str = Field(serialization_alias="city")
    code: str
    name: str
    description: str | None
    center_lat: float
    center_lng: float
    semester: Semester
    min_eur_m2: Euros | None
    max_eur_m2: Euros | None
    median_eur_m2: Euros | None
    monthly_rent_eur_m2: Euros | None
    growth_12m_pct: float | None = Field(serialization_alias="growth12mPct")
    updated_at: datetime


class ZoneResponse(ZoneSummary):
    """`polygon` is null when the request sets `includePolygons=false`."""

    polygon: MultiPolygon | None


class ZoneListQuery(RequestSchema):
    city: UserText = Field(max_length=100)
    include_polygons: bool = True


class ZoneList(ResponseSchema):
    city: CityResponse
    items: list[ZoneResponse]


class QuotationResponse(ResponseSchema):
    semester: Semester
    median_eur_m2: Euros


class ZoneDetail(ZoneSummary):
    """`history` is oldest first. A retired zone is one that OMI no longer publishes."""

    polygon: MultiPolygon
    is_retired: bool
    history: list[QuotationResponse]
