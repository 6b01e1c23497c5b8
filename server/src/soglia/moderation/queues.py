"""The cases that await a moderator. A moderator's own cases are left out."""

from collections.abc import Sequence
from datetime import datetime
from typing import cast
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, func, select
from sqlalchemy.orm import joinedload, selectinload

from soglia.accounts.models import User
from soglia.alerts.decision_codes import ModerationAction
from soglia.core.database import db
from soglia.core.pagination import PageQuery, fetch_page
from soglia.listings.models import IS_HELD, Listing
from soglia.listings.pricing import needs_price_review
from soglia.listings.public_responses import build_listing_detail
from soglia.moderation import options
from soglia.moderation.models import IS_UNDECIDED, AuditEntry, Report
from soglia.moderation.schemas import (
    CaseUser,
    ListingCase,
    ModerationQueues,
    PassportCase,
    QueueCounts,
    ReportCase,
    ReportSnapshot,
    SuspensionCase,
    SuspensionPage,
)
from soglia.passports.models import PassportSubmission

MAX_CASES_PER_QUEUE = 30

_LISTING_RELATIONSHIPS = (
    joinedload(Listing.seller, innerjoin=True),
    joinedload(Listing.zone, innerjoin=True),
    selectinload(Listing.price_history),
)

_MODERATOR_ID = bindparam("moderator_id", type_=Uuid)
_IS_PASSPORT_CASE = and_(
    PassportSubmission.decided_at.is_(None), PassportSubmission.user_id != _MODERATOR_ID
)
_IS_REPORT_CASE = and_(
    IS_UNDECIDED,
    Report.subject_id != _MODERATOR_ID,
    Report.reporter_id.is_distinct_from(_MODERATOR_ID),
)
_IS_LISTING_CASE = and_(IS_HELD, Listing.seller_id != _MODERATOR_ID)

_PASSPORT_QUEUE = (
    select(PassportSubmission)
    .where(_IS_PASSPORT_CASE)
    .options(joinedload(PassportSubmission.user))
    .order_by(PassportSubmission.submitted_at)
    .limit(MAX_CASES_PER_QUEUE)
)
_REPORT_QUEUE = (
    select(Report)
    .where(_IS_REPORT_CASE)
    .options(
        joinedload(Report.subject),
        joinedload(Report.reporter),
        selectinload(Report.listing).options(*_LISTING_RELATIONSHIPS),
    )
    .order_by(Report.created_at)
    .limit(MAX_CASES_PER_QUEUE)
)
_LISTING_QUEUE = (
    select(Listing)
    .where(_IS_LISTING_CASE)
    .options(*_LISTING_RELATIONSHIPS)
    .order_by(Listing.held_at)
    .limit(MAX_CASES_PER_QUEUE)
)
_QUEUE_COUNTS = select(
    select(func.count()).where(_IS_PASSPORT_CASE).label("passports"),
    select(func.count()).where(_IS_REPORT_CASE).label("reports"),
    select(func.count()).where(_IS_LISTING_CASE).label("listings"),
)


def get_queues(moderator_id: UUID) -> ModerationQueues:
    parameters = {"moderator_id": moderator_id}
    submissions = db.session.scalars(_PASSPORT_QUEUE, parameters).all()
    reports = db.session.scalars(_REPORT_QUEUE, parameters).all()
    listings = db.session.scalars(_LISTING_QUEUE, parameters).all()
    counts = db.session.execute(_QUEUE_COUNTS, parameters).one()
    return ModerationQueues(
        passports=[_build_passport_case(submission) for submission in submissions],
        reports=[_build_report_case(report) for report in reports],
        listings=[_build_listing_case(listing) for listing in listings],
        counts=QueueCounts.model_validate(counts),
    )


def list_suspensions(moderator_id: UUID, query: PageQuery) -> SuspensionPage:
    statement = select(User).where(User.suspended_at.is_not(None), User.id != moderator_id)
    page = fetch_page(statement, query, [User.suspended_at, User.id], descending=True)
    lift_options = options.build_options(options.SUSPENSION_ACTIONS)
    decisions = _fetch_latest_suspensions([user.id for user in page.items])
    items = [
        SuspensionCase(
            id=user.id,
            user=CaseUser.model_validate(user),
            options=lift_options,
            reason=decisions[user.id].reason if user.id in decisions else None,
            note=decisions[user.id].note if user.id in decisions else None,
        )
        for user in page.items
    ]
    return SuspensionPage(items=items, next_cursor=page.next_cursor)


def _fetch_latest_suspensions(user_ids: Sequence[UUID]) -> dict[UUID | None, AuditEntry]:
    statement = (
        select(AuditEntry)
        .where(AuditEntry.subject_id.in_(user_ids))
        .where(AuditEntry.action == ModerationAction.SUSPEND_USER)
        .order_by(AuditEntry.id)
    )
    return {entry.subject_id: entry for entry in db.session.scalars(statement)}


def _build_passport_case(submission: PassportSubmission) -> PassportCase:
    return PassportCase(
        id=submission.id,
        user=CaseUser.model_validate(submission.user),
        options=options.build_options(options.PASSPORT_ACTIONS),
        document_type=submission.document_type,
        image_kinds=submission.image_kinds,
        submitted_at=submission.submitted_at,
    )


def _build_report_case(report: Report) -> ReportCase:
    return ReportCase(
        id=report.id,
        user=CaseUser.model_validate(report.subject),
        options=options.build_options(options.list_report_actions(report)),
        kind=report.kind,
        reason=report.reason,
        note=report.note,
        reporter=CaseUser.model_validate(report.reporter) if report.reporter else None,
        snapshot=ReportSnapshot.model_validate(report.snapshot),
        listing=build_listing_detail(report.listing) if report.listing else None,
        created_at=report.created_at,
    )


def _build_listing_case(listing: Listing) -> ListingCase:
    return ListingCase(
        id=listing.id,
        user=CaseUser.model_validate(listing.seller),
        options=options.build_options(options.HELD_LISTING_ACTIONS),
        listing=build_listing_detail(listing),
        has_low_price=needs_price_review(listing),
        removal_reason=listing.removal_reason,
        removal_note=listing.removal_note,
        held_at=cast(datetime, listing.held_at),
    )
