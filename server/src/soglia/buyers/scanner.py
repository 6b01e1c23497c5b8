"""Alerts the buyers whom a listing concerns, with one statement for each kind of alert."""

from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Subquery,
    any_,
    case,
    cast,
    column,
    exists,
    false,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import InstrumentedAttribute

from soglia.alerts.models import Alert, AlertKind
from soglia.alerts.service import announce_new_alerts
from soglia.buyers.models import Favourite, SavedSearch
from soglia.cities.models import Zone
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.listings import pricing
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.market.filters import FILTER_RULES
from soglia.market.match import build_match_score
from soglia.market.models import MatchProfile

MIN_BARGAIN_MATCH_SCORE = 80


def alert_buyers(listing_id: UUID, *, is_price_cut: bool) -> None:
    """Alert each user at most once: for a favourite, else a saved search, else a bargain."""
    listing = db.session.scalar(
        select(Listing).where(Listing.id == listing_id, IS_ACTIVE).with_for_update(key_share=True)
    )
    if listing is None:
        return
    # The seller may have raised the price again since the scan was requested.
    is_price_cut = is_price_cut and pricing.has_recent_price_cut(listing)

    recipients_by_kind: dict[AlertKind, Subquery] = {}
    if is_price_cut:
        recipients_by_kind[AlertKind.FAVOURITE] = _select_favourites(listing_id)
    recipients_by_kind[AlertKind.SEARCH] = _select_matching_searches(listing)
    if pricing.is_bargain(listing):
        recipients_by_kind[AlertKind.BARGAIN] = _select_matching_profiles(listing)

    for kind, recipients in recipients_by_kind.items():
        user_ids = _insert_alerts(listing, kind, recipients, is_price_cut=is_price_cut)
        announce_new_alerts(user_ids)
        if kind is AlertKind.FAVOURITE:
            invalidate_user_caches(user_ids, "favourites")


def _select_favourites(listing_id: UUID) -> Subquery:
    return select(Favourite.user_id).filter_by(listing_id=listing_id).subquery()


def _is_within_bounds(listing: Listing, bounds: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """A cheap precondition of a drawn area, whose polygons are slow to decompress and parse."""
    west, south, east, north = (bounds[index] for index in range(1, 5))
    return bounds.is_(None) | (
        literal(listing.x_meters).between(west, east)
        & literal(listing.y_meters).between(south, north)
    )


def _may_contain_listing(listing: Listing) -> ColumnElement[bool]:
    """A cheap precondition of a saved search's location, to skip `jsonb_to_record`."""
    has_zone = SavedSearch.filter_values["zone_ids"].has_key(listing.zone_id).is_not(False)
    # Unlike AND, CASE tests the bounds before it decompresses `filter_values`.
    return case((_is_within_bounds(listing, SavedSearch.drawn_bounds), has_zone), else_=false())


def _select_matching_searches(listing: Listing) -> Subquery:
    """Select the newest matching search of each user."""
    values = (
        func.jsonb_to_record(SavedSearch.filter_values)
        .table_valued(*(column(name, rule.value_type) for name, rule in FILTER_RULES.items()))
        .render_derived(with_types=True)
    )
    conditions = [
        values.c[name].is_(None) | rule.build_condition(values.c[name])
        for name, rule in FILTER_RULES.items()
    ]
    return (
        select(SavedSearch.user_id, SavedSearch.name.label("search_name"))
        .select_from(Listing)
        .join(Listing.zone)
        .join(SavedSearch, SavedSearch.alert.is_(True))
        .join(values, true())
        # Without the zone's id, the planner may join every search to every zone first.
        .where(Listing.id == listing.id, Zone.id == listing.zone_id, *conditions)
        .where(_may_contain_listing(listing))
        .ext(distinct_on(SavedSearch.user_id))
        .order_by(SavedSearch.user_id, SavedSearch.created_at.desc())
        .subquery()
    )


def _select_matching_profiles(listing: Listing) -> Subquery:
    score = build_match_score(MatchProfile)
    has_only_zones = (func.cardinality(MatchProfile.zone_ids) > 0) & (
        func.cardinality(MatchProfile.polygons) == 0
    )
    return (
        select(MatchProfile.user_id, score.label("match_score"))
        .join_from(MatchProfile, Listing, true())
        # A profile whose location is unmet scores at most 75.
        .where(
            (_is_within_bounds(listing, MatchProfile.drawn_bounds) & ~has_only_zones)
            | (any_(MatchProfile.zone_ids) == listing.zone_id)
        )
        .where(Listing.id == listing.id, score >= MIN_BARGAIN_MATCH_SCORE)
        .subquery()
    )


def _insert_alerts(
    listing: Listing, kind: AlertKind, recipients: Subquery, *, is_price_cut: bool
) -> Sequence[UUID]:
    """Return the alerted users. Each column of `recipients` but `user_id` is a payload field."""
    has_recent_cut = pricing.has_recent_price_cut(listing)
    previous_price_eur = listing.price_before_cut_eur if has_recent_cut else None
    payload: dict[str, ColumnElement[Any]] = {
        "listing_id": literal(listing.id),
        "price_eur": literal(listing.price_eur),
        "previous_price_eur": cast(previous_price_eur, Numeric),
        **{name: value for name, value in recipients.c.items() if name != "user_id"},
    }
    fields: dict[str, ColumnElement[Any]] = {
        "id": func.gen_random_uuid(),
        "user_id": recipients.c.user_id,
        "listing_id": literal(listing.id),
        "price_eur": literal(listing.price_eur),
        "kind": literal(kind.value),
        "payload": func.jsonb_build_object(*chain.from_iterable(payload.items())),
    }
    rows = select(*fields.values()).where(recipients.c.user_id != listing.seller_id)
    if not is_price_cut:
        # Otherwise a seller could alert everyone again by republishing one euro cheaper.
        rows = rows.where(
            ~exists().where(Alert.listing_id == listing.id, Alert.user_id == recipients.c.user_id)
        )
    statement = insert(Alert).from_select(list(fields), rows).on_conflict_do_nothing()
    return db.session.scalars(statement.returning(Alert.user_id)).all()
