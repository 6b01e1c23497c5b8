"""The state of a paid job. The broker carries only its id."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import User
from soglia.coins.costs import PaidAction
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.homes.models import Home

JOB_TIMEOUT_SECONDS = 120


class JobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class AiJob(Base):
    """Deleted with its home. `revision` increases with each change that the app is sent.

    `file_content` is a column, not a stored file, so that a rollback, a cascade or a killed worker
    cannot orphan an upload.
    """

    __tablename__ = "ai_jobs"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at", "id", postgresql_where=text("NOT is_acknowledged")),
        Index(None, "expires_at", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    home_id: Mapped[UUID] = mapped_column(ForeignKey(Home.id, ondelete="CASCADE"), index=True)
    kind: Mapped[PaidAction]
    cost: Mapped[int]
    idempotency_key: Mapped[str]
    request_digest: Mapped[str]
    request: Mapped[dict[str, Any]] = mapped_column(JSON)
    file_content: Mapped[bytes] = mapped_column(deferred=True)
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    revision: Mapped[int] = mapped_column(default=0)
    progress: Mapped[float] = mapped_column(default=0)
    stage: Mapped[str | None]
    partial_result: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    result: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    error_code: Mapped[str | None]
    is_acknowledged: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
