"""Submitting and deleting a user's identity images."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from soglia.accounts.models import PassportStatus, User
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, InvalidFieldsError
from soglia.core.realtime import invalidate_user_caches
from soglia.core.thread_pool import run_in_thread_pool
from soglia.passports.images import delete_images, save_image
from soglia.passports.models import ImageKind, PassportSubmission
from soglia.passports.schemas import PassportForm
from soglia.photos.images import decode_image, encode_jpeg

MAX_SIDE_PIXELS = 2000
PENDING_RETENTION = timedelta(days=30)


def find_submission(user_id: UUID) -> PassportSubmission | None:
    return db.session.scalar(select(PassportSubmission).filter_by(user_id=user_id))


def create_submission(user: User, form: PassportForm) -> PassportSubmission:
    """Store the images of `form` for review, replacing a rejected submission."""
    submission = PassportSubmission(
        user_id=user.id,
        document_type=form.document_type,
        requested_listing_id=form.requested_listing_id,
        images_expire_at=get_current_time() + PENDING_RETENTION,
    )
    jpegs = {kind: _convert_to_jpeg(form, kind) for kind in submission.image_kinds}

    # The row lock serializes concurrent submissions.
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.passport_status in (PassportStatus.PENDING, PassportStatus.VERIFIED):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "passport_already_submitted",
            f"passportStatus is already {user.passport_status}",
        )
    delete_submission(user.id)
    db.session.add(submission)
    db.session.flush()
    for kind, jpeg in jpegs.items():
        save_image(submission.id, kind, jpeg)
    set_passport_status(user, PassportStatus.PENDING)
    return submission


def delete_submission(user_id: UUID) -> None:
    """Delete the submission of `user_id`, if any, with its files."""
    if submission := find_submission(user_id):
        delete_images(submission)
        db.session.delete(submission)
        db.session.flush()


def set_passport_status(user: User, status: PassportStatus) -> None:
    user.passport_status = status
    invalidate_user_caches([user.id], "accounts", "passports", "listings", "market")


def _convert_to_jpeg(form: PassportForm, kind: ImageKind) -> bytes:
    upload = getattr(form, kind)
    if upload is None:
        raise InvalidFieldsError({kind: "missing"})
    return run_in_thread_pool(
        lambda: encode_jpeg(decode_image(upload.stream, MAX_SIDE_PIXELS), MAX_SIDE_PIXELS)
    ).getvalue()
