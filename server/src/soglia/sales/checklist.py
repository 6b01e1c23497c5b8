"""The documents of a sale: who owes each one, and by which step."""

from dataclasses import dataclass
from enum import StrEnum, auto
from http import HTTPStatus

from soglia.core.errors import ApiError, NotFoundError
from soglia.sales.models import Sale, SaleSide, SaleStepKind
from soglia.vault.models import DocumentType


class ChecklistItemId(StrEnum):
    ENERGY_CERTIFICATE = auto()
    TITLE_DEED = auto()
    CADASTRAL_RECORD = auto()
    CADASTRAL_PLAN = auto()
    SELLER_IDENTITY = auto()
    BUYER_IDENTITY = auto()
    BUILDING_PERMIT = auto()
    PLANNING_CONFORMITY = auto()
    HABITABILITY_CERTIFICATE = auto()
    SYSTEMS_CERTIFICATES = auto()
    CONDOMINIUM_PAPERS = auto()
    MORTGAGE_APPROVAL = auto()
    SELLER_MARITAL_STATUS = auto()
    BUYER_MARITAL_STATUS = auto()


@dataclass(frozen=True)
class ChecklistItem:
    id: ChecklistItemId
    step: SaleStepKind
    owed_by: SaleSide
    document_type: DocumentType | None = None
    is_required_by_law: bool = False


_Id = ChecklistItemId
_PROPOSAL, _PRELIMINARY, _DEED = SaleStepKind
_BUYER, _SELLER = SaleSide

_ITEMS = (
    ChecklistItem(
        _Id.ENERGY_CERTIFICATE,
        _PROPOSAL,
        _SELLER,
        DocumentType.ENERGY_CERTIFICATE,
        is_required_by_law=True,
    ),
    ChecklistItem(_Id.TITLE_DEED, _PROPOSAL, _SELLER, DocumentType.DEED),
    ChecklistItem(
        _Id.CADASTRAL_RECORD,
        _PROPOSAL,
        _SELLER,
        DocumentType.CADASTRAL_RECORD,
        is_required_by_law=True,
    ),
    ChecklistItem(
        _Id.CADASTRAL_PLAN, _PROPOSAL, _SELLER, DocumentType.FLOOR_PLAN, is_required_by_law=True
    ),
    ChecklistItem(_Id.SELLER_IDENTITY, _PROPOSAL, _SELLER, DocumentType.IDENTITY),
    ChecklistItem(_Id.BUYER_IDENTITY, _PROPOSAL, _BUYER, DocumentType.IDENTITY),
    ChecklistItem(
        _Id.BUILDING_PERMIT,
        _PRELIMINARY,
        _SELLER,
        DocumentType.BUILDING_PERMIT,
        is_required_by_law=True,
    ),
    ChecklistItem(_Id.PLANNING_CONFORMITY, _PRELIMINARY, _SELLER),
    ChecklistItem(
        _Id.HABITABILITY_CERTIFICATE, _PRELIMINARY, _SELLER, DocumentType.HABITABILITY_CERTIFICATE
    ),
    ChecklistItem(_Id.SYSTEMS_CERTIFICATES, _DEED, _SELLER, DocumentType.SYSTEMS_CERTIFICATE),
    ChecklistItem(_Id.CONDOMINIUM_PAPERS, _DEED, _SELLER, DocumentType.CONDOMINIUM),
    ChecklistItem(_Id.SELLER_MARITAL_STATUS, _DEED, _SELLER),
    ChecklistItem(_Id.BUYER_MARITAL_STATUS, _DEED, _BUYER),
)
_MORTGAGE_ITEMS = (ChecklistItem(_Id.MORTGAGE_APPROVAL, _DEED, _BUYER, DocumentType.MORTGAGE),)


def list_checklist_items(sale: Sale) -> list[ChecklistItem]:
    return [*_ITEMS, *(_MORTGAGE_ITEMS if sale.offer.has_mortgage_condition else ())]


def get_due_step(sale: Sale, item: ChecklistItem) -> SaleStepKind:
    """The items of a skipped step are due by the deed."""
    return SaleStepKind.DEED if sale.steps[item.step].is_skipped else item.step


def get_owed_item(sale: Sale, side: SaleSide, item_id: ChecklistItemId) -> ChecklistItem:
    item = next((item for item in list_checklist_items(sale) if item.id is item_id), None)
    if item is None:
        raise NotFoundError("ChecklistItem", item_id)
    if item.owed_by is not side:
        message = f"Only the {item.owed_by} can change item {item_id}"
        raise ApiError(HTTPStatus.CONFLICT, "wrong_side", message)
    return item
