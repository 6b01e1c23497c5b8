"""Selects a user's zone and summarizes its prices and the city's."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from soglia.alerts.models import Alert, AlertKind
from soglia.cities.models import HAS_CURRENT_PRICE, Quotation, Zone
from soglia.cities.schemas import QuotationResponse
from soglia.cities.service import list_cities, list_quotations
from soglia.core.database import db
from soglia.homes.models import IS_UNSOLD, Home
from soglia.market.models import MatchProfile
from soglia.market_pulse.schemas import MarketPulseResponse, PriceTrend

MATCH_ALERT_KINDS = (AlertKind.SEARCH, AlertKind.BARGAIN)


def get_market_pulse(user_id: UUID, city_id: str | None) -> MarketPulseResponse:
    zone = _find_home_zone(user_id) or _find_profile_zone(user_id)
    return MarketPulseResponse(
        zone=_build_zone_trend(zone) if zone else None,
        city=_build_city_trend(city_id),
        new_match_count=_count_new_matches(user_id),
    )


def _find_home_zone(user_id: UUID) -> Zone | None:
    """Prefer the main residence, then the home that was added first."""
    return db.session.scalar(
        select(Zone)
        .join(Home, Home.zone_id == Zone.id)
        .where(Home.owner_id == user_id, IS_UNSOLD, HAS_CURRENT_PRICE)
        .order_by(Home.is_main_residence.is_(True).desc(), Home.created_at, Home.id)
        .limit(1)
    )


def _find_profile_zone(user_id: UUID) -> Zone | None:
    zone_index = func.array_position(MatchProfile.zone_ids, Zone.id)
    return db.session.scalar(
        select(Zone)
        .join(MatchProfile, zone_index.is_not(None))
        .where(MatchProfile.user_id == user_id, HAS_CURRENT_PRICE)
        .order_by(zone_index)
        .limit(1)
    )


def _build_zone_trend(zone: Zone) -> PriceTrend:
    return PriceTrend(
        name=zone.name,
        semester=zone.semester,
        median_eur_m2=zone.median_eur_m2,
        growth_pct=zone.growth_12m_pct,
        history=list_quotations(zone.id),
    )


def _compute_median(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.percentile_cont(0.5).within_group(column)


def _build_city_trend(city_id: str | None) -> PriceTrend | None:
    cities = list_cities()
    if not cities:
        return None
    city = next((city for city in cities if city.id == city_id), cities[0])
    is_city_zone = and_(Zone.city_id == city.id, HAS_CURRENT_PRICE)

    median_eur_m2, growth_12m_pct = db.session.execute(
        select(_compute_median(Zone.median_eur_m2), _compute_median(Zone.growth_12m_pct)).where(
            is_city_zone
        )
    ).one()
    if median_eur_m2 is None:
        return None
    history = db.session.execute(
        select(Quotation.semester, _compute_median(Quotation.median_eur_m2))
        .join(Zone)
        .where(is_city_zone)
        .group_by(Quotation.semester)
        .order_by(Quotation.semester)
    )
    return PriceTrend(
        name=city.local_name,
        semester=city.semester,
        median_eur_m2=round(median_eur_m2),
        growth_pct=growth_12m_pct,
        history=[
            QuotationResponse(semester=semester, median_eur_m2=round(price))
            for semester, price in history
        ],
    )


def _count_new_matches(user_id: UUID) -> int:
    """Count each listing once, however many price cuts announced it."""
    statement = select(func.count(Alert.listing_id.distinct())).where(
        Alert.user_id == user_id, ~Alert.read, Alert.kind.in_(MATCH_ALERT_KINDS)
    )
    return db.session.scalars(statement).one()
