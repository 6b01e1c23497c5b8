"""A home's documents and their ciphertext files."""

from collections.abc import Sequence
from http import HTTPStatus
from io import SEEK_END
from typing import IO
from uuid import UUID

from flask import Response
from sqlalchemy import Select, func, select

from soglia.core.database import db
from soglia.core.errors import ApiError, InvalidFieldsError, NotFoundError
from soglia.core.storage import delete_file, send_stored_file, write_file
from soglia.homes.children import ChildCollection
from soglia.homes.models import Home
from soglia.vault.keys import lock_matching_keys
from soglia.vault.models import Document, DocumentShare
from soglia.vault.schemas import CreateDocumentRequest
from soglia.vault.shares import invalidate_document_list, revoke_shares

MAX_DOCUMENT_BYTES = 50 * 1024 * 1024
MAX_ENCRYPTION_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_REQUEST_BYTES = MAX_DOCUMENT_BYTES + MAX_ENCRYPTION_OVERHEAD_BYTES + 16 * 1024
"""One ciphertext and its multipart envelope."""

USER_QUOTA_BYTES = 1024 * 1024 * 1024


def list_owned_documents(owner_id: UUID) -> Sequence[Document]:
    return db.session.scalars(_select_documents(owner_id)).all()


def create_document(
    collection: ChildCollection[Document], request: CreateDocumentRequest
) -> Document:
    """The lock on the keys serializes the quota check, and orders the insert against a reset."""
    keys = lock_matching_keys(collection.owner_id, request.public_key)
    if keys.wrapped_keys is None:
        raise ApiError(
            HTTPStatus.CONFLICT, "recovery_required", "Set up recovery before adding a document"
        )
    if request.size_bytes > MAX_DOCUMENT_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "document_too_large",
            f"sizeBytes exceeds {MAX_DOCUMENT_BYTES}",
        )
    document = collection.create_record(request)
    _check_quota(collection.owner_id)
    return document


def store_ciphertext(document: Document, ciphertext: IO[bytes]) -> None:
    """Only the first upload is stored, so no later request can destroy a file."""
    if document.is_uploaded:
        return
    overhead_bytes = ciphertext.seek(0, SEEK_END) - document.size_bytes
    if not 0 < overhead_bytes <= MAX_ENCRYPTION_OVERHEAD_BYTES:
        raise InvalidFieldsError({"file": "size_mismatch"})
    ciphertext.seek(0)
    # A rollback releases the row lock first, so it could delete the file of a repeated upload.
    write_file(document.storage_key, ciphertext)
    document.is_uploaded = True


def send_ciphertext(document: Document) -> Response:
    if not document.is_uploaded:
        raise NotFoundError("Content of document", document.id)
    return send_stored_file(document.storage_key, "application/octet-stream")


def delete_documents(documents: Sequence[Document]) -> None:
    """The caller holds the row locks of `documents`, which excludes a new share or upload."""
    revoke_shares(DocumentShare.document_id.in_([document.id for document in documents]))
    for document in documents:
        delete_file(document.storage_key)
        db.session.delete(document)


def delete_home_documents(home: Home) -> None:
    statement = select(Document).where(Document.home_id == home.id).with_for_update()
    delete_documents(db.session.scalars(statement).all())


def delete_owned_documents(owner_id: UUID) -> None:
    documents = db.session.scalars(_select_documents(owner_id).with_for_update(of=Document)).all()
    delete_documents(documents)
    for home_id in {document.home_id for document in documents}:
        invalidate_document_list(owner_id, home_id)


def _select_documents(owner_id: UUID) -> Select[Document]:
    return select(Document).join(Home).where(Home.owner_id == owner_id)


def _check_quota(owner_id: UUID) -> None:
    """Each document counts at its largest accepted ciphertext, uploaded or not."""
    total_bytes = func.sum(Document.size_bytes + MAX_ENCRYPTION_OVERHEAD_BYTES)
    statement = _select_documents(owner_id).with_only_columns(total_bytes)
    if db.session.scalars(statement).one() > USER_QUOTA_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "vault_quota_exceeded",
            f"The account's documents would exceed {USER_QUOTA_BYTES} bytes",
        )
