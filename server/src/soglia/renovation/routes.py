"""HTTP routes of renovation quotes."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs.schemas import JobHeaders
from soglia.ai_jobs.service import start_job
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.core.pdf import PdfQuery, send_pdf
from soglia.homes.children import ChildCollection
from soglia.homes.service import get_owned_home
from soglia.renovation.job import RENOVATION_JOB
from soglia.renovation.models import RenovationQuote
from soglia.renovation.report import build_report
from soglia.renovation.schemas import (
    QuotePage,
    QuoteResponse,
    RenovationJobResponse,
    RenovationRequest,
)
from soglia.renovation.service import get_quote

blueprint = Blueprint("renovation", __name__)


def _get_quotes(home_id: UUID) -> ChildCollection[RenovationQuote]:
    return ChildCollection(RenovationQuote, get_authenticated_user().id, home_id)


@blueprint.post("/ai/renovation")
@endpoint(Access.USER, HTTPStatus.ACCEPTED)
def start_renovation_quote(headers: JobHeaders, json: RenovationRequest) -> RenovationJobResponse:
    """Start a paid quote. The job's result is also saved with the home."""
    job = start_job(RENOVATION_JOB, get_authenticated_user().id, headers, json)
    return RenovationJobResponse.from_job(job)


@blueprint.get("/homes/<uuid:home_id>/renovation-quotes")
@endpoint(Access.USER)
def list_renovation_quotes(home_id: UUID, query: PageQuery) -> QuotePage:
    """List a home's saved quotes, oldest first."""
    page = _get_quotes(home_id).list_records(query)
    quotes = [QuoteResponse.from_record(record) for record in page.items]
    return QuotePage(items=quotes, next_cursor=page.next_cursor)


@blueprint.delete("/homes/<uuid:home_id>/renovation-quotes/<uuid:quote_id>")
@endpoint(Access.USER)
def delete_renovation_quote(home_id: UUID, quote_id: UUID) -> None:
    """Delete a saved quote."""
    _get_quotes(home_id).delete_record(quote_id)


@blueprint.get("/homes/<uuid:home_id>/renovation-quotes/<uuid:quote_id>/pdf")
@endpoint(Access.USER)
def get_renovation_quote_pdf(home_id: UUID, quote_id: UUID, query: PdfQuery) -> Response:
    """Return a saved quote as a PDF."""
    home = get_owned_home(get_authenticated_user().id, home_id)
    quote = QuoteResponse.from_record(get_quote(home, quote_id))
    return send_pdf(lambda: build_report(quote, home.address, query.language), "quote.pdf")
