"""A city's zone list, serialized and compressed once per process and import."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from soglia.cities.models import City, Zone
from soglia.cities.schemas import ZoneList, ZoneResponse, ZoneSummary
from soglia.core.database import db
from soglia.core.prepared_json import PreparedJson, prepare_json


def get_zone_list(city: City, *, include_polygons: bool) -> PreparedJson:
    return _prepare_zone_list(city.id, city.revision, include_polygons)


@lru_cache(maxsize=32)
def _prepare_zone_list(city_id: str, _revision: UUID, include_polygons: bool) -> PreparedJson:
    zones = db.session.scalars(
        select(Zone)
        .where(Zone.city_id == city_id, ~Zone.is_retired)
        .order_by(Zone.id)
        .options(undefer(Zone.simplified_outline))
    )
    items = [
        ZoneResponse(
            **dict(ZoneSummary.model_validate(zone)),
            polygon=zone.simplified_outline if include_polygons else None,
        )
        for zone in zones
    ]
    return prepare_json(ZoneList(city=db.session.get_one(City, city_id), items=items))
