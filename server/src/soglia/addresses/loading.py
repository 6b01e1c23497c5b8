"""Bulk replacement of a city's streets and entrances."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import cache
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import delete, insert, text, update

from soglia.addresses.display_names import clean_display_name, derive_display_name
from soglia.addresses.house_numbers import HouseNumber, parse_house_number
from soglia.addresses.models import Entrance, Street
from soglia.cities.models import City
from soglia.core.database import db

_EntrancePoints = dict[HouseNumber | None, tuple[float, float]]


class AddressRow(NamedTuple):
    street: str
    house_number: str
    lat: float
    lng: float


def replace_city_addresses(
    city_id: str,
    rows: Iterable[tuple[str, str, float, float]],
    display_names: Mapping[str, str] | None = None,
) -> int:
    """Replace the city's addresses in the caller's transaction and return the entrance count.

    `rows` have the fields of `AddressRow`. `display_names` is keyed by `street`; a missing or
    empty name is derived. The first of duplicate rows wins, and a row with no house number only
    locates its street.
    """
    points_by_street: dict[str, _EntrancePoints] = defaultdict(dict)
    parse_cached_house_number = cache(parse_house_number)
    for street, house_number, lat, lng in rows:
        points_by_street[street].setdefault(parse_cached_house_number(house_number), (lat, lng))

    db.session.execute(
        delete(Entrance).where(Entrance.street_id == Street.id, Street.city_id == city_id),
        execution_options={"synchronize_session": False},
    )
    db.session.execute(delete(Street).where(Street.city_id == city_id))
    # A new revision makes every process rebuild its street index.
    db.session.execute(update(City).where(City.id == city_id).values(revision=uuid4()))
    if not points_by_street:
        return 0
    street_ids = _insert_streets(city_id, points_by_street, display_names or {})
    entrance_count = _copy_entrances(street_ids, points_by_street)
    db.session.execute(text("ANALYZE streets, entrances"))
    return entrance_count


def _insert_streets(
    city_id: str, points_by_street: Mapping[str, _EntrancePoints], display_names: Mapping[str, str]
) -> dict[str, int]:
    streets = []
    for name, points in points_by_street.items():
        lat, lng = sorted(points.values())[len(points) // 2]
        display_name = clean_display_name(display_names.get(name, "")) or derive_display_name(name)
        streets.append(
            {
                "city_id": city_id,
                "official_name": name,
                "display_name": display_name,
                "lat": lat,
                "lng": lng,
                "entrance_count": len(points),
            }
        )
    inserted_rows = db.session.execute(
        insert(Street).returning(Street.official_name, Street.id), streets
    )
    return {row.official_name: row.id for row in inserted_rows}


def _copy_entrances(
    street_ids: Mapping[str, int], points_by_street: Mapping[str, _EntrancePoints]
) -> int:
    cursor = db.session.connection().connection.cursor()
    with cursor.copy("COPY entrances (street_id, number, suffix, lat, lng) FROM STDIN") as copy:
        for name, points in points_by_street.items():
            for house_number, point in points.items():
                if house_number is not None:
                    copy.write_row((street_ids[name], *house_number, *point))
    return cursor.rowcount
