"""Loading a sale, and its two endings: completion and cancellation."""

from datetime import date
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from soglia.chats.models import ChatEvent, ChatParticipant, ChatThread
from soglia.chats.threads import lock_participant
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.homes.models import Home
from soglia.listings.models import Listing
from soglia.listings.publication import record_sale, reopen_listing
from soglia.sales.models import IS_IN_PROGRESS, CancellationReason, Sale, SaleSide, SaleStatus
from soglia.sales.offers import close_offers
from soglia.sales.participants import announce_event, get_side, invalidate_listing_status
from soglia.sales.schemas import BuyerHomePrefill, TransferredHomeFields


def get_sale(participant: ChatParticipant, sale_id: UUID) -> Sale:
    sale = db.session.get(Sale, sale_id)
    if sale is None or sale.thread_id != participant.thread_id:
        raise NotFoundError("Sale", sale_id)
    return sale


def check_in_progress(sale: Sale) -> None:
    if sale.status is not SaleStatus.IN_PROGRESS:
        raise ApiError(HTTPStatus.CONFLICT, "sale_ended", f"Sale {sale.id} is {sale.status}")


def complete_sale(participant: ChatParticipant, sale: Sale, sold_on: date) -> None:
    listing = db.session.get_one(Listing, sale.listing_id)
    home = db.session.get_one(Home, listing.home_id)
    prefill = BuyerHomePrefill(
        **dict(TransferredHomeFields.model_validate(home)),
        id=uuid4(),
        purchase_price_eur=sale.offer.amount_eur,
        purchase_date=sold_on,
    )
    sale.buyer_home = prefill.model_dump(mode="json", by_alias=False)
    sale.status, sale.ended_at, sale.sold_on = SaleStatus.COMPLETED, get_current_time(), sold_on
    record_sale(listing, sale.offer.amount_eur, sold_on)
    home.is_sold_by_deed = True
    announce_event(participant, ChatEvent.SALE_COMPLETED, sale.id)
    invalidate_listing_status(listing)


def cancel_sale(participant: ChatParticipant, sale: Sale, reason: CancellationReason) -> None:
    """Allowed in a read-only thread, so that a block or a suspension cannot bind the listing."""
    if sale.status is not SaleStatus.CANCELLED:
        check_in_progress(sale)
        _record_cancellation(participant, sale, reason, cancelled_by=get_side(participant))


def cancel_moderated_sales(seller_id: UUID, listing_id: UUID | None = None) -> None:
    """Before a removal or a suspension, cancel the sale of `listing_id` or of every listing."""
    condition = ChatThread.seller_id == seller_id
    if listing_id is not None:
        condition &= ChatThread.listing_id == listing_id
    _cancel_sales(seller_id, condition, CancellationReason.LISTING_UNAVAILABLE)


def leave_negotiations(user_id: UUID) -> None:
    """Before deleting a user, end their offers and sales and erase their home prefills."""
    is_participant = (ChatThread.buyer_id == user_id) | (ChatThread.seller_id == user_id)
    _cancel_sales(user_id, is_participant, CancellationReason.ACCOUNT_DELETED)
    close_offers(user_id, is_participant)
    purchase_thread_ids = select(ChatThread.id).filter_by(buyer_id=user_id)
    db.session.execute(
        update(Sale).where(Sale.thread_id.in_(purchase_thread_ids)).values(buyer_home=None)
    )


def _cancel_sales(
    user_id: UUID, thread_condition: ColumnElement[bool], reason: CancellationReason
) -> None:
    """The caller holds the locks of the matching threads' homes."""
    statement = select(Sale).join(Sale.thread).where(thread_condition, IS_IN_PROGRESS)
    for sale in db.session.scalars(statement.order_by(Sale.thread_id)).all():
        participant = lock_participant(user_id, sale.thread_id)
        _record_cancellation(participant, sale, reason, cancelled_by=None)


def _record_cancellation(
    sender: ChatParticipant, sale: Sale, reason: CancellationReason, cancelled_by: SaleSide | None
) -> None:
    sale.status, sale.ended_at = SaleStatus.CANCELLED, get_current_time()
    sale.cancellation_reason, sale.cancelled_by = reason, cancelled_by
    listing = db.session.get_one(Listing, sale.listing_id)
    reopen_listing(listing)
    announce_event(sender, ChatEvent.SALE_CANCELLED, sale.id)
    invalidate_listing_status(listing)
