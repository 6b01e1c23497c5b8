"""Visits. The row lock of a visit's thread guards it."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, ForeignKey, Index, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.chats.models import ChatParticipant, ChatThread
from soglia.core.clock import get_current_time
from soglia.core.database import Base

VISIT_DURATION = timedelta(minutes=30)


class VisitStatus(StrEnum):
    """With time, a proposed visit becomes `expired` and a confirmed one `completed`."""

    PROPOSED = auto()
    CONFIRMED = auto()
    RESCHEDULED = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    COMPLETED = auto()


_STATUS_AFTER_DEADLINE = {
    VisitStatus.PROPOSED: VisitStatus.EXPIRED,
    VisitStatus.CONFIRMED: VisitStatus.COMPLETED,
}
OPEN_STATUSES = tuple(_STATUS_AFTER_DEADLINE)


class Visit(Base):
    """The proposer chooses `id`. `proposed_times` never changes: rescheduling inserts a new row.

    `open_until` is the last proposed time, and after a confirmation the end of the visit.
    """

    __tablename__ = "visits"
    __table_args__ = (Index(None, "thread_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey(ChatThread.id, ondelete="CASCADE"))
    proposer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    stored_status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.PROPOSED)
    proposed_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    starts_at: Mapped[datetime | None]
    open_until: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def status(self) -> VisitStatus:
        if self.open_until > get_current_time():
            return self.stored_status
        return _STATUS_AFTER_DEADLINE.get(self.stored_status, self.stored_status)

    @property
    def ends_at(self) -> datetime | None:
        return self.open_until if self.starts_at else None


def build_open_condition() -> ColumnElement[bool]:
    return Visit.stored_status.in_(OPEN_STATUSES) & (Visit.open_until > get_current_time())


def build_participant_condition(*user_ids: UUID) -> ColumnElement[bool]:
    """Match the visits in which any of `user_ids` is the buyer or the seller."""
    thread_ids = select(ChatParticipant.thread_id).where(ChatParticipant.user_id.in_(user_ids))
    return Visit.thread_id.in_(thread_ids)
