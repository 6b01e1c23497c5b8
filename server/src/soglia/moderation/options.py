"""The actions that each kind of case allows, and their preset reasons."""

from collections.abc import Sequence

from soglia.alerts.decision_codes import DecisionReason, ModerationAction
from soglia.core.errors import InvalidFieldsError
from soglia.listings.models import ListingStatus, RemovalReason
from soglia.moderation.models import Report
from soglia.moderation.schemas import DecisionOption, DecisionRequest
from soglia.passports.models import RejectionReason

PASSPORT_ACTIONS = (ModerationAction.REJECT_PASSPORT, ModerationAction.APPROVE_PASSPORT)
HELD_LISTING_ACTIONS = (
    ModerationAction.SUSPEND_USER,
    ModerationAction.REMOVE_LISTING,
    ModerationAction.APPROVE_LISTING,
)
SUSPENSION_ACTIONS = (ModerationAction.LIFT_SUSPENSION,)

_REASONS_BY_ACTION: dict[ModerationAction, list[DecisionReason]] = {
    ModerationAction.APPROVE_PASSPORT: [],
    ModerationAction.APPROVE_LISTING: [],
    ModerationAction.REJECT_PASSPORT: [
        DecisionReason(reason)
        for reason in RejectionReason
        if reason is not RejectionReason.REVIEW_EXPIRED
    ],
    ModerationAction.REMOVE_LISTING: [DecisionReason(reason) for reason in RemovalReason],
    ModerationAction.DISMISS_REPORT: [
        DecisionReason.NO_VIOLATION,
        DecisionReason.INSUFFICIENT_EVIDENCE,
        DecisionReason.ALREADY_HANDLED,
        DecisionReason.OTHER,
    ],
    ModerationAction.SUSPEND_USER: [
        DecisionReason.SCAM,
        DecisionReason.HARASSMENT,
        DecisionReason.SPAM,
        DecisionReason.IMPERSONATION,
        DecisionReason.OTHER,
    ],
    ModerationAction.LIFT_SUSPENSION: [
        DecisionReason.SUSPENSION_ENDED,
        DecisionReason.MODERATOR_ERROR,
        DecisionReason.OTHER,
    ],
}


def list_report_actions(report: Report) -> list[ModerationAction]:
    is_allowed_by_action = {
        ModerationAction.SUSPEND_USER: report.subject.suspended_at is None,
        ModerationAction.REMOVE_LISTING: (
            report.listing is not None
            and report.listing.status not in (ListingStatus.REMOVED, ListingStatus.WITHDRAWN)
        ),
        ModerationAction.DISMISS_REPORT: True,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]


def build_options(actions: Sequence[ModerationAction]) -> list[DecisionOption]:
    return [DecisionOption(action=action, reasons=_REASONS_BY_ACTION[action]) for action in actions]


def validate_decision(decision: DecisionRequest, actions: Sequence[ModerationAction]) -> None:
    if decision.action not in actions:
        raise InvalidFieldsError({"action": "enum"})
    reasons = _REASONS_BY_ACTION[decision.action]
    if decision.reason is None and reasons:
        raise InvalidFieldsError({"reason": "missing"})
    if decision.reason is not None and decision.reason not in reasons:
        raise InvalidFieldsError({"reason": "enum"})
    if decision.reason is DecisionReason.OTHER and decision.note is None:
        raise InvalidFieldsError({"note": "missing"})
