"""Keeps listings consistent with their home. Callers hold the home's row lock."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update

from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home, Valuation
from soglia.listings import publication
from soglia.listings.location import hide_exact_location, set_public_point
from soglia.listings.models import IS_OPEN, Listing, ListingStatus
from soglia.listings.photos import remove_all_photos


def find_open_listing(home: Home) -> Listing | None:
    return db.session.scalar(select(Listing).where(Listing.home_id == home.id, IS_OPEN))


def copy_home_facts(home: Home, listing: Listing) -> None:
    """A home outside every zone leaves the listing at its previous point, made approximate."""
    for field_name, value in asdict(home.features).items():
        setattr(listing, field_name, value)
    listing.energy_performance_index = home.energy_performance_index
    listing.estimate_eur = home.valuation.value if home.valuation else None
    if home.zone is not None and home.lat is not None and home.lng is not None:
        listing.zone, listing.zone_id = home.zone, home.zone.id
        listing.address = home.address
        set_public_point(listing, home.lat, home.lng)
    if home.zone is None or not listing.shows_exact_location:
        hide_exact_location(listing)


def update_open_listing(home: Home) -> None:
    """Apply a change of `home`. A submitted listing that loses a requirement is paused."""
    listing = find_open_listing(home)
    if listing is None:
        return
    copy_home_facts(home, listing)
    if listing.status in publication.SUBMITTED_STATUSES:
        if publication.list_missing_requirements(listing):
            publication.pause_listing(listing)
        else:
            publication.publish_listing(listing)
    invalidate_user_caches([home.owner_id], "listings", "market")


def copy_zones_and_estimates(home_ids: Sequence[UUID]) -> None:
    """Update the open listings of homes that were revalued without an edit."""
    latest_value = (
        select(Valuation.value)
        .where(Valuation.home_id == Listing.home_id, ~Valuation.is_outdated)
        .order_by(Valuation.sequence_number.desc())
        .limit(1)
        .scalar_subquery()
    )
    db.session.execute(
        update(Listing)
        .where(
            IS_OPEN,
            Listing.home_id == any_(literal(home_ids, ARRAY(Uuid))),
            Listing.home_id == Home.id,
            Home.zone_id.is_not(None),
        )
        .values(zone_id=Home.zone_id, estimate_eur=latest_value)
        .execution_options(synchronize_session=False)
    )


def withdraw_listings(home: Home) -> None:
    """Raise 409 if `home` has a sale in progress."""
    for listing in db.session.scalars(select(Listing).where(Listing.home_id == home.id)).all():
        publication.check_not_under_offer(listing)
        withdraw_listing(listing)


def withdraw_listing(listing: Listing) -> None:
    """Keep the row if it was ever published, without its text, photos or address."""
    publication.listing_closing.send(listing)
    remove_all_photos(listing)
    if listing.published_at is None:
        db.session.delete(listing)
    else:
        listing.status = ListingStatus.WITHDRAWN
        listing.text = ""
        listing.estimate_eur = listing.sold_price_eur = None
        hide_exact_location(listing)
    invalidate_user_caches([listing.seller_id], "listings", "market")
