"""Celery tasks and the queue that runs them."""

from functools import partial
from typing import Any, ClassVar, Protocol, cast

from celery import Celery, Task
from celery.canvas import Signature
from flask import Flask, current_app

from soglia.core.database import commit_transaction, run_after_commit

REDELIVERY_TIMEOUT_SECONDS = 30 * 60


# celery-types declares Task as generic, but the class is not subscriptable at run time.
class TransactionalTask(Task):  # type: ignore[type-arg]
    """Runs in an application context, and commits when the task returns."""

    flask_app: ClassVar[Flask]

    def __call__(self, *args: object, **kwargs: object) -> None:
        with self.flask_app.app_context():
            self.run(*args, **kwargs)
            commit_transaction()


celery = Celery("soglia", task_cls=TransactionalTask)


class JobQueue(Protocol):
    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None: ...


class CeleryJobQueue:
    def submit_job(self, job: "Signature[Any]", delay_seconds: float) -> None:
        job.apply_async(countdown=delay_seconds)


def configure_jobs(app: Flask, redis_url: str | None) -> None:
    TransactionalTask.flask_app = app
    celery.conf.update(
        broker_url=redis_url,
        broker_transport_options={"visibility_timeout": REDELIVERY_TIMEOUT_SECONDS},
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        timezone="Europe/Rome",
        worker_prefetch_multiplier=1,
    )


def enqueue_job(job: "Signature[Any]", delay_seconds: float = 0) -> None:
    """Submit `job`, built with `task.s(...)`, after the current transaction commits."""
    job_queue = cast(JobQueue, current_app.extensions["services"].job_queue)
    run_after_commit(partial(job_queue.submit_job, job, delay_seconds))
