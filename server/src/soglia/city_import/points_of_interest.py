"""Reads a city's points of interest, and the green areas that give its parks their outlines."""

import re
import unicodedata
from pathlib import Path

from soglia.city_import.files import find_files
from soglia.city_import.geojson import read_features
from soglia.city_import.geometry import parse_position
from soglia.city_import.records import PointOfInterestSource
from soglia.core.tables import InputFileError, TableRow, read_table
from soglia.points_of_interest.loading import PointOfInterestRow
from soglia.points_of_interest.models import PointCategory

POINT_COLUMNS = ("category", "name", "detail", "lat", "lng")
STOP_COLUMNS = ("name", "lat", "lng", "modes", "routes", "departures_per_hour_07_10")
DEPARTURES_PER_HOUR_LIMITS = (0, 999)


def read_points_of_interest(city_directory: Path) -> PointOfInterestSource | None:
    """Return None if `city_directory` has no `poi/points_of_interest.csv`."""
    paths = find_files(city_directory / "poi", "points_of_interest.csv")
    if not paths:
        return None
    green_areas = read_features(city_directory / "basemap", "green_areas.geojson", "Polygon")
    stop_paths = find_files(city_directory / "poi", "transit_stops.csv")
    points = [point for path in paths for point in read_point_table(path)]
    bus_stops = [stop for path in stop_paths for stop in _read_bus_stops(path)]
    return PointOfInterestSource(
        rows=points + bus_stops,
        green_areas=[geometry for geometry, _properties in green_areas],
    )


def read_point_table(path: Path) -> list[PointOfInterestRow]:
    points = [
        PointOfInterestRow(
            row.get_text("category").lower(),
            row.get_optional_text("name"),
            row.get_optional_text("detail"),
            *parse_position(row, "lat", "lng"),
        )
        for row in read_table(path, POINT_COLUMNS)
    ]
    if {point.category for point in points}.isdisjoint(PointCategory):
        raise InputFileError(path, f"no row has a category among {', '.join(PointCategory)}")
    return points


def _read_bus_stops(path: Path) -> list[PointOfInterestRow]:
    """Return the stops that a bus serves in the morning peak, with their routes as `detail`."""
    stops = [
        PointOfInterestRow(
            PointCategory.BUS_STOP,
            row.get_optional_text("name"),
            row.get_optional_text("routes").replace(";", ", "),
            *parse_position(row, "lat", "lng"),
        )
        for row in read_table(path, STOP_COLUMNS)
        if "bus" in _parse_modes(row)
        and row.get_number("departures_per_hour_07_10", *DEPARTURES_PER_HOUR_LIMITS) > 0
    ]
    if not stops:
        raise InputFileError(path, "no row has the mode bus and a departure from 07:00 to 10:00")
    return stops


def _parse_modes(row: TableRow) -> list[str]:
    """Any punctuation separates modes: `bus;tram`, `Tram, Bus`."""
    return re.findall(r"\w+", unicodedata.normalize("NFKC", row.get_text("modes")).lower())
