"""A home's mortgage and its dated events: rate changes and prepayments."""

import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.core.database import Base


class PrepaymentKeeps(StrEnum):
    """What a prepayment leaves unchanged; the other of the two decreases."""

    TERM = auto()
    PAYMENT = auto()


class MortgageEvent(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    home_id: Mapped[UUID] = mapped_column(
        ForeignKey("mortgages.home_id", ondelete="CASCADE"), index=True
    )
    date: Mapped[datetime.date]


class RateChange(MortgageEvent):
    __tablename__ = "mortgage_rate_changes"

    annual_rate_pct: Mapped[Decimal] = mapped_column(Numeric(6, 4))


class Prepayment(MortgageEvent):
    __tablename__ = "mortgage_prepayments"

    amount: Mapped[Decimal]
    keeps: Mapped[PrepaymentKeeps]


class Mortgage(Base):
    __tablename__ = "mortgages"

    home_id: Mapped[UUID] = mapped_column(
        ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
    )
    principal: Mapped[Decimal]
    annual_rate_pct: Mapped[Decimal] = mapped_column(Numeric(6, 4))
    term_months: Mapped[int]
    start_date: Mapped[datetime.date]

    rate_changes: Mapped[list[RateChange]] = relationship(
        cascade="all, delete-orphan", order_by=(RateChange.date, RateChange.id)
    )
    prepayments: Mapped[list[Prepayment]] = relationship(
        cascade="all, delete-orphan", order_by=(Prepayment.date, Prepayment.id)
    )
