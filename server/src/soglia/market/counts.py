"""Counts the listings of a search, up to a limit that keeps the cost independent of the market."""

from functools import lru_cache

from sqlalchemy import ScalarSelect, func, null, select

from soglia.core.database import db
from soglia.market.filters import RISING_ZONE_MIN_GROWTH_PCT
from soglia.market.matching import BoundFilters, FilterNames, Statement, select_matching
from soglia.market.schemas import QuickPickCounts

COUNT_LIMIT = 1001
"""A count of this value means more than 1,000."""

_QUICK_PICKS = {
    "below_zone_count": "is_below_zone",
    "rising_zone_count": "is_in_rising_zone",
    "recent_price_cut_count": "has_recent_price_cut",
    "bargain_count": "is_bargain",
}


def count_listings(filters: BoundFilters) -> int:
    total: int = db.session.scalars(_select_total(filters.names), filters.parameters).one()
    return total


def count_quick_picks(filters: BoundFilters) -> QuickPickCounts:
    row = db.session.execute(_select_quick_picks(filters.names), filters.parameters).one()
    return QuickPickCounts(**row._asdict(), rising_zone_min_growth_pct=RISING_ZONE_MIN_GROWTH_PCT)


@lru_cache(maxsize=256)
def _select_total(filter_names: FilterNames) -> Statement:
    return select(_build_count(filter_names))


@lru_cache(maxsize=256)
def _select_quick_picks(filter_names: FilterNames) -> Statement:
    return select(
        *(
            _build_count((*filter_names, filter_name)).label(count_name)
            for count_name, filter_name in _QUICK_PICKS.items()
        )
    )


def _build_count(filter_names: FilterNames) -> ScalarSelect[int]:
    matches = select_matching(filter_names, null()).limit(COUNT_LIMIT).subquery()
    return select(func.count()).select_from(matches).scalar_subquery()
