"""Pages of the active listings that pass a set of filters.

Statements are cached by their filter names and sort, so they hold no values.
"""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Subquery, bindparam, func, select, tuple_, union_all
from sqlalchemy.orm import aliased

from soglia.core.database import db
from soglia.core.pagination import decode_cursor, encode_cursor
from soglia.listings.models import Listing
from soglia.market.cards import list_market_listings
from soglia.market.counts import COUNT_LIMIT, count_listings
from soglia.market.match import (
    MAX_SCORE,
    MIN_SCORE_CONDITIONS,
    SCORED_COLUMNS,
    bind_min_score,
    get_score_parameters,
)
from soglia.market.matching import FilterNames, Statement, bind_filters, select_matching
from soglia.market.models import MatchProfile
from soglia.market.profiles import find_profile
from soglia.market.schemas import ListingSort, MarketListingPage, SearchRequest
from soglia.market.sorting import SORT_ORDERS, SortOrder, build_match_order

Keyset = tuple[Any, ...]
"""The values of a `SortOrder`'s keys. The last is the listing's id."""

_MATCH_ORDER = SORT_ORDERS[ListingSort.MATCH]


def search_listings(user_id: UUID, request: SearchRequest) -> MarketListingPage:
    profile = find_profile(user_id)
    sort = ListingSort.NEWEST if request.sort is ListingSort.MATCH and not profile else request.sort
    filters = bind_filters(request)
    has_cursor = request.cursor is not None
    parameters = {
        **filters.parameters,
        **get_score_parameters(profile),
        **_bind_cursor(request.cursor, SORT_ORDERS[sort]),
        "limit": request.limit + 1,
    }
    if profile and sort is ListingSort.MATCH:
        keysets, total = _fetch_best_matches(
            profile, filters.names, parameters, has_cursor=has_cursor
        )
    else:
        statement = _select_page(filters.names, sort, has_cursor=has_cursor)
        keysets, total = [tuple(row) for row in db.session.execute(statement, parameters)], None
    page = keysets[: request.limit]
    return MarketListingPage(
        items=list_market_listings(profile, [keyset[-1] for keyset in page]),
        next_cursor=encode_cursor(page[-1]) if len(keysets) > request.limit else None,
        total=count_listings(filters) if total is None else total,
    )


def _bind_cursor(cursor: str | None, order: SortOrder) -> dict[str, Any]:
    if cursor is None:
        return {}
    values = decode_cursor(cursor, [key.type.python_type for key in order.keys])
    return {f"cursor_{key.name}": value for key, value in zip(order.keys, values, strict=True)}


def _fetch_best_matches(
    profile: MatchProfile,
    filter_names: FilterNames,
    parameters: dict[str, Any],
    *,
    has_cursor: bool,
) -> tuple[Sequence[Keyset], int | None]:
    """Return the exact page without scoring every listing, and the total if it is known.

    The newest `COUNT_LIMIT` listings yield a provisional page. The newer listing wins a tie, so an
    older one enters that page only with a higher score than its last row's.
    """
    statement = _select_recent_page(filter_names, has_cursor=has_cursor)
    rows = db.session.execute(statement, parameters).all()
    keysets = [tuple(row[:-1]) for row in rows]
    if not rows and not has_cursor:
        return [], 0
    total = rows[0].total if rows else None
    if total is not None and total < COUNT_LIMIT:
        return keysets, total

    limit = parameters["limit"]
    min_score = int(keysets[-1][0]) + 1 if len(keysets) == limit else 0
    if min_score > MAX_SCORE:
        return keysets, total
    candidates = db.session.execute(
        _select_candidate_page(filter_names, has_cursor=has_cursor),
        {**parameters, **bind_min_score(profile, min_score)},
    )
    return sorted({*keysets, *map(tuple, candidates)}, reverse=True)[:limit], total


@lru_cache(maxsize=256)
def _select_page(filter_names: FilterNames, sort: ListingSort, *, has_cursor: bool) -> Statement:
    order = SORT_ORDERS[sort]
    matches = select_matching(filter_names, *order.keys).subquery()
    return _paginate_rows(matches, order, has_cursor=has_cursor)


@lru_cache(maxsize=256)
def _select_recent_page(filter_names: FilterNames, *, has_cursor: bool) -> Statement:
    recent_matches = (
        select_matching(filter_names, *_MATCH_ORDER.keys)
        .order_by(Listing.published_at.desc(), Listing.id.desc())
        .limit(COUNT_LIMIT)
        .subquery()
    )
    counted_matches = select(recent_matches, func.count().over().label("total")).subquery()
    return _paginate_rows(counted_matches, _MATCH_ORDER, has_cursor=has_cursor)


@lru_cache(maxsize=256)
def _select_candidate_page(filter_names: FilterNames, *, has_cursor: bool) -> Statement:
    matches = select_matching(filter_names, Listing.id, Listing.published_at, *SCORED_COLUMNS)
    # Unlike OR, UNION lets each condition use its own index.
    candidates = union_all(*map(matches.where, MIN_SCORE_CONDITIONS)).subquery()
    # The score is outside the UNION, because psycopg and PostgreSQL parse each copy per request.
    order = build_match_order(aliased(Listing, candidates))
    return _paginate_rows(select(*order.keys).distinct().subquery(), order, has_cursor=has_cursor)


def _paginate_rows(rows: Subquery, order: SortOrder, *, has_cursor: bool) -> Statement:
    keys = [rows.c[key.name] for key in order.keys]
    statement = select(rows).order_by(*(key.desc() if order.is_descending else key for key in keys))
    if has_cursor:
        cursor = tuple_(*(bindparam(f"cursor_{key.name}", type_=key.type) for key in keys))
        keyset = tuple_(*keys)
        statement = statement.where(keyset < cursor if order.is_descending else keyset > cursor)
    return statement.limit(bindparam("limit", type_=Integer))
