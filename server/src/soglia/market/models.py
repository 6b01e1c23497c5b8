"""The buyer's match profile."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Double, ForeignKey, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.core.database import Base


class MatchProfile(Base):
    """A null or empty criterion is unset; at least one is set.

    `drawn_area` is the GeoJSON that the user drew, and `polygons` its `encode_stroke` result.
    `drawn_bounds`, if set, lets the scanner skip `polygons`.
    """

    __tablename__ = "match_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    budget_max: Mapped[Decimal | None]
    min_area_m2: Mapped[Decimal | None] = mapped_column(Numeric(6, 2))
    zone_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    drawn_area: Mapped[dict[str, Any] | None] = mapped_column(JSONB, deferred=True)
    polygons: Mapped[list[str]] = mapped_column(ARRAY(Text))
    drawn_bounds: Mapped[list[float] | None] = mapped_column(ARRAY(Double))
    needs: Mapped[list[str]] = mapped_column(ARRAY(Text))
