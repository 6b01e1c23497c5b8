"""HTTP routes of visits."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.chats.messages import lock_thread_for_writing
from soglia.chats.threads import get_participant
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.visits import service
from soglia.visits.responses import build_visit_response, build_visit_responses
from soglia.visits.schemas import (
    ConfirmVisitRequest,
    ProposeVisitRequest,
    VisitPage,
    VisitResponse,
)

blueprint = Blueprint("visits", __name__)


@blueprint.get("/chats/<uuid:thread_id>/visits")
@endpoint(Access.USER)
def list_visits(thread_id: UUID, query: PageQuery) -> VisitPage:
    """List a thread's visits, newest first. At most one is proposed or confirmed."""
    participant = get_participant(get_authenticated_user().id, thread_id)
    page = service.list_visits(thread_id, query)
    items = build_visit_responses(participant, page.items)
    return VisitPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/chats/<uuid:thread_id>/visits")
@endpoint(Access.USER, HTTPStatus.CREATED)
def propose_visit(thread_id: UUID, json: ProposeVisitRequest) -> VisitResponse:
    """Propose times for a visit, in a thread that has no open one."""
    participant = lock_thread_for_writing(get_authenticated_user().id, thread_id)
    return build_visit_response(participant, service.propose_visit(participant, json))


@blueprint.post("/chats/<uuid:thread_id>/visits/<uuid:visit_id>/confirm")
@endpoint(Access.USER)
def confirm_visit(thread_id: UUID, visit_id: UUID, json: ConfirmVisitRequest) -> VisitResponse:
    """Confirm one of the counterpart's times, which discloses the address to the buyer."""
    participant = lock_thread_for_writing(get_authenticated_user().id, thread_id)
    visit = service.get_visit(thread_id, visit_id)
    service.confirm_visit(participant, visit, json.starts_at)
    return build_visit_response(participant, visit)


@blueprint.post("/chats/<uuid:thread_id>/visits/<uuid:visit_id>/reschedule")
@endpoint(Access.USER, HTTPStatus.CREATED)
def reschedule_visit(thread_id: UUID, visit_id: UUID, json: ProposeVisitRequest) -> VisitResponse:
    """Replace an open visit with a new proposal, and return that."""
    participant = lock_thread_for_writing(get_authenticated_user().id, thread_id)
    visit = service.get_visit(thread_id, visit_id)
    return build_visit_response(participant, service.reschedule_visit(participant, visit, json))


@blueprint.post("/chats/<uuid:thread_id>/visits/<uuid:visit_id>/cancel")
@endpoint(Access.USER)
def cancel_visit(thread_id: UUID, visit_id: UUID) -> VisitResponse:
    """Cancel or decline an open visit."""
    participant = lock_thread_for_writing(get_authenticated_user().id, thread_id)
    visit = service.get_visit(thread_id, visit_id)
    service.cancel_visit(participant, visit)
    return build_visit_response(participant, visit)
