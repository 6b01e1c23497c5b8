"""The routes of the caller's own identity verification."""

from http import HTTPStatus

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.passports.models import ImageKind
from soglia.passports.schemas import PassportForm, PassportResponse
from soglia.passports.service import create_submission, find_submission
from soglia.photos.service import MAX_PHOTO_REQUEST_BYTES

blueprint = Blueprint("passports", __name__)


@blueprint.get("/passport")
@endpoint(Access.USER)
def get_passport() -> PassportResponse:
    user = get_authenticated_user()
    return PassportResponse(status=user.passport_status, submission=find_submission(user.id))


@blueprint.post("/passport")
@endpoint(Access.USER, HTTPStatus.CREATED, max_body_bytes=len(ImageKind) * MAX_PHOTO_REQUEST_BYTES)
def submit_passport(form: PassportForm) -> PassportResponse:
    """Queue a document and a selfie for review. 409 while pending or verified."""
    user = get_authenticated_user()
    submission = create_submission(user, form)
    return PassportResponse(status=user.passport_status, submission=submission)
