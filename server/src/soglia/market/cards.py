"""Public listings with the reader's match score."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, null, select
from sqlalchemy.orm import defer

from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.listings.models import PUBLIC_STATUSES, Listing
from soglia.listings.public_responses import (
    CARD_RELATIONSHIPS,
    DETAIL_RELATIONSHIPS,
    read_card_fields,
    read_detail_fields,
)
from soglia.market.match import MATCH_SCORE, explain_match, get_score_parameters
from soglia.market.match_schemas import Match
from soglia.market.models import MatchProfile
from soglia.market.profiles import find_profile
from soglia.market.schemas import MarketListing, MarketListingDetail

# Built once, so that SQLAlchemy does not traverse the score for a cache key on each request.
_SELECT_LISTINGS = (
    select(Listing)
    .where(Listing.id == any_(bindparam("listing_ids", type_=ARRAY(Uuid))))
    .options(defer(Listing.text), *CARD_RELATIONSHIPS)
)
_SELECT_SCORED_LISTINGS = _SELECT_LISTINGS.add_columns(MATCH_SCORE)
_SELECT_UNSCORED_LISTINGS = _SELECT_LISTINGS.add_columns(null())
_SELECT_DETAIL = select(Listing).where(Listing.id == bindparam("id")).options(*DETAIL_RELATIONSHIPS)


def list_market_listings(
    profile: MatchProfile | None, listing_ids: Sequence[UUID]
) -> list[MarketListing]:
    """Return the cards in the order of `listing_ids`, whatever their status."""
    rows = db.session.execute(
        _SELECT_SCORED_LISTINGS if profile else _SELECT_UNSCORED_LISTINGS,
        {"listing_ids": list(listing_ids), **get_score_parameters(profile)},
    )
    card_by_id = {
        listing.id: MarketListing(**read_card_fields(listing), match_score=score)
        for listing, score in rows
    }
    return [card_by_id[listing_id] for listing_id in listing_ids if listing_id in card_by_id]


def get_visible_listing(user_id: UUID, listing_id: UUID) -> Listing:
    """Return an active or sold listing, or any listing of the user's own."""
    listing = db.session.scalars(_SELECT_DETAIL, {"id": listing_id}).one_or_none()
    if listing is None or (listing.status not in PUBLIC_STATUSES and listing.seller_id != user_id):
        raise NotFoundError("Listing", listing_id)
    return listing


def find_match(user_id: UUID, listing: Listing) -> Match | None:
    profile = find_profile(user_id)
    return explain_match(profile, listing) if profile else None


def build_market_detail(user_id: UUID, listing: Listing) -> MarketListingDetail:
    match = find_match(user_id, listing)
    return MarketListingDetail(
        **read_detail_fields(listing),
        match_score=match.score if match else None,
        match=match,
        is_own=listing.seller_id == user_id,
    )
