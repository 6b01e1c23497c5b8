"""The locks of a negotiation, and how its two sides are notified."""

from uuid import UUID

from sqlalchemy import select

from soglia.accounts.models import User
from soglia.chats.messages import append_event_message
from soglia.chats.models import ChatEvent, ChatParticipant, ChatThread
from soglia.chats.rate_limits import lock_sender
from soglia.chats.threads import lock_participant
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.listings.models import Listing
from soglia.sales.models import SaleSide


def lock_negotiation(user_id: UUID, thread_id: UUID) -> ChatParticipant:
    """Lock the sender, both accounts against deletion, the home and the thread, in that order.

    The home's lock serializes the writes of all threads about its listing, and the seller's edits.
    """
    if (
        db.session.scalar(
            select(ChatParticipant.user_id).filter_by(thread_id=thread_id, user_id=user_id)
        )
        is None
    ):
        raise NotFoundError("ChatThread", thread_id)
    lock_sender(user_id)
    db.session.execute(
        select(User.id)
        .where(User.id.in_(select(ChatParticipant.user_id).filter_by(thread_id=thread_id)))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True)
    )
    _lock_thread_home(thread_id)
    return lock_participant(user_id, thread_id)


def _lock_thread_home(thread_id: UUID) -> None:
    home_id = select(Listing.home_id).join(ChatThread).where(ChatThread.id == thread_id)
    db.session.execute(select(Home.id).where(Home.id.in_(home_id)).with_for_update())


def lock_user_homes(user_id: UUID) -> None:
    """Lock the homes that `user_id` owns or has a thread about. Call before locking threads."""
    listed_home_ids = select(Listing.home_id).join(ChatThread).where(ChatThread.buyer_id == user_id)
    home_ids = select(Home.id).filter_by(owner_id=user_id).union(listed_home_ids)
    db.session.execute(
        select(Home.id).where(Home.id.in_(home_ids)).order_by(Home.id).with_for_update()
    )


def get_side(participant: ChatParticipant) -> SaleSide:
    return SaleSide.BUYER if participant.is_buyer else SaleSide.SELLER


def announce_event(sender: ChatParticipant, event: ChatEvent, subject_id: UUID) -> None:
    append_event_message(sender, event, subject_id)
    invalidate_negotiation(sender.thread)


def invalidate_negotiation(thread: ChatThread) -> None:
    invalidate_user_caches(filter(None, [thread.buyer_id, thread.seller_id]), "sales")


def invalidate_listing_status(listing: Listing) -> None:
    """Make the seller and every buyer who has a thread about `listing` refetch its status."""
    buyer_ids = db.session.scalars(select(ChatThread.buyer_id).filter_by(listing_id=listing.id))
    user_ids = [listing.seller_id, *filter(None, buyer_ids)]
    invalidate_user_caches(user_ids, "chats", "listings", "market", "favourites")
