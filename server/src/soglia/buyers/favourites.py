"""A user's favourite listings. Every write is safe to repeat."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer, joinedload

from soglia.buyers.models import Favourite
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.listings.counters import increment_counter
from soglia.listings.models import Listing
from soglia.listings.public_responses import CARD_RELATIONSHIPS

_LOAD_CARD = joinedload(Favourite.listing, innerjoin=True).options(
    defer(Listing.text), *CARD_RELATIONSHIPS
)


def list_favourites(user_id: UUID, query: PageQuery) -> Page[Favourite]:
    statement = select(Favourite).filter_by(user_id=user_id).options(_LOAD_CARD)
    return fetch_page(statement, query, [Favourite.created_at, Favourite.listing_id])


def create_favourite(user_id: UUID, listing_id: UUID) -> Favourite:
    """Accept any listing that was ever published, because the request may have been queued."""
    seller_id = _get_seller_id(listing_id)
    statement = (
        insert(Favourite)
        .values(user_id=user_id, listing_id=listing_id)
        .on_conflict_do_nothing()
        .returning(Favourite.listing_id)
    )
    if db.session.scalar(statement) is not None and user_id != seller_id:
        increment_counter(listing_id, Listing.save_count)
    return db.session.get_one(Favourite, (user_id, listing_id))


def update_note(user_id: UUID, listing_id: UUID, note: str | None) -> Favourite:
    """Restore a favourite that another device removed, so that a queued note is not lost."""
    favourite = create_favourite(user_id, listing_id)
    favourite.note = note or None
    return favourite


def delete_favourite(user_id: UUID, listing_id: UUID) -> None:
    statement = delete(Favourite).filter_by(user_id=user_id, listing_id=listing_id)
    if db.session.scalar(statement.returning(Favourite.listing_id)) is None:
        raise NotFoundError("Favourite", listing_id)
    if user_id != _get_seller_id(listing_id):
        increment_counter(listing_id, Listing.save_count, -1)


def _get_seller_id(listing_id: UUID) -> UUID:
    seller_id = db.session.scalar(
        select(Listing.seller_id).where(Listing.id == listing_id, Listing.published_at.is_not(None))
    )
    if seller_id is None:
        raise NotFoundError("Listing", listing_id)
    return seller_id
