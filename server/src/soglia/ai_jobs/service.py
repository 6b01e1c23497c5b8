"""Starting, reading and acknowledging a user's jobs."""

import json
from datetime import timedelta
from hashlib import sha256
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from soglia.ai_jobs.handlers import JobDefinition, RequestT
from soglia.ai_jobs.models import JOB_TIMEOUT_SECONDS, AiJob
from soglia.ai_jobs.schemas import FileJobRequest, JobHeaders
from soglia.ai_jobs.tasks import run_ai_job
from soglia.ai_jobs.transitions import fail_overdue_jobs
from soglia.coins.costs import COSTS, PaidAction
from soglia.coins.ledger import lock_wallet
from soglia.coins.reservations import reserve_coins
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.core.jobs import enqueue_job
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.service import lock_owned_home


def start_job(
    definition: JobDefinition[RequestT], user_id: UUID, headers: JobHeaders, request: RequestT
) -> AiJob:
    """Reserve the cost and queue the job. A replayed request returns the job that it started."""
    file_content = request.file.read() if isinstance(request, FileJobRequest) else b""
    request_fields = request.model_dump(mode="json", exclude={"file"})
    request_digest = _compute_digest(definition.kind, request_fields, file_content)

    home = lock_owned_home(user_id, request.home_id)
    lock_wallet(user_id)
    if replayed_job := _find_replayed_job(user_id, headers.idempotency_key, request_digest):
        return replayed_job
    cost = COSTS[definition.kind]
    if request.expected_cost != cost:
        message = f"expectedCost is {request.expected_cost}, but the cost is {cost}"
        raise ApiError(HTTPStatus.CONFLICT, "cost_changed", message)
    if definition.precheck is not None:
        definition.precheck(home, request)

    job = AiJob(
        user_id=user_id,
        home_id=home.id,
        kind=definition.kind,
        cost=cost,
        idempotency_key=headers.idempotency_key,
        request_digest=request_digest,
        request=request_fields,
        file_content=file_content,
        expires_at=get_current_time() + timedelta(seconds=JOB_TIMEOUT_SECONDS),
    )
    db.session.add(job)
    db.session.flush()
    reserve_coins(user_id, job.id, cost, job.expires_at)
    invalidate_user_caches([user_id], "ai_jobs")
    enqueue_job(run_ai_job.s(job.id))
    return job


def get_job(user_id: UUID, job_id: UUID) -> AiJob:
    fail_overdue_jobs(user_id)
    job = db.session.get(AiJob, job_id)
    if job is None or job.user_id != user_id:
        raise NotFoundError("Job", job_id)
    return job


def list_unacknowledged_jobs(user_id: UUID, query: PageQuery) -> Page[AiJob]:
    fail_overdue_jobs(user_id)
    statement = select(AiJob).where(AiJob.user_id == user_id, ~AiJob.is_acknowledged)
    return fetch_page(statement, query, [AiJob.created_at, AiJob.id], descending=True)


def acknowledge_job(job: AiJob) -> None:
    if job.finished_at is None:
        raise ApiError(HTTPStatus.CONFLICT, "job_unfinished", f"Job {job.id} is {job.status}")
    job.is_acknowledged = True
    job.revision += 1
    invalidate_user_caches([job.user_id], "ai_jobs")


def _compute_digest(kind: PaidAction, fields: dict[str, object], file_content: bytes) -> str:
    return sha256(json.dumps([kind, fields], sort_keys=True).encode() + file_content).hexdigest()


def _find_replayed_job(user_id: UUID, idempotency_key: str, request_digest: str) -> AiJob | None:
    statement = select(AiJob).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    job = db.session.scalar(statement)
    if job is None:
        return None
    if job.request_digest != request_digest:
        message = "The Idempotency-Key was used for a different request"
        raise ApiError(HTTPStatus.CONFLICT, "idempotency_key_reused", message)
    return get_job(user_id, job.id)
