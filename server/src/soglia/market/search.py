"""Pages and counts of the active listings that pass a set of filters."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, null, select, tuple_

from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.core.pagination import decode_cursor, encode_cursor
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.market.cards import list_market_listings
from soglia.market.filter_schemas import SearchFilters
from soglia.market.filters import RISING_ZONE_MIN_GROWTH_PCT, build_conditions
from soglia.market.match import get_score_parameters
from soglia.market.profiles import find_profile
from soglia.market.schemas import MarketListingPage, QuickPickCounts, SearchRequest
from soglia.market.sorting import build_sort_order

_QUICK_PICKS = {
    "below_zone_count": SearchFilters(is_below_zone=True),
    "rising_zone_count": SearchFilters(is_in_rising_zone=True),
    "recent_price_cut_count": SearchFilters(has_recent_price_cut=True),
    "bargain_count": SearchFilters(is_bargain=True),
}


def select_matching(
    filters: SearchFilters, *columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    # PostgreSQL removes an outer join that no condition or column uses.
    return (
        select(*columns)
        .select_from(Listing)
        .outerjoin(Zone, Zone.id == Listing.zone_id)
        .where(IS_ACTIVE, *build_conditions(filters))
    )


def search_listings(user_id: UUID, request: SearchRequest) -> MarketListingPage:
    profile = find_profile(user_id)
    order = build_sort_order(request.sort, has_profile=profile is not None)
    # A drawn area is scanned whole, so the scan also counts. Other pages may stop early.
    total = func.count().over() if request.drawn_area else null()
    matches = select_matching(request, total.label("total"), *order.keys).subquery()
    _, *keys = matches.columns
    statement = select(matches).order_by(
        *(key.desc() if order.is_descending else key for key in keys)
    )
    if request.cursor is not None:
        cursor = tuple(decode_cursor(request.cursor, [key.type.python_type for key in keys]))
        keyset = tuple_(*keys)
        statement = statement.where(keyset < cursor if order.is_descending else keyset > cursor)
    rows = db.session.execute(
        statement.limit(request.limit + 1), get_score_parameters(profile)
    ).all()
    page_rows = rows[: request.limit]
    return MarketListingPage(
        items=list_market_listings(user_id, [row.id for row in page_rows]),
        next_cursor=encode_cursor(page_rows[-1][1:]) if len(rows) > request.limit else None,
        total=rows[0].total if rows and request.drawn_area else count_listings(request),
    )


def count_listings(filters: SearchFilters) -> int:
    total: int = db.session.scalars(select_matching(filters, func.count())).one()
    return total


def count_quick_picks(filters: SearchFilters) -> QuickPickCounts:
    counts = [
        func.count().filter(*build_conditions(pick)).label(name)
        for name, pick in _QUICK_PICKS.items()
    ]
    row = db.session.execute(select_matching(filters, *counts)).one()
    return QuickPickCounts(**row._asdict(), rising_zone_min_growth_pct=RISING_ZONE_MIN_GROWTH_PCT)
