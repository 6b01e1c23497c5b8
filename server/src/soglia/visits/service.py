"""Proposing, confirming, rescheduling and cancelling visits."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select

from soglia.chats.messages import append_event_message, check_can_write
from soglia.chats.models import ChatEvent, ChatParticipant
from soglia.chats.threads import get_counterpart
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, InvalidFieldsError, NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.visits.availability import check_no_overlap, is_listing_sold, lock_schedules
from soglia.visits.models import (
    OPEN_STATUSES,
    VISIT_DURATION,
    Visit,
    VisitStatus,
    build_open_condition,
    build_participant_condition,
)
from soglia.visits.schemas import ProposeVisitRequest

PROPOSAL_HORIZON = timedelta(days=60)


class VisitStatusError(ApiError):
    def __init__(self, visit: Visit) -> None:
        message = f"Status {visit.status} of visit {visit.id} does not allow this operation"
        super().__init__(HTTPStatus.CONFLICT, "visit_status_conflict", message)


def list_visits(thread_id: UUID, query: PageQuery) -> Page[Visit]:
    statement = select(Visit).filter_by(thread_id=thread_id)
    return fetch_page(statement, query, (Visit.created_at, Visit.id), descending=True)


def get_visit(thread_id: UUID, visit_id: UUID) -> Visit:
    visit = db.session.scalar(select(Visit).filter_by(id=visit_id, thread_id=thread_id))
    if visit is None:
        raise NotFoundError("Visit", visit_id)
    return visit


def find_open_visit(thread_id: UUID) -> Visit | None:
    statement = select(Visit).where(Visit.thread_id == thread_id, build_open_condition())
    return db.session.scalar(statement)


def propose_visit(proposer: ChatParticipant, request: ProposeVisitRequest) -> Visit:
    """Like every transition here, this requires the lock of `lock_thread_for_writing`."""
    if stored_visit := _find_replayed_visit(proposer, request.id):
        return stored_visit
    _check_can_arrange(proposer)
    if open_visit := find_open_visit(proposer.thread_id):
        message = f"Visit {open_visit.id} is still open"
        raise ApiError(HTTPStatus.CONFLICT, "visit_already_open", message)
    return _create_visit(proposer, request, ChatEvent.VISIT_PROPOSED)


def reschedule_visit(
    proposer: ChatParticipant, visit: Visit, request: ProposeVisitRequest
) -> Visit:
    """Close `visit`, which frees its time, and return the proposal that replaces it."""
    if stored_visit := _find_replayed_visit(proposer, request.id):
        return stored_visit
    _check_can_arrange(proposer)
    if visit.status not in OPEN_STATUSES:
        raise VisitStatusError(visit)
    visit.stored_status = VisitStatus.RESCHEDULED
    return _create_visit(proposer, request, ChatEvent.VISIT_RESCHEDULED)


def confirm_visit(invitee: ChatParticipant, visit: Visit, start_time: datetime) -> None:
    if visit.proposer_id == invitee.user_id:
        message = f"Visit {visit.id} is the caller's own proposal"
        raise ApiError(HTTPStatus.CONFLICT, "own_visit_proposal", message)
    if visit.stored_status is VisitStatus.CONFIRMED and visit.starts_at == start_time:
        return
    _check_can_arrange(invitee)
    if visit.stored_status is not VisitStatus.PROPOSED:
        raise VisitStatusError(visit)
    if start_time not in visit.proposed_times:
        raise InvalidFieldsError({"startsAt": "not_proposed"})
    _check_not_passed(start_time)

    user_ids = [invitee.user_id, get_counterpart(invitee).id]
    lock_schedules(user_ids)
    check_no_overlap(user_ids, [start_time])
    visit.stored_status = VisitStatus.CONFIRMED
    visit.starts_at = start_time.astimezone(UTC)
    visit.open_until = visit.starts_at + VISIT_DURATION
    _publish_event(invitee, ChatEvent.VISIT_CONFIRMED, visit)


def cancel_visit(participant: ChatParticipant, visit: Visit) -> None:
    """Allowed in a read-only thread and at the message limit: it happens once per visit."""
    if visit.status is VisitStatus.CANCELLED:
        return
    if visit.status not in OPEN_STATUSES:
        raise VisitStatusError(visit)
    visit.stored_status = VisitStatus.CANCELLED
    _publish_event(participant, ChatEvent.VISIT_CANCELLED, visit)


def invalidate_user_visits(user_id: UUID) -> None:
    """Make both sides of each visit of `user_id` refetch it, and so drop a withdrawn address."""
    thread_ids = select(Visit.thread_id).where(build_participant_condition(user_id))
    statement = select(ChatParticipant.user_id).where(ChatParticipant.thread_id.in_(thread_ids))
    invalidate_user_caches(db.session.scalars(statement.distinct()), "visits")


def delete_user_visits(user_id: UUID) -> None:
    invalidate_user_visits(user_id)
    db.session.execute(delete(Visit).where(build_participant_condition(user_id)))


def _find_replayed_visit(proposer: ChatParticipant, visit_id: UUID) -> Visit | None:
    visit = db.session.get(Visit, visit_id)
    if visit and (visit.thread_id, visit.proposer_id) != (proposer.thread_id, proposer.user_id):
        message = f"id {visit_id} belongs to another visit"
        raise ApiError(HTTPStatus.CONFLICT, "visit_id_conflict", message)
    return visit


def _check_can_arrange(participant: ChatParticipant) -> None:
    check_can_write(participant)
    if is_listing_sold(participant.thread):
        message = f"Listing {participant.thread.listing_id} is sold"
        raise ApiError(HTTPStatus.CONFLICT, "listing_unavailable", message)


def _check_not_passed(start_time: datetime) -> None:
    if start_time <= get_current_time():
        message = f"Time {start_time.isoformat()} has passed"
        raise ApiError(HTTPStatus.CONFLICT, "visit_time_passed", message)


def _check_proposed_times(times: Sequence[datetime]) -> None:
    if len(set(times)) < len(times):
        raise InvalidFieldsError({"times": "duplicate"})
    if max(times) > get_current_time() + PROPOSAL_HORIZON:
        raise InvalidFieldsError({"times": "beyond_horizon"})
    _check_not_passed(min(times))


def _create_visit(
    proposer: ChatParticipant, request: ProposeVisitRequest, event: ChatEvent
) -> Visit:
    _check_proposed_times(request.times)
    times = sorted(time.astimezone(UTC) for time in request.times)
    # Checking the counterpart too would let a proposer probe their schedule.
    check_no_overlap([proposer.user_id], times)
    visit = Visit(
        id=request.id,
        thread_id=proposer.thread_id,
        proposer_id=proposer.user_id,
        proposed_times=times,
        open_until=times[-1],
    )
    db.session.add(visit)
    db.session.flush()
    _publish_event(proposer, event, visit)
    return visit


def _publish_event(sender: ChatParticipant, event: ChatEvent, visit: Visit) -> None:
    append_event_message(sender, event, visit.id)
    invalidate_user_caches([sender.user_id, get_counterpart(sender).id], "visits")
