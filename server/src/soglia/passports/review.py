"""Review decisions and image retention. Callers check the moderator role."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from soglia.accounts.models import PassportStatus
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.passports.images import delete_images, load_image
from soglia.passports.models import ImageKind, PassportSubmission, RejectionReason
from soglia.passports.service import set_passport_status

REJECTED_RETENTION = timedelta(days=7)


def read_image(submission_id: UUID, kind: ImageKind) -> bytes:
    """Return one decrypted JPEG of a pending submission."""
    submission = db.session.get(PassportSubmission, submission_id)
    if submission is None or submission.decided_at or kind not in submission.image_kinds:
        raise NotFoundError("Passport image", f"{submission_id}/{kind}")
    return load_image(submission_id, kind)


def approve_submission(submission_id: UUID) -> PassportSubmission:
    submission = _lock_pending_submission(submission_id)
    submission.decided_at = get_current_time()
    delete_images(submission)
    set_passport_status(submission.user, PassportStatus.VERIFIED)
    return submission


def reject_submission(
    submission_id: UUID, reason: RejectionReason, note: str | None = None
) -> PassportSubmission:
    """The user sees both `reason` and `note`."""
    submission = _lock_pending_submission(submission_id)
    _record_rejection(submission, reason)
    submission.rejection_note = note
    submission.images_expire_at = get_current_time() + REJECTED_RETENTION
    return submission


def delete_expired_images() -> None:
    """Delete the images past `images_expire_at`, rejecting submissions that are still pending."""
    statement = (
        select(PassportSubmission)
        .options(joinedload(PassportSubmission.user, innerjoin=True))
        .where(PassportSubmission.images_expire_at <= get_current_time())
        .with_for_update(of=PassportSubmission, skip_locked=True)
    )
    for submission in db.session.scalars(statement).all():
        if submission.decided_at is None:
            _record_rejection(submission, RejectionReason.REVIEW_EXPIRED)
        delete_images(submission)


def _record_rejection(submission: PassportSubmission, reason: RejectionReason) -> None:
    submission.decided_at = get_current_time()
    submission.rejection_reason = reason
    set_passport_status(submission.user, PassportStatus.REJECTED)


def _lock_pending_submission(submission_id: UUID) -> PassportSubmission:
    submission = db.session.get(
        PassportSubmission, submission_id, with_for_update=True, populate_existing=True
    )
    if submission is None:
        raise NotFoundError("Passport submission", submission_id)
    if submission.decided_at:
        raise ApiError(
            HTTPStatus.CONFLICT, "already_decided", f"Submission {submission_id} is already decided"
        )
    return submission
