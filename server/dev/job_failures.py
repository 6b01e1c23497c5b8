"""`POST /dev/ai/fail-next-job`: makes the caller's next paid job end with `engine_error`."""

from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any
from uuid import UUID

from celery.canvas import Signature
from flask import Blueprint
from flask_jwt_extended import verify_jwt_in_request

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs.tasks import run_ai_job
from soglia.ai_jobs.transitions import ENGINE_ERROR_CODE, fail_job
from soglia.core.jobs import JobQueue, celery


@celery.task
def simulate_engine_error(job_id: UUID) -> None:
    fail_job(job_id, ENGINE_ERROR_CODE)


@dataclass(frozen=True)
class FailureInjectingJobQueue:
    """Replaces the next paid job of each of `failing_user_ids`, and forwards every other task."""

    job_queue: JobQueue
    failing_user_ids: set[UUID] = field(default_factory=set)

    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        if job.task == run_ai_job.name and get_authenticated_user().id in self.failing_user_ids:
            self.failing_user_ids.discard(get_authenticated_user().id)
            job = simulate_engine_error.s(*job.args).set(**job.options)
        self.job_queue.submit_job(job, delay_seconds)


def create_blueprint(job_queue: FailureInjectingJobQueue) -> Blueprint:
    blueprint = Blueprint("dev_job_failures", __name__)

    @blueprint.post("/dev/ai/fail-next-job")
    def fail_next_job() -> tuple[str, HTTPStatus]:
        verify_jwt_in_request()
        job_queue.failing_user_ids.add(get_authenticated_user().id)
        return "", HTTPStatus.NO_CONTENT

    return blueprint
