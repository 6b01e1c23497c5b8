"""HTTP route of listing drafts."""

from http import HTTPStatus

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs.schemas import JobHeaders
from soglia.ai_jobs.service import start_job
from soglia.core.endpoint import Access, endpoint
from soglia.listing_drafts.job import LISTING_DRAFT_JOB
from soglia.listing_drafts.schemas import ListingDraftJobResponse, ListingDraftRequest

blueprint = Blueprint("listing_drafts", __name__)


@blueprint.post("/ai/listing")
@endpoint(Access.USER, HTTPStatus.ACCEPTED)
def start_listing_draft(headers: JobHeaders, json: ListingDraftRequest) -> ListingDraftJobResponse:
    """Start a paid draft of a listing's text. It changes no listing."""
    job = start_job(LISTING_DRAFT_JOB, get_authenticated_user().id, headers, json)
    return ListingDraftJobResponse.from_job(job)
