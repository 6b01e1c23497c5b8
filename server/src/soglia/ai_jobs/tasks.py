"""The Celery tasks that run jobs and record timeouts."""

import logging
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from celery.schedules import crontab

from soglia.ai_jobs import transitions
from soglia.ai_jobs.handlers import JOB_DEFINITIONS, JobContext, JobFailedError
from soglia.ai_jobs.models import JOB_TIMEOUT_SECONDS
from soglia.core.database import commit_transaction, db, roll_back_transaction
from soglia.core.jobs import celery
from soglia.homes.models import Home

logger = logging.getLogger(__name__)


@celery.task(soft_time_limit=JOB_TIMEOUT_SECONDS, time_limit=JOB_TIMEOUT_SECONDS + 10)
def run_ai_job(job_id: UUID) -> None:
    """Run a job at most once: a redelivered message finds it already claimed."""
    claim = transitions.claim_job(job_id)
    if claim is None:
        return
    job, file_content = claim
    home = db.session.get_one(Home, job.home_id)
    commit_transaction()
    try:
        definition = JOB_DEFINITIONS[job.kind]
        request = definition.request_schema.model_validate(job.request)
        context = JobContext(job_id, home, request, file_content)
        result = definition.handler(context)
        context.lock_home()
        transitions.complete_job(job_id, job.user_id, result)
        commit_transaction()
    except JobFailedError as error:
        _abort_job(job_id, error.code)
    except SoftTimeLimitExceeded:
        _abort_job(job_id, transitions.TIMEOUT_ERROR_CODE)
    except Exception:
        logger.exception("Job %s failed", job_id)
        _abort_job(job_id, transitions.ENGINE_ERROR_CODE)


def _abort_job(job_id: UUID, error_code: str) -> None:
    roll_back_transaction()
    transitions.fail_job(job_id, error_code)


@celery.task
def fail_overdue_jobs() -> None:
    transitions.fail_overdue_jobs()


def schedule_timeout_check() -> None:
    celery.add_periodic_task(crontab(), fail_overdue_jobs.s(), expires=60)
