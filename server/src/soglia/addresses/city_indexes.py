"""The search index of each city, built once per process and import."""

from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from soglia.addresses.localities import CityLocalities
from soglia.addresses.models import Street
from soglia.addresses.street_index import IndexedStreet, StreetIndex, split_street_name
from soglia.cities.models import City, Zone
from soglia.cities.zone_lookup import ZoneIndex, get_zone_index
from soglia.core.database import db


class IndexedZone(NamedTuple):
    id: str
    name: str
    median_eur_m2: Decimal | None


@dataclass(frozen=True)
class CityIndex:
    city_name: str
    local_city_name: str
    localities: CityLocalities
    streets: StreetIndex
    zone_index: ZoneIndex
    zones: dict[str, IndexedZone]

    def find_zone(self, lat: float, lng: float) -> IndexedZone | None:
        zone_id = self.zone_index.find_zone_id(lat, lng)
        return self.zones.get(zone_id) if zone_id else None


def get_city_indexes() -> dict[str, CityIndex]:
    """Return the indexes by city id. Costs one query, which detects an import by any process."""
    return _build_city_indexes(frozenset(db.session.scalars(select(City.revision))))


@lru_cache(maxsize=1)
def _build_city_indexes(_city_revisions: frozenset[UUID]) -> dict[str, CityIndex]:
    return {city.id: _build_city_index(city) for city in db.session.scalars(select(City)).all()}


def _build_city_index(city: City) -> CityIndex:
    zone_rows = db.session.execute(
        select(Zone.id, Zone.name, Zone.median_eur_m2).where(Zone.city_id == city.id)
    )
    zones = {row.id: IndexedZone(*row) for row in zone_rows}
    street_rows = db.session.execute(select(Street.__table__).where(Street.city_id == city.id))
    streets = (
        IndexedStreet(
            row.id,
            city.id,
            row.display_name,
            row.lat,
            row.lng,
            row.entrance_count,
            street_type,
            name_words,
        )
        for row in street_rows
        for street_type, name_words in set(
            map(split_street_name, (row.official_name, row.display_name))
        )
    )
    localities = CityLocalities(
        (city.name, city.local_name), (zone.name for zone in zones.values())
    )
    return CityIndex(
        city.name, city.local_name, localities, StreetIndex(streets), get_zone_index(), zones
    )
