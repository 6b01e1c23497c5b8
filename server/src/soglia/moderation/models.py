"""Reports and the audit log."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.alerts.decision_codes import DecisionReason, ModerationAction
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.listings.models import Listing
from soglia.passports.models import ImageKind


class ReportKind(StrEnum):
    MESSAGE = auto()
    USER = auto()
    LISTING = auto()


class ReportReason(StrEnum):
    SCAM = auto()
    MISLEADING = auto()
    NOT_FOR_SALE = auto()
    AGENCY = auto()
    HARASSMENT = auto()
    SPAM = auto()
    IMPERSONATION = auto()
    OTHER = auto()


class Report(Base):
    """`target_id` is a record of `kind`, and the subject is the user responsible for it.

    `snapshot` is a `ReportSnapshot`. It is the subject's data, so it is deleted with their account.
    """

    __tablename__ = "reports"
    __table_args__ = (Index(None, "reporter_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    subject_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[ReportKind]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    snapshot: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id)
    subject: Mapped[User] = relationship(foreign_keys=subject_id)
    listing: Mapped[Listing | None] = relationship(
        primaryjoin="and_(foreign(Report.target_id) == Listing.id, Report.kind == 'listing')",
        viewonly=True,
    )


IS_UNDECIDED = Report.decided_at.is_(None)

Index(
    "uq_reports_undecided",
    Report.target_id,
    Report.kind,
    Report.reporter_id,
    unique=True,
    postgresql_where=IS_UNDECIDED,
)
Index("ix_reports_queue", Report.created_at, postgresql_where=IS_UNDECIDED)
Index(
    "ix_users_suspensions",
    User.suspended_at,
    User.id,
    postgresql_where=User.suspended_at.is_not(None),
)


class AuditEntry(Base):
    """Append-only, except that account deletion clears user ids, `case_id` and `note`.

    `case_id` is the submission, listing or report that was acted on; null for a lifted suspension.
    """

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    case_id: Mapped[UUID | None]
    action: Mapped[ModerationAction]
    reason: Mapped[DecisionReason | None]
    note: Mapped[str | None]
    image_kind: Mapped[ImageKind | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    moderator: Mapped[User | None] = relationship(foreign_keys=moderator_id, lazy="joined")
    subject: Mapped[User | None] = relationship(foreign_keys=subject_id, lazy="joined")
