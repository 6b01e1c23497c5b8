"""Applies a moderator's decision, logs it and alerts the users whom it concerns."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, select, update

from soglia.accounts.models import User
from soglia.alerts.decision_codes import ModerationAction
from soglia.alerts.schemas import DecisionAlertPayload
from soglia.alerts.service import create_decision_alert
from soglia.chats.threads import invalidate_user_threads
from soglia.core.clock import get_current_time
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.errors import ApiError, NotFoundError
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.listings import review as listing_review
from soglia.listings.models import Listing, ListingStatus, RemovalReason
from soglia.moderation import options
from soglia.moderation.errors import AlreadyDecidedError, OwnCaseError
from soglia.moderation.models import IS_UNDECIDED, AuditEntry, Report
from soglia.moderation.schemas import DecisionRequest, ListingDecisionRequest
from soglia.passports.models import PassportSubmission, RejectionReason
from soglia.passports.review import approve_submission, reject_submission
from soglia.sales.lifecycle import cancel_moderated_sales
from soglia.vault.models import DocumentShare
from soglia.vault.shares import revoke_shares
from soglia.visits.tasks import request_visit_checks


def decide_passport(moderator_id: UUID, submission_id: UUID, decision: DecisionRequest) -> None:
    user_id = _lock_subject(moderator_id, select(PassportSubmission.user_id), submission_id)
    options.validate_decision(decision, options.PASSPORT_ACTIONS)
    if decision.action is ModerationAction.APPROVE_PASSPORT:
        approve_submission(submission_id)
    else:
        reject_submission(submission_id, RejectionReason(str(decision.reason)), decision.note)
    _alert_user(user_id, decision)
    _log_decision(moderator_id, user_id, submission_id, decision)


def decide_listing(moderator_id: UUID, listing_id: UUID, decision: ListingDecisionRequest) -> None:
    seller_id = _lock_subject(moderator_id, select(Listing.seller_id), listing_id)
    listing = db.session.get(Listing, listing_id)
    if listing is None or listing.status is not ListingStatus.HELD:
        raise AlreadyDecidedError(listing_id)
    # Only an approval needs the current version; otherwise repeated edits would block a removal.
    if decision.action is ModerationAction.APPROVE_LISTING and listing.held_at != decision.held_at:
        raise ApiError(
            HTTPStatus.CONFLICT, "case_changed", f"Listing {listing_id} was edited after heldAt"
        )
    options.validate_decision(decision, options.HELD_LISTING_ACTIONS)
    _apply_decision(listing.seller, listing, decision)
    _log_decision(moderator_id, seller_id, listing_id, decision)


def decide_report(moderator_id: UUID, report_id: UUID, decision: DecisionRequest) -> None:
    """The subject is not told of a dismissed report."""
    subject_id = _lock_subject(moderator_id, select(Report.subject_id), report_id)
    report = db.session.get(Report, report_id)
    if report is None or report.decided_at is not None:
        raise AlreadyDecidedError(report_id)
    if report.reporter_id == moderator_id:
        raise OwnCaseError
    options.validate_decision(decision, options.list_report_actions(report))
    if decision.action is ModerationAction.DISMISS_REPORT:
        report.decided_at = get_current_time()
        if report.reporter_id is not None:
            _alert_user(report.reporter_id, decision)
    else:
        _apply_decision(report.subject, report.listing, decision)
        _uphold_target_reports(moderator_id, report)
    _log_decision(moderator_id, subject_id, report_id, decision)


def lift_suspension(moderator_id: UUID, user_id: UUID, decision: DecisionRequest) -> None:
    """The user's listings stay paused until they resume them."""
    user = db.session.get(User, _lock_subject(moderator_id, select(User.id), user_id))
    if user is None or user.suspended_at is None:
        raise AlreadyDecidedError(user_id)
    options.validate_decision(decision, options.SUSPENSION_ACTIONS)
    user.suspended_at = None
    invalidate_user_caches([user_id], "accounts")
    invalidate_user_threads(user_id)
    _alert_user(user_id, decision)
    _log_decision(moderator_id, user_id, None, decision)


def _lock_subject(moderator_id: UUID, subject_ids: Select[UUID], case_id: UUID) -> UUID:
    """Return the subject of `case_id`, after waiting for other decisions and writes of theirs."""
    subject_id = db.session.scalar(subject_ids.filter_by(id=case_id))
    if subject_id is None:
        raise NotFoundError("Case", case_id)
    if subject_id == moderator_id:
        raise OwnCaseError
    acquire_advisory_lock(f"moderation:{subject_id}")
    _lock_case_users(subject_id)
    listing_review.lock_seller_homes(subject_id)
    return subject_id


def _lock_case_users(subject_id: UUID) -> None:
    """Lock the alert recipients against deletion, which also locks users before homes."""
    reporter_ids = select(Report.reporter_id).where(Report.subject_id == subject_id, IS_UNDECIDED)
    user_ids = {subject_id, *db.session.scalars(reporter_ids)}
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True)
    )


def _apply_decision(subject: User, listing: Listing | None, decision: DecisionRequest) -> None:
    if decision.action is ModerationAction.SUSPEND_USER:
        subject.suspended_at = get_current_time()
        cancel_moderated_sales(subject.id)
        listing_review.pause_seller_listings(subject.id)
        revoke_shares(DocumentShare.recipient_id == subject.id)
        _alert_user(subject.id, decision)
    elif listing is not None:
        if decision.action is ModerationAction.APPROVE_LISTING:
            listing_review.approve_listing(listing)
        else:
            reason = RemovalReason(str(decision.reason))
            cancel_moderated_sales(subject.id, listing.id)
            listing_review.remove_listing(listing, reason, decision.note)
        _alert_user(subject.id, decision, listing.home)
    invalidate_user_caches([subject.id], "accounts", "listings", "market")
    invalidate_user_threads(subject.id)
    request_visit_checks(subject.id)


def _uphold_target_reports(moderator_id: UUID, report: Report) -> None:
    """Close the reports of the same target. Reporters learn neither the sanction nor its note."""
    reporter_ids = db.session.scalars(
        update(Report)
        .filter_by(kind=report.kind, target_id=report.target_id)
        .where(IS_UNDECIDED, Report.reporter_id.is_distinct_from(moderator_id))
        .values(decided_at=get_current_time())
        .returning(Report.reporter_id)
    ).all()
    payload = DecisionAlertPayload(action=ModerationAction.UPHOLD_REPORT)
    for reporter_id in filter(None, reporter_ids):
        create_decision_alert(reporter_id, payload)


def _alert_user(user_id: UUID, decision: DecisionRequest, home: Home | None = None) -> None:
    payload = DecisionAlertPayload(
        action=decision.action,
        reason=decision.reason,
        note=decision.note,
        home_id=home.id if home else None,
        address=home.address if home else None,
    )
    create_decision_alert(user_id, payload)


def _log_decision(
    moderator_id: UUID, subject_id: UUID, case_id: UUID | None, decision: DecisionRequest
) -> None:
    db.session.add(
        AuditEntry(
            moderator_id=moderator_id,
            subject_id=subject_id,
            case_id=case_id,
            action=decision.action,
            reason=decision.reason,
            note=decision.note,
        )
    )
