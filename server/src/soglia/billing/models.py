"""The store transactions that have been credited."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class Purchase(Base):
    """Outlives its account, so that a new account cannot redeem the same receipt."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    coin_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
