"""A listing's photos and floor plan. Writers hold its home's row lock."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import IO
from uuid import UUID, uuid5

from sqlalchemy import exists, select

from soglia.core.client_ids import claim_client_id
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.listings.models import Listing
from soglia.listings.schemas import MAX_PHOTO_COUNT
from soglia.photos.models import Photo
from soglia.photos.service import copy_photo, delete_photo, store_photo


def check_photo_exists(listing_id: UUID, photo_id: UUID) -> None:
    has_photo = Listing.photo_ids.contains([photo_id]) | (Listing.floor_plan_id == photo_id)
    if not db.session.scalar(select(exists().where(Listing.id == listing_id, has_photo))):
        raise NotFoundError("Photo", photo_id)


def add_photo(listing: Listing, content: IO[bytes], upload_id: UUID) -> None:
    """Append once per `upload_id`. The photo's own id is a credential, so the server chooses it."""
    if not claim_client_id(Photo, uuid5(listing.id, str(upload_id)), listing.seller_id):
        return
    _check_photo_limit(listing)
    listing.photo_ids = [*listing.photo_ids, store_photo(content).id]


def add_home_cover(listing: Listing) -> None:
    """Append a copy, so that the home and the listing delete their photos independently."""
    if listing.home is None or listing.home.cover_photo_id is None:
        raise NotFoundError("Cover of home", listing.home_id)
    _check_photo_limit(listing)
    listing.photo_ids = [*listing.photo_ids, copy_photo(listing.home.cover_photo_id).id]


def reorder_photos(listing: Listing, photo_ids: Sequence[UUID]) -> None:
    known_ids = [photo_id for photo_id in photo_ids if photo_id in listing.photo_ids]
    listing.photo_ids = list(dict.fromkeys([*known_ids, *listing.photo_ids]))


def remove_photo(listing: Listing, photo_id: UUID) -> None:
    if photo_id in listing.photo_ids:
        listing.photo_ids = [other_id for other_id in listing.photo_ids if other_id != photo_id]
        delete_photo(photo_id)


def replace_floor_plan(listing: Listing, content: IO[bytes]) -> None:
    photo = store_photo(content)
    remove_floor_plan(listing)
    listing.floor_plan_id = photo.id


def remove_floor_plan(listing: Listing) -> None:
    if listing.floor_plan_id is not None:
        delete_photo(listing.floor_plan_id)
        listing.floor_plan_id = None


def remove_all_photos(listing: Listing) -> None:
    for photo_id in listing.photo_ids:
        delete_photo(photo_id)
    listing.photo_ids = []
    remove_floor_plan(listing)


def _check_photo_limit(listing: Listing) -> None:
    if len(listing.photo_ids) >= MAX_PHOTO_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_photos",
            f"Listing {listing.id} already has {MAX_PHOTO_COUNT} photos",
        )
