"""Homes and their recorded valuations."""

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from soglia.accounts.models import User
from soglia.cities.models import Zone
from soglia.cities.semesters import Semester
from soglia.core.clock import get_current_date, get_current_time
from soglia.core.database import Base
from soglia.homes.appraisal_models import AppraisalRecord
from soglia.homes.mortgage_models import Mortgage
from soglia.photos.models import Photo
from soglia.valuation.estimate import Factor, ValuationSource, multiply_deltas, round_to_euro
from soglia.valuation.features import (
    Condition,
    EnergyClass,
    HomeFeatures,
    PropertyType,
    read_features,
)


class CadastralCategory(StrEnum):
    """The residential categories of the Italian cadastre; A/10 is offices."""

    A1 = "A/1"
    A2 = "A/2"
    A3 = "A/3"
    A4 = "A/4"
    A5 = "A/5"
    A6 = "A/6"
    A7 = "A/7"
    A8 = "A/8"
    A9 = "A/9"
    A11 = "A/11"


class Home(Base):
    """A null feature is unknown. `energy_performance_index` is EPgl,nren in kWh/m² a year.

    `is_sold_by_deed` means that a buyer confirmed the sale, so the owner cannot undo it.
    """

    __tablename__ = "homes"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        Index(None, "owner_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    zone_id: Mapped[str | None] = mapped_column(ForeignKey(Zone.id), index=True)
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
    purchase_price_eur: Mapped[Decimal | None]
    purchase_date: Mapped[datetime.date | None]
    cadastral_income_eur: Mapped[Decimal | None]
    cadastral_category: Mapped[CadastralCategory | None]
    is_main_residence: Mapped[bool | None]
    ownership_share_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    has_no_mortgage: Mapped[bool] = mapped_column(default=False, server_default="false")
    sold_on: Mapped[datetime.date | None]
    sold_price_eur: Mapped[Decimal | None]
    is_sold_by_deed: Mapped[bool] = mapped_column(default=False, server_default="false")
    cover_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey(Photo.id), unique=True)
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    zone: Mapped[Zone | None] = relationship()
    mortgage: Mapped[Mortgage | None] = relationship(cascade="all, delete-orphan")
    current_valuations: Mapped[list["Valuation"]] = relationship(
        primaryjoin=lambda: (Valuation.home_id == Home.id) & ~Valuation.is_outdated,
        order_by=lambda: Valuation.sequence_number,
        viewonly=True,
    )

    @property
    def valuation(self) -> "Valuation | None":
        return self.current_valuations[-1] if self.current_valuations else None

    @property
    def features(self) -> HomeFeatures:
        return read_features(self)


IS_UNSOLD = Home.sold_on.is_(None)


class Valuation(Base):
    """A valuation becomes outdated when its home's location or features change.

    Value alerts compare with the latest `is_alert_baseline` valuation. Only the daily check writes
    false, so an owner's edit or appraisal resets the baseline. Only a paid valuation has an
    `appraisal` and asking prices.
    """

    __tablename__ = "valuations"
    __table_args__ = (Index(None, "home_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id, ondelete="CASCADE"))
    value: Mapped[Decimal]
    low: Mapped[Decimal]
    high: Mapped[Decimal]
    factors: Mapped[list[Factor]] = mapped_column(JSONB)
    factor_product: Mapped[Decimal] = mapped_column(Numeric)
    source: Mapped[ValuationSource]
    date: Mapped[datetime.date] = mapped_column(default=get_current_date)
    area_m2: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    zone_eur_m2: Mapped[Decimal]
    semester: Mapped[Semester]
    model_version: Mapped[str]
    is_outdated: Mapped[bool] = mapped_column(default=False)
    is_alert_baseline: Mapped[bool] = mapped_column(default=True)
    asking_price: Mapped[Decimal | None]
    asking_price_low: Mapped[Decimal | None]
    asking_price_high: Mapped[Decimal | None]
    appraisal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(AppraisalRecord.id, ondelete="CASCADE"), index=True
    )

    appraisal: Mapped[AppraisalRecord | None] = relationship(lazy="joined")

    @validates("factors")
    def _set_factor_product(self, _key: str, factors: list[Factor]) -> list[Factor]:
        """The daily check needs the product in SQL, which has no exact aggregate for it."""
        self.factor_product = multiply_deltas(factor["delta_pct"] for factor in factors)
        return factors

    @property
    def base_value(self) -> Decimal:
        return round_to_euro(self.area_m2 * self.zone_eur_m2)
