"""Cities, their OMI zones and the zones' quotations."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.cities.semesters import Semester
from soglia.core.clock import get_current_time
from soglia.core.database import Base

CITY_DATA_TABLE_OPTIONS = {"info": {"is_city_data": True}}
"""Marks a table that only a city import writes."""


class City(Base):
    """`id` is the cadastral code (`H501`). Each import sets a new `revision`."""

    __tablename__ = "cities"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    local_name: Mapped[str]
    semester: Mapped[Semester]
    center_lat: Mapped[float]
    center_lng: Mapped[float]
    bounds: Mapped[dict[str, float]] = mapped_column(JSONB)
    map_attribution: Mapped[str | None]
    has_approximate_outlines: Mapped[bool] = mapped_column(default=False)
    source_digest: Mapped[str]
    revision: Mapped[UUID] = mapped_column(default=uuid4)


class Zone(Base):
    """An OMI zone (`H501-B31`) with the figures of `semester`, null where OMI gives none.

    `outline_wkb` is the exact outline, for lookups; `simplified_outline` is GeoJSON, for maps.
    A zone that OMI no longer publishes is retired: its row and last figures stay for the records
    that refer to it, and lookups and lists skip it.
    """

    __tablename__ = "zones"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    id: Mapped[str] = mapped_column(primary_key=True)
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id), index=True)
    code: Mapped[str]
    name: Mapped[str]
    description: Mapped[str | None]
    outline_wkb: Mapped[bytes] = mapped_column(deferred=True)
    simplified_outline: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    center_lat: Mapped[float]
    center_lng: Mapped[float]
    semester: Mapped[Semester]
    min_eur_m2: Mapped[Decimal | None]
    max_eur_m2: Mapped[Decimal | None]
    median_eur_m2: Mapped[Decimal | None]
    monthly_rent_eur_m2: Mapped[Decimal | None]
    growth_12m_pct: Mapped[float | None]
    is_retired: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    city: Mapped[City] = relationship(lazy="joined", innerjoin=True)

    @property
    def city_name(self) -> str:
        return self.city.name


class Quotation(Base):
    """The midpoint of a zone's residential price range in one semester."""

    __tablename__ = "quotations"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    zone_id: Mapped[str] = mapped_column(ForeignKey(Zone.id, ondelete="CASCADE"), primary_key=True)
    semester: Mapped[Semester] = mapped_column(primary_key=True)
    median_eur_m2: Mapped[Decimal]


HAS_CURRENT_PRICE = ~Zone.is_retired & Zone.median_eur_m2.is_not(None)
