"""The GeoJSON features that the style draws beside the tiles."""

import json
from enum import StrEnum, auto
from typing import Any

import shapely
from shapely.geometry.base import BaseGeometry

COORDINATE_DECIMAL_PLACES = 5

Feature = dict[str, Any]


class FeatureKind(StrEnum):
    """The `kind` property, by which a style layer selects its features."""

    SEA = auto()
    RIVER = auto()
    PARK = auto()
    MOTORWAY = auto()
    MAIN_ROAD = auto()
    METRO_LINE = auto()
    METRO_STATION = auto()
    NEIGHBOURHOOD = auto()


def build_feature(kind: FeatureKind, geometry: BaseGeometry, **properties: object) -> Feature:
    rounded = shapely.transform(geometry, lambda xy: xy.round(COORDINATE_DECIMAL_PLACES))
    return {
        "type": "Feature",
        "properties": {"kind": kind, **properties},
        "geometry": json.loads(shapely.to_geojson(rounded)),
    }
