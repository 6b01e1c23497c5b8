"""Queries over a city's basemap."""

import re
from functools import lru_cache
from typing import Any
from uuid import UUID

import shapely
from sqlalchemy import select

from soglia.cities.models import HAS_CURRENT_PRICE, City, Zone
from soglia.core.database import db
from soglia.core.prepared_json import PreparedJson, prepare_json
from soglia.maps.features import Feature, FeatureKind, build_feature
from soglia.maps.models import Basemap, MapTile
from soglia.maps.schemas import FeatureCollection
from soglia.points_of_interest.models import PointCategory, PointOfInterest

PLACE_SEPARATOR = re.compile(" – |, |: ")


def find_tile_coverage(city: City) -> dict[str, Any] | None:
    basemap = db.session.get(Basemap, city.id)
    return basemap.tile_coverage if basemap else None


def find_gzipped_tile(city: City, zoom: int, x: int, y: int) -> bytes | None:
    return db.session.scalar(
        select(MapTile.gzipped_data).filter_by(city_id=city.id, zoom=zoom, x=x, y=y)
    )


def get_feature_collection(city: City) -> PreparedJson:
    return _prepare_feature_collection(city.id, city.revision)


@lru_cache(maxsize=16)
def _prepare_feature_collection(city_id: str, _revision: UUID) -> PreparedJson:
    imported = db.session.scalar(select(Basemap.features).filter_by(city_id=city_id)) or []
    features = [*imported, *_list_metro_stations(city_id), *_list_neighbourhoods(city_id)]
    return prepare_json(FeatureCollection(features=features))


def _list_metro_stations(city_id: str) -> list[Feature]:
    stations = db.session.scalars(
        select(PointOfInterest)
        .filter_by(city_id=city_id, category=PointCategory.METRO_STATION)
        .order_by(PointOfInterest.id)
    )
    return [
        build_feature(
            FeatureKind.METRO_STATION, shapely.Point(station.lng, station.lat), name=station.name
        )
        for station in stations
    ]


def _list_neighbourhoods(city_id: str) -> list[Feature]:
    """Label each residential zone with the first place in its name, and each place only once."""
    zones = db.session.scalars(
        select(Zone).where(Zone.city_id == city_id, HAS_CURRENT_PRICE).order_by(Zone.id.desc())
    )
    centers = {
        PLACE_SEPARATOR.split(zone.name)[0]: shapely.Point(zone.center_lng, zone.center_lat)
        for zone in zones
    }
    return [
        build_feature(FeatureKind.NEIGHBOURHOOD, center, name=name)
        for name, center in centers.items()
    ]
