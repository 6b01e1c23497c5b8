"""Assembles a city's MapLibre style."""

from html import escape
from typing import Any

from soglia.cities.models import City
from soglia.maps.expressions import FEATURE_SOURCE, TILE_SOURCE
from soglia.maps.geometry_layers import build_terrain_layers, build_transport_layers
from soglia.maps.label_layers import build_label_layers
from soglia.maps.palettes import PALETTES

OVERLAY_ANCHOR_LAYER_ID = "overlay-anchor"
"""An invisible layer, beneath which the app inserts its zone shades."""


def build_style(
    city: City, tile_coverage: dict[str, Any] | None, scheme: str, maps_url: str
) -> dict[str, Any]:
    """Omit the tile source and its layers if `tile_coverage` is None. `maps_url` is absolute."""
    palette = PALETTES[scheme]
    sources: dict[str, dict[str, Any]] = {
        FEATURE_SOURCE: {
            "type": "geojson",
            "data": f"{maps_url}/{city.id}/features.json",
            "attribution": escape(city.map_attribution or ""),
        }
    }
    if tile_coverage is not None:
        tile_url = f"{maps_url}/{city.id}/tiles/{{z}}/{{x}}/{{y}}.pbf"
        sources[TILE_SOURCE] = {"type": "vector", "tiles": [tile_url], **tile_coverage}
    layers = [
        *build_terrain_layers(palette),
        *build_transport_layers(palette),
        *build_label_layers(palette, has_tiles=tile_coverage is not None),
    ]
    return {
        "version": 8,
        "name": f"Soglia {city.name} {scheme}",
        "glyphs": f"{maps_url}/glyphs/{{fontstack}}/{{range}}.pbf",
        "sources": sources,
        "layers": [
            {"id": "land", "type": "background", "paint": {"background-color": palette.land}},
            {"id": OVERLAY_ANCHOR_LAYER_ID, "type": "background", "layout": {"visibility": "none"}},
            *(layer for layer in layers if layer["source"] in sources),
        ],
    }
