"""An in-memory spatial index of one category of a city's points of interest."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from sqlalchemy import select

from soglia.cities.models import City
from soglia.cities.zone_lookup import METERS_PER_LATITUDE_DEGREE
from soglia.core.database import db
from soglia.points_of_interest.models import PointCategory, PointOfInterest

_STOP_CATEGORIES = (PointCategory.BUS_STOP, PointCategory.TRAM_STOP)


@dataclass(frozen=True)
class Place:
    """`lat` and `lng` are the point of the place that is closest to the origin of the search."""

    name: str
    detail: str
    lat: float
    lng: float
    distance_m: int


@dataclass(frozen=True)
class PlaceSearch:
    """`nearby_count` is the number of places within the radius, whatever the limit."""

    nearby_count: int
    places: list[Place]


@dataclass(frozen=True)
class _Entry:
    """`geometry` is in (lng, lat)."""

    name: str
    detail: str
    geometry: shapely.Geometry


class PlaceIndex:
    """Measures straight lines in an equirectangular projection centred on `center_lat`.

    The stops of one name, such as those on both sides of a street, are one place.
    """

    def __init__(self, category: PointCategory, entries: list[_Entry], center_lat: float) -> None:
        self._entries = entries
        self._scale = METERS_PER_LATITUDE_DEGREE * np.array([math.cos(math.radians(center_lat)), 1])
        geometries = np.array([entry.geometry for entry in entries])
        self._tree = shapely.STRtree(shapely.transform(geometries, lambda xy: xy * self._scale))
        self._place_keys = [
            entry.name if entry.name and category in _STOP_CATEGORIES else index
            for index, entry in enumerate(entries)
        ]

    def count_places(self, lat: float, lng: float, radius_m: float) -> int:
        indexes = self._tree.query(
            self._project_point(lat, lng), predicate="dwithin", distance=radius_m
        )
        return self._count_distinct_places(indexes)

    def find_places(self, lat: float, lng: float, radius_m: float, limit: int) -> PlaceSearch:
        """Return up to `limit` places within `radius_m`, nearest first, or else the nearest one."""
        origin = self._project_point(lat, lng)
        indexes = self._tree.query(origin, predicate="dwithin", distance=radius_m)
        nearby_count = self._count_distinct_places(indexes)
        if not nearby_count:
            indexes = self._tree.query_nearest(origin, all_matches=False)
        lines = shapely.shortest_line(self._tree.geometries[indexes], origin)
        positions = (shapely.get_coordinates(lines)[::2] / self._scale).round(5).tolist()
        matches = zip(shapely.length(lines).tolist(), indexes.tolist(), positions, strict=True)

        places: dict[str | int, Place] = {}
        for distance_m, index, (place_lng, place_lat) in sorted(matches):
            entry = self._entries[index]
            place = Place(entry.name, entry.detail, place_lat, place_lng, round(distance_m))
            places.setdefault(self._place_keys[index], place)
            if len(places) == limit:
                break
        return PlaceSearch(nearby_count, list(places.values()))

    def _count_distinct_places(self, indexes: NDArray[np.intp]) -> int:
        return len({self._place_keys[index] for index in indexes.tolist()})

    def _project_point(self, lat: float, lng: float) -> shapely.Point:
        point: shapely.Point = shapely.points(self._scale * (lng, lat))
        return point


def build_place_indexes(city: City) -> dict[PointCategory, PlaceIndex]:
    """Return an index for each category of which `city` has at least one point."""
    statement = (
        select(PointOfInterest.__table__).filter_by(city_id=city.id).order_by(PointOfInterest.id)
    )
    points_by_outline = defaultdict(list)
    entries_by_category = defaultdict(list)
    for row in db.session.execute(statement):
        entry = _Entry(row.name, row.detail, shapely.Point(row.lng, row.lat))
        if row.outline_wkb:
            points_by_outline[row.outline_wkb].append(entry)
        else:
            entries_by_category[row.category].append(entry)
    for outline_wkb, points in points_by_outline.items():
        park = _merge_park_points(points, shapely.from_wkb(outline_wkb))
        entries_by_category[PointCategory.PARK_OR_PLAYGROUND].append(park)
    return {
        category: PlaceIndex(category, entries, city.center_lat)
        for category, entries in entries_by_category.items()
    }


def _merge_park_points(points: Iterable[_Entry], outline: shapely.Geometry) -> _Entry:
    """Return one park for `outline`, named after the most central of `points` that has a name."""
    center = shapely.centroid(outline)
    main_point = min(points, key=lambda point: (not point.name, center.distance(point.geometry)))
    return _Entry(main_point.name, main_point.detail, outline)
