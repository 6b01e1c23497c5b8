"""Request and response bodies of reports and the moderator console."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from soglia.alerts.decision_codes import DecisionReason, ModerationAction
from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText
from soglia.listings.models import RemovalReason
from soglia.listings.public_schemas import ListingDetail
from soglia.moderation.models import ReportKind, ReportReason
from soglia.passports.models import IdentityDocumentType, ImageKind

Note = Annotated[UserText, Field(min_length=1, max_length=500)]


class CreateReportRequest(RequestSchema):
    kind: ReportKind
    target_id: UUID
    reason: ReportReason
    note: Note | None = None


class DecisionRequest(RequestSchema):
    """`action` and `reason` come from the case's `options`. The reason `other` needs a `note`."""

    action: ModerationAction
    reason: DecisionReason | None = None
    note: Note | None = None


class ListingDecisionRequest(DecisionRequest):
    """`heldAt` identifies the version that the moderator saw."""

    held_at: AwareDatetime


class DecisionOption(ResponseSchema):
    """An approval has no `reasons`; any other action requires one."""

    action: ModerationAction
    reasons: list[DecisionReason]


class CaseUser(ResponseSchema):
    """Omits the email address and phone number."""

    id: UUID
    display_name: str | None
    is_verified: bool
    created_at: datetime
    suspended_at: datetime | None


class ReportSnapshot(ResponseSchema):
    """`text` is a message's body, a listing's description or a user's name."""

    text: str
    sent_at: datetime | None = None
    document_title: str | None = None
    price_eur: Euros | None = None
    area_m2: float | None = None
    address: str | None = None


class _CaseFields(ResponseSchema):
    id: UUID
    user: CaseUser
    options: list[DecisionOption]


class PassportCase(_CaseFields):
    document_type: IdentityDocumentType
    image_kinds: list[ImageKind]
    submitted_at: datetime


class ReportCase(_CaseFields):
    """`listing` is the reported listing as it is now."""

    kind: ReportKind
    reason: ReportReason
    note: str | None
    reporter: CaseUser | None
    snapshot: ReportSnapshot
    listing: ListingDetail | None
    created_at: datetime


class ListingCase(_CaseFields):
    """`removalReason` is set for a listing that was resubmitted after its removal."""

    listing: ListingDetail
    has_low_price: bool
    removal_reason: RemovalReason | None
    removal_note: str | None
    held_at: datetime


class SuspensionCase(_CaseFields):
    """`reason` and `note` are those of the decision that suspended `user`."""

    reason: DecisionReason | None
    note: str | None


class SuspensionPage(PageResponse[SuspensionCase]):
    pass


class QueueCounts(ResponseSchema):
    passports: int
    reports: int
    listings: int


class ModerationQueues(ResponseSchema):
    """Each list has the oldest cases of its queue; `counts` covers them all."""

    passports: list[PassportCase]
    reports: list[ReportCase]
    listings: list[ListingCase]
    counts: QueueCounts


class AuditEntryResponse(ResponseSchema):
    """`moderator` or `subject` is null once that account is deleted."""

    id: int
    moderator: CaseUser | None
    subject: CaseUser | None
    action: ModerationAction
    reason: DecisionReason | None
    note: str | None
    image_kind: ImageKind | None
    created_at: datetime


class AuditPage(PageResponse[AuditEntryResponse]):
    pass


class PassportImageQuery(RequestSchema):
    kind: ImageKind
