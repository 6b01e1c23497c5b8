"""Reads GeoJSON feature collections."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import shapely
from pydantic import BaseModel
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from soglia.city_import.files import find_files, read_json_file
from soglia.core.tables import InputFileError

WGS84_EXTENT = shapely.box(-180, -90, 180, 90)


class _GeoJsonFeature(BaseModel):
    geometry: dict[str, Any]
    properties: dict[str, Any] | None = None


class _GeoJsonFile(BaseModel):
    features: list[_GeoJsonFeature]


def read_features(
    directory: Path, file_name: str, geometry_type: str
) -> Iterator[tuple[BaseGeometry, dict[str, Any]]]:
    """Yield each feature's geometry and properties, or nothing if the file is absent."""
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
