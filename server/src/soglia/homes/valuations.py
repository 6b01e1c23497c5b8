"""Recording and listing a home's valuations. Writers hold the home's row lock."""

from dataclasses import asdict

from sqlalchemy import select, update

from soglia.core.database import db
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.homes.models import Home, Valuation
from soglia.valuation.quick_estimate import compute_quick_estimate


def list_valuations(home: Home, query: PageQuery) -> Page[Valuation]:
    statement = select(Valuation).where(Valuation.home_id == home.id)
    return fetch_page(statement, query, [Valuation.sequence_number], descending=True)


def record_quick_estimate(home: Home) -> None:
    """Record nothing if `home` has no zone or its zone has no quotation."""
    zone = home.zone
    if zone is None or zone.median_eur_m2 is None:
        return
    estimate = compute_quick_estimate(home.features, zone.median_eur_m2)
    db.session.add(
        Valuation(
            home_id=home.id,
            area_m2=home.area_m2,
            zone_eur_m2=zone.median_eur_m2,
            semester=zone.semester,
            **asdict(estimate),
        )
    )
    db.session.expire(home, ["current_valuations"])


def mark_valuations_outdated(home: Home) -> None:
    db.session.execute(
        update(Valuation)
        .where(Valuation.home_id == home.id, ~Valuation.is_outdated)
        .values(is_outdated=True)
    )
    db.session.expire(home, ["current_valuations"])
