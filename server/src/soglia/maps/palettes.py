"""The map's colours. Those drawn over the price shades are translucent or differ from blue."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Palette:
    land: str
    park: str
    water: str
    building: str
    railway: str
    minor_road: str
    main_road: str
    road_casing: str
    station: str
    place_label: str
    road_label: str
    water_label: str
    halo: str


PALETTES = {
    "light": Palette(
        land="#F0EFEB",
        park="#CFE5C9",
        water="#9FD0E2",
        building="rgba(40, 48, 72, 0.09)",
        railway="rgba(70, 80, 105, 0.22)",
        minor_road="#FFFFFF",
        main_road="#FFFFFF",
        road_casing="rgba(50, 62, 95, 0.14)",
        station="#D9382E",
        place_label="#26324F",
        road_label="#4A5266",
        water_label="#17536B",
        halo="rgba(255, 255, 255, 0.85)",
    ),
    "dark": Palette(
        land="#15171C",
        park="#1F3A34",
        water="#174A60",
        building="rgba(200, 212, 240, 0.08)",
        railway="rgba(200, 212, 240, 0.16)",
        minor_road="#4A5570",
        main_road="#6E7CA0",
        road_casing="rgba(0, 0, 0, 0.25)",
        station="#F0776E",
        place_label="#E4E9F5",
        road_label="#C0C7D6",
        water_label="#8CC6DB",
        halo="rgba(14, 16, 22, 0.85)",
    ),
}
