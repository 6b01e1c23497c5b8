"""Time-limited, revocable access to one document for one other user."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import joinedload

from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError, NotFoundError
from soglia.core.realtime import invalidate_user_caches
from soglia.homes.models import Home
from soglia.vault.models import Document, DocumentShare, ShareStatus, VaultKeys
from soglia.vault.schemas import CreateShareRequest

SHARE_LIFETIME = timedelta(days=30)


def create_share(owner_id: UUID, recipient_id: UUID, request: CreateShareRequest) -> DocumentShare:
    """The caller checks that `owner_id` may write to `recipient_id`."""
    _check_recipient_key(recipient_id, request.recipient_public_key)
    document = _lock_uploaded_document(owner_id, request.document_id)
    share = DocumentShare(
        owner_id=owner_id,
        recipient_id=recipient_id,
        home_id=document.home_id,
        document_id=document.id,
        type=document.type,
        title=document.title,
        mime_type=document.mime_type,
        size_bytes=document.size_bytes,
        sealed_key=request.sealed_key,
        expires_at=get_current_time() + SHARE_LIFETIME,
    )
    db.session.add(share)
    db.session.flush()
    invalidate_document_list(owner_id, document.home_id)
    return share


def get_received_share(recipient_id: UUID, share_id: UUID) -> DocumentShare:
    """Raise 404 for a revoked or expired share, and for one that another user received."""
    share = db.session.get(DocumentShare, share_id, options=[joinedload(DocumentShare.document)])
    if share is None or share.recipient_id != recipient_id or share.status != ShareStatus.ACTIVE:
        raise NotFoundError("Share", share_id)
    return share


def revoke_owned_share(owner_id: UUID, share_id: UUID) -> None:
    share = db.session.get(DocumentShare, share_id)
    if share is None or share.owner_id != owner_id:
        raise NotFoundError("Share", share_id)
    revoke_shares(DocumentShare.id == share_id)


def revoke_shares_between(first_user_id: UUID, second_user_id: UUID) -> None:
    user_ids = [first_user_id, second_user_id]
    revoke_shares(DocumentShare.owner_id.in_(user_ids) & DocumentShare.recipient_id.in_(user_ids))


def revoke_shares(condition: ColumnElement[bool]) -> None:
    """Erase the sealed key of each share that matches `condition`, and notify both users."""
    rows = db.session.execute(
        update(DocumentShare)
        .where(condition, DocumentShare.sealed_key.is_not(None))
        .values(sealed_key=None)
        .returning(DocumentShare.owner_id, DocumentShare.recipient_id, DocumentShare.home_id)
    ).all()
    user_ids = {user_id for row in rows for user_id in (row.owner_id, row.recipient_id)}
    invalidate_user_caches(user_ids, "vault", "chats")
    for owner_id, home_id in {(row.owner_id, row.home_id) for row in rows}:
        invalidate_document_list(owner_id, home_id)


def invalidate_document_list(owner_id: UUID, home_id: UUID) -> None:
    invalidate_user_caches([owner_id], f"homes/{home_id}/documents")


def _check_recipient_key(recipient_id: UUID, public_key: str) -> None:
    keys = db.session.get(VaultKeys, recipient_id, with_for_update={"read": True})
    if keys is None:
        raise ApiError(
            HTTPStatus.CONFLICT, "recipient_key_missing", "The recipient has no public key"
        )
    if keys.public_key != public_key:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "recipient_key_changed",
            "recipientPublicKey is not the recipient's public key",
        )


def _lock_uploaded_document(owner_id: UUID, document_id: UUID) -> Document:
    document = db.session.scalar(
        select(Document)
        .join(Home)
        .where(Document.id == document_id, Home.owner_id == owner_id)
        .with_for_update(read=True, of=[Home, Document])
    )
    if document is None:
        raise NotFoundError("Document", document_id)
    if not document.is_uploaded:
        raise ApiError(
            HTTPStatus.CONFLICT, "document_not_uploaded", f"Document {document_id} has no content"
        )
    return document
