"""The HTTP route that starts a bill reading."""

from http import HTTPStatus

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.ai_jobs.schemas import FileJobRequest, JobHeaders
from soglia.bill_reading.files import MAX_FILE_BYTES
from soglia.bill_reading.schemas import BillJobResponse
from soglia.bill_reading.service import start_bill_job
from soglia.core.endpoint import Access, endpoint

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("bill_reading", __name__)


@blueprint.post("/ai/bill")
@endpoint(
    Access.USER, HTTPStatus.ACCEPTED, max_body_bytes=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
)
def start_bill_reading(headers: JobHeaders, form: FileJobRequest) -> BillJobResponse:
    """Read a bill from a JPEG, PNG, WebP or PDF file, which is deleted when the job ends."""
    return BillJobResponse.from_job(start_bill_job(get_authenticated_user().id, headers, form))
