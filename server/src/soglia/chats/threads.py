"""Opening, loading and leaving threads."""

from uuid import UUID

from sqlalchemy import Select, delete, func, select, update
from sqlalchemy.orm import joinedload, lazyload

from soglia.accounts.models import User
from soglia.chats import rate_limits
from soglia.chats.models import ChatMessage, ChatParticipant, ChatThread, MessageKind
from soglia.chats.permissions import ChatForbiddenError, ReadOnlyReason, check_can_open_thread
from soglia.cities.models import Zone
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.listings.counters import increment_counter
from soglia.listings.models import Listing

_LOAD_THREAD = joinedload(ChatParticipant.thread, innerjoin=True).options(
    joinedload(ChatThread.buyer),
    joinedload(ChatThread.seller),
    joinedload(ChatThread.last_message),
    joinedload(ChatThread.listing).options(
        # The listing's seller is the thread's, which the session already holds.
        lazyload(Listing.seller),
        joinedload(Listing.zone).lazyload(Zone.city),
    ),
)


def open_thread(buyer: User, listing_id: UUID) -> ChatParticipant:
    """Return the buyer's side of their thread about the listing, which is created once."""
    rate_limits.lock_sender(buyer.id)
    thread_id = db.session.scalar(
        select(ChatThread.id).filter_by(listing_id=listing_id, buyer_id=buyer.id)
    )
    if thread_id is None:
        thread_id = _create_thread(buyer, listing_id).id
    elif not buyer.is_verified:
        raise ChatForbiddenError(ReadOnlyReason.PASSPORT_REQUIRED)
    return get_participant(buyer.id, thread_id)


def get_participant(user_id: UUID, thread_id: UUID) -> ChatParticipant:
    participant = find_participant(user_id, thread_id)
    if participant is None:
        raise NotFoundError("ChatThread", thread_id)
    return participant


def find_participant(user_id: UUID, thread_id: UUID) -> ChatParticipant | None:
    return db.session.scalar(_select_participants(user_id).filter_by(thread_id=thread_id))


def lock_participant(user_id: UUID, thread_id: UUID) -> ChatParticipant:
    """Lock the thread's row until the transaction ends, then load the participant."""
    db.session.execute(
        select(ChatThread.id)
        .join(ChatParticipant)
        .where(ChatThread.id == thread_id, ChatParticipant.user_id == user_id)
        .with_for_update(of=ChatThread, key_share=True)
    )
    return get_participant(user_id, thread_id)


def get_counterpart(participant: ChatParticipant) -> User:
    if participant.counterpart is None:
        raise ChatForbiddenError(ReadOnlyReason.COUNTERPART_DELETED)
    return participant.counterpart


def list_inbox(user_id: UUID, query: PageQuery) -> Page[ChatParticipant]:
    statement = _select_participants(user_id).where(ChatParticipant.last_activity_at.is_not(None))
    key_columns = (ChatParticipant.last_activity_at, ChatParticipant.thread_id)
    return fetch_page(statement, query, key_columns, descending=True)


def count_unread_messages(user_id: UUID) -> int:
    statement = select(func.sum(ChatParticipant.unread_count)).filter_by(user_id=user_id)
    return db.session.scalar(statement) or 0


def leave_threads(user_id: UUID) -> None:
    """Before deleting a user, erase their messages and the threads that nobody else can read."""
    thread_ids = select(ChatParticipant.thread_id).filter_by(user_id=user_id)
    db.session.execute(
        select(ChatThread.id)
        .where(ChatThread.id.in_(thread_ids))
        .order_by(ChatThread.id)
        .with_for_update()
    )
    db.session.execute(
        update(ChatMessage)
        .filter_by(sender_id=user_id)
        .values(
            kind=MessageKind.DELETED,
            body="",
            share_id=None,
            warning=None,
            event=None,
            subject_id=None,
        )
    )
    invalidate_user_threads(user_id)
    db.session.execute(
        delete(ChatThread).where(
            ChatThread.id.in_(thread_ids),
            ChatThread.buyer_id.is_(None) | ChatThread.seller_id.is_(None),
        )
    )


def invalidate_user_threads(user_id: UUID) -> None:
    """Make `user_id` and each counterpart refetch their threads."""
    _invalidate_threads(select(ChatParticipant.thread_id).filter_by(user_id=user_id))


def invalidate_home_threads(home: Home) -> None:
    """Make the participants refetch the threads about the listings of `home`."""
    _invalidate_threads(select(ChatThread.id).join(Listing).where(Listing.home_id == home.id))


def _invalidate_threads(thread_ids: Select[UUID]) -> None:
    statement = select(ChatParticipant.user_id).where(ChatParticipant.thread_id.in_(thread_ids))
    invalidate_user_caches(db.session.scalars(statement.distinct()), "chats")


def _create_thread(buyer: User, listing_id: UUID) -> ChatThread:
    listing = db.session.get(Listing, listing_id)
    if listing is None or listing.published_at is None:
        raise NotFoundError("Listing", listing_id)
    check_can_open_thread(buyer, listing)
    rate_limits.check_thread_limit(buyer.id)

    thread = ChatThread(listing=listing, buyer=buyer, seller=listing.seller)
    db.session.add(ChatParticipant(thread=thread, user=buyer, last_activity_at=get_current_time()))
    db.session.add(ChatParticipant(thread=thread, user=listing.seller))
    db.session.flush()
    increment_counter(listing.id, Listing.contact_count)
    invalidate_user_caches([buyer.id], "chats")
    invalidate_user_caches([listing.seller_id], "listings")
    return thread


def _select_participants(user_id: UUID) -> Select[ChatParticipant]:
    return select(ChatParticipant).filter_by(user_id=user_id).options(_LOAD_THREAD)
