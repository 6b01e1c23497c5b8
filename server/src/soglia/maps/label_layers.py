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

# Zone names fill the zoom levels between the tiles' towns and their quarters.
ZONE_ZOOM = 10.5
QUARTER_ZOOM = 14

NAME = ["string", ["get", "name:latin"], ["get", "name"], ""]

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
AREA_LAYOUT: Layout = {
    "text-font": [BOLD_FONT],
    "text-size": interpolate_by_zoom({11: 10, 15: 12}),
    "text-transform": "uppercase",
    "text-letter-spacing": 0.08,
    "text-max-width": 7,
    "text-padding": 22,
    "symbol-sort-key": ["length", NAME],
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
        return {
            "id": layer_id,
            "type": "symbol",
            **selector,
            "minzoom": min_zoom,
            "layout": {"text-field": NAME, "text-font": [MEDIUM_FONT], **layout},
            "paint": {"text-color": color, "text-halo-color": palette.halo, "text-halo-width": 1.2},
        }

    streets = select_tiles("transportation_name", "minor", "tertiary")
    roads = select_tiles("transportation_name", "motorway", "trunk", "primary", "secondary")
    quarters = select_tiles("place", "suburb", "quarter", "neighbourhood", "village")
    towns = select_tiles("place", "city", "town")
    main_roads = select_features(FeatureKind.MAIN_ROAD)
    rivers = select_features(FeatureKind.RIVER)
    stations = select_features(FeatureKind.METRO_STATION)
    zones = select_features(FeatureKind.NEIGHBOURHOOD)
    zone_names = build_label("zone-names", zones, ZONE_ZOOM, palette.place_label, AREA_LAYOUT)
    town_names = build_label("town-names", towns, 0, palette.place_label, TOWN_LAYOUT)
    return [
        _build_station_markers(palette),
        build_label("street-names", streets, 14.5, palette.road_label, LINE_LAYOUT),
        build_label("road-names", roads, 13, palette.road_label, LINE_LAYOUT),
        build_label("main-road-names", main_roads, 12.5, palette.road_label, LINE_LAYOUT),
        build_label("river-names", rivers, 13, palette.water_label, LINE_LAYOUT),
        zone_names | {"maxzoom": QUARTER_ZOOM} if has_tiles else zone_names,
        build_label("quarter-names", quarters, QUARTER_ZOOM, palette.place_label, AREA_LAYOUT),
        build_label("station-names", stations, 13.2, palette.place_label, STATION_LAYOUT),
        town_names | {"maxzoom": ZONE_ZOOM},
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
