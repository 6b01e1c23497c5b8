"""Point-in-polygon lookup over the zones of every city, indexed once per process and import."""

import math
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import shapely
from shapely.affinity import scale
from sqlalchemy import select

from soglia.cities.models import City, Zone
from soglia.core.database import db

SNAP_DISTANCE_METERS = 50
METERS_PER_LATITUDE_DEGREE = 111_195


@dataclass(frozen=True)
class ZoneIndex:
    """`zone_ids` is parallel to the geometries of `tree`."""

    zone_ids: list[str]
    tree: shapely.STRtree

    def find_zone_id(self, lat: float, lng: float) -> str | None:
        """Return the zone at the point, else the nearest within 50 m. The lowest id wins a tie."""
        point = shapely.Point(lng, lat)
        indexes = self.tree.query(point, predicate="intersects")
        containing_ids: list[str] = [self.zone_ids[index] for index in indexes]
        return min(containing_ids) if containing_ids else self._find_nearest_zone_id(point)

    def _find_nearest_zone_id(self, point: shapely.Point) -> str | None:
        meters_per_longitude_degree = METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(point.y))
        search_degrees = SNAP_DISTANCE_METERS / meters_per_longitude_degree
        candidates: list[tuple[float, str]] = []
        for index in self.tree.query(point, predicate="dwithin", distance=search_degrees):
            outline_in_meters = scale(
                self.tree.geometries[index],
                xfact=meters_per_longitude_degree,
                yfact=METERS_PER_LATITUDE_DEGREE,
                origin=point,
            )
            distance_meters = point.distance(outline_in_meters)
            if distance_meters <= SNAP_DISTANCE_METERS:
                candidates.append((distance_meters, self.zone_ids[index]))
        return min(candidates)[1] if candidates else None


def find_zone(lat: float, lng: float) -> Zone | None:
    zone_id = get_zone_index().find_zone_id(lat, lng)
    return db.session.get(Zone, zone_id) if zone_id else None


def get_zone_index() -> ZoneIndex:
    """Cost one query, which detects an import by any process. Reuse the result for a batch."""
    return _build_zone_index(frozenset(db.session.scalars(select(City.revision))))


@lru_cache(maxsize=1)
def _build_zone_index(_city_revisions: frozenset[UUID]) -> ZoneIndex:
    rows = db.session.execute(select(Zone.id, Zone.outline_wkb).where(~Zone.is_retired)).all()
    return ZoneIndex(
        zone_ids=[row.id for row in rows],
        tree=shapely.STRtree([shapely.from_wkb(row.outline_wkb) for row in rows]),
    )
