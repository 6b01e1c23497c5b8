"""Each filter's rule, as a SQL condition over `Listing` joined to `Zone`.

A rule takes its value as a SQL expression. A search binds the request's values; the scanner reads
them from saved searches, to test one listing against all of them in one statement.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from pydantic import JsonValue
from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Integer,
    Numeric,
    Text,
    and_,
    any_,
    bindparam,
    exists,
    func,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.types import TypeEngine

from soglia.accounts.models import PassportStatus, User
from soglia.cities.models import Zone
from soglia.listings.models import Listing
from soglia.listings.pricing import (
    BARGAIN_PRICE_RATIO,
    compute_price_limit,
    compute_rent_yield_pct,
    get_recent_cut_start,
)
from soglia.market import geometry
from soglia.market.filter_schemas import Amenity, SearchFilters
from soglia.market.streets import encode_street, is_on_street
from soglia.valuation.features import EnergyClass

RISING_ZONE_MIN_GROWTH_PCT = 5

ZONE_PRICE_EUR = type_coerce(Zone.median_eur_m2 * Listing.area_m2, Numeric())
"""Coerced, because SQLAlchemy casts a divisor to its type, and would infer the area's."""

GROSS_YIELD_PCT = compute_rent_yield_pct(
    Zone.monthly_rent_eur_m2, Listing.area_m2, Listing.price_eur
)
HAS_VERIFIED_SELLER = (
    exists()
    .where(User.id == Listing.seller_id, User.passport_status == PassportStatus.VERIFIED)
    .correlate(Listing)
)

_MAX_BARGAIN_PRICE = compute_price_limit(Zone.median_eur_m2, Listing.area_m2, BARGAIN_PRICE_RATIO)
_RECENT_CUT_START = bindparam(
    "recent_cut_start", type_=Listing.last_price_cut_at.type, callable_=get_recent_cut_start
)
_TEXT_ARRAY = ARRAY(Text)


@dataclass(frozen=True)
class FilterRule:
    """`build_condition` takes a set value of type `value_type`. An unknown fact yields NULL."""

    value_type: TypeEngine[Any]
    build_condition: Callable[[ColumnElement[Any]], ColumnElement[bool]]


def _has_amenities(amenities: ColumnElement[Any]) -> ColumnElement[bool]:
    return and_(
        *(~(any_(amenities) == amenity.value) | getattr(Listing, amenity) for amenity in Amenity)
    )


FILTER_RULES = {
    "city_id": FilterRule(Text(), lambda city_id: Zone.city_id == city_id),
    "zone_ids": FilterRule(_TEXT_ARRAY, lambda zone_ids: Listing.zone_id == any_(zone_ids)),
    "street": FilterRule(TSQUERY(), is_on_street),
    "drawn_area": FilterRule(geometry.POLYGON_ARRAY, geometry.is_in_polygons),
    "viewport": FilterRule(geometry.BoxType(), geometry.is_in_box),
    "min_price_eur": FilterRule(Numeric(), lambda price: Listing.price_eur >= price),
    "max_price_eur": FilterRule(Numeric(), lambda price: Listing.price_eur <= price),
    "max_price_eur_m2": FilterRule(
        Numeric(), lambda price: Listing.price_eur <= price * Listing.area_m2
    ),
    "min_area_m2": FilterRule(Numeric(), lambda area: Listing.area_m2 >= area),
    "max_area_m2": FilterRule(Numeric(), lambda area: Listing.area_m2 <= area),
    "min_rooms": FilterRule(Integer(), lambda count: Listing.rooms >= count),
    "min_bathrooms": FilterRule(Integer(), lambda count: Listing.bathrooms >= count),
    "min_floor": FilterRule(Integer(), lambda floor: Listing.floor >= floor),
    "property_types": FilterRule(_TEXT_ARRAY, lambda types: Listing.property_type == any_(types)),
    "conditions": FilterRule(_TEXT_ARRAY, lambda conditions: Listing.condition == any_(conditions)),
    "min_energy_class": FilterRule(
        _TEXT_ARRAY, lambda classes: Listing.energy_class == any_(classes)
    ),
    "amenities": FilterRule(_TEXT_ARRAY, _has_amenities),
    "has_verified_seller": FilterRule(Boolean(), lambda _: HAS_VERIFIED_SELLER),
    "has_photos": FilterRule(Boolean(), lambda _: func.cardinality(Listing.photo_ids) > 0),
    "has_floor_plan": FilterRule(Boolean(), lambda _: Listing.floor_plan_id.is_not(None)),
    "has_exact_location": FilterRule(Boolean(), lambda _: Listing.shows_exact_location.is_(True)),
    "has_energy_certificate": FilterRule(
        Boolean(),
        lambda _: Listing.energy_class.is_not(None) & Listing.energy_performance_index.is_not(None),
    ),
    "min_gross_yield_pct": FilterRule(
        Numeric(), lambda yield_pct: func.round(GROSS_YIELD_PCT, 1) >= yield_pct
    ),
    "is_below_zone": FilterRule(Boolean(), lambda _: Listing.price_eur < ZONE_PRICE_EUR),
    "is_in_rising_zone": FilterRule(
        Boolean(), lambda _: Zone.growth_12m_pct >= RISING_ZONE_MIN_GROWTH_PCT
    ),
    "has_recent_price_cut": FilterRule(
        Boolean(), lambda _: Listing.last_price_cut_at >= _RECENT_CUT_START
    ),
    "is_bargain": FilterRule(Boolean(), lambda _: Listing.price_eur <= _MAX_BARGAIN_PRICE),
}


def encode_filters(filters: SearchFilters) -> dict[str, JsonValue]:
    """Return the value that each set filter passes to its rule."""
    values = filters.model_dump(mode="json", include=set(FILTER_RULES))
    if filters.street:
        values["street"] = encode_street(filters.street)
    if filters.drawn_area:
        values["drawn_area"] = filters.drawn_area.polygons
    if filters.viewport:
        values["viewport"] = geometry.encode_box(**filters.viewport.model_dump())
    if filters.min_energy_class:
        classes = [energy_class.value for energy_class in EnergyClass]
        values["min_energy_class"] = classes[: classes.index(filters.min_energy_class) + 1]
    return {
        name: value
        for name, value in values.items()
        if value is not False and value not in (None, "", [])
    }
