"""Assigns zones to homes whose city was imported after them, or whose zone was retired."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, update

from soglia.cities.models import Zone
from soglia.cities.zone_lookup import get_zone_index
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home


def select_homes_without_current_zone() -> Select[UUID]:
    return (
        select(Home.id)
        .outerjoin(Home.zone)
        .where(Home.lat.is_not(None), Home.zone_id.is_(None) | Zone.is_retired)
    )


def assign_zones(home_ids: Sequence[UUID]) -> int:
    """Return the number of homes assigned. A home that no zone covers is left as it is."""
    zone_index = get_zone_index()
    homes = db.session.execute(
        select(Home.id, Home.owner_id, Home.lat, Home.lng).where(Home.id.in_(home_ids))
    )
    assignments = [
        (home, zone_id)
        for home in homes
        if (zone_id := zone_index.find_zone_id(home.lat, home.lng))
    ]
    db.session.execute(
        update(Home), [{"id": home.id, "zone_id": zone_id} for home, zone_id in assignments]
    )
    invalidate_user_caches({home.owner_id for home, _zone_id in assignments}, "homes")
    return len(assignments)
