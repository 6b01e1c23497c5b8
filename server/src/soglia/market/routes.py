"""HTTP routes of the search and the match profile. A search is a POST for its drawn area."""

from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.listings.counters import record_view
from soglia.market import cards, counts, pins, profiles, search
from soglia.market.filter_schemas import SearchFilters
from soglia.market.match_schemas import MatchProfileRequest, MatchProfileResult, MatchResult
from soglia.market.matching import bind_filters
from soglia.market.schemas import (
    ListingCount,
    ListingPinList,
    MarketListingDetail,
    MarketListingPage,
    PinsRequest,
    QuickPickCounts,
    SearchRequest,
)

blueprint = Blueprint("market", __name__)


@blueprint.post("/listings/search")
@endpoint(Access.USER)
def search_listings(json: SearchRequest) -> MarketListingPage:
    """Return a page of the active listings that pass the filters, and their total."""
    return search.search_listings(get_authenticated_user().id, json)


@blueprint.post("/listings/count")
@endpoint(Access.USER)
def count_listings(json: SearchFilters) -> ListingCount:
    """Count the active listings that pass the filters."""
    return ListingCount(total=counts.count_listings(bind_filters(json)))


@blueprint.post("/listings/quick-picks")
@endpoint(Access.USER)
def count_quick_picks(json: SearchFilters) -> QuickPickCounts:
    """Count each quick pick among the active listings that pass the filters."""
    return counts.count_quick_picks(bind_filters(json))


@blueprint.post("/listings/pins")
@endpoint(Access.USER)
def list_listing_pins(json: PinsRequest) -> ListingPinList:
    """Cluster the viewport's listings into at most 98 pins."""
    return pins.list_pins(json)


@blueprint.get("/listings/<uuid:listing_id>")
@endpoint(Access.USER)
def get_listing(listing_id: UUID) -> MarketListingDetail:
    """Return an active or sold listing, or the caller's own, and record the view."""
    user_id = get_authenticated_user().id
    listing = cards.get_visible_listing(user_id, listing_id)
    record_view(listing, user_id)
    return cards.build_market_detail(user_id, listing)


@blueprint.get("/listings/<uuid:listing_id>/match")
@endpoint(Access.USER)
def get_listing_match(listing_id: UUID) -> MatchResult:
    """Explain a listing's match score, without recording a view."""
    user_id = get_authenticated_user().id
    listing = cards.get_visible_listing(user_id, listing_id)
    return MatchResult(match=cards.find_match(user_id, listing))


@blueprint.get("/match-profile")
@endpoint(Access.USER)
def get_match_profile() -> MatchProfileResult:
    """Return the caller's match profile, or null."""
    return MatchProfileResult(profile=profiles.find_profile(get_authenticated_user().id))


@blueprint.put("/match-profile")
@endpoint(Access.USER)
def set_match_profile(json: MatchProfileRequest) -> MatchProfileResult:
    """Replace the caller's match profile."""
    return MatchProfileResult(profile=profiles.set_profile(get_authenticated_user().id, json))


@blueprint.delete("/match-profile")
@endpoint(Access.USER)
def delete_match_profile() -> None:
    """Delete the caller's match profile, if any."""
    profiles.delete_profile(get_authenticated_user().id)
