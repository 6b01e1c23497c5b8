"""HTTP routes of a user's favourites and saved searches."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.buyers import favourites, saved_searches
from soglia.buyers.models import Favourite
from soglia.buyers.schemas import (
    CreateFavouriteRequest,
    CreateSavedSearchRequest,
    FavouritePage,
    FavouriteResponse,
    SavedSearchPage,
    SavedSearchResponse,
    UpdateFavouriteRequest,
    UpdateSavedSearchRequest,
)
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.listings.followed import build_followed_listing

blueprint = Blueprint("buyers", __name__)


@blueprint.get("/favourites")
@endpoint(Access.USER)
def list_favourites(query: PageQuery) -> FavouritePage:
    """List the user's favourites, oldest first, including those that are no longer for sale."""
    page = favourites.list_favourites(get_authenticated_user().id, query)
    items = [_build_favourite_response(favourite) for favourite in page.items]
    return FavouritePage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/favourites")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_favourite(json: CreateFavouriteRequest) -> FavouriteResponse:
    """Add a listing to the favourites. Repeating an id returns the stored favourite."""
    favourite = favourites.create_favourite(get_authenticated_user().id, json.id)
    return _build_favourite_response(favourite)


@blueprint.patch("/favourites/<uuid:listing_id>")
@endpoint(Access.USER)
def update_favourite(listing_id: UUID, json: UpdateFavouriteRequest) -> FavouriteResponse:
    """Replace the private note. Null or blank text removes it."""
    favourite = favourites.update_note(get_authenticated_user().id, listing_id, json.note)
    return _build_favourite_response(favourite)


@blueprint.delete("/favourites/<uuid:listing_id>")
@endpoint(Access.USER)
def delete_favourite(listing_id: UUID) -> None:
    """Remove a favourite and its note."""
    favourites.delete_favourite(get_authenticated_user().id, listing_id)


@blueprint.get("/saved-searches")
@endpoint(Access.USER)
def list_saved_searches(query: PageQuery) -> SavedSearchPage:
    """List the user's saved searches, oldest first."""
    page = saved_searches.list_saved_searches(get_authenticated_user().id, query)
    return SavedSearchPage.model_validate(page)


@blueprint.post("/saved-searches")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_saved_search(json: CreateSavedSearchRequest) -> SavedSearchResponse:
    """Save a search. Repeating an id returns the stored search."""
    search = saved_searches.create_saved_search(get_authenticated_user().id, json)
    return SavedSearchResponse.model_validate(search)


@blueprint.patch("/saved-searches/<uuid:search_id>")
@endpoint(Access.USER)
def update_saved_search(search_id: UUID, json: UpdateSavedSearchRequest) -> SavedSearchResponse:
    """Rename a saved search or switch its alerts."""
    search = saved_searches.update_saved_search(get_authenticated_user().id, search_id, json)
    return SavedSearchResponse.model_validate(search)


@blueprint.delete("/saved-searches/<uuid:search_id>")
@endpoint(Access.USER)
def delete_saved_search(search_id: UUID) -> None:
    """Delete a saved search. The alerts that it raised remain."""
    saved_searches.delete_saved_search(get_authenticated_user().id, search_id)


def _build_favourite_response(favourite: Favourite) -> FavouriteResponse:
    return FavouriteResponse(
        id=favourite.listing_id,
        note=favourite.note,
        created_at=favourite.created_at,
        listing=build_followed_listing(favourite.listing),
    )
