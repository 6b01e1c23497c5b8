"""Celery tasks and the queue that runs them."""

from functools import partial
from typing import Any, ClassVar, Protocol, cast
from uuid import UUID

from celery import Celery, Task
from celery.canvas import Signature
from flask import Flask, current_app
from kombu.utils import json

from soglia.core import pending_jobs
from soglia.core.database import commit_transaction, run_after_commit
from soglia.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
PENDING_JOB_HEADER = "pending_job_id"


# celery-types declares Task as generic, but the class is not subscriptable at run time.
class TransactionalTask(Task):  # type: ignore[type-arg]
    """Runs in an application context, and commits when the task returns.

    A job from `enqueue_job` can be delivered more than once, and is skipped once it is complete.
    """

    flask_app: ClassVar[Flask]

    def __call__(self, *args: object, **kwargs: object) -> None:
        header = (self.request.headers or {}).get(PENDING_JOB_HEADER)
        job_id = UUID(header) if header else None
        with self.flask_app.app_context():
            if job_id and not pending_jobs.lock_pending_job(job_id):
                return
            self.run(*args, **kwargs)
            if job_id:
                pending_jobs.delete_pending_job(job_id)
            commit_transaction()


celery = Celery("soglia", task_cls=TransactionalTask)


class JobQueue(Protocol):
    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None: ...


class CeleryJobQueue:
    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        """Fail at once if the broker is down: `resubmit_overdue_jobs` retries."""
        with celery.producer_or_acquire() as producer:
            producer.connection.ensure_connection(max_retries=0)
            job.apply_async(countdown=delay_seconds, producer=producer, retry=False)


def configure_jobs(app: Flask, settings: Settings) -> None:
    TransactionalTask.flask_app = app
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            # `pending_jobs` redelivers instead. With emulation, a worker of Celery 5.7.0 exits
            # with an AttributeError if it loses Redis while it holds an unacknowledged message.
            "ack_emulation": False,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        timezone="Europe/Rome",
        worker_prefetch_multiplier=1,
    )
    interval_seconds = settings.job_resubmission_seconds
    celery.add_periodic_task(interval_seconds, resubmit_overdue_jobs.s(), expires=interval_seconds)


def enqueue_job(job: "Signature[Any]", delay_seconds: float = 0) -> None:
    """Store `job`, built with `task.s(...)`, in the current transaction, and then submit it."""
    _submit_after_commit(job, pending_jobs.add_pending_job(job, delay_seconds).id, delay_seconds)


@celery.task
def resubmit_overdue_jobs() -> None:
    """Recover the jobs that were lost with a process or the broker, or that raised."""
    for pending_job in pending_jobs.claim_overdue_jobs():
        args, kwargs = json.loads(pending_job.arguments)
        job = celery.signature(pending_job.task_name, args=args, kwargs=kwargs)
        _submit_after_commit(job, pending_job.id, 0)


def _submit_after_commit(job: "Signature[Any]", job_id: UUID, delay_seconds: float) -> None:
    job.set(headers={PENDING_JOB_HEADER: str(job_id)})
    job_queue = cast(JobQueue, current_app.extensions["services"].job_queue)
    run_after_commit(partial(job_queue.submit_job, job, delay_seconds))
