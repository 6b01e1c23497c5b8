"""The effect of a position: a price surface at several scales, the zone and two distances."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from soglia.appraisal.model.predictors import FittedParameters
from soglia.appraisal.model.records import LocatedHome
from soglia.cities.zone_lookup import METERS_PER_LATITUDE_DEGREE

Point = tuple[float, float]
"""Metres east and north of an origin."""

PANTHEON_LAT_LNG = (41.8986, 12.4768)
GRID_SPACINGS_METERS = (3200, 1600, 800, 400, 200)
FITTED_AREA_GROUP = "grid_800"

Term = tuple[str, str]
"""The group and key of a coefficient, such as `("grid_400", "3,-7")` or `("zone", "H501-B31")`."""


@dataclass(frozen=True)
class Location:
    """`fitted_zone_eur_m2` is the zone's price in the semester of the training listings."""

    point: Point
    zone_id: str
    fitted_zone_eur_m2: float
    metro_distance_meters: float

    @property
    def center_distance_meters(self) -> float:
        return math.hypot(*self.point)

    def encode_linear_terms(self) -> dict[Term, float]:
        """Each grid interpolates bilinearly between the four nodes around the point."""
        terms = {
            ("zone", self.zone_id): 1.0,
            ("trend", "zone_price"): math.log(self.fitted_zone_eur_m2 / 3000),
            ("trend", "center_distance"): math.log((self.center_distance_meters + 500) / 5000),
            ("trend", "metro_distance"): math.log((self.metro_distance_meters + 200) / 1000),
        }
        for spacing in GRID_SPACINGS_METERS:
            x, y = self.point[0] / spacing, self.point[1] / spacing
            for column in (math.floor(x), math.floor(x) + 1):
                for row in (math.floor(y), math.floor(y) + 1):
                    weight = (1 - abs(x - column)) * (1 - abs(y - row))
                    terms[f"grid_{spacing}", f"{column},{row}"] = weight
        return terms

    def encode_tree_columns(self) -> list[float]:
        """The two diagonal coordinates let trees split in four directions."""
        x, y = self.point
        distances = [self.center_distance_meters, self.metro_distance_meters]
        return [x, y, x + y, x - y, *distances, self.fitted_zone_eur_m2]


class LocationModel(FittedParameters):
    zone_prices_eur_m2: dict[str, float]
    metro_stations: list[Point]
    coefficients: dict[str, dict[str, float]]

    def find_location(self, home: LocatedHome) -> Location | None:
        """Return `None` outside the fitted area: in another zone, or far from every listing."""
        if home.zone_id not in self.zone_prices_eur_m2:
            return None
        location = build_location(home, self.zone_prices_eur_m2[home.zone_id], self.metro_stations)
        has_fitted_node = any(
            group == FITTED_AREA_GROUP and key in self.coefficients[group]
            for group, key in location.encode_linear_terms()
        )
        return location if has_fitted_node else None

    def compute_effect(self, location: Location) -> float:
        return sum(
            value * self.coefficients[group].get(key, 0)
            for (group, key), value in location.encode_linear_terms().items()
        )


def project_to_meters(
    lat: float, lng: float, origin: tuple[float, float] = PANTHEON_LAT_LNG
) -> Point:
    origin_lat, origin_lng = origin
    east = (lng - origin_lng) * METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(origin_lat))
    return east, (lat - origin_lat) * METERS_PER_LATITUDE_DEGREE


def build_location(
    home: LocatedHome, fitted_zone_eur_m2: float, metro_stations: Sequence[Point]
) -> Location:
    point = project_to_meters(home.lat, home.lng)
    metro_distance = min(math.dist(point, station) for station in metro_stations)
    return Location(point, home.zone_id, fitted_zone_eur_m2, metro_distance)
