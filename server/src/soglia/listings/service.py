"""Reading and writing a seller's listings.

Every write locks the home, which serializes it with the home's edits and deletion.
"""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, selectinload

from soglia.core.client_ids import claim_client_id
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.homes.service import lock_owned_home
from soglia.listings.home_sync import copy_home_facts, find_open_listing
from soglia.listings.models import CLOSED_STATUSES, Listing, ListingStatus
from soglia.listings.photos import remove_all_photos
from soglia.listings.public_responses import DETAIL_RELATIONSHIPS
from soglia.listings.publication import (
    SUBMITTED_STATUSES,
    ListingStatusError,
    check_not_under_offer,
    publish_listing,
)
from soglia.listings.schemas import CreateListingRequest, UpdateListingRequest

_SELLER_RELATIONSHIPS = (
    joinedload(Listing.home),
    selectinload(Listing.price_history),
    *DETAIL_RELATIONSHIPS,
)


def list_own_listings(seller_id: UUID, query: PageQuery) -> Page[Listing]:
    key_columns = [Listing.created_at, Listing.id]
    return fetch_page(_select_listings(seller_id), query, key_columns, descending=True)


def get_own_listing(seller_id: UUID, listing_id: UUID) -> Listing:
    listing = db.session.scalar(_select_listings(seller_id).where(Listing.id == listing_id))
    if listing is None:
        raise NotFoundError("Listing", listing_id)
    return listing


def lock_open_listing(seller_id: UUID, listing_id: UUID) -> Listing:
    """Return the listing for a write. A sold listing raises 409."""
    db.session.execute(
        select(Home.id)
        .join(Listing, Listing.home_id == Home.id)
        .where(Listing.id == listing_id, Listing.seller_id == seller_id)
        .with_for_update(of=Home)
    )
    listing = get_own_listing(seller_id, listing_id)
    if listing.status in CLOSED_STATUSES:
        raise ListingStatusError(listing)
    return listing


def create_listing(seller_id: UUID, request: CreateListingRequest) -> Listing:
    """A replayed `request.id` returns the stored listing unchanged."""
    home = lock_owned_home(seller_id, request.home_id)
    if not claim_client_id(Listing, request.id, seller_id):
        return get_own_listing(seller_id, request.id)
    if home.sold_on is not None:
        raise ApiError(HTTPStatus.CONFLICT, "home_sold", f"Home {home.id} is sold")
    if home.zone is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "home_outside_market", f"Home {home.id} has no zone"
        )
    if find_open_listing(home) is not None:
        raise ApiError(
            HTTPStatus.CONFLICT, "listing_already_open", f"Home {home.id} has an open listing"
        )
    listing = Listing(seller_id=seller_id, **request.model_dump())
    copy_home_facts(home, listing)
    db.session.add(listing)
    db.session.flush()
    return listing


def update_listing(listing: Listing, request: UpdateListingRequest) -> None:
    """Apply the fields that `request` sets. A submitted listing must remain publishable."""
    if "price_eur" in request.model_fields_set and request.price_eur != listing.price_eur:
        check_not_under_offer(listing)
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(listing, field_name, value)
    copy_home_facts(db.session.get_one(Home, listing.home_id), listing)
    if listing.status in SUBMITTED_STATUSES:
        publish_listing(listing)


def delete_draft(listing: Listing) -> None:
    """Raise 409 if `listing` was ever published, since buyers' records can refer to it."""
    if listing.published_at is not None:
        raise ListingStatusError(listing)
    remove_all_photos(listing)
    db.session.delete(listing)


def undo_manual_sale(home: Home) -> None:
    """Mark the locked `home` as unsold and pause its sold listing. A deed raises 409."""
    if home.is_sold_by_deed:
        raise ApiError(HTTPStatus.CONFLICT, "home_sold", f"Home {home.id} was sold by a deed")
    if home.sold_on is None:
        return
    home.sold_on = home.sold_price_eur = None
    # A listing that a moderator withdrew stays withdrawn.
    listing = db.session.scalar(
        select(Listing).filter_by(home_id=home.id).order_by(Listing.created_at.desc()).limit(1)
    )
    if listing is not None and listing.status is ListingStatus.SOLD:
        listing.status = ListingStatus.PAUSED
        listing.sold_at = listing.sold_price_eur = None
        copy_home_facts(home, listing)
    invalidate_user_caches([home.owner_id], "homes", "listings", "market")


def _select_listings(seller_id: UUID) -> Select[Listing]:
    return (
        select(Listing)
        .where(Listing.seller_id == seller_id, Listing.status != ListingStatus.WITHDRAWN)
        .options(*_SELLER_RELATIONSHIPS)
    )
