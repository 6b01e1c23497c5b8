"""Request and response bodies of the seller's routes."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, RequestSchema, UserText
from soglia.homes.mortgage_schemas import PositiveEuros
from soglia.listings.models import RemovalReason
from soglia.listings.public_schemas import ListingDetail
from soglia.photos.schemas import PhotoUploadForm

MAX_PHOTO_COUNT = 20

ListingText = Annotated[UserText, Field(max_length=5000)]


class _OptionalListingFields(RequestSchema):
    text: ListingText = ""
    shows_exact_location: bool = False
    is_energy_exempt: bool = False
    envelope_performance_index: float | None = Field(default=None, ge=0, le=2000)


class CreateListingRequest(_OptionalListingFields):
    """A client that chooses `id` can repeat the request."""

    id: UUID = Field(default_factory=uuid4)
    home_id: UUID
    price_eur: PositiveEuros


class UpdateListingRequest(_OptionalListingFields):
    """An omitted field keeps its value. The energy class and index are edited on the home."""

    # This default is never applied; it makes the field optional but not nullable.
    price_eur: PositiveEuros = Field(default_factory=Decimal)


class MarkSoldRequest(RequestSchema):
    sold_price_eur: PositiveEuros


class ListingPhotoForm(PhotoUploadForm):
    """A client that chooses `uploadId` can repeat the request."""

    upload_id: UUID = Field(default_factory=uuid4)


class PhotoOrderRequest(RequestSchema):
    """The photos that `photoIds` omits follow the others, and unknown ids are ignored."""

    photo_ids: list[UUID] = Field(max_length=MAX_PHOTO_COUNT)


class PublicationRequirement(StrEnum):
    ZONE = auto()
    TEXT = auto()
    ENERGY_CLASS = auto()
    ENERGY_PERFORMANCE_INDEX = auto()


class SellerListing(ListingDetail):
    """The public detail, with what only the seller may know. `viewCount` counts distinct users."""

    home_id: UUID | None
    missing_requirements: list[PublicationRequirement]
    removal_reason: RemovalReason | None
    removal_note: str | None
    sale_thread_id: UUID | None
    sold_price_eur: Euros | None
    view_count: int
    save_count: int
    contact_count: int
    created_at: datetime


class SellerListingPage(PageResponse[SellerListing]):
    pass
