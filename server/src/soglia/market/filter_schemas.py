"""The filters of a search, shared by its list, count, pins and saved searches."""

from enum import StrEnum, auto
from functools import cached_property
from typing import Annotated, Literal, Self

from pydantic import Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from soglia.cities.schemas import Position
from soglia.core.schemas import Euros, RequestSchema, UserText
from soglia.market.geometry import encode_stroke
from soglia.valuation.features import Condition, EnergyClass, PropertyType

MAX_STROKE_POINT_COUNT = 2000

Stroke = Annotated[list[Position], Field(min_length=1, max_length=MAX_STROKE_POINT_COUNT)]
ZoneIds = Annotated[list[Annotated[UserText, Field(max_length=40)]], Field(max_length=300)]


class Amenity(StrEnum):
    """Each value names a boolean column of `Listing`."""

    LIFT = auto()
    BALCONY = auto()
    TERRACE = auto()
    GARDEN = auto()
    CELLAR = auto()
    PARKING = auto()


class DrawnArea(RequestSchema):
    """A GeoJSON polygon with one ring: the stroke as drawn, which may be open or cross itself."""

    type: Literal["Polygon"]
    coordinates: list[Stroke] = Field(min_length=1, max_length=1)

    @cached_property
    def polygons(self) -> list[str]:
        return encode_stroke(self.coordinates[0])

    @model_validator(mode="after")
    def _check_stroke(self) -> Self:
        if any(abs(lng) > 180 or abs(lat) > 90 for lng, lat in self.coordinates[0]):
            raise PydanticCustomError("invalid_position", "A coordinate is out of range")
        if not self.polygons:
            raise PydanticCustomError("area_too_small", "The stroke encloses no area")
        return self


class Viewport(RequestSchema):
    west: float = Field(ge=-180, le=180)
    south: float = Field(ge=-90, le=90)
    east: float = Field(ge=-180, le=180)
    north: float = Field(ge=-90, le=90)


class SearchFilters(RequestSchema):
    """A listing must pass every filter. Null, false and an empty value are unset."""

    city_id: UserText | None = Field(default=None, max_length=40)
    zone_ids: ZoneIds | None = None
    street: UserText | None = Field(default=None, max_length=100)
    drawn_area: DrawnArea | None = None
    viewport: Viewport | None = None

    min_price_eur: Euros | None = Field(default=None, ge=0)
    max_price_eur: Euros | None = Field(default=None, gt=0)
    max_price_eur_m2: Euros | None = Field(default=None, gt=0)

    min_area_m2: float | None = Field(default=None, ge=0, le=10_000)
    max_area_m2: float | None = Field(default=None, gt=0, le=10_000)
    min_rooms: int | None = Field(default=None, ge=1, le=100)
    min_bathrooms: int | None = Field(default=None, ge=1, le=100)
    min_floor: int | None = Field(default=None, ge=0, le=100)
    property_types: list[PropertyType] | None = Field(default=None, max_length=len(PropertyType))
    conditions: list[Condition] | None = Field(default=None, max_length=len(Condition))
    min_energy_class: EnergyClass | None = None
    amenities: list[Amenity] | None = Field(default=None, max_length=len(Amenity))

    has_verified_seller: bool | None = None
    has_photos: bool | None = None
    has_floor_plan: bool | None = None
    has_exact_location: bool | None = None
    has_energy_certificate: bool | None = None

    min_gross_yield_pct: float | None = Field(default=None, gt=0, le=100)

    is_below_zone: bool | None = None
    is_in_rising_zone: bool | None = None
    has_recent_price_cut: bool | None = None
    is_bargain: bool | None = None

    @field_validator("max_price_eur", "max_area_m2")
    @classmethod
    def _check_range(cls, maximum: float | None, info: ValidationInfo) -> float | None:
        minimum = info.data.get(str(info.field_name).replace("max_", "min_"))
        if minimum is not None and maximum is not None and maximum < minimum:
            raise PydanticCustomError("below_minimum", "The maximum is less than the minimum")
        return maximum
