"""Reading the audit log, and the logged access to passport images."""

from uuid import UUID

from sqlalchemy import select

from soglia.alerts.decision_codes import ModerationAction
from soglia.core.database import db
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.moderation.errors import OwnCaseError
from soglia.moderation.models import AuditEntry
from soglia.passports.models import ImageKind, PassportSubmission
from soglia.passports.review import read_image


def list_audit_entries(moderator_id: UUID, query: PageQuery) -> Page[AuditEntry]:
    """Omit the entries about `moderator_id`, whose notes could identify a reporter."""
    statement = select(AuditEntry).where(AuditEntry.subject_id.is_distinct_from(moderator_id))
    return fetch_page(statement, query, [AuditEntry.id], descending=True)


def view_passport_image(moderator_id: UUID, submission_id: UUID, kind: ImageKind) -> bytes:
    content = read_image(submission_id, kind)
    subject_id = db.session.get_one(PassportSubmission, submission_id).user_id
    if subject_id == moderator_id:
        raise OwnCaseError
    db.session.add(
        AuditEntry(
            moderator_id=moderator_id,
            subject_id=subject_id,
            case_id=submission_id,
            action=ModerationAction.VIEW_PASSPORT_IMAGE,
            image_kind=kind,
        )
    )
    return content
