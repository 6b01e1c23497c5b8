"""Converts drawn strokes and map bounds to PostgreSQL's geometric types.

Coordinates are projected metres: in degrees, PostgreSQL's tolerance admits points 50 m outside.
"""

import math
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import ARRAY, ColumnElement, any_
from sqlalchemy.types import UserDefinedType

from soglia.listings.location import project_point
from soglia.listings.models import PROJECTED_POINT

MAX_VERTEX_COUNT = 100
MIN_AREA_M2 = 400
MIN_COMPACTNESS = 0.002
"""Area over squared perimeter: that of a rectangle about 120 times as long as it is wide."""
INITIAL_TOLERANCE_METERS = 1.0
VERTICES_PER_STRIP = 16


class PolygonType(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "POLYGON"


class BoxType(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "BOX"


POLYGON_ARRAY = ARRAY(PolygonType())


def is_in_polygons(polygons: ColumnElement[Sequence[str]]) -> ColumnElement[bool]:
    return PROJECTED_POINT.bool_op("<@")(any_(polygons))


def is_in_box(box: ColumnElement[str]) -> ColumnElement[bool]:
    return PROJECTED_POINT.bool_op("<@")(box)


def encode_box(west: float, south: float, east: float, north: float) -> str:
    return _encode_points([project_point(south, west), project_point(north, east)])


def encode_stroke(stroke: Sequence[Sequence[float]]) -> list[str]:
    """Return the `polygon` literals that `stroke` encloses; none for a tap or a line."""
    region = repair_stroke(stroke)
    if region.area < max(MIN_AREA_M2, MIN_COMPACTNESS * region.length**2):
        return []
    return [
        _encode_points(shapely.get_coordinates(polygon.exterior)[:-1].tolist())
        for polygon in _split_region(region)
    ]


def repair_stroke(stroke: Sequence[Sequence[float]]) -> BaseGeometry:
    """`stroke` holds (longitude, latitude) pairs. It may be open and may cross itself."""
    points = [project_point(lat, lng) for lng, lat in stroke]
    line = _simplify_line(shapely.LineString(np.array([*points, points[0]])))
    # `buffer(0)` loses half of a figure eight, and `make_valid` the inside of a double loop.
    faces = shapely.polygonize([shapely.union_all([line])])
    return shapely.union_all(shapely.get_parts(faces))


def _encode_points(points: Sequence[Sequence[float]]) -> str:
    return ",".join(f"({x},{y})" for x, y in points)


def _split_region(region: BaseGeometry) -> list[shapely.Polygon]:
    """Cut `region` into horizontal strips.

    A containment test is linear in the vertex count, and an index scan tests a point only against
    the strip whose bounding box contains it.
    """
    strip_count = math.ceil(shapely.get_num_coordinates(region) / VERTICES_PER_STRIP)
    west, south, east, north = region.bounds
    edges = np.linspace(south, north, strip_count + 1)
    boxes = [shapely.box(west, bottom, east, top) for bottom, top in pairwise(edges)]
    strips = shapely.intersection(region, boxes)
    return [part for part in shapely.get_parts(strips) if isinstance(part, shapely.Polygon)]


def _simplify_line(line: shapely.LineString) -> shapely.Geometry:
    tolerance = INITIAL_TOLERANCE_METERS
    while True:
        simplified_line = line.simplify(tolerance, preserve_topology=False)
        if shapely.get_num_coordinates(simplified_line) <= MAX_VERTEX_COUNT:
            return simplified_line
        tolerance *= 1.5
