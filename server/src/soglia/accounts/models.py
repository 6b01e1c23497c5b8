"""Users, their signed-in devices and sign-in codes."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.core.formatting import Language


class Role(StrEnum):
    USER = auto()
    MODERATOR = auto()


class PassportStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class User(Base):
    """`email` (lower case) and `phone` (E.164) are stored only once verified.

    `biometric_lock` is the user's latest choice, or null before the first. It only decides whether
    a new device offers the lock. Only `coins.ledger` writes `coin_balance`, and only `moderation`
    changes `suspended_at`.
    """

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("num_nonnulls(email, phone) > 0", name="has_identifier"),
        CheckConstraint("coin_balance >= 0", name="coin_balance_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, default="it")
    biometric_lock: Mapped[bool | None]
    unread_message_emails: Mapped[bool] = mapped_column(default=True, server_default="true")
    role: Mapped[Role] = mapped_column(default=Role.USER)
    passport_status: Mapped[PassportStatus] = mapped_column(
        default=PassportStatus.NONE, server_default=PassportStatus.NONE.value
    )
    coin_balance: Mapped[int] = mapped_column(default=0, server_default="0")
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR and self.suspended_at is None

    @property
    def is_verified(self) -> bool:
        return self.passport_status is PassportStatus.VERIFIED


class Device(Base):
    """One session. Its id is the subject of its tokens, so deleting the row revokes them."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SignInCode(Base):
    """One request for a code. The row outlives its code, because the rate limits count it.

    `identifier` is a normalized email or phone number. `code_hash` is null until a worker
    generates the code.
    """

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "client_address", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    identifier: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str]
    code_hash: Mapped[str | None]
    is_used: Mapped[bool] = mapped_column(default=False)
    failure_count: Mapped[int] = mapped_column(default=0)
    last_failed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedIdentifier(Base):
    """The keyed hash of a deleted account's email or phone number, and its suspension."""

    __tablename__ = "deleted_identifiers"

    identifier_hash: Mapped[str] = mapped_column(primary_key=True)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime] = mapped_column(index=True)
