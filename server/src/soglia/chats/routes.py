"""HTTP routes of threads, messages and blocks."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.chats import blocks, messages, threads
from soglia.chats.responses import build_chat_response, build_chat_responses
from soglia.chats.schemas import (
    ChatMessagePage,
    ChatMessageQuery,
    ChatMessageResponse,
    ChatPage,
    ChatResponse,
    MarkChatReadRequest,
    OpenChatRequest,
    SendMessageRequest,
)
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery

blueprint = Blueprint("chats", __name__)


@blueprint.post("/chats")
@endpoint(Access.USER, HTTPStatus.CREATED)
def open_chat(json: OpenChatRequest) -> ChatResponse:
    """Open a verified buyer's thread about a listing, or return the existing one."""
    return build_chat_response(threads.open_thread(get_authenticated_user(), json.listing_id))


@blueprint.get("/chats")
@endpoint(Access.USER)
def list_chats(query: PageQuery) -> ChatPage:
    """List the user's threads, most recently active first."""
    user_id = get_authenticated_user().id
    page = threads.list_inbox(user_id, query)
    return ChatPage(
        items=build_chat_responses(user_id, page.items),
        next_cursor=page.next_cursor,
        unread_count=threads.count_unread_messages(user_id),
    )


@blueprint.get("/chats/<uuid:thread_id>")
@endpoint(Access.USER)
def get_chat(thread_id: UUID) -> ChatResponse:
    """Return one of the user's threads."""
    return build_chat_response(threads.get_participant(get_authenticated_user().id, thread_id))


@blueprint.get("/chats/<uuid:thread_id>/messages")
@endpoint(Access.USER)
def list_chat_messages(thread_id: UUID, query: ChatMessageQuery) -> ChatMessagePage:
    """List messages newest first, or those after the sequence number `after` oldest first."""
    page = messages.list_messages(get_authenticated_user().id, thread_id, query)
    return ChatMessagePage.model_validate(page)


@blueprint.post("/chats/<uuid:thread_id>/messages")
@endpoint(Access.USER, HTTPStatus.CREATED)
def send_chat_message(thread_id: UUID, json: SendMessageRequest) -> ChatMessageResponse:
    """Send text or a document. In a read-only thread, the 403's code is its `readOnlyReason`."""
    message = messages.send_message(get_authenticated_user().id, thread_id, json)
    return ChatMessageResponse.model_validate(message)


@blueprint.post("/chats/<uuid:thread_id>/read")
@endpoint(Access.USER)
def mark_chat_read(thread_id: UUID, json: MarkChatReadRequest) -> None:
    """Mark the messages up to `sequenceNumber` as read."""
    messages.mark_messages_read(get_authenticated_user().id, thread_id, json.sequence_number)


@blueprint.put("/chats/<uuid:thread_id>/block")
@endpoint(Access.USER)
def block_counterpart(thread_id: UUID) -> ChatResponse:
    """Block the counterpart in every thread, and revoke the shares between the two users."""
    participant = threads.lock_participant(get_authenticated_user().id, thread_id)
    blocks.block_user(participant.user_id, threads.get_counterpart(participant).id)
    return build_chat_response(participant)


@blueprint.delete("/chats/<uuid:thread_id>/block")
@endpoint(Access.USER)
def unblock_counterpart(thread_id: UUID) -> ChatResponse:
    """Remove the user's own block of the counterpart."""
    participant = threads.get_participant(get_authenticated_user().id, thread_id)
    blocks.unblock_user(participant.user_id, threads.get_counterpart(participant).id)
    return build_chat_response(participant)
