"""Building blocks of the MapLibre style specification."""

from itertools import chain
from typing import Any

from soglia.maps.features import FeatureKind

TILE_SOURCE = "basemap-tiles"
FEATURE_SOURCE = "basemap-features"

Expression = list[Any]
Layer = dict[str, Any]
Selector = dict[str, Any]
"""The keys of a layer that choose its data: `source`, `source-layer` and `filter`."""


def interpolate_by_zoom(values_by_zoom: dict[float, float], base: float = 1) -> Expression:
    return ["interpolate", ["exponential", base], ["zoom"], *chain(*values_by_zoom.items())]


def select_tiles(source_layer: str, *classes: str) -> Selector:
    """Select an OpenMapTiles layer, or only its features of `classes`."""
    selector: Selector = {"source": TILE_SOURCE, "source-layer": source_layer}
    if classes:
        selector["filter"] = ["match", ["get", "class"], list(classes), True, False]
    return selector


def select_features(kind: FeatureKind) -> Selector:
    return {"source": FEATURE_SOURCE, "filter": ["==", ["get", "kind"], kind]}
