"""The rules that compare an asking price with its zone and with its own history."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from itertools import pairwise
from typing import Any, TypeVar

from sqlalchemy import SQLColumnExpression

from soglia.core.clock import ITALY_TIME_ZONE, get_current_date
from soglia.listings.models import Listing, ListingPrice
from soglia.valuation.features import Condition

BARGAIN_PRICE_RATIO = Decimal("0.9")
REVIEW_PRICE_RATIO = Decimal("0.6")
PRICE_CUT_RATIO = Decimal("0.99")
PRICE_CUT_WINDOW = timedelta(days=30)
RECENT_CUT_DAY_COUNT = 14
MIN_HIGH_FLOOR = 3

NumberT = TypeVar("NumberT", Decimal, SQLColumnExpression[Any])
"""A value or a column, so that a card and a search filter share one formula."""


class BargainReason(StrEnum):
    NEEDS_RENOVATION = auto()
    BASEMENT = auto()
    GROUND_FLOOR = auto()
    HIGH_FLOOR_WITHOUT_LIFT = auto()


def compute_price_limit(median_eur_m2: NumberT, area_m2: NumberT, ratio: Decimal) -> NumberT:
    return median_eur_m2 * area_m2 * ratio


def compute_rent_yield_pct(rent_eur_m2: NumberT, area_m2: NumberT, price_eur: NumberT) -> NumberT:
    return 100 * 12 * rent_eur_m2 * area_m2 / price_eur


def is_bargain(listing: Listing) -> bool:
    return _is_within_zone_ratio(listing, BARGAIN_PRICE_RATIO)


def needs_price_review(listing: Listing) -> bool:
    """A price this far below the zone's is typical of a deposit scam."""
    return _is_within_zone_ratio(listing, REVIEW_PRICE_RATIO)


def find_bargain_reason(listing: Listing) -> BargainReason | None:
    """Return the public fact that most likely explains a bargain, if there is one."""
    if not is_bargain(listing):
        return None
    if listing.floor is not None and listing.floor < 0:
        return BargainReason.BASEMENT
    if listing.condition is Condition.TO_RENOVATE:
        return BargainReason.NEEDS_RENOVATION
    if listing.floor == 0:
        return BargainReason.GROUND_FLOOR
    if listing.floor is not None and listing.floor >= MIN_HIGH_FLOOR and listing.lift is False:
        return BargainReason.HIGH_FLOOR_WITHOUT_LIFT
    return None


def compute_zone_difference_pct(listing: Listing) -> float | None:
    median_eur_m2 = listing.zone.median_eur_m2
    if median_eur_m2 is None:
        return None
    return float(round(100 * listing.price_eur / (median_eur_m2 * listing.area_m2) - 100, 1))


def compute_gross_yield_pct(listing: Listing) -> float | None:
    """Return a year of the zone's rent as a percentage of the price."""
    rent_eur_m2 = listing.zone.monthly_rent_eur_m2
    if rent_eur_m2 is None:
        return None
    return float(round(compute_rent_yield_pct(rent_eur_m2, listing.area_m2, listing.price_eur), 1))


def find_lowest_recent_price(history: Sequence[ListingPrice], now: datetime) -> Decimal:
    """Return the lowest price in effect during `PRICE_CUT_WINDOW`. `history` is oldest first."""
    replaced_prices = [
        entry.price_eur
        for entry, next_entry in pairwise(history)
        if next_entry.published_at > now - PRICE_CUT_WINDOW
    ]
    return min([*replaced_prices, history[-1].price_eur])


def is_price_cut(price_eur: Decimal, reference_price_eur: Decimal) -> bool:
    return price_eur <= reference_price_eur * PRICE_CUT_RATIO


def get_recent_cut_start() -> datetime:
    """Return the earliest `last_price_cut_at` that is recent today, by Italy's calendar."""
    first_date = get_current_date() - timedelta(days=RECENT_CUT_DAY_COUNT)
    return datetime.combine(first_date, time.min, ITALY_TIME_ZONE)


def has_recent_price_cut(listing: Listing) -> bool:
    cut_at = listing.last_price_cut_at
    return cut_at is not None and cut_at >= get_recent_cut_start()


def _is_within_zone_ratio(listing: Listing, max_ratio: Decimal) -> bool:
    median_eur_m2 = listing.zone.median_eur_m2
    if median_eur_m2 is None:
        return False
    return listing.price_eur <= compute_price_limit(median_eur_m2, listing.area_m2, max_ratio)
