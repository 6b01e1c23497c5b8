"""The ledger and the coins that unfinished jobs hold."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base


class CoinReason(StrEnum):
    """Three kinds of credit, then one debit per `PaidAction`."""

    WELCOME = auto()
    GRANT = auto()
    PURCHASE = auto()
    APPRAISAL = auto()
    BILL = auto()
    RENOVATION = auto()
    LISTING = auto()


class CoinTransaction(Base):
    """An append-only ledger row. A user's deltas sum to `User.coin_balance`."""

    __tablename__ = "coin_transactions"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    delta: Mapped[int]
    reason: Mapped[CoinReason]
    balance_after: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CoinReservation(Base):
    """Counts only until `expires_at`, so releasing it on a timeout needs no running process."""

    __tablename__ = "coin_reservations"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("ai_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    coin_count: Mapped[int]
    expires_at: Mapped[datetime]
