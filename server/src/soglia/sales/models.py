"""Offers, and the sales that accepted offers start. Both belong to a chat thread."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from soglia.chats.models import ChatThread
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.listings.models import Listing


class SaleSide(StrEnum):
    BUYER = auto()
    SELLER = auto()


class OfferStatus(StrEnum):
    """An open offer is closed when its listing is sold or withdrawn, or an account is deleted."""

    OPEN = auto()
    ACCEPTED = auto()
    COUNTERED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()
    CLOSED = auto()


class SaleStatus(StrEnum):
    IN_PROGRESS = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class SaleStepKind(StrEnum):
    """In the order of the timeline."""

    PROPOSAL = auto()
    PRELIMINARY_CONTRACT = auto()
    DEED = auto()


class CancellationReason(StrEnum):
    """Only the server sets `listing_unavailable` and `account_deleted`."""

    MORTGAGE_REFUSED = auto()
    DOCUMENT_PROBLEM = auto()
    NO_AGREEMENT = auto()
    NO_RESPONSE = auto()
    CHANGED_MIND = auto()
    OTHER = auto()
    LISTING_UNAVAILABLE = auto()
    ACCOUNT_DELETED = auto()


class Offer(Base):
    """`stored_status` stays open after `expires_at`, until the thread's next offer."""

    __tablename__ = "offers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(ChatThread.id, ondelete="CASCADE"), index=True
    )
    author: Mapped[SaleSide]
    stored_status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.OPEN)
    amount_eur: Mapped[Decimal]
    has_mortgage_condition: Mapped[bool]
    countered_offer_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]

    thread: Mapped[ChatThread] = relationship()

    @property
    def status(self) -> OfferStatus:
        if self.stored_status is OfferStatus.OPEN and self.expires_at <= get_current_time():
            return OfferStatus.EXPIRED
        return self.stored_status


class Sale(Base):
    """`buyer_home` is the body of the buyer's `POST /homes`, stored at completion."""

    __tablename__ = "sales"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(ChatThread.id, ondelete="CASCADE"), index=True
    )
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Listing.id, ondelete="SET NULL"), index=True
    )
    offer_id: Mapped[UUID] = mapped_column(ForeignKey(Offer.id, ondelete="CASCADE"), unique=True)
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.IN_PROGRESS)
    checked_item_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
    sold_on: Mapped[date | None]
    cancelled_by: Mapped[SaleSide | None]
    cancellation_reason: Mapped[CancellationReason | None]
    buyer_home: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    thread: Mapped[ChatThread] = relationship()
    listing: Mapped[Listing | None] = relationship()
    offer: Mapped[Offer] = relationship()
    steps: Mapped[dict[SaleStepKind, "SaleStep"]] = relationship(
        collection_class=attribute_keyed_dict("kind"),
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
    )


class SaleStep(Base):
    __tablename__ = "sale_steps"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey(Sale.id, ondelete="CASCADE"), primary_key=True)
    kind: Mapped[SaleStepKind] = mapped_column(primary_key=True)
    planned_on: Mapped[date | None]
    is_skipped: Mapped[bool] = mapped_column(default=False)
    buyer_confirmed_at: Mapped[datetime | None]
    seller_confirmed_at: Mapped[datetime | None]

    @property
    def is_done(self) -> bool:
        return self.buyer_confirmed_at is not None and self.seller_confirmed_at is not None

    @property
    def has_confirmation(self) -> bool:
        return self.buyer_confirmed_at is not None or self.seller_confirmed_at is not None


IS_OFFER_OPEN = Offer.stored_status == OfferStatus.OPEN
IS_IN_PROGRESS = Sale.status == SaleStatus.IN_PROGRESS

Index("uq_offers_open_thread_id", Offer.thread_id, unique=True, postgresql_where=IS_OFFER_OPEN)
Index(
    "uq_sales_in_progress_listing_id", Sale.listing_id, unique=True, postgresql_where=IS_IN_PROGRESS
)
