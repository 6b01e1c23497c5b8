"""Listings, their published prices and their viewers."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Numeric, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.cities.models import Zone
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.homes.models import Home
from soglia.valuation.features import Condition, EnergyClass, PropertyType


class ListingStatus(StrEnum):
    """Moderators review a held listing and can remove any. A withdrawn one's home was deleted.

    A listing is under offer while a sale is in progress.
    """

    DRAFT = auto()
    ACTIVE = auto()
    PAUSED = auto()
    HELD = auto()
    REMOVED = auto()
    UNDER_OFFER = auto()
    SOLD = auto()
    WITHDRAWN = auto()


class RemovalReason(StrEnum):
    SCAM = auto()
    MISLEADING = auto()
    NOT_FOR_SALE = auto()
    AGENCY = auto()
    OTHER = auto()


CLOSED_STATUSES = (ListingStatus.SOLD, ListingStatus.WITHDRAWN)
PUBLIC_STATUSES = (ListingStatus.ACTIVE, ListingStatus.UNDER_OFFER, ListingStatus.SOLD)


class Listing(Base):
    """The columns from `address` to `estimate_eur` follow the home until the listing is closed.

    `address` and the coordinates are the public ones: unless `shows_exact_location`, they are the
    street name and the centre of a grid cell. `estimate_eur` is for ranking and is never sent.
    `published_at` is the first publication. `photo_ids` is ordered, with the cover first.
    `held_at` is the latest submission for review. `removal_reason` stays until an approval.
    """

    __tablename__ = "listings"
    __table_args__ = (Index(None, "seller_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    seller_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    home_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Home.id, ondelete="SET NULL"), index=True
    )
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.DRAFT)
    price_eur: Mapped[Decimal]
    shows_exact_location: Mapped[bool] = mapped_column(default=False)
    is_energy_exempt: Mapped[bool] = mapped_column(default=False)
    envelope_performance_index: Mapped[float | None]

    address: Mapped[str | None]
    address_words: Mapped[str | None] = mapped_column(
        TSVECTOR,
        Computed(
            "to_tsvector('simple', translate(lower(address), 'àèéìòù’.', 'aeeiou  '))",
            persisted=True,
        ),
        deferred=True,
    )
    lat: Mapped[float]
    lng: Mapped[float]
    x_meters: Mapped[float]
    y_meters: Mapped[float]
    zone_id: Mapped[str] = mapped_column(ForeignKey(Zone.id), index=True)
    area_m2: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    property_type: Mapped[PropertyType | None]
    rooms: Mapped[int | None]
    bathrooms: Mapped[int | None]
    floor: Mapped[int | None]
    lift: Mapped[bool | None]
    year: Mapped[int | None]
    condition: Mapped[Condition | None]
    energy_class: Mapped[EnergyClass | None]
    energy_performance_index: Mapped[float | None]
    balcony: Mapped[bool | None]
    terrace: Mapped[bool | None]
    garden: Mapped[bool | None]
    cellar: Mapped[bool | None]
    parking: Mapped[bool | None]
    estimate_eur: Mapped[Decimal | None]

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    published_at: Mapped[datetime | None]
    last_price_cut_at: Mapped[datetime | None]
    price_before_cut_eur: Mapped[Decimal | None]
    sold_at: Mapped[datetime | None]
    # No foreign key: `chat_threads` references this table.
    sale_thread_id: Mapped[UUID | None]
    sold_price_eur: Mapped[Decimal | None]
    view_count: Mapped[int] = mapped_column(default=0)
    save_count: Mapped[int] = mapped_column(default=0)
    contact_count: Mapped[int] = mapped_column(default=0)
    floor_plan_id: Mapped[UUID | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    text: Mapped[str]

    held_at: Mapped[datetime | None]
    approved_price_eur_m2: Mapped[Decimal | None]
    approved_zone_id: Mapped[str | None]
    removal_reason: Mapped[RemovalReason | None]
    removal_note: Mapped[str | None]

    seller: Mapped[User] = relationship(lazy="selectin")
    zone: Mapped[Zone] = relationship(lazy="selectin")
    home: Mapped[Home | None] = relationship()
    price_history: Mapped[list["ListingPrice"]] = relationship(
        order_by=lambda: ListingPrice.id, cascade="all, delete-orphan", passive_deletes=True
    )


IS_ACTIVE = Listing.status == ListingStatus.ACTIVE
IS_HELD = Listing.status == ListingStatus.HELD
IS_OPEN = Listing.status.not_in(CLOSED_STATUSES)
PROJECTED_POINT = func.point(Listing.x_meters, Listing.y_meters)

Index("uq_listings_open_home_id", Listing.home_id, unique=True, postgresql_where=IS_OPEN)
Index("ix_listings_point", PROJECTED_POINT, postgresql_using="gist")
Index("ix_listings_address_tsvector", Listing.address_words, postgresql_using="gin")
Index("ix_listings_active_zone_id", Listing.zone_id, postgresql_where=IS_ACTIVE)
Index("ix_listings_held_at", Listing.held_at, postgresql_where=IS_HELD)
Index(
    "ix_listings_last_price_cut_at",
    Listing.last_price_cut_at,
    postgresql_where=IS_ACTIVE & Listing.last_price_cut_at.is_not(None),
)

# A range on a trailing key rejects an entry before its other columns are read.
_RANGE_COLUMN_NAMES = ("y_meters", "x_meters", "price_eur", "area_m2", "rooms")
_COVERED_COLUMN_NAMES = (
    *("id", "published_at", "zone_id", "bathrooms", "floor", "property_type", "condition"),
    *("energy_class", "lift", "balcony", "terrace", "garden", "cellar", "parking"),
)


def _define_search_index(name: str, *leading_names: str, extra_names: tuple[str, ...] = ()) -> None:
    """Cover the match score and the common filters, so that a search is an index-only scan."""
    key_names = dict.fromkeys([*leading_names, *_RANGE_COLUMN_NAMES])
    covered_names = [*_COVERED_COLUMN_NAMES, *extra_names]
    Index(
        name,
        *(getattr(Listing, key_name) for key_name in key_names),
        postgresql_include=[column for column in covered_names if column not in key_names],
        postgresql_where=IS_ACTIVE,
    )


_define_search_index("ix_listings_search_newest", "published_at", "id")
_define_search_index("ix_listings_search_price", "price_eur", "id")
_define_search_index("ix_listings_search_area", "y_meters", "x_meters", extra_names=("lat", "lng"))


class ListingPrice(Base):
    """A price that buyers saw, from `published_at` until the listing's next row."""

    __tablename__ = "listing_prices"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    listing_id: Mapped[UUID] = mapped_column(ForeignKey(Listing.id, ondelete="CASCADE"), index=True)
    price_eur: Mapped[Decimal]
    published_at: Mapped[datetime]


class ListingRemoval(Base):
    """Refers to the seller only, so that it outlives the removed listing and its home."""

    __tablename__ = "listing_removals"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    seller_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    removed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ListingView(Base):
    """Makes `Listing.view_count` count each viewer once."""

    __tablename__ = "listing_views"

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey(Listing.id, ondelete="CASCADE"), primary_key=True
    )
    viewer_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
