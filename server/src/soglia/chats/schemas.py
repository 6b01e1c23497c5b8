"""Request and response bodies of the chat routes, and the payloads of their events."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from soglia.chats.models import ChatEvent, MessageKind
from soglia.chats.payment_warnings import PaymentWarning
from soglia.chats.permissions import ReadOnlyReason
from soglia.core.pagination import PageQuery, PageResponse
from soglia.core.schemas import RequestSchema, ResponseSchema, UserText
from soglia.listings.followed import FollowedListing
from soglia.vault.schemas import CreateShareRequest, ShareResponse

MAX_MESSAGE_LENGTH = 2000

SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class OpenChatRequest(RequestSchema):
    listing_id: UUID


class SendMessageRequest(RequestSchema):
    """A repeated `id` returns the stored message. `body` may be empty only with a `share`."""

    id: UUID
    body: UserText = Field(default="", max_length=MAX_MESSAGE_LENGTH)
    share: CreateShareRequest | None = None


class MarkChatReadRequest(RequestSchema):
    sequence_number: SequenceNumber


class ChatMessageQuery(PageQuery):
    after: SequenceNumber | None = None


class ChatMessageResponse(ResponseSchema):
    """`senderId` is null once the sender's account is deleted, and `share` once either one is.

    Only an `event` message has `event` and `subjectId`, the id of its visit, offer or sale.
    """

    id: UUID
    thread_id: UUID
    sequence_number: int
    sender_id: UUID | None
    kind: MessageKind
    body: str
    share: ShareResponse | None
    warning: PaymentWarning | None
    event: ChatEvent | None
    subject_id: UUID | None
    sent_at: datetime


class ChatMessagePage(PageResponse[ChatMessageResponse]):
    pass


class ChatReadEvent(ResponseSchema):
    thread_id: UUID
    user_id: UUID
    sequence_number: int


class ChatCounterpart(ResponseSchema):
    id: UUID
    display_name: str | None
    is_verified: bool
    public_key: str | None


class ChatResponse(ResponseSchema):
    """A thread as one participant sees it. `counterpart` is null once that account is deleted."""

    id: UUID
    role: Literal["buyer", "seller"]
    listing_id: UUID | None
    buyer_id: UUID | None
    seller_id: UUID | None
    listing: FollowedListing | None
    counterpart: ChatCounterpart | None
    last_message: ChatMessageResponse | None
    last_activity_at: datetime
    unread_count: int
    read_sequence_number: int
    counterpart_read_sequence_number: int
    is_blocked_by_me: bool
    read_only_reason: ReadOnlyReason | None


class ChatPage(PageResponse[ChatResponse]):
    """`unreadCount` is the number of unread messages in all of the user's threads."""

    unread_count: int
