"""Lookup of the points of interest around a location."""

import math
from collections.abc import Collection
from dataclasses import dataclass

import shapely
from sqlalchemy import select

from soglia.cities.zone_lookup import METERS_PER_LATITUDE_DEGREE
from soglia.core.database import db
from soglia.points_of_interest.models import PointCategory, PointOfInterest

_MAX_PARK_RADIUS_M = 1500
"""How far a park's outline is assumed to extend from its point."""


@dataclass(frozen=True)
class NearbyPoint:
    """`distance_m` is a straight line, to the outline where the point has one."""

    name: str
    detail: str
    distance_m: float


NearbyPoints = dict[PointCategory, list[NearbyPoint]]


def find_nearby_points(
    lat: float,
    lng: float,
    radius_m: float,
    categories: Collection[PointCategory] = tuple(PointCategory),
) -> NearbyPoints:
    """Return the points of `categories` within `radius_m` by category, nearest first."""
    lng_scale = METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(lat))
    lat_margin = (radius_m + _MAX_PARK_RADIUS_M) / METERS_PER_LATITUDE_DEGREE
    lng_margin = (radius_m + _MAX_PARK_RADIUS_M) / lng_scale
    statement = select(PointOfInterest).where(
        PointOfInterest.category.in_(categories),
        PointOfInterest.lat.between(lat - lat_margin, lat + lat_margin),
        PointOfInterest.lng.between(lng - lng_margin, lng + lng_margin),
    )

    def measure_distance(geometry: shapely.Geometry) -> float:
        projected = shapely.transform(
            geometry, lambda points: (points - (lng, lat)) * (lng_scale, METERS_PER_LATITUDE_DEGREE)
        )
        return float(shapely.distance(projected, shapely.Point(0, 0)))

    # The distance to the point orders the parks that share one outline.
    candidates = []
    for record in db.session.scalars(statement):
        distance_m = point_distance_m = measure_distance(shapely.Point(record.lng, record.lat))
        if record.outline_wkb:
            distance_m = measure_distance(shapely.from_wkb(record.outline_wkb))
        if distance_m <= radius_m:
            candidates.append((distance_m, point_distance_m, record.id, record))

    nearby_points: NearbyPoints = {}
    for distance_m, _, _, record in sorted(candidates):
        point = NearbyPoint(record.name, record.detail, distance_m)
        nearby_points.setdefault(record.category, []).append(point)
    return nearby_points
