"""HTTP routes of reports and the moderator console."""

from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.moderation import audit, decisions, queues, reports
from soglia.moderation.schemas import (
    AuditPage,
    CreateReportRequest,
    DecisionRequest,
    ListingDecisionRequest,
    ModerationQueues,
    PassportImageQuery,
    SuspensionPage,
)

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@endpoint(Access.USER)
def create_report(json: CreateReportRequest) -> None:
    """Report a received message, a chat counterpart or a public listing. Safe to repeat."""
    reports.create_report(get_authenticated_user().id, json)


@blueprint.get("/moderation/queues")
@endpoint(Access.MODERATOR)
def get_moderation_queues() -> ModerationQueues:
    """Return the pending passports, undecided reports and held listings, oldest first."""
    return queues.get_queues(get_authenticated_user().id)


@blueprint.get("/moderation/passports/<uuid:submission_id>/image")
@endpoint(Access.MODERATOR)
def get_passport_image(submission_id: UUID, query: PassportImageQuery) -> Response:
    """Send one image of a pending submission, and log the view."""
    content = audit.view_passport_image(get_authenticated_user().id, submission_id, query.kind)
    return Response(content, mimetype="image/jpeg", headers={"Cache-Control": "no-store"})


@blueprint.post("/moderation/passports/<uuid:submission_id>/decision")
@endpoint(Access.MODERATOR)
def decide_passport(submission_id: UUID, json: DecisionRequest) -> None:
    """Approve or reject a passport submission."""
    decisions.decide_passport(get_authenticated_user().id, submission_id, json)


@blueprint.post("/moderation/listings/<uuid:listing_id>/decision")
@endpoint(Access.MODERATOR)
def decide_listing(listing_id: UUID, json: ListingDecisionRequest) -> None:
    """Approve or remove a held listing, or suspend its seller."""
    decisions.decide_listing(get_authenticated_user().id, listing_id, json)


@blueprint.post("/moderation/reports/<uuid:report_id>/decision")
@endpoint(Access.MODERATOR)
def decide_report(report_id: UUID, json: DecisionRequest) -> None:
    """Dismiss a report, remove the reported listing or suspend the reported user."""
    decisions.decide_report(get_authenticated_user().id, report_id, json)


@blueprint.get("/moderation/suspensions")
@endpoint(Access.MODERATOR)
def list_suspensions(query: PageQuery) -> SuspensionPage:
    """List the suspended users, newest first."""
    return queues.list_suspensions(get_authenticated_user().id, query)


@blueprint.post("/moderation/suspensions/<uuid:user_id>/decision")
@endpoint(Access.MODERATOR)
def lift_suspension(user_id: UUID, json: DecisionRequest) -> None:
    """Let a suspended user publish and chat again."""
    decisions.lift_suspension(get_authenticated_user().id, user_id, json)


@blueprint.get("/moderation/audit-log")
@endpoint(Access.MODERATOR)
def list_audit_entries(query: PageQuery) -> AuditPage:
    """List decisions and views of passport images, newest first."""
    return AuditPage.model_validate(audit.list_audit_entries(get_authenticated_user().id, query))
