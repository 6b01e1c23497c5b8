"""Request and response bodies of favourites and saved searches."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from soglia.core.pagination import PageResponse
from soglia.core.schemas import RequestSchema, ResponseSchema, UserText
from soglia.listings.followed import FollowedListing
from soglia.market.filter_schemas import SearchFilters

SearchName = Annotated[UserText, Field(min_length=1, max_length=60)]


class CreateFavouriteRequest(RequestSchema):
    """`id` is the listing's, so that two devices create the same record."""

    id: UUID


class UpdateFavouriteRequest(RequestSchema):
    note: UserText | None = Field(max_length=2000)


class FavouriteResponse(ResponseSchema):
    id: UUID
    note: str | None
    created_at: datetime
    listing: FollowedListing


class FavouritePage(PageResponse[FavouriteResponse]):
    pass


class CreateSavedSearchRequest(RequestSchema):
    id: UUID
    name: SearchName
    filters: SearchFilters
    alert: bool = True


class UpdateSavedSearchRequest(RequestSchema):
    """An omitted field keeps its value."""

    name: SearchName = Field(default_factory=str)
    alert: bool = Field(default_factory=bool)


class SavedFilters(SearchFilters):
    model_config = ConfigDict(serialize_by_alias=True)


class SavedSearchResponse(ResponseSchema):
    id: UUID
    name: str
    filters: SavedFilters
    alert: bool
    created_at: datetime


class SavedSearchPage(PageResponse[SavedSearchResponse]):
    pass
