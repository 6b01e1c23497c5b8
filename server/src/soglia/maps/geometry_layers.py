"""The style's areas and lines, from bottom to top."""

from soglia.maps.expressions import (
    Expression,
    Layer,
    Selector,
    interpolate_by_zoom,
    select_features,
    select_tiles,
)
from soglia.maps.features import FeatureKind
from soglia.maps.palettes import Palette

# Line widths in points, by zoom level.
Widths = dict[float, float]
RIVER_WIDTHS: Widths = {8: 1, 12: 4.5, 14: 18, 18: 220}
STREAM_WIDTHS: Widths = {8: 0.6, 12: 1.6, 18: 8}
RAILWAY_WIDTHS: Widths = {11: 0.4, 18: 1.6}
PATH_WIDTHS: Widths = {14: 0.4, 18: 3}
MINOR_ROAD_WIDTHS: Widths = {12: 0.4, 14: 1.4, 18: 16}
SECONDARY_ROAD_WIDTHS: Widths = {10: 0.4, 14: 2.4, 18: 22}
MAIN_ROAD_WIDTHS: Widths = {8: 0.6, 11: 1.4, 14: 3.6, 18: 28}
MOTORWAY_WIDTHS: Widths = {8: 1.3, 11: 2.8, 14: 5, 18: 32}
RUNWAY_WIDTHS: Widths = {11: 2, 18: 120}
METRO_WIDTHS: Widths = {11: 1, 14: 2, 18: 3.5}
WIDTH_GROWTH_BASE = 1.5


def build_terrain_layers(palette: Palette) -> list[Layer]:
    park_opacity = interpolate_by_zoom({9: 0.45, 12: 0.85})
    parks = select_tiles("landcover", "grass", "wood")
    return [
        _build_fill("green-areas", parks, palette.park, park_opacity),
        _build_fill("cemeteries", select_tiles("landuse", "cemetery"), palette.park, park_opacity),
        _build_fill("parks", select_features(FeatureKind.PARK), palette.park, 0.9),
        _build_line("streams", select_tiles("waterway", "river"), palette.water, STREAM_WIDTHS),
        _build_line("rivers", select_features(FeatureKind.RIVER), palette.water, RIVER_WIDTHS),
        _build_fill("inland-water", select_tiles("water"), palette.water),
        _build_fill("sea", select_features(FeatureKind.SEA), palette.water),
        _build_fill(
            "buildings",
            select_tiles("building"),
            palette.building,
            interpolate_by_zoom({13.5: 0, 15: 1}),
        ),
    ]


def build_transport_layers(palette: Palette) -> list[Layer]:
    def select_ways(*classes: str) -> Selector:
        selector = select_tiles("transportation", *classes)
        is_line = ["==", ["geometry-type"], "LineString"]
        return selector | {"filter": ["all", is_line, selector["filter"]]}

    minor_color = palette.minor_road
    return [
        _build_line("runways", select_tiles("aeroway", "runway"), minor_color, RUNWAY_WIDTHS),
        _build_line("railways", select_ways("rail"), palette.railway, RAILWAY_WIDTHS),
        _build_line("paths", select_ways("path", "service"), minor_color, PATH_WIDTHS, 0.6),
        _build_line(
            "minor-roads",
            select_ways("minor"),
            minor_color,
            MINOR_ROAD_WIDTHS,
            interpolate_by_zoom({12: 0.5, 15: 1}),
        ),
        _build_line(
            "secondary-roads",
            select_ways("secondary", "tertiary"),
            palette.main_road,
            SECONDARY_ROAD_WIDTHS,
            interpolate_by_zoom({10: 0.5, 14: 1}),
        ),
        *_build_road("primary-roads", select_ways("primary", "trunk"), MAIN_ROAD_WIDTHS, palette),
        *_build_road(
            "main-roads", select_features(FeatureKind.MAIN_ROAD), MAIN_ROAD_WIDTHS, palette
        ),
        *_build_road("motorways", select_ways("motorway"), MOTORWAY_WIDTHS, palette),
        *_build_road("ring-roads", select_features(FeatureKind.MOTORWAY), MOTORWAY_WIDTHS, palette),
        _build_line(
            "metro-lines",
            select_features(FeatureKind.METRO_LINE),
            ["to-color", ["get", "color"], palette.station],
            METRO_WIDTHS,
            interpolate_by_zoom({11: 0, 12.5: 0.6, 16: 0.35}),
        ),
    ]


def _build_fill(
    layer_id: str, selector: Selector, color: str, opacity: float | Expression = 1
) -> Layer:
    paint = {"fill-color": color, "fill-opacity": opacity}
    return {"id": layer_id, "type": "fill", **selector, "paint": paint}


def _build_line(
    layer_id: str,
    selector: Selector,
    color: str | Expression,
    widths: Widths,
    opacity: float | Expression = 1,
) -> Layer:
    """The layer is hidden below the first zoom level of `widths`."""
    return {
        "id": layer_id,
        "type": "line",
        **selector,
        "minzoom": min(widths),
        "layout": {"line-cap": "round", "line-join": "round"},
        "paint": {
            "line-color": color,
            "line-width": interpolate_by_zoom(widths, WIDTH_GROWTH_BASE),
            "line-opacity": opacity,
        },
    }


def _build_road(layer_id: str, selector: Selector, widths: Widths, palette: Palette) -> list[Layer]:
    casing_widths = {zoom: width + min(width, 2) for zoom, width in widths.items()}
    return [
        _build_line(f"{layer_id}-casing", selector, palette.road_casing, casing_widths),
        _build_line(layer_id, selector, palette.main_road, widths),
    ]
