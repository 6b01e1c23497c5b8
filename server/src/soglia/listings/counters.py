"""The counters that a seller sees. Each is incremented in SQL, so callers need no lock."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from soglia.core.database import db
from soglia.listings.models import Listing, ListingView


def increment_counter(
    listing_id: UUID, counter: InstrumentedAttribute[int], delta: int = 1
) -> None:
    db.session.execute(
        update(Listing).where(Listing.id == listing_id).values({counter: counter + delta})
    )


def record_view(listing: Listing, viewer_id: UUID) -> None:
    """Count `viewer_id` once, unless it is the seller."""
    if viewer_id == listing.seller_id:
        return
    statement = (
        insert(ListingView)
        .values(listing_id=listing.id, viewer_id=viewer_id)
        .on_conflict_do_nothing()
        .returning(ListingView.viewer_id)
    )
    if db.session.scalar(statement) is not None:
        increment_counter(listing.id, Listing.view_count)
