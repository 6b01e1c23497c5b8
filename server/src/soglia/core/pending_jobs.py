"""The transactional outbox: a job stays in PostgreSQL until a worker has completed it."""

import logging
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from celery.canvas import Signature
from kombu.utils import json
from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Mapped, mapped_column

from soglia.core.clock import get_current_time
from soglia.core.database import Base, db
from soglia.core.settings import get_settings

logger = logging.getLogger(__name__)

MAX_RESUBMISSION_COUNT = 12
RESUBMISSION_BATCH_SIZE = 500


class PendingJob(Base):
    """`arguments` is the JSON of Celery's serializer, which preserves UUIDs."""

    __tablename__ = "pending_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_name: Mapped[str]
    arguments: Mapped[str]
    resubmit_at: Mapped[datetime] = mapped_column(index=True)
    resubmission_count: Mapped[int] = mapped_column(default=0)


def add_pending_job(job: "Signature[Any]", delay_seconds: float) -> PendingJob:
    pending_job = PendingJob(
        id=uuid4(),
        task_name=job.task,
        arguments=json.dumps([job.args, job.kwargs]),
        resubmit_at=_compute_resubmission_time(0) + timedelta(seconds=delay_seconds),
    )
    db.session.add(pending_job)
    return pending_job


def lock_pending_job(job_id: UUID) -> bool:
    """Return False if the job is complete, or another worker holds its lock."""
    return db.session.scalar(_select_unlocked_ids(PendingJob.id == job_id)) is not None


def delete_pending_job(job_id: UUID) -> None:
    _delete_unlocked_jobs(PendingJob.id == job_id)


def delete_jobs_with_argument(argument: UUID | str) -> None:
    _delete_unlocked_jobs(PendingJob.arguments.contains(json.dumps(argument), autoescape=True))


def claim_overdue_jobs() -> list[PendingJob]:
    """Return the jobs to resubmit, and postpone their next resubmission exponentially."""
    statement = (
        select(PendingJob)
        .where(PendingJob.resubmit_at <= get_current_time())
        .order_by(PendingJob.resubmit_at)
        .limit(RESUBMISSION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    jobs = []
    for job in db.session.scalars(statement).all():
        if job.resubmission_count >= MAX_RESUBMISSION_COUNT:
            logger.error("Dropped %s after %d resubmissions", job.task_name, job.resubmission_count)
            db.session.delete(job)
            continue
        job.resubmission_count += 1
        job.resubmit_at = _compute_resubmission_time(job.resubmission_count)
        jobs.append(job)
    return jobs


def _delete_unlocked_jobs(condition: ColumnElement[bool]) -> None:
    """A locked row is left to the worker that holds it: waiting could deadlock."""
    db.session.execute(delete(PendingJob).where(PendingJob.id.in_(_select_unlocked_ids(condition))))


def _select_unlocked_ids(condition: ColumnElement[bool]) -> Select[UUID]:
    return select(PendingJob.id).where(condition).with_for_update(skip_locked=True)


def _compute_resubmission_time(resubmission_count: int) -> datetime:
    delay_seconds = get_settings().job_resubmission_seconds * 2**resubmission_count
    return get_current_time() + timedelta(seconds=delay_seconds)
