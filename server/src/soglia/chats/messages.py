"""Sending, listing and marking messages as read."""

from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import func, select, update

from soglia.chats import rate_limits
from soglia.chats.blocks import load_blocks
from soglia.chats.models import ChatEvent, ChatMessage, ChatParticipant, MessageKind
from soglia.chats.payment_warnings import find_payment_warning
from soglia.chats.permissions import ChatForbiddenError, find_read_only_reason, is_thread_writable
from soglia.chats.schemas import (
    ChatMessageQuery,
    ChatMessageResponse,
    ChatReadEvent,
    SendMessageRequest,
)
from soglia.chats.tasks import schedule_unread_check
from soglia.chats.threads import get_counterpart, lock_participant
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, InvalidFieldsError, NotFoundError
from soglia.core.pagination import Page, fetch_page
from soglia.core.realtime import emit_user_event
from soglia.vault.shares import create_share


def lock_thread_for_writing(user_id: UUID, thread_id: UUID) -> ChatParticipant:
    """Take the user's lock, then the thread's. Raises `NotFoundError` for a non-participant."""
    rate_limits.lock_sender(user_id)
    return lock_participant(user_id, thread_id)


def check_can_write(sender: ChatParticipant) -> None:
    """Raise 403 in a read-only thread, and 429 at the message limit, which events count towards."""
    if reason := find_read_only_reason(sender, load_blocks(sender.user_id)):
        raise ChatForbiddenError(reason)
    rate_limits.check_message_limit(sender.user_id)


def send_message(sender_id: UUID, thread_id: UUID, request: SendMessageRequest) -> ChatMessage:
    if not request.body and request.share is None:
        raise InvalidFieldsError({"body": "missing"})
    sender = lock_thread_for_writing(sender_id, thread_id)
    if stored_message := _find_replayed_message(sender, request.id):
        return stored_message
    check_can_write(sender)

    recipient_id = get_counterpart(sender).id
    share = create_share(sender_id, recipient_id, request.share) if request.share else None
    message = ChatMessage(
        id=request.id,
        kind=MessageKind.DOCUMENT if share else MessageKind.TEXT,
        body=request.body,
        share=share,
        warning=find_payment_warning(f"{share.title} {request.body}" if share else request.body),
    )
    _append_message(sender, message)
    return message


def append_event_message(sender: ChatParticipant, event: ChatEvent, subject_id: UUID) -> None:
    """Record what `sender` did. The caller holds the thread's lock and has checked permissions."""
    message = ChatMessage(
        id=uuid4(), kind=MessageKind.EVENT, body="", event=event, subject_id=subject_id
    )
    _append_message(sender, message)


def list_messages(user_id: UUID, thread_id: UUID, query: ChatMessageQuery) -> Page[ChatMessage]:
    if db.session.get(ChatParticipant, (thread_id, user_id)) is None:
        raise NotFoundError("ChatThread", thread_id)
    statement = select(ChatMessage).filter_by(thread_id=thread_id)
    if query.after is not None:
        statement = statement.where(ChatMessage.sequence_number > query.after)
    key_columns = [ChatMessage.sequence_number]
    return fetch_page(statement, query, key_columns, descending=query.after is None)


def mark_messages_read(user_id: UUID, thread_id: UUID, sequence_number: int) -> None:
    """Advance the read mark. It never moves back or beyond the thread's last message."""
    reader = lock_participant(user_id, thread_id)
    sequence_number = min(sequence_number, reader.thread.last_sequence_number)
    if sequence_number <= reader.read_sequence_number:
        return
    reader.unread_count = db.session.scalars(
        select(func.count()).where(
            ChatMessage.thread_id == thread_id,
            ChatMessage.sequence_number > sequence_number,
            ChatMessage.sender_id.is_distinct_from(user_id),
        )
    ).one()
    reader.read_sequence_number = sequence_number

    user_ids = [user_id, get_counterpart(reader).id] if is_thread_writable(reader) else [user_id]
    event = ChatReadEvent(thread_id=thread_id, user_id=user_id, sequence_number=sequence_number)
    emit_user_event(user_ids, "chatRead", event.model_dump(mode="json"))


def _find_replayed_message(sender: ChatParticipant, message_id: UUID) -> ChatMessage | None:
    message = db.session.get(ChatMessage, message_id)
    if message and (message.thread_id, message.sender_id) != (sender.thread_id, sender.user_id):
        description = f"id {message_id} belongs to another message"
        raise ApiError(HTTPStatus.CONFLICT, "message_id_conflict", description)
    return message


def _append_message(sender: ChatParticipant, message: ChatMessage) -> None:
    sender.thread.last_sequence_number += 1
    message.thread_id = sender.thread_id
    message.sequence_number = sender.thread.last_sequence_number
    message.sender_id = sender.user_id
    message.sent_at = sender.last_activity_at = get_current_time()
    db.session.add(message)

    user_ids = [sender.user_id]
    if recipient := sender.counterpart:
        user_ids.append(recipient.id)
        db.session.execute(
            update(ChatParticipant)
            .filter_by(thread_id=message.thread_id, user_id=recipient.id)
            .values(unread_count=ChatParticipant.unread_count + 1, last_activity_at=message.sent_at)
        )
        schedule_unread_check(message, recipient.id)
    payload = ChatMessageResponse.model_validate(message).model_dump(mode="json")
    emit_user_event(user_ids, "chatMessage", payload)
