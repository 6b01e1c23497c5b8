"""Builds a thread's negotiation as one participant sees it."""

from sqlalchemy import select

from soglia.chats.models import ChatParticipant
from soglia.core.client_ids import ClientIdClaim
from soglia.core.database import db
from soglia.homes.models import Home
from soglia.sales.checklist import get_due_step, list_checklist_items
from soglia.sales.models import Offer, Sale, SaleStep, SaleStepKind
from soglia.sales.schemas import (
    BuyerHomePrefill,
    ChecklistItemResponse,
    NegotiationResponse,
    OfferResponse,
    SaleResponse,
    SaleStepResponse,
    SaleStepStatus,
)
from soglia.sales.timeline import find_current_step


def build_negotiation(participant: ChatParticipant) -> NegotiationResponse:
    thread_id = participant.thread_id
    offers = db.session.scalars(
        select(Offer).filter_by(thread_id=thread_id).order_by(Offer.sequence_number)
    ).all()
    sales = db.session.scalars(
        select(Sale).filter_by(thread_id=thread_id).join(Sale.offer).order_by(Offer.sequence_number)
    ).all()
    return NegotiationResponse(
        thread_id=thread_id,
        offers=[OfferResponse.model_validate(offer) for offer in offers],
        sales=[_build_sale(sale, is_buyer=participant.is_buyer) for sale in sales],
    )


def _build_sale(sale: Sale, *, is_buyer: bool) -> SaleResponse:
    buyer_home = (
        BuyerHomePrefill.model_validate(sale.buyer_home) if is_buyer and sale.buyer_home else None
    )
    return SaleResponse(
        id=sale.id,
        offer_id=sale.offer_id,
        status=sale.status,
        price_eur=sale.offer.amount_eur,
        has_mortgage_condition=sale.offer.has_mortgage_condition,
        steps=[_build_step(sale, sale.steps[kind]) for kind in SaleStepKind],
        checklist=_build_checklist(sale),
        created_at=sale.created_at,
        ended_at=sale.ended_at,
        sold_on=sale.sold_on,
        cancelled_by=sale.cancelled_by,
        cancellation_reason=sale.cancellation_reason,
        buyer_home=buyer_home,
        is_buyer_home_added=buyer_home is not None and _is_home_added(buyer_home),
    )


def _build_step(sale: Sale, step: SaleStep) -> SaleStepResponse:
    return SaleStepResponse(
        kind=step.kind,
        status=_get_step_status(sale, step),
        planned_on=step.planned_on,
        buyer_confirmed_at=step.buyer_confirmed_at,
        seller_confirmed_at=step.seller_confirmed_at,
    )


def _get_step_status(sale: Sale, step: SaleStep) -> SaleStepStatus:
    if step.is_done:
        return SaleStepStatus.DONE
    if step.is_skipped:
        return SaleStepStatus.SKIPPED
    return SaleStepStatus.CURRENT if step is find_current_step(sale) else SaleStepStatus.UPCOMING


def _build_checklist(sale: Sale) -> list[ChecklistItemResponse]:
    return [
        ChecklistItemResponse(
            id=item.id,
            step=get_due_step(sale, item),
            owed_by=item.owed_by,
            document_type=item.document_type,
            is_required_by_law=item.is_required_by_law,
            is_checked=item.id in sale.checked_item_ids,
        )
        for item in list_checklist_items(sale)
    ]


def _is_home_added(prefill: BuyerHomePrefill) -> bool:
    """The claim outlives the home, whose id cannot be used again after a deletion."""
    return db.session.get(ClientIdClaim, (Home.__tablename__, prefill.id)) is not None
