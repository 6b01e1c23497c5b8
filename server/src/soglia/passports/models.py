"""A user's latest request for identity verification. Its status is `User.passport_status`."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import Base


class IdentityDocumentType(StrEnum):
    IDENTITY_CARD = auto()
    DRIVING_LICENCE = auto()
    PASSPORT = auto()


class ImageKind(StrEnum):
    FRONT = auto()
    BACK = auto()
    SELFIE = auto()


class RejectionReason(StrEnum):
    UNREADABLE = auto()
    INCOMPLETE = auto()
    DOCUMENT_EXPIRED = auto()
    FACE_MISMATCH = auto()
    UNSUPPORTED_DOCUMENT = auto()
    OTHER = auto()
    REVIEW_EXPIRED = auto()


class PassportSubmission(Base):
    """A resubmission has a new `id`, so a decision applies only to the images that were seen."""

    __tablename__ = "passport_submissions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    document_type: Mapped[IdentityDocumentType]
    requested_listing_id: Mapped[UUID | None]
    """The listing whose chat the app offers after approval. Only the app resolves it."""
    submitted_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None] = mapped_column(index=True)
    rejection_reason: Mapped[RejectionReason | None]
    rejection_note: Mapped[str | None]
    images_expire_at: Mapped[datetime | None] = mapped_column(index=True)
    """Null once the image files are deleted."""

    user: Mapped[User] = relationship()

    @property
    def image_kinds(self) -> list[ImageKind]:
        has_back = self.document_type is not IdentityDocumentType.PASSPORT
        return [kind for kind in ImageKind if has_back or kind is not ImageKind.BACK]


Index(
    "ix_passport_submissions_queue",
    PassportSubmission.submitted_at,
    postgresql_where=PassportSubmission.decided_at.is_(None),
)
