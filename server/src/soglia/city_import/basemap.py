"""Reads a `basemap/` directory: vector tiles, the sea and the metro lines."""

from pathlib import Path

from soglia.city_import.files import find_files
from soglia.city_import.geojson import read_features
from soglia.city_import.mbtiles import read_mbtiles
from soglia.core.tables import InputFileError
from soglia.maps.features import FeatureKind, build_feature
from soglia.maps.loading import BasemapSource

FEATURE_ATTRIBUTION = "© OpenStreetMap contributors"
METRO_ATTRIBUTION_BY_CADASTRAL_CODE = {"H501": "Roma Servizi per la Mobilità"}


def read_basemap_directory(
    directory: Path, cadastral_code: str, extra_attribution: str | None
) -> BasemapSource | None:
    """Return None if `directory` has nothing to draw."""
    tile_paths = find_files(directory, "*.mbtiles")
    if len(tile_paths) > 1:
        raise InputFileError(directory, f"expected one .mbtiles file, found {len(tile_paths)}")
    tiles = read_mbtiles(tile_paths[0]) if tile_paths else None
    sea_features = [
        build_feature(FeatureKind.SEA, geometry)
        for geometry, _properties in read_features(directory, "sea.geojson", "Polygon")
    ]
    metro_features = [
        build_feature(FeatureKind.METRO_LINE, geometry, color=properties.get("color") or "")
        for geometry, properties in read_features(directory, "transit_lines.geojson", "LineString")
        if properties.get("mode") == "metro"
    ]
    features = sea_features + metro_features
    if tiles is None and not features:
        return None
    attributions = [tiles.attribution if tiles else FEATURE_ATTRIBUTION, extra_attribution]
    if metro_features:
        metro_attribution = METRO_ATTRIBUTION_BY_CADASTRAL_CODE.get(cadastral_code)
        if metro_attribution is None and extra_attribution is None:
            raise InputFileError(
                directory, 'metro lines require their credit as "map_attribution" in city.json'
            )
        attributions.append(metro_attribution)
    return BasemapSource(tiles, features, " · ".join(filter(None, dict.fromkeys(attributions))))
