"""HTTP routes of a thread's offers and sales. Each returns the whole negotiation."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.chats.models import ChatParticipant
from soglia.chats.threads import get_participant
from soglia.core.endpoint import Access, endpoint
from soglia.sales import lifecycle, offers, timeline
from soglia.sales.models import CancellationReason
from soglia.sales.participants import lock_negotiation
from soglia.sales.responses import build_negotiation
from soglia.sales.schemas import (
    CancelSaleRequest,
    ChecklistItemRequest,
    CreateOfferRequest,
    NegotiationResponse,
    SaleStepConfirmationRequest,
    UpdateSaleStepRequest,
)

blueprint = Blueprint("sales", __name__)


@blueprint.get("/chats/<uuid:thread_id>/negotiation")
@endpoint(Access.USER)
def get_negotiation(thread_id: UUID) -> NegotiationResponse:
    """Return the offers and sales of one of the user's threads."""
    return build_negotiation(get_participant(get_authenticated_user().id, thread_id))


@blueprint.post("/chats/<uuid:thread_id>/offers")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_offer(thread_id: UUID, json: CreateOfferRequest) -> NegotiationResponse:
    """Make the buyer's non-binding offer, or counter the other side's open one."""
    participant = _lock_negotiation(thread_id)
    offers.create_offer(participant, json)
    return build_negotiation(participant)


@blueprint.post("/chats/<uuid:thread_id>/offers/<uuid:offer_id>/accept")
@endpoint(Access.USER)
def accept_offer(thread_id: UUID, offer_id: UUID) -> NegotiationResponse:
    """Accept the other side's open offer, which starts a sale and puts the listing under offer."""
    participant = _lock_negotiation(thread_id)
    offers.accept_offer(participant, offer_id)
    return build_negotiation(participant)


@blueprint.post("/chats/<uuid:thread_id>/offers/<uuid:offer_id>/decline")
@endpoint(Access.USER)
def decline_offer(thread_id: UUID, offer_id: UUID) -> NegotiationResponse:
    """Decline the other side's open offer."""
    participant = _lock_negotiation(thread_id)
    offers.decline_offer(participant, offer_id)
    return build_negotiation(participant)


@blueprint.post("/chats/<uuid:thread_id>/offers/<uuid:offer_id>/withdraw")
@endpoint(Access.USER)
def withdraw_offer(thread_id: UUID, offer_id: UUID) -> NegotiationResponse:
    """Withdraw the user's own open offer, also in a read-only thread."""
    participant = _lock_negotiation(thread_id)
    offers.withdraw_offer(participant, offer_id)
    return build_negotiation(participant)


@blueprint.patch("/chats/<uuid:thread_id>/sales/<uuid:sale_id>/step")
@endpoint(Access.USER)
def update_sale_step(
    thread_id: UUID, sale_id: UUID, json: UpdateSaleStepRequest
) -> NegotiationResponse:
    """Set a step's planned date, or skip or restore the preliminary contract."""
    participant = _lock_negotiation(thread_id)
    timeline.update_step(participant, lifecycle.get_sale(participant, sale_id), json)
    return build_negotiation(participant)


@blueprint.put("/chats/<uuid:thread_id>/sales/<uuid:sale_id>/confirmation")
@endpoint(Access.USER)
def set_sale_step_confirmation(
    thread_id: UUID, sale_id: UUID, json: SaleStepConfirmationRequest
) -> NegotiationResponse:
    """Confirm the current step or retract that. The deed's second confirmation ends the sale."""
    participant = _lock_negotiation(thread_id)
    timeline.set_step_confirmation(participant, lifecycle.get_sale(participant, sale_id), json)
    return build_negotiation(participant)


@blueprint.put("/chats/<uuid:thread_id>/sales/<uuid:sale_id>/checklist")
@endpoint(Access.USER)
def set_sale_checklist_item(
    thread_id: UUID, sale_id: UUID, json: ChecklistItemRequest
) -> NegotiationResponse:
    """Check or uncheck an item that the user's side owes."""
    participant = _lock_negotiation(thread_id)
    timeline.set_checklist_item(participant, lifecycle.get_sale(participant, sale_id), json)
    return build_negotiation(participant)


@blueprint.post("/chats/<uuid:thread_id>/sales/<uuid:sale_id>/cancel")
@endpoint(Access.USER)
def cancel_sale(thread_id: UUID, sale_id: UUID, json: CancelSaleRequest) -> NegotiationResponse:
    """Cancel a sale in progress and reopen its listing, also in a read-only thread."""
    participant = _lock_negotiation(thread_id)
    sale = lifecycle.get_sale(participant, sale_id)
    lifecycle.cancel_sale(participant, sale, CancellationReason(json.reason))
    return build_negotiation(participant)


def _lock_negotiation(thread_id: UUID) -> ChatParticipant:
    return lock_negotiation(get_authenticated_user().id, thread_id)
