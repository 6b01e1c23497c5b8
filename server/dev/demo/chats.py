"""Replays the conversations of `chats.toml` through the product's services."""

import tomllib
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import cycle
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

import time_machine
from sqlalchemy import select

from soglia.accounts.models import PassportStatus, User
from soglia.accounts.service import create_user, find_user
from soglia.chats.messages import mark_messages_read, send_message
from soglia.chats.models import ChatParticipant, ChatThread
from soglia.chats.schemas import SendMessageRequest
from soglia.chats.threads import get_participant, open_thread
from soglia.core.clock import ITALY_TIME_ZONE, get_current_date, get_current_time
from soglia.core.database import commit_transaction, db
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.sales.offers import create_offer
from soglia.sales.schemas import CreateOfferRequest
from soglia.visits.schemas import ProposeVisitRequest
from soglia.visits.service import confirm_visit, propose_visit

CHATS_PATH = Path(__file__).with_name("chats.toml")
REPLY_INTERVAL = timedelta(minutes=23)
OFFER_VALIDITY_DAYS = 3


def load_demo_chats() -> None:
    """Skip a database that has a thread. Needs an app context and the demo listings."""
    if db.session.scalar(select(ChatThread.id).limit(1)) is not None:
        return
    for definition in tomllib.loads(CHATS_PATH.read_text(encoding="utf-8"))["conversations"]:
        if listing := _find_oldest_listing(definition["seller"]["email"]):
            listing.seller.display_name = definition["seller"]["name"]
            _replay_conversation(_prepare_buyer(**definition["buyer"]), listing, definition)
    commit_transaction()


def _find_oldest_listing(seller_email: str) -> Listing | None:
    statement = select(Listing).join(Listing.seller).where(User.email == seller_email, IS_ACTIVE)
    return db.session.scalar(statement.order_by(Listing.published_at).limit(1))


def _prepare_buyer(email: str, name: str) -> User:
    buyer = find_user(email) or create_user(email)
    buyer.display_name, buyer.passport_status = name, PassportStatus.VERIFIED
    return buyer


def _replay_conversation(user: User, listing: Listing, definition: dict[str, Any]) -> None:
    now, today = get_current_time(), get_current_date()
    with time_machine.travel(now - timedelta(hours=definition["age_hours"])) as clock:
        buyer = open_thread(user, listing.id)
        seller = get_participant(listing.seller_id, buyer.thread_id)
        for sender, body in zip(cycle([buyer, seller]), definition["messages"]):
            _send_text(sender, body)
            clock.shift(REPLY_INTERVAL)

        if visit := definition.get("visit"):
            day = today + timedelta(days=visit["day_offset"])
            times = [datetime.combine(day, time, ITALY_TIME_ZONE) for time in visit["times"]]
            _mark_thread_read(buyer)
            proposal = propose_visit(buyer, ProposeVisitRequest(id=uuid4(), times=times))
            if visit["is_confirmed"]:
                clock.shift(REPLY_INTERVAL)
                _mark_thread_read(seller)
                confirm_visit(seller, proposal, times[0])

        if negotiation := definition.get("negotiation"):
            clock.move_to(now - timedelta(hours=negotiation["age_hours"]))
            _send_text(seller, negotiation["message"])
            offer_id = None
            for author, key in [(buyer, "offer_ratio"), (seller, "counter_offer_ratio")]:
                clock.shift(REPLY_INTERVAL)
                amount_eur = listing.price_eur * Decimal(str(negotiation[key]))
                offer_id = _make_offer(author, amount_eur, offer_id)


def _mark_thread_read(reader: ChatParticipant) -> None:
    mark_messages_read(reader.user_id, reader.thread_id, reader.thread.last_sequence_number)


def _send_text(sender: ChatParticipant, body: str) -> None:
    _mark_thread_read(sender)
    send_message(sender.user_id, sender.thread_id, SendMessageRequest(id=uuid4(), body=body))


def _make_offer(
    author: ChatParticipant, amount_eur: Decimal, countered_offer_id: UUID | None
) -> UUID:
    request = CreateOfferRequest(
        id=uuid4(),
        amount_eur=Decimal(round(amount_eur / 1000) * 1000),
        has_mortgage_condition=True,
        validity_days=OFFER_VALIDITY_DAYS,
        countered_offer_id=countered_offer_id,
    )
    _mark_thread_read(author)
    create_offer(author, request)
    return request.id
