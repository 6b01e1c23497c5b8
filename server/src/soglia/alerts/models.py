"""A user's alerts."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.homes.models import Home
from soglia.listings.models import Listing


class AlertKind(StrEnum):
    VALUE = auto()
    SEARCH = auto()
    BARGAIN = auto()
    FAVOURITE = auto()
    DECISION = auto()


class Alert(Base):
    """`kind` selects the schema of `payload`. An alert is deleted with its home or listing."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    home_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Home.id, ondelete="CASCADE"), index=True
    )
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey(Listing.id, ondelete="CASCADE"))
    price_eur: Mapped[Decimal | None]
    kind: Mapped[AlertKind]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    listing: Mapped[Listing | None] = relationship(lazy="selectin")


Index(
    "uq_alerts_listing_id_user_id_price_eur",
    Alert.listing_id,
    Alert.user_id,
    Alert.price_eur,
    unique=True,
    postgresql_where=Alert.listing_id.is_not(None),
)
