"""Request and response bodies of offers and sales."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from soglia.core.schemas import Euros, RequestSchema, ResponseSchema
from soglia.homes.mortgage_schemas import PositiveEuros
from soglia.sales.checklist import ChecklistItemId
from soglia.sales.models import CancellationReason, OfferStatus, SaleSide, SaleStatus, SaleStepKind
from soglia.valuation.features import Condition, EnergyClass, PropertyType
from soglia.vault.models import DocumentType

MAX_VALIDITY_DAYS = 30


class CreateOfferRequest(RequestSchema):
    """A repeated `id` changes nothing. A counter-offer names the open offer that it replaces."""

    id: UUID
    amount_eur: PositiveEuros
    has_mortgage_condition: bool
    validity_days: int = Field(ge=1, le=MAX_VALIDITY_DAYS)
    countered_offer_id: UUID | None = None


class CancelSaleRequest(RequestSchema):
    reason: Literal[
        "mortgage_refused",
        "document_problem",
        "no_agreement",
        "no_response",
        "changed_mind",
        "other",
    ]


class UpdateSaleStepRequest(RequestSchema):
    """An omitted field keeps its value. A new `plannedOn` clears the step's confirmations."""

    kind: SaleStepKind
    planned_on: date | None = None
    is_skipped: bool = False


class SaleStepConfirmationRequest(RequestSchema):
    kind: SaleStepKind
    is_confirmed: bool


class ChecklistItemRequest(RequestSchema):
    item_id: ChecklistItemId
    is_checked: bool


class OfferResponse(ResponseSchema):
    id: UUID
    author: SaleSide
    status: OfferStatus
    amount_eur: Euros
    has_mortgage_condition: bool
    countered_offer_id: UUID | None
    created_at: datetime
    expires_at: datetime


class SaleStepStatus(StrEnum):
    UPCOMING = auto()
    CURRENT = auto()
    DONE = auto()
    SKIPPED = auto()


class SaleStepResponse(ResponseSchema):
    kind: SaleStepKind
    status: SaleStepStatus
    planned_on: date | None
    buyer_confirmed_at: datetime | None
    seller_confirmed_at: datetime | None


class ChecklistItemResponse(ResponseSchema):
    """`documentType` is the matching type of vault document, if there is one."""

    id: ChecklistItemId
    step: SaleStepKind
    owed_by: SaleSide
    document_type: DocumentType | None
    is_required_by_law: bool
    is_checked: bool


class TransferredHomeFields(ResponseSchema):
    """The facts of the building. None of them describes the seller."""

    address: str
    lat: float | None
    lng: float | None
    area_m2: float
    property_type: PropertyType | None
    rooms: int | None
    bathrooms: int | None
    floor: int | None
    lift: bool | None
    year: int | None
    condition: Condition | None
    energy_class: EnergyClass | None
    energy_performance_index: float | None
    balcony: bool | None
    terrace: bool | None
    garden: bool | None
    cellar: bool | None
    parking: bool | None


class BuyerHomePrefill(TransferredHomeFields):
    """A valid body of `POST /homes`. `id` is reserved for the buyer's home."""

    id: UUID
    purchase_price_eur: Euros
    purchase_date: date


class SaleResponse(ResponseSchema):
    """`buyerHome` and `isBuyerHomeAdded` are set only for the buyer of a completed sale.

    `cancelledBy` is null if the server cancelled the sale.
    """

    id: UUID
    offer_id: UUID
    status: SaleStatus
    price_eur: Euros
    has_mortgage_condition: bool
    steps: list[SaleStepResponse]
    checklist: list[ChecklistItemResponse]
    created_at: datetime
    ended_at: datetime | None
    sold_on: date | None
    cancelled_by: SaleSide | None
    cancellation_reason: CancellationReason | None
    buyer_home: BuyerHomePrefill | None
    is_buyer_home_added: bool


class NegotiationResponse(ResponseSchema):
    """`offers` and `sales` are oldest first. Every sale but the last is cancelled."""

    thread_id: UUID
    offers: list[OfferResponse]
    sales: list[SaleResponse]
