"""HTTP routes of the account's keys, its documents and their shares. A chat creates a share."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.homes.children import ChildCollection
from soglia.vault import documents, keys, reset, shares
from soglia.vault.models import Document
from soglia.vault.schemas import (
    CiphertextUploadForm,
    CreateDocumentRequest,
    DocumentPage,
    DocumentResponse,
    PublicKeyRequest,
    RecoveryRequest,
    ShareAccessResponse,
    UpdateDocumentRequest,
    VaultKeysResponse,
)

blueprint = Blueprint("vault", __name__)


def _get_documents(home_id: UUID) -> ChildCollection[Document]:
    return ChildCollection(Document, get_authenticated_user().id, home_id)


@blueprint.get("/vault/keys")
@endpoint(Access.USER)
def get_vault_keys() -> VaultKeysResponse:
    """Return the account's public key and wrapped secret keys."""
    stored_keys = keys.find_keys(get_authenticated_user().id)
    return VaultKeysResponse.model_validate(stored_keys) if stored_keys else VaultKeysResponse()


@blueprint.post("/vault/keys")
@endpoint(Access.USER)
def create_vault_keys(json: PublicKeyRequest) -> VaultKeysResponse:
    """Store the public key unless the account has one, and return the stored keys."""
    stored_keys = keys.create_keys(get_authenticated_user().id, json.public_key)
    return VaultKeysResponse.model_validate(stored_keys)


@blueprint.put("/vault/recovery")
@endpoint(Access.USER)
def set_vault_recovery(json: RecoveryRequest) -> VaultKeysResponse:
    """Store the secret keys, wrapped by the first recovery code or by a new one."""
    stored_keys = keys.set_recovery(get_authenticated_user().id, json.public_key, json.wrapped_keys)
    return VaultKeysResponse.model_validate(stored_keys)


@blueprint.post("/vault/reset")
@endpoint(Access.USER)
def reset_vault(json: PublicKeyRequest) -> VaultKeysResponse:
    """Replace the keys, delete every document, and revoke sent and received shares."""
    stored_keys = reset.reset_vault(get_authenticated_user().id, json.public_key)
    return VaultKeysResponse.model_validate(stored_keys)


@blueprint.get("/homes/<uuid:home_id>/documents")
@endpoint(Access.USER)
def list_documents(home_id: UUID, query: PageQuery) -> DocumentPage:
    """List a home's documents, oldest first."""
    return DocumentPage.model_validate(_get_documents(home_id).list_records(query))


@blueprint.post("/homes/<uuid:home_id>/documents")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_document(home_id: UUID, json: CreateDocumentRequest) -> DocumentResponse:
    """Add a document without its content. Repeating an id returns the stored document."""
    return DocumentResponse.model_validate(documents.create_document(_get_documents(home_id), json))


@blueprint.patch("/homes/<uuid:home_id>/documents/<uuid:document_id>")
@endpoint(Access.USER)
def update_document(
    home_id: UUID, document_id: UUID, json: UpdateDocumentRequest
) -> DocumentResponse:
    """Change the title or the type."""
    return DocumentResponse.model_validate(_get_documents(home_id).update_record(document_id, json))


@blueprint.delete("/homes/<uuid:home_id>/documents/<uuid:document_id>")
@endpoint(Access.USER)
def delete_document(home_id: UUID, document_id: UUID) -> None:
    """Delete a document and its file, and revoke its shares."""
    documents.delete_documents([_get_documents(home_id).lock_record(document_id)])


@blueprint.put("/homes/<uuid:home_id>/documents/<uuid:document_id>/content")
@endpoint(Access.USER, max_body_bytes=documents.MAX_UPLOAD_REQUEST_BYTES)
def upload_document_content(
    home_id: UUID, document_id: UUID, form: CiphertextUploadForm
) -> DocumentResponse:
    """Store the ciphertext. A repeated upload keeps the first."""
    document = _get_documents(home_id).lock_record(document_id)
    documents.store_ciphertext(document, form.file.stream)
    return DocumentResponse.model_validate(document)


@blueprint.get("/homes/<uuid:home_id>/documents/<uuid:document_id>/content")
@endpoint(Access.USER)
def get_document_content(home_id: UUID, document_id: UUID) -> Response:
    """Send the ciphertext to the home's owner."""
    return documents.send_ciphertext(_get_documents(home_id).get_record(document_id))


@blueprint.get("/vault/shares/<uuid:share_id>")
@endpoint(Access.USER)
def get_document_share(share_id: UUID) -> ShareAccessResponse:
    """Return the sealed file key to the recipient of an active share."""
    share = shares.get_received_share(get_authenticated_user().id, share_id)
    return ShareAccessResponse.model_validate(share)


@blueprint.get("/vault/shares/<uuid:share_id>/content")
@endpoint(Access.USER)
def get_shared_document_content(share_id: UUID) -> Response:
    """Send the ciphertext to the recipient of an active share."""
    share = shares.get_received_share(get_authenticated_user().id, share_id)
    return documents.send_ciphertext(share.document)


@blueprint.delete("/vault/shares/<uuid:share_id>")
@endpoint(Access.USER)
def revoke_document_share(share_id: UUID) -> None:
    """Revoke a share that the user sent."""
    shares.revoke_owned_share(get_authenticated_user().id, share_id)
