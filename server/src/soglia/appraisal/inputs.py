"""Builds the model's inputs from a home and the listings around it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import lazyload

from soglia.appraisal.model.comparables import (
    MAX_COMPARABLE_COUNT,
    MAX_DISTANCE_METERS,
    measure_distance,
    select_comparables,
)
from soglia.appraisal.model.records import Comparable, LocatedHome
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.homes.models import Home
from soglia.homes.schemas import AppraisalComparable
from soglia.listings.location import extract_street_name, project_point
from soglia.listings.models import PROJECTED_POINT, PUBLIC_STATUSES, Listing
from soglia.market.filters import HAS_VERIFIED_SELLER
from soglia.valuation.estimate import SALE_TO_ASKING_RATIO
from soglia.valuation.features import read_features

MIN_PUBLICATION_DURATION = timedelta(days=7)
MAX_SALE_AGE = timedelta(days=365)
DISTANCE_STEP_METERS = 50

# The margins cover the model's rejections, and the projection's scale error across Italy.
_CANDIDATE_COUNT = 4 * MAX_COMPARABLE_COUNT
_CANDIDATE_RADIUS_METERS = 1.1 * MAX_DISTANCE_METERS


@dataclass(frozen=True)
class ListedComparable(Comparable):
    summary: AppraisalComparable


def build_located_home(source: Home | Listing) -> LocatedHome | None:
    """Return `None` without a zone price. A listing contributes its public point."""
    zone = source.zone
    if source.lat is None or source.lng is None or zone is None or zone.median_eur_m2 is None:
        return None
    return LocatedHome(read_features(source), source.lat, source.lng, zone.id, zone.median_eur_m2)


def find_comparables(owner_id: UUID, home: LocatedHome) -> list[ListedComparable]:
    """Return the comparables, nearest first."""
    candidates = [
        ListedComparable(
            listed_home,
            _compute_asking_price(listing),
            _summarize_listing(listing, measure_distance(home, listed_home)),
        )
        for listing in _list_candidates(owner_id, home)
        if (listed_home := build_located_home(listing))
    ]
    return select_comparables(home, candidates)


def _list_candidates(owner_id: UUID, home: LocatedHome) -> Sequence[Listing]:
    """Return the nearest eligible listing of each seller."""
    now = get_current_time()
    center = func.point(*project_point(home.lat, home.lng))
    distance = PROJECTED_POINT.op("<->")(center)
    publication_end = func.coalesce(Listing.sold_at, now)
    listing_ids = (
        select(Listing.id)
        .where(
            PROJECTED_POINT.bool_op("<@")(func.circle(center, _CANDIDATE_RADIUS_METERS)),
            Listing.status.in_(PUBLIC_STATUSES),
            Listing.seller_id != owner_id,
            HAS_VERIFIED_SELLER,
            Listing.published_at <= publication_end - MIN_PUBLICATION_DURATION,
            publication_end >= now - MAX_SALE_AGE,
        )
        .ext(distinct_on(Listing.seller_id))
        .order_by(Listing.seller_id, distance, Listing.id)
    )
    return db.session.scalars(
        select(Listing)
        .where(Listing.id.in_(listing_ids))
        .order_by(distance, Listing.id)
        .limit(_CANDIDATE_COUNT)
        .options(lazyload(Listing.seller))
    ).all()


def _get_declared_price(listing: Listing) -> Decimal | None:
    """Return the final price that the seller declared. One agreed in a thread stays private."""
    return listing.sold_price_eur if listing.sale_thread_id is None else None


def _compute_asking_price(listing: Listing) -> Decimal:
    """The model predicts asking prices, so a final price regains the usual negotiated discount."""
    declared_price = _get_declared_price(listing)
    if declared_price is None:
        return listing.price_eur
    return declared_price / Decimal(SALE_TO_ASKING_RATIO)


def _summarize_listing(listing: Listing, distance_meters: float) -> AppraisalComparable:
    """The summary outlives a seller's choice to show the exact location, so it is approximate."""
    step_count = max(1, round(distance_meters / DISTANCE_STEP_METERS))
    declared_price = _get_declared_price(listing)
    return AppraisalComparable(
        street=extract_street_name(listing.address or ""),
        distance_meters=step_count * DISTANCE_STEP_METERS,
        price_eur=declared_price or listing.price_eur,
        area_m2=listing.area_m2,
        rooms=listing.rooms,
        is_sold=declared_price is not None,
    )
