"""Builds the model's inputs from a home and the listings around it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    and_,
    bindparam,
    exists,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased, defer, joinedload, lazyload

from soglia.appraisal.model.comparables import (
    MAX_COMPARABLE_COUNT,
    MAX_DISTANCE_METERS,
    measure_distance,
    select_comparables,
)
from soglia.appraisal.model.records import Comparable, LocatedHome
from soglia.cities.models import Zone
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.homes.models import Home
from soglia.homes.schemas import AppraisalComparable
from soglia.listings.location import extract_street_name, project_point
from soglia.listings.models import PUBLIC_STATUSES, Listing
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
    listing: Listing


def build_located_home(source: Home | Listing) -> LocatedHome | None:
    """Return `None` without a zone price. A listing contributes its public point."""
    zone = source.zone
    if source.lat is None or source.lng is None or zone is None or zone.median_eur_m2 is None:
        return None
    return LocatedHome(read_features(source), source.lat, source.lng, zone.id, zone.median_eur_m2)


def find_comparables(owner_id: UUID, home: LocatedHome) -> list[ListedComparable]:
    """Return the comparables, nearest first."""
    candidates = [
        ListedComparable(listed_home, _compute_asking_price(listing), listing)
        for listing in _list_candidates(owner_id, home)
        if (listed_home := build_located_home(listing))
    ]
    return select_comparables(home, candidates)


def _list_candidates(owner_id: UUID, home: LocatedHome) -> Sequence[Listing]:
    """Return the nearest eligible listing of each seller."""
    now = get_current_time()
    parameters = {
        **project_point(home.lat, home.lng)._asdict(),
        "owner_id": owner_id,
        "now": now,
        "min_sold_at": now - MAX_SALE_AGE,
    }
    return db.session.scalars(_select_candidates(), parameters).all()


@cache
def _select_candidates() -> Select[Listing]:
    center = func.point(bindparam("x_meters", type_=Double), bindparam("y_meters", type_=Double))
    now = bindparam("now", type_=Listing.sold_at.type)

    def build_point(listing: type[Listing]) -> ColumnElement[Any]:
        return func.point(listing.x_meters, listing.y_meters)

    def build_distance(listing: type[Listing]) -> ColumnElement[Any]:
        return build_point(listing).op("<->")(center)

    def is_eligible(listing: type[Listing]) -> ColumnElement[bool]:
        publication_end = func.coalesce(listing.sold_at, now)
        return and_(
            listing.status.in_(PUBLIC_STATUSES),
            listing.published_at <= publication_end - MIN_PUBLICATION_DURATION,
            publication_end >= bindparam("min_sold_at"),
        )

    other = aliased(Listing)
    has_nearer_listing = exists().where(
        other.seller_id == Listing.seller_id,
        is_eligible(other),
        tuple_(build_distance(other), other.id) < tuple_(build_distance(Listing), Listing.id),
    )
    listing_ids = (
        select(Listing.id)
        .where(
            build_point(Listing).bool_op("<@")(func.circle(center, _CANDIDATE_RADIUS_METERS)),
            is_eligible(Listing),
            Listing.seller_id != bindparam("owner_id"),
            HAS_VERIFIED_SELLER,
            ~has_nearer_listing,
        )
        .order_by(build_distance(Listing))
        # PostgreSQL underestimates the circle, so with a constant count it would sort all of it.
        # With a subquery it reads the index by distance, and stops early.
        .fetch(select(literal(_CANDIDATE_COUNT)).scalar_subquery(), with_ties=True)
        .correlate(None)
    )
    return (
        select(Listing)
        .where(Listing.id.in_(listing_ids))
        .order_by(build_distance(Listing), Listing.id)
        .limit(_CANDIDATE_COUNT)
        .options(
            defer(Listing.text),
            defer(Listing.photo_ids),
            lazyload(Listing.seller),
            joinedload(Listing.zone, innerjoin=True).lazyload(Zone.city),
        )
    )


def _get_declared_price(listing: Listing) -> Decimal | None:
    """Return the final price that the seller declared. One agreed in a thread stays private."""
    return listing.sold_price_eur if listing.sale_thread_id is None else None


def _compute_asking_price(listing: Listing) -> Decimal:
    """The model predicts asking prices, so a final price regains the usual negotiated discount."""
    declared_price = _get_declared_price(listing)
    if declared_price is None:
        return listing.price_eur
    return declared_price / Decimal(SALE_TO_ASKING_RATIO)


def summarize_comparable(home: LocatedHome, comparable: ListedComparable) -> AppraisalComparable:
    """The summary outlives a seller's choice to show the exact location, so it is approximate."""
    listing = comparable.listing
    step_count = max(1, round(measure_distance(home, comparable.home) / DISTANCE_STEP_METERS))
    declared_price = _get_declared_price(listing)
    return AppraisalComparable(
        street=extract_street_name(listing.address or ""),
        distance_meters=step_count * DISTANCE_STEP_METERS,
        price_eur=declared_price or listing.price_eur,
        area_m2=listing.area_m2,
        rooms=listing.rooms,
        is_sold=declared_price is not None,
    )
