"""Pages and counts of the active listings that pass a set of filters."""

from collections.abc import Iterable
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, SQLColumnExpression, bindparam, func, null, select, tuple_

from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.core.pagination import decode_cursor, encode_cursor
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.market.cards import list_market_listings
from soglia.market.filter_schemas import SearchFilters
from soglia.market.filters import RISING_ZONE_MIN_GROWTH_PCT, build_condition, encode_filters
from soglia.market.match import get_score_parameters
from soglia.market.profiles import find_profile
from soglia.market.schemas import ListingSort, MarketListingPage, QuickPickCounts, SearchRequest
from soglia.market.sorting import build_sort_order

_QUICK_PICKS = {
    "below_zone_count": "is_below_zone",
    "rising_zone_count": "is_in_rising_zone",
    "recent_price_cut_count": "has_recent_price_cut",
    "bargain_count": "is_bargain",
}


def select_matching(
    filter_names: Iterable[str], *columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Execute the statement with the result of `encode_filters`."""
    # PostgreSQL removes an outer join that no condition or column uses.
    return (
        select(*columns)
        .select_from(Listing)
        .outerjoin(Zone, Zone.id == Listing.zone_id)
        .where(IS_ACTIVE, *map(build_condition, filter_names))
    )


def search_listings(user_id: UUID, request: SearchRequest) -> MarketListingPage:
    profile = find_profile(user_id)
    filter_values = encode_filters(request)
    statement = _select_page(
        tuple(filter_values),
        request.sort,
        has_profile=profile is not None,
        has_cursor=request.cursor is not None,
    )
    parameters = {**filter_values, **get_score_parameters(profile), "limit": request.limit + 1}
    if request.cursor is not None:
        _, *keys = statement.selected_columns
        cursor = decode_cursor(request.cursor, [key.type.python_type for key in keys])
        parameters |= {f"cursor_{key.name}": value for key, value in zip(keys, cursor, strict=True)}
    rows = db.session.execute(statement, parameters).all()
    page_rows = rows[: request.limit]
    return MarketListingPage(
        items=list_market_listings(user_id, [row.id for row in page_rows]),
        next_cursor=encode_cursor(page_rows[-1][1:]) if len(rows) > request.limit else None,
        total=rows[0].total if rows and request.drawn_area else count_listings(request),
    )


def count_listings(filters: SearchFilters) -> int:
    filter_values = encode_filters(filters)
    statement = select_matching(filter_values, func.count())
    total: int = db.session.scalars(statement, filter_values).one()
    return total


def count_quick_picks(filters: SearchFilters) -> QuickPickCounts:
    counts = [
        func.count().filter(build_condition(filter_name)).label(count_name)
        for count_name, filter_name in _QUICK_PICKS.items()
    ]
    filter_values = encode_filters(filters)
    row = db.session.execute(select_matching(filter_values, *counts), filter_values).one()
    return QuickPickCounts(**row._asdict(), rising_zone_min_growth_pct=RISING_ZONE_MIN_GROWTH_PCT)


@lru_cache(maxsize=256)
def _select_page(
    filter_names: tuple[str, ...], sort: ListingSort, *, has_profile: bool, has_cursor: bool
) -> Select[*tuple[Any, ...]]:
    """Select the total and the sort keys. The statement is cached, so it holds no values."""
    order = build_sort_order(sort, has_profile=has_profile)
    # A drawn area is scanned whole, so the scan also counts. Other pages may stop early.
    total = func.count().over() if "drawn_area" in filter_names else null()
    matches = select_matching(filter_names, total.label("total"), *order.keys).subquery()
    _, *keys = matches.columns
    statement = select(matches).order_by(
        *(key.desc() if order.is_descending else key for key in keys)
    )
    if has_cursor:
        cursor = tuple_(*(bindparam(f"cursor_{key.name}", type_=key.type) for key in keys))
        keyset = tuple_(*keys)
        statement = statement.where(keyset < cursor if order.is_descending else keyset > cursor)
    return statement.limit(bindparam("limit", type_=Integer))
