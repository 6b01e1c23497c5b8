"""A user's saved searches. Another user's search is 404, and a write to a deleted one is 410."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select

from soglia.accounts.models import User
from soglia.buyers.models import SavedSearch
from soglia.buyers.schemas import CreateSavedSearchRequest, UpdateSavedSearchRequest
from soglia.core.client_ids import build_missing_record_error, claim_client_id
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.market.filters import encode_filters
from soglia.market.geometry import compute_bounds

MAX_SAVED_SEARCH_COUNT = 20


def list_saved_searches(user_id: UUID, query: PageQuery) -> Page[SavedSearch]:
    statement = select(SavedSearch).filter_by(user_id=user_id)
    return fetch_page(statement, query, [SavedSearch.created_at, SavedSearch.id])


def create_saved_search(user_id: UUID, request: CreateSavedSearchRequest) -> SavedSearch:
    """A replayed `request.id` returns the stored search unchanged, with any later edits."""
    if not claim_client_id(SavedSearch, request.id, user_id):
        return _lock_saved_search(user_id, request.id)
    _check_search_count(user_id)
    drawn_area = request.filters.drawn_area
    search = SavedSearch(
        id=request.id,
        user_id=user_id,
        name=request.name,
        alert=request.alert,
        filters=request.filters.model_dump(mode="json", exclude_none=True),
        drawn_bounds=compute_bounds(drawn_area.polygons) if drawn_area else None,
        filter_values=encode_filters(request.filters),
    )
    db.session.add(search)
    db.session.flush()
    return search


def update_saved_search(
    user_id: UUID, search_id: UUID, request: UpdateSavedSearchRequest
) -> SavedSearch:
    search = _lock_saved_search(user_id, search_id)
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(search, field_name, value)
    return search


def delete_saved_search(user_id: UUID, search_id: UUID) -> None:
    db.session.delete(_lock_saved_search(user_id, search_id))


def _check_search_count(user_id: UUID) -> None:
    """Locks the user's row, so that concurrent creates cannot exceed the limit together."""
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    statement = select(func.count()).where(SavedSearch.user_id == user_id)
    if db.session.scalars(statement).one() >= MAX_SAVED_SEARCH_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_saved_searches",
            f"A user can have at most {MAX_SAVED_SEARCH_COUNT} saved searches",
        )


def _lock_saved_search(user_id: UUID, search_id: UUID) -> SavedSearch:
    statement = select(SavedSearch).filter_by(id=search_id, user_id=user_id).with_for_update()
    search = db.session.scalar(statement)
    if search is None:
        raise build_missing_record_error(SavedSearch, search_id, user_id)
    return search
