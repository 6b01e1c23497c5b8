"""The public facts of a home. The writer receives nothing else, so it can disclose nothing else."""

import math
import re
from collections.abc import Mapping
from dataclasses import dataclass, field

from soglia.homes.models import Home
from soglia.listings.location import compute_cell_center
from soglia.points_of_interest.models import PointCategory
from soglia.points_of_interest.service import NearbyPoint, NearbyPoints, find_nearby_points
from soglia.valuation.features import HomeFeatures

_STRAIGHT_LINE_METRES_PER_MINUTE = 60
"""80 m a minute along streets that are a third longer than the straight line."""
_MINUTE_STEP = 5
_DESTINATION_RADIUS_M = 1200
_SERVICE_RADIUS_M = 600

STATION_CATEGORIES = (PointCategory.METRO_STATION, PointCategory.RAIL_STATION)
SCHOOL_CATEGORIES = (
    PointCategory.PRESCHOOL,
    PointCategory.PRIMARY_SCHOOL,
    PointCategory.MIDDLE_SCHOOL,
)
SHOP_CATEGORIES = (PointCategory.MARKET, PointCategory.SUPERMARKET, PointCategory.PHARMACY)
_DESTINATION_CATEGORIES = (*STATION_CATEGORIES, PointCategory.PARK_OR_PLAYGROUND)
_NAMED_CATEGORIES = (*_DESTINATION_CATEGORIES, *SCHOOL_CATEGORIES, *SHOP_CATEGORIES)

# Public registers mix proper names with addresses, abbreviations and administrative descriptions.
_NAME_WORD = r"(?:[A-Za-z]+['’])?[A-Z][a-zà-ù]+"
_CONNECTIVE = r"e|d[aei]|de(?:i|l|ll[aeo]|gli)"
_PROPER_NAME = re.compile(rf"{_NAME_WORD}(?: (?:{_NAME_WORD}|{_CONNECTIVE})){{0,4}}")
_REGISTER_WORD = re.compile(
    r"\b(?:Via|Viale|Piazza|Piazzale|Largo|Scuola|Istituto|Plesso|Succursale|Infanzia|Materna"
    r"|Primaria|Media|Comunale|Paritaria|Asilo|Area|Giochi|Attrezzato|Pubblico|Cani)\b"
)
_PARK_PREFIXES = ("Parco ", "Villa ", "Giardino ")


@dataclass(frozen=True)
class NearbyPlace:
    """`name` is None when the register's name does not fit a sentence."""

    name: str | None
    detail: str
    walking_minutes: int


@dataclass(frozen=True)
class DraftFacts:
    features: HomeFeatures
    zone_name: str | None = None
    places: Mapping[PointCategory, NearbyPlace] = field(default_factory=dict)


def collect_facts(home: Home) -> DraftFacts:
    """Distances start at the public point, so all homes of one cell get the same places."""
    nearby_points: NearbyPoints = {}
    if home.lat is not None and home.lng is not None:
        lat, lng = compute_cell_center(home.lat, home.lng)
        nearby_points = find_nearby_points(lat, lng, _DESTINATION_RADIUS_M, _NAMED_CATEGORIES)
    zone_name = home.zone.name if home.zone else None
    return DraftFacts(home.features, zone_name, select_places(nearby_points))


def select_places(nearby_points: NearbyPoints) -> dict[PointCategory, NearbyPlace]:
    """Return the nearest named station and park, and the nearest school and shop of each kind."""
    places = {}
    for category, points in nearby_points.items():
        for point in points:
            name = _get_proper_name(category, point)
            is_destination = category in _DESTINATION_CATEGORIES
            if name if is_destination else point.distance_m <= _SERVICE_RADIUS_M:
                minutes = _estimate_walking_minutes(point.distance_m)
                places[category] = NearbyPlace(name, point.detail, minutes)
                break
    return places


def _get_proper_name(category: PointCategory, point: NearbyPoint) -> str | None:
    if category in STATION_CATEGORIES:
        return point.name or None
    if category == PointCategory.PARK_OR_PLAYGROUND and not point.name.startswith(_PARK_PREFIXES):
        return None
    is_proper = _PROPER_NAME.fullmatch(point.name) and not _REGISTER_WORD.search(point.name)
    return point.name if is_proper else None


def _estimate_walking_minutes(distance_m: float) -> int:
    step_count = math.ceil(distance_m / _STRAIGHT_LINE_METRES_PER_MINUTE / _MINUTE_STEP)
    return max(step_count, 1) * _MINUTE_STEP
