"""Idempotent creation and tombstones for records whose id the client chooses.

A claim outlives its record, so a claim without a record is a tombstone. Deleting a record,
directly or by cascade, needs no further step.
"""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from soglia.core.database import Base, db
from soglia.core.errors import ApiError, NotFoundError


class ClientIdClaim(Base):
    __tablename__ = "client_id_claims"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


def claim_client_id(model: type[Base], record_id: UUID, user_id: UUID) -> bool:
    """Return whether `record_id` is new, in which case the caller inserts the record.

    A concurrent claim of the same id blocks until the first transaction ends.
    """
    statement = (
        insert(ClientIdClaim)
        .values(table_name=model.__tablename__, record_id=record_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(ClientIdClaim.record_id)
    )
    return db.session.scalar(statement) is not None


def build_missing_record_error(model: type[Base], record_id: UUID, user_id: UUID) -> ApiError:
    """Return the error for a write to a missing record: 410 if `user_id` created it, else 404."""
    claim = db.session.get(ClientIdClaim, (model.__tablename__, record_id))
    if claim is not None and claim.user_id == user_id:
        return ApiError(HTTPStatus.GONE, "gone", f"{model.__name__} {record_id} was deleted")
    return NotFoundError(model.__name__, record_id)
