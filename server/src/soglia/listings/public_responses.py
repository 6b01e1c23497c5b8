"""Builds the public representations of a listing. Callers decide who may read it."""

from uuid import UUID

from flask import url_for

from soglia.cities.schemas import ZoneSummary
from soglia.listings import pricing
from soglia.listings.models import Listing
from soglia.listings.public_schemas import (
    ListingCard,
    ListingDetail,
    ListingPhoto,
    ListingPricePoint,
    RecentPriceCut,
    StoredListingFields,
)
from soglia.photos.models import PhotoSize
from soglia.valuation.estimate import round_to_euro


def build_listing_card(listing: Listing) -> ListingCard:
    """Runs no query: `listing.zone` and `listing.seller` load with the listing."""
    photo_ids = listing.photo_ids
    return ListingCard(
        **vars(StoredListingFields.model_validate(listing)),
        zone_name=listing.zone.name,
        price_eur_m2=round_to_euro(listing.price_eur / listing.area_m2),
        zone_difference_pct=pricing.compute_zone_difference_pct(listing),
        is_bargain=pricing.is_bargain(listing),
        bargain_reason=pricing.find_bargain_reason(listing),
        recent_price_cut=_build_recent_price_cut(listing),
        gross_yield_pct=pricing.compute_gross_yield_pct(listing),
        is_seller_verified=listing.seller.is_verified,
        cover_photo=_build_photo(listing, photo_ids[0]) if photo_ids else None,
        photo_count=len(photo_ids),
    )


def build_listing_detail(listing: Listing) -> ListingDetail:
    return ListingDetail(
        **dict(build_listing_card(listing)),
        text=listing.text,
        zone=ZoneSummary.model_validate(listing.zone),
        photos=[_build_photo(listing, photo_id) for photo_id in listing.photo_ids],
        floor_plan=_build_photo(listing, listing.floor_plan_id) if listing.floor_plan_id else None,
        price_history=[ListingPricePoint.model_validate(entry) for entry in listing.price_history],
    )


def _build_recent_price_cut(listing: Listing) -> RecentPriceCut | None:
    previous_price_eur, cut_at = listing.price_before_cut_eur, listing.last_price_cut_at
    if previous_price_eur and cut_at and pricing.has_recent_price_cut(listing):
        return RecentPriceCut(previous_price_eur=previous_price_eur, cut_at=cut_at)
    return None


def _build_photo(listing: Listing, photo_id: UUID) -> ListingPhoto:
    url = url_for("listings.get_listing_photo", listing_id=listing.id, photo_id=photo_id)
    return ListingPhoto(id=photo_id, url=url, thumbnail_url=f"{url}?size={PhotoSize.THUMBNAIL}")
