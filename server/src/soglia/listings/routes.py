"""HTTP routes of a seller's listings and their photos."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.homes.responses import build_home_response
from soglia.homes.schemas import HomeResponse
from soglia.homes.service import lock_owned_home
from soglia.listings import photos, publication, service
from soglia.listings.models import Listing
from soglia.listings.responses import build_seller_listing
from soglia.listings.schemas import (
    CreateListingRequest,
    ListingPhotoForm,
    MarkSoldRequest,
    PhotoOrderRequest,
    SellerListing,
    SellerListingPage,
    UpdateListingRequest,
)
from soglia.photos.schemas import PhotoQuery, PhotoUploadForm
from soglia.photos.service import MAX_PHOTO_REQUEST_BYTES, send_photo

blueprint = Blueprint("listings", __name__)


@blueprint.get("/me/listings")
@endpoint(Access.USER)
def list_own_listings(query: PageQuery) -> SellerListingPage:
    """List the user's listings, newest first, except the withdrawn ones."""
    page = service.list_own_listings(get_authenticated_user().id, query)
    items = [build_seller_listing(listing) for listing in page.items]
    return SellerListingPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/me/listings/<uuid:listing_id>")
@endpoint(Access.USER)
def get_own_listing(listing_id: UUID) -> SellerListing:
    """Return one of the user's listings."""
    return build_seller_listing(service.get_own_listing(get_authenticated_user().id, listing_id))


@blueprint.post("/listings")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_listing(json: CreateListingRequest) -> SellerListing:
    """Create a draft from a home that has a zone and no open listing."""
    return build_seller_listing(service.create_listing(get_authenticated_user().id, json))


@blueprint.patch("/listings/<uuid:listing_id>")
@endpoint(Access.USER)
def update_listing(listing_id: UUID, json: UpdateListingRequest) -> SellerListing:
    """Change the given fields. A new price can hold an active listing or release a held one."""
    listing = _lock_listing(listing_id)
    service.update_listing(listing, json)
    return build_seller_listing(listing)


@blueprint.delete("/listings/<uuid:listing_id>")
@endpoint(Access.USER)
def delete_listing(listing_id: UUID) -> None:
    """Delete a listing that was never published, with its photos."""
    service.delete_draft(_lock_listing(listing_id))


@blueprint.post("/listings/<uuid:listing_id>/publish")
@endpoint(Access.USER)
def publish_listing(listing_id: UUID) -> SellerListing:
    """Publish or resume a listing. At 40% or more below its zone it is held for review."""
    listing = _lock_listing(listing_id)
    publication.publish_listing(listing)
    return build_seller_listing(listing)


@blueprint.post("/listings/<uuid:listing_id>/pause")
@endpoint(Access.USER)
def pause_listing(listing_id: UUID) -> SellerListing:
    """Hide a listing from buyers until it is published again."""
    listing = _lock_listing(listing_id)
    publication.pause_listing(listing)
    return build_seller_listing(listing)


@blueprint.post("/listings/<uuid:listing_id>/sold")
@endpoint(Access.USER)
def mark_listing_sold(listing_id: UUID, json: MarkSoldRequest) -> SellerListing:
    """Close a published listing with its final price, and mark its home as sold."""
    listing = _lock_listing(listing_id)
    publication.mark_listing_sold(listing, json.sold_price_eur)
    return build_seller_listing(listing)


@blueprint.delete("/homes/<uuid:home_id>/sale")
@endpoint(Access.USER)
def undo_home_sale(home_id: UUID) -> HomeResponse:
    """Undo `POST /listings/{id}/sold`. The listing becomes paused."""
    home = lock_owned_home(get_authenticated_user().id, home_id)
    service.undo_manual_sale(home)
    return build_home_response(home)


@blueprint.post("/listings/<uuid:listing_id>/photos")
@endpoint(Access.USER, HTTPStatus.CREATED, max_body_bytes=MAX_PHOTO_REQUEST_BYTES)
def add_listing_photo(listing_id: UUID, form: ListingPhotoForm) -> SellerListing:
    """Append a photo. A repeated `uploadId` returns the listing unchanged."""
    listing = _lock_listing(listing_id)
    photos.add_photo(listing, form.file.stream, form.upload_id)
    return build_seller_listing(listing)


@blueprint.post("/listings/<uuid:listing_id>/photos/home-cover")
@endpoint(Access.USER, HTTPStatus.CREATED)
def add_home_cover_to_listing(listing_id: UUID) -> SellerListing:
    """Append a copy of the home's cover photo."""
    listing = _lock_listing(listing_id)
    photos.add_home_cover(listing)
    return build_seller_listing(listing)


@blueprint.put("/listings/<uuid:listing_id>/photos/order")
@endpoint(Access.USER)
def reorder_listing_photos(listing_id: UUID, json: PhotoOrderRequest) -> SellerListing:
    """Order the photos. The first is the cover."""
    listing = _lock_listing(listing_id)
    photos.reorder_photos(listing, json.photo_ids)
    return build_seller_listing(listing)


@blueprint.delete("/listings/<uuid:listing_id>/photos/<uuid:photo_id>")
@endpoint(Access.USER)
def remove_listing_photo(listing_id: UUID, photo_id: UUID) -> SellerListing:
    """Delete the photo, if the listing has it."""
    listing = _lock_listing(listing_id)
    photos.remove_photo(listing, photo_id)
    return build_seller_listing(listing)


@blueprint.put("/listings/<uuid:listing_id>/floor-plan")
@endpoint(Access.USER, max_body_bytes=MAX_PHOTO_REQUEST_BYTES)
def replace_floor_plan(listing_id: UUID, form: PhotoUploadForm) -> SellerListing:
    """Store a floor plan image and delete the previous one."""
    listing = _lock_listing(listing_id)
    photos.replace_floor_plan(listing, form.file.stream)
    return build_seller_listing(listing)


@blueprint.delete("/listings/<uuid:listing_id>/floor-plan")
@endpoint(Access.USER)
def remove_floor_plan(listing_id: UUID) -> SellerListing:
    """Delete the floor plan, if there is one."""
    listing = _lock_listing(listing_id)
    photos.remove_floor_plan(listing)
    return build_seller_listing(listing)


@blueprint.get("/listings/<uuid:listing_id>/photos/<uuid:photo_id>")
@endpoint(Access.PUBLIC)
def get_listing_photo(listing_id: UUID, photo_id: UUID, query: PhotoQuery) -> Response:
    """Send a photo or floor plan. The random `photo_id` is the only credential."""
    photos.check_photo_exists(listing_id, photo_id)
    return send_photo(photo_id, query.size)


def _lock_listing(listing_id: UUID) -> Listing:
    return service.lock_open_listing(get_authenticated_user().id, listing_id)
