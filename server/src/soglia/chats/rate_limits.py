"""Sliding-window limits on one user's new threads and messages."""

from datetime import timedelta
from uuid import UUID

from soglia.chats.models import ChatMessage, ChatThread
from soglia.core.database import acquire_advisory_lock
from soglia.core.row_limits import check_row_limit

MAX_THREADS_PER_DAY = 30
MAX_MESSAGES_PER_MINUTE = 60


def lock_sender(user_id: UUID) -> None:
    """Serialize a user's writes until the transaction ends. Take this before a thread's lock."""
    acquire_advisory_lock(f"chats:{user_id}")


def check_thread_limit(buyer_id: UUID) -> None:
    check_row_limit(
        ChatThread.buyer_id == buyer_id,
        ChatThread.created_at,
        window=timedelta(days=1),
        limit=MAX_THREADS_PER_DAY,
        error_code="too_many_chats",
    )


def check_message_limit(sender_id: UUID) -> None:
    check_row_limit(
        ChatMessage.sender_id == sender_id,
        ChatMessage.sent_at,
        window=timedelta(minutes=1),
        limit=MAX_MESSAGES_PER_MINUTE,
        error_code="too_many_messages",
    )
