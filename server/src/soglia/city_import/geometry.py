"""Parses positions, and derives a zone's centre and its outline for maps."""

from collections.abc import Sequence
from typing import Any

import shapely
from shapely.geometry.base import BaseGeometry

from soglia.core.tables import TableRow

# The extent of Italy.
LATITUDE_LIMITS = (35, 48)
LONGITUDE_LIMITS = (6, 19)

# In Italy, 0.0001 degrees is 8 m of longitude or 11 m of latitude.
VERTEX_SNAP_DISTANCE_DEGREES = 0.00008
MAX_SLIVER_WIDTH_DEGREES = 0.0009
SIMPLIFICATION_TOLERANCE_DEGREES = 0.0002
COORDINATE_DECIMAL_PLACES = 5


def parse_position(row: TableRow, lat_column: str, lng_column: str) -> tuple[float, float]:
    return (
        float(row.get_number(lat_column, *LATITUDE_LIMITS)),
        float(row.get_number(lng_column, *LONGITUDE_LIMITS)),
    )


def find_center(outline: BaseGeometry) -> shapely.Point:
    """Return the centroid or, if that is outside `outline`, the point farthest from its edges."""
    if outline.contains(outline.centroid):
        return outline.centroid
    return shapely.Point(shapely.maximum_inscribed_circle([outline])[0].coords[0])


def simplify_outlines(outlines: Sequence[BaseGeometry]) -> list[dict[str, Any]]:
    """Return GeoJSON MultiPolygons in which neighbours share edges, with no sliver or overlap."""
    coverage = shapely.coverage_simplify(
        _clean_coverage(outlines), SIMPLIFICATION_TOLERANCE_DEGREES
    )
    # The second pass removes parts so narrow that rounding would make their edges cross.
    return [_convert_to_geojson(outline) for outline in _clean_coverage(list(coverage))]


def _clean_coverage(outlines: Sequence[BaseGeometry]) -> list[BaseGeometry]:
    return list(
        shapely.coverage_clean(
            outlines,
            gap_width=MAX_SLIVER_WIDTH_DEGREES,
            snapping_distance=VERTEX_SNAP_DISTANCE_DEGREES,
            merge_strategy="min_index",
        )
    )


def _convert_to_geojson(outline: BaseGeometry) -> dict[str, Any]:
    coordinates = [
        [
            shapely.get_coordinates(ring).round(COORDINATE_DECIMAL_PLACES).tolist()
            for ring in shapely.get_rings(polygon)
        ]
        for polygon in shapely.get_parts(shapely.orient_polygons(outline))
        if not polygon.is_empty
    ]
    return {"type": "MultiPolygon", "coordinates": coordinates}
