"""Converts drawn strokes and map bounds to PostgreSQL's geometric types.

Coordinates are projected metres: in degrees, PostgreSQL's tolerance admits points 50 m outside.
"""

import math
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import ARRAY, ColumnElement, Double, and_, any_, bindparam, false, func
from sqlalchemy.types import UserDefinedType

from soglia.listings.location import project_point
from soglia.listings.models import PROJECTED_POINT, Listing

MAX_VERTEX_COUNT = 100
MIN_AREA_M2 = 400
MIN_COMPACTNESS = 0.002
"""Area over squared perimeter: that of a rectangle about 120 times as long as it is wide."""
INITIAL_TOLERANCE_METERS = 1.0
VERTICES_PER_STRIP = 16
BOUNDS_MARGIN_METERS = 0.01
"""Exceeds the tolerance of PostgreSQL's geometric operators."""

_SIDES = ("west", "south", "east", "north")


class PolygonType(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "POLYGON"


class BoxType(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "BOX"


POLYGON_ARRAY = ARRAY(PolygonType())


def is_in_polygons(
    polygons: ColumnElement[Sequence[str]], listing: type[Listing] = Listing
) -> ColumnElement[bool]:
    return func.point(listing.x_meters, listing.y_meters).bool_op("<@")(any_(polygons))


def is_in_box(box: ColumnElement[str]) -> ColumnElement[bool]:
    return PROJECTED_POINT.bool_op("<@")(box)


def restrict_to_bounds(condition: ColumnElement[bool], name: str) -> ColumnElement[bool]:
    """Return an equivalent of the containment `condition`, to execute with `bind_bounds(name)`.

    PostgreSQL estimates any containment at 0.1% of the rows, and so reads a large area from the
    heap. COALESCE hides that estimate; the ranges have statistics and a covering index.
    """
    west, south, east, north = (bindparam(f"{name}_{side}", type_=Double) for side in _SIDES)
    return and_(
        Listing.y_meters.between(south, north),
        Listing.x_meters.between(west, east),
        func.coalesce(condition, false()),
    )


def bind_bounds(name: str, literals: str | Sequence[str]) -> dict[str, float | None]:
    bounds: Sequence[float | None] = compute_bounds(literals) or (None,) * len(_SIDES)
    return {f"{name}_{side}": value for side, value in zip(_SIDES, bounds, strict=True)}


def compute_bounds(literals: str | Sequence[str]) -> list[float] | None:
    """Return `[west, south, east, north]` of a `box` literal or of `polygon` literals, if any."""
    text = literals if isinstance(literals, str) else ",".join(literals)
    if not text:
        return None
    points = np.array(text.replace("(", "").replace(")", "").split(","), float).reshape(-1, 2)
    corners = [points.min(axis=0) - BOUNDS_MARGIN_METERS, points.max(axis=0) + BOUNDS_MARGIN_METERS]
    return [float(meters) for meters in np.concatenate(corners)]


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
    points = np.array([*stroke, stroke[0]]) * project_point(1, 1)
    line = _simplify_line(shapely.LineString(points))
    # `buffer(0)` loses half of a figure eight, and `make_valid` the inside of a double loop.
    faces = shapely.polygonize([shapely.union_all([line])])
    return shapely.union_all(shapely.get_parts(faces))


def _encode_points(points: Sequence[Sequence[float]]) -> str:
    return ",".join(f"({x},{y})" for x, y in points)


def _split_region(region: BaseGeometry) -> list[shapely.Polygon]:
    """Cut `region` into horizontal strips.

    A containment test is linear in the vertex count, and stops at the strip that contains the
    point.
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
