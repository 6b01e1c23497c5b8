"""A user's alerts."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.homes.models import Home


class AlertKind(StrEnum):
    VALUE = auto()


class Alert(Base):
    """`kind` selects the schema of `payload`. An alert with a `home_id` is deleted with it."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    home_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Home.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[AlertKind]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
