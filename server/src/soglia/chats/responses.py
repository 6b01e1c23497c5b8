"""Builds threads as one participant sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from soglia.accounts.models import User
from soglia.chats.blocks import UserBlocks, load_blocks
from soglia.chats.models import ChatParticipant
from soglia.chats.permissions import find_read_only_reason
from soglia.chats.schemas import ChatCounterpart, ChatMessageResponse, ChatResponse
from soglia.core.database import db
from soglia.listings.followed import build_followed_listing
from soglia.vault.models import VaultKeys


def build_chat_response(participant: ChatParticipant) -> ChatResponse:
    return build_chat_responses(participant.user_id, [participant])[0]


def build_chat_responses(
    user_id: UUID, participants: Sequence[ChatParticipant]
) -> list[ChatResponse]:
    """Runs two queries for any number of `participants`, which all belong to `user_id`."""
    blocks = load_blocks(user_id)
    rows = db.session.execute(
        select(
            ChatParticipant.thread_id, ChatParticipant.read_sequence_number, VaultKeys.public_key
        )
        .outerjoin(VaultKeys, VaultKeys.user_id == ChatParticipant.user_id)
        .where(
            ChatParticipant.thread_id.in_([participant.thread_id for participant in participants]),
            ChatParticipant.user_id != user_id,
        )
    ).all()
    read_sequence_numbers = {row.thread_id: row.read_sequence_number for row in rows}
    public_keys = {row.thread_id: row.public_key for row in rows}
    return [
        _build_response(
            participant,
            blocks,
            read_sequence_numbers.get(participant.thread_id, 0),
            public_keys.get(participant.thread_id),
        )
        for participant in participants
    ]


def _build_response(
    participant: ChatParticipant,
    blocks: UserBlocks,
    counterpart_read_sequence_number: int,
    counterpart_public_key: str | None,
) -> ChatResponse:
    thread, counterpart = participant.thread, participant.counterpart
    last_message = thread.last_message
    read_only_reason = find_read_only_reason(participant, blocks)
    return ChatResponse(
        id=thread.id,
        role="buyer" if participant.is_buyer else "seller",
        listing_id=thread.listing_id,
        buyer_id=thread.buyer_id,
        seller_id=thread.seller_id,
        listing=build_followed_listing(thread.listing) if thread.listing else None,
        counterpart=_build_counterpart(counterpart, counterpart_public_key),
        last_message=ChatMessageResponse.model_validate(last_message) if last_message else None,
        last_activity_at=participant.last_activity_at or thread.created_at,
        unread_count=participant.unread_count,
        read_sequence_number=participant.read_sequence_number,
        counterpart_read_sequence_number=0
        if read_only_reason
        else counterpart_read_sequence_number,
        is_blocked_by_me=counterpart is not None and counterpart.id in blocks.blocked_ids,
        read_only_reason=read_only_reason,
    )


def _build_counterpart(user: User | None, public_key: str | None) -> ChatCounterpart | None:
    if user is None:
        return None
    return ChatCounterpart(
        id=user.id,
        display_name=user.display_name,
        is_verified=user.is_verified,
        public_key=public_key,
    )
