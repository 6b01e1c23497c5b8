"""A listing as a favourite or an alert shows it, which outlives the listing's time on sale."""

from typing import Literal
from uuid import UUID

from soglia.core.schemas import ResponseSchema
from soglia.listings.models import PUBLIC_STATUSES, Listing, ListingStatus
from soglia.listings.public_responses import build_listing_card
from soglia.listings.public_schemas import ListingCard


class UnavailableListing(ResponseSchema):
    """Omits the price, photos and address, which the seller may have changed without publishing.

    A held listing is reported as paused.
    """

    id: UUID
    status: Literal["paused", "withdrawn"]
    zone_name: str
    area_m2: float


FollowedListing = ListingCard | UnavailableListing


def build_followed_listing(listing: Listing) -> FollowedListing:
    if listing.status in PUBLIC_STATUSES:
        return build_listing_card(listing)
    return UnavailableListing(
        id=listing.id,
        status="withdrawn" if listing.status is ListingStatus.WITHDRAWN else "paused",
        zone_name=listing.zone.name,
        area_m2=float(listing.area_m2),
    )
