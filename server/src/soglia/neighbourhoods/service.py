"""Builds the report from city baselines that are computed once per process and import."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import select

from soglia.cities.models import HAS_CURRENT_PRICE, City, Zone
from soglia.cities.service import get_zone
from soglia.cities.zone_lookup import find_zone
from soglia.core.database import db
from soglia.neighbourhoods.amenities import (
    AmenityBaseline,
    build_topic_report,
    compute_amenity_baseline,
)
from soglia.neighbourhoods.prices import PriceBaseline, build_price_report, compute_price_baseline
from soglia.neighbourhoods.schemas import NeighbourhoodQuery, NeighbourhoodReport
from soglia.neighbourhoods.topics import WALKING_RADIUS_M, AmenityTopic


def build_report(query: NeighbourhoodQuery) -> NeighbourhoodReport | None:
    """Return None if `query` has no `zone_id` and its point is in no zone."""
    zone = _resolve_zone(query)
    if zone is None:
        return None
    lat = zone.center_lat if query.lat is None else query.lat
    lng = zone.center_lng if query.lng is None else query.lng
    price_baseline, amenity_baseline = _compute_baselines(zone.city_id, zone.city.revision)
    return NeighbourhoodReport(
        city=zone.city,
        zone=zone,
        lat=lat,
        lng=lng,
        walking_radius_m=WALKING_RADIUS_M,
        prices=build_price_report(zone, price_baseline),
        topics=[build_topic_report(topic, lat, lng, amenity_baseline) for topic in AmenityTopic],
    )


def _resolve_zone(query: NeighbourhoodQuery) -> Zone | None:
    if query.zone_id is not None:
        return get_zone(query.zone_id)
    return None if query.lat is None or query.lng is None else find_zone(query.lat, query.lng)


@lru_cache(maxsize=16)
def _compute_baselines(city_id: str, _revision: UUID) -> tuple[PriceBaseline, AmenityBaseline]:
    """Compare with the residential zones: those that have a current price."""
    zones = db.session.scalars(select(Zone).where(Zone.city_id == city_id, HAS_CURRENT_PRICE)).all()
    city = db.session.get_one(City, city_id)
    return compute_price_baseline(zones), compute_amenity_baseline(city, zones)
