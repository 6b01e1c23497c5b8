"""Queries over cities, zones and quotations."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import undefer
from sqlalchemy.orm.interfaces import ORMOption

from soglia.cities.models import City, Quotation, Zone
from soglia.cities.schemas import ZoneDetail, ZoneSummary
from soglia.core.database import db
from soglia.core.errors import NotFoundError


def list_cities() -> Sequence[City]:
    zone_count = select(func.count()).where(Zone.city_id == City.id).scalar_subquery()
    return db.session.scalars(select(City).order_by(zone_count.desc(), City.name)).all()


def get_city(name_or_id: str) -> City:
    """Accept the English name, the local name or the cadastral code, in any case."""
    identifiers = [func.lower(column) for column in (City.id, City.name, City.local_name)]
    statement = select(City).where(func.lower(name_or_id).in_(identifiers))
    # PostgreSQL rejects a parameter that contains NUL.
    city = None if "\0" in name_or_id else db.session.scalar(statement)
    if city is None:
        raise NotFoundError("City", name_or_id)
    return city


def get_zone(zone_id: str, *options: ORMOption) -> Zone:
    # PostgreSQL rejects a parameter that contains NUL.
    zone = None if "\0" in zone_id else db.session.get(Zone, zone_id, options=options)
    if zone is None:
        raise NotFoundError("Zone", zone_id)
    return zone


def get_zone_detail(zone_id: str) -> ZoneDetail:
    zone = get_zone(zone_id, undefer(Zone.simplified_outline))
    return ZoneDetail(
        **dict(ZoneSummary.model_validate(zone)),
        polygon=zone.simplified_outline,
        is_retired=zone.is_retired,
        history=list_quotations(zone_id),
    )


def list_quotations(zone_id: str) -> Sequence[Quotation]:
    """Return the zone's price history, oldest first."""
    return db.session.scalars(
        select(Quotation).where(Quotation.zone_id == zone_id).order_by(Quotation.semester)
    ).all()
