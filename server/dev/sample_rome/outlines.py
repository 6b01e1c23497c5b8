"""Approximate zone outlines, computed from the zones' centres and areas."""

import math
from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

KILOMETERS_PER_DEGREE = (82.8, 111.2)
"""Of longitude and of latitude, in Rome."""

VATICAN_CENTER = shapely.Point(12.4525, 41.9035)
DISC_RADIUS_SCALE = 1.2
GAP_CLOSING_KILOMETERS = 2.5


def compute_outlines(
    centers: Sequence[shapely.Point], areas_km2: Sequence[float]
) -> list[BaseGeometry]:
    """Return each centre's Voronoi cell, clipped to a city boundary made of one disc per zone."""
    # The Vatican takes part as a site, so that its cell belongs to no zone.
    sites = shapely.transform([*centers, VATICAN_CENTER], lambda xy: xy * KILOMETERS_PER_DEGREE)
    radii = [DISC_RADIUS_SCALE * math.sqrt(area / math.pi) for area in areas_km2]
    discs = shapely.union_all(shapely.buffer(sites[:-1], radii))
    boundary = discs.buffer(GAP_CLOSING_KILOMETERS).buffer(-GAP_CLOSING_KILOMETERS)
    cells = shapely.voronoi_polygons(shapely.MultiPoint(sites), extend_to=boundary, ordered=True)
    outlines = shapely.intersection(shapely.get_parts(cells)[:-1], boundary)
    return list(shapely.transform(outlines, lambda xy: xy / KILOMETERS_PER_DEGREE))
