"""Builds the public representations of a listing. Callers decide who may read it."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.orm import joinedload

from soglia.accounts.models import User
from soglia.cities.models import Zone
from soglia.core.database import read_attributes
from soglia.listings import pricing
from soglia.listings.models import Listing
from soglia.listings.public_schemas import (
    ListingCard,
    ListingDetail,
    RecentPriceCut,
    StoredListingFields,
)
from soglia.photos.models import PhotoSize
from soglia.valuation.estimate import round_to_euro

CARD_RELATIONSHIPS = (
    joinedload(Listing.zone, innerjoin=True).lazyload(Zone.city),
    joinedload(Listing.seller, innerjoin=True).load_only(User.passport_status),
)
"""Loader options that fetch what a card reads in the listing's own query."""

DETAIL_RELATIONSHIPS = (
    joinedload(Listing.zone, innerjoin=True),
    joinedload(Listing.seller, innerjoin=True).load_only(User.passport_status),
)
"""The same for a detail, without its price history."""

_STORED_FIELD_NAMES = tuple(StoredListingFields.model_fields)
_THUMBNAIL_QUERY_STRING = f"?size={PhotoSize.THUMBNAIL}"


def build_listing_card(listing: Listing) -> ListingCard:
    return ListingCard(**read_card_fields(listing))


def build_listing_detail(listing: Listing) -> ListingDetail:
    return ListingDetail(**read_detail_fields(listing))


def read_card_fields(listing: Listing) -> dict[str, Any]:
    """Return the fields of `ListingCard`, unvalidated, so that a subclass validates them once."""
    photo_ids = listing.photo_ids
    return {
        **read_attributes(listing, _STORED_FIELD_NAMES),
        "zone_name": listing.zone.name,
        "price_eur_m2": round_to_euro(listing.price_eur / listing.area_m2),
        "zone_difference_pct": pricing.compute_zone_difference_pct(listing),
        "is_bargain": pricing.is_bargain(listing),
        "bargain_reason": pricing.find_bargain_reason(listing),
        "recent_price_cut": _build_recent_price_cut(listing),
        "gross_yield_pct": pricing.compute_gross_yield_pct(listing),
        "is_seller_verified": listing.seller.is_verified,
        "cover_photo": _read_photo_fields(listing, photo_ids[:1])[0] if photo_ids else None,
        "photo_count": len(photo_ids),
    }


def read_detail_fields(listing: Listing) -> dict[str, Any]:
    """Return the fields of `ListingDetail`, unvalidated."""
    floor_plan_id = listing.floor_plan_id
    return {
        **read_card_fields(listing),
        "text": listing.text,
        "zone": listing.zone,
        "photos": _read_photo_fields(listing, listing.photo_ids),
        "floor_plan": _read_photo_fields(listing, [floor_plan_id])[0] if floor_plan_id else None,
        "price_history": list(listing.price_history),
    }


def _build_recent_price_cut(listing: Listing) -> RecentPriceCut | None:
    previous_price_eur, cut_at = listing.price_before_cut_eur, listing.last_price_cut_at
    if previous_price_eur and cut_at and pricing.has_recent_price_cut(listing):
        return RecentPriceCut(previous_price_eur=previous_price_eur, cut_at=cut_at)
    return None


def _read_photo_fields(listing: Listing, photo_ids: Sequence[UUID]) -> list[dict[str, Any]]:
    """Return the fields of a `ListingPhoto` for each of `photo_ids`, unvalidated."""
    # The path of `get_listing_photo`. `url_for` is slow for the hundreds of photos of a page.
    url_prefix = f"/listings/{listing.id}/photos/"
    urls = [url_prefix + str(photo_id) for photo_id in photo_ids]
    return [
        {"id": photo_id, "url": url, "thumbnail_url": url + _THUMBNAIL_QUERY_STRING}
        for photo_id, url in zip(photo_ids, urls, strict=True)
    ]
