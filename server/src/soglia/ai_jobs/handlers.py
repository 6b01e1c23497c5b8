"""What a domain supplies for its kind of job, and what its handler receives."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from soglia.ai_jobs.schemas import JobRequest
from soglia.ai_jobs.transitions import JobFailedError, record_progress
from soglia.coins.costs import PaidAction
from soglia.core.database import commit_transaction, db
from soglia.core.schemas import ResponseSchema
from soglia.homes.models import Home

__all__ = ["JobContext", "JobDefinition", "JobFailedError", "RequestT", "define_job"]

RequestT = TypeVar("RequestT", bound=JobRequest)


@dataclass(frozen=True)
class JobContext(Generic[RequestT]):
    """`file_content` is empty unless the job was started with a `FileJobRequest`."""

    job_id: UUID
    home: Home
    request: RequestT
    file_content: bytes = field(repr=False)

    def report_progress(
        self, fraction: float, stage: str, partial_result: ResponseSchema | None = None
    ) -> None:
        """Persist and emit progress at once. Raises `JobFailedError` if the job has ended."""
        # A new application context has its own session, so the handler's writes stay uncommitted.
        with current_app.app_context():
            record_progress(self.job_id, fraction, stage, partial_result)
            commit_transaction()

    def lock_home(self) -> Home:
        """Reload `home` in place under a row lock. Call this before writing the home's rows."""
        statement = select(Home).filter_by(id=self.request.home_id).with_for_update()
        home = db.session.scalar(statement.execution_options(populate_existing=True))
        if home is None:
            raise JobFailedError("home_deleted")
        return home


@dataclass(frozen=True)
class JobDefinition(Generic[RequestT]):
    kind: PaidAction
    request_schema: type[RequestT]
    handler: Callable[[JobContext[RequestT]], ResponseSchema]
    precheck: Callable[[Home, RequestT], object] | None


JOB_DEFINITIONS: dict[PaidAction, JobDefinition[Any]] = {}


def define_job(
    kind: PaidAction,
    request_schema: type[RequestT],
    handler: Callable[[JobContext[RequestT]], ResponseSchema],
    *,
    precheck: Callable[[Home, RequestT], object] | None = None,
) -> JobDefinition[RequestT]:
    """Register the job of `kind`.

    `precheck` runs in the HTTP request and refuses it by raising `ApiError`. `handler` runs in a
    worker and never commits: its rows, its result and the debit share one transaction.
    """
    definition = JobDefinition(kind, request_schema, handler, precheck)
    JOB_DEFINITIONS[kind] = definition
    return definition
