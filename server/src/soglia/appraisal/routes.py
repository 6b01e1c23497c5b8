"""HTTP routes of the paid appraisal, its history, its report and its accuracy."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs.schemas import JobHeaders, JobRequest
from soglia.ai_jobs.service import start_job
from soglia.appraisal import service
from soglia.appraisal.job import APPRAISAL_JOB
from soglia.appraisal.model.accuracy import get_accuracy
from soglia.appraisal.schemas import AccuracyResponse, AppraisalJobResponse, ComparableCount
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.core.pdf import PdfQuery, send_pdf
from soglia.homes.schemas import ValuationPage
from soglia.homes.service import get_owned_home

blueprint = Blueprint("appraisal", __name__)


@blueprint.post("/ai/appraisal")
@endpoint(Access.USER, HTTPStatus.ACCEPTED)
def start_appraisal(headers: JobHeaders, json: JobRequest) -> AppraisalJobResponse:
    """Start a paid appraisal. A home without a zone price is refused with 409, free."""
    job = start_job(APPRAISAL_JOB, get_authenticated_user().id, headers, json)
    return AppraisalJobResponse.from_job(job)


@blueprint.get("/ai/appraisal/accuracy")
@endpoint(Access.USER)
def get_appraisal_accuracy() -> AccuracyResponse:
    """Return the measured error of the current model."""
    return AccuracyResponse.model_validate(get_accuracy())


@blueprint.get("/homes/<uuid:home_id>/comparables/count")
@endpoint(Access.USER)
def count_comparables(home_id: UUID) -> ComparableCount:
    """Count the listings that an appraisal would use now, free."""
    home = get_owned_home(get_authenticated_user().id, home_id)
    return ComparableCount(count=service.count_comparables(home))


@blueprint.get("/homes/<uuid:home_id>/appraisals")
@endpoint(Access.USER)
def list_appraisals(home_id: UUID, query: PageQuery) -> ValuationPage:
    """List a home's appraisals with their original figures, newest first."""
    home = get_owned_home(get_authenticated_user().id, home_id)
    return ValuationPage.model_validate(service.list_appraisals(home, query))


@blueprint.get("/homes/<uuid:home_id>/valuations/<uuid:valuation_id>/report")
@endpoint(Access.USER)
def get_appraisal_report(home_id: UUID, valuation_id: UUID, query: PdfQuery) -> Response:
    """Send the PDF of a paid valuation. A quick estimate has none."""
    home = get_owned_home(get_authenticated_user().id, home_id)
    report = service.load_report(home, valuation_id, query.language)
    return send_pdf(report.build_pdf, "soglia-appraisal.pdf")
