"""The sample's basemap: curves through approximate waypoints, and lines through the stations."""

import re
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from soglia.core.tables import read_table
from soglia.maps.features import Feature, FeatureKind, build_feature
from soglia.maps.loading import BasemapSource
from soglia.points_of_interest.loading import PointOfInterestRow
from soglia.points_of_interest.models import PointCategory

ATTRIBUTION = "© OpenStreetMap contributors"
AREA_KINDS = (FeatureKind.SEA, FeatureKind.PARK)
METRO_LINE_COLORS = {"A": "#E8792F", "B": "#1C6FB8", "C": "#11875A"}
SMOOTHING_PASS_COUNT = 3


def build_schematic_basemap(
    waypoints_path: Path, points: Sequence[PointOfInterestRow]
) -> BasemapSource:
    features = [_build_metro_line(letter, points) for letter in METRO_LINE_COLORS]
    for row in read_table(waypoints_path, ["kind", "name", "waypoints"]):
        kind = FeatureKind(row.get_text("kind"))
        waypoints = shapely.from_wkt(f"LINESTRING ({row.get_text('waypoints')})").coords
        geometry: BaseGeometry = (
            shapely.Polygon(_smooth_line(shapely.LinearRing(waypoints)).coords)
            if kind in AREA_KINDS
            else _smooth_line(shapely.LineString(waypoints))
        )
        features.append(build_feature(kind, geometry, name=row.get_text("name")))
    return BasemapSource(tiles=None, features=features, attribution=ATTRIBUTION)


def _smooth_line(line: shapely.LineString) -> shapely.LineString:
    """Apply Chaikin's corner cutting. An open line keeps its endpoints."""
    vertices = shapely.get_coordinates(line)
    for _ in range(SMOOTHING_PASS_COUNT):
        starts, ends = vertices[:-1], vertices[1:]
        cuts = np.hstack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends]).reshape(-1, 2)
        vertices = np.vstack([cuts, cuts[0]] if line.is_closed else [starts[0], cuts, ends[-1]])
    return shapely.LineString(vertices)


def _build_metro_line(letter: str, points: Sequence[PointOfInterestRow]) -> Feature:
    """Join the line's stations, branches included, by their minimum spanning tree."""
    remaining = [
        shapely.Point(point.lng, point.lat)
        for point in points
        if point.category == PointCategory.METRO_STATION
        and re.search(rf"\b{letter}\d?\b", point.detail)
    ]
    connected = [remaining.pop()]
    segments = []
    while remaining:
        network = shapely.MultiPoint(connected)
        station = min(remaining, key=network.distance)
        segments.append(shapely.shortest_line(network, station))
        remaining.remove(station)
        connected.append(station)
    line = shapely.line_merge(shapely.union_all(segments))
    return build_feature(FeatureKind.METRO_LINE, line, color=METRO_LINE_COLORS[letter])
