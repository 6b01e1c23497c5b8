"""Replays the conversations of `chats.toml` through the product's services."""

import tomllib
from datetime import timedelta
from itertools import cycle
from pathlib import Path
from typing import Any
from uuid import uuid4

import time_machine
from sqlalchemy import select

from soglia.accounts.models import PassportStatus, User
from soglia.accounts.service import create_user, find_user
from soglia.chats.messages import mark_messages_read, send_message
from soglia.chats.models import ChatThread
from soglia.chats.schemas import SendMessageRequest
from soglia.chats.threads import open_thread
from soglia.core.clock import get_current_time
from soglia.core.database import commit_transaction, db
from soglia.listings.models import IS_ACTIVE, Listing

CHATS_PATH = Path(__file__).with_name("chats.toml")
REPLY_INTERVAL = timedelta(minutes=23)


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


def _replay_conversation(buyer: User, listing: Listing, definition: dict[str, Any]) -> None:
    start_time = get_current_time() - timedelta(hours=definition["age_hours"])
    sender_ids = cycle([buyer.id, listing.seller_id])
    with time_machine.travel(start_time) as clock:
        thread = open_thread(buyer, listing.id).thread
        for sender_id, body in zip(sender_ids, definition["messages"], strict=False):
            mark_messages_read(sender_id, thread.id, thread.last_sequence_number)
            send_message(sender_id, thread.id, SendMessageRequest(id=uuid4(), body=body))
            clock.shift(REPLY_INTERVAL)
