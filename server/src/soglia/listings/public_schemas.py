"""What any signed-in user may know of a listing."""

from datetime import datetime
from uuid import UUID

from soglia.cities.schemas import ZoneSummary
from soglia.core.schemas import Euros, ResponseSchema
from soglia.listings.models import ListingStatus
from soglia.listings.pricing import BargainReason
from soglia.valuation.features import Condition, EnergyClass, PropertyType


class ListingPhoto(ResponseSchema):
    """The URLs are relative to the API's address, immutable and need no token."""

    id: UUID
    url: str
    thumbnail_url: str


class ListingPricePoint(ResponseSchema):
    price_eur: Euros
    published_at: datetime


class RecentPriceCut(ResponseSchema):
    """`previousPriceEur` is the lowest price of the 30 days before `cutAt`."""

    previous_price_eur: Euros
    cut_at: datetime


class StoredListingFields(ResponseSchema):
    id: UUID
    status: ListingStatus
    price_eur: Euros
    address: str | None
    lat: float
    lng: float
    shows_exact_location: bool
    zone_id: str
    area_m2: float
    property_type: PropertyType | None
    rooms: int | None
    bathrooms: int | None
    floor: int | None
    lift: bool | None
    year: int | None
    condition: Condition | None
    balcony: bool | None
    terrace: bool | None
    garden: bool | None
    cellar: bool | None
    parking: bool | None
    energy_class: EnergyClass | None
    energy_performance_index: float | None
    envelope_performance_index: float | None
    is_energy_exempt: bool
    published_at: datetime | None
    sold_at: datetime | None


class ListingCard(StoredListingFields):
    """Unless `showsExactLocation`, `address` is a street name and the point is a 200 m cell's.

    `zoneDifferencePct` compares `priceEurM2` with the zone's median, and is negative below it.
    """

    zone_name: str
    price_eur_m2: Euros
    zone_difference_pct: float | None
    is_bargain: bool
    bargain_reason: BargainReason | None
    recent_price_cut: RecentPriceCut | None
    gross_yield_pct: float | None
    is_seller_verified: bool
    cover_photo: ListingPhoto | None
    photo_count: int


class ListingDetail(ListingCard):
    """`priceHistory` is oldest first."""

    text: str
    zone: ZoneSummary
    photos: list[ListingPhoto]
    floor_plan: ListingPhoto | None
    price_history: list[ListingPricePoint]
