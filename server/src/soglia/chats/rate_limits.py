"""Sliding-window limits on one user's new threads and messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from soglia.chats.models import ChatMessage, ChatThread
from soglia.core.clock import get_current_time
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.rate_limits import RateLimitError

MAX_THREADS_PER_DAY = 30
MAX_MESSAGES_PER_MINUTE = 60


def lock_sender(user_id: UUID) -> None:
    """Serialize a user's writes until the transaction ends. Take this before a thread's lock."""
    acquire_advisory_lock(f"chats:{user_id}")


def check_thread_limit(buyer_id: UUID) -> None:
    _check_row_count(
        ChatThread.buyer_id == buyer_id,
        ChatThread.created_at,
        window=timedelta(days=1),
        limit=MAX_THREADS_PER_DAY,
        error_code="too_many_chats",
    )


def check_message_limit(sender_id: UUID) -> None:
    _check_row_count(
        ChatMessage.sender_id == sender_id,
        ChatMessage.sent_at,
        window=timedelta(minutes=1),
        limit=MAX_MESSAGES_PER_MINUTE,
        error_code="too_many_messages",
    )


def _check_row_count(
    condition: ColumnElement[bool],
    time_column: InstrumentedAttribute[datetime],
    *,
    window: timedelta,
    limit: int,
    error_code: str,
) -> None:
    row_count, oldest_time = db.session.execute(
        select(func.count(), func.min(time_column)).where(
            condition, time_column > get_current_time() - window
        )
    ).one()
    if row_count >= limit:
        message = f"Reached the limit of {limit} per {window.total_seconds():.0f} seconds"
        raise RateLimitError(error_code, message, oldest_time + window)
