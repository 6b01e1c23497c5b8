"""Generates plausible homes at real addresses of Rome."""

import math
from collections.abc import Iterator
from random import Random
from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy import select

from soglia.addresses.house_numbers import HouseNumber
from soglia.addresses.models import Entrance, Street
from soglia.cities.zone_lookup import find_zone
from soglia.core.database import db
from soglia.homes.schemas import CreateHomeRequest
from soglia.listings.location import project_point
from soglia.valuation.features import Condition, PropertyType

ROME_CITY_ID = "H501"
PIAZZA_VENEZIA = project_point(41.8958, 12.4826)
DENSITY_DECAY_KM = 4.5
CENTER_RADIUS_KM = 3
SUBURB_RADIUS_KM = 10

ROOM_COUNT_WEIGHTS = {1: 5, 2: 26, 3: 39, 4: 21, 5: 9}
CONDITION_WEIGHTS = {
    Condition.TO_RENOVATE: 17,
    Condition.GOOD: 47,
    Condition.RENOVATED: 29,
    Condition.NEW: 7,
}
ENERGY_CLASS_WEIGHTS = {
    Condition.TO_RENOVATE: {"G": 9, "F": 1},
    Condition.GOOD: {"G": 5, "F": 3, "E": 2},
    Condition.RENOVATED: {"F": 2, "E": 4, "D": 3, "C": 1},
    Condition.NEW: {"B": 2, "A2": 4, "A4": 4},
}
TYPICAL_ENERGY_INDEXES = {
    "A4": 18,
    "A2": 36,
    "B": 58,
    "C": 74,
    "D": 96,
    "E": 125,
    "F": 158,
    "G": 205,
}

OptionT = TypeVar("OptionT")


def generate_homes(random: Random) -> Iterator[CreateHomeRequest]:
    """Yield at most one home a street, each in a zone that has a price."""
    statement = select(Street).where(Street.city_id == ROME_CITY_ID).order_by(Street.id)
    streets = [street for street in db.session.scalars(statement) if street.entrance_count]
    # Sorting by exponential variates is a weighted sample without replacement.
    streets.sort(key=lambda street: random.expovariate(_compute_street_weight(street)))
    for street in streets:
        entrance = _choose_entrance(random, street)
        zone = find_zone(entrance.lat, entrance.lng)
        if zone is not None and zone.median_eur_m2 is not None:
            yield CreateHomeRequest(
                id=uuid4(),
                address=f"{street.display_name} {HouseNumber(entrance.number, entrance.suffix)}",
                lat=entrance.lat,
                lng=entrance.lng,
                **_generate_layout(random, _compute_center_distance_km(street)),
                **_generate_building(random, _compute_center_distance_km(street)),
            )


def _compute_center_distance_km(street: Street) -> float:
    return math.dist(project_point(street.lat, street.lng), PIAZZA_VENEZIA) / 1000


def _compute_street_weight(street: Street) -> float:
    density = math.exp(-_compute_center_distance_km(street) / DENSITY_DECAY_KM)
    return street.entrance_count * max(density, 0.05)


def _choose_entrance(random: Random, street: Street) -> Entrance:
    statement = select(Entrance).where(Entrance.street_id == street.id)
    entrances = db.session.scalars(statement.order_by(Entrance.number, Entrance.suffix))
    return random.choice(entrances.all())


def _choose_option(random: Random, weights: dict[OptionT, int]) -> OptionT:
    return random.choices(list(weights), list(weights.values()))[0]


def _generate_layout(random: Random, center_distance_km: float) -> dict[str, Any]:
    rooms = _choose_option(random, ROOM_COUNT_WEIGHTS)
    is_suburban = center_distance_km > SUBURB_RADIUS_KM
    fields = {
        "rooms": rooms,
        "area_m2": round((12 + 25 * rooms) * random.uniform(0.86, 1.16)),
        "bathrooms": 2 if rooms + random.random() > 3.6 else 1,
        "cellar": random.random() < 0.35,
        "parking": random.random() < min(0.8, center_distance_km / 16),
    }
    if is_suburban and rooms >= 3 and random.random() < 0.35:
        return {**fields, "property_type": PropertyType.HOUSE, "garden": True}
    floor = _choose_option(random, {-1: 2, 0: 12, 1: 20, 2: 20, 3: 17, 4: 13, 5: 9, 6: 7})
    is_penthouse = floor >= 5 and random.random() < 0.4
    return {
        **fields,
        "property_type": PropertyType.PENTHOUSE if is_penthouse else PropertyType.APARTMENT,
        "floor": floor,
        "lift": floor >= 5 or random.random() < 0.75,
        "balcony": floor > 0 and random.random() < 0.65,
        "terrace": is_penthouse or (floor >= 0 and random.random() < 0.15),
        "garden": floor == 0 and random.random() < 0.4,
    }


def _generate_building(random: Random, center_distance_km: float) -> dict[str, Any]:
    condition = _choose_option(random, CONDITION_WEIGHTS)
    if condition is Condition.NEW and center_distance_km < CENTER_RADIUS_KM:
        condition = Condition.RENOVATED
    typical_year = min(1985, 1885 + 14 * center_distance_km)
    year = round(typical_year + random.uniform(-15, 15))
    energy_class = _choose_option(random, ENERGY_CLASS_WEIGHTS[condition])
    energy_index = TYPICAL_ENERGY_INDEXES[energy_class] * random.uniform(0.9, 1.1)
    return {
        "condition": condition,
        "year": random.randint(2022, 2025) if condition is Condition.NEW else year,
        "energy_class": energy_class,
        "energy_performance_index": round(energy_index, 1),
    }
