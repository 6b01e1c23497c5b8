"""The paid job that reads an uploaded bill. It stores no bill: the user confirms one first."""

from dataclasses import replace
from decimal import ROUND_HALF_UP, Decimal
from http import HTTPStatus
from typing import Protocol, cast
from uuid import UUID

from flask import current_app

from soglia.ai_jobs.handlers import JobContext, JobFailedError, define_job
from soglia.ai_jobs.models import AiJob
from soglia.ai_jobs.schemas import FileJobRequest, JobHeaders, JobRequest
from soglia.ai_jobs.service import start_job
from soglia.bill_reading.errors import BillFileError, OversizedFileError
from soglia.bill_reading.files import validate_file
from soglia.bill_reading.reading import BillReading
from soglia.bill_reading.schemas import BillReadingResponse
from soglia.coins.costs import PaidAction
from soglia.core.errors import ApiError
from soglia.core.thread_pool import run_in_thread_pool


class BillReader(Protocol):
    def read_bill(self, content: bytes) -> BillReading:
        """Read an image or a PDF. Raises `BillFileError` if `content` cannot be decoded."""


def get_bill_reader() -> BillReader:
    return cast(BillReader, current_app.extensions["services"].ai_engine)


def run_bill_reading(context: JobContext[JobRequest]) -> BillReadingResponse:
    context.report_progress(0.5, "reading")
    try:
        reading = get_bill_reader().read_bill(context.file_content)
    except BillFileError as error:
        raise JobFailedError(error.code) from error
    if reading.amount is None:
        raise JobFailedError("no_amount")
    return BillReadingResponse.model_validate(_round_consumption(reading))


def _round_consumption(reading: BillReading) -> BillReading:
    """A saved bill's consumption has two decimals, and gas bills print up to six."""
    if reading.consumption is None:
        return reading
    value = reading.consumption.value.quantize(Decimal("0.01"), ROUND_HALF_UP)
    return replace(reading, consumption=replace(reading.consumption, value=value))


BILL_JOB = define_job(PaidAction.BILL, JobRequest, run_bill_reading)


def start_bill_job(user_id: UUID, headers: JobHeaders, request: FileJobRequest) -> AiJob:
    """Queue the job. An unusable file is refused before any coin is reserved."""
    try:
        run_in_thread_pool(lambda: validate_file(request.file.read()))
    except OversizedFileError as error:
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error.code, str(error)) from error
    except BillFileError as error:
        raise ApiError(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, error.code, str(error)) from error
    request.file.seek(0)
    return start_job(BILL_JOB, user_id, headers, request)
