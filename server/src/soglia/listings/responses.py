"""Builds the seller's representation of a listing."""

from soglia.listings.models import Listing
from soglia.listings.public_responses import read_detail_fields
from soglia.listings.publication import list_missing_requirements
from soglia.listings.schemas import SellerListing


def build_seller_listing(listing: Listing) -> SellerListing:
    return SellerListing(
        **read_detail_fields(listing),
        home_id=listing.home_id,
        missing_requirements=list_missing_requirements(listing),
        removal_reason=listing.removal_reason,
        removal_note=listing.removal_note,
        sale_thread_id=listing.sale_thread_id,
        sold_price_eur=listing.sold_price_eur,
        view_count=listing.view_count,
        save_count=listing.save_count,
        contact_count=listing.contact_count,
        created_at=listing.created_at,
    )
