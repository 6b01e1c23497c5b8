"""Request and response bodies of the search, its counts and its pins."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from soglia.core.pagination import PageQuery, PageResponse
from soglia.core.schemas import Euros, ResponseSchema
from soglia.listings.public_schemas import ListingCard, ListingDetail
from soglia.market.filter_schemas import SearchFilters, Viewport
from soglia.market.match_schemas import Match


class ListingSort(StrEnum):
    NEWEST = auto()
    MATCH = auto()
    PRICE_ASCENDING = auto()
    PRICE_DESCENDING = auto()
    PRICE_PER_M2 = auto()
    ZONE_DISCOUNT = auto()
    GROSS_YIELD = auto()


class SearchRequest(SearchFilters, PageQuery):
    """Without a match profile, the `match` sort is `newest`."""

    sort: ListingSort = ListingSort.NEWEST
    limit: int = Field(default=20, ge=1, le=100)


class MarketListing(ListingCard):
    """`matchScore` is null without a match profile."""

    match_score: int | None


class MarketListingPage(PageResponse[MarketListing]):
    """`total` stops at 1,001, which means more than 1,000."""

    total: int


class MarketListingDetail(ListingDetail):
    match_score: int | None
    match: Match | None
    is_own: bool


class ListingCount(ResponseSchema):
    """`total` stops at 1,001, which means more than 1,000."""

    total: int


class QuickPickCounts(ResponseSchema):
    """Each count stops at 1,001, which means more than 1,000."""

    below_zone_count: int
    rising_zone_count: int
    recent_price_cut_count: int
    bargain_count: int
    rising_zone_min_growth_pct: float


class PinsRequest(SearchFilters):
    viewport: Viewport


class ListingPin(ResponseSchema):
    """One listing, or a cluster with a null `listingId` and its lowest `priceEur`.

    A search with `bounds` as its viewport returns the pin's listings.
    """

    id: str
    lat: float
    lng: float
    count: int
    listing_id: UUID | None
    price_eur: Euros
    bounds: Viewport


class ListingPinList(ResponseSchema):
    items: list[ListingPin]
    total: int
