"""The keyset of each sort order."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, cast, func

from soglia.listings.models import Listing
from soglia.market.filters import GROSS_YIELD_PCT, ZONE_PRICE_EUR
from soglia.market.match import MATCH_SCORE
from soglia.market.schemas import ListingSort

_UNKNOWN_KEY = 1e300
"""Sorts last. A row comparison cannot order NULL, and JSON cannot hold infinity."""


@dataclass(frozen=True)
class SortOrder:
    """`keys` are never null, and together are unique."""

    keys: list[ColumnElement[Any]]
    is_descending: bool


def build_sort_order(sort: ListingSort, *, has_profile: bool) -> SortOrder:
    match sort:
        case ListingSort.MATCH if has_profile:
            score = cast(MATCH_SCORE, Double)
            return _build_order(score, Listing.published_at, is_descending=True)
        case ListingSort.MATCH | ListingSort.NEWEST:
            return _build_order(Listing.published_at, is_descending=True)
        case ListingSort.PRICE_ASCENDING:
            return _build_order(Listing.price_eur)
        case ListingSort.PRICE_DESCENDING:
            return _build_order(Listing.price_eur, is_descending=True)
        case ListingSort.PRICE_PER_M2:
            return _build_ratio_order(Listing.price_eur / Listing.area_m2)
        case ListingSort.ZONE_DISCOUNT:
            return _build_ratio_order(Listing.price_eur / ZONE_PRICE_EUR)
        case ListingSort.GROSS_YIELD:
            return _build_ratio_order(-GROSS_YIELD_PCT)


def _build_ratio_order(ratio: ColumnElement[Any]) -> SortOrder:
    return _build_order(func.coalesce(cast(ratio, Double), _UNKNOWN_KEY))


def _build_order(*keys: SQLColumnExpression[Any], is_descending: bool = False) -> SortOrder:
    labels: list[ColumnElement[Any]] = [key.label(f"key_{index}") for index, key in enumerate(keys)]
    return SortOrder([*labels, Listing.id.label("id")], is_descending)
