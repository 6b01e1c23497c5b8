"""Threads, each participant's state in them, messages and blocks."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.chats.payment_warnings import PaymentWarning
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.listings.models import Listing
from soglia.vault.models import DocumentShare


class MessageKind(StrEnum):
    """A deleted account's messages lose their content and keep their sequence numbers."""

    TEXT = auto()
    DOCUMENT = auto()
    EVENT = auto()
    DELETED = auto()


class ChatEvent(StrEnum):
    """What the sender of an event message did to the visit, offer or sale `subject_id`."""

    VISIT_PROPOSED = auto()
    VISIT_CONFIRMED = auto()
    VISIT_RESCHEDULED = auto()
    VISIT_CANCELLED = auto()
    OFFER_MADE = auto()
    OFFER_COUNTERED = auto()
    OFFER_ACCEPTED = auto()
    OFFER_DECLINED = auto()
    OFFER_WITHDRAWN = auto()
    OFFER_CLOSED = auto()
    SALE_UPDATED = auto()
    SALE_ADVANCED = auto()
    SALE_COMPLETED = auto()
    SALE_CANCELLED = auto()


class ChatThread(Base):
    """A thread outlives its listing and one of its users; the deleted record's id becomes null.

    Its row lock guards `last_sequence_number` and its participants' read state.
    """

    __tablename__ = "chat_threads"
    __table_args__ = (
        UniqueConstraint("listing_id", "buyer_id"),
        Index(None, "buyer_id", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey(Listing.id, ondelete="SET NULL"))
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    seller_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    listing: Mapped[Listing | None] = relationship()
    buyer: Mapped[User | None] = relationship(foreign_keys=buyer_id)
    seller: Mapped[User | None] = relationship(foreign_keys=seller_id)
    last_message: Mapped["ChatMessage | None"] = relationship(
        primaryjoin=lambda: and_(
            ChatMessage.thread_id == ChatThread.id,
            ChatMessage.sequence_number == ChatThread.last_sequence_number,
        ),
        viewonly=True,
    )


class ChatParticipant(Base):
    """One user's state in a thread. A null `last_activity_at` keeps it out of their inbox.

    `emailed_sequence_number` is the message that caused the latest unread-message email.
    """

    __tablename__ = "chat_participants"
    __table_args__ = (Index(None, "user_id", "last_activity_at", "thread_id"),)

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(ChatThread.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    read_sequence_number: Mapped[int] = mapped_column(default=0)
    emailed_sequence_number: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime | None]

    thread: Mapped[ChatThread] = relationship()
    user: Mapped[User] = relationship()

    @property
    def is_buyer(self) -> bool:
        return self.user_id == self.thread.buyer_id

    @property
    def counterpart(self) -> User | None:
        return self.thread.seller if self.is_buyer else self.thread.buyer


class ChatMessage(Base):
    """The sender chooses `id`. `sequence_number` counts from 1 in each thread, without gaps."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence_number"),
        Index(None, "sender_id", "sent_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey(ChatThread.id, ondelete="CASCADE"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    kind: Mapped[MessageKind]
    body: Mapped[str]
    share_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(DocumentShare.id, ondelete="SET NULL"), index=True
    )
    warning: Mapped[PaymentWarning | None]
    event: Mapped[ChatEvent | None]
    subject_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]

    share: Mapped[DocumentShare | None] = relationship(lazy="joined")


class UserBlock(Base):
    """Stops messages in both directions, in every thread of the two users."""

    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
