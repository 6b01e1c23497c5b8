"""The style's labels. Where two collide, the later layer is drawn."""

from soglia.maps.expressions import (
    Layer,
    Selector,
    interpolate_by_zoom,
    select_features,
    select_tiles,
)
from soglia.maps.features import FeatureKind
from soglia.maps.glyphs import BOLD_FONT, MEDIUM_FONT
from soglia.maps.palettes import Palette

Layout = dict[str, object]

LINE_LAYOUT: Layout = {
    "symbol-placement": "line",
    "text-size": interpolate_by_zoom({13: 10, 18: 13}),
    "text-max-angle": 30,
}
STATION_LAYOUT: Layout = {
    "text-size": 11,
    "text-anchor": "top",
    "text-offset": [0, 0.6],
    "text-max-width": 8,
}
NEIGHBOURHOOD_LAYOUT: Layout = {
    "text-font": [BOLD_FONT],
    "text-size": interpolate_by_zoom({11: 9, 15: 12}),
    "text-transform": "uppercase",
    "text-letter-spacing": 0.08,
    "text-max-width": 7,
    "text-padding": 16,
}
TOWN_LAYOUT: Layout = {
    "text-font": [BOLD_FONT],
    "text-size": ["match", ["get", "class"], "city", 16, 11],
    "text-max-width": 7,
    "text-padding": 10,
}


def build_label_layers(palette: Palette, *, has_tiles: bool) -> list[Layer]:
    def build_label(
        layer_id: str, selector: Selector, min_zoom: float, color: str, layout: Layout
    ) -> Layer:
        name = ["coalesce", ["get", "name:latin"], ["get", "name"], ""]
        return {
            "id": layer_id,
            "type": "symbol",
            **selector,
            "minzoom": min_zoom,
            "layout": {"text-field": name, "text-font": [MEDIUM_FONT], **layout},
            "paint": {"text-color": color, "text-halo-color": palette.halo, "text-halo-width": 1.2},
        }

    streets = select_tiles("transportation_name", "minor", "tertiary")
    rivers = select_features(FeatureKind.RIVER)
    stations = select_features(FeatureKind.METRO_STATION)
    towns = select_tiles("place", "city", "town")
    if has_tiles:
        roads = select_tiles("transportation_name", "motorway", "trunk", "primary", "secondary")
        places = select_tiles("place", "suburb", "quarter", "neighbourhood", "village")
    else:
        roads = select_features(FeatureKind.MAIN_ROAD)
        places = select_features(FeatureKind.NEIGHBOURHOOD)
    return [
        _build_station_markers(palette),
        build_label("street-names", streets, 14.5, palette.road_label, LINE_LAYOUT),
        build_label("road-names", roads, 13, palette.road_label, LINE_LAYOUT),
        build_label("river-names", rivers, 13, palette.water_label, LINE_LAYOUT),
        build_label("neighbourhood-names", places, 10.5, palette.place_label, NEIGHBOURHOOD_LAYOUT),
        build_label("station-names", stations, 13.2, palette.place_label, STATION_LAYOUT),
        build_label("town-names", towns, 6, palette.place_label, TOWN_LAYOUT) | {"maxzoom": 11},
    ]


def _build_station_markers(palette: Palette) -> Layer:
    return {
        "id": "stations",
        "type": "circle",
        **select_features(FeatureKind.METRO_STATION),
        "minzoom": 12,
        "paint": {
            "circle-color": palette.station,
            "circle-radius": interpolate_by_zoom({12: 2, 16: 5}),
            "circle-stroke-color": palette.halo,
            "circle-stroke-width": interpolate_by_zoom({12: 1, 16: 2}),
        },
    }
