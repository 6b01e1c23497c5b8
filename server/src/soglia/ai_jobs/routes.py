"""HTTP routes that follow a job. Each domain has the route that starts its own kind."""

from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs import service
from soglia.ai_jobs.schemas import AiJobPage, AiJobResponse
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery

blueprint = Blueprint("ai_jobs", __name__)


@blueprint.get("/ai/jobs")
@endpoint(Access.USER)
def list_ai_jobs(query: PageQuery) -> AiJobPage:
    """List the user's jobs that are unfinished or not yet acknowledged, newest first."""
    page = service.list_unacknowledged_jobs(get_authenticated_user().id, query)
    return AiJobPage.model_validate(page)


@blueprint.get("/ai/jobs/<uuid:job_id>")
@endpoint(Access.USER)
def get_ai_job(job_id: UUID) -> AiJobResponse:
    """Return a job's status, progress and result."""
    return AiJobResponse.from_job(service.get_job(get_authenticated_user().id, job_id))


@blueprint.post("/ai/jobs/<uuid:job_id>/acknowledge")
@endpoint(Access.USER)
def acknowledge_ai_job(job_id: UUID) -> None:
    """Record that the user has seen a finished job's outcome."""
    service.acknowledge_job(service.get_job(get_authenticated_user().id, job_id))
