"""Builds the sample's city record from its tables."""

import csv
from decimal import Decimal
from pathlib import Path

import shapely

from dev.sample_rome.outlines import compute_outlines
from dev.sample_rome.schematic_map import build_schematic_basemap
from soglia.city_import.address_tables import read_plain_addresses
from soglia.city_import.files import compute_digest, find_files
from soglia.city_import.points_of_interest import read_point_table
from soglia.city_import.records import (
    AddressSource,
    CityRecord,
    PointOfInterestSource,
    PriceRange,
    ZoneRecord,
)

SAMPLE_DIRECTORY = Path(__file__).parent
ZONES_PATH = SAMPLE_DIRECTORY / "zones.csv"
ADDRESSES_PATH = SAMPLE_DIRECTORY / "addresses.csv"
POINTS_OF_INTEREST_PATH = SAMPLE_DIRECTORY / "points_of_interest.csv"
WAYPOINTS_PATH = SAMPLE_DIRECTORY / "waypoints.csv"

ZONE_COLUMNS = (
    "code",
    "name",
    "description",
    "lat",
    "lng",
    "area_km2",
    "min_eur_m2",
    "max_eur_m2",
    "monthly_rent_eur_m2",
)
"""Followed by one column of midpoint prices per semester."""


def read_sample_rome() -> CityRecord:
    with ZONES_PATH.open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    semesters = [column for column in rows[0] if column not in ZONE_COLUMNS]
    outlines = compute_outlines(
        centers=[shapely.Point(float(row["lng"]), float(row["lat"])) for row in rows],
        areas_km2=[float(row["area_km2"]) for row in rows],
    )
    zones = [
        ZoneRecord(
            code=row["code"],
            name=row["name"],
            description=row["description"] or None,
            outline=outline,
            current_range=_parse_price_range(row),
            medians_eur_m2={
                semester: Decimal(row[semester]) for semester in semesters if row[semester]
            },
        )
        for row, outline in zip(rows, outlines, strict=True)
    ]
    points = read_point_table(POINTS_OF_INTEREST_PATH)
    return CityRecord(
        cadastral_code="H501",
        name="Rome",
        local_name="Roma",
        semesters=semesters,
        zones=zones,
        addresses=AddressSource(read_plain_addresses(ADDRESSES_PATH), display_names={}),
        basemap=build_schematic_basemap(WAYPOINTS_PATH, points),
        points_of_interest=PointOfInterestSource(points, green_areas=[]),
        source_digest=compute_sample_digest(),
        has_approximate_outlines=True,
    )


def compute_sample_digest() -> str:
    return compute_digest(
        [*find_files(SAMPLE_DIRECTORY, "*.csv"), *find_files(SAMPLE_DIRECTORY, "*.py")]
    )


def _parse_price_range(row: dict[str, str]) -> PriceRange | None:
    if not row["min_eur_m2"]:
        return None
    rent = row["monthly_rent_eur_m2"]
    return PriceRange(
        Decimal(row["min_eur_m2"]), Decimal(row["max_eur_m2"]), Decimal(rent) if rent else None
    )
