"""Making and answering offers. A repeated request changes nothing."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, select

from soglia.chats.messages import check_can_write
from soglia.chats.models import ChatEvent, ChatParticipant, ChatThread
from soglia.chats.threads import lock_participant
from soglia.core.client_ids import claim_client_id
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.listings.models import Listing, ListingStatus
from soglia.listings.publication import check_not_under_offer
from soglia.sales.models import (
    IS_OFFER_OPEN,
    Offer,
    OfferStatus,
    Sale,
    SaleSide,
    SaleStatus,
    SaleStep,
    SaleStepKind,
)
from soglia.sales.participants import announce_event, get_side, invalidate_listing_status
from soglia.sales.schemas import CreateOfferRequest

_NEGOTIABLE_STATUSES = (ListingStatus.ACTIVE, ListingStatus.UNDER_OFFER)


def create_offer(author: ChatParticipant, request: CreateOfferRequest) -> None:
    """Other buyers can make offers while the listing is under offer, in case its sale fails."""
    if not claim_client_id(Offer, request.id, author.user_id):
        _check_side(author, _get_offer(author, request.id), is_author=True)
        return
    check_can_write(author)
    _get_negotiable_listing(author.thread)
    _check_no_sale_in_progress(author.thread)
    if request.countered_offer_id is None:
        _prepare_opening_offer(author)
        event = ChatEvent.OFFER_MADE
    else:
        countered_offer = _get_offer(author, request.countered_offer_id)
        _check_side(author, countered_offer, is_author=False)
        _end_offer(countered_offer, OfferStatus.COUNTERED)
        event = ChatEvent.OFFER_COUNTERED
    db.session.flush()

    offer = Offer(
        **request.model_dump(exclude={"validity_days"}),
        thread_id=author.thread_id,
        author=get_side(author),
        expires_at=get_current_time() + timedelta(days=request.validity_days),
    )
    db.session.add(offer)
    announce_event(author, event, offer.id)


def accept_offer(recipient: ChatParticipant, offer_id: UUID) -> None:
    """Start a sale and put the listing under offer."""
    offer = _get_offer(recipient, offer_id)
    _check_side(recipient, offer, is_author=False)
    if offer.status is OfferStatus.ACCEPTED:
        return
    check_can_write(recipient)
    _end_offer(offer, OfferStatus.ACCEPTED)
    listing = _get_negotiable_listing(recipient.thread)
    check_not_under_offer(listing)

    listing.status = ListingStatus.UNDER_OFFER
    listing.sale_thread_id = recipient.thread_id
    steps = {kind: SaleStep(kind=kind) for kind in SaleStepKind}
    db.session.add(Sale(thread=recipient.thread, listing=listing, offer=offer, steps=steps))
    announce_event(recipient, ChatEvent.OFFER_ACCEPTED, offer.id)
    invalidate_listing_status(listing)


def decline_offer(recipient: ChatParticipant, offer_id: UUID) -> None:
    offer = _get_offer(recipient, offer_id)
    _check_side(recipient, offer, is_author=False)
    if offer.status is not OfferStatus.DECLINED:
        check_can_write(recipient)
        _end_offer(offer, OfferStatus.DECLINED)
        announce_event(recipient, ChatEvent.OFFER_DECLINED, offer.id)


def withdraw_offer(author: ChatParticipant, offer_id: UUID) -> None:
    """Allowed in a read-only thread, where the offer could be accepted after an unblock."""
    offer = _get_offer(author, offer_id)
    _check_side(author, offer, is_author=True)
    if offer.status is not OfferStatus.WITHDRAWN:
        _end_offer(offer, OfferStatus.WITHDRAWN)
        announce_event(author, ChatEvent.OFFER_WITHDRAWN, offer.id)


def close_listing_offers(listing: Listing) -> None:
    """The caller holds the home's lock."""
    close_offers(listing.seller_id, ChatThread.listing_id == listing.id)


def close_offers(user_id: UUID, thread_condition: ColumnElement[bool]) -> None:
    """Close the open offers of the matching threads, in which `user_id` is a participant."""
    statement = select(Offer).join(Offer.thread).where(thread_condition, IS_OFFER_OPEN)
    for offer in db.session.scalars(statement.order_by(Offer.thread_id)).all():
        if offer.status is OfferStatus.OPEN:
            sender = lock_participant(user_id, offer.thread_id)
            offer.stored_status = OfferStatus.CLOSED
            announce_event(sender, ChatEvent.OFFER_CLOSED, offer.id)


def _get_offer(participant: ChatParticipant, offer_id: UUID) -> Offer:
    offer = db.session.get(Offer, offer_id)
    if offer is None or offer.thread_id != participant.thread_id:
        raise NotFoundError("Offer", offer_id)
    return offer


def _get_negotiable_listing(thread: ChatThread) -> Listing:
    if thread.listing is None or thread.listing.status not in _NEGOTIABLE_STATUSES:
        message = f"The listing of thread {thread.id} is not on sale"
        raise ApiError(HTTPStatus.CONFLICT, "listing_unavailable", message)
    return thread.listing


def _check_no_sale_in_progress(thread: ChatThread) -> None:
    statement = select(Sale.id).filter_by(thread_id=thread.id, status=SaleStatus.IN_PROGRESS)
    if sale_id := db.session.scalar(statement):
        raise ApiError(HTTPStatus.CONFLICT, "sale_in_progress", f"Sale {sale_id} is in progress")


def _check_side(participant: ChatParticipant, offer: Offer, *, is_author: bool) -> None:
    if (offer.author is get_side(participant)) != is_author:
        role = "author" if is_author else "recipient"
        message = f"This operation is for the {role} of offer {offer.id}"
        raise ApiError(HTTPStatus.CONFLICT, "wrong_side", message)


def _prepare_opening_offer(author: ChatParticipant) -> None:
    """Store a previous offer's expiry, which frees the thread's entry in the unique index."""
    if get_side(author) is not SaleSide.BUYER:
        message = "A seller's offer requires counteredOfferId"
        raise ApiError(HTTPStatus.CONFLICT, "wrong_side", message)
    statement = select(Offer).where(Offer.thread_id == author.thread_id, IS_OFFER_OPEN)
    if offer := db.session.scalar(statement):
        if offer.status is OfferStatus.OPEN:
            raise ApiError(HTTPStatus.CONFLICT, "offer_already_open", f"Offer {offer.id} is open")
        offer.stored_status = OfferStatus.EXPIRED


def _end_offer(offer: Offer, status: OfferStatus) -> None:
    if offer.status is not OfferStatus.OPEN:
        code = "offer_expired" if offer.status is OfferStatus.EXPIRED else "offer_not_open"
        raise ApiError(HTTPStatus.CONFLICT, code, f"Offer {offer.id} is {offer.status}")
    offer.stored_status = status
