"""Reads the training data from `CITY_DATA_DIRECTORY`."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from soglia.appraisal.home_rows import HOME_COLUMNS, parse_features, parse_position
from soglia.appraisal.model.location import Point, project_to_meters
from soglia.appraisal.model.records import Comparable, LocatedHome
from soglia.city_import.omi import read_omi_directory
from soglia.core.tables import TableRow, read_table
from soglia.valuation.features import HomeFeatures

ROME_CADASTRAL_CODE = "H501"
LISTINGS_PATH = Path("listings/rome_2023_geocoded.csv")
LISTINGS_YEAR = 2023
LISTINGS_SEMESTER = f"{LISTINGS_YEAR}-1"
NEIGHBOURHOOD_COLUMNS = (
    "price_eur",
    "area_m2",
    "room_count",
    "bathroom_count",
    "floor",
    "has_lift",
    "condition",
    "neighbourhood",
)


@dataclass(frozen=True)
class Listing(Comparable):
    fold: int


@dataclass(frozen=True)
class NeighbourhoodListing:
    """A listing without coordinates."""

    features: HomeFeatures
    neighbourhood: str
    log_eur_m2: float


@dataclass(frozen=True)
class TrainingData:
    listings: list[Listing]
    lift_listings: list[NeighbourhoodListing]
    energy_listings: list[NeighbourhoodListing]
    metro_stations: list[Point]


def read_training_data(directory: Path) -> TrainingData:
    return TrainingData(
        listings=read_listings(directory),
        lift_listings=_read_neighbourhood_listings(
            directory / "listings/rome_2026_neighbourhood.csv", ["property_type"]
        ),
        energy_listings=_read_neighbourhood_listings(
            directory / "listings/milan_energy_class.csv", ["energy_class", "year_built"]
        ),
        metro_stations=[
            project_to_meters(*parse_position(row))
            for row in read_table(
                directory / "rome/poi/points_of_interest.csv", ["category", "lat", "lng"]
            )
            if row.get_text("category") == "metro_station"
        ],
    )


def read_listings(directory: Path) -> list[Listing]:
    """Return the geocoded listings whose zone has a quotation in `LISTINGS_SEMESTER`."""
    _semesters, zones = read_omi_directory(directory / "rome/omi", ROME_CADASTRAL_CODE)
    zone_prices = {zone.code: zone.medians_eur_m2.get(LISTINGS_SEMESTER) for zone in zones}
    columns = [*HOME_COLUMNS, "price_eur", "omi_zone", "cv_fold"]
    listings = []
    for row in read_table(directory / LISTINGS_PATH, columns):
        zone_code = row.get_optional_text("omi_zone")
        if zone_price := zone_prices.get(zone_code):
            zone_id = f"{ROME_CADASTRAL_CODE}-{zone_code}"
            home = LocatedHome(parse_features(row), *parse_position(row), zone_id, zone_price)
            listings.append(Listing(home, _parse_price(row), int(row.get_number("cv_fold", 0, 9))))
    return listings


def _read_neighbourhood_listings(
    path: Path, extra_columns: Sequence[str]
) -> list[NeighbourhoodListing]:
    listings = []
    for row in read_table(path, [*NEIGHBOURHOOD_COLUMNS, *extra_columns]):
        features = parse_features(row)
        neighbourhood = row.get_optional_text("neighbourhood")
        log_eur_m2 = math.log(_parse_price(row) / features.area_m2)
        listings.append(NeighbourhoodListing(features, neighbourhood, log_eur_m2))
    return listings


def _parse_price(row: TableRow) -> Decimal:
    return row.get_number("price_eur", 1000, 100_000_000)
