"""Favourites, saved searches and the scanner's outbox."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.listings.models import Listing


class Favourite(Base):
    __tablename__ = "favourites"
    __table_args__ = (Index(None, "user_id", "created_at", "listing_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey(Listing.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    note: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    listing: Mapped[Listing] = relationship(lazy="selectin")


class SavedSearch(Base):
    """`filters` is the user's `SearchFilters`, and `filter_values` their encoding for SQL.

    `drawn_bounds`, if set, lets the scanner skip `filter_values`.
    """

    __tablename__ = "saved_searches"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    name: Mapped[str]
    alert: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    drawn_bounds: Mapped[list[float] | None] = mapped_column(ARRAY(Double), deferred=True)
    filter_values: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    filters: Mapped[dict[str, Any]] = mapped_column(JSONB)


class PendingScan(Base):
    """A change of a listing that awaits its scan. One scan consumes all of the listing's rows."""

    __tablename__ = "pending_scans"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    listing_id: Mapped[UUID] = mapped_column(ForeignKey(Listing.id, ondelete="CASCADE"), index=True)
    is_price_cut: Mapped[bool]
