"""The transitions that only a moderator makes. Callers check the role."""

from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from sqlalchemy import select, update

from soglia.core.database import db
from soglia.homes.models import Home
from soglia.listings.home_sync import withdraw_listing
from soglia.listings.models import Listing, ListingRemoval, ListingStatus, RemovalReason
from soglia.listings.publication import SUBMITTED_STATUSES, activate_listing


def lock_seller_homes(seller_id: UUID) -> None:
    """Serialize with the seller's own writes. Every other function here requires these locks."""
    db.session.execute(
        select(Home.id).where(Home.owner_id == seller_id).order_by(Home.id).with_for_update()
    )


def approve_listing(listing: Listing) -> None:
    price_eur_m2 = listing.price_eur / listing.area_m2
    listing.approved_price_eur_m2 = price_eur_m2.quantize(Decimal("0.01"), ROUND_DOWN)
    listing.approved_zone_id = listing.zone_id
    listing.removal_reason = listing.removal_note = None
    activate_listing(listing)


def remove_listing(listing: Listing, reason: RemovalReason, note: str | None) -> None:
    """A sold listing cannot be corrected and resubmitted, so it is withdrawn instead."""
    db.session.add(ListingRemoval(seller_id=listing.seller_id))
    if listing.status is ListingStatus.SOLD:
        withdraw_listing(listing)
    else:
        listing.status = ListingStatus.REMOVED
        listing.removal_reason, listing.removal_note = reason, note


def pause_seller_listings(seller_id: UUID) -> None:
    db.session.execute(
        update(Listing)
        .where(Listing.seller_id == seller_id, Listing.status.in_(SUBMITTED_STATUSES))
        .values(status=ListingStatus.PAUSED)
    )
