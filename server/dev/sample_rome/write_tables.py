"""Recomputes the sample's tables: `python -m dev.sample_rome.write_tables ROME_DIRECTORY`."""

import csv
import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path

import click
import shapely

from dev.sample_rome.outlines import KILOMETERS_PER_DEGREE
from dev.sample_rome.reading import (
    ADDRESSES_PATH,
    POINTS_OF_INTEREST_PATH,
    WAYPOINTS_PATH,
    ZONE_COLUMNS,
    ZONES_PATH,
    read_sample_rome,
)
from soglia.addresses.display_names import clean_display_name, derive_display_name
from soglia.addresses.loading import AddressRow
from soglia.city_import.address_tables import PLAIN_COLUMNS
from soglia.city_import.city_directory import read_city_directory
from soglia.city_import.geometry import find_center
from soglia.city_import.points_of_interest import POINT_COLUMNS
from soglia.city_import.records import AddressSource, CityRecord, ZoneRecord
from soglia.core.tables import read_table
from soglia.points_of_interest.loading import PointOfInterestRow
from soglia.points_of_interest.models import PointCategory

STREETS_PER_ZONE = 2
ENTRANCES_PER_STREET = 4
COMPLETE_CATEGORIES = (
    PointCategory.METRO_STATION,
    PointCategory.RAIL_STATION,
    PointCategory.EMERGENCY_ROOM,
    PointCategory.COMMUNITY_HEALTH_CENTRE,
    PointCategory.MARKET,
)

EXAMPLE_ENTRANCES = {
    "CORSO TRIESTE": [],
    "CORSO VITTORIO EMANUELE SECONDO": [],
    "LARGO DI TORRE ARGENTINA": [],
    "PIAZZA DEL PIGNETO": [],
    "PIAZZA DELLA LIBERTA'": [],
    "PIAZZA DI SANTA MARIA IN TRASTEVERE": [],
    "PIAZZA DI SPAGNA": ["1", "26"],
    "VIA APPIA NUOVA": [],
    "VIA DEL CORSO": [],
    "VIA DEL PIGNETO": ["81", "82", "83", "85"],
    "VIA DEL PORTICO D'OTTAVIA": [],
    "VIA DI SAN GIOVANNI IN LATERANO": [],
    "VIA NAZIONALE": [],
    "VIA TUSCOLANA": [],
    "VIA VENTI SETTEMBRE": ["97", "97A"],
    "VIA VITTORIO VENETO": ["4A"],
    "VIALE DI TRASTEVERE": [],
}
"""Streets, and house numbers on them, that the documentation and the tests use."""


@click.command()
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def write_tables(directory: Path) -> None:
    rome = read_city_directory(directory, click.echo)
    if rome.addresses is None or rome.points_of_interest is None:
        raise click.ClickException(f"{directory} lacks addresses or points of interest")
    zones = sorted(rome.zones, key=lambda zone: zone.code)
    zone_rows = [_build_zone_row(zone, rome.semesters) for zone in zones]
    _write_table(ZONES_PATH, [*ZONE_COLUMNS, *rome.semesters], zone_rows)
    _write_table(ADDRESSES_PATH, PLAIN_COLUMNS, sorted(_select_addresses(rome, rome.addresses)))
    points = _select_points(rome.points_of_interest.rows)
    _write_table(POINTS_OF_INTEREST_PATH, POINT_COLUMNS, points)


def _select_points(points: Sequence[PointOfInterestRow]) -> list[PointOfInterestRow]:
    """Return the points of `COMPLETE_CATEGORIES`, and one for each park that the sample draws."""
    drawn_names = {row.get_text("name") for row in read_table(WAYPOINTS_PATH, ["kind", "name"])}
    parks = {
        point.name: point
        for point in points
        if point.category == PointCategory.PARK_OR_PLAYGROUND and point.name in drawn_names
    }
    other_points = [point for point in points if point.category in COMPLETE_CATEGORIES]
    return sorted([*parks.values(), *other_points])


def _build_zone_row(zone: ZoneRecord, semesters: Sequence[str]) -> list[object]:
    center, prices = find_center(zone.outline), zone.current_range
    return [
        zone.code,
        zone.name,
        zone.description,
        round(center.y, 4),
        round(center.x, 4),
        round(zone.outline.area * math.prod(KILOMETERS_PER_DEGREE), 1),
        prices and prices.min_eur_m2,
        prices and prices.max_eur_m2,
        prices and prices.monthly_rent_eur_m2,
        *(zone.medians_eur_m2.get(semester) for semester in semesters),
    ]


def _select_addresses(rome: CityRecord, source: AddressSource) -> set[AddressRow]:
    addresses = list(source.rows)
    selected = {
        row for row in addresses if row.house_number in EXAMPLE_ENTRANCES.get(row.street, [])
    }
    for streets in _group_by_zone_and_street(rome, addresses):
        # The sample has no table of display names, so it takes streets that need none.
        names = [
            name
            for name in sorted(streets, key=lambda name: -len(streets[name]))
            if derive_display_name(name) == clean_display_name(source.display_names.get(name, ""))
        ]
        for name in {*names[:STREETS_PER_ZONE], *(EXAMPLE_ENTRANCES.keys() & streets.keys())}:
            step = math.ceil(len(streets[name]) / ENTRANCES_PER_STREET)
            selected.update(streets[name][::step])
    return selected


def _group_by_zone_and_street(
    rome: CityRecord, addresses: Sequence[AddressRow]
) -> Iterator[dict[str, list[AddressRow]]]:
    """Yield, per zone, the addresses inside both its official and its approximate outline."""
    approximate_outlines = {zone.code: zone.outline for zone in read_sample_rome().zones}
    tree = shapely.STRtree([shapely.Point(row.lng, row.lat) for row in addresses])
    for zone in rome.zones:
        common_area = zone.outline.intersection(approximate_outlines[zone.code])
        streets = defaultdict(list)
        for index in sorted(tree.query(common_area, predicate="contains")):
            streets[addresses[index].street].append(addresses[index])
        yield streets


def _write_table(path: Path, header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        csv.writer(file, lineterminator="\n").writerows([header, *rows])


if __name__ == "__main__":
    write_tables()
