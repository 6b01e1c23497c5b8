"""Response bodies of alerts."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from soglia.alerts.decision_codes import DecisionReason, ModerationAction
from soglia.alerts.models import AlertKind
from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, ResponseSchema
from soglia.listings.followed import FollowedListing


class _AlertFields(ResponseSchema):
    id: UUID
    user_id: UUID
    read: bool
    created_at: datetime


class ValueAlertPayload(ResponseSchema):
    """The `previous` fields describe the value that the owner was last told."""

    home_id: UUID
    address: str
    zone_name: str
    previous_value: Euros
    previous_zone_eur_m2: Euros
    previous_semester: str
    value: Euros
    zone_eur_m2: Euros
    semester: str


class ValueAlert(_AlertFields):
    kind: Literal[AlertKind.VALUE]
    payload: ValueAlertPayload


class ListingAlertPayload(ResponseSchema):
    """The facts when the alert was raised.

    Only a price cut has `previousPriceEur`, a search `searchName` and a bargain `matchScore`.
    """

    listing_id: UUID
    price_eur: Euros
    previous_price_eur: Euros | None
    search_name: str | None = None
    match_score: int | None = None


class StoredListingAlert(_AlertFields):
    kind: Literal[AlertKind.SEARCH, AlertKind.BARGAIN, AlertKind.FAVOURITE]
    payload: ListingAlertPayload


class ListingAlert(StoredListingAlert):
    """`listing` is current. `bargainRank` counts from 1 among the user's bargains still on sale."""

    listing: FollowedListing
    bargain_rank: int | None


class DecisionAlertPayload(ResponseSchema):
    """Names no moderator or reporter. Only a listing's decision has `homeId` and `address`."""

    action: ModerationAction
    reason: DecisionReason | None = None
    note: str | None = None
    home_id: UUID | None = None
    address: str | None = None


class DecisionAlert(_AlertFields):
    kind: Literal[AlertKind.DECISION]
    payload: DecisionAlertPayload


AlertResponse = Annotated[ValueAlert | ListingAlert | DecisionAlert, Field(discriminator="kind")]


class AlertPage(PageResponse[AlertResponse]):
    """`unreadCount` covers every page."""

    unread_count: int
