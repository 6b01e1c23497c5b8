"""Request and response bodies of the vault. Keys are padded base64 and opaque to the server."""

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from soglia.core.pagination import PageResponse
from soglia.core.schemas import RequestSchema, ResponseSchema, UploadedFile, UserText
from soglia.homes.children import ChildResponse, CreateChildRequest
from soglia.vault.models import DocumentMimeType, DocumentType, ShareStatus

PublicKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]{43}=$", max_length=44)]
"""The 32 bytes of an X25519 public key."""

EncryptedKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]+={0,2}$", max_length=1024)]
Title = Annotated[UserText, Field(min_length=1, max_length=120)]


class PublicKeyRequest(RequestSchema):
    public_key: PublicKey


class RecoveryRequest(PublicKeyRequest):
    """`wrappedKeys` is the account key and the private key, encrypted by the recovery code."""

    wrapped_keys: EncryptedKey


class VaultKeysResponse(ResponseSchema):
    """`publicKey` is null until a phone creates keys, and `wrappedKeys` until recovery is set."""

    public_key: str | None = None
    wrapped_keys: str | None = None


class CreateDocumentRequest(CreateChildRequest):
    """`sizeBytes` is of the plaintext. `publicKey` identifies the keys that made `wrappedKey`."""

    type: DocumentType
    title: Title
    mime_type: DocumentMimeType
    size_bytes: int = Field(ge=1)
    page_count: int | None = Field(default=None, ge=1, le=100_000)
    wrapped_key: EncryptedKey
    public_key: PublicKey = Field(exclude=True)


class UpdateDocumentRequest(RequestSchema):
    """An omitted field keeps its value."""

    type: DocumentType = Field(default_factory=lambda: DocumentType.OTHER)
    title: Title = Field(default_factory=str)


class CiphertextUploadForm(RequestSchema):
    file: UploadedFile


class DocumentDescription(ResponseSchema):
    type: DocumentType
    title: str
    mime_type: DocumentMimeType
    size_bytes: int


class DocumentResponse(DocumentDescription, ChildResponse):
    """`contentUrl` is null until the upload. `sharedUntil` is the last active share's expiry."""

    page_count: int | None
    wrapped_key: str
    content_url: str | None
    recipient_count: int
    shared_until: datetime.datetime | None


class DocumentPage(PageResponse[DocumentResponse]):
    pass


class CreateShareRequest(RequestSchema):
    """`sealedKey` is the document's file key, sealed to `recipientPublicKey`."""

    document_id: UUID
    sealed_key: EncryptedKey
    recipient_public_key: PublicKey


class ShareResponse(DocumentDescription):
    """`documentId` is null after the document's deletion, and `homeId` after the home's."""

    id: UUID
    owner_id: UUID
    home_id: UUID | None
    document_id: UUID | None
    expires_at: datetime.datetime
    status: ShareStatus


class ShareAccessResponse(DocumentDescription):
    """What the recipient of an active share needs to download and decrypt the document."""

    id: UUID
    document_id: UUID
    sealed_key: str
    content_url: str
