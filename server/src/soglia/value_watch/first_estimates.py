"""Estimates the homes that have a zone price for the first time. It raises no alert."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import IS_UNSOLD, Home
from soglia.homes.valuations import record_quick_estimate


def select_homes_awaiting_estimate() -> Select[UUID]:
    return (
        select(Home.id)
        .join(Home.zone)
        .where(IS_UNSOLD, Zone.median_eur_m2.is_not(None), ~Home.current_valuations.any())
    )


def record_first_estimates(home_ids: Sequence[UUID]) -> int:
    """Return the number of homes estimated."""
    # The filter is repeated, because the previous holder of a lock may have estimated the home.
    statement = select_homes_awaiting_estimate().where(Home.id.in_(home_ids))
    homes = db.session.scalars(
        statement.with_only_columns(Home).options(selectinload(Home.zone))
    ).all()
    for home in homes:
        record_quick_estimate(home)
    invalidate_user_caches({home.owner_id for home in homes}, "homes")
    return len(homes)
