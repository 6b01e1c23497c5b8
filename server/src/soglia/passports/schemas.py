"""Schemas of the passport routes."""

from datetime import datetime
from uuid import UUID

from soglia.accounts.models import PassportStatus
from soglia.core.schemas import RequestSchema, ResponseSchema, UploadedFile
from soglia.passports.models import IdentityDocumentType, RejectionReason


class PassportForm(RequestSchema):
    """`back` is required unless `documentType` is `passport`."""

    document_type: IdentityDocumentType
    front: UploadedFile
    back: UploadedFile | None = None
    selfie: UploadedFile
    requested_listing_id: UUID | None = None


class PassportSubmissionResponse(ResponseSchema):
    document_type: IdentityDocumentType
    requested_listing_id: UUID | None
    submitted_at: datetime
    decided_at: datetime | None
    rejection_reason: RejectionReason | None
    rejection_note: str | None
    images_expire_at: datetime | None


class PassportResponse(ResponseSchema):
    status: PassportStatus
    submission: PassportSubmissionResponse | None
