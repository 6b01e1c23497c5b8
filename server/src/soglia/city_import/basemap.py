"""Reads a `basemap/` directory: vector tiles, the sea and the metro lines."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import shapely
from pydantic import BaseModel
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from soglia.city_import.files import find_files, read_json_file
from soglia.city_import.mbtiles import read_mbtiles
from soglia.core.tables import InputFileError
from soglia.maps.features import FeatureKind, build_feature
from soglia.maps.loading import BasemapSource

FEATURE_ATTRIBUTION = "© OpenStreetMap contributors"
WGS84_EXTENT = shapely.box(-180, -90, 180, 90)


class _GeoJsonFeature(BaseModel):
    geometry: dict[str, Any]
    properties: dict[str, Any] | None = None


class _GeoJsonFile(BaseModel):
    features: list[_GeoJsonFeature]


def read_basemap_directory(directory: Path, extra_attribution: str | None) -> BasemapSource | None:
    """Return None if `directory` has nothing to draw."""
    tile_paths = find_files(directory, "*.mbtiles")
    if len(tile_paths) > 1:
        raise InputFileError(directory, f"expected one .mbtiles file, found {len(tile_paths)}")
    tiles = read_mbtiles(tile_paths[0]) if tile_paths else None
    features = [
        build_feature(FeatureKind.SEA, geometry)
        for geometry, _properties in _read_features(directory, "sea.geojson", "Polygon")
    ] + [
        build_feature(FeatureKind.METRO_LINE, geometry, color=properties.get("color") or "")
        for geometry, properties in _read_features(directory, "transit_lines.geojson", "LineString")
        if properties.get("mode") == "metro"
    ]
    if tiles is None and not features:
        return None
    attributions = [tiles.attribution if tiles else FEATURE_ATTRIBUTION, extra_attribution]
    return BasemapSource(tiles, features, " · ".join(filter(None, attributions)))


def _read_features(
    directory: Path, file_name: str, geometry_type: str
) -> Iterator[tuple[BaseGeometry, dict[str, Any]]]:
    for path in find_files(directory, file_name):
        for index, feature in enumerate(read_json_file(path, _GeoJsonFile).features):
            try:
                geometry = shapely.from_geojson(json.dumps(feature.geometry))
            except GEOSException as error:
                raise InputFileError(path, f"feature {index} is invalid ({error})") from None
            if geometry.geom_type.removeprefix("Multi") != geometry_type:
                raise InputFileError(path, f"feature {index} is not a {geometry_type}")
            if not WGS84_EXTENT.covers(geometry.envelope):
                raise InputFileError(path, f"feature {index} is not in longitude and latitude")
            yield geometry, feature.properties or {}
