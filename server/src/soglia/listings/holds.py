"""Whether a submitted listing waits for a moderator."""

from datetime import timedelta

from sqlalchemy import exists, select

from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.listings.models import Listing, ListingRemoval
from soglia.listings.pricing import needs_price_review

REVIEW_PERIOD_AFTER_REMOVAL = timedelta(days=90)


def needs_review(listing: Listing) -> bool:
    return (
        listing.removal_reason is not None
        or (needs_price_review(listing) and not _is_price_approved(listing))
        or (listing.published_at is None and _has_seller_recent_removal(listing))
    )


def _is_price_approved(listing: Listing) -> bool:
    """Compare per m² in one zone: a larger area or a dearer zone also deepens the discount."""
    return (
        listing.approved_price_eur_m2 is not None
        and listing.approved_zone_id == listing.zone_id
        and listing.price_eur >= listing.approved_price_eur_m2 * listing.area_m2
    )


def _has_seller_recent_removal(listing: Listing) -> bool:
    has_removal = exists().where(
        ListingRemoval.seller_id == listing.seller_id,
        ListingRemoval.removed_at > get_current_time() - REVIEW_PERIOD_AFTER_REMOVAL,
    )
    return db.session.scalars(select(has_removal)).one()
