"""The schemas that every `/ai/*` route shares."""

from datetime import datetime
from typing import Any, Generic, Self, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field

from soglia.ai_jobs.models import AiJob, JobStatus
from soglia.coins.costs import PaidAction
from soglia.core.pagination import PageResponse
from soglia.core.schemas import RequestSchema, ResponseSchema, UploadedFile

ResultT = TypeVar("ResultT")
PartialResultT = TypeVar("PartialResultT")


class JobHeaders(BaseModel):
    idempotency_key: str = Field(alias="Idempotency-Key", pattern=r"^[ -~]+$", max_length=200)


class JobRequest(RequestSchema):
    """`expectedCost` is the cost that the user confirmed."""

    home_id: UUID
    expected_cost: int


class FileJobRequest(JobRequest):
    file: UploadedFile


class JobResponse(ResponseSchema, Generic[ResultT, PartialResultT]):
    """Subclass it per kind of job, so that the schema has a name and typed results."""

    id: UUID
    kind: PaidAction
    home_id: UUID
    status: JobStatus
    cost: int
    revision: int
    progress: float
    stage: str | None
    partial_result: PartialResultT | None
    result: ResultT | None
    error_code: str | None
    is_acknowledged: bool
    created_at: datetime
    expires_at: datetime

    @classmethod
    def from_job(cls, job: AiJob) -> Self:
        """Results are stored as they are sent, so their keys are camelCase aliases."""
        return cls.model_validate(job, by_alias=True, by_name=True)


class AiJobResponse(JobResponse[dict[str, Any], dict[str, Any]]):
    """A job of any kind. The route that starts it documents `result` and `partialResult`."""


class AiJobPage(PageResponse[AiJobResponse]):
    pass
