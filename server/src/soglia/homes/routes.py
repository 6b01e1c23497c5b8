"""HTTP routes of an owner's homes, their covers and their valuations."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.core.errors import NotFoundError
from soglia.core.pagination import PageQuery
from soglia.homes import mortgages, service, valuations
from soglia.homes.mortgage_schemas import MortgageTermsRequest
from soglia.homes.responses import build_home_response, build_home_responses
from soglia.homes.schemas import (
    CreateHomeRequest,
    HomePage,
    HomeResponse,
    UpdateHomeRequest,
    ValuationPage,
)
from soglia.photos.schemas import PhotoQuery, PhotoUploadForm
from soglia.photos.service import MAX_PHOTO_REQUEST_BYTES, send_photo

blueprint = Blueprint("homes", __name__)


@blueprint.get("/homes")
@endpoint(Access.USER)
def list_homes(query: PageQuery) -> HomePage:
    """List the user's homes, oldest first."""
    page = service.list_homes(get_authenticated_user().id, query)
    return HomePage(items=build_home_responses(page.items), next_cursor=page.next_cursor)


@blueprint.post("/homes")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_home(json: CreateHomeRequest) -> HomeResponse:
    """Add a home and estimate its value. Repeating an id returns the stored home."""
    return build_home_response(service.create_home(get_authenticated_user().id, json))


@blueprint.get("/homes/<uuid:home_id>")
@endpoint(Access.USER)
def get_home(home_id: UUID) -> HomeResponse:
    """Return one of the user's homes."""
    return build_home_response(service.get_owned_home(get_authenticated_user().id, home_id))


@blueprint.patch("/homes/<uuid:home_id>")
@endpoint(Access.USER)
def update_home(home_id: UUID, json: UpdateHomeRequest) -> HomeResponse:
    """Change the given fields. A change of location or features re-estimates the home."""
    home = service.lock_owned_home(get_authenticated_user().id, home_id)
    service.update_home(home, json)
    return build_home_response(home)


@blueprint.delete("/homes/<uuid:home_id>")
@endpoint(Access.USER)
def delete_home(home_id: UUID) -> None:
    """Delete a home with its child records and files."""
    service.delete_home(service.lock_owned_home(get_authenticated_user().id, home_id))


@blueprint.get("/homes/<uuid:home_id>/valuations")
@endpoint(Access.USER)
def list_valuations(home_id: UUID, query: PageQuery) -> ValuationPage:
    """List a home's valuations, newest first, outdated ones included."""
    home = service.get_owned_home(get_authenticated_user().id, home_id)
    return ValuationPage.model_validate(valuations.list_valuations(home, query))


@blueprint.put("/homes/<uuid:home_id>/mortgage")
@endpoint(Access.USER)
def set_mortgage_terms(home_id: UUID, json: MortgageTermsRequest) -> HomeResponse:
    """Add a mortgage or replace its terms. Its rate changes and prepayments are kept."""
    home = service.lock_owned_home(get_authenticated_user().id, home_id)
    mortgages.set_terms(home, json)
    return build_home_response(home)


@blueprint.delete("/homes/<uuid:home_id>/mortgage")
@endpoint(Access.USER)
def remove_mortgage(home_id: UUID) -> HomeResponse:
    """Delete the mortgage, if there is one, with its rate changes and prepayments."""
    home = service.lock_owned_home(get_authenticated_user().id, home_id)
    mortgages.remove_mortgage(home)
    return build_home_response(home)


@blueprint.put("/homes/<uuid:home_id>/cover")
@endpoint(Access.USER, max_body_bytes=MAX_PHOTO_REQUEST_BYTES)
def replace_home_cover(home_id: UUID, form: PhotoUploadForm) -> HomeResponse:
    """Store a cover photo and delete the previous one."""
    home = service.lock_owned_home(get_authenticated_user().id, home_id)
    service.replace_cover(home, form.file.stream)
    return build_home_response(home)


@blueprint.delete("/homes/<uuid:home_id>/cover")
@endpoint(Access.USER)
def remove_home_cover(home_id: UUID) -> HomeResponse:
    """Delete the cover photo, if there is one."""
    home = service.lock_owned_home(get_authenticated_user().id, home_id)
    service.remove_cover(home)
    return build_home_response(home)


@blueprint.get("/homes/<uuid:home_id>/photos/<uuid:photo_id>")
@endpoint(Access.USER)
def get_home_photo(home_id: UUID, photo_id: UUID, query: PhotoQuery) -> Response:
    """Send the cover photo to the home's owner."""
    home = service.get_owned_home(get_authenticated_user().id, home_id)
    if photo_id != home.cover_photo_id:
        raise NotFoundError("Photo", photo_id)
    return send_photo(photo_id, query.size)
