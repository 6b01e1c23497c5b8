"""`POST /dev/listings/{id}/pictures`: gives the caller's listing demo photos and a floor plan."""

from http import HTTPStatus
from random import Random
from uuid import UUID

from flask import Blueprint
from flask_jwt_extended import verify_jwt_in_request

from dev.demo.pictures import PictureLibrary
from soglia.accounts.authentication import get_authenticated_user
from soglia.core.database import commit_transaction
from soglia.listings.photos import remove_all_photos
from soglia.listings.service import lock_open_listing

blueprint = Blueprint("dev_demo", __name__)


@blueprint.post("/dev/listings/<uuid:listing_id>/pictures")
def replace_pictures(listing_id: UUID) -> tuple[str, int]:
    verify_jwt_in_request()
    listing = lock_open_listing(get_authenticated_user().id, listing_id)
    remove_all_photos(listing)
    pictures = PictureLibrary(Random(int(listing.price_eur)))
    pictures.add_photos(listing)
    pictures.add_floor_plan(listing)
    commit_transaction()
    return "", HTTPStatus.NO_CONTENT
