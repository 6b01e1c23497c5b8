"""Finds entrances by house number and by position."""

import math
from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from sqlalchemy import select, text

from soglia.addresses.house_numbers import HouseNumber
from soglia.addresses.models import Entrance, Street
from soglia.cities.zone_lookup import METERS_PER_LATITUDE_DEGREE
from soglia.core.database import db

MAX_NEAREST_DISTANCE_METERS = 150

_NEIGHBOUR_COUNT = 8
_OTHER_SIDE_PENALTY = 10
_OUTLIER_DISTANCE_METERS = 100


class EntranceLocation(NamedTuple):
    house_number: HouseNumber
    lat: float
    lng: float


class NearestEntrance(NamedTuple):
    city_id: str
    street_name: str
    location: EntranceLocation


# For each target, one entrance of each of the closest numbers, with the target's suffix if it
# exists.
_NEIGHBOURS_QUERY = text("""
    SELECT target.street_id, neighbour.number, neighbour.suffix, neighbour.lat, neighbour.lng
    FROM unnest(CAST(:street_ids AS int[]), CAST(:numbers AS int[]), CAST(:suffixes AS text[]))
        AS target (street_id, number, suffix)
    CROSS JOIN LATERAL (
        SELECT DISTINCT ON (abs(number - target.number), number) number, suffix, lat, lng
        FROM entrances
        WHERE street_id = target.street_id
        ORDER BY abs(number - target.number), number, suffix <> target.suffix, suffix
        LIMIT :neighbour_count
    ) AS neighbour
""")


def locate_house_numbers(house_numbers: Mapping[int, HouseNumber]) -> dict[int, EntranceLocation]:
    """Map each street id to the entrance with its house number, else the closest number."""
    if not house_numbers:
        return {}
    rows = db.session.execute(
        _NEIGHBOURS_QUERY,
        {
            "street_ids": list(house_numbers),
            "numbers": [house_number.number for house_number in house_numbers.values()],
            "suffixes": [house_number.suffix for house_number in house_numbers.values()],
            "neighbour_count": _NEIGHBOUR_COUNT,
        },
    )
    neighbours_by_street: dict[int, list[EntranceLocation]] = defaultdict(list)
    for street_id, number, suffix, lat, lng in rows:
        location = EntranceLocation(HouseNumber(number, suffix), lat, lng)
        neighbours_by_street[street_id].append(location)
    return {
        street_id: _choose_entrance(house_numbers[street_id], neighbours)
        for street_id, neighbours in neighbours_by_street.items()
    }


def _choose_entrance(
    target: HouseNumber, neighbours: Sequence[EntranceLocation]
) -> EntranceLocation:
    """Prefer the same side of the street (same parity), but not a misplaced entrance."""

    def compute_number_distance(entrance: EntranceLocation) -> int:
        difference = abs(entrance.house_number.number - target.number)
        return difference + _OTHER_SIDE_PENALTY * (difference % 2)

    ranked_entrances = sorted(neighbours, key=compute_number_distance)
    closest = ranked_entrances[0]
    if closest.house_number.number == target.number or not _is_outlier(closest, neighbours):
        return closest
    return min(
        ranked_entrances, key=lambda entrance: abs(entrance.house_number.number - target.number)
    )


def _is_outlier(entrance: EntranceLocation, neighbours: Sequence[EntranceLocation]) -> bool:
    longitude_scale = math.cos(math.radians(entrance.lat))
    return all(
        math.hypot(other.lat - entrance.lat, (other.lng - entrance.lng) * longitude_scale)
        > _OUTLIER_DISTANCE_METERS / METERS_PER_LATITUDE_DEGREE
        for other in neighbours
        if other is not entrance
    )


def find_nearest_entrance(lat: float, lng: float) -> NearestEntrance | None:
    """Return None if no entrance is within `MAX_NEAREST_DISTANCE_METERS`."""
    longitude_scale = math.cos(math.radians(lat))
    lat_radius = MAX_NEAREST_DISTANCE_METERS / METERS_PER_LATITUDE_DEGREE
    lng_radius = lat_radius / longitude_scale
    lat_offset, lng_offset = Entrance.lat - lat, (Entrance.lng - lng) * longitude_scale
    squared_distance = lat_offset * lat_offset + lng_offset * lng_offset
    row = db.session.execute(
        select(Street.city_id, Street.display_name, Entrance)
        .join_from(Entrance, Street, Entrance.street_id == Street.id)
        .where(
            Entrance.lat.between(lat - lat_radius, lat + lat_radius),
            Entrance.lng.between(lng - lng_radius, lng + lng_radius),
            squared_distance <= lat_radius**2,
        )
        .order_by(squared_distance, Entrance.number, Entrance.suffix)
        .limit(1)
    ).first()
    if row is None:
        return None
    city_id, street_name, entrance = row
    house_number = HouseNumber(entrance.number, entrance.suffix)
    location = EntranceLocation(house_number, entrance.lat, entrance.lng)
    return NearestEntrance(city_id, street_name, location)
