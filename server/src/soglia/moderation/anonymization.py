"""Removes a deleted user's data from the reports and audit entries that outlive the account."""

from uuid import UUID

from sqlalchemy import select, update

from soglia.alerts.decision_codes import ModerationAction
from soglia.core.database import db
from soglia.moderation.models import AuditEntry, Report


def anonymize_moderation_records(user_id: UUID) -> None:
    """Clear notes and case ids. Call before the user's deletion sets the foreign keys to null."""
    db.session.execute(update(Report).filter_by(reporter_id=user_id).values(note=None))
    db.session.execute(
        update(AuditEntry).filter_by(subject_id=user_id).values(note=None, case_id=None)
    )
    # A dismissal's note is addressed to the reporter, who is not the entry's subject.
    db.session.execute(
        update(AuditEntry)
        .filter_by(action=ModerationAction.DISMISS_REPORT)
        .where(AuditEntry.case_id.in_(select(Report.id).filter_by(reporter_id=user_id)))
        .values(note=None)
    )
