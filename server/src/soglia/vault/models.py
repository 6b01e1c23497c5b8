"""Account keys, documents and shares. No stored value lets the server decrypt a file."""

import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base
from soglia.homes.children import HomeChild
from soglia.homes.models import Home


class DocumentType(StrEnum):
    DEED = auto()
    FLOOR_PLAN = auto()
    CADASTRAL_RECORD = auto()
    ENERGY_CERTIFICATE = auto()
    BUILDING_PERMIT = auto()
    HABITABILITY_CERTIFICATE = auto()
    SYSTEMS_CERTIFICATE = auto()
    CONDOMINIUM = auto()
    MORTGAGE = auto()
    IDENTITY = auto()
    OTHER = auto()


class DocumentMimeType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


class ShareStatus(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()
    REVOKED = auto()


class VaultKeys(Base):
    """`wrapped_keys` holds the account key and the private key, encrypted by the recovery code."""

    __tablename__ = "vault_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    public_key: Mapped[str]
    wrapped_keys: Mapped[str | None]


class Document(HomeChild):
    """`wrapped_key` is the file key encrypted by the account key. `size_bytes` is of plaintext."""

    __tablename__ = "documents"

    type: Mapped[DocumentType]
    title: Mapped[str]
    mime_type: Mapped[DocumentMimeType]
    size_bytes: Mapped[int]
    page_count: Mapped[int | None]
    wrapped_key: Mapped[str]
    is_uploaded: Mapped[bool] = mapped_column(default=False)

    shares: Mapped[list["DocumentShare"]] = relationship(lazy="selectin", viewonly=True)

    @property
    def active_shares(self) -> list["DocumentShare"]:
        return [share for share in self.shares if share.status == ShareStatus.ACTIVE]

    @property
    def recipient_count(self) -> int:
        return len({share.recipient_id for share in self.active_shares})

    @property
    def shared_until(self) -> datetime.datetime | None:
        return max((share.expires_at for share in self.active_shares), default=None)

    @property
    def storage_key(self) -> str:
        return f"documents/{self.id}"

    @property
    def content_url(self) -> str | None:
        return f"/homes/{self.home_id}/documents/{self.id}/content" if self.is_uploaded else None


class DocumentShare(Base):
    """`sealed_key` is the file key sealed to the recipient's public key; revocation erases it.

    The description is a copy, so a chat can still name a deleted document, and a later title
    stays private.
    """

    __tablename__ = "document_shares"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    home_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Home.id, ondelete="SET NULL"), index=True
    )
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Document.id, ondelete="SET NULL"), index=True
    )
    type: Mapped[DocumentType]
    title: Mapped[str]
    mime_type: Mapped[DocumentMimeType]
    size_bytes: Mapped[int]
    sealed_key: Mapped[str | None]
    expires_at: Mapped[datetime.datetime]

    document: Mapped[Document] = relationship()

    @property
    def status(self) -> ShareStatus:
        if self.sealed_key is None:
            return ShareStatus.REVOKED
        return ShareStatus.ACTIVE if get_current_time() < self.expires_at else ShareStatus.EXPIRED

    @property
    def content_url(self) -> str:
        return f"/vault/shares/{self.id}/content"
