"""The state changes of a job. Rows are locked in the order home, wallet, job."""

from uuid import UUID

from sqlalchemy import select

from soglia.ai_jobs.models import AiJob, JobStatus
from soglia.ai_jobs.schemas import AiJobResponse
from soglia.coins.ledger import lock_wallet
from soglia.coins.reservations import debit_reservation, release_reservation
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.realtime import emit_user_event, invalidate_user_caches
from soglia.core.schemas import ResponseSchema

TIMEOUT_ERROR_CODE = "timeout"
ENGINE_ERROR_CODE = "engine_error"


class JobFailedError(Exception):
    """Ends a job without a charge. `code` becomes its `errorCode`, which the app translates."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def claim_job(job_id: UUID) -> tuple[AiJob, bytes] | None:
    """Mark a queued job as running, and return it with its file, which is erased from the row.

    Return None if the job is already claimed, overdue or deleted.
    """
    job = _lock_current_job(job_id, JobStatus.QUEUED)
    if job is None:
        return None
    file_content, job.file_content = job.file_content, b""
    job.status = JobStatus.RUNNING
    _publish_change(job)
    return job, file_content


def record_progress(
    job_id: UUID, fraction: float, stage: str, partial_result: ResponseSchema | None
) -> None:
    job = _lock_running_job(job_id)
    job.progress = fraction
    job.stage = stage
    if partial_result is not None:
        job.partial_result = partial_result.model_dump(mode="json")
    _publish_change(job)


def complete_job(job_id: UUID, user_id: UUID, result: ResponseSchema) -> None:
    """Store `result` and debit its cost in the current transaction."""
    # With the wallet locked, no request can reserve these coins after the deadline check.
    lock_wallet(user_id)
    job = _lock_running_job(job_id)
    debit_reservation(job.id, job.kind)
    job.result = result.model_dump(mode="json")
    job.progress = 1
    _finish_job(job, JobStatus.SUCCEEDED)


def fail_job(job_id: UUID, error_code: str) -> None:
    """Release the reservation. A finished or deleted job is left as it is."""
    job = _lock_job(job_id)
    if job is None or job.finished_at is not None:
        return
    release_reservation(job.id)
    job.error_code = error_code
    job.file_content = b""
    job.partial_result = None
    _finish_job(job, JobStatus.FAILED)


def fail_overdue_jobs(user_id: UUID | None = None) -> None:
    """Record the timeout of the overdue jobs of `user_id`, or of every user."""
    statement = select(AiJob.id).where(
        AiJob.finished_at.is_(None), AiJob.expires_at <= get_current_time()
    )
    if user_id is not None:
        statement = statement.where(AiJob.user_id == user_id)
    for job_id in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        fail_job(job_id, TIMEOUT_ERROR_CODE)


def _lock_job(job_id: UUID) -> AiJob | None:
    return db.session.get(AiJob, job_id, with_for_update=True, populate_existing=True)


def _lock_current_job(job_id: UUID, expected_status: JobStatus) -> AiJob | None:
    job = _lock_job(job_id)
    if job is None or job.status is not expected_status or job.expires_at <= get_current_time():
        return None
    return job


def _lock_running_job(job_id: UUID) -> AiJob:
    job = _lock_current_job(job_id, JobStatus.RUNNING)
    if job is None:
        raise JobFailedError(TIMEOUT_ERROR_CODE)
    return job


def _finish_job(job: AiJob, status: JobStatus) -> None:
    job.status = status
    job.finished_at = get_current_time()
    _publish_change(job)
    invalidate_user_caches([job.user_id], "ai_jobs")


def _publish_change(job: AiJob) -> None:
    job.revision += 1
    emit_user_event([job.user_id], "aiJob", AiJobResponse.from_job(job).model_dump(mode="json"))
