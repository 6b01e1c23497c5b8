"""The keyset of each sort order."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Double, Label, SQLColumnExpression, cast, func

from soglia.listings.models import Listing
from soglia.market.filters import GROSS_YIELD_PCT, ZONE_PRICE_EUR
from soglia.market.match import build_match_score
from soglia.market.schemas import ListingSort

_UNKNOWN_KEY = 1e300
"""Sorts last. A row comparison cannot order NULL, and JSON cannot hold infinity."""


@dataclass(frozen=True)
class SortOrder:
    """`keys` are never null, and together are unique."""

    keys: list[Label[Any]]
    is_descending: bool


def _build_ratio_order(ratio: ColumnElement[Any]) -> SortOrder:
    return _build_order(func.coalesce(cast(ratio, Double), _UNKNOWN_KEY))


def _build_order(
    *keys: SQLColumnExpression[Any], is_descending: bool = False, listing: type[Listing] = Listing
) -> SortOrder:
    labels: list[Label[Any]] = [key.label(f"key_{index}") for index, key in enumerate(keys)]
    return SortOrder([*labels, listing.id.label("id")], is_descending)


def build_match_order(listing: type[Listing]) -> SortOrder:
    score = cast(build_match_score(listing=listing), Double)
    return _build_order(score, listing.published_at, is_descending=True, listing=listing)


SORT_ORDERS = {
    ListingSort.NEWEST: _build_order(Listing.published_at, is_descending=True),
    ListingSort.MATCH: build_match_order(Listing),
    ListingSort.PRICE_ASCENDING: _build_order(Listing.price_eur),
    ListingSort.PRICE_DESCENDING: _build_order(Listing.price_eur, is_descending=True),
    ListingSort.PRICE_PER_M2: _build_ratio_order(Listing.price_eur / Listing.area_m2),
    ListingSort.ZONE_DISCOUNT: _build_ratio_order(Listing.price_eur / ZONE_PRICE_EUR),
    ListingSort.GROSS_YIELD: _build_ratio_order(-GROSS_YIELD_PCT),
}
